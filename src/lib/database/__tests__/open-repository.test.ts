import Database from 'better-sqlite3';
import { readFileSync, writeFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import { createTestRepository } from '@test/create-test-repository';
import { createDatabasePath } from '@test/database-path';

describe('openRepository', () => {
  it('opens the notes that an earlier connection stored', async () => {
    const databasePath = createDatabasePath();
    const firstRepository = await createTestRepository(databasePath);
    await firstRepository.saveNote({ id: 'note-1', body: 'Physics' });
    await firstRepository.close();

    const repository = await createTestRepository(databasePath);

    expect(await repository.findNoteById('note-1')).toMatchObject({ body: 'Physics' });
  });

  it('refuses a database from a newer version', async () => {
    const database = new Database(':memory:');
    database.pragma('user_version = 99');

    await expect(createTestRepository(undefined, { database })).rejects.toThrow('user_version 99');
  });

  it('leaves a damaged file as it was', async () => {
    const databasePath = createDatabasePath();
    const content = 'damaged '.repeat(1000);
    writeFileSync(databasePath, content);

    await expect(createTestRepository(databasePath)).rejects.toThrow('not a database');

    expect(readFileSync(databasePath, 'utf8')).toBe(content);
  });
});
