import { quotation, referenceLine } from '../../../store/law/quotation';
import type { Passage } from '../../../store/law/types';
import { articleOf } from '../rows/rows';
import type { Reader } from '../visit';

/** What a selection puts on the clipboard. An empty passage is a heading, and gives the citation. */
export function quote({ source, text }: Reader, passages: Passage[]): string {
  return passages
    .flatMap(({ articleId, lang, ...span }) => {
      const article = articleOf(text, articleId);
      if (!article) return [];
      return span.start === span.end
        ? referenceLine(source, article, lang)
        : quotation(source, article, lang, span);
    })
    .join('\n\n');
}
