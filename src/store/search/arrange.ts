// Which matches a view shows, and in what order.
import { DOCUMENT_TYPES, type DocumentType } from '../law/types';
import { MAX_MATCHES, under, type MatchSet } from './exact/filters';
import type { BestMatches } from './ranked/findBest';
import { isInScope, type Scope } from './references/catalogue';
import type { Match, MatchKind, SearchFilter } from './types';

export interface Findings {
  exact: MatchSet;
  best: BestMatches;
  /** As `IndexMeta.types`. */
  types: string;
  scope: Scope | undefined;
}

const MAX_BEST = 30;
/** How many rows of each kind a type has where no filter is chosen. */
const FEW = { code: { exact: 3, best: 6 }, other: { exact: 2, best: 3 } };
/** There a best match needs these shares of the best score of all, and of the best of its type. */
const SHARES = { ofAll: 0.45, ofType: 0.66 };

/** Another law stands before the interpretations if it matches this much better. */
const CLEAR_LEAD = 1.1;

function matchesOf(kind: MatchKind, positions: number[], types: string): Match[] {
  return positions.map((position) => ({
    position,
    kind,
    type: DOCUMENT_TYPES[types.charCodeAt(position) - 1] as DocumentType,
  }));
}

/** The best matches under a filter, with those of a text that the query names first. */
export function bestUnder(
  filter: SearchFilter,
  { best, types, scope }: Findings,
  shown: number[] = [],
): number[] {
  const isShown = new Set(shown);
  const named = scope ? best.positions.filter((position) => isInScope(position, scope)) : [];
  const limit = MAX_BEST + shown.length;
  const ordered = new Set(
    [named, best.positions].flatMap((some) => under(filter, some, types, limit)),
  );
  return [...ordered].filter((position) => !isShown.has(position)).slice(0, MAX_BEST);
}

/** The exact matches under a filter, and then the best of the other rows. */
export function filteredView(filter: SearchFilter, findings: Findings): Match[] {
  const exact = findings.exact.first(filter, MAX_MATCHES);
  return [
    ...matchesOf('exact', exact, findings.types),
    ...matchesOf('best', bestUnder(filter, findings, exact), findings.types),
  ];
}

/** The best few of each type: the Code first, unless the query names another text. */
export function overview(findings: Findings): Match[] {
  const { best, types, scope } = findings;
  const scoreOf = (position = 0): number => best.scores[position] ?? 0;
  const top = scoreOf(under('all', best.positions, types, 1)[0]);
  const named = scope?.documents.map(({ type }) => type) ?? [];
  const topOf = (type: DocumentType): number => scoreOf(under(type, best.positions, types, 1)[0]);
  const otherLaw =
    topOf('regulation') > topOf('interpretation') * CLEAR_LEAD ? (['regulation'] as const) : [];
  const inForce = DOCUMENT_TYPES.filter((type) => type !== 'repealed');
  const shownTypes = new Set<DocumentType>([...named, 'code', ...otherLaw, ...inForce]);

  return [...shownTypes].flatMap((type) => {
    const few = type === 'code' ? FEW.code : FEW.other;
    const isWanted = (position: number): boolean =>
      type !== 'repealed' || isInScope(position, scope);
    const exact = findings.exact
      .first(type, type === 'repealed' ? Infinity : few.exact)
      .filter(isWanted)
      .slice(0, few.exact);
    const least = named.includes(type)
      ? 0
      : Math.max(top * SHARES.ofAll, topOf(type) * SHARES.ofType);
    const near = bestUnder(type, findings, exact)
      .filter((position) => isWanted(position) && scoreOf(position) >= least)
      .slice(0, few.best);
    return [...matchesOf('exact', exact, types), ...matchesOf('best', near, types)];
  });
}
