import { readyTime } from '@/lib/bake/steps';
import type { Bake, BakeStep } from '@/lib/bake/types';
import { cuesOfStep } from '@/lib/notices/cues';
import type { Anchor } from '@/lib/planning/plan';
import { searchable } from '@/lib/search';
import type { Sql, SqlValue } from '@/services/sql';

import { placeholders, putRows } from './rows';

type BakeRow = Omit<Bake, 'recipeSnapshot' | 'steps'> & { recipeSnapshot: string };

/** Stores bakes whole. A bake has a log exactly while it is finished. */
export async function saveBakes(sql: Sql, bakes: Bake[]): Promise<void> {
  const bakeRows = bakes.map(({ steps, recipeSnapshot, ...fields }) => ({
    ...fields,
    recipeSnapshot: JSON.stringify(recipeSnapshot),
  }));
  const stepRows = bakes.flatMap((bake) =>
    bake.steps.map((step) => {
      const cues = step.state === 'pending' ? cuesOfStep(bake, step) : [];
      return {
        ...step,
        bakeId: bake.id,
        notificationIds: JSON.stringify(cues.map(({ id }) => id)),
      };
    }),
  );
  const blankLogs = bakes
    .filter((bake) => bake.state === 'finished')
    .map((bake) => ({
      bakeId: bake.id,
      recipeId: bake.recipeId,
      finishedAt: readyTime(bake),
      searchText: searchable(bake.recipeSnapshot.name),
    }));
  await putRows(sql, 'bake', bakeRows);
  await putRows(sql, 'bakeStep', stepRows);
  await putRows(sql, 'bakeLog', blankLogs, 'bakeId');

  for (const { id, state } of bakes) {
    if (state !== 'finished') await sql.run('DELETE FROM bakeLog WHERE bakeId = ?', [id]);
    // A bake that was photographed, reopened and then cancelled has no record to show them in.
    if (state === 'cancelled') await sql.run('DELETE FROM photo WHERE bakeId = ?', [id]);
  }
}

/** The bakes that are under way, and those that have finished and wait to be logged. */
export function listOpenBakes(sql: Sql): Promise<Bake[]> {
  return bakesWithIds(
    sql,
    `SELECT id FROM bake WHERE state IN ('scheduled', 'running', 'paused')
     UNION ALL SELECT bakeId FROM bakeLog WHERE isWaiting`,
  );
}

export function findBakes(sql: Sql, ids: string[]): Promise<Bake[]> {
  return bakesWithIds(sql, placeholders(ids), ids);
}

export async function findLastPlan(sql: Sql, recipeId: string): Promise<Anchor | null> {
  const [anchor] = await sql.all<Anchor>(
    'SELECT mode, anchorTime FROM bake WHERE recipeId = ? ORDER BY rowid DESC LIMIT 1',
    [recipeId],
  );
  return anchor ?? null;
}

export function deleteBake(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM bake WHERE id = ?', [id]);
}

async function bakesWithIds(sql: Sql, idsSql: string, values: SqlValue[] = []): Promise<Bake[]> {
  const bakeRows = await sql.all<BakeRow>(
    `SELECT * FROM bake WHERE id IN (${idsSql}) ORDER BY rowid`,
    values,
  );
  const stepRows = await sql.all<BakeStep & { bakeId: string }>(
    `SELECT bakeId, id, position, title, type, durationMin, plannedStart, plannedEnd, actualEnd, state
     FROM bakeStep WHERE bakeId IN (${idsSql}) ORDER BY bakeId, position`,
    values,
  );

  const bakes = new Map<string, Bake>();
  for (const row of bakeRows) {
    bakes.set(row.id, { ...row, recipeSnapshot: JSON.parse(row.recipeSnapshot), steps: [] });
  }
  for (const { bakeId, ...step } of stepRows) bakes.get(bakeId)?.steps.push(step);
  return [...bakes.values()];
}
