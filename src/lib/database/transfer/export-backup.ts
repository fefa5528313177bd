import { BACKUP_FORMAT, BACKUP_VERSION, type Backup, type BackupNote } from '@/lib/backup/backup';
import { BATCH_SIZE, type ProgressListener } from '@/lib/batches';
import { DEFAULT_PREFERENCES, type Preferences } from '@/lib/preferences';

import type { DatabaseContext } from '../database-context';
import { selectQuickTodos } from '../inbox/quick-todos';
import { convertNoteRow, countNotes } from '../notes/read-notes';
import type { SqlRow } from '../sql-connection';

async function readAllNotes(context: DatabaseContext, onProgress?: ProgressListener): Promise<BackupNote[]> {
  const noteCount = await countNotes(context);
  const notes: BackupNote[] = [];
  while (notes.length < noteCount) {
    const rows = await context.connection.selectRows<SqlRow<BackupNote>>(
      `SELECT id, title, body, pinned, created_at AS createdAt, updated_at AS updatedAt
       FROM notes
       WHERE deleted_at IS NULL AND id > ?
       ORDER BY id
       LIMIT ${BATCH_SIZE}`,
      [notes.at(-1)?.id ?? ''],
    );
    if (rows.length === 0) throw new Error(`read ${notes.length} notes, expected noteCount ${noteCount}`);
    notes.push(...rows.map(convertNoteRow));
    onProgress?.(notes.length / noteCount);
  }
  return notes;
}

export async function exportBackup(
  context: DatabaseContext,
  settings: Preferences = DEFAULT_PREFERENCES,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const quickTodos = await selectQuickTodos(context, 'ORDER BY created_at, id');
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: context.now,
    notes: await readAllNotes(context, onProgress),
    quickTodos: quickTodos.map(({ id, text, done, createdAt, updatedAt, completedAt }) => ({
      id,
      text,
      done,
      createdAt,
      updatedAt,
      completedAt,
    })),
    settings,
  };
}
