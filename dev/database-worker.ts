import './worker-globals';

import type { SqlValue } from '@/lib/database/sql-connection';
import type { Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

// The package's entry point does not bundle under Metro.
import initializeSqlite from '../node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.mjs';

const LOCK_NOTICE_DELAY_MS = 1000;

let database: Database;

/** The file pool has one owner at a time. The lock is held until this worker ends. */
async function acquirePoolLock(onWait: () => void): Promise<void> {
  const noticeTimer = setTimeout(() => onWait(), LOCK_NOTICE_DELAY_MS);
  await new Promise<void>((resolve) => {
    void navigator.locks.request('jotick-database', () => new Promise(() => resolve()));
  });
  clearTimeout(noticeTimer);
}

const databaseWorker = {
  async openDatabase(wasmUrl: string, onWait: () => void): Promise<void> {
    await acquirePoolLock(onWait);
    const sqlite = await initializeSqlite({ wasmBinary: await (await fetch(wasmUrl)).arrayBuffer() });
    const pool = await sqlite.installOpfsSAHPoolVfs({});
    database = new pool.OpfsSAHPoolDb('/jotick.db');
    // This file system has no shared memory, so WAL mode requires an exclusive lock.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
  },

  executeSql(sql: string, parameters?: SqlValue[]): unknown[] {
    return database.exec(sql, { bind: parameters, rowMode: 'object', returnValue: 'resultRows' });
  },
};

export type DatabaseWorker = typeof databaseWorker;

expose(databaseWorker);
