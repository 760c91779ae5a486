import { documentIdOf } from '../../src/store/law/ids';
import type { Unlinked } from './citations';
import type { Library } from './library';

const SENTENCE_END = /[。\n]|\. /;

function sentenceOf({ articleId, lang, start, end }: Unlinked, library: Library): string {
  const row = library.get(documentIdOf(articleId))?.rows.find(({ id }) => id === articleId);
  const text = (lang === 'zh' ? row?.textZh : row?.textEn) ?? '';
  const before = text.slice(0, start).split(SENTENCE_END).at(-1);
  const after = text.slice(end).split(SENTENCE_END, 1)[0];
  return `${before}⟦${text.slice(start, end)}⟧${after}`;
}

/** A line for each reference left plain, grouped by reason: reason, row and sentence. */
export function unlinkedReport(unlinked: Unlinked[], library: Library): string {
  return unlinked
    .toSorted((a, b) => a.reason.localeCompare(b.reason, 'en'))
    .map((entry) => `${entry.reason}\t${entry.articleId}\t${sentenceOf(entry, library)}\n`)
    .join('');
}
