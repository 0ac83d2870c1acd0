import type { Bake } from '@/lib/bake/types';
import type { BakeLog, BakeRecord, HistoryEntry, Photo, StoredBake } from '@/lib/log/types';
import { searchable } from '@/lib/search';
import type { Sql } from '@/services/sql';

import { findBakes } from './bakes';
import { matching, type Page, placeholders } from './rows';

type Stored<Log extends BakeLog> = Omit<Log, 'tags' | 'isWaiting'> & {
  tags: string;
  isWaiting: number;
};

const LOG_COLUMNS = 'bakeId, finishedAt, isWaiting, rating, tags, notes';

function decoded({ tags, isWaiting }: Stored<BakeLog>): Pick<BakeLog, 'tags' | 'isWaiting'> {
  return { tags: JSON.parse(tags), isWaiting: Boolean(isWaiting) };
}

export async function findStoredBakes(sql: Sql, ids: string[]): Promise<StoredBake[]> {
  const ofThese = `bakeId IN (${placeholders(ids)})`;
  const logRows = await sql.all<Stored<BakeLog> & { bakeId: string }>(
    `SELECT ${LOG_COLUMNS} FROM bakeLog WHERE ${ofThese}`,
    ids,
  );
  const photoRows = await sql.all<Photo & { bakeId: string }>(
    `SELECT * FROM photo WHERE ${ofThese} ORDER BY takenAt, rowid`,
    ids,
  );

  const logs = new Map(logRows.map(({ bakeId, ...row }) => [bakeId, { ...row, ...decoded(row) }]));
  return (await findBakes(sql, ids)).map((bake) => ({
    bake,
    log: logs.get(bake.id) ?? null,
    photos: photoRows.flatMap(({ bakeId, ...photo }) => (bakeId === bake.id ? photo : [])),
  }));
}

export async function findRecord(sql: Sql, bakeId: string): Promise<BakeRecord | null> {
  const [stored] = await findStoredBakes(sql, [bakeId]);
  return stored?.log ? { ...stored, log: stored.log } : null;
}

/** Fills in the logs that bakes got when they finished. */
export function saveLogs(
  sql: Sql,
  entries: { bake: Bake; log: Omit<BakeLog, 'finishedAt'> }[],
): Promise<void> {
  const rows = entries.map(({ bake, log }) => ({
    ...log,
    bakeId: bake.id,
    searchText: searchable([bake.recipeSnapshot.name, log.notes, ...log.tags].join(' ').trim()),
  }));
  return sql.run(
    `UPDATE bakeLog SET rating = value ->> 'rating', tags = value -> 'tags', notes = value ->> 'notes',
       isWaiting = value ->> 'isWaiting', searchText = value ->> 'searchText'
     FROM json_each(?) WHERE bakeId = value ->> 'bakeId'`,
    [JSON.stringify(rows)],
  );
}

export async function listBlankLogIds(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ bakeId: string }>(
    "SELECT bakeId FROM bakeLog WHERE rating IS NULL AND notes = '' AND tags = '[]'",
  );
  return rows.map(({ bakeId }) => bakeId);
}

export function stopWaiting(sql: Sql, bakeId: string): Promise<void> {
  return sql.run('UPDATE bakeLog SET isWaiting = 0 WHERE bakeId = ?', [bakeId]);
}

export interface HistoryFilter {
  recipeId?: string;
  search: string;
}

/** Finished bakes, newest first. */
export async function listHistory(
  sql: Sql,
  { recipeId, search }: HistoryFilter,
  page: Page,
): Promise<HistoryEntry[]> {
  const { condition, values } = matching(search);
  const ofRecipe = recipeId ? 'AND bakeLog.recipeId = ?' : '';
  const rows = await sql.all<Stored<HistoryEntry>>(
    `SELECT ${LOG_COLUMNS}, hydration, recipeSnapshot ->> 'name' AS name,
       (SELECT fileUri FROM photo WHERE photo.bakeId = bake.id ORDER BY takenAt DESC, rowid DESC) AS cover
     FROM bakeLog JOIN bake ON bake.id = bakeId
     WHERE ${condition} ${ofRecipe} ORDER BY finishedAt DESC, bakeId LIMIT ? OFFSET ?`,
    [...values, ...(recipeId ? [recipeId] : []), page.limit, page.offset],
  );
  return rows.map((row) => ({ ...row, ...decoded(row) }));
}

/** Other bakes of the same recipe that are worth comparing a bake with. */
export interface Rivals {
  previous: string | null;
  best: string | null;
}

export async function findRivals(sql: Sql, bakeId: string): Promise<Rivals> {
  const others =
    'SELECT bakeId FROM bakeLog WHERE recipeId = own.recipeId AND bakeId <> own.bakeId';
  const [rivals] = await sql.all<Rivals>(
    `SELECT (${others} AND finishedAt <= own.finishedAt ORDER BY finishedAt DESC) AS previous,
       (${others} AND rating IS NOT NULL ORDER BY rating DESC, finishedAt DESC) AS best
     FROM bakeLog AS own WHERE bakeId = ?`,
    [bakeId],
  );
  return rivals ?? { previous: null, best: null };
}
