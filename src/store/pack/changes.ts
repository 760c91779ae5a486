import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectAsJson } from '../db/json';
import type { Sql } from '../db/sql';

const KEY = 'content-changes';

export const CHANGE_KINDS = ['new', 'changed', 'repealed'] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

/** It names its text, since what has left the library can no longer be looked up. */
export interface Change {
  kind: ChangeKind;
  /** A whole document, or one article. */
  id: string;
  title: string;
  /** Null for a whole document. */
  label: string | null;
}

export interface Changes {
  from: number;
  to: number;
  list: Change[];
  /** Every article whose text was changed, repealed or removed: where a user's record is affected. */
  articleIds: string[];
}

export type Edition = { version: number; connection: Sql };

interface Source {
  id: string;
  title: string;
  type: string;
}

interface Row {
  id: string;
  label: string;
  text: string;
}

const ROW = { id: 'id', label: 'number_label', text: "text_zh || ifnull(text_en, '')" };

const byId = <Item extends { id: string }>(items: Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));

async function readSources(pack: Sql): Promise<Map<string, Source>> {
  const columns = { id: 'id', title: 'short_title', type: 'type' };
  return byId(await selectAsJson<Source>(pack, columns, 'document ORDER BY position'));
}

async function readRows(pack: Sql, documentId: string): Promise<Map<string, Row>> {
  const from = 'article WHERE document_id = ? ORDER BY position';
  return byId(await selectAsJson<Row>(pack, ROW, from, [documentId]));
}

/** Compares two packs a document at a time, so that neither is ever in memory whole. */
export async function compare(before: Edition, after: Edition): Promise<Changes> {
  const were = await readSources(before.connection);
  const are = await readSources(after.connection);
  const list: Change[] = [];
  const articleIds: string[] = [];

  for (const { id, title } of new Map([...are, ...were]).values()) {
    const [was, is] = [were.get(id), are.get(id)];
    if (!was) {
      list.push({ kind: 'new', id, title, label: null });
      continue;
    }
    const old = await readRows(before.connection, id);
    if (!is || (is.type === 'repealed' && was.type !== 'repealed')) {
      list.push({ kind: 'repealed', id, title, label: null });
      articleIds.push(...old.keys());
      continue;
    }
    const current = await readRows(after.connection, id);
    for (const row of new Map([...current, ...old]).values()) {
      const [oldText, text] = [old.get(row.id)?.text, current.get(row.id)?.text];
      if (oldText === text) continue;
      const kind = oldText === undefined ? 'new' : text === undefined ? 'repealed' : 'changed';
      list.push({ kind, id: row.id, title, label: row.label });
      if (kind !== 'new') articleIds.push(row.id);
    }
  }
  return { from: before.version, to: after.version, list, articleIds };
}

export function saveChanges(changes: Changes): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(changes));
}

/** What the update to this version changed, or null if it replaced no readable pack. */
export async function readChanges(version: number): Promise<Changes | null> {
  const changes = JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null') as Changes | null;
  return changes?.to === version ? changes : null;
}
