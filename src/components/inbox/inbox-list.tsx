import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useToggleDelay } from '@/hooks/inbox/use-toggle-delay';
import type { InboxItem, InboxView } from '@/lib/inbox/inbox-item';
import { buildInboxRows, type InboxRow } from '@/lib/inbox/inbox-rows';

import { InboxEmptyState } from './inbox-empty-state';
import { InboxGroupHeader } from './inbox-group-header';
import { InboxItemRow } from './inbox-item-row';
import { useInboxItemActions } from './use-inbox-item-actions';
import { RowList } from '../ui/row-list';

interface Props {
  items: InboxItem[];
  view: InboxView;
  collapsedGroupKeys: string[];
  onEndReached: () => void;
}

export function InboxList({ items, view, collapsedGroupKeys, onEndReached }: Props): ReactNode {
  const [editingKey, setEditingKey] = useState<string>();
  const navigation = useNavigation();
  const { previousDoneByKey, delayRowMove } = useToggleDelay();
  const actions = useInboxItemActions(delayRowMove);
  const rows = buildInboxRows(items, {
    view,
    collapsedGroupKeys: new Set(collapsedGroupKeys),
    previousDoneByKey,
  });

  useEffect(() => navigation.addListener('blur', () => setEditingKey(undefined)), [navigation]);

  function handleEditingChange(itemKey: string, isEditing: boolean): void {
    // One row's blur can arrive after the next row has started editing.
    if (isEditing) setEditingKey(itemKey);
    else setEditingKey((currentKey) => (currentKey === itemKey ? undefined : currentKey));
  }

  function renderRow(row: InboxRow): ReactElement {
    if (row.type === 'header') {
      return (
        <InboxGroupHeader
          groupKey={row.key}
          title={row.title}
          noteUpdatedAt={row.noteUpdatedAt}
          isCollapsed={row.isCollapsed}
        />
      );
    }
    return (
      <InboxItemRow
        item={row.item}
        isFirst={row.isFirst}
        isLast={row.isLast}
        isEditing={row.key === editingKey}
        actions={actions}
        onEditingChange={handleEditingChange}
      />
    );
  }

  if (rows.length === 0) return <InboxEmptyState filter={view.filter} />;
  return (
    <RowList
      editingRowKey={editingKey}
      contentKey={`${view.filter} ${view.grouping}`}
      rows={rows}
      renderRow={renderRow}
      onEndReached={onEndReached}
    />
  );
}
