import { QueryClient } from '@tanstack/react-query';

import type { Database, Work } from '@/data/database';
import type { Page } from '@/data/rows';
import { t } from '@/i18n';
import { causeOf } from '@/lib/errors';
import type { Sql } from '@/services/sql';

import type { Messages } from './messages';

/** A read that a screen can watch. It runs again after every save. */
export interface Query<Result> {
  queryKey: unknown[];
  queryFn: () => Promise<Result>;
}

export interface PagedQuery<Item> {
  queryKey: unknown[];
  readPage: (page: Page) => Promise<Item[]>;
}

/** The database as the rest of the state uses it. `read` and `write` throw; the two saves don't. */
export interface Storage extends Database {
  queryClient: QueryClient;
  query<Result>(key: unknown[], work: Work<Result>): Query<Result>;
  paged<Item>(key: unknown[], list: (sql: Sql, page: Page) => Promise<Item[]>): PagedQuery<Item>;
  /** Writes in one transaction. If that fails, nothing has changed and the baker has been told. */
  save(work: Work<void>): Promise<boolean>;
  /** The same, for what no screen is watching, so that no query runs again. */
  saveUnwatched(work: Work<void>): Promise<boolean>;
}

export function createStorage(database: Database, messages: Messages): Storage {
  // The data is on the phone and only this app changes it, so nothing goes stale by itself.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });

  async function saveUnwatched(work: Work<void>): Promise<boolean> {
    try {
      await database.write(work);
      return true;
    } catch (error) {
      messages.show(t('failure.save', { cause: causeOf(error) }));
      return false;
    }
  }

  return {
    ...database,
    queryClient,
    query: (queryKey, work) => ({ queryKey, queryFn: () => database.read(work) }),
    paged: (queryKey, list) => ({
      queryKey,
      readPage: (page) => database.read((sql) => list(sql, page)),
    }),
    saveUnwatched,
    async save(work) {
      const saved = await saveUnwatched(work);
      if (saved) void queryClient.invalidateQueries();
      return saved;
    },
  };
}
