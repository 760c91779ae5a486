import type { Sql } from '../../db/sql';
import { foldText } from '../../law/fold';
import { nameKey } from '../../law/lawNames';
import { readReferenceList } from '../../law/referenceList';
import type { Catalogue } from './catalogue';
import { lookUp, readOpening } from './lookUp';
import type { ArticlePreview } from '../types';

/** Enough of a pasted article to tell it from a law's name, and little enough to survive line breaks. */
const OPENING_WORDS = 12;

/** Words after a number must be the article's own: in 第20条 刑法 they name another law. */
function isFollowedByItsWords(
  { textZh, textEn, heading, headingEn }: ArticlePreview,
  words: string,
): boolean {
  const own = foldText([textZh, textEn, heading, headingEn].join('\n'));
  return own.includes(words.slice(0, OPENING_WORDS));
}

/**
 * The texts that a folded query names without being one reference: a document by its title or
 * number, the articles in a list, or an article pasted with its text. None is opened unasked.
 */
export async function findOffers(
  pack: Sql,
  catalogue: Catalogue,
  query: string,
): Promise<ArticlePreview[]> {
  const key = nameKey(query);
  const named = key ? catalogue.held.get(key) : undefined;
  if (named && !named.book) {
    return (await Promise.all(named.documents.map(({ id }) => readOpening(pack, id)))).flat();
  }

  const { references = [], words = '' } = readReferenceList(query) ?? {};
  const outcomes = await Promise.all(
    references.map((folded) => lookUp(pack, async () => catalogue, { typed: folded, folded })),
  );
  const found = outcomes.flatMap((outcome) => (outcome.kind === 'found' ? outcome.articles : []));
  const last = found.at(-1);
  if (!last || !isFollowedByItsWords(last, words)) return [];
  return [...new Map(found.map((article) => [article.id, article])).values()];
}
