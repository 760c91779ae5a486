import type { Sql } from '../../db/sql';
import { namesOurEdition } from '../../law/citation/edition';
import { isLowerCaseSubject } from '../../law/citation/englishNames';
import { looksLikeLaw, nameKey } from '../../law/citation/names';
import { sourceBefore } from '../../law/citation/sourceBefore';
import {
  readCaseReference,
  readTitleReference,
  readTypedQuery,
  type TypedCase,
  type TypedReference,
} from '../../law/citation/typed';
import { foldText, hasChinese } from '../../law/fold';
import { articleId } from '../../law/ids';
import type { ArticlePreview, Cited, References } from '../types';
import { namedBy, type Catalogue, type HeldDocument, type Named } from './catalogue';
import { abbreviated, looselyNamed, nearest } from './otherNames';
import { foundAt, readOpenings, readPreviews } from './previews';
import { provisionsOf, type Provision } from './provisions';

/** A query's references, and the words that it has besides. */
export type LookedUp = References & { words: string };

export const NO_REFERENCES: LookedUp = { cited: [], omitted: 0, isWhole: false, words: '' };

const MOST_CITED = 40;
/** More than the longest title in English. */
const LONGEST_NAME = 300;
/** Enough of a pasted article to tell it from a law's name, and little enough to survive line breaks. */
const OPENING_WORDS = 12;

const only = (cited: Cited[], isWhole: boolean): LookedUp =>
  cited.length > 0 ? { ...NO_REFERENCES, cited, isWhole } : NO_REFERENCES;

async function lookUpCase(pack: Sql, { number, rest }: TypedCase): Promise<Cited[]> {
  const law = `指导性案例${number}号`;
  const [held] = await pack.all<{ id: string; title: string }>(
    `SELECT id, title_zh AS title FROM document WHERE type = 'case' AND short_title = ?`,
    [law],
  );
  if (!held) return [{ kind: 'not-held', law, nearest: [] }];

  const wanted = nameKey(rest).replace(/^[:·—-]+/, '');
  const sections = await readPreviews(pack, 'document_id', [held.id]);
  const meansWholeCase = !wanted || nameKey(held.title).endsWith(`号:${wanted}`);
  const section = sections.find((row) => meansWholeCase || nameKey(row.numberLabel) === wanted);
  return section ? [await foundAt(pack, section)] : [];
}

/** A query that is a text's name. Only a title as the app cites it opens the text unasked. */
async function lookUpName(pack: Sql, catalogue: Catalogue, query: string): Promise<LookedUp> {
  const title = readTitleReference(query);
  const named = namedBy(title ?? query, catalogue);
  if (!named || named.book) return NO_REFERENCES;
  const openings = await readOpenings(pack, named.documents);
  const cited = await Promise.all(openings.map((opening) => foundAt(pack, opening)));
  return only(cited, title !== null && !named.isSeries);
}

/** A text without numbered articles is offered from its start. */
function idsIn({ documents, book }: Named, numbers: number[]): string[] {
  return numbers
    .filter((number) => !book || (number >= book.first && number <= book.last))
    .flatMap((number) =>
      documents.map(({ id, lastNumber }) => (lastNumber ? articleId(id, number) : `${id}:s1`)),
    );
}

async function lookUpProvision(
  pack: Sql,
  named: Named,
  { numbers, label, parts, isDoubtful }: Provision,
  rivalIds: string[],
): Promise<Cited[]> {
  const ids = [...new Set([...idsIn(named, numbers), ...rivalIds])];
  // The Book does not have that article, so one or the other is a slip.
  if (ids.length === 0 && numbers.length > 0) return [];
  const articles = await readPreviews(pack, 'id', ids);
  const [article] = articles;
  if (!article) {
    const { id, lastNumber } = named.documents[0] as HeldDocument;
    return [{ kind: 'no-such-article', documentId: id, number: label, lastNumber }];
  }
  const isCertain = ids.length === 1 && !named.isSeries && !isDoubtful && article.number !== null;
  return [isCertain ? await foundAt(pack, article, parts) : { kind: 'ambiguous', articles }];
}

interface Lookup {
  pack: Sql;
  catalogue: Catalogue;
  isMarked: boolean;
  /** A part of the folded query as the user wrote it. */
  asTyped: (folded: string) => string;
}

/** Whether a name that the catalogue lacks is some law's. */
function namesOtherLaw(name: string, isMarked: boolean, catalogue: Catalogue): boolean {
  const [, unqualified = name, qualifier = ''] = /^(.+?) ?\((.+)\)$/.exec(name) ?? [];
  if (catalogue.places.isIn(qualifier)) return looksLikeLaw(unqualified, isMarked);
  // 为了民法典 is a phrase that ends in a law we hold, whereas 德国民法典 is another law.
  const [, lead] = /^(.+)民法典$/.exec(name) ?? [];
  if (lead !== undefined) return /[国区省市a-z ]$/.test(lead) || catalogue.places.endsWithOne(lead);
  return looksLikeLaw(name, isMarked) && sourceBefore(name, catalogue).source.type !== 'named';
}

