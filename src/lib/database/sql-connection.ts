export type SqlValue = string | number | null;

/** The part of a SQLite driver that the repository uses. Parameters are positional. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** `Value` as SQLite returns it, with 0 or 1 for each boolean. */
export type SqlRow<Value> = { [Key in keyof Value]: Value[Key] extends boolean ? number : Value[Key] };
