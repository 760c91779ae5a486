import { idsBeingEdited, onKeyRemovedInOtherTab, tellOtherTabs } from '../db/otherTabs';
import type { Database } from '../db/sql';
import { aside } from '../db/user/aside';
import { bodyProblem, tagsProblem } from './content';
import type { UserRecord } from './record';
import { saveEdit } from './records';

export interface Edit {
  record: UserRecord;
  /** The versions of the record that this continues. */
  knownVersions: number[];
}

/** Text that is typed but not yet in the database. */
export interface Draft extends Edit {
  /** Each editor has its own, so that two tabs on one note do not overwrite each other's. */
  key: string;
}

const PREFIX = 'draft:';
const drafts = aside<Edit>(PREFIX);

export const keepDraft = ({ key, ...edit }: Draft): Promise<void> => drafts.keep(key, edit);
export const dropDraft = drafts.drop;

/** This may come after the news of the save that made the draft needless, or with no save at all. */
export const onDraftDroppedInOtherTab = (listener: () => void): void =>
  onKeyRemovedInOtherTab(PREFIX, listener);

/** The drafts that were left behind. One whose editor is still open is that editor's own. */
export async function listDrafts(): Promise<Draft[]> {
  const [live, stored] = await Promise.all([idsBeingEdited(), drafts.list()]);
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
