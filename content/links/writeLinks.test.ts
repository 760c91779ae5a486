import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import nzh from 'nzh';
import { linesAt } from '../../src/store/law/structure';
import { PACK_FILE } from '../paths';

const db = new DatabaseSync(PACK_FILE, { readOnly: true });
afterAll(() => db.close());

const all = (sql, ...values) =>
  db
    .prepare(sql)
    .all(...values)
    .map((row) => ({ ...row }));
const column = (sql, ...values) => all(sql, ...values).map((row) => Object.values(row)[0]);

const citations = all(`
  SELECT c.*, iif(c.lang = 'zh', a.text_zh, a.text_en) AS text, a.number AS from_number,
         target.number AS to_number, target.text_zh AS to_text
  FROM citation c JOIN article a ON a.id = c.article_id
  LEFT JOIN article target ON target.id = c.to_id
  ORDER BY c.article_id, c.lang, c.span_start
`).map((row) => ({ ...row, words: row.text.slice(row.span_start, row.span_end) }));

const target = ({ to_id, paragraph, item }) =>
  `${to_id}${paragraph ? `(${paragraph})` : ''}${item ? `[${item}]` : ''}`;
const citedIn = (id, lang = 'zh') =>
  citations
    .filter((row) => row.article_id === id && row.lang === lang)
    .map((row) => `${row.words} → ${target(row)}`);
const linksOfCase = (number) =>
  column(
    `SELECT DISTINCT kind || ' ' || to_id || iif(earlier_law, ' (earlier law)', '') FROM link
     WHERE from_id LIKE ? AND origin = 'text' ORDER BY to_id`,
    `guiding-${number}:%`,
  );

