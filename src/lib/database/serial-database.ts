import pLimit from 'p-limit';

import type { SqlConnection } from './sql-connection';

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

/** Runs operations one at a time, so that no read or write executes inside another's transaction. */
export interface SerialDatabase {
  runRead<Result>(operation: Operation<Result>): Promise<Result>;
  runTransaction<Result>(operation: Operation<Result>): Promise<Result>;
}

export function createSerialDatabase(connection: SqlConnection): SerialDatabase {
  const enqueueTask = pLimit(1);

  async function executeTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    try {
      await connection.executeScript('BEGIN IMMEDIATE');
      const result = await operation(connection);
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // ROLLBACK fails if SQLite has already rolled back, as on a full disk. The original error is the cause.
      await Promise.allSettled([connection.executeScript('ROLLBACK')]);
      throw error;
    }
  }

  return {
    runRead: (operation) => enqueueTask(() => operation(connection)),
    runTransaction: (operation) => enqueueTask(() => executeTransaction(operation)),
  };
}
