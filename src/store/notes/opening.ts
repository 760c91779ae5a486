import type { Services } from '../api';
import { textIn, type QuotedDocument } from '../law/quotation';
import type { Language } from '../law/types';
import { readArticles, type Article } from '../library/articles';
import type { AutosaveStart } from './autosave';
import { listDrafts } from './drafts';
import { newRecord, type UserRecord } from './record';
import { readStored } from './records';

/** The record to edit and, for one that is not stored yet, the text that it is on. */
export interface EditorAddress {
  id: string;
  article?: string;
  lang?: Language;
  start?: number;
  end?: number;
}

function noteAt(address: EditorAddress, source: QuotedDocument, article: Article): UserRecord {
  const { start = 0, end = 0 } = address;
  const lang = address.lang === 'en' && article.textEn ? 'en' : 'zh';
  const isSpan = start < end && end <= textIn(lang, article).length;
  // It takes a fresh id, since an address may hold any.
  return newRecord('note', source, article, lang, isSpan ? { start, end } : undefined);
}

/**
 * What an editor starts from. If the database cannot be read this fails, unless a draft has the
 * text: an empty editor would pass for a note that has lost its words.
 */
export async function readEditorStart(
  { pack, userData }: Services,
  address: EditorAddress,
  source: QuotedDocument | undefined,
): Promise<AutosaveStart | undefined> {
  const drafting = listDrafts().then(
    (drafts) => drafts.find(({ record }) => record.id === address.id),
    () => undefined,
  );
  const stored = await readStored(userData, address.id).catch(async (error: unknown) => {
    if (!(await drafting)) throw error;
  });
  const draft = await drafting;
  if (stored)
    return { record: stored.record, status: stored.isDeleted ? 'deleted' : 'saved', draft };
  if (draft) return { record: { ...draft.record, body: '', tags: [] }, status: 'new', draft };

  if (!address.article || !source) return undefined;
  const article = (await readArticles(pack, [address.article]))[address.article];
  return article && { record: noteAt(address, source, article), status: 'new' };
}
