import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { InboxItem, InboxView } from '@/lib/inbox/inbox-item';

import { QUERY_NAMES } from '../query-names';
import type { Page } from '../screen-queries';

type InboxPage = Page<InboxItem, InboxView>;

const ITEM_QUERIES = { queryKey: [QUERY_NAMES.inboxItems] };

/** Edits the loaded pages in place of a refetch, which would reorder the groups while the user works. */
interface InboxCache {
  hasItem(item: InboxItem): boolean;
  insertItem(item: InboxItem): void;
  replaceItem(item: InboxItem): void;
  removeItem(item: InboxItem): void;
  /** A fetch that is in flight would overwrite an edit with the pages from before it. */
  waitForFetches(): Promise<void>;
  refetchItems(): Promise<void>;
}

function isSameItem(first: InboxItem, second: InboxItem): boolean {
  return first.id === second.id && first.kind === second.kind;
}

function containsItem(page: InboxPage, item: InboxItem): boolean {
  return page.items.some((cachedItem) => isSameItem(cachedItem, item));
}

export function createInboxCache(queryClient: QueryClient): InboxCache {
  function updatePages(updatePage: (page: InboxPage, pageIndex: number) => InboxPage): void {
    queryClient.setQueriesData<InfiniteData<InboxPage>>(
      ITEM_QUERIES,
      (data) => data && { ...data, pages: data.pages.map(updatePage) },
    );
  }

  function spliceItem(item: InboxItem, replacements: InboxItem[]): void {
    updatePages((page) => {
      if (!containsItem(page, item)) return page;
      const items = page.items.flatMap((cachedItem) =>
        isSameItem(cachedItem, item) ? replacements : [cachedItem],
      );
      return { ...page, items };
    });
  }

  return {
    hasItem: (item) =>
      queryClient
        .getQueriesData<InfiniteData<InboxPage>>(ITEM_QUERIES)
        .some(([, data]) => data?.pages.some((page) => containsItem(page, item))),
    insertItem: (item) =>
      updatePages((page, pageIndex) => (pageIndex === 0 ? { ...page, items: [...page.items, item] } : page)),
    replaceItem: (item) => spliceItem(item, [item]),
    removeItem: (item) => spliceItem(item, []),
    waitForFetches: () =>
      queryClient.refetchQueries({ ...ITEM_QUERIES, fetchStatus: 'fetching' }, { cancelRefetch: false }),
    refetchItems: () => queryClient.invalidateQueries(ITEM_QUERIES),
  };
}
