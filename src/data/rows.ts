/** Statements built from rows. Table and column names come from our code; values are bound. */
import { searchWords } from '@/lib/search';
import type { Sql, SqlValue } from '@/services/sql';

type Row = Record<string, SqlValue>;

export interface Page {
  offset: number;
  limit: number;
}

export function placeholders(values: unknown[]): string {
  return values.map(() => '?').join(', ');
}

/**
 * Inserts rows that have the same columns, updating any whose key is already there. They are bound
 * as one JSON value, which costs a phone far less than binding each cell.
 */
export async function putRows(sql: Sql, table: string, rows: Row[], key = 'id'): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.keys(first);
  const updates = columns
    .filter((name) => name !== key)
    .map((name) => `${name} = excluded.${name}`);
  // SQLite needs a WHERE here, or it reads ON as part of a join.
  await sql.run(
    `INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE TRUE
     ON CONFLICT (${key}) DO UPDATE SET ${updates.join(', ')}`,
    [JSON.stringify(rows.map((row) => columns.map((name) => row[name])))],
  );
}

export async function listIds(sql: Sql, table: string): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(`SELECT id FROM ${table} ORDER BY rowid`);
  return rows.map(({ id }) => id);
}

/** A condition that every word of a search is in `searchText`. `instr` has no wildcards. */
export function matching(search: string): { condition: string; values: string[] } {
  const values = searchWords(search);
  return { condition: values.map(() => 'instr(searchText, ?)').join(' AND ') || 'TRUE', values };
}
