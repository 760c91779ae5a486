import type { HitFinder } from '../law/hits';
import { makeSnippet } from '../law/snippet';
import type { Language } from '../law/types';
import type { ArticleLabel, MarkedText, ResultRow } from './types';

export interface RowSource extends ArticleLabel {
  /** One a line, as are `titles`. */
  aliases: string | null;
  titles: string | null;
}

/** Of several names, the one that the hits cover most of. */
function bestName(names: string, findHits: HitFinder): MarkedText | undefined {
  const anyHits = findHits(names);
  if (anyHits.length === 0) return undefined;
  if (!names.includes('\n')) return { text: names, hits: anyHits };
  let best: MarkedText | undefined;
  let bestShare = 0;
  for (const text of names.split('\n')) {
    const hits = findHits(text);
    const share = hits.reduce((sum, hit) => sum + hit.end - hit.start, 0) / text.length;
    if (share <= bestShare) continue;
    best = { text, hits };
    bestShare = share;
  }
  return best;
}

/** `excerpt` is from the first line with a hit, or else the first line: see `makeSnippet`. */
export function toResultRow(
  source: RowSource,
  excerpt: string,
  lang: Language,
  findHits: HitFinder,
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
    headingHits: heading ? findHits(heading) : [],
    headingEnHits: headingEn ? findHits(headingEn) : [],
    snippet: makeSnippet(excerpt, lang, findHits),
  };
  const matchedAlias = aliases && bestName(aliases, findHits);
  if (matchedAlias) row.matchedAlias = matchedAlias;
  const matchedTitle = titles && bestName(titles, findHits);
  if (matchedTitle) row.matchedTitle = matchedTitle;
  return row;
}
