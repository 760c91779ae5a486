CREATE TABLE meta (
  key TEXT PRIMARY KEY, -- content_version, law_as_of
  value TEXT NOT NULL
) WITHOUT ROWID;

-- The Library's groups. Model-written.
CREATE TABLE subject (
  position INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  label_zh TEXT NOT NULL,
  label_en TEXT NOT NULL
);

CREATE TABLE document (
  position INTEGER PRIMARY KEY, -- Library order: by type, then as sources.json lists them
  id TEXT NOT NULL UNIQUE,
  type TEXT NOT NULL CHECK (
    type IN ('code', 'interpretation', 'regulation', 'minutes', 'case', 'repealed', 'knowledge')
  ),
  title_zh TEXT NOT NULL,
  title_en TEXT, -- model-written, but for the Code's
  short_title TEXT NOT NULL,
  short_title_en TEXT, -- model-written
  holding_en TEXT, -- what a case holds, in two model-written sentences
  has_english INTEGER NOT NULL, -- 1: its rows have text_en
  subject TEXT REFERENCES subject (id),
  last_number INTEGER, -- null in a text without numbered articles
  edition TEXT, -- such as "2020年第二次修正"; null in a text that was never amended
  issuer TEXT,
  doc_number TEXT,
  amended_by TEXT,
  published_date TEXT,
  effective_date TEXT,
  repealed_date TEXT,
  version INTEGER NOT NULL,
  official_url TEXT,
  source_repo TEXT, -- the public repository that the text was taken from
  notice_zh TEXT, -- our own caution about the document
  notice_en TEXT,
  notice_see TEXT -- the id of the document that the notice points to
);

-- What lawyers call a document, besides its titles. Model-written.
CREATE TABLE document_name (
  document_id TEXT NOT NULL REFERENCES document (id),
  name TEXT NOT NULL,
  PRIMARY KEY (document_id, name)
) WITHOUT ROWID;

CREATE TABLE toc_node (
  position INTEGER PRIMARY KEY, -- reading order: a parent comes before its children
  id TEXT NOT NULL UNIQUE, -- starts with "<document id>:"
  document_id TEXT NOT NULL REFERENCES document (id),
  parent_id TEXT REFERENCES toc_node (id),
  kind TEXT NOT NULL CHECK (kind IN ('book', 'part', 'chapter', 'section', 'group')),
  label_zh TEXT NOT NULL, -- such as "第一编 总则"
  label_en TEXT
);
CREATE INDEX toc_node_by_document ON toc_node (document_id);

CREATE TABLE article (
  position INTEGER PRIMARY KEY, -- reading order through the whole Library
  id TEXT NOT NULL UNIQUE,
  document_id TEXT NOT NULL REFERENCES document (id),
  toc_node_id TEXT REFERENCES toc_node (id), -- the innermost division
  number INTEGER, -- null in a section row
  number_label TEXT NOT NULL, -- "第十条", a section's name, or "" where it has none
  label_en TEXT, -- "Article 10", or a knowledge point's section name
  heading TEXT, -- model-written, as are heading_en and aliases
  heading_en TEXT,
  has_official_heading INTEGER NOT NULL, -- 1: the Chinese heading is the source's own
  notice TEXT, -- JSON: our own caution about it, a ProvisionNotice
  aliases TEXT, -- one a line
  text_zh TEXT NOT NULL, -- one paragraph or item a line, without the label
  text_en TEXT, -- line for line beside text_zh, with our corrections in square brackets
  corrections TEXT -- JSON: a Correction for each pair of brackets
);
CREATE INDEX article_by_document ON article (document_id);
