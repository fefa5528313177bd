import { describe, expect } from 'vitest';

import type { NoteSummary } from '@/lib/notes/note';
import { createBackup, createBackupNote, createList } from '@test/fixtures';
import { readAllPages } from '@test/read-all-pages';
import { it } from '@test/repository-test';
import { MINUTE_MS } from '@test/test-clock';

import { NOTE_PAGE_SIZE } from '../notes/read-notes';

describe('saveNote', () => {
  it('derives what the list shows', async ({ repository }) => {
    await repository.saveNote({ id: 'note-1', body: '# Lab\n- [x] Label tubes\nTODO: Plot' });

    expect(await repository.listNotes()).toMatchObject([
      { title: 'Lab', excerpt: 'Label tubes', openActionCount: 1, totalActionCount: 2 },
    ]);
  });

  it.for(["'); DROP TABLE notes; --", '{"a": [1]}', '007', 'null', '\\u0041 "🎓"\t\u2028'])(
    'stores %j as text',
    async (body, { repository }) => {
      await repository.saveNote({ id: body, body });

      expect(await repository.findNoteById(body)).toMatchObject({ id: body, body });
    },
  );

  it('stores LF line endings, no NUL and no lone surrogate', async ({ repository }) => {
    await repository.saveNote({ id: 'note-1', body: 'a\r\nb\0c\uD800' });

    expect(await repository.findNoteById('note-1')).toMatchObject({ body: 'a\nbc\uFFFD' });
  });

  it('keeps an emptied note as Untitled, without actions', async ({ repository }) => {
    await repository.saveNote({ id: 'note-1', body: 'TODO: Plot' });

    await repository.saveNote({ id: 'note-1', body: '' });

    expect(await repository.listNotes()).toMatchObject([{ title: 'Untitled', totalActionCount: 0 }]);
  });

  it('accepts a body of 200,000 characters', async ({ repository }) => {
    expect((await repository.saveNote({ id: 'note-1', body: 'a'.repeat(200_000) })).body).toHaveLength(
      200_000,
    );
  });

  it('rejects a longer body', async ({ repository }) => {
    await expect(repository.saveNote({ id: 'note-1', body: 'a'.repeat(200_001) })).rejects.toThrow(
      'body.length 200001',
    );
  });

  it('keeps updatedAt if the body is unchanged', async ({ repository, clock }) => {
    const { updatedAt } = await repository.saveNote({ id: 'note-1', body: 'Lab' });
    clock.advanceTime(MINUTE_MS);

    expect(await repository.saveNote({ id: 'note-1', body: 'Lab' })).toMatchObject({ updatedAt });
  });

  it('advances updatedAt even if the clock was set back', async ({ repository, clock }) => {
    const original = await repository.saveNote({ id: 'note-1', body: 'Lab' });
    clock.advanceTime(-MINUTE_MS);

    const edited = await repository.saveNote({ id: 'note-1', body: 'Lab 2' });

    expect(Date.parse(edited.updatedAt)).toBeGreaterThan(Date.parse(original.updatedAt));
  });
});

describe('setNotePinned', () => {
  it('does not change updatedAt', async ({ repository, clock }) => {
    const { updatedAt } = await repository.saveNote({ id: 'note-1', body: 'Lab' });
    clock.advanceTime(MINUTE_MS);

    await repository.setNotePinned('note-1', true);

    expect(await repository.findNoteById('note-1')).toMatchObject({ pinned: true, updatedAt });
  });
});

describe('listNotes', () => {
  it('lists pinned notes first, then the newest', async ({ repository, clock }) => {
    for (const id of ['oldest', 'middle', 'latest']) {
      await repository.saveNote({ id, body: id });
      clock.advanceTime(MINUTE_MS);
    }
    await repository.setNotePinned('oldest', true);

    expect((await repository.listNotes()).map((note) => note.id)).toEqual(['oldest', 'latest', 'middle']);
  });

  it('lists each note once across pages, even if their times are equal', async ({ repository }) => {
    const notes = createList(100, (index) =>
      createBackupNote({ id: `note-${index}`, pinned: index % 3 === 0 }),
    );
    await repository.importBackup(createBackup({ notes }), 'replace');

    const listedNotes = await readAllPages<NoteSummary>(NOTE_PAGE_SIZE, repository.listNotes);

    expect(listedNotes.map((note) => note.id).sort()).toEqual(notes.map((note) => note.id).sort());
  });
});
