import Database from 'better-sqlite3';
import { test, vi, type Mock } from 'vitest';

import type { NotesRepository } from '@/lib/database/notes-repository';

import { createTestRepository } from './create-test-repository';
import type { StatementListener } from './sqlite-connection';
import { createTestClock } from './test-clock';

interface RepositoryFixtures {
  database: Database.Database;
  clock: ReturnType<typeof createTestClock>;
  onStatement: Mock<StatementListener>;
  repository: NotesRepository;
}

/** Gives each test an empty repository, with access to its database, clock and statements. */
export const it = test.extend<RepositoryFixtures>({
  database: ({ task: _task }, runTest) => runTest(new Database(':memory:')),
  clock: ({ task: _task }, runTest) => runTest(createTestClock()),
  onStatement: ({ task: _task }, runTest) => runTest(vi.fn()),
  repository: async ({ database, clock, onStatement }, runTest) =>
    runTest(
      await createTestRepository(undefined, { database, onStatement, getCurrentTime: clock.getCurrentTime }),
    ),
});
