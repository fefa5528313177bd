import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns a path in a directory that is deleted after the current test. */
export function createDatabasePath() {
  const directory = mkdtempSync(path.join(tmpdir(), 'jotick-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return path.join(directory, 'notes.db');
}
