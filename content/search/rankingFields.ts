import type { DatabaseSync } from 'node:sqlite';
import { readEveryday } from './everyday';
import { namesOf, type SearchableRow } from './searchableRows';
import type { Situation } from './situations';
import { subjectReader } from './synonyms';

/** What a row is ranked by, besides the texts and names that exact search looks in. */
export interface Hints {
  /** Its headings and aliases once more, since they say what it is about. */
  names: string;
  asks: string;
  words: string;
  /** The questions that it helps to decide. */
  situations: string;
  /** The titles of its document and of the divisions that it stands in. */
  context: string;
  /** The headings and everyday words of the provisions that interpret it. */
  linked: string;
}

export interface RankedRow extends SearchableRow {
  hints: Hints;
  /** How many texts interpret, apply or explain it. */
  authorities: number;
  /** Its place in its chapter or section, or else in its document, from 1. */
  place: number;
}

const CONTEXTS = `
  WITH RECURSIVE division (id, labels) AS (
    SELECT id, concat_ws(char(10), label_zh, label_en) FROM toc_node WHERE parent_id IS NULL
    UNION ALL
    SELECT toc_node.id, concat_ws(char(10), labels, label_zh, label_en)
    FROM toc_node JOIN division ON parent_id = division.id)
  SELECT article.id, concat_ws(char(10), iif(type = 'code', NULL, short_title),
    iif(type = 'code', NULL, title_en), labels) AS context,
    row_number() OVER (PARTITION BY document_id, toc_node_id ORDER BY article.position) AS place
  FROM article JOIN document ON document.id = document_id LEFT JOIN division ON division.id = toc_node_id`;

const DIVISION_NUMBER = /^(?:第\S+|(?:Book|Part|Chapter|Section) \S+) /gm;

export function withHints(
  db: DatabaseSync,
  rows: SearchableRow[],
  situations: Situation[],
): RankedRow[] {
  const everyday = readEveryday();
  const subjectOf = subjectReader();
  const questions = new Map<string, string[]>();
  for (const { subject, answers } of situations) {
    for (const id of answers) questions.set(id, [...(questions.get(id) ?? []), subject]);
  }
  const contexts = new Map(
    db
      .prepare(CONTEXTS)
      .all()
      .map((row) => [row.id, row]),
  );
  const linksTo = db.prepare(
    `SELECT from_id AS source, kind FROM link WHERE to_id = ? AND kind <> 'cites'`,
  );
  const byId = new Map(rows.map((row) => [row.id, row]));

  return rows.map((row) => {
    const { asks = [], words = [] } = everyday.get(row.id) ?? {};
    const { context, place } = contexts.get(row.id) ?? {};
    const authorities = linksTo.all(row.id);
    const interpreters = authorities
      .filter(({ kind }) => kind === 'interprets')
      .flatMap(({ source }) => byId.get(String(source)) ?? []);
    const hints = {
      names: namesOf(row).join('\n'),
      asks: asks.map(subjectOf).join('\n'),
      words: words.join('\n'),
      situations: questions.get(row.id)?.join('\n') ?? '',
      context: String(context).replace(DIVISION_NUMBER, ''),
      linked: interpreters
        .flatMap(({ id, heading }) => [heading, ...(everyday.get(id)?.words ?? [])])
        .join('\n'),
    };
    return { ...row, hints, authorities: authorities.length, place: Number(place) };
  });
}
