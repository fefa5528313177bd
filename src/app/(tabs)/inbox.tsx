import type { ReactNode } from 'react';

import { InboxContent } from '@/components/inbox/inbox-content';
import { MenuButton } from '@/components/shell/menu-button';
import type { IconName } from '@/components/ui/icon';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useToast } from '@/hooks/use-toast';
import type { InboxGrouping } from '@/lib/inbox/inbox-item';
import { useAppStore } from '@/store/app-store';
import { useInboxLayout } from '@/store/inbox/inbox-queries';

const GROUPINGS: { grouping: InboxGrouping; label: string; icon: IconName }[] = [
  { grouping: 'source', label: 'Group by note', icon: 'file-text' },
  { grouping: 'dueDate', label: 'Group by due date', icon: 'calendar' },
];

export default function InboxScreen(): ReactNode {
  const { inboxCommands } = useAppStore();
  const { reportFailure } = useToast();
  const layoutQuery = useInboxLayout();
  const groupingOptions = GROUPINGS.map(({ grouping, label, icon }) => ({
    label,
    icon,
    isSelected: grouping === layoutQuery.data?.grouping,
    onSelect: () => reportFailure(inboxCommands.setGrouping(grouping)),
  }));

  return (
    <Screen>
      <ScreenHeader title="Inbox">
        <MenuButton label="Inbox menu" options={groupingOptions} />
      </ScreenHeader>
      <QueryContent query={layoutQuery} errorTitle="Couldn’t load your Inbox.">
        {(layout) => <InboxContent layout={layout} />}
      </QueryContent>
    </Screen>
  );
}
