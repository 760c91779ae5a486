import { NUMERAL_CHARACTERS } from './numerals';

/** Several references in one query, or one with words after it. */
export interface ReferenceList {
  /** Each as a query of its own, with the law's name. */
  references: string[];
  /** What follows the last one. */
  words: string;
}

const NUMERAL = `(?:\\d+|[${NUMERAL_CHARACTERS}]+)`;
const CHINESE = `第${NUMERAL}条(?:第${NUMERAL}款)?(?:第\\(?${NUMERAL}\\)?项)?`;
const CHINESE_LIST = new RegExp(
  `^(.*?)(${CHINESE}(?: ?(?:[、,和及与至到]|以及)? ?${CHINESE})*)(?:[之的]?规定)?(.*)$`,
);
const ENGLISH_LIST =
  /^(.*?)\bart(?:icle)?s?\.? ?(\d+(?:(?:,? (?:and|to|through) |, ?|-)\d+)*)( of [a-z' ]+$)?(.*)$/;

/** Reads a folded query as a judgment cites: 《民法典》第五百零九条、第五百七十七条. */
export function readReferenceList(query: string): ReferenceList | null {
  const clean = (words = ''): string => words.replace(/^[ ,:;.。"【]+|[ ,;.。"]+$/g, '');

  const [, name, list, words] = CHINESE_LIST.exec(query) ?? [];
  if (list) {
    const members = list.match(new RegExp(CHINESE, 'g')) ?? [];
    return { references: members.map((member) => name + member), words: clean(words) };
  }
  const [, before, numbers, after = '', rest] = ENGLISH_LIST.exec(query) ?? [];
  if (!numbers) return null;
  const references = numbers.split(/\D+/).map((number) => `${before}art. ${number}${after}`);
  return { references, words: clean(rest) };
}
