import { writeSync } from 'node:fs';

import { createTestRepository } from '../create-test-repository';
import { executeWrite, getWrite } from './crash-workload';

const STANDARD_OUTPUT = 1;
const MAX_WRITE_COUNT = 5000;

/** Runs in a child process, and acknowledges each committed write with one byte. */
async function writeUntilKilled(databasePath: string, firstStep: number) {
  const repository = await createTestRepository(databasePath);
  for (let step = firstStep; step < firstStep + MAX_WRITE_COUNT; step += 1) {
    await executeWrite(repository, getWrite(step));
    writeSync(STANDARD_OUTPUT, '.');
  }
}

void writeUntilKilled(process.argv[2], Number(process.argv[3]));
