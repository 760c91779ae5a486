import type { Source } from './reference';

const KIND_OF_TEXT = '法典|办法|法|解释|规定|条例|批复';
const DEMONSTRATIVE = new RegExp(`([本该同])(${KIND_OF_TEXT})$`);
const ENDS_LIKE_A_NAME = new RegExp(`(?:${KIND_OF_TEXT}|通则|总则|意见|纪要|合同|协议|章程)书?$`);

const TITLE = /(最高人民法院)?《((?:[^《》]|《[^《》]*》)+)》$/;
const NAMES_ITS_MAKER = /^(?:中华人民共和国|最高人民法院)/;
const NOTE_AFTER =
  /[（(][^（）()]*(?:\d{4}|修正|修订|试行|以下简?称)(?:[^（）()]|[（(].[）)])*[）)]$/;
const NOTE_BEFORE =
  /(?:\d{4}年[\d月日起]*(?:修正|修订|施行|实施|公布|发布|颁布|通过)?|修[正订改]前|当时(?:有效|施行)?|原|旧|本案适用的是)的?$/;

/**
 * Chinese has no spaces, so 德国民法典, 某省物业管理条例 and 基本法 each end like a name that we
 * know. A name counts only after punctuation or one of these words; a missing word costs a link
 * and shows in the report, where a list of forbidden words would cost a wrong one.
 */
const LEAD_IN = new RegExp(
  `(?:^|[^\\p{Script=Han}]|${[
    '[依根]据|[依按参]照|[适引]用|符合|违反|构成|存在|属于|[对基关]于|包括|涉及|具备|我国',
    '认定|决定|主张|履行|承担|排除|不受|发生了|收到|移交|自到',
    '[和及与或以为有是在将就因除由对]|或者',
  ].join('|')})$`,
  'u',
);

/** Splits off a title in 《》, or one of the known names, from the end of a text. */
function nameAtEnd(text: string, names: string[]): { name: string; start: number } | undefined {
  const title = TITLE.exec(text);
  if (title) return { name: `${title[1] ?? ''}${title[2]}`, start: title.index };
  const [name] = names.filter((known) => text.endsWith(known)).sort((a, b) => b.length - a.length);
  return name ? { name, start: text.length - name.length } : undefined;
}

/**
 * Reads the source that ends `text`, which is a line up to a provision's number. `start` is where
 * the source's words begin.
 */
export function sourceBefore(text: string, names: string[]): { source: Source; start: number } {
  const noteAfter = NOTE_AFTER.exec(text)?.[0] ?? '';
  const lead = text.slice(0, text.length - noteAfter.length);
  const unknown = { source: { type: 'unknown' }, start: text.length } as const;

  const named = nameAtEnd(lead, names);
  if (named) {
    const { name, start } = named;
    const before = lead.slice(0, start);
    const noteBefore = NOTE_BEFORE.exec(before)?.[0] ?? '';
    if (!noteBefore && !NAMES_ITS_MAKER.test(name) && !LEAD_IN.test(before)) return unknown;
    return { source: { type: 'named', name, edition: noteBefore + noteAfter }, start };
  }

  const demonstrative = DEMONSTRATIVE.exec(lead);
  if (demonstrative && LEAD_IN.test(lead.slice(0, demonstrative.index))) {
    const type = demonstrative[1] === '本' ? 'own' : 'aforesaid';
    return { source: { type, word: demonstrative[2] }, start: demonstrative.index };
  }

  if (ENDS_LIKE_A_NAME.test(lead)) return unknown;
  return { source: { type: 'unstated' }, start: text.length };
}
