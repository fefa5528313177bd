import Database from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/lib/database/sql-connection';

/** Called before each statement. Throwing from it makes that statement fail. */
export type StatementListener = (sql: string, parameters: SqlValue[]) => void;

/** A listener that behaves like a full disk: reads work, and no transaction commits. */
export function failWrites(sql: string): void {
  if (sql === 'COMMIT') throw new Error('database or disk is full');
}

export function createSqliteConnection(
  database: Database.Database,
  onStatement?: StatementListener,
): SqlConnection {
  return {
    async executeScript(sql) {
      onStatement?.(sql, []);
      database.exec(sql);
    },
    async runStatement(sql, parameters = []) {
      onStatement?.(sql, parameters);
      database.prepare(sql).run(parameters);
    },
    async selectRows<Row>(sql: string, parameters: SqlValue[] = []) {
      onStatement?.(sql, parameters);
      return database.prepare<[SqlValue[]], Row>(sql).all(parameters);
    },
    async close() {
      database.close();
    },
  };
}
