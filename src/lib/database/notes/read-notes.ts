import type { Note, NoteSummary } from '@/lib/notes/note';

import type { DatabaseContext } from '../database-context';
import type { SqlValue, SqlRow } from '../sql-connection';

export const NOTE_PAGE_SIZE = 20;

export const NOTE_SUMMARY_COLUMNS = `
  id, title, excerpt, pinned, open_action_count AS openActionCount, total_action_count AS totalActionCount,
  created_at AS createdAt, updated_at AS updatedAt, deleted_at AS deletedAt`;

/** Ends a query for one page in list order. Its parameters come from `getNotePageParameters`. */
export const NOTE_PAGE_CLAUSE = `
  deleted_at IS NULL AND (pinned, updated_at, id) < (?, ?, ?)
  ORDER BY pinned DESC, updated_at DESC, id DESC
  LIMIT ${NOTE_PAGE_SIZE}`;

export function getNotePageParameters(after?: NoteSummary): SqlValue[] {
  // `pinned` is 0 or 1, so a cursor of 2 precedes every note.
  return after ? [Number(after.pinned), after.updatedAt, after.id] : [2, '', ''];
}

export function convertNoteRow<Row extends { pinned: number }>(
  row: Row,
): Omit<Row, 'pinned'> & { pinned: boolean } {
  return { ...row, pinned: row.pinned === 1 };
}

/** Includes notes in Trash. */
export async function findStoredNotes({ connection }: DatabaseContext, ids: string[]): Promise<Note[]> {
  const rows = await connection.selectRows<SqlRow<Note>>(
    `SELECT ${NOTE_SUMMARY_COLUMNS}, body
     FROM notes
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return rows.map(convertNoteRow);
}

export async function findStoredNote(context: DatabaseContext, id: string): Promise<Note | undefined> {
  return (await findStoredNotes(context, [id])).at(0);
}

export async function findNoteById(context: DatabaseContext, id: string): Promise<Note | null> {
  const note = await findStoredNote(context, id);
  return note?.deletedAt === null ? note : null;
}

export async function listNotes(
  { connection }: DatabaseContext,
  after?: NoteSummary,
): Promise<NoteSummary[]> {
  const rows = await connection.selectRows<SqlRow<NoteSummary>>(
    `SELECT ${NOTE_SUMMARY_COLUMNS}
     FROM notes
     WHERE ${NOTE_PAGE_CLAUSE}`,
    getNotePageParameters(after),
  );
  return rows.map(convertNoteRow);
}

export async function countNotes({ connection }: DatabaseContext): Promise<number> {
  const [{ noteCount }] = await connection.selectRows<{ noteCount: number }>(
    'SELECT count(*) AS noteCount FROM notes WHERE deleted_at IS NULL',
  );
  return noteCount;
}
