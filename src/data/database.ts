import { Mutex } from 'async-mutex';

import type { Sql } from '@/services/sql';

import { MIGRATIONS } from './migrations';

export type Work<Result> = (sql: Sql) => Promise<Result>;

export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** Runs the work in one transaction: all of it is stored, or none. */
  write<Result>(work: Work<Result>): Promise<Result>;
}

export class NewerDatabaseError extends Error {}

/**
 * Opens and migrates the database at its first use. There is one connection, and a statement would
 * join any transaction open on it, so all work waits its turn.
 */
export function createDatabase(connect: () => Promise<Sql>): Database {
  const queue = new Mutex();
  let opened: Sql | undefined;

  function inTurn<Result>(work: Work<Result>): Promise<Result> {
    return queue.runExclusive(async () => {
      opened ??= await prepare(await connect());
      return work(opened);
    });
  }

  return { read: inTurn, write: (work) => inTurn((sql) => inTransaction(sql, work)) };
}

async function prepare(sql: Sql): Promise<Sql> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`Data format ${version}; this app reads ${MIGRATIONS.length}`);
  }

  await sql.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inTransaction(sql, () => sql.exec(`${statements} PRAGMA user_version = ${index + 1}`));
  }
  return sql;
}

async function inTransaction<Result>(sql: Sql, work: Work<Result>): Promise<Result> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (cause) {
    // On a full disk SQLite has rolled back already and refuses to again. The cause is what counts.
    await sql.exec('ROLLBACK').catch(() => {});
    throw cause;
  }
}