describe('known references', () => {
  test.each([
    ['cc-2020:1065', ['本法第一千零六十二条 → cc-2020:1062', '第一千零六十三条 → cc-2020:1063']],
    ['family-1-2020:24', ['民法典第一千零六十二条第一款第三项 → cc-2020:1062(1)[3]']],
    ['cc-2020:528', ['前条 → cc-2020:527']],
    ['general-2022:20', ['本解释第十九条 → general-2022:19']],
    [
      'contract-2023:28',
      [
        '《最高人民法院关于适用〈中华人民共和国民法典〉有关担保制度的解释》第六十八条 → security-2020:68',
      ],
    ],
    ['family-1-2020:61', []],
    [
      'general-2022:35',
      ['民法典第一百八十八条第一款 → cc-2020:188(1)', '该条第二款 → cc-2020:188(2)'],
    ],
    [
      'cc-2020:402',
      [
        '本法第三百九十五条第一款第一项 → cc-2020:395(1)[1]',
        '第三项 → cc-2020:395(1)[3]',
        '第五项 → cc-2020:395(1)[5]',
      ],
    ],
  ])('%s', (id, expected) => {
    expect(citedIn(id)).toEqual(expected);
  });

  test('a range is tapped at its ends, and seen from every article in it', () => {
    expect(citedIn('cc-2020:1176')).toEqual([
      '本法第一千一百九十八条 → cc-2020:1198',
      '第一千二百零一条 → cc-2020:1201',
    ]);
    expect(citedIn('cc-2020:1176', 'en')).toEqual([
      'Articles 1198 → cc-2020:1198',
      '1201 → cc-2020:1201',
    ]);
    for (const number of [1198, 1199, 1200, 1201]) {
      expect(column('SELECT from_id FROM link WHERE to_id = ?', `cc-2020:${number}`)).toContain(
        'cc-2020:1176',
      );
    }
  });

  test('a Book is linked as a division, and none of its articles is', () => {
    expect(
      column(
        `SELECT label_zh FROM link LEFT JOIN toc_node ON id = to_id WHERE from_id = 'cc-2020:53'`,
      ),
    ).toEqual(['第六编 继承']);
  });

  test.each([
    [175, ['cites cc-2020:1168 (earlier law)', 'applies tort-law-2009:8']],
    [
      166,
      [
        'cites cc-2020:585 (earlier law)',
        'cites cc-2020:7 (earlier law)',
        'applies contract-law-1999:114',
        'applies contract-law-1999:6',
      ],
    ],
    // Its article 22 is that of the 2018 interpretation.
    [171, ['cites cc-2020:807 (earlier law)', 'applies contract-law-1999:286']],
    [
      250,
      [
        'cites cc-2020:807 (earlier law)',
        'cites construction-1-2020:42 (earlier law)',
        'applies contract-law-1999:286',
      ],
    ],
    // Settled in 2018, though its list of provisions has no note to say so.
    [260, ['cites cc-2020:1234 (earlier law)']],
    // A criminal case that mentions the article in passing.
    [192, ['cites cc-2020:1034']],
    [249, ['applies cc-2020:188']],
    // The court only referred to the spirit of the later law.
    [
      266,
      [
        'applies cc-2020:1035',
        'cites consumer-law-2013:9',
        ...[13, 17, 6].map((number) => `cites personal-information-law-2021:${number}`),
      ],
    ],
  ])('guiding case %i', (number, expected) => {
    expect(linksOfCase(number)).toEqual(expected);
  });

  test.each([
    // Numbered as before 2024.
    ['procedure-2022', 'procedure-law-2023'],
    ['minutes-2019', 'company-law-2023'],
    // Decided in 2006; decided in 2014 under the law of 2008.
    ['guiding-50', 'general-principles-2009'],
    ['guiding-107', 'general-principles-2009'],
    ['guiding-24', 'road-safety-law-2021'],
    ['guiding-72', 'lending-2020'],
  ])('%s cites another edition than %s, and is not linked to it', (from, to) => {
    const between = ({ article_id, to_id }) =>
      article_id.startsWith(`${from}:`) && to_id.startsWith(to);
    expect(citations.filter(between)).toEqual([]);
  });

  test('the cases decided under earlier law', () => {
    expect(
      column(
        `SELECT DISTINCT CAST(substr(from_id, 9, 3) AS INTEGER) FROM link WHERE earlier_law AND origin = 'text' AND to_id LIKE 'cc-%' ORDER BY 1`,
      ),
    ).toEqual([
      166, 167, 168, 169, 170, 171, 172, 175, 189, 205, 206, 207, 210, 220, 222, 227, 250, 260,
    ]);
  });
});

