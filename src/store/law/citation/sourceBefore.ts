import { hasChinese } from '../fold';
import { knownNameAtEnd, type KnownNames } from './names';
import type { Source } from './reference';

const KIND_OF_TEXT = '法典|办法|法|解释|规定|条例|批复|纪要';
const DEMONSTRATIVE = new RegExp(`([本该同])(${KIND_OF_TEXT})$`);
const ENDS_LIKE_A_NAME = new RegExp(`(?:${KIND_OF_TEXT}|通则|总则|意见|合同|协议|章程)书?$`);

const TITLE = /(最高人民法院)?《((?:[^《》]|《[^《》]*》)+)》$/;
const NAMES_ITS_MAKER = /^(?:中华人民共和国|最高人民法院)/;
const NOTE_AFTER =
  / ?[（(][^（）()]*(?:\d{4}|(?<=[（(])(?:[原旧]|old)(?=[）)])|修正|修订|试行|草案|意见稿|draft|废止|repealed|以下简?称)(?:[^（）()]|[（(].[）)])*[）)]$/;
const NOTE_BEFORE =
  /(?:\d{4}(?:年[\d月日起]*)?(?:版|修正|修订|施行|实施|公布|发布|颁布|通过)?|修[正订改]前|当时(?:有效|施行)?|[原旧老]|本案适用的是|\b(?:former|old|draft))的? ?$/;

/**
 * Chinese has no spaces, so 德国民法典, 某省物业管理条例 and 基本法 each end like a name that we
 * know. A name counts only after punctuation or one of these words; a missing word costs a link
 * and shows in the report, where a list of forbidden words would cost a wrong one.
 */
const LEAD_IN = new RegExp(
  `(?:^|[^\\u3400-\\u9fff]|${[
    '[依根]据|[依按参]照|[适引]用|符合|违反|构成|存在|属于|[对基关]于|包括|涉及|具备|我国',
    '认定|决定|主张|履行|承担|排除|不受|发生了|收到|移交|自到',
    '提交|证明|履行了|提起|指定|比照|采取|遵守|遵循|委托|销售|生产|载明|支付|经营|行使|超过|造成',
    '没有规定|把握|执行|采用',
    '[和及与或以为有是在将就因除由对从如而但依非于]|或者',
  ].join('|')})$`,
);

/** Likewise in English, where German Civil Code ends in a name that we know. */
const ENGLISH_LEAD_IN = /(?:^|[^a-z ]|\b(?:see|under|to|by|of|in|and|or|per|with)) *$/;
/** The Interpretation of the Civil Code is not the Code, nor is the Republic of China's. */
const PART_OF_A_NAME =
  /\b(?:(?:interpretations?|regulations?|measures|implementation|amendments?|provisions(?=.* on ))\b[^,;:.]* (?:of|to)|republic of) (?:the )?$/;

/** Splits off a title in 《》, or one of the known names, from the end of a text. */
function nameAtEnd(text: string, names: KnownNames): { name: string; start: number } | undefined {
  const title = TITLE.exec(text);
  if (title) return { name: `${title[1] ?? ''}${title[2]}`, start: title.index };
  const name = knownNameAtEnd(text, names);
  return name ? { name, start: text.length - name.length } : undefined;
}

/**
 * Reads the source that ends `text`, which is a line up to a provision's number. `start` is where
 * the source's words begin.
 */
export function sourceBefore(text: string, names: KnownNames): { source: Source; start: number } {
  const noteAfter = NOTE_AFTER.exec(text)?.[0] ?? '';
  const lead = text.slice(0, text.length - noteAfter.length);
  const unknown = { source: { type: 'unknown' }, start: text.length } as const;

  const named = nameAtEnd(lead, names);
  if (named) {
    const { name, start } = named;
    const before = lead.slice(0, start);
    const noteBefore = NOTE_BEFORE.exec(before)?.[0] ?? '';
    const leadIn = hasChinese(name) ? LEAD_IN : ENGLISH_LEAD_IN;
    if (!noteBefore && !NAMES_ITS_MAKER.test(name) && !leadIn.test(before)) return unknown;
    if (PART_OF_A_NAME.test(before)) return unknown;
    return { source: { type: 'named', name, edition: noteBefore + noteAfter }, start };
  }

  const demonstrative = DEMONSTRATIVE.exec(lead);
  const before = lead.slice(0, demonstrative?.index);
  if (demonstrative && (LEAD_IN.test(before) || /的本(?:法|规定)$/.test(lead))) {
    const type = demonstrative[1] === '本' ? 'own' : 'aforesaid';
    return { source: { type, word: demonstrative[2] }, start: demonstrative.index };
  }

  if (ENDS_LIKE_A_NAME.test(lead)) return unknown;
  return { source: { type: 'unstated' }, start: text.length };
}
