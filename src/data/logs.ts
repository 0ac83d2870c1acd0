import type { Bake, BakeLog, BakeRecord, HistoryEntry, Verdict } from '@/lib/bake/types';
import { searchable } from '@/lib/search';
import type { Sql } from '@/services/sql';

import { findBake } from './bakes';
import type { Page } from './rows';

export async function findRecord(sql: Sql, bakeId: string): Promise<BakeRecord | null> {
  const [log] = await sql.all<BakeLog>(
    'SELECT rating, notes, finishedAt FROM bakeLog WHERE bakeId = ?',
    [bakeId],
  );
  const bake = await findBake(sql, bakeId);
  return bake && log ? { bake, log } : null;
}

export function saveVerdict(sql: Sql, bake: Bake, { rating, notes }: Verdict): Promise<void> {
  return sql.run(
    'UPDATE bakeLog SET rating = ?, notes = ?, searchText = ?, isWaiting = 0 WHERE bakeId = ?',
    [rating, notes, searchable(`${bake.recipeSnapshot.name} ${notes}`), bake.id],
  );
}

export function stopWaiting(sql: Sql, bakeId: string): Promise<void> {
  return sql.run('UPDATE bakeLog SET isWaiting = 0 WHERE bakeId = ?', [bakeId]);
}

/** A recipe's finished bakes, newest first. */
export function listHistory(sql: Sql, recipeId: string, page: Page): Promise<HistoryEntry[]> {
  return sql.all<HistoryEntry>(
    `SELECT bakeId, finishedAt, rating, notes, hydration, recipeSnapshot ->> 'name' AS name
     FROM bakeLog JOIN bake ON bake.id = bakeId
     WHERE bakeLog.recipeId = ? ORDER BY finishedAt DESC, bakeId LIMIT ? OFFSET ?`,
    [recipeId, page.limit, page.offset],
  );
}
