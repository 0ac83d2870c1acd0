import type { Photo } from '@/lib/log/types';
import type { Sql } from '@/services/sql';

import { putRows } from './rows';

export function savePhotos(sql: Sql, bakeId: string, photos: Photo[]): Promise<void> {
  return putRows(
    sql,
    'photo',
    photos.map((photo) => ({ ...photo, bakeId })),
  );
}

export function deletePhoto(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM photo WHERE id = ?', [id]);
}

/**
 * Files can't join a transaction, so `strayFile` lists those that may exist with no photo row: one
 * about to be written, or one whose row was deleted. Triggers keep the list as rows come and go.
 */
export function markStray(sql: Sql, fileNames: string[]): Promise<void> {
  return sql.run(
    `INSERT OR IGNORE INTO strayFile
     SELECT value FROM json_each(?) WHERE value NOT IN (SELECT fileUri FROM photo)`,
    [JSON.stringify(fileNames)],
  );
}

export async function listStrays(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ name: string }>('SELECT name FROM strayFile');
  return rows.map(({ name }) => name);
}

export function forgetStrays(sql: Sql, fileNames: string[]): Promise<void> {
  return sql.run('DELETE FROM strayFile WHERE name IN (SELECT value FROM json_each(?))', [
    JSON.stringify(fileNames),
  ]);
}
