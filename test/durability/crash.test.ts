import Database from 'better-sqlite3';
import * as fc from 'fast-check';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { isDeepStrictEqual } from 'node:util';
import { expect, it } from 'vitest';

import { expectConsistentDatabase } from '../database-checks';
import { createDatabasePath } from '../database-path';
import { TEST_SEED } from '../markdown-arbitraries';
import { getWrite, predictBodies, type ExpectedBodies } from './crash-workload';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 8);
const TIMEOUT_PER_KILL_MS = 30_000;

/** Resolves to the number of writes that the child acknowledged before it was killed. */
async function runAndKillWriter(databasePath: string, firstStep: number, killDelayMs: number) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'test/durability/crash-writer.ts', databasePath, String(firstStep)],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  let acknowledgedCount = 0;
  child.stdout.on('data', (bytes) => (acknowledgedCount += bytes.length));
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), killDelayMs));
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return acknowledgedCount;
}

function readVerifiedBodies(databasePath: string): ExpectedBodies {
  // A read-only connection leaves the log in place, so the next writer has to recover from it too.
  const database = new Database(databasePath, { readonly: true });
  expectConsistentDatabase(database);
  const entries = database.prepare<[], [string, string]>('SELECT id, body FROM notes').raw().all();
  database.close();
  return Object.fromEntries(entries);
}

it(
  `keeps every acknowledged write through ${KILL_COUNT} kills`,
  { timeout: KILL_COUNT * TIMEOUT_PER_KILL_MS },
  async () => {
    const databasePath = createDatabasePath();
    const killDelaysMs = fc.sample(fc.noBias(fc.nat(300)), { seed: TEST_SEED, numRuns: KILL_COUNT });
    let expectedBodies: ExpectedBodies = {};
    let step = 0;

    for (const killDelayMs of killDelaysMs) {
      const interruptedStep = step + (await runAndKillWriter(databasePath, step, killDelayMs));
      for (; step < interruptedStep; step += 1)
        expectedBodies = predictBodies(expectedBodies, getWrite(step));

      const storedBodies = readVerifiedBodies(databasePath);
      // The interrupted write may have committed, whole, just before its acknowledgement.
      if (!isDeepStrictEqual(storedBodies, expectedBodies)) {
        expectedBodies = predictBodies(expectedBodies, getWrite(step));
        step += 1;
      }
      expect(storedBodies).toEqual(expectedBodies);
    }
  },
);
