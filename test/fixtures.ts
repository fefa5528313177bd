import type { Backup, BackupNote } from '@/lib/backup/backup';
import { encodeUtf8, type InputFile } from '@/lib/files/file';
import type { QuickTodo } from '@/lib/inbox/inbox-item';
import { summarizeBody } from '@/lib/notes/summarize-body';

const TIMESTAMP = '2027-01-05T09:00:00.000Z';

export function createBackupNote(overrides: Partial<BackupNote> = {}): BackupNote {
  const body = overrides.body ?? 'Note';
  const { title } = summarizeBody(body);
  return {
    id: 'note-1',
    title,
    body,
    pinned: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createQuickTodo(overrides: Partial<QuickTodo> = {}): QuickTodo {
  return {
    id: 'todo-1',
    text: 'Call plumber',
    done: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    completedAt: null,
    ...overrides,
  };
}

export function createBackup(overrides: Partial<Backup> = {}): Backup {
  return {
    format: 'notes-actions-backup',
    version: 1,
    exportedAt: TIMESTAMP,
    notes: [],
    quickTodos: [],
    settings: { theme: 'system', inboxFilter: 'active' },
    ...overrides,
  };
}

export function createInputFile(name: string, content: string | Uint8Array): InputFile {
  const bytes = typeof content === 'string' ? encodeUtf8(content) : content;
  return { name, byteLength: bytes.byteLength, readBytes: async () => bytes };
}

export function createList<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_item, index) => createItem(index));
}
