import { correctionsIn, findBracketed, withWholeCorrections, type Corrected } from './corrections';
import { NUMERAL_CHARACTERS, toChineseNumeral } from './numerals';
import { formatProvision } from './provisionLabel';
import { lineUnits, splitLines } from './structure';
import type { DocumentType, Language, Pinpoint, ProvisionNotice, Span } from './types';

export interface QuotedDocument {
  type: DocumentType;
  titleZh: string;
  titleEn: string | null;
  shortTitle: string;
  edition: string | null;
}

export interface QuotedArticle extends Corrected {
  number: number | null;
  numberLabel: string;
  textZh: string;
  textEn: string | null;
  notice: ProvisionNotice | null;
}

export function textIn(lang: Language, article: Pick<QuotedArticle, 'textZh' | 'textEn'>): string {
  return lang === 'zh' ? article.textZh : (article.textEn ?? '');
}

/** The smallest unit that holds the whole span: an item, a paragraph, or else the article. */
function smallestUnit(article: QuotedArticle, lang: Language, span: Span): Pinpoint {
  const lines = splitLines(textIn(lang, article));
  const [first, ...rest] = lineUnits(article.textZh).filter((_, index) => {
    const line = lines[index];
    return line && line.start < span.end && line.end > span.start;
  });
  if (!first || rest.some((unit) => unit.paragraph !== first.paragraph)) return {};
  return rest.every((unit) => unit.item === first.item) ? first : { paragraph: first.paragraph };
}

/** What a citation must say beside the title: the edition, and whatever of it is repealed. */
function standing(
  source: QuotedDocument,
  { notice }: QuotedArticle,
  { paragraph }: Pinpoint = {},
): string {
  const isHit =
    notice?.repealed && (paragraph ?? notice.paragraph) === (notice.paragraph ?? paragraph);
  const part = notice?.paragraph ? `第${toChineseNumeral(notice.paragraph)}款` : '';
  const notes = [
    source.edition,
    source.type === 'repealed' && '已废止',
    isHit && `本条${part}已废止`,
  ].filter(Boolean);
  return notes.length ? `（${notes.join('，')}）` : '';
}

const POINT = new RegExp(`^([${NUMERAL_CHARACTERS}]+)、`);

/** A reply (批复) has points in place of articles, and its 二、 is cited as 第二条. */
function pointOf(textZh: string): string {
  const numeral = POINT.exec(textZh)?.[1];
  return numeral ? `第${numeral}条` : '';
}

/** Cites an article, or the part of it that holds `span`, in the language quoted. */
export function referenceLine(
  source: QuotedDocument,
  article: QuotedArticle,
  lang: Language,
  span?: Span,
): string {
  if (source.type === 'knowledge') {
    return lang === 'zh'
      ? `知识点“${source.titleZh}”（模型撰写，非官方，未经律师审核）`
      : `Knowledge point “${source.titleEn}” (written by a model; unofficial and not reviewed by a lawyer)`;
  }
  if (source.type === 'case') {
    return [source.shortTitle, article.numberLabel].filter(Boolean).join('，');
  }

  const { number, textZh } = article;
  const pinpoint = span && smallestUnit(article, lang, span);
  const provision =
    number === null ? pointOf(textZh) : formatProvision(lang, { number, textZh }, pinpoint);
  if (lang === 'zh') {
    const title = source.titleZh.replace(/《/g, '〈').replace(/》/g, '〉');
    return `《${title}》${standing(source, article, pinpoint)}${provision}`;
  }
  const title = source.titleEn?.replace('’', "'");
  return `${[title, provision].filter(Boolean).join(', ')} (translation for reference only)`;
}

const CORRECTED =
  'Words in square brackets are an unofficial, model-written correction, not part of the published translation.';

/** The words alone, their reference line, and a line for any of them that are ours. */
export function citedWords(lang: Language, words: string, reference: string): string {
  return [words, reference, ...(findBracketed(lang, words).length ? [CORRECTED] : [])].join('\n');
}

/** What goes to the clipboard. */
export function quotation(
  source: QuotedDocument,
  article: QuotedArticle,
  lang: Language,
  span?: Span,
): string {
  const text = textIn(lang, article);
  const whole = { start: 0, end: text.length };
  const { start, end } = withWholeCorrections(span ?? whole, correctionsIn(lang, article));
  return citedWords(lang, text.slice(start, end), referenceLine(source, article, lang, span));
}
