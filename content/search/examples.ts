import { foldText, hasChinese } from '../../src/store/law/fold';
import { tokensOf } from '../../src/store/search/ranked/tokens';
import type { Example } from './learnWeights';
import type { RankedRow } from './rankingFields';
import type { Situation } from './situations';

const chineseTokens = (text: string): string[] => tokensOf(foldText(text)).filter(hasChinese);

/** What weights are learnt from: the situations, and each article of the Code as the answer to its own words. */
export function examplesOf(situations: Situation[], rows: RankedRow[]): Example[] {
  const articles = rows.filter(({ documentType, number }) => documentType === 'code' && number);
  const positions = new Map(articles.map(({ id, position }) => [id, position]));
  return [
    ...situations.map(({ subject, answers }) => ({
      tokens: chineseTokens(subject),
      answers: answers.flatMap((id) => positions.get(id) ?? []),
    })),
    ...articles.flatMap(({ position, textZh, hints: { names, words, asks } }) =>
      [textZh, names, words, ...asks.split('\n')]
        .filter(hasChinese)
        .map((text) => ({ tokens: chineseTokens(text), answers: [position] })),
    ),
  ];
}
