import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { composeKnowledgePoint } from './composeKnowledge';
import { readEditorialLinks } from './editorialLinks';
import { readKnowledgePoints } from './readKnowledge';
import { SAMPLE_LIBRARY } from '../sampleLibrary';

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

describe('editorial links', () => {
  const read = (data) => readEditorialLinks(SAMPLE_LIBRARY, write('links.yaml', data));

  test('interpret the Code, and have no span', () => {
    expect(read({ 'security:1': ['code:2'] })).toEqual([
      {
        fromId: 'security:1',
        toId: 'code:2',
        kind: 'interprets',
        origin: 'editorial',
        earlierLaw: false,
      },
    ]);
  });

  test.each([
    [{ 'security:1': ['code:99'] }, 'code:99 is not in the pack'],
    [{ 'nothing:1': ['code:1'] }, 'nothing:1 is not in the pack'],
    [{ 'code:1': ['security:1'] }, 'from an interpretation to the Code'],
    [{ 'security:1': ['code:1(1)'] }, 'Write an article as'],
  ])('%j is refused', (data, message) => {
    expect(() => read(data)).toThrow(message);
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
