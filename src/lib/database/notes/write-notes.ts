import { extractActions } from '@/lib/actions/extract-actions';
import { deriveDueFields } from '@/lib/inbox/due-groups';
import { assertBodyLength, type Note } from '@/lib/notes/note';
import { listSectionHeadings } from '@/lib/notes/section-headings';
import { summarizeBody } from '@/lib/notes/summarize-body';
import { tokenizeText } from '@/lib/search/normalize-search-text';
import { normalizeStoredText } from '@/lib/text/stored-text';

import type { DatabaseContext } from '../database-context';
import type { SqlConnection, SqlValue } from '../sql-connection';

/** The fields of a note that are not derived from its body. */
export interface NoteRecord extends Pick<
  Note,
  'id' | 'body' | 'pinned' | 'createdAt' | 'updatedAt' | 'deletedAt'
> {
  importChecksum?: string;
}

interface DerivedNote {
  note: Note & NoteRecord;
  actionRows: SqlValue[][];
}

function deriveNote(record: NoteRecord): DerivedNote {
  const body = normalizeStoredText(record.body);
  assertBodyLength(body);
  const { title, excerpt, titleLineIndex } = summarizeBody(body);
  const actions = extractActions(body);
  const headings = actions.length > 0 ? listSectionHeadings(body, titleLineIndex) : [];
  const openActionCount = actions.filter((action) => !action.done).length;

  return {
    note: { ...record, body, title, excerpt, openActionCount, totalActionCount: actions.length },
    actionRows: actions.map(({ lineIndex, kind, done, text }) => {
      const { dueDate, dueSortKey } = deriveDueFields(text, record, lineIndex);
      return [
        record.id,
        lineIndex,
        kind,
        Number(done),
        record.updatedAt,
        dueDate,
        dueSortKey,
        headings[lineIndex],
        text,
      ];
    }),
  };
}

async function upsertNoteRows(connection: SqlConnection, notes: DerivedNote['note'][]): Promise<void> {
  // SQLite needs the WHERE clause to tell ON CONFLICT from a join constraint.
  await connection.runStatement(
    `INSERT INTO notes (
       id, pinned, created_at, updated_at, deleted_at, import_checksum,
       open_action_count, total_action_count, title, excerpt, body
     )
     SELECT
       value ->> 'id', value ->> 'pinned', value ->> 'createdAt', value ->> 'updatedAt',
       value ->> 'deletedAt', value ->> 'importChecksum', value ->> 'openActionCount',
       value ->> 'totalActionCount', value ->> 'title', value ->> 'excerpt', value ->> 'body'
     FROM json_each(?)
     WHERE true
     ON CONFLICT (id) DO UPDATE SET
       pinned = excluded.pinned, created_at = excluded.created_at, updated_at = excluded.updated_at,
       deleted_at = excluded.deleted_at, open_action_count = excluded.open_action_count,
       total_action_count = excluded.total_action_count, title = excluded.title,
       excerpt = excluded.excerpt, body = excluded.body`,
    [JSON.stringify(notes)],
  );
}

async function deleteDerivedRows(connection: SqlConnection, noteIds: string[]): Promise<void> {
  const parameters = [JSON.stringify(noteIds)];
  await connection.runStatement(
    'DELETE FROM actions WHERE note_id IN (SELECT value FROM json_each(?))',
    parameters,
  );
  await connection.runStatement(
    `DELETE FROM note_search
     WHERE rowid IN (SELECT row_id FROM notes WHERE id IN (SELECT value FROM json_each(?)))`,
    parameters,
  );
}

async function insertDerivedRows(connection: SqlConnection, derivedNotes: DerivedNote[]): Promise<void> {
  await connection.runStatement(
    `INSERT INTO actions (note_id, line_index, kind, done, note_updated_at, due_date, due_sort_key, heading, text)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
            value ->> 5, value ->> 6, value ->> 7, value ->> 8
     FROM json_each(?)`,
    [JSON.stringify(derivedNotes.flatMap(({ actionRows }) => actionRows))],
  );
  const searchRows = derivedNotes.map(({ note }) => [
    note.id,
    tokenizeText(note.title).join(' '),
    tokenizeText(note.body).join(' '),
  ]);
  await connection.runStatement(
    `INSERT INTO note_search (rowid, title, body)
     SELECT (SELECT row_id FROM notes WHERE notes.id = value ->> 0), value ->> 1, value ->> 2
     FROM json_each(?)`,
    [JSON.stringify(searchRows)],
  );
}

/**
 * The only writer of note bodies. Stores the notes and rebuilds their actions and search rows in five
 * statements, whatever their number and size. A note in Trash has no actions and no search row.
 */
export async function writeNotes({ connection }: DatabaseContext, records: NoteRecord[]): Promise<Note[]> {
  const derivedNotes = records.map(deriveNote);
  const notes = derivedNotes.map(({ note }) => note);
  await upsertNoteRows(connection, notes);
  await deleteDerivedRows(
    connection,
    notes.map((note) => note.id),
  );
  await insertDerivedRows(
    connection,
    derivedNotes.filter(({ note }) => note.deletedAt === null),
  );
  return notes;
}
