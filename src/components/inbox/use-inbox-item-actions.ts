import { useToast } from '@/hooks/use-toast';
import type { InboxItem, QuickTodoItem } from '@/lib/inbox/inbox-item';
import { formatItemText } from '@/lib/inbox/item-labels';
import { useAppStore } from '@/store/app-store';

import { useDueDateOptions } from '../due-dates/use-due-date-options';
import { useDialogs } from '../overlays/use-dialogs';

export interface InboxItemActions {
  toggleItem: (item: InboxItem) => void;
  deleteQuickTodo: (item: QuickTodoItem) => Promise<boolean>;
  showItemOptions: (item: InboxItem) => void;
}

export function useInboxItemActions(onBeforeToggle: (item: InboxItem) => void): InboxItemActions {
  const { inboxCommands } = useAppStore();
  const { showOptionSheet } = useDialogs();
  const { showToast, reportFailure } = useToast();
  const createDueDateOptions = useDueDateOptions();

  function showToggleUndoToast(toggledItem: InboxItem): void {
    showToast({
      message: `${toggledItem.done ? 'Done' : 'Reopened'}: ${formatItemText(toggledItem.text)}`,
      onUndo: () => void reportFailure(inboxCommands.toggleItem(toggledItem)),
    });
  }

  function toggleItem(item: InboxItem): void {
    onBeforeToggle(item);
    void reportFailure(inboxCommands.toggleItem(item).then(showToggleUndoToast));
  }

  async function deleteQuickTodo(item: QuickTodoItem): Promise<boolean> {
    const isDeleted = await reportFailure(inboxCommands.deleteQuickTodo(item));
    if (isDeleted) {
      showToast({
        message: `Deleted: ${formatItemText(item.text)}`,
        onUndo: () => void reportFailure(inboxCommands.restoreQuickTodo(item)),
      });
    }
    return isDeleted;
  }

  function showItemOptions(item: InboxItem): void {
    const options = createDueDateOptions(
      item.dueDate,
      (dueDate) => void reportFailure(inboxCommands.setItemDueDate(item, dueDate)),
    );
    if (item.kind === 'quick') {
      options.push({
        label: 'Delete',
        icon: 'trash-2',
        isDestructive: true,
        onSelect: () => deleteQuickTodo(item),
      });
    }
    void showOptionSheet({ title: formatItemText(item.text), subtitle: 'When is it due?', options });
  }

  return { toggleItem, deleteQuickTodo, showItemOptions };
}
