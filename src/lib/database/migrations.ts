import { UserFacingError } from '@/lib/user-facing-error';

import type { SerialDatabase } from './serial-database';

const INITIAL_SCHEMA = `
  CREATE TABLE notes (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    pinned INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    import_checksum TEXT,
    open_action_count INTEGER NOT NULL,
    total_action_count INTEGER NOT NULL,
    title TEXT NOT NULL,
    excerpt TEXT NOT NULL,
    -- Last, so that reading the other columns never loads its overflow pages.
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX notes_by_list_order ON notes (pinned, updated_at, id) WHERE deleted_at IS NULL;
  CREATE INDEX notes_by_deletion_time ON notes (deleted_at, id) WHERE deleted_at IS NOT NULL;
  CREATE INDEX notes_by_action_count ON notes (total_action_count, open_action_count) WHERE deleted_at IS NULL;
  CREATE INDEX notes_by_content ON notes (title, octet_length(body));
  CREATE INDEX notes_by_import_checksum ON notes (import_checksum) WHERE import_checksum IS NOT NULL;

  CREATE TABLE actions (
    note_id TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    line_index INTEGER NOT NULL,
    kind TEXT NOT NULL,
    done INTEGER NOT NULL,
    note_updated_at TEXT NOT NULL,
    due_date TEXT,
    due_sort_key TEXT NOT NULL,
    heading TEXT,
    text TEXT NOT NULL,
    PRIMARY KEY (note_id, line_index)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX actions_by_note_order ON actions (done, note_updated_at DESC, note_id, line_index);
  CREATE INDEX actions_by_due_date ON actions (done, due_sort_key);

  CREATE TABLE quick_todos (
    id TEXT PRIMARY KEY,
    done INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    completed_at TEXT,
    due_date TEXT,
    due_sort_key TEXT NOT NULL,
    text TEXT NOT NULL
  ) STRICT;
  CREATE INDEX quick_todos_by_creation_time ON quick_todos (done, created_at, id);
  CREATE INDEX quick_todos_by_due_date ON quick_todos (done, due_sort_key);

  CREATE TABLE note_versions (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    note_id TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    edited_at TEXT NOT NULL,
    replaced_at TEXT NOT NULL,
    character_count INTEGER NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX note_versions_by_note ON note_versions (note_id, id);
  CREATE INDEX note_versions_by_age ON note_versions (id, character_count);

  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID;

  CREATE VIRTUAL TABLE note_search USING fts5 (
    title, body, content = '', contentless_delete = 1, prefix = '1 2', tokenize = "ascii tokenchars '+#'"
  );
  -- Merging index segments less often speeds up imports more than it slows down searches.
  INSERT INTO note_search (note_search, rank) VALUES ('automerge', 12);
`;

/** Entry N upgrades `user_version` from N to N + 1. Append only: a released entry never changes. */
const MIGRATIONS = [INITIAL_SCHEMA];

export async function migrateDatabase(database: SerialDatabase): Promise<void> {
  const [{ user_version: schemaVersion }] = await database.runRead((connection) =>
    connection.selectRows<{ user_version: number }>('PRAGMA user_version'),
  );
  if (schemaVersion > MIGRATIONS.length) {
    throw new UserFacingError(
      `user_version ${schemaVersion} exceeds the latest schema version ${MIGRATIONS.length}`,
      'They were saved by a newer version of Jotick. Update the app to open them.',
    );
  }
  for (let version = schemaVersion; version < MIGRATIONS.length; version += 1) {
    await database.runTransaction((connection) =>
      connection.executeScript(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
