import { hasChinese } from '../../law/fold';
import { toChineseNumeral } from '../../law/numerals';
import { HAN_RUN } from '../index/keys';
import type { Lexicon } from './lexicon';
import { stemsOf } from './tokens';

const LONGEST = { characters: 6, words: 4 };

/** The terms for each longest run of units that the table has, from left to right. */
function termsFor(
  units: string[],
  joint: string,
  longest: number,
  { synonyms }: Lexicon,
): string[] {
  const terms: string[] = [];
  for (let at = 0, covered = 0; at < units.length; at++) {
    for (let end = Math.min(at + longest, units.length); end > Math.max(at, covered); end--) {
      const found = synonyms.get(units.slice(at, end).join(joint));
      if (!found) continue;
      terms.push(...found);
      covered = end;
    }
  }
  return terms;
}

/** The legal terms that a folded query's words stand for, and that it does not have itself. */
export function legalTermsOf(query: string, lexicon: Lexicon): string[] {
  const fromChinese = (query.match(HAN_RUN) ?? []).flatMap((run) =>
    termsFor([...run], '', LONGEST.characters, lexicon).filter(hasChinese),
  );
  const fromEnglish = termsFor(stemsOf(query), ' ', LONGEST.words, lexicon);
  // Statutes write their figures out.
  const figures = [...query.matchAll(/(?:^|[^\d.])([1-9]\d?\d?) ?(%|年|个月|日|天|周?岁|倍)/g)].map(
    ([, digits, unit = '']) => {
      const numeral = toChineseNumeral(Number(digits));
      return unit === '%'
        ? `百分之${numeral}`
        : numeral + unit.replace('天', '日').replace(/^岁/, '周岁');
    },
  );
  return [...new Set([...fromChinese, ...fromEnglish, ...figures])].filter(
    (term) => !query.includes(term),
  );
}
