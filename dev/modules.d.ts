declare module '*.wasm' {
  const assetUrl: string;
  export default assetUrl;
}

declare module '*/jswasm/sqlite3.mjs' {
  import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

  export default function initializeSqlite(options: { wasmBinary: ArrayBuffer }): Promise<Sqlite3Static>;
}
