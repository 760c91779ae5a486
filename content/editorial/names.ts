import { z } from 'zod';
import { ContentError } from '../ContentError';
import type { DocumentRow, ParsedDocument } from '../pack/types';
import { readDataFile } from '../readDataFile';

const FILE = 'names.yaml';

const name = z.string().min(1);
const namesFile = z.strictObject({
  subjects: z.record(
    name,
    z.strictObject({
      zh: name,
      en: name,
      articles: z.array(z.tuple([z.int(), z.int()])).default([]),
    }),
  ),
  cases: z.record(name, z.array(z.int())),
  documents: z.record(
    name,
    z.strictObject({
      subject: name,
      short: name,
      en: name.optional(),
      also: z.array(name).optional(),
    }),
  ),
});

export type Names = z.infer<typeof namesFile>;

export function readNames(): Names {
  return readDataFile(FILE, namesFile);
}

export function subjectOfArticle({ subjects }: Names, number: number): string | undefined {
  return Object.keys(subjects).find((id) =>
    subjects[id]?.articles.some(([first, last]) => first <= number && number <= last),
  );
}

function namesById({ cases, documents }: Names): Map<string, Partial<DocumentRow>> {
  const byId = new Map<string, Partial<DocumentRow>>();
  for (const [id, { subject, short, en = short, also }] of Object.entries(documents)) {
    byId.set(id, { subject, shortTitleEn: short, titleEn: en, otherNames: also });
  }
  for (const [subject, numbers] of Object.entries(cases)) {
    for (const number of numbers) {
      byId.set(`guiding-${number}`, { subject, shortTitleEn: `Guiding Case ${number}` });
    }
  }
  return byId;
}

/** A name of two documents would open the wrong one. */
function checkDistinct(documents: DocumentRow[]): void {
  const owners = new Map<string | undefined, string>();
  for (const { id, titleZh, shortTitle, titleEn, shortTitleEn, otherNames = [] } of documents) {
    for (const used of new Set([titleZh, shortTitle, titleEn, shortTitleEn, ...otherNames])) {
      const rival = used && owners.get(used);
      if (rival) throw new ContentError(`${FILE}: ${used} names both ${rival} and ${id}`);
      owners.set(used, id);
    }
  }
}

/** Every document must have an entry, and every entry a document. An official title is kept. */
export function withNames(library: ParsedDocument[], names: Names): ParsedDocument[] {
  const byId = namesById(names);
  const stray = [...byId.keys()].find((id) => !library.some(({ document }) => document.id === id));
  if (stray) throw new ContentError(`${FILE}: there is no ${stray}`);

  const named = library.map(({ document, ...body }) => {
    const ours = byId.get(document.id);
    if (!ours?.subject || !names.subjects[ours.subject]) {
      throw new ContentError(`${FILE}: ${document.id} needs one of the listed subjects`);
    }
    return { ...body, document: { ...ours, ...document } };
  });
  checkDistinct(named.map(({ document }) => document));
  return named;
}
