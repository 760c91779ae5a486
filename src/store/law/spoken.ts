import { NUMERAL_CHARACTERS, toChineseNumeral } from './numerals';
import { lineUnits, splitLines } from './structure';
import type { Language, ProvisionNotice, Span } from './types';

/** One paragraph or item in one language: where it stands in the article, and what a voice says. */
export interface Utterance extends Span {
  lang: Language;
  line: number;
  text: string;
}

interface Speakable {
  numberLabel: string;
  labelEn: string | null;
  notice: ProvisionNotice | null;
  textZh: string;
  textEn: string | null;
}

export const REPEALED = {
  zh: { article: '已废止', paragraph: '本款已废止' },
  en: { article: 'Repealed', paragraph: 'This paragraph is repealed' },
};

const digitByDigit = (digits: string): string =>
  digits.replace(/\d/g, (digit) => '零一二三四五六七八九'.charAt(Number(digit)));

function amount(value: number): string {
  if (value < 1e4) return toChineseNumeral(value) || '零';
  const [size, unit] = value < 1e8 ? [1e4, '万'] : [1e8, '亿'];
  const rest = value % size;
  const tail = rest ? (rest < size / 10 ? '零' : '') + amount(rest).replace(/^十/, '一十') : '';
  return amount(Math.floor(value / size)) + unit + tail;
}

/** A figure that starts with a zero, or is longer than any sum, is a serial number. */
function figure(digits: string): string {
  const [whole = '', ...decimals] = digits.split('.');
  const isSerial = /^0\d|^\d{11}/.test(whole);
  const parts = [isSerial ? digitByDigit(whole) : amount(Number(whole))];
  return parts.concat(decimals.map(digitByDigit)).join('点');
}

const LEADING_MARKER = new RegExp(
  `^(?:[（(]([${NUMERAL_CHARACTERS}]+|\\d+)[）)]|(\\d+)[.．、](?!\\d))`,
);

function spokenChinese(text: string): string {
  return text
    .replace(LEADING_MARKER, '$1$2，')
    .replace(/[①-⑳]/g, '$&，')
    .replace(/[①-⑳Ⅰ-Ⅻ０-９Ａ-Ｚａ-ｚ％／]/g, (wide) => wide.normalize('NFKC'))
    .replace(/(\d),(?=\d{3}(?!\d))/g, '$1')
    .replace(/[〔[（(]((?:19|20)\d\d)[〕\]）)]/g, (_, year: string) => `，${digitByDigit(year)}，`)
    .replace(/(?<!\d)\d{4}(?=年)/g, digitByDigit)
    .replace(/([\d.]+)%?[—–~～-]([\d.]+)%/g, '$1%至$2%')
    .replace(/(\d+(?:\.\d+)?)([%‰])/g, (_, n, sign) => `${sign === '%' ? '百' : '千'}分之${n}`)
    .replace(/(?<![\d/.])([1-9])\/([2-9]|10)(?![\d/.])/g, '$2分之$1')
    .replace(/元\/(?=[\u4e00-\u9fff㎡])/g, '元每')
    .replace(/㎡|(?<=\d)m2/g, '平方米')
    .replace(/\d+(?:\.\d+)*/g, figure)
    .replace(/＃/g, '号')
    .replace(/(?<=[元米天月年）)])×(?!×)/g, '乘以')
    .replace(/×+/g, '某某')
    .replace(/第[（(]([^）)]{1,3})[）)]/g, '第$1')
    .replace(/》《|”“/g, '、')
    .replace(/[《》〈〉“”‘’"]/g, '')
    .replace(/[（）()〔〕【】[\]—…·/－,:-]+|\s{2,}|\u3000/g, '，')
    .replace(/，*([，。；：、！？])，*/g, '$1')
    .replace(/^，|，$/g, '');
}

function spokenEnglish(text: string): string {
  return text
    .replace(/[[\]“”]/g, '')
    .replace(/^\((\d+)\)/, '$1,')
    .replace(/(?<=[a-z])\((s|es)\)/g, '$1')
    .replace(/ ?\((\d+)\)/g, ' $1')
    .replace(/ ?\(|\)/g, ', ')
    .replace(/ ?%/g, ' percent')
    .replace(/(?<=[a-z])\/(?=[a-z])/g, ' ')
    .replace(/, *(?=[,.;:]|$)|^, /g, '')
    .replace(/ {2,}/g, ' ')
    .trim();
}

/** Text as a person reads it out: figures in words, and no bracket or quotation mark to be named. */
export function spokenForm(lang: Language, text: string): string {
  return lang === 'zh' ? spokenChinese(text) : spokenEnglish(text);
}

/**
 * All that is said of an article, by narration and by the device's voice alike: its number, whether
 * it is repealed, and its text. Empty where it has no text in that language.
 */
export function utterancesOf(article: Speakable, lang: Language, isRepealed: boolean): Utterance[] {
  const source = lang === 'zh' ? article.textZh : article.textEn;
  if (!source) return [];
  const { notice } = article;
  const label = spokenForm(lang, (lang === 'zh' ? article.numberLabel : article.labelEn) ?? '');
  const isWhollyRepealed = isRepealed || (notice?.repealed && !notice.paragraph);
  const repealedLine = notice?.repealed
    ? lineUnits(article.textZh).findIndex(({ paragraph }) => paragraph === notice.paragraph)
    : -1;

  return splitLines(source).flatMap(({ text, start, end }, line) => {
    const parts = [
      line === 0 && label,
      line === 0 && isWhollyRepealed && REPEALED[lang].article,
      line === repealedLine && REPEALED[lang].paragraph,
      spokenForm(lang, text),
    ];
    const said = parts.filter(Boolean).join(lang === 'zh' ? '。' : '. ');
    return said ? [{ lang, line, start, end, text: said }] : [];
  });
}

/** About twelve seconds of speech. Some engines give up, or cut, after fifteen. */
const BREATH = { zh: 50, en: 190 };
/** Where to break, from best to worst. */
const BREAKS = [/[。！？]|[.!?] /g, /[；：]|[;:] /g, /，|, /g, /、| /g];

/** Cuts what is said into pieces that any engine speaks whole. Joined, they are the text again. */
export function breaths({ lang, text }: Pick<Utterance, 'lang' | 'text'>): string[] {
  const most = BREATH[lang];
  const pieces: string[] = [];
  let rest = text;
  while (rest.length > most) {
    const head = rest.slice(0, most);
    const ends = BREAKS.map((marks) => {
      const last = [...head.matchAll(marks)].pop();
      return last ? last.index + last[0].length : 0;
    });
    const end = ends.find((at) => at > most / 4) ?? most;
    pieces.push(rest.slice(0, end));
    rest = rest.slice(end);
  }
  return [...pieces, rest];
}
