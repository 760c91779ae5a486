import { DatabaseSync } from 'node:sqlite';
import { PACK_FILE } from '../paths';
import { readCatalogue } from '../sources/catalogue';

const db = new DatabaseSync(PACK_FILE, { readOnly: true });
afterAll(() => db.close());

const all = (sql, ...values) => db.prepare(sql).all(...values);
const column = (sql, ...values) => all(sql, ...values).map((row) => Object.values(row)[0]);
const counts = (sql) => Object.fromEntries(all(sql).map(Object.values));
const rowsOf = (id) => all('SELECT * FROM article WHERE document_id = ? ORDER BY position', id);
const article = (id) => all('SELECT * FROM article WHERE id = ?', id)[0];
const division = (id) => all('SELECT * FROM toc_node WHERE id = ?', id)[0];
const codeArticles = rowsOf('cc-2020').filter((row) => row.number);

describe('the Library', () => {
  test('holds the official documents in the order of the catalogue', () => {
    const official = "FROM document WHERE type <> 'knowledge'";
    expect(column(`SELECT id ${official} ORDER BY position`)).toEqual(
      readCatalogue().map(({ id }) => id),
    );
    expect(counts(`SELECT type, count(*) ${official} GROUP BY type`)).toEqual({
      code: 1,
      interpretation: 56,
      regulation: 35,
      minutes: 1,
      case: 76,
      repealed: 9,
    });
    expect(column(`SELECT id ${official} AND has_english`)).toEqual(['cc-2020']);
  });

  test('holds every numbered article', () => {
    expect(
      counts(`SELECT type, count(*) FROM article JOIN document ON document.id = document_id
              WHERE number IS NOT NULL GROUP BY type`),
    ).toEqual({ code: 1260, interpretation: 2020, regulation: 3129, minutes: 130, repealed: 1347 });
  });

  test('names every document in English, and gives every interpretation article both headings', () => {
    expect(
      column(
        'SELECT id FROM document WHERE title_en IS NULL OR short_title_en IS NULL OR subject IS NULL',
      ),
    ).toEqual([]);
    expect(
      column(`SELECT article.id FROM article JOIN document ON document.id = document_id
              WHERE type IN ('interpretation', 'minutes') AND number AND (heading IS NULL OR heading_en IS NULL)`),
    ).toEqual([]);
  });

  test('states its version and the date of its law', () => {
    expect(counts('SELECT key, value FROM meta')).toMatchObject({
      content_version: '2',
      law_as_of: '2026-05-16',
    });
  });

  test('warns of the later interpretations that it lacks', () => {
    expect(
      column(`SELECT id FROM document
              WHERE notice_zh LIKE '%2026年6月30日%' AND notice_en LIKE '%30 June 2026%'`),
    ).toEqual(['construction-1-2020', 'road-traffic-2020']);
  });
});

