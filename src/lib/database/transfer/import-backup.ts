import type { Backup, BackupNote, ImportMode } from '@/lib/backup/backup';
import { processInBatches, type ProgressListener } from '@/lib/batches';

import type { DatabaseContext } from '../database-context';
import { writeQuickTodos } from '../inbox/quick-todos';
import { insertVersionSnapshots } from '../notes/note-versions';
import { findStoredNotes } from '../notes/read-notes';
import { writeNotes, type NoteRecord } from '../notes/write-notes';

/** Keeps the newer copy of each note, or the local one on a tie, and takes it out of Trash. */
async function mergeNotes(context: DatabaseContext, importedNotes: BackupNote[]): Promise<void> {
  const localNotes = await findStoredNotes(
    context,
    importedNotes.map((note) => note.id),
  );
  const localNotesById = new Map(localNotes.map((note) => [note.id, note]));
  const records: NoteRecord[] = [];
  const overwrittenIds: string[] = [];

  for (const importedNote of importedNotes) {
    const localNote = localNotesById.get(importedNote.id);
    if (!localNote || importedNote.updatedAt > localNote.updatedAt) {
      records.push({ ...importedNote, deletedAt: null });
      if (localNote && localNote.body !== importedNote.body) overwrittenIds.push(localNote.id);
    } else if (localNote.deletedAt !== null) {
      records.push({ ...localNote, deletedAt: null });
    }
  }
  await insertVersionSnapshots(context, overwrittenIds);
  await writeNotes(context, records);
}

export async function importBackup(
  context: DatabaseContext,
  backup: Backup,
  mode: ImportMode,
  onProgress?: ProgressListener,
): Promise<void> {
  if (mode === 'replace') {
    await context.connection.executeScript(`
      DELETE FROM actions;
      DELETE FROM note_versions;
      DELETE FROM notes;
      DELETE FROM quick_todos;
      DELETE FROM settings;
      INSERT INTO note_search (note_search) VALUES ('delete-all');
    `);
  }
  await processInBatches(backup.quickTodos, async (todos) => {
    await writeQuickTodos(context, todos);
  });
  // In time order, each batch touches few pages of the indexes.
  const sortedNotes = [...backup.notes].sort((first, second) =>
    first.updatedAt < second.updatedAt ? 1 : -1,
  );
  await processInBatches(sortedNotes, (notes) => mergeNotes(context, notes), onProgress);
}
