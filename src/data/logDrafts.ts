/** What has been typed on Finish bake but not saved, kept so that it outlives the app. */
import type { Verdict } from '@/lib/log/types';
import type { Sql } from '@/services/sql';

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
