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
  [
    `CREATE TABLE device (
      id TEXT NOT NULL,
      clock INTEGER NOT NULL,
      account TEXT,
      is_syncing INTEGER NOT NULL DEFAULT 0,
      cursor TEXT,
      must_sweep INTEGER NOT NULL DEFAULT 0
    )`,
    'INSERT INTO device (id, clock) VALUES (lower(hex(randomblob(8))), 0)',
    `CREATE TABLE version (
      key TEXT PRIMARY KEY,
      time INTEGER NOT NULL,
      device TEXT NOT NULL,
      seen TEXT NOT NULL,
      unsent INTEGER NOT NULL,
      stored_at TEXT
    ) WITHOUT ROWID`,
    'CREATE INDEX outbox ON version (key) WHERE unsent > 0',
    'CREATE INDEX version_by_place ON version (stored_at) WHERE stored_at IS NOT NULL',
    `INSERT INTO version (key, time, device, seen, unsent)
     SELECT key, time, device.id, json_object(device.id, time), 1 FROM device, (
       SELECT id AS key, max(updated_at, coalesce(deleted_at, 0)) AS time FROM record
       UNION ALL SELECT 'setting:' || key, updated_at FROM setting
         WHERE key IN ('theme', 'readingLanguage', 'interfaceLanguage')
       UNION ALL SELECT 'setting:position', updated_at FROM reading_state)`,
    'UPDATE device SET clock = (SELECT coalesce(max(time), 0) FROM version)',
    `INSERT INTO setting (key, value, updated_at)
     SELECT 'position', json_object('articleId', article_id, 'lang', lang, 'offset', text_offset),
       updated_at FROM reading_state`,
    'DROP TABLE reading_state',
    'ALTER TABLE record ADD COLUMN copy_of TEXT',
    'ALTER TABLE record ADD COLUMN sort_at INTEGER NOT NULL DEFAULT 0',
    'UPDATE record SET sort_at = updated_at',
    'DROP INDEX record_by_change',
    'CREATE INDEX record_by_change ON record (kind, sort_at) WHERE deleted_at IS NULL',
    'DROP TABLE record_tag',
    `CREATE TABLE record_tag (
      kind TEXT NOT NULL,
      tag TEXT NOT NULL COLLATE NOCASE,
      sort_at INTEGER NOT NULL,
      record_id TEXT NOT NULL,
      PRIMARY KEY (kind, tag, sort_at, record_id)
    ) WITHOUT ROWID`,
    'CREATE INDEX record_tag_by_record ON record_tag (record_id)',
    // Format 1 let invisible characters into tags.
    `UPDATE record SET tags = replace(replace(replace(replace(tags,
       char(173), ''), char(8203), ''), char(8288), ''), char(65279), '')`,
    `INSERT OR IGNORE INTO record_tag
     SELECT kind, value, sort_at, record.id FROM record, json_each(tags)
     WHERE deleted_at IS NULL AND value <> ''`,
  ],
];
