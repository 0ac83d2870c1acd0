import { openDatabaseAsync } from 'expo-sqlite';

import type { Sql } from '../sql';

export async function connect(): Promise<Sql> {
  const database = await openDatabaseAsync('loafclock.db');
  return {
    exec: (statements) => database.execAsync(statements),
    run: async (statement, values) => {
      await database.runAsync(statement, values);
    },
    all: (query, values = []) => database.getAllAsync(query, values),
  };
}
