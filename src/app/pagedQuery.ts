import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { usePolling } from './queryOptions';

/** A refresh requests every loaded page, so polling stops once the user has scrolled further. */
const MAX_POLLED_PAGE_COUNT = 3;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

interface PagingOptions {
  initialPageParam: string | undefined;
  getNextPageParam: (page: Page<unknown>) => string | null;
  refetchInterval: (query: { state: { data?: { pages: unknown[] } } }) => number | false;
  subscribed: boolean;
}

/** Spread into an infinite query of a `{items, nextCursor}` list. */
export function usePaging(): PagingOptions {
  const { refetchInterval, subscribed } = usePolling();
  return {
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    refetchInterval: ({ state }) =>
      (state.data?.pages.length ?? 0) <= MAX_POLLED_PAGE_COUNT && refetchInterval,
    subscribed,
  };
}

export function listItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}
