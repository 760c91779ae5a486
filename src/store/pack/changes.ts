import { selectAsJson } from '../db/json';
import { sharedValue } from '../db/sharedValue';
import type { Sql } from '../db/sql';
import type { Catalogue, LawDocument } from '../library/documents';

const lastChanges = sharedValue<Changes>('content-changes');

export const CHANGE_KINDS = ['new', 'changed', 'repealed'] as const;

interface ArticleName {
  number: number | null;
  numberLabel: string;
  labelEn: string | null;
}

export interface Change {
  kind: (typeof CHANGE_KINDS)[number];
  /** A whole document, or one article. */
  id: string;
  article?: ArticleName;
  /** For a text that has left the library: its document's name, which may be gone too. */
  goneFrom?: Pick<LawDocument, 'type' | 'shortTitle' | 'shortTitleEn'>;
}

export interface Changes {
  from: number;
  to: number;
  list: Change[];
  /** Every article that was changed, repealed or removed: where a user's record is affected. */
  articleIds: string[];
}

interface Edition {
  version: number;
  connection: Sql;
  catalogue: Catalogue;
}

interface Row extends ArticleName {
  id: string;
  /** All that a reader relies on: both texts, and any notice of its status. */
  words: string;
  isRepealed: 0 | 1;
}

const ROW_COLUMNS: Record<keyof Row, string> = {
  id: 'id',
  number: 'number',
  numberLabel: 'number_label',
  labelEn: 'label_en',
  words: "text_zh || ifnull(text_en, '') || ifnull(notice ->> 'zh', '')",
  isRepealed: "ifnull(notice ->> 'repealed' AND notice ->> 'paragraph' IS NULL, 0)",
};

const byId = <Item extends { id: string }>(items: Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));

async function readRows({ connection }: Edition, documentId: string): Promise<Map<string, Row>> {
  const from = 'article WHERE document_id = ? ORDER BY position';
  return byId(await selectAsJson<Row>(connection, ROW_COLUMNS, from, [documentId]));
}

function kindOf(was: Row | undefined, is: Row | undefined): Change['kind'] | null {
  if (!was) return 'new';
  if (!is || is.isRepealed > was.isRepealed) return 'repealed';
  return is.words === was.words ? null : 'changed';
}

/** Compares two packs a document at a time, so that neither is ever in memory whole. */
async function compare(before: Edition, after: Edition): Promise<Changes> {
  const [were, are] = [byId(before.catalogue.documents), byId(after.catalogue.documents)];
  const list: Change[] = [];
  const articleIds: string[] = [];

  for (const id of new Set([...are.keys(), ...were.keys()])) {
    const [was, is] = [were.get(id), are.get(id)];
    if (!was) {
      list.push({ kind: 'new', id });
      continue;
    }
    const goneFrom = { type: was.type, shortTitle: was.shortTitle, shortTitleEn: was.shortTitleEn };
    const old = await readRows(before, id);
    if (!is || (is.type === 'repealed' && was.type !== 'repealed')) {
      list.push({ kind: 'repealed', id, ...(!is && { goneFrom }) });
      articleIds.push(...old.keys());
      continue;
    }
    if (is.noticeZh !== was.noticeZh) list.push({ kind: 'changed', id });

    const current = await readRows(after, id);
    for (const { id, number, numberLabel, labelEn } of new Map([...current, ...old]).values()) {
      const kind = kindOf(old.get(id), current.get(id));
      if (!kind) continue;
      const article = { number, numberLabel, labelEn };
      list.push({ kind, id, article, ...(!current.has(id) && { goneFrom }) });
      if (kind !== 'new') articleIds.push(id);
    }
  }
  return { from: before.version, to: after.version, list, articleIds };
}

/** The report is a courtesy: the law is updated whether or not it can be made. */
export async function recordChanges(before: Edition, after: Edition): Promise<void> {
  await compare(before, after)
    .then(lastChanges.write)
    .catch(() => undefined);
}

/** What the update to this version changed, or null if it replaced no readable pack. */
export async function readChanges(version: number): Promise<Changes | null> {
  const changes = await lastChanges.read();
  return changes?.to === version ? changes : null;
}
