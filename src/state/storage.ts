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

export interface Storage {
  queryClient: QueryClient;
  read: Database['read'];
  query<Result>(key: unknown[], work: Work<Result>): Query<Result>;
  paged<Item>(key: unknown[], list: (sql: Sql, page: Page) => Promise<Item[]>): PagedQuery<Item>;
  /** Writes in one transaction. If that fails, nothing has changed and the baker has been told. */
  save(work: Work<void>): Promise<boolean>;
}

export function createStorage(database: Database, messages: Messages): Storage {
  // The data is on the phone and only this app changes it, so nothing goes stale by itself.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });

  return {
    queryClient,
    read: database.read,
    query: (queryKey, work) => ({ queryKey, queryFn: () => database.read(work) }),
    paged: (queryKey, list) => ({
      queryKey,
      readPage: (page) => database.read((sql) => list(sql, page)),
    }),
    async save(work) {
      try {
        await database.write(work);
      } catch (error) {
        messages.show(t('failure.save', { cause: causeOf(error) }));
        return false;
      }
      void queryClient.invalidateQueries();
      return true;
    },
  };
}
