import type { DatabaseContext } from './database-context';
import { listActions, setActionDueDate, toggleAction } from './inbox/actions';
import { getInboxLayout, setGroupCollapsed, setInboxGrouping } from './inbox/inbox-layout';
import { countInboxItems, listInboxItems } from './inbox/inbox-pages';
import { addQuickTodo, deleteQuickTodo, restoreQuickTodo, updateQuickTodo } from './inbox/quick-todos';
import { migrateDatabase } from './migrations';
import { findNoteVersionBody, listNoteVersions } from './notes/note-versions';
import { countNotes, findNoteById, listNotes } from './notes/read-notes';
import { restoreNoteVersion, saveNote, setNotePinned } from './notes/save-note';
import { countSearchResults, searchNotes } from './notes/search-notes';
import {
  deleteTrashedNote,
  emptyTrash,
  listTrashedNotes,
  purgeExpiredNotes,
  restoreNote,
  trashNote,
} from './notes/trash';
import type { NotesRepository } from './notes-repository';
import { createSerialDatabase, type SerialDatabase } from './serial-database';
import { readSetting, writeSetting } from './settings';
import type { SqlConnection } from './sql-connection';
import { exportBackup } from './transfer/export-backup';
import { importBackup } from './transfer/import-backup';
import { importMarkdownNotes } from './transfer/import-markdown-notes';

export interface RepositoryDependencies {
  openDatabase: () => Promise<SqlConnection>;
  getCurrentTime: () => Date;
  createId: () => string;
}

/** Turns an operation into a repository method by supplying its context. */
type OperationBinder = <Parameters extends unknown[], Result>(
  operation: (context: DatabaseContext, ...parameters: Parameters) => Promise<Result>,
) => (...parameters: Parameters) => Promise<Result>;

// FULL syncs the log at each commit, so an acknowledged write also survives a loss of power.
// The size limit shrinks the log again after a large import.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA journal_size_limit = 8388608;
  PRAGMA foreign_keys = ON;
  PRAGMA temp_store = MEMORY;
`;

function createBinder(
  runOperation: SerialDatabase['runRead'],
  dependencies: RepositoryDependencies,
): OperationBinder {
  const { getCurrentTime, createId } = dependencies;
  return (operation) =>
    (...parameters) =>
      runOperation((connection) =>
        operation({ connection, now: getCurrentTime().toISOString(), createId }, ...parameters),
      );
}

/** Opens and migrates the database. A failure closes the connection and leaves the file as it was. */
export async function openRepository(dependencies: RepositoryDependencies): Promise<NotesRepository> {
  const connection = await dependencies.openDatabase();
  const database = createSerialDatabase(connection);
  try {
    await connection.executeScript(CONNECTION_PRAGMAS);
    await migrateDatabase(database);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const bindRead = createBinder(database.runRead, dependencies);
  const bindWrite = createBinder(database.runTransaction, dependencies);
  return {
    saveNote: bindWrite(saveNote),
    findNoteById: bindRead(findNoteById),
    listNotes: bindRead(listNotes),
    countNotes: bindRead(countNotes),
    setNotePinned: bindWrite(setNotePinned),
    search: bindRead(searchNotes),
    countSearchResults: bindRead(countSearchResults),

    trashNote: bindWrite(trashNote),
    restoreNote: bindWrite(restoreNote),
    listTrashedNotes: bindRead(listTrashedNotes),
    deleteTrashedNote: bindWrite(deleteTrashedNote),
    emptyTrash: bindWrite(emptyTrash),
    purgeExpiredNotes: bindWrite(purgeExpiredNotes),

    listNoteVersions: bindRead(listNoteVersions),
    findNoteVersionBody: bindRead(findNoteVersionBody),
    restoreNoteVersion: bindWrite(restoreNoteVersion),

    listActions: bindRead(listActions),
    listInboxItems: bindRead(listInboxItems),
    countInboxItems: bindRead(countInboxItems),
    toggleAction: bindWrite(toggleAction),
    setActionDueDate: bindWrite(setActionDueDate),
    addQuickTodo: bindWrite(addQuickTodo),
    updateQuickTodo: bindWrite(updateQuickTodo),
    deleteQuickTodo: bindWrite(deleteQuickTodo),
    restoreQuickTodo: bindWrite(restoreQuickTodo),
    getInboxLayout: bindRead(getInboxLayout),
    setInboxGrouping: bindWrite(setInboxGrouping),
    setGroupCollapsed: bindWrite(setGroupCollapsed),

    exportBackup: bindRead(exportBackup),
    importBackup: bindWrite(importBackup),
    importMarkdownNotes: bindWrite(importMarkdownNotes),
    getLastDirectoryBackupTime: bindRead((context) => readSetting(context, 'lastDirectoryBackupAt')),
    recordDirectoryBackup: bindWrite((context) =>
      writeSetting(context, 'lastDirectoryBackupAt', context.now),
    ),

    close: bindRead(() => connection.close()),
  };
}
