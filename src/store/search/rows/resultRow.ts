import type { HitFinder } from '../../law/hits';
import { densestHit, makeSnippet } from '../../law/snippet';
import type { Language, Span } from '../../law/types';
import type { ArticleLabel, MarkedText, ResultRow } from '../types';

export interface RowSource extends ArticleLabel {
  /** One a line, as are `titles`. */
  aliases: string | null;
  titles: string | null;
  /** Either text may be cut down to what its snippet needs. */
  textZh: string;
  textEn: string | null;
}

/** What all the rows of one kind of match share. */
export interface Marking {
  findHits: HitFinder;
  /** The language of the snippet where neither text has a hit. */
  lang: Language;
  /** The hits are scraps of a question: show the text where they are thickest, and few names. */
  isLoose?: boolean;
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

const NO_HITS: Span[] = [];

export function toResultRow(source: RowSource, marking: Marking): ResultRow {
  const { heading, headingEn, aliases, titles, textZh, textEn } = source;
  const { findHits, isLoose } = marking;
  let lang: Language = textEn && isLoose ? marking.lang : 'zh';
  let text = (lang === 'en' && textEn) || textZh;
  let hits = findHits(text);
  if (hits.length === 0 && textEn && lang === 'zh') {
    const english = findHits(textEn);
    if (english.length > 0 || marking.lang === 'en') [lang, text, hits] = ['en', textEn, english];
  }
  const row: ResultRow = {
    id: source.id,
    number: source.number,
    numberLabel: source.numberLabel,
    labelEn: source.labelEn,
    heading,
    headingEn,
    hasOfficialHeading: source.hasOfficialHeading,
    notice: source.notice,
    headingHits:
      heading && !(isLoose && marking.lang === 'en' && headingEn) ? findHits(heading) : NO_HITS,
    headingEnHits: headingEn ? findHits(headingEn) : NO_HITS,
    snippet: makeSnippet(text, lang, hits, isLoose ? densestHit(text, lang, hits) : 0),
  };
  const matchedAlias = aliases && !(isLoose && hits.length > 0) && bestName(aliases, findHits);
  if (matchedAlias) row.matchedAlias = matchedAlias;
  const matchedTitle = titles && bestName(titles, findHits);
  if (matchedTitle) row.matchedTitle = matchedTitle;
  return row;
}
