CREATE TABLE meta (
  key TEXT PRIMARY KEY, -- content_version, law_as_of
  value TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE document (
  position INTEGER PRIMARY KEY, -- Library order: by type, then as sources.json lists them
  id TEXT NOT NULL UNIQUE,
  type TEXT NOT NULL CHECK (type IN ('code', 'interpretation', 'regulation', 'case', 'knowledge')),
  title_zh TEXT NOT NULL,
  title_en TEXT,
  short_title TEXT NOT NULL,
  issuer TEXT,
  doc_number TEXT,
  amended_by TEXT,
  published_date TEXT,
  effective_date TEXT,
  version INTEGER NOT NULL,
  official_url TEXT,
  source_repo TEXT, -- the public repository that the text was taken from
  notice_zh TEXT, -- our own caution about the document
  notice_en TEXT
);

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
  aliases TEXT, -- one a line
  text_zh TEXT NOT NULL, -- one paragraph or item a line, without the label
  text_en TEXT, -- line for line beside text_zh
  translation_notice_zh TEXT, -- our own notice of what the translation omits or gets wrong
  translation_notice_en TEXT
);
CREATE INDEX article_by_document ON article (document_id);
