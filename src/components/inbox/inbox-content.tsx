import type { ReactNode } from 'react';

import { useToast } from '@/hooks/use-toast';
import { useToday } from '@/hooks/use-today';
import type { InboxLayout } from '@/lib/database/inbox/inbox-layout';
import type { InboxView, QuickTodoItem } from '@/lib/inbox/inbox-item';
import { getQuickTodoGroupKey } from '@/lib/inbox/inbox-rows';
import type { InboxFilter } from '@/lib/preferences';
import { useAppStore } from '@/store/app-store';
import { useInboxItems } from '@/store/inbox/inbox-queries';
import { usePreferences } from '@/store/preferences-provider';

import { FilterChips } from './filter-chips';
import { InboxList } from './inbox-list';
import { QuickAddField } from './quick-add-field';
import { QueryContent } from '../ui/query-content';

interface Props {
  layout: InboxLayout;
}

export function InboxContent({ layout: { grouping, collapsedGroupKeys } }: Props): ReactNode {
  const { inboxCommands } = useAppStore();
  const { preferences, setPreference } = usePreferences();
  const { reportFailure } = useToast();
  const view: InboxView = { filter: preferences.inboxFilter, grouping, today: useToday() };
  const itemsQuery = useInboxItems(view);

  function selectFilter(filter: InboxFilter): void {
    void reportFailure(setPreference('inboxFilter', filter));
  }

  function revealQuickTodo(item: QuickTodoItem): void {
    const groupKey = getQuickTodoGroupKey(item, view);
    if (collapsedGroupKeys.includes(groupKey))
      void reportFailure(inboxCommands.setGroupCollapsed(groupKey, false));
    if (view.filter === 'done') selectFilter('active');
  }

  return (
    <>
      <QuickAddField onAdded={revealQuickTodo} />
      <FilterChips selectedFilter={view.filter} onSelect={selectFilter} />
      <QueryContent query={itemsQuery} errorTitle="Couldn’t load your actions.">
        {({ items, request }) => (
          <InboxList
            items={items}
            view={request}
            collapsedGroupKeys={collapsedGroupKeys}
            onEndReached={itemsQuery.loadNextPage}
          />
        )}
      </QueryContent>
    </>
  );
}
