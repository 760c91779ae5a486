import { z } from 'zod';
import { ContentError } from '../ContentError';
import type { ParsedDocument } from '../pack/types';
import { oneLine, readDataFile } from '../readDataFile';

const CASES_FILE = 'authority/cases.yaml';

const codeArticles = z
  .array(z.int().positive())
  .nonempty()
  .refine((numbers) => new Set(numbers).size === numbers.length, 'lists an article twice');
const standing = {
  code: codeArticles.optional(),
  none: z.enum(['procedure', 'commencement', 'scope', 'other-law', 'superseded']).optional(),
};
const hasOne = ({ code, none }: { code?: unknown; none?: unknown }): boolean => !code !== !none;
const NEEDS_ONE = 'Give either the Code articles (code) or the reason for none (none)';

const provisionsFile = z.record(
  z.string(),
  z
    .strictObject({
      zh: oneLine.optional(),
      en: oneLine,
      transitional: z.boolean().optional(),
      ...standing,
    })
    .refine(hasOne, NEEDS_ONE),
);
const casesFile = z.record(
  z.string(),
  z.strictObject({ title: oneLine, holding: oneLine, ...standing }).refine(hasOne, NEEDS_ONE),
);

export interface Authority {
  /** By row id: every article of an interpretation, and every point of the minutes. */
  provisions: Record<string, z.infer<typeof provisionsFile>[string]>;
  /** By document id. */
  cases: z.infer<typeof casesFile>;
  /** The Code articles that hand over to a provision of another law, by that provision's id. */
  handovers: Record<string, number[]>;
}

function isRead({ type }: { type: string }): boolean {
  return type === 'interpretation' || type === 'minutes';
}

/** Our reading of how the other texts bear on the Code. */
export function readAuthority(documents: { id: string; type: string }[]): Authority {
  const provisions = documents
    .filter(isRead)
    .flatMap(({ id }) =>
      Object.entries(readDataFile(`authority/${id}.yaml`, provisionsFile)).map(
        ([suffix, entry]) => [`${id}:${suffix}`, entry] as const,
      ),
    );
  return {
    provisions: Object.fromEntries(provisions),
    cases: readDataFile(CASES_FILE, casesFile),
    handovers: readDataFile('authority/handovers.yaml', z.record(z.string(), codeArticles)),
  };
}

function withRowHeadings(parsed: ParsedDocument, { provisions }: Authority): ParsedDocument {
  const { id, type } = parsed.document;
  const articles = parsed.articles.map((row) => {
    const entry = provisions[row.id];
    // A reply's answer stands in sections; the minutes' sections only lead into their points.
    const isRule = row.number !== undefined || (type !== 'minutes' && row.id !== `${id}:s0`);
    if (!isRule) return row;
    const heading = row.heading ?? entry?.zh;
    if (!entry || !heading)
      throw new ContentError(`authority/${id}.yaml: ${row.id} is missing, or has no heading`);
    return { ...row, heading, headingEn: entry.en };
  });
  return { ...parsed, articles };
}

function withCaseSummary(parsed: ParsedDocument, { cases }: Authority): ParsedDocument {
  const entry = cases[parsed.document.id];
  if (!entry) throw new ContentError(`${CASES_FILE}: ${parsed.document.id} is missing`);
  return {
    ...parsed,
    document: { ...parsed.document, titleEn: entry.title, holdingEn: entry.holding },
  };
}

/** Adds headings and the cases' English. Each text must have its entry, and each entry a text. */
export function withAuthority(library: ParsedDocument[], authority: Authority): ParsedDocument[] {
  const held = new Set(
    library.flatMap(({ document, articles }) => [document, ...articles]).map(({ id }) => id),
  );
  const { provisions, cases, handovers } = authority;
  const stray = Object.keys({ ...provisions, ...cases, ...handovers }).find((id) => !held.has(id));
  if (stray) throw new ContentError(`content/authority: there is no ${stray}`);

  return library.map((parsed) => {
    if (isRead(parsed.document)) return withRowHeadings(parsed, authority);
    return parsed.document.type === 'case' ? withCaseSummary(parsed, authority) : parsed;
  });
}
