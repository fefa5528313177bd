import type Database from 'better-sqlite3';
import { expect } from 'vitest';

import { extractActions } from '@/lib/actions/extract-actions';
import { tokenizeText } from '@/lib/search/normalize-search-text';

function selectRows<Row>(database: Database.Database, sql: string, ...parameters: unknown[]) {
  return database.prepare<unknown[], Row>(sql).all(...parameters);
}

function listIndexedTokens(database: Database.Database) {
  database.exec(
    'CREATE VIRTUAL TABLE IF NOT EXISTS temp.tokens USING fts5vocab(main, note_search, instance)',
  );
  return selectRows<{ doc: number; term: string }>(
    database,
    "SELECT doc, term FROM tokens WHERE col = 'body' ORDER BY doc, offset",
  );
}

export function dumpDatabase(database: Database.Database) {
  const tables = ['notes', 'actions', 'quick_todos', 'note_versions', 'settings'];
  return [
    ...tables.map((table) => selectRows(database, `SELECT * FROM ${table}`)),
    listIndexedTokens(database),
  ];
}

/** Asserts that the file is intact, and that actions, counts and the search index agree with the bodies. */
export function expectConsistentDatabase(database: Database.Database) {
  expect(database.pragma('integrity_check', { simple: true })).toBe('ok');

  const notes = selectRows<{ row_id: number; id: string; body: string }>(
    database,
    'SELECT * FROM notes WHERE deleted_at IS NULL ORDER BY row_id',
  );
  const expectedCounts = notes.map(({ body }) => ({
    total_action_count: extractActions(body).length,
    open_action_count: extractActions(body).filter((action) => !action.done).length,
  }));
  expect(notes).toMatchObject(expectedCounts);

  const storedActions = selectRows(
    database,
    `SELECT note_id AS id, line_index AS lineIndex, kind, text, done
     FROM actions LEFT JOIN notes ON notes.id = note_id
     ORDER BY row_id, line_index`,
  );
  expect(storedActions).toEqual(
    notes.flatMap(({ id, body }) =>
      extractActions(body).map((action) => ({ ...action, id, done: Number(action.done) })),
    ),
  );
  expect(listIndexedTokens(database)).toEqual(
    notes.flatMap((note) => tokenizeText(note.body).map((term) => ({ doc: note.row_id, term }))),
  );
}
