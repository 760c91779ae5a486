import { articleId } from '../../src/store/law/ids';
import type { Document, Library, Row } from './library';

// Made-up texts for the tests of this folder: real titles and dates, but no real wording.

const ARTICLE_TEXT = '首款：\n（一）甲；\n（二）乙；\n（三）丙。\n次款。';

export function sampleRow(documentId: string, fields: Partial<Row>): Row {
  const id = fields.number ? articleId(documentId, fields.number) : `${documentId}:s1`;
  const blank = { divisionId: null, number: null, label: '', textEn: null };
  return { id, documentId, textZh: ARTICLE_TEXT, ...blank, ...fields };
}

/** A document of nine articles, unless `fields` gives it other rows. */
export function sampleDocument(id: string, fields: Partial<Document>): Document {
  return {
    id,
    type: 'interpretation',
    title: id,
    shortTitle: id,
    shortTitleEn: null,
    edition: null,
    docNumber: null,
    amendedBy: null,
    publishedDate: '2025-01-01',
    effectiveDate: '2025-01-01',
    rows: Array.from({ length: 9 }, (_, index) => sampleRow(id, { number: index + 1 })),
    divisions: [],
    ...fields,
  };
}

export const SAMPLE_CODE = sampleDocument('code', {
  type: 'code',
  title: '中华人民共和国民法典',
  shortTitle: '民法典',
  shortTitleEn: 'Civil Code',
  publishedDate: '2020-05-28',
  effectiveDate: '2021-01-01',
  divisions: [
    { id: 'b1', parentId: null, kind: 'book', label: '第一编 总则' },
    { id: 'b1c1', parentId: 'b1', kind: 'chapter', label: '第一章 甲' },
    { id: 'b3', parentId: null, kind: 'book', label: '第三编 合同' },
    { id: 'b3p1', parentId: 'b3', kind: 'part', label: '第一分编 通则' },
    { id: 'b3c1', parentId: 'b3p1', kind: 'chapter', label: '第一章 乙' },
    { id: 'b3c4', parentId: 'b3p1', kind: 'chapter', label: '第四章 丙' },
    { id: 'b3c4s1', parentId: 'b3c4', kind: 'section', label: '第一节 丁' },
  ],
});

export const SAMPLE_LIBRARY: Library = new Map(
  [
    SAMPLE_CODE,
    sampleDocument('land', {
      type: 'regulation',
      title: '中华人民共和国农村土地承包法',
      shortTitle: '农村土地承包法',
      publishedDate: '2018-12-29',
      effectiveDate: '2019-01-01',
    }),
    sampleDocument('estate', {
      type: 'regulation',
      title: '物业管理条例',
      shortTitle: '物业管理条例',
      publishedDate: '2018-03-19',
      effectiveDate: '2018-03-19',
    }),
    sampleDocument('security', {
      title: '最高人民法院关于适用《中华人民共和国民法典》有关担保制度的解释',
      shortTitle: '担保制度解释',
      docNumber: '法释〔2020〕28号',
      publishedDate: '2020-12-31',
      effectiveDate: '2021-01-01',
    }),
  ].map((document) => [document.id, document]),
);

/** A case decided on a day such as 2022年3月1日, with its 裁判理由 (s1) and 相关法条 (s2). */
export function sampleCase(decided: string, reasons: string, provisions = '无'): Document {
  const sections = {
    裁判理由: reasons,
    相关法条: provisions,
    裁判结果: `法院于${decided}作出判决。`,
  };
  const rows = Object.entries(sections).map(([label, textZh], index) =>
    sampleRow('case', { id: `case:s${index + 1}`, label, textZh }),
  );
  return sampleDocument('case', { type: 'case', rows });
}
