import type { Page } from '@mining-permits/contract/schemas/common';
import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

interface PagedListOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  refetchInterval?: number | false;
  /** `persist` keeps the first page across a restart. */
  meta?: { persist?: boolean };
}

export interface PagedList<Item> {
  /** Undefined until the first page is here. */
  items: Item[] | undefined;
  error: Error | null;
  isFetching: boolean;
  hasMore: boolean;
  dataUpdatedAt: number;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

export function usePagedList<Item>({
  fetchPage,
  ...options
}: PagedListOptions<Item>): PagedList<Item> {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });
  const { data, error, isFetching, hasNextPage, dataUpdatedAt } = query;
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
  const loadMore = async (): Promise<void> => {
    if (!hasNextPage || query.isFetchingNextPage) return;
    // A list reports its end only once, so this waits out a refresh.
    if (isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  };
  return {
    items,
    error,
    isFetching,
    dataUpdatedAt,
    hasMore: hasNextPage,
    loadMore: () => void loadMore(),
    refetch: query.refetch,
  };
}
