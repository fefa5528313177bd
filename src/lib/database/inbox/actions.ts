import { setActionDueDateInBody, toggleActionInBody, type ActionEditResult } from '@/lib/actions/edit-action';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { DONE_STATES_BY_FILTER, INBOX_PAGE_SIZE, type Action } from '@/lib/inbox/inbox-item';
import type { InboxFilter } from '@/lib/preferences';

import type { DatabaseContext } from '../database-context';
import { findNoteById } from '../notes/read-notes';
import { replaceNoteBody } from '../notes/save-note';
import type { SqlRow, SqlValue } from '../sql-connection';

export async function selectActions(
  { connection }: DatabaseContext,
  clauses: string,
  parameters: SqlValue[],
): Promise<Action[]> {
  const rows = await connection.selectRows<SqlRow<Action>>(
    `SELECT
       note_id || ':' || line_index AS id, note_id AS noteId, line_index AS lineIndex, kind, text, done,
       note_updated_at AS noteUpdatedAt, heading, due_date AS dueDate, due_sort_key AS dueSortKey,
       (SELECT title FROM notes WHERE notes.id = note_id) AS noteTitle
     FROM actions
     ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, done: row.done === 1 }));
}

/** Returns the next page, extended to the end of its last note so that a group is never split. */
export function listActions(
  context: DatabaseContext,
  filter: InboxFilter,
  after?: Action,
): Promise<Action[]> {
  const doneValues = DONE_STATES_BY_FILTER[filter].map(Number);
  const cursorCondition = after ? 'AND note_updated_at <= ? AND (note_updated_at < ? OR note_id > ?)' : '';
  const cursorParameters = after ? [after.noteUpdatedAt, after.noteUpdatedAt, after.noteId] : [];
  // One index range per value of `done`. SQLite merges the ranges and stops at the limit.
  const indexRanges = doneValues.map(
    (done) => `SELECT note_updated_at, note_id FROM actions WHERE done = ${done} ${cursorCondition}`,
  );
  // The unary plus keeps the outer query on the primary key.
  return selectActions(
    context,
    `WHERE +done IN (${doneValues.join(', ')}) AND note_id IN (
       SELECT note_id
       FROM (${indexRanges.join(' UNION ALL ')} ORDER BY note_updated_at DESC, note_id LIMIT ${INBOX_PAGE_SIZE})
     )
     ORDER BY note_updated_at DESC, note_id, done, line_index`,
    doneValues.flatMap(() => cursorParameters),
  );
}

async function editActionLine(
  context: DatabaseContext,
  noteId: string,
  editBody: (body: string) => ActionEditResult | undefined,
): Promise<Action | null> {
  const note = await findNoteById(context, noteId);
  const result = note && editBody(note.body);
  if (!result) return null;
  if (result.body !== note.body) await replaceNoteBody(context, note, result.body);
  const [action] = await selectActions(context, 'WHERE note_id = ? AND line_index = ?', [
    noteId,
    result.action.lineIndex,
  ]);
  return action;
}

export function toggleAction(context: DatabaseContext, action: Action): Promise<Action | null> {
  return editActionLine(context, action.noteId, (body) => toggleActionInBody(body, action));
}

export function setActionDueDate(
  context: DatabaseContext,
  action: Action,
  dueDate: CalendarDate | null,
): Promise<Action | null> {
  return editActionLine(context, action.noteId, (body) => setActionDueDateInBody(body, action, dueDate));
}
