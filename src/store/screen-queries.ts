import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

export interface ScreenQuery<Data> {
  /** `undefined` until the first result arrives. */
  data: Data | undefined;
  isError: boolean;
  refetchData: () => void;
}

export interface Page<Item, Request> {
  /** What the items were loaded for, which lags behind the hook's argument while the next result loads. */
  request: Request;
  items: Item[];
  /** The last item as it was loaded. Later changes to `items` must not move the page boundary. */
  nextCursor?: Item;
}

export interface PagedQuery<Item, Request> extends ScreenQuery<Page<Item, Request>> {
  loadNextPage: () => void;
}

interface PagedQueryOptions<Item, Request> {
  name: string;
  request: Request;
  pageSize: number;
  loadItems: (after?: Item) => Promise<Item[]>;
}

/** Evicts a result once its screen stops using it, so that a later visit never starts with outdated rows. */
function useEviction(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);
  useEffect(
    () => () => queryClient.removeQueries({ predicate: (query) => query.queryHash === queryHash }),
    [queryClient, queryHash],
  );
}

/** A query that is idle while its screen is hidden, and refetches when the screen gains focus. */
export function useScreenQuery<Data>(queryKey: QueryKey, loadData: () => Promise<Data>): ScreenQuery<Data> {
  useEviction(queryKey);
  const { data, isError, refetch } = useQuery({
    queryKey,
    queryFn: loadData,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  return { data, isError, refetchData: () => void refetch() };
}

/** The paged form of `useScreenQuery`. */
export function usePagedQuery<Item, Request>(
  options: PagedQueryOptions<Item, Request>,
): PagedQuery<Item, Request> {
  const { name, request, pageSize, loadItems } = options;
  const queryKey = [name, request];
  useEviction(queryKey);

  async function loadPage({ pageParam }: { pageParam: { after?: Item } }): Promise<Page<Item, Request>> {
    const items = await loadItems(pageParam.after);
    return { request, items, nextCursor: items.length >= pageSize ? items.at(-1) : undefined };
  }

  const { data, isError, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: loadPage,
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }): { after?: Item } | undefined =>
      nextCursor === undefined ? undefined : { after: nextCursor },
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });

  return {
    data: data && { request: data.pages[0].request, items: data.pages.flatMap((page) => page.items) },
    isError,
    refetchData: () => void refetch(),
    loadNextPage: () => {
      if (data?.pages.at(-1)?.nextCursor !== undefined) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
