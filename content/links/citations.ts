import { linesAt, splitLines } from '../../src/store/law/structure';
import type { Language, Passage, Pinpoint, Span } from '../../src/store/law/types';
import { isTodaysEquivalent } from './caseFacts';
import { findChineseReferences } from './findChinese';
import { findEnglishReferences } from './findEnglish';
import { findArticle, type Document, type Library, type Row } from './library';
import { namesIn, type Names } from './names';
import type { Locator, Reference } from './reference';
import { resolveDivision } from './resolveDivision';
import { resolveSource, type Context, type Reason } from './resolveSource';

interface Target {
  toId: string;
  pinpoint: Pinpoint;
  /** Undefined for a division. */
  number?: number;
}

export interface Citation extends Passage, Target {
  cited: Document;
  /** Where it closes a range: the articles strictly inside it, and the span of the whole range. */
  range?: Span & { ids: string[] };
  todaysEquivalent: boolean;
}

export interface Unlinked extends Passage {
  reason: Reason;
}

export interface Findings {
  citations: Citation[];
  unlinked: Unlinked[];
}

/** As much of a pinpoint as the article has. */
function existingPart(textZh: string, pinpoint: Pinpoint): Pinpoint {
  const candidates = [pinpoint, { paragraph: pinpoint.paragraph }];
  return candidates.find((candidate) => linesAt(textZh, candidate).length) ?? {};
}

/** What 该条 means: the article of the reference before it, if that names just one. */
function aforesaidNumber(earlier: Context['earlier']): number | 'preceding' | null {
  const numbers = earlier
    .map(({ reference }) =>
      reference.members.map(({ locator }) => (locator.type === 'article' ? locator.number : null)),
    )
    .findLast(([first]) => first !== 'aforesaid');
  const [number = null, rival] = new Set(numbers);
  return rival === undefined && number !== 'aforesaid' ? number : null;
}

function resolveLocator(
  locator: Locator,
  cited: Document,
  row: Row,
  { earlier }: Context,
): Target | Reason {
  if (locator.type === 'division') {
    if (locator.path.every((step) => 'enclosing' in step)) return 'the text that it stands in';
    const division = resolveDivision(cited, locator.path, row);
    return division ? { toId: division.id, pinpoint: {} } : 'no such provision';
  }
  const stated = locator.number === 'aforesaid' ? aforesaidNumber(earlier) : locator.number;
  const number = stated === 'preceding' ? (row.number ?? 0) - 1 : stated;
  const article = number === null ? undefined : findArticle(cited, number);
  if (!article) return 'no such provision';
  if (article.id === row.id) return 'the text that it stands in';
  const pinpoint = existingPart(article.textZh, locator.pinpoint);
  return { toId: article.id, number: article.number, pinpoint };
}

function articlesBetween(document: Document, first = Infinity, last = 0): string[] {
  return document.rows
    .filter(({ number }) => number !== null && number > first && number < last)
    .map(({ id }) => id);
}

function readRow(document: Document, names: Names, row: Row, lang: Language): Findings {
  const findings: Findings = { citations: [], unlinked: [] };
  const find = (line: string): Reference[] =>
    lang === 'zh' ? findChineseReferences(line, [...names.keys()]) : findEnglishReferences(line);

  for (const line of splitLines((lang === 'zh' ? row.textZh : row.textEn) ?? '')) {
    const context: Context = { document, names, line: line.text, earlier: [] };
    const passage = ({ start, end }: Span): Passage => ({
      articleId: row.id,
      lang,
      start: line.start + start,
      end: line.start + end,
    });

    for (const reference of find(line.text)) {
      const cited = resolveSource(reference, context);
      let previous: Citation | undefined;
      for (const member of reference.members) {
        const target =
          typeof cited === 'string' ? cited : resolveLocator(member.locator, cited, row, context);
        const opening = member.closesRange ? previous : undefined;
        previous = undefined;
        if (typeof target === 'string') {
          findings.unlinked.push({ ...passage(member), reason: target });
        } else if (typeof cited !== 'string') {
          previous = {
            ...passage(member),
            ...target,
            cited,
            range: opening && {
              start: opening.start,
              end: passage(member).end,
              ids: articlesBetween(cited, opening.number, target.number),
            },
            todaysEquivalent: isTodaysEquivalent(line.text, reference),
          };
          findings.citations.push(previous);
        }
      }
      context.earlier.push({ reference, cited });
    }
  }
  return findings;
}

/** Finds and resolves every reference in a document, in both languages. */
export function readCitations(document: Document, library: Library): Findings {
  const names = namesIn(document, library);
  const findings = document.rows.flatMap((row) => [
    readRow(document, names, row, 'zh'),
    readRow(document, names, row, 'en'),
  ]);
  return {
    citations: findings.flatMap(({ citations }) => citations),
    unlinked: findings.flatMap(({ unlinked }) => unlinked),
  };
}
