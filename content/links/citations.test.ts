import { readCitations } from './citations';
import {
  SAMPLE_CODE,
  SAMPLE_LIBRARY,
  sampleCase,
  sampleDocument,
  sampleRow,
} from './sampleLibrary';

/** Each citation in a document whose only references are in `text`, as "span → target(paragraph)[item]". */
function cited(document, text) {
  return readCitations(document, SAMPLE_LIBRARY).citations.map(({ start, end, toId, pinpoint }) => {
    const { paragraph, item } = pinpoint;
    return `${text.slice(start, end)} → ${toId}${paragraph ? `(${paragraph})` : ''}${item ? `[${item}]` : ''}`;
  });
}

function withArticleFive(document, fields) {
  const row = sampleRow(document.id, { number: 5, divisionId: 'b3c4', ...fields });
  return { ...document, rows: document.rows.with(4, row) };
}

const inInterpretation = (textZh) =>
  cited(withArticleFive(sampleDocument('own', {}), { textZh }), textZh);
const inCode = (textZh) => cited(withArticleFive(SAMPLE_CODE, { textZh }), textZh);
const inEnglish = (textEn) => cited(withArticleFive(SAMPLE_CODE, { textEn }), textEn);
const inCase = (decided, text) => cited(sampleCase(decided, text), text);

describe('in an interpretation', () => {
  test.each([
    [
      '依据民法典第一条、第2条和第３条',
      ['民法典第一条 → code:1', '第2条 → code:2', '第３条 → code:3'],
    ],
    ['依据民法典第一、二条', ['民法典第一 → code:1', '二条 → code:2']],
    ['依据民法典第1条、2条', ['民法典第1条 → code:1', '2条 → code:2']],
    ['依据民法典1条的规定', ['民法典1条 → code:1']],
    ['民法典第一条第一、二款', ['民法典第一条第一 → code:1(1)', '二款 → code:1(2)']],
    [
      '民法典第一条第一款第（二）项、第三项及第二款',
      [
        '民法典第一条第一款第（二）项 → code:1(1)[2]',
        '第三项 → code:1(1)[3]',
        '第二款 → code:1(2)',
      ],
    ],
    [
      '民法典第一条第一项规定的财产或者第三项规定的房屋',
      ['民法典第一条第一项 → code:1[1]', '第三项 → code:1[3]'],
    ],
    ['民法典第一条第一项规定的财产或者前款第三项', ['民法典第一条第一项 → code:1[1]']],
    ['民法典第一条和三项原则', ['民法典第一条 → code:1']],
    ['民法典第一条第九款', ['民法典第一条第九款 → code:1']],
    ['民法典第一条第二款第一项', ['民法典第一条第二款第一项 → code:1(2)']],
    [
      '民法典第一条和本解释第二条、第三条',
      ['民法典第一条 → code:1', '本解释第二条 → own:2', '第三条 → own:3'],
    ],
    ['民法典第一条、刑法第二条、第三条', ['民法典第一条 → code:1']],
    ['首款。\n依照前条第二款', ['前条第二款 → own:4(2)']],
    ['民法典第一条另有规定。该条第二款', ['民法典第一条 → code:1', '该条第二款 → code:1(2)']],
    ['民法典第一条、第二条。该条规定', ['民法典第一条 → code:1', '第二条 → code:2']],
    ['民法典第一条。合同第6.1条。该条规定', ['民法典第一条 → code:1']],
    ['民法典第一条适用于该条道路和该条款', ['民法典第一条 → code:1']],
    ['民法典第一条，法院依据该法第二条', ['民法典第一条 → code:1', '该法第二条 → code:2']],
    ['民法典第一条与合同法不同，该法第二条', ['民法典第一条 → code:1']],
    ['民法典第一条，该解释第二条', ['民法典第一条 → code:1']],
    ['民法典第一条规定：“甲。”第二条规定', ['民法典第一条 → code:1', '第二条 → code:2']],
    ['民法典第一条中断，再次出现第一条规定的事由', ['民法典第一条 → code:1', '第一条 → code:1']],
    ['民法典第一条，还在第二条约定', ['民法典第一条 → code:1']],
    ['民法典第一条，合同第一条规定', ['民法典第一条 → code:1']],
    ['依据担保制度解释第一条', ['担保制度解释第一条 → security:1']],
    [
      '最高人民法院《关于适用〈中华人民共和国民法典〉有关担保制度的解释》第一条',
      ['最高人民法院《关于适用〈中华人民共和国民法典〉有关担保制度的解释》第一条 → security:1'],
    ],
    ['《农村土地承包法》（2018年修正）第一条', ['《农村土地承包法》（2018年修正）第一条 → land:1']],
    [
      '《中华人民共和国农村土地承包法》（以下简称承包法）施行。\n依照承包法第二条',
      ['承包法第二条 → land:2'],
    ],
    ['民法典第三编第一章和第四章', ['民法典第三编第一章 → b3c1', '第四章 → b3c4']],
    ['适用民法典合同编通则', ['民法典合同编通则 → b3p1']],
    ['民法典总则编第二条', ['民法典总则编 → b1', '第二条 → code:2']],
  ])('%s', (text, expected) => {
    expect(inInterpretation(text)).toEqual(expected);
  });

  test.each([
    ['a law that is not held', '依照民事诉讼法第一条、第二条'],
    ['a foreign code', '德国民法典第一条'],
    ['a foreign code in title marks', '法国《民法典》第一条'],
    ['a local regulation', '依据广东省物业管理条例第一条'],
    ['a local regulation in title marks', '《广东省物业管理条例》第一条'],
    ['a name that ends in 本法', '基本法第一条'],
    ['a draft', '《中华人民共和国民法典（草案）》第一条'],
    ['an amendment year', '《中华人民共和国农村土地承包法》（2009年修正）第一条'],
    ['a year before the name', '2009年修正的农村土地承包法第一条'],
    ['a former edition', '原《物业管理条例》第一条'],
    ['another number', '《担保制度解释》（法释〔2004〕14号）第一条'],
    [
      'a short name defined as another text',
      '《某市物业管理条例》（以下简称《物业管理条例》）。\n《物业管理条例》第一条',
    ],
    [
      'a short name defined as another edition',
      '《物业管理条例》（2007年修订，以下简称《条例》）。\n《条例》第一条',
    ],
    ['a clause of a contract', '合同第5条、第6条'],
    ['a count', '民法典共7编，《民法典》9条中有鱼苗3条'],
    ['a whole document', '根据《中华人民共和国民法典》等法律'],
    ['a Book in a title', '关于适用《中华人民共和国民法典》合同编通则若干问题的解释'],
    ['a chapter without its Book', '民法典第一章'],
    ['an inserted article', '民法典第一条之一'],
    ['an article that does not exist', '民法典第十条'],
    ['本法 outside a law', '依照本法第一条'],
    ['本解释 in a quotation', '另一解释规定：“依照本解释第一条处理。”'],
    ['the same article', '前款、本条第一款和本解释第五条'],
  ])('%s stays plain', (_, text) => {
    expect(inInterpretation(text)).toEqual([]);
  });
});

