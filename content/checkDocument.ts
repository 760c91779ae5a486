import { publishedText } from '../src/store/law/corrections';
import { ContentError } from './ContentError';
import type { DocumentBody } from './pack/types';

/** Markdown, HTML, an entity, or a character that is invisible or was not decoded. */
const MARKUP = /[*#`<>[\]{}|\\_\u00a0\ufffd\p{Cc}\p{Cf}]|&\w+;|^- /u;

function checkText(id: string, text: string): void {
  for (const line of text.split('\n')) {
    if (!line || line !== line.trim()) throw new ContentError(`${id} has an empty or padded line`);
    const markup = MARKUP.exec(line);
    if (markup) {
      throw new ContentError(
        `${id} has leftover markup, ${JSON.stringify(markup[0])}, in: ${line}`,
      );
    }
  }
}

/** The last gate before a parsed official text enters the pack. */
export function checkDocument({ toc, articles }: DocumentBody, expectedArticles: number): void {
  const count = articles.filter((article) => article.number !== undefined).length;
  if (count !== expectedArticles) {
    throw new ContentError(`Found ${count} articles, but sources.json says ${expectedArticles}`);
  }
  for (const { id, labelZh, labelEn } of toc) {
    checkText(id, labelZh);
    if (labelEn !== undefined) checkText(id, labelEn);
  }
  for (const { id, textZh, textEn, corrections = [] } of articles) {
    checkText(id, textZh);
    if (textEn !== undefined) checkText(id, publishedText(textEn, corrections));
  }
}
