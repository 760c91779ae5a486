import { NO_HITS, type HitFinder } from '../../law/hits';
import { densestHit, makeSnippet, SNIPPET_REACH } from '../../law/snippet';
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
  const all = findHits(names);
  let best: MarkedText | undefined;
  for (let at = 0, bestShare = 0; at < all.length;) {
    const start = names.lastIndexOf('\n', (all[at] as Span).start) + 1;
    const lineBreak = names.indexOf('\n', start);
    const end = lineBreak < 0 ? names.length : lineBreak;
    const hits: Span[] = [];
    let covered = 0;
    for (let hit = all[at]; hit && hit.start < end; hit = all[++at]) {
      hits.push({ start: hit.start - start, end: hit.end - start });
      covered += hit.end - hit.start;
    }
    if (covered / (end - start) <= bestShare) continue;
    best = { text: names.slice(start, end), hits };
    bestShare = covered / (end - start);
  }
  return best;
}

export function toResultRow(source: RowSource, marking: Marking): ResultRow {
  const { heading, headingEn, aliases, titles, textZh, textEn } = source;
  const { findHits, isLoose } = marking;
  let lang: Language = textEn && isLoose ? marking.lang : 'zh';
  let text = (lang === 'en' && textEn) || textZh;
  const reach = isLoose ? undefined : SNIPPET_REACH;
  let hits = text ? findHits(text, reach) : NO_HITS;
  if (hits.length === 0 && textEn && lang === 'zh') {
    const english = findHits(textEn, reach);
    if (english.length > 0 || marking.lang === 'en') {
      lang = 'en';
      text = textEn;
      hits = english;
    }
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
