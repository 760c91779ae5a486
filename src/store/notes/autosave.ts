import type { StorageProblem } from '../db/user/userData';
import {
  bodyProblem,
  formatTags,
  isBlank,
  isErasure,
  sameContent,
  tagsProblem,
  type Content,
} from './content';
import { dropDraft, keepDraft, type Draft, type Edit } from './drafts';
import { newRecordId, type UserRecord } from './record';
import type { StoredRecord } from './records';

/** Counted from the first unsaved keystroke, so that steady typing never puts a save off. */
export const SAVE_DELAY_MS = 400;

const BLANK: Content = { body: '', tags: [] };

export interface AutosaveState {
  /** The record as last stored, or as it will first be stored. */
  record: UserRecord;
  /** What is in the fields, which may be past a limit. */
  typed: Content;
  /**
   * `emptied`: the note keeps its text until the editor closes, so that Undo can bring it back.
   * `deleted`: that was done elsewhere, and an edit or `keep` reverses it.
   */
  status: 'new' | 'unsaved' | 'saved' | 'emptied' | 'deleted';
  failure: StorageProblem | null;
  /** Another tab changed the note meanwhile, so this text went into a new one. */
  forked: boolean;
  /** Text typed here has been replaced by a later edit from elsewhere. */
  replaced: boolean;
  /** Each rises when that field of `typed` is replaced from outside, and must be shown afresh. */
  generations: Record<keyof Content, number>;
}

export interface AutosaveStart {
  record: UserRecord;
  status: 'new' | 'saved' | 'deleted';
  /** What an earlier run left unsaved. */
  draft?: Draft;
}

export type SaveResult = { record: UserRecord } | { problem: StorageProblem };

/** Saves one record as the user types. */
export class Autosave {
  readonly draftKey: string;
  private state: AutosaveState;
  /** What `discard` returns to. */
  private opened: Content;
  /** Each field's latest value that was within its limit. */
  private withinLimits: Content;
  /** Each field before the user began to erase it. */
  private unerased: Content;
  private isDeleted: boolean;
  private knownVersions: number[];
  /** Every version that has been in the fields. A clock may be wrong, so later is not greater. */
  private readonly shownVersions = new Set<number>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private queue = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(
    { record, status, draft }: AutosaveStart,
    private readonly save: (edit: Edit) => Promise<SaveResult>,
  ) {
    this.draftKey = draft?.key ?? newRecordId();
    this.opened = this.withinLimits = this.unerased = record;
    this.isDeleted = status === 'deleted';
    this.knownVersions = draft?.knownVersions ?? [record.updatedAt];
    this.state = {
      record,
      typed: draft?.record ?? record,
      status: draft ? 'unsaved' : status,
      failure: null,
      forked: false,
      replaced: false,
      generations: { body: 0, tags: 0 },
    };
    this.shownVersions.add(record.updatedAt);
    this.takeTyped();
  }

  getState = (): AutosaveState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  change(fields: Partial<Content>): void {
    this.update({ typed: { ...this.state.typed, ...fields }, status: 'unsaved' });
    this.takeTyped();
    this.syncDraft();
    this.timer ??= setTimeout(() => void this.flush(), SAVE_DELAY_MS);
  }

  flush = (): Promise<void> => {
    clearTimeout(this.timer);
    this.timer = undefined;
    return (this.queue = this.queue.then(() => this.write()));
  };

  /** Stores `content`, whatever the fields hold, and though the record was deleted. */
  keep({ body, tags }: Content): Promise<void> {
    this.change({ body, tags });
    return this.flush();
  }

  /** Returns to the record as it was when the editor opened. Gives what was saved since, if any. */
  async discard(): Promise<Content | undefined> {
    await this.queue;
    const { record } = this.state;
    await this.keep(this.opened);
    // What is stored cannot be changed, so only what is not can be given up.
    if (this.state.failure) this.show(record, this.isDeleted);
    this.syncDraft();
    return sameContent(record, this.state.record) ? undefined : record;
  }

