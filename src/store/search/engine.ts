import type { Sql } from '../db/sql';
import { untilSuccess } from '../db/untilSuccess';
import { cleanQuery, foldText, hasChinese, simplify } from '../law/fold';
import { hitFinder } from '../law/hits';
import { queryProblem } from '../law/terms';
import { bestUnder, filteredView, overview, type Findings } from './arrange';
import { exactMarking, matchSet, PAGE_SIZE, type MatchSet } from './exact/filters';
import { findExact, type ExactMatches } from './exact/findExact';
import { readIndexMeta, type IndexMeta } from './index/indexMeta';
import { findBest } from './ranked/findBest';
import { readLexicon } from './ranked/lexicon';
import { endsInPinyin } from './ranked/spelling';
import { isInScope, readCatalogue, readScope, type Scope } from './references/catalogue';
import { lookUp, NO_REFERENCES, type LookedUp } from './references/lookUp';
import { readRows } from './rows/readRows';
import type { Match, MatchKind, Patterns, ResultRow, SearchEngine } from './types';

export type { SearchEngine };

/** Longer queries have too many legal terms to list. */
const MOST_TERMS_TOLD = 4;

/** A text's own rows need not have its name: 民法典 居住权 finds what 居住权 does in the Code. */
async function findInScope(
  pack: Sql,
  meta: IndexMeta,
  query: string,
  scope?: Scope,
): Promise<ExactMatches> {
  const whole = await findExact(pack, meta, query);
  if (!scope?.isApart || queryProblem(scope.words)) return whole;
  const words = await findExact(pack, meta, scope.words);
  const every = ({ first }: MatchSet): number[] => [...first('all'), ...first('repealed')];
  const hasName = new Set(every(whole));
  const positions = every(words).filter((one) => hasName.has(one) || isInScope(one, scope));
  return { pattern: words.pattern, ...matchSet(positions, meta.types) };
}

async function readPage(
  pack: Sql,
  matches: readonly Match[],
  patterns: Patterns,
): Promise<ResultRow[]> {
  const of = (kind: MatchKind): number[] =>
    matches.filter((match) => match.kind === kind).map(({ position }) => position);
  const lang = patterns.best.stems?.length && !patterns.exact.terms.some(hasChinese) ? 'en' : 'zh';
  const [exact, best] = await Promise.all([
    readRows(pack, of('exact'), patterns.exact, exactMarking(patterns.exact)),
    readRows(pack, of('best'), patterns.best, {
      findHits: hitFinder(patterns.best),
      lang,
      isLoose: true,
    }),
  ]);
  return matches.flatMap(({ kind }) => (kind === 'exact' ? exact : best).shift() ?? []);
}

async function readIds(pack: Sql, positions: number[]): Promise<string[]> {
  const rows = await pack.all<{ id: string }>(
    'SELECT article.id FROM json_each(?) CROSS JOIN article ON position = value',
    [JSON.stringify(positions)],
  );
  return rows.map(({ id }) => id);
}

/** Reads nothing until it is first asked. */
export function openSearch(pack: Sql): SearchEngine {
  const tables = untilSuccess(() =>
    Promise.all([readIndexMeta(pack), readCatalogue(pack), readLexicon(pack)]),
  );

  async function readQuery(raw: string): Promise<{ query: string; references: LookedUp }> {
    const typed = cleanQuery(raw);
    const folded = foldText(typed);
    // One digit is too short to search for, but it is an article's number.
    if (!folded || queryProblem(folded) === 'too-long')
      return { query: folded, references: NO_REFERENCES };
    const [meta, catalogue] = await tables();
    const query = simplify(folded, meta);
    return { query, references: await lookUp(pack, catalogue, typed, query) };
  }

  async function find(
    query: string,
    { cited, isWhole, words }: LookedUp,
  ): Promise<Findings & { patterns: Patterns }> {
    const [meta, catalogue, lexicon] = await tables();
    const scope = cited.length > 0 ? undefined : readScope(query, catalogue);
    const subject = isWhole ? '' : words || scope?.words || query;
    // The two run side by side, since in a browser each statement is a trip to the worker.
    const finding = findInScope(pack, meta, query, scope);
    const isSpeltRightly = finding.then(
      ({ counts }) => counts.all + counts.repealed > 0 && !subject.includes(' '),
    );
    const [exact, best] = await Promise.all([
      finding,
      findBest(pack, lexicon, subject, isSpeltRightly),
    ]);

    // What the query cites stands above the results already.
    const above = cited.flatMap((one) =>
      one.kind === 'found' ? one.article : one.kind === 'ambiguous' ? one.articles : [],
    );
    if (above.length > 0) {
      best.positions = best.positions.filter(
        (position) => !above.some((one) => one.position === position),
      );
    }
    const patterns = { exact: exact.pattern, best: best.pattern };
    return { exact, best, types: meta.types, scope, patterns };
  }

  return {
    async search(raw, view) {
      const { query, references: lookedUp } = await readQuery(raw);
      const { cited, omitted, isWhole } = lookedUp;
      const references = { cited, omitted, isWhole };
      const problem = queryProblem(query);
      if (problem) return { references, byWords: { status: problem } };

      const findings = await find(query, lookedUp);
      const { exact, best, patterns } = findings;
      const { counts } = exact;
      const filtered = view === 'auto' ? [] : filteredView(view, findings);
      const matches = filtered.length > 0 ? filtered : overview(findings);
      const legalTerms = best.legalTerms.filter((term) => hasChinese(term) === hasChinese(query));
      const tellsTerms =
        counts.all === 0 && best.respelt.length === 0 && legalTerms.length <= MOST_TERMS_TOLD;
      const [, , lexicon] = await tables();
      return {
        references,
        byWords: {
          status: 'done',
          view: filtered.length > 0 ? view : 'auto',
          counts,
          matches,
          patterns,
          rows: await readPage(pack, matches.slice(0, PAGE_SIZE), patterns),
          readAs: best.respelt,
          alsoSought: tellsTerms ? legalTerms : [],
          endsInPinyin: matches.length === 0 && endsInPinyin(query, lexicon),
        },
      };
    },

    rows: (matches, patterns) => readPage(pack, matches, patterns),

    async matching(raw, filter, id) {
      const { query, references } = await readQuery(raw);
      if (queryProblem(query)) return { ids: [], pattern: { terms: [] } };
      const findings = await find(query, references);
      const exact = findings.exact.first(filter).sort((a, b) => a - b);
      const ids = await readIds(pack, exact);
      const best = ids.includes(id) ? [] : await readIds(pack, bestUnder(filter, findings, exact));
      const isBest = best.includes(id) || (ids.length === 0 && best.length > 0);
      return isBest
        ? { ids: best, pattern: findings.patterns.best }
        : { ids, pattern: findings.patterns.exact };
    },
  };
}
