import type { SqlConnection, SqlValue } from '@/lib/database/sql-connection';
import { proxy, wrap } from 'comlink';

import type { DatabaseWorker } from './database-worker';
import wasmUrl from '../node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm';

/** SQLite with FTS5, which expo-sqlite's web build lacks, stored in the browser's private file system. */
export async function openBrowserDatabase(): Promise<SqlConnection> {
  const worker = new Worker(new URL('./database-worker', window.location.href));
  const database = wrap<DatabaseWorker>(worker);
  const waitNotice = Object.assign(document.createElement('div'), {
    className: 'preview-notice',
    textContent: 'Jotick is open in another tab. Close that tab to continue here.',
  });

  try {
    await database.openDatabase(
      new URL(wasmUrl, window.location.href).href,
      proxy(() => document.body.append(waitNotice)),
    );
  } catch (error) {
    worker.terminate();
    throw error;
  } finally {
    waitNotice.remove();
  }

  async function runStatement(sql: string, parameters?: SqlValue[]): Promise<void> {
    await database.executeSql(sql, parameters);
  }

  return {
    executeScript: runStatement,
    runStatement,
    selectRows: async <Row>(sql: string, parameters?: SqlValue[]) =>
      (await database.executeSql(sql, parameters)) as Row[],
    close: async () => worker.terminate(),
  };
}
