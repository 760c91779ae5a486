import type { Sql } from '../src/store/db/sql';
import { utterancesOf, type Utterance } from '../src/store/law/spoken';
import type { Language } from '../src/store/law/types';
import { readDocumentArticles } from '../src/store/library/articles';
import { readDocuments } from '../src/store/library/documents';

export interface Wanted extends Utterance {
  documentId: string;
  articleId: string;
}

/** All that is said in `ranges`: each is `all`, a document's id, `id:7` or `id:7-20`. */
export async function select(
  pack: Sql,
  ranges: string[],
  languages: Language[],
): Promise<Wanted[]> {
  const documents = await readDocuments(pack);
  const wanted: Wanted[] = [];
  for (const range of ranges) {
    const [, id, first, last = first] = /^([^:]+)(?::(\d+)(?:-(\d+))?)?$/.exec(range) ?? [];
    const before = wanted.length;
    for (const source of documents.filter((held) => range === 'all' || held.id === id)) {
      for (const article of await readDocumentArticles(pack, source.id)) {
        const number = article.number ?? NaN;
        if (first && !(number >= Number(first) && number <= Number(last))) continue;
        const said = languages.flatMap((lang) =>
          utterancesOf(article, lang, source.type === 'repealed'),
        );
        wanted.push(
          ...said.map((one) => ({ ...one, documentId: source.id, articleId: article.id })),
        );
      }
    }
    if (wanted.length === before) {
      throw new Error(`The pack has no text in ${languages.join(' or ')} at "${range}".`);
    }
  }
  return wanted;
}
