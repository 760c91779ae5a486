import { ContentError } from '../ContentError';
import { markdownBlocks } from '../markdownBlocks';
import { joinParagraphs } from './joinParagraphs';
import { applyRepairs, repairError, type Repairs } from './repairs';

export interface Translation {
  title: string;
  /** The text before the first article. */
  opening: string;
  /** The divisions in reading order, each with the number of its first article. */
  divisions: { label: string; firstArticle: number }[];
  /** Article 1 is at index 0. */
  articles: string[];
}

export function parseTranslation(markdown: string, repairs: Repairs): Translation {
  const front: string[] = [];
  const divisions: Translation['divisions'] = [];
  const articles: string[][] = [];

  for (const block of markdownBlocks(applyRepairs(markdown, repairs.markdown, 'markdown'))) {
    const text = block.lines.join(' ').replace(/ +/g, ' ');
    const next = articles.length + 1;
    if (block.isHeading) divisions.push({ label: text, firstArticle: next });
    // A citation that wrapped to the start of a line is marked up like an article's marker.
    else if (text === `Article ${next}`) articles.push([]);
    else if (divisions.at(-1)?.firstArticle === next) {
      throw new ContentError(`English text stands between a heading and article ${next}: ${text}`);
    } else (articles.at(-1) ?? front).push(text);
  }

  const stray = Object.keys(repairs.articles).find((number) => Number(number) > articles.length);
  if (stray) throw repairError(`article ${stray}`, `the translation ends at ${articles.length}`);

  const [title = '', ...opening] = front;
  return {
    title,
    opening: joinParagraphs(opening),
    divisions,
    articles: articles.map((blocks, index) => {
      const number = index + 1;
      const text = joinParagraphs(blocks);
      return applyRepairs(text, repairs.articles[number] ?? [], `article ${number}`);
    }),
  };
}
