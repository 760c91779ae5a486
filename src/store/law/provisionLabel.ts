import { toChineseNumeral } from './numerals';
import { lineUnits } from './structure';
import type { Language, Pinpoint } from './types';

/**
 * Names an article or a part of it: 第五百六十三条第一款第四项, or art. 563(1)(4). An article of
 * one paragraph is cited without it, and its items in words, since 1063(3) would read as a
 * paragraph.
 */
export function formatProvision(
  lang: Language,
  article: { number: number; textZh: string },
  pinpoint: Pinpoint = {},
): string {
  const { item } = pinpoint;
  const hasParagraphs = lineUnits(article.textZh).some((unit) => unit.paragraph > 1);
  const paragraph = hasParagraphs ? pinpoint.paragraph : undefined;

  if (lang === 'zh') {
    const part = (value: number | undefined, unit: string): string =>
      value ? `第${toChineseNumeral(value)}${unit}` : '';
    return part(article.number, '条') + part(paragraph, '款') + part(item, '项');
  }
  const base = `art. ${article.number}`;
  if (paragraph) return `${base}(${paragraph})${item ? `(${item})` : ''}`;
  return item ? `${base}, item (${item})` : base;
}
