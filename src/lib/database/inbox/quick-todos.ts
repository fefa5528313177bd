import { getNextUpdatedAt } from '@/lib/dates/timestamp';
import { deriveDueFields } from '@/lib/inbox/due-groups';
import {
  MAX_QUICK_TODO_LENGTH,
  QUICK_TODO_FULL_MESSAGE,
  type QuickTodo,
  type QuickTodoItem,
} from '@/lib/inbox/inbox-item';
import { normalizeStoredText } from '@/lib/text/stored-text';
import { UserFacingError } from '@/lib/user-facing-error';

import type { DatabaseContext } from '../database-context';
import type { SqlRow, SqlValue } from '../sql-connection';

export type QuickTodoChange = Partial<Pick<QuickTodo, 'text' | 'done'>>;

export async function selectQuickTodos(
  { connection }: DatabaseContext,
  clauses: string,
  parameters?: SqlValue[],
): Promise<QuickTodoItem[]> {
  const rows = await connection.selectRows<SqlRow<QuickTodoItem>>(
    `SELECT
       'quick' AS kind, id, text, done, created_at AS createdAt, updated_at AS updatedAt,
       completed_at AS completedAt, due_date AS dueDate, due_sort_key AS dueSortKey
     FROM quick_todos
     ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, done: row.done === 1 }));
}

function deriveQuickTodoItem(todo: QuickTodo): QuickTodoItem {
  const text = normalizeStoredText(todo.text);
  if (text.length < 1 || text.length > MAX_QUICK_TODO_LENGTH) {
    throw new UserFacingError(
      `text.length ${text.length} is outside 1..${MAX_QUICK_TODO_LENGTH}`,
      text === '' ? 'A quick to-do needs some text.' : QUICK_TODO_FULL_MESSAGE,
    );
  }
  return { ...todo, kind: 'quick', text, ...deriveDueFields(text, todo) };
}

/** Inserts each to-do, or replaces the stored copy if that one is older. */
export async function writeQuickTodos(
  { connection }: DatabaseContext,
  todos: QuickTodo[],
): Promise<QuickTodoItem[]> {
  const items = todos.map(deriveQuickTodoItem);
  await connection.runStatement(
    `INSERT INTO quick_todos (id, done, created_at, updated_at, completed_at, due_date, due_sort_key, text)
     SELECT
       value ->> 'id', value ->> 'done', value ->> 'createdAt', value ->> 'updatedAt',
       value ->> 'completedAt', value ->> 'dueDate', value ->> 'dueSortKey', value ->> 'text'
     FROM json_each(?)
     WHERE true
     ON CONFLICT (id) DO UPDATE SET
       done = excluded.done, created_at = excluded.created_at, updated_at = excluded.updated_at,
       completed_at = excluded.completed_at, due_date = excluded.due_date,
       due_sort_key = excluded.due_sort_key, text = excluded.text
     WHERE excluded.updated_at > quick_todos.updated_at`,
    [JSON.stringify(items)],
  );
  return items;
}

export async function addQuickTodo(context: DatabaseContext, text: string): Promise<QuickTodoItem> {
  const { now, createId } = context;
  const [item] = await writeQuickTodos(context, [
    { id: createId(), text, done: false, createdAt: now, updatedAt: now, completedAt: null },
  ]);
  return item;
}

export async function updateQuickTodo(
  context: DatabaseContext,
  id: string,
  change: QuickTodoChange,
): Promise<QuickTodoItem> {
  const todo = (await selectQuickTodos(context, 'WHERE id = ?', [id])).at(0);
  if (!todo) throw new UserFacingError(`quick to-do id ${id} does not exist`, 'This to-do was deleted.');
  const { text = todo.text, done = todo.done } = change;
  const completedAt = done ? (todo.completedAt ?? context.now) : null;
  const updatedAt = getNextUpdatedAt(todo.updatedAt, context.now);
  const [item] = await writeQuickTodos(context, [{ ...todo, text, done, completedAt, updatedAt }]);
  return item;
}

export async function deleteQuickTodo({ connection }: DatabaseContext, id: string): Promise<void> {
  await connection.runStatement('DELETE FROM quick_todos WHERE id = ?', [id]);
}

export async function restoreQuickTodo(context: DatabaseContext, todo: QuickTodo): Promise<void> {
  await writeQuickTodos(context, [todo]);
}
