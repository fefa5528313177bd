import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/lib/database/sql-connection';

import { excludeFromCloudBackup } from './cloud-backup';

const DATABASE_NAME = 'jotick.db';

export async function openExpoDatabase(): Promise<SqlConnection> {
  excludeFromCloudBackup(defaultDatabaseDirectory);
  const database = await openDatabaseAsync(DATABASE_NAME, {
    // On Android, a shared connection has a native handle that garbage collection can free.
    useNewConnection: true,
    // FTS5 finalizes its own statements on close; finalizing them first frees them twice.
    finalizeUnusedStatementsBeforeClosing: false,
  });

  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters = []) => {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
