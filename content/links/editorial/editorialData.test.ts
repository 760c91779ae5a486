import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { composeKnowledgePoint } from './composeKnowledge';
import { authorityLinks } from './authorityLinks';
import { checkAgainstCase, readSuccessors } from './successors';
import { readCitations } from '../citations';
import { readKnowledgePoints } from './readKnowledge';
import { SAMPLE_LIBRARY, sampleCase, sampleDocument, sampleRow } from '../sampleLibrary';

let directory;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'editorial-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function write(name, data) {
  const file = path.join(directory, name);
  writeFileSync(file, JSON.stringify(data));
  return file;
}

const libraryOf = (...documents) =>
  new Map([...SAMPLE_LIBRARY, ...documents.map((document) => [document.id, document])]);
const CODE = sampleDocument('cc-2020', {
  type: 'code',
  title: '中华人民共和国民法典',
  effectiveDate: '2021-01-01',
});

describe('our links', () => {
  const decided = sampleCase('2019年3月1日', '理由');
  decided.rows.push(sampleRow('case', { id: 'case:s4', label: '裁判要点' }));
  const read = (data, official = []) =>
    authorityLinks(
      libraryOf(CODE, decided),
      { provisions: {}, cases: {}, handovers: {}, ...data },
      official,
    );

  test('rank the Code articles in the order written', () => {
    expect(
      read({ provisions: { 'security:1': { code: [5, 2], transitional: true } } }),
    ).toMatchObject([
      {
        toId: 'cc-2020:5',
        kind: 'interprets',
        origin: 'editorial',
        directness: 0,
        transitional: true,
      },
      { toId: 'cc-2020:2', directness: 1 },
    ]);
  });

  test('lead from a case’s key points, or from the section that names the article', () => {
    const official = [{ fromId: 'case:s2', toId: 'cc-2020:2' }];
    expect(read({ cases: { case: { code: [5, 2] } } }, official)).toMatchObject([
      { fromId: 'case:s4', toId: 'cc-2020:5', earlierLaw: true },
      { fromId: 'case:s2', toId: 'cc-2020:2' },
    ]);
  });

  test.each([
    [{ provisions: { 'security:1': { code: [99] } } }, 'cc-2020:99 is not in the pack'],
    [{ handovers: { 'security:1': [1] } }, 'not in a law or regulation in force'],
  ])('%j is refused', (data, message) => {
    expect(() => read(data)).toThrow(message);
  });
});

describe('successors', () => {
  const rows = [1, 2].map((number) => sampleRow('old', { number }));
  const library = libraryOf(CODE, sampleDocument('old', { type: 'repealed', title: '旧法', rows }));
  const note = { zh: '变', en: 'Changed' };
  const read = (data) => {
    write('old.yaml', data);
    return readSuccessors(library, directory);
  };

  test('a note stands beside what changed', () => {
    expect(read({ 1: { same: [3], changed: [4], ...note }, 2: { dropped: true } })).toMatchObject([
      { oldId: 'old:1', newId: 'cc-2020:3', relation: 'same', note: undefined },
      { oldId: 'old:1', newId: 'cc-2020:4', relation: 'changed', note },
      { oldId: 'old:2', newId: null, relation: 'dropped', note: {} },
    ]);
  });

  test.each([
    [undefined, 'article 2 is missing'],
    [{}, 'or dropped alone'],
    [{ same: [1], dropped: true }, 'or dropped alone'],
    [{ changed: [1] }, 'Say what changed'],
    [{ replaced: [1], zh: '变' }, 'Say what changed'],
    [{ same: [1], changed: [1], ...note }, 'twice'],
    [{ same: [99] }, 'cc-2020:99 is not in the pack'],
  ])('%j is refused', (second, message) => {
    expect(() => read({ 1: { same: [1] }, 2: second })).toThrow(message);
  });

  test('they must agree with the equivalents that a case states', () => {
    const stated = '《旧法》第1条、第2条（注：现行有效的法律为《中华人民共和国民法典》第3条）';
    const document = sampleCase('2019年3月1日', '理由', stated);
    const { citations } = readCitations(document, library);
    const check = (second) => () =>
      checkAgainstCase(document, citations, read({ 1: { same: [3] }, 2: { same: second } }));
    expect(check([4, 3])).not.toThrow();
    expect(check([4])).toThrow('case:s2 pairs old:2 otherwise');
  });
});

describe('knowledge points', () => {
  const statement = (...cites) => ({ zh: '甲。', en: 'A.', cites });
  const point = (...rule) => ({
    title: { zh: '题', en: 'Title' },
    rule,
    elements: [statement('security:9')],
    effect: [statement('security:9')],
  });
  const read = () => readKnowledgePoints(SAMPLE_LIBRARY, directory);

  test('each statement is a line that ends with its citations', () => {
    write('kp-a.yaml', point(statement('code:1(1)(2)', 'security:2'), statement('code:3')));
    const { parsed, citations } = composeKnowledgePoint(read()[0]);
    const [rule] = parsed.articles;

    expect(rule).toEqual({
      id: 'kp-a:s1',
      numberLabel: '规则',
      labelEn: 'Rule',
      heading: '题',
      headingEn: 'Title',
      textZh: '甲。（民法典第一条第一款第二项；担保制度解释第二条）\n甲。（民法典第三条）',
      textEn: 'A. (Civil Code art. 1(1)(2); 担保制度解释 art. 2)\nA. (Civil Code art. 3)',
    });
    const spans = citations
      .filter(({ articleId, lang }) => articleId === rule.id && lang === 'en')
      .map(({ start, end }) => rule.textEn.slice(start, end));
    expect(spans).toEqual(['Civil Code art. 1(1)(2)', '担保制度解释 art. 2', 'Civil Code art. 3']);
  });

  test('they are ordered by their first article of the Code', () => {
    write('kp-a.yaml', point(statement('security:1', 'code:7', 'code:1')));
    write('kp-b.yaml', point(statement('code:2')));
    expect(read().map(({ id }) => id)).toEqual(['kp-b', 'kp-a']);
  });

  test.each([
    ['no citation', statement(), 'rule[0].cites'],
    ['a missing article', statement('code:99'), 'is not in the pack'],
    ['a missing paragraph', statement('code:1(3)'), 'no such paragraph or item'],
    ['a missing item', statement('code:1(2)(1)'), 'no such paragraph or item'],
    ['two lines', { ...statement('code:1'), zh: '甲\n乙' }, 'one line'],
    ['nothing from the Code', statement('security:1'), 'cites no article of the Code'],
  ])('a statement with %s is refused', (_, faulty, message) => {
    write('kp-a.yaml', point(faulty));
    expect(read).toThrow(message);
  });
});