describe('the Code', () => {
  test('has all its divisions, each named in both languages', () => {
    expect(
      counts(`SELECT kind, count(label_en) FROM toc_node
              WHERE document_id = 'cc-2020' GROUP BY kind`),
    ).toEqual({ book: 7, part: 8, chapter: 84, section: 37, group: 1 });
  });

  test.each([
    ['b1', '第一编 总则', 'Book One General Part'],
    ['b2-p5', '第五分编 占有', 'Part Five Possession'],
    ['b2-p1-c2-s1', '第一节 不动产登记', 'Section 1 Registration of Immovable property'],
    ['b2-p2-c9', '第九章 所有权取得的特别规定', expect.stringMatching(/Acquisition of Ownership$/)],
    ['supplementary', '附则', 'Supplementary Provisions'],
  ])('names %s', (id, label_zh, label_en) => {
    expect(division(`cc-2020:${id}`)).toMatchObject({ label_zh, label_en });
  });

  test.each([
    [40, 'b1-c2-s3'],
    [246, 'b2-p2-c5'],
    [1062, 'b5-c3-s1'],
    [1259, 'supplementary'],
  ])('files article %i under %s', (number, id) => {
    expect(article(`cc-2020:${number}`).toc_node_id).toBe(`cc-2020:${id}`);
  });

  test('has a heading for every article', () => {
    expect(codeArticles.filter((row) => row.heading && row.heading_en)).toHaveLength(1260);
    expect(article('cc-2020:172').aliases.split('\n').length).toBeGreaterThan(1);
  });

  test('has an English line for each Chinese one', () => {
    const lineCount = (text) => text.split('\n').length;
    const short = codeArticles.filter((row) => lineCount(row.text_en) !== lineCount(row.text_zh));
    expect(short.map((row) => row.number)).toEqual([]);
  });

  test('has English lines that are whole, and of a length that fits their Chinese', () => {
    const odd = codeArticles.flatMap((row) =>
      row.text_en
        .replace(/[[\]]/g, '')
        .split('\n')
        .filter((line, index) => {
          const { length } = row.text_zh.split('\n')[index];
          const fits = length < 15 || (line.length > 2 * length && line.length < 10 * length);
          const isWhole = /^([A-Z“]|\(\d+\) ).*([.:;]”?|[;,] (and|or))$/.test(line);
          return !fits || !isWhole || /[^ -~’“”]| [ .,;:]|[.,]\./.test(line);
        }),
    );
    expect(odd).toEqual([]);
  });

  test.each([
    [474, 'provisions of Article 137 of this Code.'],
    [439, 'provisions of Section 2 of Chapter 17 of this Book'],
    [58, 'providing that the establishment'],
    [683, 'leagal'],
  ])('reads in article %i: %s', (number, words) => {
    expect(article(`cc-2020:${number}`).text_en).toContain(words);
  });

  test.each([
    [525, 'there is [no order] of performance'],
    [631, '[shall not be effective] against the principal'],
    [724, 'A [lessee] may rescind'],
    [766, 'returned to the [creditor]'],
    [1084, 'parents. [Where the child has reached the age of eight'],
    [1105, 'notarized.\n[The civil affairs department'],
    [533, '[modify] or rescind'],
    [586, 'contract [is formed] upon'],
    [781, 'compensation for losses [or the like].'],
  ])('corrects article %i: %s', (number, words) => {
    expect(article(`cc-2020:${number}`).text_en).toContain(words);
  });

  test('leaves a sound translation alone', () => {
    expect(article('cc-2020:1062').corrections).toBeNull();
  });
});

describe('the other texts', () => {
  test('limitation-2020 has its adoption note and preamble before article 1', () => {
    const [opening, first] = rowsOf('limitation-2020');
    expect(opening).toMatchObject({
      id: 'limitation-2020:s0',
      number: null,
      number_label: '',
      toc_node_id: null,
    });
    expect(opening.text_zh).toMatch(/^（2008年.*修正）\n为正确适用.*制定本规定。$/);
    expect(first).toMatchObject({ id: 'limitation-2020:1', number_label: '第一条' });
  });

  test('the paragraphs 一、 and 二、 of pay-when-paid-reply-2024 are text', () => {
    const id = 'pay-when-paid-reply-2024';
    expect(rowsOf(id).map((row) => [row.id, row.toc_node_id, row.text_zh.slice(0, 2)])).toEqual([
      [`${id}:s0`, null, '（2'],
      [`${id}:s1`, null, '一、'],
      [`${id}:s2`, null, '二、'],
    ]);
  });

  test('plain-text headings are divisions, nested where the source nests them', () => {
    expect(division(article('security-2020:46').toc_node_id)).toMatchObject({
      id: 'security-2020:g3-g2',
      parent_id: 'security-2020:g3',
      label_zh: '（二）不动产抵押',
    });
  });

  test('no heading has joined the article before it', () => {
    const lines = column('SELECT text_zh FROM article WHERE number IS NOT NULL').join('\n');
    expect(lines.match(/^.*[^。；：;\n]$/gm)).toEqual([expect.stringMatching(/日删除）$/)]);
  });

  test('a case has its adoption line, then a row for each section', () => {
    expect(rowsOf('guiding-256').map((row) => `${row.id} ${row.number_label}`)).toEqual(
      ['', '关键词', '执行实施要点', '基本案情', '执行结果', '执行理由', '相关法条'].map(
        (name, index) => `guiding-256:s${index} ${name}`,
      ),
    );
    for (const id of column("SELECT id FROM document WHERE type = 'case'")) {
      const [opening, ...sections] = rowsOf(id);
      expect(opening.text_zh).toMatch(/^[（(]最高人民法院审判委员会讨论通过.*发布[）)]$/);
      expect(new Set(sections.map((row) => row.number_label)).size).toBe(6);
    }
  });
});
