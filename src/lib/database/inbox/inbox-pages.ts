import { compareDueSortKeys, findDueGroupIndex, listDueGroups } from '@/lib/inbox/due-groups';
import {
  DONE_STATES_BY_FILTER,
  INBOX_PAGE_SIZE,
  type InboxCounts,
  type InboxItem,
  type InboxView,
} from '@/lib/inbox/inbox-item';
import { QUICK_TODOS_GROUP_KEY } from '@/lib/inbox/inbox-rows';
import type { InboxFilter } from '@/lib/preferences';

import type { DatabaseContext } from '../database-context';
import { listActions, selectActions } from './actions';
import { listCollapsedGroupKeys } from './inbox-layout';
import { selectQuickTodos } from './quick-todos';

interface GroupRequest<Item> {
  filter: InboxFilter;
  isCollapsed: boolean;
  limit: number;
  /** The last item of the previous page, if it belongs to this group. */
  after: Item | undefined;
  selectItems: (done: boolean, limit: number, after?: Item) => Promise<Item[]>;
}

/** Reads a group's active items, then its done items. A collapsed group needs one item, to have a header. */
async function readGroup<Item extends InboxItem>(request: GroupRequest<Item>): Promise<Item[]> {
  const { filter, isCollapsed, after, selectItems } = request;
  if (isCollapsed && after) return [];
  const limit = isCollapsed ? 1 : request.limit;
  const items: Item[] = [];
  for (const done of after?.done ? [true] : DONE_STATES_BY_FILTER[filter]) {
    if (items.length === limit) break;
    items.push(...(await selectItems(done, limit - items.length, after?.done === done ? after : undefined)));
  }
  return items;
}

async function listBySource(
  context: DatabaseContext,
  filter: InboxFilter,
  after?: InboxItem,
): Promise<InboxItem[]> {
  if (after && after.kind !== 'quick') return listActions(context, filter, after);

  const quickTodos = await readGroup({
    filter,
    isCollapsed: (await listCollapsedGroupKeys(context)).includes(QUICK_TODOS_GROUP_KEY),
    limit: INBOX_PAGE_SIZE,
    after,
    selectItems: (done, limit, cursor) =>
      selectQuickTodos(
        context,
        `WHERE done = ? ${cursor ? 'AND (created_at, id) < (?, ?)' : ''}
         ORDER BY created_at DESC, id DESC
         LIMIT ?`,
        [Number(done), ...(cursor ? [cursor.createdAt, cursor.id] : []), limit],
      ),
  });
  return quickTodos.length === INBOX_PAGE_SIZE
    ? quickTodos
    : [...quickTodos, ...(await listActions(context, filter))];
}

async function listByDueDate(
  context: DatabaseContext,
  view: InboxView,
  after?: InboxItem,
): Promise<InboxItem[]> {
  const collapsedGroupKeys = await listCollapsedGroupKeys(context);
  const allGroups = listDueGroups(view.today);
  const remainingGroups = allGroups.slice(after ? findDueGroupIndex(allGroups, after) : 0);
  const page: InboxItem[] = [];

  for (const group of remainingGroups) {
    if (page.length === INBOX_PAGE_SIZE) break;
    const groupItems = await readGroup({
      filter: view.filter,
      isCollapsed: collapsedGroupKeys.includes(group.key),
      limit: INBOX_PAGE_SIZE - page.length,
      after: group === remainingGroups[0] ? after : undefined,
      selectItems: async (done, limit, cursor) => {
        const clauses =
          'WHERE done = ? AND due_sort_key > ? AND due_sort_key < ? ORDER BY due_sort_key LIMIT ?';
        const parameters = [Number(done), cursor?.dueSortKey ?? group.startKey, group.endKey, limit];
        const quickTodos = await selectQuickTodos(context, clauses, parameters);
        const actions = await selectActions(context, clauses, parameters);
        return [...quickTodos, ...actions].sort(compareDueSortKeys).slice(0, limit);
      },
    });
    page.push(...groupItems);
  }
  return page;
}

export function listInboxItems(
  context: DatabaseContext,
  view: InboxView,
  after?: InboxItem,
): Promise<InboxItem[]> {
  return view.grouping === 'source'
    ? listBySource(context, view.filter, after)
    : listByDueDate(context, view, after);
}

export async function countInboxItems({ connection }: DatabaseContext): Promise<InboxCounts> {
  const [{ totalCount, openCount }] = await connection.selectRows<{ totalCount: number; openCount: number }>(
    `SELECT total(total_count) AS totalCount, total(open_count) AS openCount
     FROM (
       SELECT total(total_action_count) AS total_count, total(open_action_count) AS open_count
       FROM notes
       WHERE deleted_at IS NULL AND total_action_count > 0
       UNION ALL
       SELECT count(*), total(NOT done) FROM quick_todos
     )`,
  );
  return { all: totalCount, active: openCount, done: totalCount - openCount };
}
