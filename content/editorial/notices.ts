import { z } from 'zod';
import { ContentError } from '../ContentError';
import type { ParsedDocument } from '../pack/types';
import { readDataFile } from '../readDataFile';

const notice = z.strictObject({ zh: z.string().min(1), en: z.string().min(1) });
const noticesFile = z.strictObject({
  documents: z.record(z.string(), notice),
  omissions: z.record(z.string(), notice.extend({ lines: z.int().nonnegative() })),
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
  checkTargets(
    notices.documents,
    library.map(({ document }) => document.id),
  );
  checkTargets(
    notices.omissions,
    library.flatMap(({ articles }) => articles.map(({ id }) => id)),
  );

  return library.map(({ document, toc, articles }) => ({
    document: {
      ...document,
      noticeZh: notices.documents[document.id]?.zh,
      noticeEn: notices.documents[document.id]?.en,
    },
    toc,
    articles: articles.map((article) => ({
      ...article,
      omissionZh: notices.omissions[article.id]?.zh,
      omissionEn: notices.omissions[article.id]?.en,
    })),
  }));
}
