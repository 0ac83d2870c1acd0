export type SqlValue = string | number | null;

/** One connection to SQLite. */
export interface Sql {
  /** Runs one or more statements that take no values. */
  exec(statements: string): Promise<void>;
  run(statement: string, values: SqlValue[]): Promise<void>;
  all<Row>(query: string, values?: SqlValue[]): Promise<Row[]>;
}
