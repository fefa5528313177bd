import * as fc from 'fast-check';
import { describe, expect, vi } from 'vitest';

import { createBackupFile } from '@/lib/backup/backup';
import { parseBackup } from '@/lib/backup/parse-backup';
import { createTestRepository } from '@test/create-test-repository';
import { dumpDatabase, expectConsistentDatabase } from '@test/database-checks';
import { createBackup, createBackupNote, createList, createQuickTodo } from '@test/fixtures';
import { noteBodyArbitrary, TEST_SEED } from '@test/markdown-arbitraries';
import { it } from '@test/repository-test';

const LOCAL_TIME = '2027-01-05T09:00:00.000Z';
const NEWER_TIME = '2027-01-05T09:00:00.001Z';
const MERGE_CASES = [
  { age: 'an older', updatedAt: '2027-01-04T09:00:00.000Z', expected: 'Local' },
  { age: 'an equally old', updatedAt: LOCAL_TIME, expected: 'Local' },
  { age: 'a newer', updatedAt: NEWER_TIME, expected: 'Imported' },
];

function createCopy(text: string, updatedAt: string) {
  return createBackup({
    notes: [createBackupNote({ body: text, updatedAt })],
    quickTodos: [createQuickTodo({ text, updatedAt })],
  });
}

describe('Replace', () => {
  it('restores everything that was exported', async ({ repository, database }) => {
    const notesArbitrary = fc.array(fc.record({ body: noteBodyArbitrary, pinned: fc.boolean() }));
    const todosArbitrary = fc.array(
      fc.record({ text: fc.string({ unit: 'grapheme', minLength: 1 }), done: fc.boolean() }),
    );
    const property = fc.asyncProperty(notesArbitrary, todosArbitrary, async (notes, todos) => {
      const source = await createTestRepository();
      for (const [index, { body, pinned }] of notes.entries()) {
        await source.saveNote({ id: `note-${index}`, body });
        await source.setNotePinned(`note-${index}`, pinned);
      }
      for (const { text, done } of todos)
        await source.updateQuickTodo((await source.addQuickTodo(text)).id, { done });
      const exported = await source.exportBackup();

      await repository.importBackup(parseBackup(createBackupFile(exported).bytes), 'replace');

      expect(await repository.exportBackup()).toEqual({ ...exported, exportedAt: expect.any(String) });
      expect(await repository.listActions('all')).toEqual(await source.listActions('all'));
      expectConsistentDatabase(database);
    });
    await fc.assert(property, { seed: TEST_SEED, numRuns: 100 });
  });

  it('clears notes, quick to-dos, Trash and history', async ({ repository, database }) => {
    await repository.importBackup(createCopy('TODO: Local', LOCAL_TIME), 'replace');
    await repository.saveNote({ id: 'note-1', body: 'TODO: Edited', isFirstChangeSinceOpen: true });
    await repository.saveNote({ id: 'trashed', body: 'Old' });
    await repository.trashNote('trashed');

    await repository.importBackup(createBackup(), 'replace');

    expect(dumpDatabase(database).flat()).toEqual([]);
  });

  it('reports its progress', async ({ repository }) => {
    const onProgress = vi.fn();
    const notes = createList(400, (index) => createBackupNote({ id: `note-${index}` }));

    await repository.importBackup(createBackup({ notes }), 'replace', onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });
});

describe('Merge', () => {
  it.for(MERGE_CASES)(
    'keeps the $expected text when the backup has $age copy',
    async ({ updatedAt, expected }, { repository }) => {
      await repository.importBackup(createCopy('Local', LOCAL_TIME), 'replace');

      await repository.importBackup(createCopy('Imported', updatedAt), 'merge');

      expect(await repository.exportBackup()).toMatchObject({
        notes: [{ body: expected }],
        quickTodos: [{ text: expected }],
      });
    },
  );

  it.for(MERGE_CASES)(
    'restores a trashed note with the $expected text from $age copy',
    async ({ updatedAt, expected }, { repository }) => {
      await repository.importBackup(createCopy('Local', LOCAL_TIME), 'replace');
      await repository.trashNote('note-1');

      await repository.importBackup(createCopy('Imported', updatedAt), 'merge');

      expect(await repository.findNoteById('note-1')).toMatchObject({ body: expected });
    },
  );

  it('keeps a note that is not in the backup', async ({ repository }) => {
    await repository.saveNote({ id: 'local-only', body: 'Local' });

    await repository.importBackup(createCopy('Imported', LOCAL_TIME), 'merge');

    expect(await repository.countNotes()).toBe(2);
  });

  it('keeps overwritten text in the history', async ({ repository }) => {
    await repository.importBackup(createCopy('Local', LOCAL_TIME), 'replace');

    await repository.importBackup(createCopy('Imported', NEWER_TIME), 'merge');

    expect(await repository.listNoteVersions('note-1')).toMatchObject([{ title: 'Local' }]);
  });
});

describe('importMarkdownNotes', () => {
  const file = { path: 'Lab.md', body: '# Lab\n- [ ] Plot' };

  it('skips a file with the text of an existing note', async ({ repository }) => {
    await repository.saveNote({ id: 'note-1', body: file.body });

    expect(await repository.importMarkdownNotes([file])).toEqual([file]);
  });

  it('skips a file that was imported before, even after its note has changed', async ({ repository }) => {
    await repository.importMarkdownNotes([file]);
    await repository.toggleAction((await repository.listActions('active'))[0]);

    await repository.importMarkdownNotes([file]);

    expect(await repository.countNotes()).toBe(1);
  });

  it('imports a file with the title of an existing note but other text', async ({ repository }) => {
    await repository.importMarkdownNotes([file]);

    await repository.importMarkdownNotes([{ ...file, body: '# Lab\n- [ ] Plan' }]);

    expect(await repository.countNotes()).toBe(2);
  });

  it('imports a file again after its note was moved to Trash', async ({ repository }) => {
    await repository.importMarkdownNotes([file]);
    await repository.trashNote((await repository.listNotes())[0].id);

    await repository.importMarkdownNotes([file]);

    expect(await repository.countNotes()).toBe(1);
  });

  it('dates a note by its file', async ({ repository }) => {
    await repository.importMarkdownNotes([{ ...file, modifiedAt: LOCAL_TIME }]);

    expect(await repository.listNotes()).toMatchObject([{ updatedAt: LOCAL_TIME }]);
  });
});
