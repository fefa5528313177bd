import { createNoteFile } from '@/lib/markdown-files/write-markdown-files';

import type { CommandDependencies } from '../command-dependencies';

export interface NoteCommands {
  setNotePinned(noteId: string, pinned: boolean): Promise<void>;
  trashNote(noteId: string): Promise<void>;
  restoreNote(noteId: string): Promise<void>;
  restoreNoteVersion(noteId: string, versionId: number): Promise<void>;
  deleteTrashedNote(noteId: string): Promise<void>;
  emptyTrash(): Promise<void>;
  purgeExpiredNotes(): Promise<void>;
  /** Shares a `.md` file or, if the note could not be saved, its unsaved text. */
  shareNote(noteId: string): Promise<void>;
}

export function createNoteCommands({
  repository,
  queryClient,
  drafts,
  services,
}: CommandDependencies): NoteCommands {
  function refreshQueries(): Promise<void> {
    return queryClient.invalidateQueries();
  }

  function writeNote(noteId: string, operation: () => Promise<void>): Promise<void> {
    return drafts.runExclusive(operation, { noteId }).then(refreshQueries);
  }

  async function shareNote(noteId: string): Promise<void> {
    await drafts.flushDrafts();
    const draft = drafts.state.getState().get(noteId);
    if (draft?.status === 'failed') return services.shareText(draft.body);
    const note = await repository.findNoteById(noteId);
    if (!note) throw new Error(`noteId ${noteId} does not exist`);
    return services.files.shareFile(createNoteFile(note));
  }

  return {
    setNotePinned: (noteId, pinned) => writeNote(noteId, () => repository.setNotePinned(noteId, pinned)),
    trashNote: (noteId) => writeNote(noteId, () => repository.trashNote(noteId)),
    restoreNote: (noteId) => writeNote(noteId, () => repository.restoreNote(noteId)),
    restoreNoteVersion: (noteId, versionId) =>
      writeNote(noteId, () => repository.restoreNoteVersion(noteId, versionId)),
    deleteTrashedNote: (noteId) => writeNote(noteId, () => repository.deleteTrashedNote(noteId)),
    emptyTrash: () => repository.emptyTrash().then(refreshQueries),
    // Expired notes are not listed, so purging them changes no query.
    purgeExpiredNotes: () => repository.purgeExpiredNotes(),
    shareNote,
  };
}
