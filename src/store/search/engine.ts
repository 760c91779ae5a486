import type { Sql } from '../db/sql';
import { untilSuccess } from '../db/untilSuccess';
import { cleanQuery, foldText, simplify } from '../law/fold';
import { queryProblem, type QueryProblem } from '../law/terms';
import { readCatalogue } from './catalogue';
import { findTerms, patternOf, type FoundQuery } from './findTerms';
import { readIndexMeta, type IndexMeta } from './indexMeta';
import { lookUp } from './lookUp';
import { findOffers } from './offers';
import { rank } from './ranking';
import { readRows } from './readRows';
import type { SearchEngine } from './types';

export type { SearchEngine };

export const MAX_MATCHES = 200;
export const PAGE_SIZE = 20;

interface Search {
  meta: IndexMeta;
  found: FoundQuery;
}

export function openSearch(pack: Sql): SearchEngine {
  const indexMeta = untilSuccess(() => readIndexMeta(pack));
  const catalogue = untilSuccess(() => readCatalogue(pack));

  async function begin(typed: string): Promise<Search | QueryProblem> {
    const query = foldText(cleanQuery(typed));
    const problem = queryProblem(query);
    if (problem) return problem;
    const meta = await indexMeta();
    const found = await findTerms(pack, meta.alphabet, simplify(query, meta));
    return { meta, found };
  }

  return {
    async search(query, filter) {
      const search = await begin(query);
      if (typeof search === 'string') return { status: search };
      const { meta, found } = search;
      const ranking = rank(found, meta, filter, MAX_MATCHES);
      const firstPage = ranking.matches.slice(0, PAGE_SIZE);
      const rows = await readRows(pack, found.terms, firstPage);
      return { status: 'done', ...ranking, rows };
    },

    async rows(query, positions) {
      const search = await begin(query);
      if (typeof search === 'string') return [];
      return readRows(pack, search.found.terms, positions);
    },

    async matching(query, filter) {
      const search = await begin(query);
      if (typeof search === 'string') return { ids: [], pattern: { terms: [] } };
      const { matches } = rank(search.found, search.meta, filter, Infinity);
      const rows = await pack.all<{ id: string }>(
        'SELECT id FROM article WHERE position IN (SELECT value FROM json_each(?)) ORDER BY position',
        [JSON.stringify(matches)],
      );
      return { ids: rows.map((row) => row.id), pattern: patternOf(search.found.terms) };
    },

    async offers(query) {
      const folded = foldText(cleanQuery(query));
      if (queryProblem(folded)) return [];
      return findOffers(pack, await catalogue(), simplify(folded, await indexMeta()));
    },

    async lookUp(query) {
      const typed = cleanQuery(query);
      const folded = foldText(typed);
      const problem = queryProblem(folded);
      // One digit is too short to search for, but it is an article's number.
      if (problem === 'empty' || problem === 'too-long') return { kind: 'none' };
      return lookUp(pack, catalogue, { typed, folded: simplify(folded, await indexMeta()) });
    },
  };
}
