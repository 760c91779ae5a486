const SENTENCE_END = /[.:]”?$/;
const ITEM_END = /[.:;,]$|\b(and|or)$/;
const ITEM_START = /^\(\d+\)/;
const SPACE_BEFORE_PUNCTUATION = / (?=[.,;:])/g;

function isRealBreak(before: string, after: string): boolean {
  if (ITEM_START.test(after)) return ITEM_END.test(before);
  return SENTENCE_END.test(before) && /^[A-Z“]/.test(after);
}

/**
 * Sets an article one paragraph or item a line. The PDF's blocks also end in mid-sentence, so a
 * break counts only between sentences or before an item.
 */
export function joinParagraphs(blocks: string[]): string {
  return blocks
    .reduce((text, block) => text + (isRealBreak(text, block) ? '\n' : ' ') + block, '')
    .replace(SPACE_BEFORE_PUNCTUATION, '')
    .trim();
}
