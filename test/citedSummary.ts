import { openSearch } from '../src/store/search/engine';
import { openPack } from './pack';

export const opening = openPack();
const engine = opening.then(openSearch);
export const lookUp = async (query) => (await (await engine).search(query, 'auto')).references;
export const short = ({ id }) => id.replace('cc-2020:', '');

function described({ kind, article, articles, law, number, pinpoints = [] }) {
  const parts = pinpoints.map(({ paragraph, item }) => `(${paragraph})${item ? `[${item}]` : ''}`);
  const ids = article ? [short(article) + parts.join('')] : (articles?.map(short) ?? []);
  return [kind, ...ids, law, number].filter(Boolean).join(' ');
}

/** What a query cites. "… and words" means that results by words follow, and Enter opens nothing. */
export async function summary(query) {
  const { cited, isWhole } = await lookUp(query);
  if (cited.length === 0) return 'none';
  return cited.map(described).join('; ') + (isWhole ? '' : ' and words');
}

export const cases = (table) =>
  Object.entries(table).flatMap(([expected, queries]) => queries.map((query) => [query, expected]));
