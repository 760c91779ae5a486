import { nodeHost } from '../src/store/db/host.node';
import { documentIdOf } from '../src/store/law/ids';
import { readArticles } from '../src/store/library/articles';
import { readDocuments } from '../src/store/library/documents';

export const PACK = 'dist/pack.sqlite';
export const openPack = () => nodeHost(PACK).openPack();

/** An article of the built pack, with its document. */
export async function provision(id: string) {
  const pack = await openPack();
  const documents = await readDocuments(pack);
  const article = (await readArticles(pack, [id]))[id];
  return { source: documents.find((source) => source.id === documentIdOf(id)), article };
}
