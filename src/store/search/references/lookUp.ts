import type { Sql } from '../../db/sql';
import { articleId } from '../../law/ids';
import { looksLikeLaw, mayAbbreviate, nameKey } from '../../law/lawNames';
import { lineUnits, linesAt } from '../../law/structure';
import {
  readCaseReference,
  readReferences,
  readTitleReference,
  type TypedCase,
  type TypedReference,
} from '../../law/typedReference';
import type { Pinpoint } from '../../law/types';
import { LABEL_COLUMNS } from '../rows/articleLabel';
import type { Catalogue, HeldDocument } from './catalogue';
import type { ArticlePreview, LookUpOutcome } from '../types';

/** A cleaned query, and its folded form with the same offsets. */
export interface ReferenceQuery {
  typed: string;
  folded: string;
}

interface Target {
  text: HeldDocument;
  number: number;
  pinpoint: Pinpoint;
  isCertain: boolean;
}

const NONE: LookUpOutcome = { kind: 'none' };

async function readPreviews(pack: Sql, where: string, value: string): Promise<ArticlePreview[]> {
  const rows = await pack.all<ArticlePreview>(
    `SELECT ${LABEL_COLUMNS}, text_zh AS textZh, text_en AS textEn
     FROM article JOIN document ON document.id = document_id
     WHERE ${where} ORDER BY article.position`,
    [value],
  );
  // A binding's rows may have a prototype of their own, or none.
  return rows.map((row) => ({ ...row }));
}

/** A document's first row. */
export function readOpening(pack: Sql, documentId: string): Promise<ArticlePreview[]> {
  const firstRow = 'article.position = (SELECT min(position) FROM article WHERE document_id = ?)';
  return readPreviews(pack, firstRow, documentId);
}

function foundAt(article: ArticlePreview, typed: Pinpoint): LookUpOutcome {
  const found = { kind: 'found', articles: [article] } satisfies LookUpOutcome;
  if (Object.keys(typed).length === 0) return found;
  const [line] = linesAt(article.textZh, typed);
  const unit = line === undefined ? undefined : lineUnits(article.textZh)[line];
  return unit
    ? { ...found, pinpoint: { paragraph: unit.paragraph, ...typed } }
    : { ...found, missingPinpoint: typed };
}

async function lookUpCase(pack: Sql, { number, rest }: TypedCase): Promise<LookUpOutcome> {
  const law = `指导性案例${number}号`;
  const [held] = await pack.all<{ id: string; title: string }>(
    `SELECT id, title_zh AS title FROM document WHERE type = 'case' AND short_title = ?`,
    [law],
  );
  if (!held) return { kind: 'not-held', law };

  const wanted = nameKey(rest).replace(/^[:·—-]+/, '');
  const sections = await readPreviews(pack, 'document_id = ?', held.id);
  const meansWholeCase = !wanted || nameKey(held.title).endsWith(`号:${wanted}`);
  const section = sections.find((row) => meansWholeCase || nameKey(row.numberLabel) === wanted);
  return section ? foundAt(section, {}) : NONE;
}

async function lookUpTitle(pack: Sql, title: string, { held }: Catalogue): Promise<LookUpOutcome> {
  const named = nameKey(title) ? held.get(nameKey(title)) : undefined;
  const text = named?.isSeries || named?.book ? undefined : named?.documents[0];
  if (!text) return NONE;
  const [article] = await readOpening(pack, text.id);
  return article ? foundAt(article, {}) : NONE;
}

function targetsOf({ name, numbers, pinpoint }: TypedReference, { held }: Catalogue): Target[] {
  const key = nameKey(name);
  // A name such as 最高人民法院 has an empty key, but it does not mean the Code.
  const named = name && !key ? undefined : held.get(key);
  if (!named) return [];
  const { documents, isSeries, book } = named;
  return documents.flatMap((text) =>
    numbers
      .filter((number) => !book || (number >= book.first && number <= book.last))
      .map((number) => ({ text, number, pinpoint, isCertain: !isSeries })),
  );
}

function guessedTargetsOf(
  { name, numbers, pinpoint }: TypedReference,
  { held }: Catalogue,
): Target[] {
  return [...held]
    .filter(([key, { book }]) => !book && mayAbbreviate(name, key))
    .flatMap(([, { documents }]) => documents)
    .flatMap((text) =>
      numbers
        .filter((number) => number > 0 && number <= text.lastNumber)
        .map((number) => ({ text, number, pinpoint, isCertain: false })),
    );
}

async function lookUpTargets(pack: Sql, first: Target, all: Target[]): Promise<LookUpOutcome> {
  // A text without numbered articles is offered from its start.
  const ids = all.map(({ text, number }) =>
    text.lastNumber ? articleId(text.id, number) : `${text.id}:s1`,
  );
  const articles = await readPreviews(
    pack,
    'article.id IN (SELECT value FROM json_each(?))',
    JSON.stringify(ids),
  );
  const [article] = articles;
  if (!article) {
    const { shortTitle, lastNumber } = first.text;
    return { kind: 'no-such-article', documentTitle: shortTitle, number: first.number, lastNumber };
  }
  const isCertain = all.length === 1 && first.isCertain && article.number !== null;
  return isCertain ? foundAt(article, first.pinpoint) : { kind: 'ambiguous', articles };
}

/** 违反民法典 is a phrase that ends in a law we hold, whereas 德国民法典 is another law. */
function endsInHeldName(key: string, { held }: Catalogue): boolean {
  return [...held.keys()].some(
    (name) =>
      name && key.endsWith(name) && /[^国本士湾区门省市a-z]$/.test(key.slice(0, -name.length)),
  );
}

function lookUpOtherLaw(
  readings: TypedReference[],
  catalogue: Catalogue,
  query: ReferenceQuery,
): LookUpOutcome {
  for (const { name, isMarked } of readings) {
    const key = nameKey(name);
    const repealed = catalogue.repealed.get(key);
    if (repealed) return { kind: 'repealed', law: repealed };
    if (catalogue.held.has(key) || endsInHeldName(key, catalogue)) return NONE;
    if (looksLikeLaw(name, isMarked)) {
      const start = query.folded.indexOf(name);
      const law = query.typed.slice(start, start + name.length);
      return { kind: 'not-held', law: law.replace(/^《([^《]*)》$|^the /i, '$1') };
    }
  }
  return NONE;
}

export async function lookUp(
  pack: Sql,
  loadCatalogue: () => Promise<Catalogue>,
  query: ReferenceQuery,
): Promise<LookUpOutcome> {
  const typedCase = readCaseReference(query.folded);
  if (typedCase) return lookUpCase(pack, typedCase);

  const title = readTitleReference(query.folded);
  if (title) return lookUpTitle(pack, title, await loadCatalogue());

  const readings = readReferences(query.folded);
  if (readings.length === 0) return NONE;
  const catalogue = await loadCatalogue();
  // The 1 of 婚姻家庭编解释1 is the document's, not an article's.
  const isBareTitle = /\D[1-9]$/.test(query.folded) && !/ .$/.test(query.folded);
  if (isBareTitle && catalogue.held.has(nameKey(query.folded))) return NONE;

  const named = readings.flatMap((reading) => targetsOf(reading, catalogue));
  const targets =
    named.length > 0 ? named : readings.flatMap((reading) => guessedTargetsOf(reading, catalogue));
  const [first] = targets;
  return first ? lookUpTargets(pack, first, targets) : lookUpOtherLaw(readings, catalogue, query);
}
