import { linesAt } from '../../../src/store/law/structure';
import type { Pinpoint } from '../../../src/store/law/types';
import type { Context, Reason } from './context';
import { findArticle, type Document } from '../library';
import type { Locator } from '../../../src/store/law/citation/reference';
import { resolveDivision } from './resolveDivision';

export interface Target {
  toId: string;
  pinpoint: Pinpoint;
  /** Undefined for a division. */
  number?: number;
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

/** The article or division of `cited` that a locator means. */
export function resolveLocator(
  locator: Locator,
  cited: Document,
  { row, earlier }: Context,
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
