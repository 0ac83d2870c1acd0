/** Photos on their way into a bake, noted in case the app is killed before they are all kept. */
import type { Sql } from '@/services/sql';

import { putRows } from './rows';

export interface Picking {
  bakeId: string;
  /** What is still to be kept. Null while the camera or library is open. */
  uris: string[] | null;
}

export function savePicking(sql: Sql, { bakeId, uris }: Picking): Promise<void> {
  return putRows(sql, 'openPicker', [{ id: 1, bakeId, uris: JSON.stringify(uris) }]);
}

export function endPicking(sql: Sql): Promise<void> {
  return sql.exec('DELETE FROM openPicker');
}

export async function findPicking(sql: Sql): Promise<Picking | null> {
  const [row] = await sql.all<{ bakeId: string; uris: string }>('SELECT * FROM openPicker');
  return row ? { bakeId: row.bakeId, uris: JSON.parse(row.uris) } : null;
}
