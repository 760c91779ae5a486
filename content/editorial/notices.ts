import { z } from 'zod';
import { linesAt } from '../../src/store/law/structure';
import { ContentError } from '../ContentError';
import type { ParsedDocument } from '../pack/types';
import { readDataFile } from '../readDataFile';

const notice = z.strictObject({ zh: z.string().min(1), en: z.string().min(1) });
const noticesFile = z.strictObject({
  documents: z.record(z.string(), notice.extend({ see: z.string().optional() })),
  provisions: z.array(
    notice.extend({
      on: z.array(z.string()).nonempty(),
      paragraph: z.int().positive().optional(),
      repealed: z.boolean().optional(),
    }),
  ),
  omissions: z.record(z.string(), notice.extend({ lines: z.int().nonnegative() })),
  departures: z.record(z.string(), notice),
});

export type Notices = z.infer<typeof noticesFile>;

export function readNotices(): Notices {
  return readDataFile('notices.yaml', noticesFile);
}

/** A notice that misquotes its article would be worse than none. */
function checkQuotations(article: ParsedDocument['articles'][number], wording: string): void {
  for (const [, words = ''] of wording.matchAll(/“([^”]+)”/g)) {
    if (!article.textZh.includes(words) && !article.textEn?.includes(words)) {
      throw new ContentError(`notices.yaml: ${article.id} does not say “${words}”`);
    }
  }
}

export function withNotices(library: ParsedDocument[], notices: Notices): ParsedDocument[] {
  const checkTargets = (targets: object, ids: string[]): void => {
    const stray = Object.keys(targets).find((id) => !ids.includes(id));
    if (stray) throw new ContentError(`notices.yaml: there is no ${stray}`);
  };
  const pointedTo = Object.values(notices.documents).flatMap(({ see }) =>
    see ? [[see, see]] : [],
  );
  checkTargets(
    { ...notices.documents, ...Object.fromEntries(pointedTo) },
    library.map(({ document }) => document.id),
  );
  const onTranslation = { ...notices.omissions, ...notices.departures };
  const onProvision = Object.fromEntries(
    notices.provisions.flatMap(({ on, ...wording }) => on.map((id) => [id, wording])),
  );
  checkTargets(
    { ...onTranslation, ...onProvision },
    library.flatMap(({ articles }) => articles.map(({ id }) => id)),
  );

  return library.map(({ document, toc, articles }) => ({
    document: {
      ...document,
      noticeZh: notices.documents[document.id]?.zh,
      noticeEn: notices.documents[document.id]?.en,
      noticeSee: notices.documents[document.id]?.see,
    },
    toc,
    articles: articles.map((article) => {
      const found = onTranslation[article.id];
      if (found) checkQuotations(article, found.zh + found.en);
      const own = onProvision[article.id];
      if (own?.paragraph && !linesAt(article.textZh, own).length) {
        throw new ContentError(`notices.yaml: ${article.id} has no paragraph ${own.paragraph}`);
      }
      return {
        ...article,
        notice: own,
        translationNoticeZh: found?.zh,
        translationNoticeEn: found?.en,
      };
    }),
  }));
}
