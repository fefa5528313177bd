import { describe, expect } from 'vitest';

import { it } from '@test/repository-test';
import { MINUTE_MS } from '@test/test-clock';

import type { NotesRepository } from '../notes-repository';

const id = 'note-1';

async function listVersionBodies(repository: NotesRepository) {
  const versions = await repository.listNoteVersions(id);
  return Promise.all(versions.map((version) => repository.findNoteVersionBody(id, version.id)));
}

async function saveVisits(repository: NotesRepository, noteId: string, visitCount: number, bodyLength = 0) {
  for (let index = 0; index < visitCount; index += 1) {
    await repository.saveNote({
      id: noteId,
      body: `Visit ${index}`.padEnd(bodyLength),
      isFirstChangeSinceOpen: true,
    });
  }
}

describe('note history', () => {
  it('keeps the text from before the first change of a visit, and no later one', async ({ repository }) => {
    await repository.saveNote({ id, body: 'Original' });

    await repository.saveNote({ id, body: 'Original 1', isFirstChangeSinceOpen: true });
    await repository.saveNote({ id, body: 'Original 12' });

    expect(await listVersionBodies(repository)).toEqual(['Original']);
  });

  it('keeps a version for every 10 minutes of editing', async ({ repository, clock }) => {
    for (let minute = 0; minute <= 25; minute += 1) {
      await repository.saveNote({ id, body: `Minute ${minute}` });
      clock.advanceTime(MINUTE_MS);
    }

    expect(await listVersionBodies(repository)).toEqual(['Minute 19', 'Minute 9']);
  });

  it.for([
    ['select-all and a keystroke', 'Door code 4821', 'x'],
    ['select-all and a longer paste', 'Door code 4821', 'Something else entirely, and longer'],
    ['deleting a paragraph', `${'a'.repeat(5000)}${'b'.repeat(200)}`, 'a'.repeat(5000)],
  ])('keeps the text from before %s', async ([, previousBody, body], { repository }) => {
    await repository.saveNote({ id, body: previousBody });

    await repository.saveNote({ id, body });

    expect(await listVersionBodies(repository)).toEqual([previousBody]);
  });

  it('keeps the text that a restore replaces', async ({ repository }) => {
    await saveVisits(repository, id, 2);
    const [version] = await repository.listNoteVersions(id);

    await repository.restoreNoteVersion(id, version.id);

    expect(await listVersionBodies(repository)).toEqual(['Visit 1', 'Visit 0']);
  });

  it('keeps the newest 50 versions of a note', async ({ repository }) => {
    await saveVisits(repository, id, 61);

    expect((await listVersionBodies(repository)).slice(49)).toEqual(['Visit 10']);
  });

  it('keeps 2 million characters of one note', async ({ repository }) => {
    await saveVisits(repository, id, 15, 200_000);

    expect(await repository.listNoteVersions(id)).toHaveLength(10);
  });

  it('drops the oldest versions of all notes beyond 20 million characters', async ({ repository }) => {
    for (let index = 0; index < 10; index += 1) await saveVisits(repository, `note-${index}`, 11, 200_000);

    await saveVisits(repository, 'latest', 4, 200_000);

    expect(await repository.listNoteVersions('note-0')).toHaveLength(7);
  });
});
