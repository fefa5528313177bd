import type { Timestamp } from '@/lib/dates/timestamp';
import { encodeUtf8, type OutputFile } from '@/lib/files/file';
import { formatFileTimestamp } from '@/lib/files/file-name';
import type { QuickTodo } from '@/lib/inbox/inbox-item';
import type { Note } from '@/lib/notes/note';
import type { Preferences } from '@/lib/preferences';
import { formatCount } from '@/lib/text/format-count';

export const BACKUP_FORMAT = 'notes-actions-backup';
export const BACKUP_VERSION = 1;

export type BackupNote = Pick<Note, 'id' | 'title' | 'body' | 'pinned' | 'createdAt' | 'updatedAt'>;
export type ImportMode = 'replace' | 'merge';

export interface Backup {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  exportedAt: Timestamp;
  notes: BackupNote[];
  quickTodos: QuickTodo[];
  settings: Preferences;
}

export function createBackupFile(backup: Backup): OutputFile {
  return {
    name: `jotick-backup-${formatFileTimestamp(new Date(backup.exportedAt))}.json`,
    mimeType: 'application/json',
    bytes: encodeUtf8(JSON.stringify(backup, null, 2)),
  };
}

export function isBackupEmpty({ notes, quickTodos }: Backup): boolean {
  return notes.length === 0 && quickTodos.length === 0;
}

export function formatBackupSummary({ notes, quickTodos }: Backup): string {
  return `${formatCount(notes.length, 'note')}, ${formatCount(quickTodos.length, 'quick to-do')}`;
}
