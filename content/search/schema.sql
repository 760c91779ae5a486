-- Text in these tables is folded and encoded: see src/store/search/needles.ts.

CREATE TABLE search_meta (
  alphabet TEXT NOT NULL, -- the characters that are encoded, commonest first
  traditional TEXT NOT NULL, -- character for character beside simplified
  simplified TEXT NOT NULL,
  type_ends TEXT NOT NULL -- JSON: the last article position of each type
);

-- Each paragraph, item, heading, alias and title. No term spans two of them.
CREATE TABLE search_line (
  id INTEGER PRIMARY KEY,
  position INTEGER NOT NULL REFERENCES article (position),
  field INTEGER NOT NULL,
  start INTEGER NOT NULL, -- the original line's place in its field, in bytes from 1
  size INTEGER NOT NULL,
  text TEXT NOT NULL -- as long as the original line, with the starts of words marked
);

-- Which lines hold each unigram and bigram. It finds candidates, which search_line confirms.
CREATE VIRTUAL TABLE search_gram USING fts5 (
  tokens, content = '', detail = none, columnsize = 0, tokenize = ascii
);
-- FTS5 reads a leaf from its start to find a token, so small leaves are quicker.
INSERT INTO search_gram (search_gram, rank) VALUES ('pgsz', 1000);

-- Needles in too many lines to confirm at query time. Where a needle is always followed by the same
-- characters ("Obliga"), only the longest form is stored: it is the next key in order.
CREATE TABLE search_frequent (needle TEXT PRIMARY KEY, list_id INTEGER NOT NULL) WITHOUT ROWID;
CREATE TABLE search_list (id INTEGER PRIMARY KEY, ranked TEXT NOT NULL);

-- Whole headings, aliases and titles, with the positions of their rows as JSON.
CREATE TABLE search_name (name TEXT PRIMARY KEY, positions TEXT NOT NULL) WITHOUT ROWID;

-- What a result shows of an article besides its snippet, and where its lines are.
CREATE TABLE search_row (
  position INTEGER PRIMARY KEY,
  first_line INTEGER NOT NULL,
  first_line_en INTEGER,
  first_line_with_letters INTEGER, -- a search for English words can skip those before it
  last_line INTEGER NOT NULL, -- of its texts; its names follow
  label TEXT NOT NULL -- see src/store/search/storedLabel.ts
);
