import { getNextUpdatedAt } from '@/lib/dates/timestamp';
import type { Note } from '@/lib/notes/note';
import { shouldKeepVersion } from '@/lib/notes/version-policy';

import type { DatabaseContext } from '../database-context';
import { findLastVersionTime, findNoteVersionBody, insertVersionSnapshots } from './note-versions';
import { findNoteById, findStoredNote } from './read-notes';
import { writeNotes } from './write-notes';

export interface NoteChange {
  id: string;
  body: string;
  /** Keeps the previous text in the note's history. */
  isFirstChangeSinceOpen?: boolean;
}

export async function replaceNoteBody(context: DatabaseContext, note: Note, body: string): Promise<Note> {
  const updatedAt = getNextUpdatedAt(note.updatedAt, context.now);
  const [updatedNote] = await writeNotes(context, [{ ...note, body, updatedAt }]);
  return updatedNote;
}

export async function saveNote(context: DatabaseContext, change: NoteChange): Promise<Note> {
  const { id, body, isFirstChangeSinceOpen = false } = change;
  const { now } = context;
  const note = await findStoredNote(context, id);
  if (!note) {
    const [createdNote] = await writeNotes(context, [
      { id, body, pinned: false, createdAt: now, updatedAt: now, deletedAt: null },
    ]);
    return createdNote;
  }
  if (note.body === body) return note;

  const lastVersionAt = (await findLastVersionTime(context, id)) ?? note.createdAt;
  if (
    shouldKeepVersion({ previousBody: note.body, nextBody: body, isFirstChangeSinceOpen, lastVersionAt, now })
  ) {
    await insertVersionSnapshots(context, [id]);
  }
  return replaceNoteBody(context, note, body);
}

export async function restoreNoteVersion(
  context: DatabaseContext,
  noteId: string,
  versionId: number,
): Promise<void> {
  const note = await findNoteById(context, noteId);
  const body = await findNoteVersionBody(context, noteId, versionId);
  if (!note || body === null) throw new Error(`versionId ${versionId} of noteId ${noteId} does not exist`);
  if (body === note.body) return;
  await insertVersionSnapshots(context, [noteId]);
  await replaceNoteBody(context, note, body);
}

export async function setNotePinned(
  { connection }: DatabaseContext,
  id: string,
  pinned: boolean,
): Promise<void> {
  await connection.runStatement('UPDATE notes SET pinned = ? WHERE id = ?', [Number(pinned), id]);
}
