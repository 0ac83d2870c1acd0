/** The batch that a recipe was last scaled to.  */
import type { Batch } from '@/lib/formula/batch';
import type { Sql } from '@/services/sql';

import { putRows } from './rows';

export function saveBatch(sql: Sql, recipeId: string, batch: Batch): Promise<void> {
  return putRows(sql, 'batch', [{ id: recipeId, ...batch }]);
}

export function deleteBatch(sql: Sql, recipeId: string): Promise<void> {
  return sql.run('DELETE FROM batch WHERE id = ?', [recipeId]);
}

export async function findBatch(sql: Sql, recipeId: string): Promise<Batch | null> {
  const [batch] = await sql.all<Batch>('SELECT loaves, factor FROM batch WHERE id = ?', [recipeId]);
  return batch ?? null;
}
