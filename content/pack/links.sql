-- A reference as it stands in a text: what the reader taps.
CREATE TABLE citation (
  article_id TEXT NOT NULL REFERENCES article (id),
  lang TEXT NOT NULL CHECK (lang IN ('zh', 'en')),
  span_start INTEGER NOT NULL, -- UTF-16 units; spans never overlap or cross a line
  span_end INTEGER NOT NULL,
  to_id TEXT NOT NULL, -- an article or a toc_node
  paragraph INTEGER, -- set only where the target has that paragraph or item
  item INTEGER,
  PRIMARY KEY (article_id, lang, span_start)
) WITHOUT ROWID;

-- One row for each pair of texts, however often the one cites the other.
CREATE TABLE link (
  from_id TEXT NOT NULL REFERENCES article (id),
  to_id TEXT NOT NULL, -- an article or a toc_node
  kind TEXT NOT NULL CHECK (kind IN ('interprets', 'applies', 'explains', 'supplements', 'cites')),
  origin TEXT NOT NULL CHECK (origin IN ('text', 'editorial')), -- knowledge points are editorial
  earlier_law INTEGER NOT NULL, -- 1: a case was decided under the law that it replaced
  span_start INTEGER, -- the first such reference in the Chinese text; null where there is none
  span_end INTEGER,
  directness INTEGER, -- 0 for the article that it bears on most; null for a mere mention
  transitional INTEGER NOT NULL, -- 1: it says whether the article reaches earlier facts
  PRIMARY KEY (from_id, to_id)
) WITHOUT ROWID;
CREATE INDEX link_by_target ON link (to_id);

-- What became of each article of the repealed laws. Model-written.
CREATE TABLE successor (
  old_id TEXT NOT NULL REFERENCES article (id),
  new_id TEXT REFERENCES article (id),
  relation TEXT NOT NULL CHECK (relation IN ('same', 'changed', 'replaced', 'dropped')),
  note_zh TEXT, -- one sentence on what changed
  note_en TEXT,
  changes TEXT, -- JSON: the spans that differ in each text; null if they are worded wholly apart
  UNIQUE (old_id, new_id),
  CHECK ((new_id IS NULL) = (relation = 'dropped'))
);
CREATE INDEX successor_by_new ON successor (new_id);

-- The lists of an article's Related panel, in the order shown. They follow from the tables above.
CREATE TABLE link_list (
  article_id TEXT NOT NULL REFERENCES article (id),
  list TEXT NOT NULL, -- one of LINK_GROUPS
  place INTEGER NOT NULL, -- from 0
  other_id TEXT NOT NULL REFERENCES article (id), -- the link's other end
  shown_id TEXT NOT NULL REFERENCES article (id), -- the same, or a case's holding, or a knowledge point's rule
  PRIMARY KEY (article_id, list, place)
) WITHOUT ROWID;

CREATE TABLE link_count (
  document_id TEXT NOT NULL REFERENCES document (id),
  article_id TEXT NOT NULL REFERENCES article (id),
  counts TEXT NOT NULL, -- JSON: the length of each list that is not empty; 0 successors for a dropped rule
  PRIMARY KEY (document_id, article_id)
) WITHOUT ROWID;
