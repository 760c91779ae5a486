import { DatabaseSync } from 'node:sqlite';
import { seededRandom } from '../../../../bench/random';
import { bruteForce, plain, termRegex } from '../../../../bench/search/bruteForce';
import { exactSearch } from '../../../../bench/search/exactSearch';
import { drawQueries, hardQueries } from '../../../../bench/search/queries';
import { createTables } from '../../../../content/pack/createTables';
import { insertDocument } from '../../../../content/pack/insertDocument';
import { PACK_FILE } from '../../../../content/paths';
import { readSearchableRows } from '../../../../content/search/searchableRows';
import { writeSearchIndex } from '../../../../content/search/writeSearchIndex';
import { nodeSql } from '../../db/host.node';
import { hitFinder } from '../../law/hits';
import { makeSnippet } from '../../law/snippet';
import { queryProblem } from '../../law/terms';
import { DOCUMENT_TYPES } from '../../law/types';

const FILTERS = ['all', 'all', ...DOCUMENT_TYPES];

async function expectAgreement(db, queries) {
  const articles = readSearchableRows(db);
  const expectedFor = bruteForce(articles);
  const search = await exactSearch(nodeSql(db));
  let searched = 0;

  for (const [index, query] of queries.entries()) {
    const filter = FILTERS[index % FILTERS.length];
    if (queryProblem(plain(query).trim())) continue;
    const { counts, matches, rows } = await search(query, filter);
    searched++;
    const expected = expectedFor(query, filter);
    const wanted = expected.matches.map((position) => articles[position - 1]);
    expect({ query, counts, matches, ids: rows.map((row) => row.id) }).toEqual({
      query,
      counts: expected.counts,
      matches: expected.matches.slice(0, 200),
      ids: wanted.slice(0, 20).map((article) => article.id),
    });

    rows.forEach(({ snippet }, at) => {
      const { lang, text, hits } = snippet;
      const { textZh, textEn } = wanted[at];
      const source = lang === 'zh' ? textZh : textEn;
      const regexes = expected.terms.map(termRegex);
      const hasHit = regexes.some(
        (regex) => plain(`${textZh}\n${textEn ?? ''}`).search(regex) >= 0,
      );
      expect([query, source.includes(text), text.isWellFormed(), hits.length > 0]).toEqual([
        query,
        true,
        true,
        hasHit,
      ]);

      // An excerpt must give the snippet that its whole text would.
      expect([query, snippet]).toEqual([
        query,
        makeSnippet(source, lang, hitFinder(expected)(source)),
      ]);
    });
  }
  expect(searched).toBeGreaterThan(queries.length * 0.8);
}

/** Cuts queries from anywhere, so that they start inside words and end in punctuation. */
function cutQueries(texts, random, count) {
  const cut = () => {
    const characters = [...texts[random(texts.length)]];
    const start = random(characters.length);
    return characters.slice(start, start + 1 + random(random(3) ? 6 : 40)).join('');
  };
  return Array.from({ length: count }, () => (random(4) ? cut() : `${cut()} ${cut()}`));
}

const textsOf = (rows) => rows.flatMap((row) => [row.textZh, row.textEn]).filter(Boolean);

describe('on the pack, search agrees with brute force', () => {
  const db = new DatabaseSync(PACK_FILE, { readOnly: true });
  const rows = readSearchableRows(db);
  const mixed = textsOf(rows).flatMap((text) => text.match(/[一-鿿].?[\wＡ-Ｚ]+.{3}/g) ?? []);

  test.each([
    ['words, phrases and names', drawQueries(rows, 7, 200).map(({ text }) => text)],
    ['cuts of the texts', cutQueries(textsOf(rows), seededRandom(8), 200)],
    ['Chinese mixed with figures and letters', cutQueries(mixed, seededRandom(9), 150)],
    ['many common terms', hardQueries(rows)],
  ])('for %s', (_, queries) => expectAgreement(db, queries), 120_000);
});

// Few symbols make every kind of near miss common: overlaps, variants, pairs and missing types.
test('on random texts, search agrees with brute force', async () => {
  const random = seededRandom(10);
  const SYMBOLS = [...'合同同权𠮷😀，,’\'"aabBＡ01０-*  '];
  const line = () => {
    const symbols = Array.from({ length: 1 + random(120) }, () => SYMBOLS[random(SYMBOLS.length)]);
    return symbols.join('').trim().replace(/ +/g, ' ') || '合';
  };
  const text = () => Array.from({ length: 1 + random(3) }, line).join('\n');

  const db = new DatabaseSync(':memory:');
  createTables(db);
  for (const type of ['code', 'regulation', 'case']) {
    insertDocument(db, {
      document: { id: type, type, titleZh: '合同权', shortTitle: '同权', version: 1 },
      toc: [],
      articles: Array.from({ length: 120 }, (_, at) => ({
        id: `${type}:s${at}`,
        numberLabel: '',
        heading: [undefined, undefined, '合', '合同', 'ab ba'][random(5)],
        textZh: text(),
        textEn: random(2) ? text() : undefined,
      })),
    });
  }
  writeSearchIndex(db);

  const cuts = cutQueries(textsOf(readSearchableRows(db)), random, 1000);
  await expectAgreement(db, ['合', '合同', 'AB ba', '同同', '同权', ...cuts]);
}, 120_000);
