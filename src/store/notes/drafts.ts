import AsyncStorage from '@react-native-async-storage/async-storage';
import { idsBeingEdited, tellOtherTabs } from '../db/otherTabs';
import type { Database } from '../db/sql';
import { storedByPrefix } from '../db/user/storedByPrefix';
import { bodyProblem, tagsProblem } from './content';
import type { UserRecord } from './record';
import { saveEdit } from './records';

export interface Edit {
  record: UserRecord;
  /** The versions of the record that this continues. */
  knownVersions: number[];
}

/**
 * Text that is typed but not yet in the database. A closing tab cannot wait for the database's
 * worker, but in a browser this store is localStorage, which is written before the call returns.
 */
export interface Draft extends Edit {
  /** Each editor has its own, so that two tabs on one note do not overwrite each other's. */
  key: string;
}

const PREFIX = 'draft:';

/** For each key with a write under way, the value that must follow it, if there is one. */
const underWay = new Map<string, { next?: string | null; done: Promise<void> }>();

/** Android runs AsyncStorage's calls in any order, so a key has one write under way at a time. */
function store(key: string, value: string | null): Promise<void> {
  const running = underWay.get(key);
  if (running) {
    running.next = value;
    return running.done;
  }
  const write = async (json: string | null): Promise<void> =>
    json === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, json);
  const done = write(value).finally(() => {
    const next = underWay.get(key)?.next;
    underWay.delete(key);
    return next === undefined ? undefined : store(key, next);
  });
  underWay.set(key, { done });
  return done;
}

export function keepDraft({ key, ...edit }: Draft): Promise<void> {
  return store(PREFIX + key, JSON.stringify(edit));
}

export function dropDraft(key: string): Promise<void> {
  return store(PREFIX + key, null);
}

/** The drafts that were left behind. One whose editor is still open is that editor's own. */
export async function listDrafts(): Promise<Draft[]> {
  const [live, stored] = await Promise.all([idsBeingEdited(), storedByPrefix<Edit>(PREFIX)]);
  return stored.filter(([key]) => !live.includes(key)).map(([key, edit]) => ({ ...edit, key }));
}

/** Saves what the last run left unsaved. A draft past a limit waits for the user in Notes. */
export async function recoverDrafts(userData: Database): Promise<void> {
  for (const { key, record, knownVersions } of await listDrafts()) {
    if (bodyProblem(record.body) || tagsProblem(record.tags)) continue;
    await userData.transaction((sql) => saveEdit(sql, record, knownVersions));
    await dropDraft(key);
    tellOtherTabs();
  }
}
