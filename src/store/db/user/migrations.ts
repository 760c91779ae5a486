/**
 * The statements that raise the user's database from format N to N + 1 stand at index N.
 * A released entry never changes: add another. See docs/stored-data.md.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE record (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL CHECK (kind IN ('note', 'favourite')),
      article_id TEXT NOT NULL,
      lang TEXT NOT NULL CHECK (lang IN ('zh', 'en')),
      anchor_start INTEGER,
      anchor_end INTEGER,
      created_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL,
      deleted_at INTEGER,
      reference TEXT NOT NULL,
      tags TEXT NOT NULL,
      prefix TEXT NOT NULL,
      suffix TEXT NOT NULL,
      quote TEXT NOT NULL,
      body TEXT NOT NULL
    )`,
    'CREATE INDEX record_by_change ON record (kind, updated_at) WHERE deleted_at IS NULL',
    'CREATE INDEX record_by_article ON record (article_id) WHERE deleted_at IS NULL',
    'CREATE INDEX record_by_deletion ON record (deleted_at) WHERE deleted_at IS NOT NULL',
    `CREATE TABLE record_tag (
      kind TEXT NOT NULL,
      tag TEXT NOT NULL,
      updated_at INTEGER NOT NULL,
      record_id TEXT NOT NULL,
      PRIMARY KEY (kind, tag, updated_at, record_id)
    ) WITHOUT ROWID`,
    'CREATE INDEX record_tag_by_record ON record_tag (record_id)',
    `CREATE TABLE setting (
      key TEXT PRIMARY KEY,
      value TEXT NOT NULL,
      updated_at INTEGER NOT NULL
    ) WITHOUT ROWID`,
    `CREATE TABLE reading_state (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      article_id TEXT NOT NULL,
      lang TEXT NOT NULL CHECK (lang IN ('zh', 'en')),
      text_offset INTEGER NOT NULL,
      updated_at INTEGER NOT NULL
    )`,
  ],
];