  /** Takes up a change made in another tab, unless there is text here that it would replace. */
  follow({ record: stored, isDeleted }: StoredRecord): void {
    const { record, status } = this.state;
    if (status === 'unsaved' || stored.id !== record.id) return;
    if (!this.shownVersions.has(stored.updatedAt)) {
      if (record.body !== this.opened.body && record.body !== stored.body)
        this.update({ replaced: true });
      this.opened = stored;
      this.show(stored, isDeleted);
    } else if (stored.updatedAt === record.updatedAt && isDeleted !== this.isDeleted) {
      this.show(record, isDeleted);
    }
  }

  private show(record: UserRecord, isDeleted: boolean): void {
    this.withinLimits = this.unerased = record;
    this.isDeleted = isDeleted;
    this.knownVersions = [record.updatedAt];
    const status = isDeleted ? 'deleted' : 'saved';
    const { typed, generations: before } = this.state;
    const generations = {
      body: before.body + Number(typed.body !== record.body),
      tags: before.tags + Number(formatTags(typed.tags) !== formatTags(record.tags)),
    };
    this.update({ record, typed: record, status, failure: null, generations });
  }

  private takeTyped(): void {
    const { typed } = this.state;
    const before = this.withinLimits;
    const body = bodyProblem(typed.body) ? before.body : typed.body;
    const tags = tagsProblem(typed.tags) ? before.tags : typed.tags;
    this.withinLimits = { body, tags };
    this.unerased = {
      body: !body.trim() || isErasure(before.body, body) ? this.unerased.body : body,
      tags: isErasure(formatTags(before.tags), formatTags(tags)) ? this.unerased.tags : tags,
    };
  }

  private isBlankNote(content: Content): boolean {
    return this.state.record.kind === 'note' && isBlank(content);
  }

  /** A blank note is never stored: it would be a blank row, and a tombstone with no text. */
  private savable(): Content {
    return this.isBlankNote(this.withinLimits) ? this.unerased : this.withinLimits;
  }

  private edit({ body, tags }: Content): Edit {
    let updatedAt = Date.now();
    while (this.shownVersions.has(updatedAt)) updatedAt++;
    const record = { ...this.state.record, body, tags, updatedAt };
    return { record, knownVersions: this.knownVersions };
  }

  private async write(): Promise<void> {
    if (this.state.status !== 'unsaved') return;

    const savable = this.savable();
    if (this.isDeleted || !sameContent(savable, this.state.record)) {
      const edit = this.edit(savable);
      // If the tab closes during this write, the draft must know the version as its own.
      this.knownVersions = [...this.knownVersions, edit.record.updatedAt];
      this.syncDraft();
      const result = await this.save(edit);
      if ('problem' in result) {
        this.knownVersions = edit.knownVersions;
        return this.update({ failure: result.problem });
      }

      const { record } = result;
      const forked = record.id !== edit.record.id;
      if (forked) this.opened = BLANK;
      this.isDeleted = false;
      this.knownVersions = [record.updatedAt];
      this.update({ record, forked: forked || this.state.forked });
      // Tags added in another tab were merged in.
      if (!sameContent(record, edit.record) && sameContent(this.state.typed, edit.record)) {
        this.show(record, false);
      }
    }
    this.update({ status: this.statusAfterWrite(), failure: null });
    this.syncDraft();
  }

  private statusAfterWrite(): AutosaveState['status'] {
    const { typed, record } = this.state;
    if (!this.isBlankNote(typed)) return sameContent(typed, record) ? 'saved' : 'unsaved';
    if (!sameContent(this.unerased, record)) return 'unsaved';
    return isBlank(record) ? 'new' : 'emptied';
  }

  private syncDraft(): void {
    const { status, typed } = this.state;
    const content = this.isBlankNote(typed) ? this.unerased : typed;
    const key = this.draftKey;
    const isKept = status === 'unsaved' && !this.isBlankNote(content);
    // The draft is only a second net. It is the database's failure that the user must hear of.
    (isKept ? keepDraft({ ...this.edit(content), key }) : dropDraft(key)).catch(() => undefined);
  }

  private update(changes: Partial<AutosaveState>): void {
    this.state = { ...this.state, ...changes };
    this.shownVersions.add(this.state.record.updatedAt);
    this.listeners.forEach((listener) => listener());
  }
}
