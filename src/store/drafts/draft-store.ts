import { debounce } from 'es-toolkit/function/debounce';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotesRepository } from '@/lib/database/notes-repository';
import type { NoteSummary } from '@/lib/notes/note';
import { UserFacingError } from '@/lib/user-facing-error';

const AUTOSAVE_DEBOUNCE_MS = 500;
const AUTOSAVE_MAX_WAIT_MS = 1000;
const RETRY_DELAY_MS = 5000;

export type SaveStatus = 'saved' | 'saving' | 'failed';

/** The text of a note that is open in the editor, or that was left before it could be saved. */
export interface Draft {
  body: string;
  status: SaveStatus;
  /** `null` until a new note has been saved once. */
  storedNote: NoteSummary | null;
  isFirstChangeSinceOpen: boolean;
}

export type DraftsById = ReadonlyMap<string, Draft>;

interface ExclusiveOptions {
  /** Limits saving and reloading to one note's draft. */
  noteId?: string;
  /** Repeats the operation's change on text that was typed while the operation ran. */
  rebaseBody?: (body: string) => string;
}

export interface DraftStore {
  state: StoreApi<DraftsById>;
  /** Creates no draft if the note is missing and not new. Pair each call with `closeDraft`. */
  openDraft(noteId: string, options: { isNew: boolean }): Promise<void>;
  closeDraft(noteId: string): Promise<void>;
  /** Does nothing once the note has been deleted. */
  editDraft(noteId: string, body: string): void;
  getDraftBody(noteId: string): string;
  /** Never rejects: a failure becomes the draft's status and is retried. */
  flushDrafts(): Promise<void>;
  /** Saves the drafts, runs `operation` with no autosave in between, then reloads them. Stops if a save fails. */
  runExclusive<Result>(operation: () => Promise<Result>, options?: ExclusiveOptions): Promise<Result>;
}

interface DraftListeners {
  onSaved: () => void;
  onAutosaveError: (error: unknown) => void;
}

export function createDraftStore(repository: NotesRepository, listeners: DraftListeners): DraftStore {
  const state = createStore<DraftsById>(() => new Map());
  const editorCountsById = new Map<string, number>();
  const enqueueTask = pLimit(1);
  const scheduleAutosave = debounce(flushDrafts, AUTOSAVE_DEBOUNCE_MS);
  const scheduleRetry = debounce(flushDrafts, RETRY_DELAY_MS);
  // A debounce's own `maxWait` reads the wall clock, and stalls when that is set back.
  let maxWaitTimer: ReturnType<typeof setTimeout> | undefined;

  function getDraft(noteId: string): Draft | undefined {
    return state.getState().get(noteId);
  }

  function listDraftIds(): string[] {
    return [...state.getState().keys()];
  }

  function setDraft(noteId: string, draft: Draft | undefined): void {
    const drafts = new Map(state.getState());
    const isClosed = !editorCountsById.get(noteId);
    if (!draft || (isClosed && draft.status === 'saved')) drafts.delete(noteId);
    else drafts.set(noteId, draft);
    state.setState(drafts, true);
  }

  function updateDraft(noteId: string, change: Partial<Draft>): void {
    const draft = getDraft(noteId);
    if (draft) setDraft(noteId, { ...draft, ...change });
  }

  async function saveDraft(noteId: string): Promise<void> {
    const draft = getDraft(noteId);
    if (!draft || draft.status === 'saved') return;
    const { body, isFirstChangeSinceOpen } = draft;
    try {
      const storedNote = await repository.saveNote({ id: noteId, body, isFirstChangeSinceOpen });
      const status = getDraft(noteId)?.body === body ? 'saved' : 'saving';
      updateDraft(noteId, { storedNote, status, isFirstChangeSinceOpen: false });
    } catch (cause) {
      updateDraft(noteId, { status: 'failed' });
      scheduleRetry();
      throw new UserFacingError(
        `draft of noteId ${noteId} is unsaved`,
        'A note isn’t saved yet. Free up some storage and try again.',
        { cause },
      );
    }
    listeners.onSaved();
  }

  async function reloadDraft(noteId: string, rebaseBody = (body: string): string => body): Promise<void> {
    if (!getDraft(noteId)?.storedNote) return;
    const storedNote = await repository.findNoteById(noteId);
    const draft = getDraft(noteId);
    if (!storedNote || !draft) {
      // Text that was typed while the note moved to Trash belongs to the note in Trash.
      while (getDraft(noteId)?.status === 'saving') await saveDraft(noteId);
      setDraft(noteId, undefined);
    } else if (draft.status === 'saved') {
      updateDraft(noteId, { storedNote, body: storedNote.body });
    } else {
      // The next save overwrites the operation's text, so it has to keep that text in the history.
      updateDraft(noteId, { storedNote, body: rebaseBody(draft.body), isFirstChangeSinceOpen: true });
    }
  }

  function flushDrafts(): Promise<void> {
    scheduleAutosave.cancel();
    scheduleRetry.cancel();
    clearTimeout(maxWaitTimer);
    maxWaitTimer = undefined;
    return enqueueTask(async () => {
      for (const noteId of listDraftIds()) await saveDraft(noteId).catch(listeners.onAutosaveError);
    });
  }

  function openDraft(noteId: string, { isNew }: { isNew: boolean }): Promise<void> {
    editorCountsById.set(noteId, (editorCountsById.get(noteId) ?? 0) + 1);
    return enqueueTask(async () => {
      if (getDraft(noteId)) return;
      const storedNote = await repository.findNoteById(noteId);
      if (!storedNote && !isNew) return;
      setDraft(noteId, {
        body: storedNote?.body ?? '',
        status: 'saved',
        storedNote,
        isFirstChangeSinceOpen: true,
      });
    });
  }

  function closeDraft(noteId: string): Promise<void> {
    editorCountsById.set(noteId, (editorCountsById.get(noteId) ?? 1) - 1);
    setDraft(noteId, getDraft(noteId));
    return flushDrafts();
  }

  function editDraft(noteId: string, body: string): void {
    const draft = getDraft(noteId);
    if (!draft || draft.body === body) return;
    updateDraft(noteId, { body, status: draft.status === 'failed' ? 'failed' : 'saving' });
    scheduleAutosave();
    maxWaitTimer ??= setTimeout(flushDrafts, AUTOSAVE_MAX_WAIT_MS);
    const isFirstCharacter = draft.storedNote === null && draft.status === 'saved';
    if (isFirstCharacter) void flushDrafts();
  }

  function runExclusive<Result>(
    operation: () => Promise<Result>,
    options: ExclusiveOptions = {},
  ): Promise<Result> {
    return enqueueTask(async () => {
      const noteIds = options.noteId === undefined ? listDraftIds() : [options.noteId];
      for (const noteId of noteIds) await saveDraft(noteId);
      const result = await operation();
      for (const noteId of noteIds) await reloadDraft(noteId, options.rebaseBody);
      return result;
    });
  }

  return {
    state,
    openDraft,
    closeDraft,
    editDraft,
    getDraftBody: (noteId) => getDraft(noteId)?.body ?? '',
    flushDrafts,
    runExclusive,
  };
}
