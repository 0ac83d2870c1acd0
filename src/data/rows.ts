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

/** Inserts rows that have the same columns, updating any whose `id` is already there. */
export async function putRows(sql: Sql, table: string, rows: Row[]): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.keys(first);
  const updates = columns
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  await sql.run(
    `INSERT INTO ${table} (${columns.join(', ')})
     VALUES ${rows.map(() => `(${placeholders(columns)})`).join(', ')}
     ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`,
    rows.flatMap((row) => columns.map((name) => row[name] ?? null)),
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
