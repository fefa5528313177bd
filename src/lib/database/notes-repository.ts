import type { Backup, ImportMode } from '@/lib/backup/backup';
import type { ProgressListener } from '@/lib/batches';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Timestamp } from '@/lib/dates/timestamp';
import type {
  Action,
  InboxCounts,
  InboxGrouping,
  InboxItem,
  InboxView,
  QuickTodo,
  QuickTodoItem,
} from '@/lib/inbox/inbox-item';
import type { MarkdownNote } from '@/lib/markdown-files/markdown-note';
import type { Note, NoteSummary } from '@/lib/notes/note';
import type { InboxFilter, Preferences } from '@/lib/preferences';

import type { InboxLayout } from './inbox/inbox-layout';
import type { QuickTodoChange } from './inbox/quick-todos';
import type { NoteVersion } from './notes/note-versions';
import type { NoteChange } from './notes/save-note';
import type { SearchResult } from './notes/search-notes';

/**
 * All stored data. Each write is one transaction. A method with an `after` parameter returns one page:
 * pass the last item of a page to get the next.
 */
export interface NotesRepository {
  /** Creates or updates a note. A note in Trash stays there. */
  saveNote(change: NoteChange): Promise<Note>;
  /** Returns `null` for a note that does not exist or is in Trash. */
  findNoteById(id: string): Promise<Note | null>;
  listNotes(after?: NoteSummary): Promise<NoteSummary[]>;
  countNotes(): Promise<number>;
  setNotePinned(id: string, pinned: boolean): Promise<void>;
  search(query: string, after?: NoteSummary): Promise<SearchResult[]>;
  countSearchResults(query: string): Promise<number>;

  trashNote(id: string): Promise<void>;
  restoreNote(id: string): Promise<void>;
  listTrashedNotes(after?: NoteSummary): Promise<NoteSummary[]>;
  deleteTrashedNote(id: string): Promise<void>;
  emptyTrash(): Promise<void>;
  purgeExpiredNotes(): Promise<void>;

  listNoteVersions(noteId: string): Promise<NoteVersion[]>;
  findNoteVersionBody(noteId: string, versionId: number): Promise<string | null>;
  restoreNoteVersion(noteId: string, versionId: number): Promise<void>;

  /** The actions of notes, without quick to-dos. */
  listActions(filter: InboxFilter, after?: Action): Promise<Action[]>;
  listInboxItems(view: InboxView, after?: InboxItem): Promise<InboxItem[]>;
  countInboxItems(): Promise<InboxCounts>;
  /** Returns the updated action, or `null` without writing if its line is no longer in the note. */
  toggleAction(action: Action): Promise<Action | null>;
  /** Refuses in the same way as `toggleAction`. */
  setActionDueDate(action: Action, dueDate: CalendarDate | null): Promise<Action | null>;
  addQuickTodo(text: string): Promise<QuickTodoItem>;
  updateQuickTodo(id: string, change: QuickTodoChange): Promise<QuickTodoItem>;
  deleteQuickTodo(id: string): Promise<void>;
  restoreQuickTodo(todo: QuickTodo): Promise<void>;
  getInboxLayout(): Promise<InboxLayout>;
  setInboxGrouping(grouping: InboxGrouping): Promise<void>;
  setGroupCollapsed(groupKey: string, isCollapsed: boolean): Promise<void>;

  exportBackup(settings?: Preferences, onProgress?: ProgressListener): Promise<Backup>;
  importBackup(backup: Backup, mode: ImportMode, onProgress?: ProgressListener): Promise<void>;
  /** Returns the notes that were skipped as duplicates. */
  importMarkdownNotes(notes: MarkdownNote[], onProgress?: ProgressListener): Promise<MarkdownNote[]>;
  getLastDirectoryBackupTime(): Promise<Timestamp | null>;
  recordDirectoryBackup(): Promise<void>;

  close(): Promise<void>;
}
