import { setDueDate } from '@/lib/actions/due-date';
import {
  ACTION_CHANGED_MESSAGE,
  setActionDueDateInBody,
  toggleActionInBody,
} from '@/lib/actions/edit-action';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { InboxGrouping, InboxItem, QuickTodoItem } from '@/lib/inbox/inbox-item';
import { isNoteGroupKey } from '@/lib/inbox/inbox-rows';
import { UserFacingError } from '@/lib/user-facing-error';

import type { CommandDependencies } from '../command-dependencies';
import { QUERY_NAMES } from '../query-names';
import { createInboxCache } from './inbox-cache';

// An Undo toast outlives the Inbox's focus, so the Notes screen can be showing the previous state too.
const DEPENDENT_QUERY_NAMES = [QUERY_NAMES.inboxCounts, QUERY_NAMES.notes, QUERY_NAMES.searchResultCount];

/** A command rejects if its write fails or is refused, after the list has returned to the stored state. */
export interface InboxCommands {
  /** Shows the change at once. Toggling the returned item undoes it. */
  toggleItem(item: InboxItem): Promise<InboxItem>;
  setItemDueDate(item: InboxItem, dueDate: CalendarDate | null): Promise<InboxItem>;
  setQuickTodoText(item: QuickTodoItem, text: string): Promise<InboxItem>;
  addQuickTodo(text: string): Promise<QuickTodoItem>;
  deleteQuickTodo(item: QuickTodoItem): Promise<void>;
  restoreQuickTodo(item: QuickTodoItem): Promise<void>;
  setGrouping(grouping: InboxGrouping): Promise<void>;
  setGroupCollapsed(groupKey: string, isCollapsed: boolean): Promise<void>;
}

export function createInboxCommands({ repository, queryClient, drafts }: CommandDependencies): InboxCommands {
  const cache = createInboxCache(queryClient);

  function refreshLayout(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: [QUERY_NAMES.inboxLayout] });
  }

  async function publishChange(updateCache: () => void | Promise<void>): Promise<void> {
    await cache.waitForFetches();
    await updateCache();
    await Promise.all(
      DEPENDENT_QUERY_NAMES.map((name) => queryClient.invalidateQueries({ queryKey: [name] })),
    );
  }

  async function completeEdit(item: InboxItem, pendingWrite: Promise<InboxItem | null>): Promise<InboxItem> {
    try {
      const storedItem = await pendingWrite;
      if (!storedItem) throw new UserFacingError(`action ${item.id} matches no line`, ACTION_CHANGED_MESSAGE);
      // A different id means that the line has moved, so the note's other rows are outdated too.
      const isListCurrent = storedItem.id === item.id && cache.hasItem(item);
      await publishChange(() => (isListCurrent ? cache.replaceItem(storedItem) : cache.refetchItems()));
      return storedItem;
    } catch (error) {
      await publishChange(cache.refetchItems);
      throw error;
    }
  }

  function writeToggle(item: InboxItem): Promise<InboxItem | null> {
    if (item.kind === 'quick') return repository.updateQuickTodo(item.id, { done: !item.done });
    return drafts.runExclusive(() => repository.toggleAction(item), {
      noteId: item.noteId,
      rebaseBody: (body) => toggleActionInBody(body, item)?.body ?? body,
    });
  }

  function writeDueDate(item: InboxItem, dueDate: CalendarDate | null): Promise<InboxItem | null> {
    if (item.kind === 'quick')
      return repository.updateQuickTodo(item.id, { text: setDueDate(item.text, dueDate) });
    return drafts.runExclusive(() => repository.setActionDueDate(item, dueDate), {
      noteId: item.noteId,
      rebaseBody: (body) => setActionDueDateInBody(body, item, dueDate)?.body ?? body,
    });
  }

  return {
    toggleItem(item) {
      cache.replaceItem({ ...item, done: !item.done });
      return completeEdit(item, writeToggle(item));
    },
    setItemDueDate: (item, dueDate) => completeEdit(item, writeDueDate(item, dueDate)),
    setQuickTodoText: (item, text) => completeEdit(item, repository.updateQuickTodo(item.id, { text })),
    async addQuickTodo(text) {
      const item = await repository.addQuickTodo(text);
      await publishChange(() => cache.insertItem(item));
      return item;
    },
    async deleteQuickTodo(item) {
      await repository.deleteQuickTodo(item.id);
      await publishChange(() => cache.removeItem(item));
    },
    async restoreQuickTodo(item) {
      await repository.restoreQuickTodo(item);
      await publishChange(() => cache.insertItem(item));
    },
    setGrouping: (grouping) => repository.setInboxGrouping(grouping).then(refreshLayout),
    async setGroupCollapsed(groupKey, isCollapsed) {
      await repository.setGroupCollapsed(groupKey, isCollapsed);
      // A note's actions are always loaded. The other groups are skipped while they are collapsed.
      if (!isCollapsed && !isNoteGroupKey(groupKey)) await cache.refetchItems();
      await refreshLayout();
    },
  };
}
