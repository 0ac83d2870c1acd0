import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { PagedQuery } from '@/state/storage';

const PAGE_SIZE = 30;

export interface Pages<Item> {
  /** Undefined until the first page has been read. */
  items: Item[] | undefined;
  error: Error | null;
  readMore(): void;
  retry(): void;
}

/** Reads a long list a page at a time. While a search changes, the last results stay up. */
export function usePages<Item>({ queryKey, readPage }: PagedQuery<Item>): Pages<Item> {
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage({ offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (last, _all, offset) => (last.length < PAGE_SIZE ? null : offset + PAGE_SIZE),
    placeholderData: keepPreviousData,
  });
  return {
    items: useMemo(() => data?.pages.flat(), [data]),
    error,
    readMore() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
    retry: () => void refetch(),
  };
}