describe('in the Code', () => {
  test.each([
    ['适用本法第一条', ['本法第一条 → code:1']],
    ['适用本编第一章', ['本编第一章 → b3c1']],
    ['适用本章第一节', ['本章第一节 → b3c4s1']],
    ['本编所称，适用本章', []],
  ])('%s', (text, expected) => {
    expect(inCode(text)).toEqual(expected);
  });

  test.each([
    ['Articles 1 and 2 of this Code', ['Articles 1 → code:1', '2 → code:2']],
    [
      'Subparagraphs (1) through (3) of the first paragraph of Article 2',
      [
        'Subparagraphs (1) → code:2(1)[1]',
        '(3) of the first paragraph of Article 2 → code:2(1)[3]',
      ],
    ],
    ['in the preceding Article', ['the preceding Article → code:4']],
    ['Section 1 of Chapter IV of this Book', ['Section 1 of Chapter IV of this Book → b3c4s1']],
    ['Book I and Book Three', ['Book I → b1', 'Book Three → b3']],
    ['Article 1 of the Contract Law', []],
    ['Subparagraph (1) of the preceding paragraph', []],
  ])('%s', (text, expected) => {
    expect(inEnglish(text)).toEqual(expected);
  });
});

describe('in a case', () => {
  test('a law cited before our edition took effect is another edition', () => {
    expect(inCase('2018年12月30日', '农村土地承包法第一条')).toEqual([]);
    expect(inCase('2019年1月1日', '农村土地承包法第一条')).toHaveLength(1);
  });

  test('of an equivalent and the edition applied, only the equivalent is linked', () => {
    const text = '《农村土地承包法》第2条（本案适用的是《农村土地承包法》第1条）';
    for (const decided of ['2015年1月1日', '2020年1月1日']) {
      expect(inCase(decided, text)).toEqual(['《农村土地承包法》第2条 → land:2']);
    }
  });

  test('本法 and 前条 belong to the law that is quoted', () => {
    expect(inCase('2022年1月1日', '专利法规定，除本法第一条和前条以外')).toEqual([]);
  });
});