async function lookUpReference(
  { pack, catalogue, isMarked, asTyped }: Lookup,
  { name, edition, place, rival }: TypedReference,
  provisions: Provision[],
): Promise<Cited[]> {
  if (provisions.length === 0 || name.length > LONGEST_NAME) return [];
  const law = asTyped(name).replace(/^《([^《]*)》$|^the /i, '$1');
  const notHeld = async (shown: string): Promise<Cited[]> => [
    { kind: 'not-held', law: shown, nearest: await readOpenings(pack, nearest(name, catalogue)) },
  ];
  // 德国第823条 names no law, but it is none of ours.
  const onlyPlace = name ? isMarked && catalogue.places.isOne(name) && name : place;
  if (onlyPlace) {
    const shown = asTyped(onlyPlace) + (hasChinese(onlyPlace) ? '法' : ' law');
    return [{ kind: 'not-held', law: shown, nearest: [] }];
  }
  const known = namedBy(name, catalogue);
  if (place && (known || looksLikeLaw(name, isMarked)))
    return notHeld(hasChinese(law) ? `${law}（${asTyped(place)}）` : `${law} (${asTyped(place)})`);

  if (catalogue.places.isIn(edition)) return notHeld(law + asTyped(edition));

  const isAbroad = !known && (place !== undefined || catalogue.places.isIn(name));
  // 担保解释 leaves out a part of its subject.
  const guessed = (): HeldDocument[] =>
    isAbroad
      ? []
      : (looselyNamed(name, catalogue) ??
        (isMarked || looksLikeLaw(name, false) ? abbreviated(name, catalogue) : []));
  const documents = known?.documents ?? guessed();
  if (documents.length > 0 && documents.every((held) => namesOurEdition(edition, held) === false)) {
    const note = asTyped(edition);
    const whole = /^ |[)）]$/.test(note) ? law + note : note + law;
    return [{ kind: 'other-edition', law: whole, nearest: await readOpenings(pack, documents) }];
  }

  const rivalNamed = rival && namedBy(rival.name, catalogue);
  const rivalIds = rivalNamed
    ? idsIn(rivalNamed, provisionsOf(rival.members)[0]?.numbers ?? [])
    : [];
  if (documents.length > 0) {
    const named = known ?? { documents, isSeries: true };
    const outcomes = await Promise.all(
      provisions.map((one, at) => lookUpProvision(pack, named, one, at === 0 ? rivalIds : [])),
    );
    const cited = outcomes.flat().filter(({ kind }) => known ?? kind === 'ambiguous');
    if (known ?? cited.length > 0) return cited;
  }
  if (isLowerCaseSubject(law)) return [];
  const isAcronym = isMarked && /^[A-Z]{3,8}$/.test(law) && nameKey(name) !== '';
  return isAcronym || namesOtherLaw(name, isMarked || isAbroad, catalogue) ? notHeld(law) : [];
}

/** Words after a number without a name must be the article's own: in 第20条 刑法 they name a law. */
function areItsWords(
  { textZh, textEn, heading, headingEn }: ArticlePreview,
  words: string,
): boolean {
  // Any text has the letters of Art. 41 OR, which is Swiss.
  if (/^[a-z]{1,3}$/.test(words.trim())) return false;
  const own = foldText([textZh, textEn, heading, headingEn].join('\n'));
  return own.includes(words.trim().slice(0, OPENING_WORDS));
}

/** Each text once, though a judgment may cite an article many times and by several of its parts. */
function withoutRepeats(all: Cited[]): Cited[] {
  const kept = new Map<string, Cited>();
  for (const cited of all) {
    const key = cited.kind === 'found' ? cited.article.id : JSON.stringify(cited);
    const first = kept.get(key);
    if (first?.kind === 'found' && cited.kind === 'found') {
      first.pinpoints.push(...cited.pinpoints);
      first.isPartMissing ||= cited.isPartMissing;
    } else kept.set(key, cited);
  }
  return [...kept.values()];
}

/** What a cleaned query cites. `folded` has the same offsets as `typed`. */
export async function lookUp(
  pack: Sql,
  catalogue: Catalogue,
  typed: string,
  folded: string,
): Promise<LookedUp> {
  const typedCase = readCaseReference(folded);
  if (typedCase) return only(await lookUpCase(pack, typedCase), true);
  // This comes first, since the 1 of 婚姻家庭编解释1 is the document's and not an article's.
  const byName = / \d$/.test(folded) ? NO_REFERENCES : await lookUpName(pack, catalogue, folded);
  if (byName.cited.length > 0) return byName;

  const { references, isMarked, words } = readTypedQuery(folded, catalogue);
  const asTyped = (part: string): string => {
    const start = folded.indexOf(part);
    return start < 0 ? part : typed.slice(start, start + part.length);
  };
  let room = MOST_CITED;
  const outcomes = await Promise.all(
    references.map((reference) => {
      const provisions = provisionsOf(reference.members);
      const listed = provisions.slice(0, Math.max(0, room));
      room -= provisions.length;
      return lookUpReference({ pack, catalogue, isMarked, asTyped }, reference, listed);
    }),
  );

  const unnamed = outcomes.filter((_, at) => !references[at]?.name).flat();
  const last = unnamed.at(-1);
  const isDoubtful = words && !(last?.kind === 'found' && areItsWords(last.article, words));
  const cited = withoutRepeats(
    outcomes.flat().filter((one) => !isDoubtful || !unnamed.includes(one)),
  );
  if (cited.length === 0) return NO_REFERENCES;

  // 民间借贷25 may just as well be words, so their results are shown too.
  const isLaw = ({ name }: TypedReference): boolean =>
    namedBy(name, catalogue) !== undefined ||
    namesOtherLaw(name, true, catalogue) ||
    catalogue.places.isOne(name);
  return { cited, omitted: Math.max(0, -room), isWhole: !words && references.every(isLaw), words };
}
