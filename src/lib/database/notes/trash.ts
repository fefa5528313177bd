import type { Timestamp } from '@/lib/dates/timestamp';
import type { NoteSummary } from '@/lib/notes/note';
import { getTrashCutoff } from '@/lib/notes/trash-retention';

import type { DatabaseContext } from '../database-context';
import type { SqlRow } from '../sql-connection';
import { convertNoteRow, findStoredNote, NOTE_PAGE_SIZE, NOTE_SUMMARY_COLUMNS } from './read-notes';
import { writeNotes } from './write-notes';

async function setDeletionTime(
  context: DatabaseContext,
  id: string,
  deletedAt: Timestamp | null,
): Promise<void> {
  const note = await findStoredNote(context, id);
  if (note) await writeNotes(context, [{ ...note, deletedAt }]);
}

export function trashNote(context: DatabaseContext, id: string): Promise<void> {
  return setDeletionTime(context, id, context.now);
}

export function restoreNote(context: DatabaseContext, id: string): Promise<void> {
  return setDeletionTime(context, id, null);
}

export async function listTrashedNotes(
  { connection, now }: DatabaseContext,
  after?: NoteSummary,
): Promise<NoteSummary[]> {
  const rows = await connection.selectRows<SqlRow<NoteSummary>>(
    `SELECT ${NOTE_SUMMARY_COLUMNS}
     FROM notes
     WHERE deleted_at > ? ${after ? 'AND (deleted_at, id) < (?, ?)' : ''}
     ORDER BY deleted_at DESC, id DESC
     LIMIT ${NOTE_PAGE_SIZE}`,
    [getTrashCutoff(now), ...(after ? [after.deletedAt, after.id] : [])],
  );
  return rows.map(convertNoteRow);
}

export async function deleteTrashedNote({ connection }: DatabaseContext, id: string): Promise<void> {
  await connection.runStatement('DELETE FROM notes WHERE id = ? AND deleted_at IS NOT NULL', [id]);
}

export async function emptyTrash({ connection }: DatabaseContext): Promise<void> {
  await connection.runStatement('DELETE FROM notes WHERE deleted_at IS NOT NULL');
}

export async function purgeExpiredNotes({ connection, now }: DatabaseContext): Promise<void> {
  await connection.runStatement('DELETE FROM notes WHERE deleted_at <= ?', [getTrashCutoff(now)]);
}
