import { findHits, type HitPattern } from '../law/hits';
import { makeSnippet } from '../law/snippet';
import type { Language } from '../law/types';
import type { ArticleLabel, MarkedText, ResultRow } from './types';

export interface RowSource extends ArticleLabel {
  /** One a line, as are `titles`. */
  aliases: string | null;
  titles: string | null;
}

/** The first line of a text that has a hit, or else its first line. */
export interface SnippetSource {
  line: string;
  lang: Language;
}

/** Of several names, the one that the hits cover most of. */
function bestName(names: string, pattern: HitPattern): MarkedText | undefined {
  if (findHits(names, pattern).length === 0) return undefined;
  let best: MarkedText | undefined;
  let bestShare = 0;
  for (const text of names.split('\n')) {
    const hits = findHits(text, pattern);
    const share = hits.reduce((sum, hit) => sum + hit.end - hit.start, 0) / text.length;
    if (share > bestShare) [best, bestShare] = [{ text, hits }, share];
  }
  return best;
}

export function toResultRow(
  source: RowSource,
  { line, lang }: SnippetSource,
  pattern: HitPattern,
): ResultRow {
  const { heading, headingEn, aliases, titles } = source;
  const row: ResultRow = {
    id: source.id,
    documentTitle: source.documentTitle,
    documentType: source.documentType,
    number: source.number,
    numberLabel: source.numberLabel,
    labelEn: source.labelEn,
    heading,
    headingEn,
    headingHits: heading ? findHits(heading, pattern) : [],
    headingEnHits: headingEn ? findHits(headingEn, pattern) : [],
    snippet: makeSnippet(line, lang, pattern),
  };
  const matchedAlias = aliases && bestName(aliases, pattern);
  if (matchedAlias) row.matchedAlias = matchedAlias;
  const matchedTitle = titles && bestName(titles, pattern);
  if (matchedTitle) row.matchedTitle = matchedTitle;
  return row;
}
