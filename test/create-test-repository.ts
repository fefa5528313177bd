import Database from 'better-sqlite3';
import { randomUUID } from 'node:crypto';

import type { NotesRepository } from '@/lib/database/notes-repository';
import { openRepository } from '@/lib/database/open-repository';

import { createSqliteConnection, type StatementListener } from './sqlite-connection';

interface TestRepositoryOptions {
  database?: Database.Database;
  getCurrentTime?: () => Date;
  onStatement?: StatementListener;
}

/** The production repository on better-sqlite3. */
export function createTestRepository(
  databasePath = ':memory:',
  options: TestRepositoryOptions = {},
): Promise<NotesRepository> {
  const { database, getCurrentTime = () => new Date(), onStatement } = options;
  return openRepository({
    openDatabase: async () => createSqliteConnection(database ?? new Database(databasePath), onStatement),
    getCurrentTime,
    createId: randomUUID,
  });
}
