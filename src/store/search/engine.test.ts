import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { buildPack } from '../../../content/buildPack';
import { PACK_FILE } from '../../../content/paths';
import { nodeSql } from '../db/host.node';
import { findHits } from '../law/hits';
import { openSearch } from './engine';
import { PAGE_SIZE } from './exact/filters';

const open = (file) => nodeSql(new DatabaseSync(file, { readOnly: true }));
const search = async (engine, query, view) => (await engine.search(query, view)).byWords;
const exactOf = ({ rows, matches }) => rows.filter((_, at) => matches[at].kind === 'exact');
const marked = ({ text, hits }) => hits.map(({ start, end }) => text.slice(start, end));

describe('the official text of the Code', () => {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'search-'));
  let engine;
  beforeAll(async () => {
    const output = path.join(directory, 'pack.sqlite');
    await buildPack({ output, headings: false });
    engine = openSearch(open(output));
  }, 120_000);
  afterAll(() => rmSync(directory, { recursive: true, force: true }));

  const HABITATION = [366, 367, 368, 369, 370, 371, 945];

  test.each([
    ['居住权', HABITATION],
    ['居住權', HABITATION],
    ['right of habitation', HABITATION],
    ['ＲＩＧＨＴ  of\u00a0Habit', HABITATION],
    ['酒', [1190]],
    ['定金', [545, 586, 587, 588]],
    ['定金 违约金', [588]],
    ['定金\u3000违约金', [588]],
    ['姓名称', []],
    ['1月1日', [1260]],
    ['表见代理', []],
  ])('%s is in %j', async (query, numbers) => {
    const found = exactOf(await search(engine, query, 'code')).map(({ number }) => number);
    expect(found.sort((a, b) => a - b)).toEqual(numbers);
  });

  test.each([
    ['权', 594],
    ['所有权人', 8],
    ['的，应当', 192],
    ['的,应当', 192],
    ['合同', 269],
    ['rent', 17],
    ["Debtor's", 17],
    ['debtor’s', 17],
  ])('%s is in %i articles', async (query, count) => {
    const { counts, matches, rows } = await search(engine, query, 'code');
    expect(counts.code).toBe(count);
    expect(matches.filter(({ kind }) => kind === 'exact')).toHaveLength(Math.min(count, 200));
    expect(exactOf({ rows, matches })).toHaveLength(Math.min(count, PAGE_SIZE));
    expect((await engine.matching(query, 'code', rows[0].id)).ids).toHaveLength(count);
  });
});

describe('the whole pack', () => {
  const pack = open(PACK_FILE);
  const engine = openSearch(pack);

  test.each([
    '"合同',
    '合*',
    '10%',
    'a_b',
    'NEAR(',
    '<b>',
    'tokens:合同',
    "合同'; --",
    '合\\',
    '[a-z]+',
    '合同\ud83d',
    '合同 😀',
  ])('%j is plain text', async (query) => {
    const results = await search(engine, query, 'all');
    expect(results.status).toBe('done');
    const literal = query.toLowerCase();
    for (const { snippet } of exactOf(results)) {
      expect(marked(snippet)[0].normalize('NFKC').replace(/[“”]/, '"')).toBe(literal);
    }
  });

  test('takes OR for a word', async () => {
    const { patterns } = await search(engine, 'a OR b', 'all');
    expect(patterns.exact.terms).toEqual(['a', 'or', 'b']);
  });

  test.each([
    ['', 'empty'],
    [' \u3000\u200b\n', 'empty'],
    ['a', 'too-short'],
    ['5', 'too-short'],
    ['，', 'too-short'],
    ['👨‍👩‍👧', 'too-short'],
    ['a b', 'done'],
    ['合同 a', 'done'],
    ['的'.repeat(2000), 'done'],
    ['𠮷'.repeat(200), 'done'],
    [
      Array.from({ length: 66 }, (_, at) => `a${String.fromCharCode(0x4e00 + at)}`).join(' '),
      'done',
    ],
    ['的'.repeat(2001), 'too-long'],
  ])('%j is %s', async (query, status) => {
    expect((await search(engine, query, 'all')).status).toBe(status);
  });

  test.each([
    ['表见代理', 172],
    ['表見代理', 172],
    ['Apparent Agency', 172],
    ['情势变更', 533],
    ['不安抗辩权', 527],
    ['离婚冷静期', 1077],
    ['高空抛物', 1254],
  ])('%s leads with article %i', async (query, number) => {
    const [first] = (await search(engine, query, 'auto')).rows;
    expect(first.id).toBe(`cc-2020:${number}`);
    const nameHits = [...first.headingHits, ...first.headingEnHits];
    expect(nameHits.length > 0 || first.matchedAlias !== undefined).toBe(true);
  });

  test('finds a case or a knowledge point by its title', async () => {
    const rows = exactOf(await search(engine, '徐欣诉招商银行', 'auto'));
    expect(rows[0].id).toBe('guiding-169:s0');
    expect(marked(rows[0].matchedTitle)).toEqual(['徐欣诉招商银行']);
    expect((await search(engine, 'lien', 'knowledge')).rows[0].id).toBe('kp-lien:s1');
  });

  test('gives later pages in the order asked, as plain data', async () => {
    const result = await search(engine, '合同', 'all');
    const backwards = await engine.rows(
      result.matches.slice(0, PAGE_SIZE).reverse(),
      result.patterns,
    );
    expect(backwards.reverse()).toEqual(result.rows);
    expect(JSON.parse(JSON.stringify(result))).toStrictEqual(result);
    expect(await engine.rows([], result.patterns)).toEqual([]);
  });

  test('gives the Reader a pattern that marks the original text', async () => {
    const { ids, pattern } = await engine.matching('居住權', 'code', 'cc-2020:366');
    const [{ text }] = await pack.all('SELECT text_zh AS text FROM article WHERE id = ?', [ids[0]]);
    const hits = findHits(text, JSON.parse(JSON.stringify(pattern)));
    expect(new Set(marked({ text, hits }))).toEqual(new Set(['居住权']));
  });

  test('recovers after the pack failed to answer', async () => {
    let failures = 1;
    const flaky = openSearch({
      all: (...call) => (failures-- > 0 ? Promise.reject(new Error('busy')) : pack.all(...call)),
    });
    await expect(search(flaky, '合同', 'all')).rejects.toThrow('busy');
    expect((await search(flaky, '合同', 'all')).status).toBe('done');
  });
});
