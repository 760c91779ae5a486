import { z } from 'zod';
import { linesAt } from '../../../src/store/law/structure';
import type { Pinpoint } from '../../../src/store/law/types';
import { ContentError } from '../../ContentError';
import { findArticle, type Document, type Library, type Row } from '../library';

/** An article or a part of it that our own data names, found in the pack. */
export interface Provision {
  document: Document;
  article: Row & { number: number };
  pinpoint: Pinpoint;
}

const PROVISION = /^([a-z0-9-]+):([1-9]\d*)(?:\(([1-9]\d*)\))?(?:\(([1-9]\d*)\))?$/;

export const provisionSchema = z
  .string()
  .regex(PROVISION, 'Write a provision as cc-2020:563, cc-2020:563(1) or cc-2020:563(1)(4)');

/** Looks up `cc-2020:563(1)(4)`: article, paragraph, item. `file` is named if it is not there. */
export function findProvision(library: Library, written: string, file: string): Provision {
  const [, documentId = '', number, paragraph, item] = PROVISION.exec(written) ?? [];
  const document = library.get(documentId);
  const article = findArticle(document, Number(number));
  if (!document || !article) throw new ContentError(`${file}: ${written} is not in the pack`);
  if (!paragraph) return { document, article, pinpoint: {} };

  const pinpoint = { paragraph: Number(paragraph), item: item ? Number(item) : undefined };
  if (!linesAt(article.textZh, pinpoint).length) {
    throw new ContentError(`${file}: ${article.id} has no such paragraph or item as ${written}`);
  }
  return { document, article, pinpoint };
}
