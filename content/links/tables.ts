import type { DatabaseSync } from 'node:sqlite';
import type { Passage, Pinpoint, Span } from '../../src/store/law/types';

export interface CitationRow extends Passage {
  toId: string;
  pinpoint: Pinpoint;
}

export interface Link {
  fromId: string;
  toId: string;
  kind: 'interprets' | 'applies' | 'explains' | 'cites';
  origin: 'text' | 'editorial';
  earlierLaw: boolean;
  span?: Span;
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

/** Keeps the first link of each pair of texts, and returns how many it kept. */
export function insertLinks(db: DatabaseSync, links: Link[]): number {
  const insert = db.prepare(
    `INSERT INTO link (from_id, to_id, kind, origin, earlier_law, span_start, span_end)
     VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT (from_id, to_id) DO NOTHING`,
  );
  let kept = 0;
  for (const { fromId, toId, kind, origin, earlierLaw, span } of links) {
    const [start, end] = span ? [span.start, span.end] : [null, null];
    kept += Number(insert.run(fromId, toId, kind, origin, Number(earlierLaw), start, end).changes);
  }
  return kept;
}
