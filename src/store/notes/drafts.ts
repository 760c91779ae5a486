import AsyncStorage from '@react-native-async-storage/async-storage';
import { idsBeingEdited, tellOtherTabs } from '../db/otherTabs';
import type { Database } from '../db/sql';
import { storedByPrefix } from '../db/user/storedByPrefix';
import { bodyProblem, tagsProblem } from './content';
import type { UserRecord } from './record';
import { saveEdit } from './records';

/**
 * Text that is typed but not yet in the database. A closing tab cannot wait for the database's
 * worker, but in a browser this store is localStorage, which is written before the call returns.
 */
export interface Draft {
  record: UserRecord;
  /** The versions of the record that this draft continues. */
  knownVersions: number[];
}

const PREFIX = 'draft:';

export function keepDraft(draft: Draft): Promise<void> {
  return AsyncStorage.setItem(PREFIX + draft.record.id, JSON.stringify(draft));
}

export function dropDraft(recordId: string): Promise<void> {
  return AsyncStorage.removeItem(PREFIX + recordId);
}

/** The drafts that were left behind. One whose editor is open in another tab is that tab's own. */
export async function listDrafts(): Promise<Draft[]> {
  const live = await idsBeingEdited();
  const stored = await storedByPrefix<Draft>(PREFIX);
  return stored.filter(([id]) => !live.includes(id)).map(([, draft]) => draft);
}

/** Saves what the last run left unsaved. A draft past a limit waits for the user in Notes. */
export async function recoverDrafts(userData: Database): Promise<void> {
  for (const { record, knownVersions } of await listDrafts()) {
    if (bodyProblem(record.body) || tagsProblem(record.tags)) continue;
    await userData.transaction((sql) => saveEdit(sql, record, knownVersions));
    await dropDraft(record.id);
    tellOtherTabs();
  }
}
