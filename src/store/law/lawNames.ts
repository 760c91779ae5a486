import { foldText, hasChinese } from './fold';
import { toChineseNumeral } from './numerals';

/** What lawyers leave out of a title, or add to it, without meaning another law. */
const OPTIONAL_PARTS =
  /最高人民法院|最高法院?|最高院|中华人民共和国|关于(?:适用|审理)?|的|司法(?=解释)|\b(?:of )?(?:the )?(?:people's republic of china|prc|china's|china|chinese)\b|\bthe\b|[ 《》〈〉<>()〔〕[\]【】"',]/g;

/** The form in which names are compared: 《担保制度司法解释》 and 担保制度解释 have the same. */
export function nameKey(name: string): string {
  return foldText(name)
    .replace(OPTIONAL_PARTS, '')
    .replace(/^个保法$/, '个人信息保护法')
    .replace(/^人损(?=解释$)/, '人身损害赔偿')
    .replace(/(解释|规定)([1-9])$/, (_, kind, digit) => kind + toChineseNumeral(Number(digit)))
    .replace(/^(?:中国|我国)?民法典(?=.*(?:解释|规定).?$)|^中国(?=民法典)/, '')
    .replace(/(?:若干)?(?:解释|规定)(?=[一二三四五六七八九]?$)/, '解释');
}

/** The key of the series that a name with an ordinal belongs to: 建工解释 for 建工解释（一）. */
export function seriesKey(key: string): string | undefined {
  return /^(.+解释)[一二三四五六七八九]$/.exec(key)?.[1];
}

/**
 * Whether a name may be someone's own shortening of a title, as 担保解释 is of 担保制度解释 and
 * 土地承包法 of 农村土地承包法. That is ground to offer an article, never to open it.
 */
export function mayAbbreviate(name: string, titleKey: string): boolean {
  const key = nameKey(name);
  if (!name.includes('解释')) return /^.{3,}(?:法|条例)$/.test(key) && titleKey.endsWith(key);
  // A subject with 法 names another law's interpretation: 担保法解释.
  const [, subject, ordinal] = /^([^法]{2,}|(?=解释.))解释([一二三四五六七八九]?)$/.exec(key) ?? [];
  return (
    subject !== undefined &&
    titleKey.includes(subject) &&
    new RegExp(`解释${ordinal || '.?'}$`).test(titleKey)
  );
}

const EDITION = '(?:[一二三四五六七八九1-9]|试行|\\d{4}年?(?:修正|修订)?)?';
const LAW_ENDING = new RegExp(`(?:.法|法典|.条例|..解释)${EDITION}$`);
// These end ordinary phrases too, so they name a law only before a number marked as an article's.
const INSTRUMENT_ENDING = new RegExp(
  `(?:..(?:规定|通则|总则|规则|细则|纪要|意见|批复|决定|公约|通知)${EDITION}|法释\\d+号)$`,
);
const ENGLISH_ENDING =
  /(?:.(?:law|code|act|regulations?|interpretation|provisions|rules|convention)|constitution)$/;
const ORDINARY_WORD =
  /(?:[违合非依无立执守做说想看用方该此]法|(?<!公)司法|(?<!预)算法|(?<!基)本法|^办法|[本该此](?:条例|解释|规定|办法)|^司法解释|^th(?:is|at)\w+)$/;

/** Whether a folded name that the library does not know reads as some law's. */
export function looksLikeLaw(name: string, isMarked: boolean): boolean {
  if (/[\d十百千一二三四五六七八九]条/.test(name)) return false;
  if (/^[^《 ]*《.+》(?:\(.+\))?$/.test(name)) return true;
  const bare = name.replace(
    /[ ()〔〕[\]]|of (?:the )?(?:people's republic of china|prc|china)$/g,
    '',
  );
  if (ORDINARY_WORD.test(bare)) return false;
  if (!hasChinese(name)) return isMarked && ENGLISH_ENDING.test(bare);
  if (/[^ ] [^ (\d]/.test(name)) return false;
  return LAW_ENDING.test(bare) || (isMarked && INSTRUMENT_ENDING.test(bare));
}

/** The laws that the Code's last article repeals, under their names in both of its languages. */
export function repealedLaws(textZh: string, textEn: string): string[] {
  const chinese = textZh.match(/[^《》]+(?=》)/g) ?? [];
  const english =
    textEn.match(/[A-Z]\w+(?: (?:of|[A-Z]\w+))*? of the People['’]s Republic of China/g) ?? [];
  return [...chinese, ...english.map((name) => name.replace(/^The /, ''))];
}
