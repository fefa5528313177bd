import type { Timestamp } from '@/lib/dates/timestamp';

import { compareDueSortKeys, findDueGroupIndex, listDueGroups } from './due-groups';
import {
  DONE_STATES_BY_FILTER,
  getItemKey,
  type Action,
  type InboxItem,
  type InboxView,
  type QuickTodoItem,
} from './inbox-item';

export const QUICK_TODOS_GROUP_KEY = 'quick';
const NOTE_GROUP_KEY_PREFIX = 'note:';

interface InboxGroup<Item = InboxItem> {
  key: string;
  title: string;
  noteUpdatedAt?: Timestamp;
  items: Item[];
}

export type InboxRow =
  | { type: 'header'; key: string; title: string; noteUpdatedAt?: Timestamp; isCollapsed: boolean }
  | { type: 'item'; key: string; item: InboxItem; isFirst: boolean; isLast: boolean };

interface RowOptions {
  view: InboxView;
  collapsedGroupKeys: ReadonlySet<string>;
  /** Items that were just toggled, with the `done` value by which they are still filtered and sorted. */
  previousDoneByKey: ReadonlyMap<string, boolean>;
}

export function isNoteGroupKey(groupKey: string): boolean {
  return groupKey.startsWith(NOTE_GROUP_KEY_PREFIX);
}

export function getQuickTodoGroupKey(item: QuickTodoItem, view: InboxView): string {
  if (view.grouping === 'source') return QUICK_TODOS_GROUP_KEY;
  const dueGroups = listDueGroups(view.today);
  return dueGroups[findDueGroupIndex(dueGroups, item)].key;
}

/** Note groups keep the order in which they were loaded, so a toggle does not reorder them. */
function groupBySource(items: InboxItem[]): InboxGroup[] {
  const quickTodos: QuickTodoItem[] = [];
  const noteGroups = new Map<string, InboxGroup<Action>>();
  for (const item of items) {
    if (item.kind === 'quick') {
      quickTodos.push(item);
      continue;
    }
    const { noteId, noteTitle, noteUpdatedAt } = item;
    const group = noteGroups.get(noteId) ?? {
      key: NOTE_GROUP_KEY_PREFIX + noteId,
      title: noteTitle,
      noteUpdatedAt,
      items: [],
    };
    group.items.push(item);
    noteGroups.set(noteId, group);
  }
  for (const group of noteGroups.values())
    group.items.sort((first, second) => first.lineIndex - second.lineIndex);
  quickTodos.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  return [{ key: QUICK_TODOS_GROUP_KEY, title: 'Quick to-dos', items: quickTodos }, ...noteGroups.values()];
}

function groupByDueDate(items: InboxItem[], view: InboxView): InboxGroup[] {
  const dueGroups = listDueGroups(view.today);
  const groups = dueGroups.map(({ key, title }): InboxGroup => ({ key, title, items: [] }));
  for (const item of [...items].sort(compareDueSortKeys)) {
    groups[findDueGroupIndex(dueGroups, item)].items.push(item);
  }
  return groups;
}

/** Arranges the loaded items as the rows of the Inbox list. */
export function buildInboxRows(loadedItems: InboxItem[], options: RowOptions): InboxRow[] {
  const { view, collapsedGroupKeys, previousDoneByKey } = options;
  // An item that was edited after its page was loaded can appear again in a later page.
  const items = [...new Map(loadedItems.map((item) => [getItemKey(item), item])).values()];
  const groups = view.grouping === 'source' ? groupBySource(items) : groupByDueDate(items, view);

  return groups.flatMap(({ items: groupItems, ...header }): InboxRow[] => {
    const visibleItems = DONE_STATES_BY_FILTER[view.filter].flatMap((done) =>
      groupItems.filter((item) => (previousDoneByKey.get(getItemKey(item)) ?? item.done) === done),
    );
    if (visibleItems.length === 0) return [];
    const isCollapsed = collapsedGroupKeys.has(header.key);
    const itemRows = (isCollapsed ? [] : visibleItems).map((item, index): InboxRow => ({
      type: 'item',
      key: getItemKey(item),
      item,
      isFirst: index === 0,
      isLast: index === visibleItems.length - 1,
    }));
    return [{ type: 'header', ...header, isCollapsed }, ...itemRows];
  });
}
