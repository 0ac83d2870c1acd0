/** What has been typed on Finish bake but not saved, kept so that it outlives the app. */
import type { Verdict } from '@/lib/log/types';
import type { Sql } from '@/services/sql';

import { putRows } from './rows';

export function saveDraft(sql: Sql, bakeId: string, verdict: Verdict): Promise<void> {
  return sql.run(
    `INSERT INTO logDraft (bakeId, verdict) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET verdict = excluded.verdict`,
    [bakeId, JSON.stringify(verdict)],
  );
}

export async function findDraft(sql: Sql, bakeId: string): Promise<Verdict | null> {
  const [row] = await sql.all<{ verdict: string }>(
    'SELECT verdict FROM logDraft WHERE bakeId = ?',
    [bakeId],
  );
  return row ? JSON.parse(row.verdict) : null;
}

export function deleteDraft(sql: Sql, bakeId: string): Promise<void> {
  return sql.run('DELETE FROM logDraft WHERE bakeId = ?', [bakeId]);
}

/** Notes which bake the camera or library is open for, in case the app is killed behind it. */
export function setPicking(sql: Sql, bakeId: string | null): Promise<void> {
  if (bakeId === null) return sql.exec('DELETE FROM openPicker');
  return putRows(sql, 'openPicker', [{ id: 1, bakeId }]);
}

export async function findPickingBakeId(sql: Sql): Promise<string | null> {
  const [row] = await sql.all<{ bakeId: string }>('SELECT bakeId FROM openPicker');
  return row?.bakeId ?? null;
}
