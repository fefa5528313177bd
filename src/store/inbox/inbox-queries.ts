import type { InboxLayout } from '@/lib/database/inbox/inbox-layout';
import { INBOX_PAGE_SIZE, type InboxCounts, type InboxItem, type InboxView } from '@/lib/inbox/inbox-item';

import { useAppStore } from '../app-store';
import { QUERY_NAMES } from '../query-names';
import { usePagedQuery, useScreenQuery, type PagedQuery, type ScreenQuery } from '../screen-queries';

export function useInboxItems(view: InboxView): PagedQuery<InboxItem, InboxView> {
  const { repository } = useAppStore();
  return usePagedQuery<InboxItem, InboxView>({
    name: QUERY_NAMES.inboxItems,
    request: view,
    pageSize: INBOX_PAGE_SIZE,
    loadItems: (after) => repository.listInboxItems(view, after),
  });
}

export function useInboxCounts(): InboxCounts | undefined {
  const { repository } = useAppStore();
  return useScreenQuery([QUERY_NAMES.inboxCounts], () => repository.countInboxItems()).data;
}

export function useInboxLayout(): ScreenQuery<InboxLayout> {
  const { repository } = useAppStore();
  return useScreenQuery([QUERY_NAMES.inboxLayout], () => repository.getInboxLayout());
}
