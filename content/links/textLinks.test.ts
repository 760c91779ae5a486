import { readCitations } from './citations';
import { SAMPLE_LIBRARY, sampleCase, sampleDocument, sampleRow } from './sampleLibrary';
import { textLinks } from './textLinks';

function links(document) {
  return textLinks(document, readCitations(document, SAMPLE_LIBRARY).citations).map(
    ({ toId, kind, earlierLaw }) => `${kind} ${toId}${earlierLaw ? ' (earlier law)' : ''}`,
  );
}

const interpretation = (textZh) =>
  sampleDocument('own', { rows: [sampleRow('own', { number: 1, textZh })] });

test('an interpretation interprets a law, and only cites another interpretation', () => {
  expect(links(interpretation('民法典第一条、担保制度解释第二条'))).toEqual([
    'interprets code:1',
    'cites security:2',
  ]);
});

test('a range links the articles between its ends', () => {
  expect(links(interpretation('民法典第一条至第三条、第五条'))).toEqual(
    [1, 2, 3, 5].map((number) => `interprets code:${number}`),
  );
});

test('a case applies what it lists, and cites what it only mentions', () => {
  expect(links(sampleCase('2022年3月1日', '民法典第一条、第二条', '《民法典》第1条'))).toEqual([
    'applies code:1',
    'cites code:2',
    'applies code:1',
  ]);
});

test.each([
  '《民法典》第1条（本案适用的是《合同法》第2条）',
  '《合同法》第2条（注：现行有效的法律为《民法典》第1条）',
])("today's equivalent is marked wherever the case names it: %s", (provisions) => {
  expect(links(sampleCase('2022年3月1日', '民法典第一条', provisions))).toEqual([
    'cites code:1 (earlier law)',
    'cites code:1 (earlier law)',
  ]);
});

test('a case decided before the Code took effect did not apply it', () => {
  expect(links(sampleCase('2020年12月31日', '无', '《民法典》第1条'))).toEqual([
    'cites code:1 (earlier law)',
  ]);
});
