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
});

export type Notices = z.infer<typeof noticesFile>;

export function readNotices(): Notices {
  return readDataFile('notices.yaml', noticesFile);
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
  // A row holds one notice, and the later would silently take the earlier's place.
  const noticed = notices.provisions.flatMap(({ on }) => on);
  const twice = noticed.find((id, at) => noticed.indexOf(id) < at);
  if (twice) throw new ContentError(`notices.yaml: ${twice} has two notices`);
  const onProvision = Object.fromEntries(
    notices.provisions.flatMap(({ on, ...wording }) => on.map((id) => [id, wording])),
  );
  checkTargets(
    onProvision,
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
      const own = onProvision[article.id];
      if (own?.paragraph && !linesAt(article.textZh, own).length) {
        throw new ContentError(`notices.yaml: ${article.id} has no paragraph ${own.paragraph}`);
      }
      return { ...article, notice: own };
    }),
  }));
}
