import type { Sql } from '../db/sql';
import { untilSuccess } from '../db/untilSuccess';
import { cleanQuery, foldText, simplify } from '../law/fold';
import { exactPattern, queryProblem } from '../law/terms';
import { countByType, exactMarking, MAX_MATCHES, PAGE_SIZE, under } from './exact/filters';
import { findExact } from './exact/findExact';
import { readIndexMeta } from './index/indexMeta';
import { readCatalogue } from './references/catalogue';
import { lookUp } from './references/lookUp';
import { findOffers } from './references/offers';
import { readRows } from './rows/readRows';
import type { SearchEngine } from './types';

export type { SearchEngine };

export function openSearch(pack: Sql): SearchEngine {
  const indexMeta = untilSuccess(() => readIndexMeta(pack));
  const catalogue = untilSuccess(() => readCatalogue(pack));

  return {
    async search(typed, wanted) {
      const query = foldText(cleanQuery(typed));
      const problem = queryProblem(query);
      if (problem) return { status: problem };
      const meta = await indexMeta();
      const { pattern, positions } = await findExact(pack, meta, simplify(query, meta));
      const counts = countByType(positions, meta.types);
      const filter = wanted !== 'auto' ? wanted : counts.code > 0 ? 'code' : 'all';
      const matches = under(filter, positions, meta.types, MAX_MATCHES);
      const rows = await readRows(
        pack,
        matches.slice(0, PAGE_SIZE),
        pattern,
        exactMarking(pattern),
      );
      return { status: 'done', filter, counts, matches, rows };
    },

    async rows(query, positions) {
      const pattern = exactPattern(simplify(foldText(cleanQuery(query)), await indexMeta()));
      return readRows(pack, positions, pattern, exactMarking(pattern));
    },

    async matching(typed, filter) {
      const query = foldText(cleanQuery(typed));
      if (queryProblem(query)) return { ids: [], pattern: { terms: [] } };
      const meta = await indexMeta();
      const { pattern, positions } = await findExact(pack, meta, simplify(query, meta));
      const rows = await pack.all<{ id: string }>(
        'SELECT id FROM article WHERE position IN (SELECT value FROM json_each(?)) ORDER BY position',
        [JSON.stringify(under(filter === 'auto' ? 'all' : filter, positions, meta.types))],
      );
      return { ids: rows.map((row) => row.id), pattern };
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
