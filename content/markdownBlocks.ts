import MarkdownIt from 'markdown-it';
import { ContentError } from './ContentError';

/** A paragraph or heading, without markup. Its hard-wrapped lines stay apart. */
export interface Block {
  isHeading: boolean;
  lines: string[];
}

const FRONT_MATTER = /^---\n.*?\n---\n/s;
const STYLE_SHEET = /^<style>.*<\/style>\s*$/s;
/** Tokens that carry no text of their own. Any other, such as a numbered list, would lose some. */
const WRAPPER = /^(hr|(paragraph|heading|blockquote|bullet_list|list_item|strong)_(open|close))$/;

const markdown = new MarkdownIt({ html: true });

/** The text of a Markdown source file in reading order, whatever lists or quotes it is nested in. */
export function markdownBlocks(source: string): Block[] {
  const tokens = markdown.parse(source.replace(FRONT_MATTER, ''), {});
  return tokens.flatMap((token, index) => {
    if (WRAPPER.test(token.type) || STYLE_SHEET.test(token.content)) return [];
    if (token.type !== 'inline') throw unexpected(token.type, token.content);

    const children = token.children ?? [];
    // A paragraph that is one link is the hosting site's navigation.
    if (children[0]?.type === 'link_open' && children[2] === children.at(-1)) return [];

    const pieces = children.map(({ type, content }) => {
      if (type === 'softbreak' || type === 'hardbreak') return '\n';
      if (type === 'text' || WRAPPER.test(type)) return content;
      throw unexpected(type, token.content);
    });
    return {
      isHeading: tokens[index - 1]?.type === 'heading_open',
      lines: pieces
        .join('')
        .split('\n')
        .map((line) => line.trim()),
    };
  });
}

function unexpected(type: string, content: string): ContentError {
  return new ContentError(`Unexpected Markdown (${type}): ${content.slice(0, 60)}`);
}
