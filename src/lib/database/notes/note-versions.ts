import type { Timestamp } from '@/lib/dates/timestamp';
import {
  MAX_VERSION_CHARACTERS,
  MAX_VERSION_CHARACTERS_PER_NOTE,
  MAX_VERSIONS_PER_NOTE,
} from '@/lib/notes/version-policy';

import type { DatabaseContext } from '../database-context';

export interface NoteVersion {
  id: number;
  title: string;
  editedAt: Timestamp;
  characterCount: number;
}

async function pruneVersions({ connection }: DatabaseContext, noteIds: string[]): Promise<void> {
  await connection.runStatement(
    `DELETE FROM note_versions
     WHERE id IN (
       SELECT id
       FROM (
         SELECT id, count(*) OVER newer AS version_count, sum(character_count) OVER newer AS character_total
         FROM note_versions
         WHERE note_id IN (SELECT value FROM json_each(?))
         WINDOW newer AS (PARTITION BY note_id ORDER BY id DESC)
       )
       WHERE version_count > ? OR character_total > ?
     )`,
    [JSON.stringify(noteIds), MAX_VERSIONS_PER_NOTE, MAX_VERSION_CHARACTERS_PER_NOTE],
  );

  const [{ characterTotal }] = await connection.selectRows<{ characterTotal: number }>(
    'SELECT total(character_count) AS characterTotal FROM note_versions',
  );
  if (characterTotal <= MAX_VERSION_CHARACTERS) return;
  await connection.runStatement(
    `DELETE FROM note_versions
     WHERE id IN (
       SELECT id
       FROM (SELECT id, sum(character_count) OVER (ORDER BY id DESC) AS character_total FROM note_versions)
       WHERE character_total > ?
     )`,
    [MAX_VERSION_CHARACTERS],
  );
}

/** Copies the stored text of each note to its history. Call it before that text is overwritten. */
export async function insertVersionSnapshots(context: DatabaseContext, noteIds: string[]): Promise<void> {
  if (noteIds.length === 0) return;
  await context.connection.runStatement(
    `INSERT INTO note_versions (note_id, edited_at, replaced_at, character_count, title, body)
     SELECT id, updated_at, ?, length(body), title, body
     FROM notes
     WHERE id IN (SELECT value FROM json_each(?))`,
    [context.now, JSON.stringify(noteIds)],
  );
  await pruneVersions(context, noteIds);
}

export async function findLastVersionTime(
  { connection }: DatabaseContext,
  noteId: string,
): Promise<Timestamp | null> {
  const [{ replacedAt }] = await connection.selectRows<{ replacedAt: Timestamp | null }>(
    'SELECT max(replaced_at) AS replacedAt FROM note_versions WHERE note_id = ?',
    [noteId],
  );
  return replacedAt;
}

export function listNoteVersions({ connection }: DatabaseContext, noteId: string): Promise<NoteVersion[]> {
  return connection.selectRows<NoteVersion>(
    `SELECT id, title, edited_at AS editedAt, character_count AS characterCount
     FROM note_versions
     WHERE note_id = ?
     ORDER BY id DESC`,
    [noteId],
  );
}

export async function findNoteVersionBody(
  { connection }: DatabaseContext,
  noteId: string,
  versionId: number,
): Promise<string | null> {
  const rows = await connection.selectRows<{ body: string }>(
    'SELECT body FROM note_versions WHERE id = ? AND note_id = ?',
    [versionId, noteId],
  );
  return rows.at(0)?.body ?? null;
}
