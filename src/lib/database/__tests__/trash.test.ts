import { beforeEach, describe, expect } from 'vitest';

import { MILLISECONDS_PER_DAY } from '@/lib/dates/calendar-date';
import { it } from '@test/repository-test';

import type { NotesRepository } from '../notes-repository';

describe('a note in Trash', () => {
  beforeEach<{ repository: NotesRepository }>(async ({ repository }) => {
    await repository.saveNote({ id: 'note-1', body: 'Physics' });
    await repository.saveNote({
      id: 'note-1',
      body: 'Physics\nTODO: Email tutor',
      isFirstChangeSinceOpen: true,
    });
    await repository.trashNote('note-1');
  });

  it('is not in the notes list', async ({ repository }) => {
    expect(await repository.listNotes()).toEqual([]);
  });

  it('has no actions in the Inbox', async ({ repository }) => {
    expect(await repository.listActions('all')).toEqual([]);
    expect(await repository.countInboxItems()).toEqual({ all: 0, active: 0, done: 0 });
  });

  it('is not found by search', async ({ repository }) => {
    expect(await repository.search('phys')).toEqual([]);
  });

  it('is not exported', async ({ repository }) => {
    expect((await repository.exportBackup()).notes).toEqual([]);
  });

  it('stays there when a late save arrives', async ({ repository }) => {
    await repository.saveNote({ id: 'note-1', body: 'Late edit' });

    expect(await repository.listTrashedNotes()).toMatchObject([{ title: 'Late edit' }]);
  });

  it('gets its actions back when restored', async ({ repository }) => {
    await repository.restoreNote('note-1');

    expect(await repository.listActions('active')).toMatchObject([{ text: 'Email tutor' }]);
  });

  it('is kept until 30 days have passed', async ({ repository, clock }) => {
    clock.advanceTime(30 * MILLISECONDS_PER_DAY - 1);

    await repository.purgeExpiredNotes();

    expect(await repository.listTrashedNotes()).toHaveLength(1);
  });

  it('cannot be restored after the purge at 30 days', async ({ repository, clock }) => {
    clock.advanceTime(30 * MILLISECONDS_PER_DAY);

    await repository.purgeExpiredNotes();
    await repository.restoreNote('note-1');

    expect(await repository.findNoteById('note-1')).toBeNull();
  });

  it('loses its history when deleted forever', async ({ repository }) => {
    await repository.deleteTrashedNote('note-1');

    expect(await repository.listNoteVersions('note-1')).toEqual([]);
  });

  it('is the only note that emptying Trash deletes', async ({ repository }) => {
    await repository.saveNote({ id: 'note-2', body: 'Budget' });

    await repository.emptyTrash();

    expect(await repository.listTrashedNotes()).toEqual([]);
    expect(await repository.listNotes()).toMatchObject([{ id: 'note-2' }]);
  });
});
