import * as fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import type { Action } from '@/lib/inbox/inbox-item';
import { DEFAULT_PREFERENCES } from '@/lib/preferences';
import { openAppStore, type AppStore } from '@/store/app-store';

import { createTestDevice, createTestServices } from '../create-test-services';
import { expectConsistentDatabase } from '../database-checks';
import { createBackup, createBackupNote } from '../fixtures';
import { TEST_SEED } from '../markdown-arbitraries';

const INITIAL_BODY = '- [ ] Task';

/** What the user has done to one note, in the order in which they did it. */
interface NoteModel {
  id: string;
  listedAction: Action;
  typedText: string;
  isDone: boolean;
  isTrashed: boolean;
}

/** Each command updates the model at once, and starts the real operation without waiting for it. */
const COMMANDS = {
  typeLine(store: AppStore, note: NoteModel) {
    // The editor accepts input only while it shows the note.
    if (note.isTrashed || !store.drafts.state.getState().has(note.id)) return undefined;
    const line = `Typed ${note.typedText.length}\n`;
    note.typedText = line + note.typedText;
    return store.drafts.editDraft(note.id, line + store.drafts.getDraftBody(note.id));
  },
  reopenEditor(store: AppStore, note: NoteModel) {
    return Promise.all([store.drafts.closeDraft(note.id), store.drafts.openDraft(note.id, { isNew: false })]);
  },
  toggleAction(store: AppStore, note: NoteModel) {
    if (note.isTrashed) return undefined;
    note.isDone = !note.isDone;
    return store.inboxCommands.toggleItem({ ...note.listedAction, done: !note.isDone });
  },
  trashNote(store: AppStore, note: NoteModel) {
    note.isTrashed = true;
    return store.noteCommands.trashNote(note.id);
  },
  restoreNote(store: AppStore, note: NoteModel) {
    note.isTrashed = false;
    return store.noteCommands.restoreNote(note.id);
  },
  mergeOlderBackup(store: AppStore, note: NoteModel) {
    note.isTrashed = false;
    const backup = createBackup({ notes: [createBackupNote({ id: note.id, body: 'Older copy' })] });
    return store.transferCommands.importBackup({
      backup,
      mode: 'merge',
      currentPreferences: DEFAULT_PREFERENCES,
    });
  },
  advanceTimers() {
    vi.advanceTimersByTime(400);
  },
};

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(
    ...(['typeLine', 'typeLine', ...Object.keys(COMMANDS)] as (keyof typeof COMMANDS)[]),
  ),
  noteIndex: fc.nat(1),
  // Lets earlier operations run for a varying number of statements before the next one starts.
  microtaskCount: fc.nat(80),
});

async function createNotes(store: AppStore): Promise<NoteModel[]> {
  for (const id of ['note-0', 'note-1']) {
    await store.repository.saveNote({ id, body: INITIAL_BODY });
    await store.drafts.openDraft(id, { isNew: false });
  }
  const actions = await store.repository.listActions('all');
  return actions.map((listedAction) => ({
    id: listedAction.noteId,
    listedAction,
    typedText: '',
    isDone: false,
    isTrashed: false,
  }));
}

beforeEach(() => {
  vi.useFakeTimers({ now: new Date('2027-01-09T10:00:00Z') });
});

afterEach(() => {
  vi.useRealTimers();
});

it('loses no edit, however saves, toggles, deletes, restores and imports interleave', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const device = createTestDevice();
      const store = await openAppStore(createTestServices(device));
      const notes = await createNotes(store);

      const pendingOperations = [];
      for (const { commandName, noteIndex, microtaskCount } of steps) {
        pendingOperations.push(COMMANDS[commandName](store, notes[noteIndex]));
        for (let count = 0; count < microtaskCount; count += 1) await Promise.resolve();
      }
      await Promise.all(pendingOperations);
      await vi.runAllTimersAsync();

      expect(
        device.database
          .prepare('SELECT id, body, deleted_at IS NOT NULL AS isTrashed FROM notes ORDER BY id')
          .all(),
      ).toEqual(
        notes.map(({ id, typedText, isDone, isTrashed }) => ({
          id,
          body: `${typedText}- [${isDone ? 'x' : ' '}] Task`,
          isTrashed: Number(isTrashed),
        })),
      );
      expectConsistentDatabase(device.database);
    },
  );
  await fc.assert(property, { seed: TEST_SEED, numRuns: 400 });
});
