import type { DatabaseSync } from 'node:sqlite';
import type { Passage, Pinpoint, Span } from '../../src/store/law/types';
import type { Successor } from './editorial/successors';

export interface CitationRow extends Passage {
  toId: string;
  pinpoint: Pinpoint;
}

export interface Link {
  fromId: string;
  toId: string;
  kind: 'interprets' | 'applies' | 'explains' | 'supplements' | 'cites';
  origin: 'text' | 'editorial';
  earlierLaw: boolean;
  span?: Span;
  /** Its place among the articles that the text bears on, the most direct being 0. */
  directness?: number;
  transitional?: boolean;
}

export function insertCitations(db: DatabaseSync, citations: CitationRow[]): void {
  const insert = db.prepare(
    `INSERT INTO citation (article_id, lang, span_start, span_end, to_id, paragraph, item)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
  );
  for (const { articleId, lang, start, end, toId, pinpoint } of citations) {
    insert.run(
      articleId,
      lang,
      start,
      end,
      toId,
      pinpoint.paragraph ?? null,
      pinpoint.item ?? null,
    );
  }
}

/** Keeps the first link of each pair of texts; a later one can only rank it. */
export function insertLinks(db: DatabaseSync, links: Link[]): void {
  const insert = db.prepare(
    `INSERT INTO link (from_id, to_id, kind, origin, earlier_law, span_start, span_end, directness, transitional)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET directness = ifnull(directness, excluded.directness),
                               transitional = excluded.transitional`,
  );
  for (const {
    fromId,
    toId,
    kind,
    origin,
    earlierLaw,
    span,
    directness = null,
    transitional = false,
  } of links) {
    const [start, end] = span ? [span.start, span.end] : [null, null];
    insert.run(
      fromId,
      toId,
      kind,
      origin,
      Number(earlierLaw),
      start,
      end,
      directness,
      Number(transitional),
    );
  }
}

export function insertSuccessors(db: DatabaseSync, successors: Successor[]): void {
  const insert = db.prepare(
    'INSERT INTO successor (old_id, new_id, relation, note_zh, note_en, changes) VALUES (?, ?, ?, ?, ?, ?)',
  );
  for (const { oldId, newId, relation, note, changes } of successors) {
    insert.run(
      oldId,
      newId,
      relation,
      note?.zh ?? null,
      note?.en ?? null,
      changes ? JSON.stringify(changes) : null,
    );
  }
}
