-- Terms are folded, with a space for each hyphen. Lists are in the form of
-- src/store/search/index/postings.ts, or for a common Latin string, of tallies.ts beside it.

CREATE TABLE search_meta (
  traditional TEXT NOT NULL, -- character for character beside simplified
  simplified TEXT NOT NULL,
  types TEXT NOT NULL -- a character for each row: see indexMeta.ts
);

-- Each Chinese character and pair of them, each start of a Latin word, each pair of words that are
-- often in the same rows, and each longer string that many rows have. Where a string always goes on
-- in the same way ("obliga"), only its longest form is stored: that is the next key in order. For the
-- other kinds of key, see keys.ts.
CREATE TABLE search_term (
  term TEXT PRIMARY KEY,
  hits TEXT NOT NULL, -- how often each row's texts and names have it
  type_counts TEXT, -- JSON, where that list is long: how many rows of each type it has
  rarity INTEGER, -- set where ranking counts the term: see src/store/search/ranked/model.ts
  hints TEXT NOT NULL -- what it is worth in each row, beyond its hits
) WITHOUT ROWID;

-- The words that pinyin, or a word with a wrong character, may be read as.
CREATE TABLE search_word (
  sound TEXT NOT NULL, -- toneless pinyin
  word TEXT NOT NULL,
  uses INTEGER NOT NULL,
  PRIMARY KEY (sound, word)
) WITHOUT ROWID;

-- The words that a misspelt English one may be read as.
CREATE TABLE search_english_word (word TEXT PRIMARY KEY, uses INTEGER NOT NULL) WITHOUT ROWID;

-- Tables that are read whole at the first search: the catalogue of names, and RankingData.
CREATE TABLE search_data (name TEXT PRIMARY KEY, json TEXT NOT NULL);

-- The few rows of which the article table does not tell enough.
CREATE TABLE search_row (
  position INTEGER PRIMARY KEY REFERENCES article (position),
  titles TEXT, -- on the first row of a case or knowledge point, one a line
  -- Letters or digits that a short cut would miss: full-width ones, which LIKE cannot fold, or any in
  -- a Chinese text that has English beside it.
  has_odd_letters INTEGER NOT NULL
);