describe('the whole pack', () => {
  test.each([
    ['link', 'from_id'],
    ['citation', 'article_id'],
  ])('every %s has both ends, and they differ', (table, from) => {
    expect(
      all(`SELECT * FROM ${table}
           WHERE ${from} NOT IN (SELECT id FROM article) OR ${from} = to_id
              OR to_id NOT IN (SELECT id FROM article UNION SELECT id FROM toc_node)`),
    ).toEqual([]);
  });

  test('every citation is seen from its target', () => {
    expect(
      all('SELECT article_id, to_id FROM citation EXCEPT SELECT from_id, to_id FROM link'),
    ).toEqual([]);
  });

  test('a link points at the first Chinese citation of its target, or at a range', () => {
    const links = all(
      `SELECT link.*, text_zh FROM link JOIN article ON id = from_id WHERE span_start IS NOT NULL`,
    );
    const misplaced = links.filter((link) => {
      const first = citations.find(
        (row) => row.lang === 'zh' && row.article_id === link.from_id && row.to_id === link.to_id,
      );
      const isFirst = first?.span_start === link.span_start && first.span_end === link.span_end;
      return !isFirst && !link.text_zh.slice(link.span_start, link.span_end).includes('条至第');
    });
    expect(misplaced).toEqual([]);
  });

  test('kinds and origins fit the texts that are linked', () => {
    const kinds = (origin) =>
      column(
        `SELECT DISTINCT type || ' ' || kind || iif(span_start IS NULL, ' spanless', '')
         FROM link JOIN article a ON a.id = from_id JOIN document d ON d.id = a.document_id
         WHERE origin = ? ORDER BY 1`,
        origin,
      );
    expect(kinds('text')).toEqual([
      'case applies',
      'case cites',
      'code cites',
      'interpretation cites',
      'interpretation interprets',
      'minutes cites',
      'regulation cites',
      'repealed cites',
    ]);
    expect(kinds('editorial')).toEqual([
      'case applies spanless',
      'interpretation interprets spanless',
      'knowledge explains',
      'minutes interprets spanless',
      'regulation supplements spanless',
    ]);
  });

  test('spans lie within one line and do not overlap', () => {
    const faulty = citations.filter((row, index) => {
      const before = citations[index - 1];
      const sameText = before?.article_id === row.article_id && before.lang === row.lang;
      const overlaps = sameText && before.span_end > row.span_start;
      return overlaps || !/^.+$/.test(row.words) || row.span_end > row.text.length;
    });
    expect(faulty).toEqual([]);
  });

  test('every marked paragraph or item exists', () => {
    const faulty = citations.filter(
      ({ paragraph, item, to_text }) =>
        (paragraph || item) &&
        !linesAt(to_text, { paragraph: paragraph ?? undefined, item: item ?? undefined }).length,
    );
    expect(faulty).toEqual([]);
  });

  // The numerals are read by another library here, so that a fault in ours would show.
  test("each span reads as a reference whose number is its target's", () => {
    const faulty = citations.filter(({ words, lang, to_id, to_number, from_number }, index) => {
      if (to_number === null) return !/[编章节]|Book|Chapter|Section/.test(words);
      if (/前条|preceding Article/.test(words)) return to_number !== from_number - 1;

      const pattern = lang === 'zh' ? /第([^第]+)条/ : /(?:Articles? |art\. |^)(\d+)/;
      const numeral = pattern.exec(words)?.[1];
      if (numeral)
        return to_number !== Number(/\d/.test(numeral) ? numeral : nzh.cn.decodeS(numeral));

      // 该条 and a lone paragraph or item take the article of the citation beside them.
      const neighbour = citations[lang === 'zh' ? index - 1 : index + 1];
      return !/^该条|^[第（].+[款项]$|^Subparagraph/.test(words) || neighbour.to_id !== to_id;
    });
    expect(faulty.map(({ article_id, words }) => `${article_id} ${words}`)).toEqual([]);
  });

  test('the English citations agree with the Chinese', () => {
    const listed = (lang) =>
      citations
        .filter((row) => row.lang === lang && /^(cc-2020|kp-)/.test(row.article_id))
        .map((row) => `${row.article_id} → ${target(row)}`);
    const only = (lang, other) => listed(lang).filter((entry) => !listed(other).includes(entry));

    expect([only('zh', 'en'), only('en', 'zh')]).toEqual([[], []]);
  });

  test('every line of a knowledge point cites, in both languages', () => {
    const rows = all(`SELECT id, text_zh AS zh, text_en AS en FROM article WHERE id LIKE 'kp-%'`);
    expect(rows.length).toBeGreaterThan(90);
    for (const row of rows) {
      for (const lang of ['zh', 'en']) {
        const citingLines = citations
          .filter((citation) => citation.article_id === row.id && citation.lang === lang)
          .map(({ span_start }) => row[lang].slice(0, span_start).split('\n').length);
        expect(new Set(citingLines).size).toBe(row.zh.split('\n').length);
      }
    }
  });

  test('what was left plain is reported with its reason and sentence', () => {
    const report = readFileSync(path.join(path.dirname(PACK_FILE), 'unlinked.txt'), 'utf8');
    expect(report).toMatch(/^another edition\tfamily-1-2020:61\t.*⟦民事诉讼法第一百一十一条⟧/m);
    // The minutes put a chapter's name between its number and its sections'.
    expect(report).not.toMatch(/^no such provision\t(?!minutes-2019:3\t)/m);
  });
});
