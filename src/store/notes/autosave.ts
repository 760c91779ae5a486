import type { StorageProblem } from '../db/user/userData';
import { bodyProblem, sameContent, tagsProblem, type Content } from './content';
import { dropDraft, keepDraft, type Draft } from './drafts';
import type { UserRecord } from './record';

/** Counted from the first unsaved keystroke, so that steady typing never puts a save off. */
export const SAVE_DELAY_MS = 400;

export interface AutosaveState {
  /** The record as last stored, or as it will first be stored. */
  record: UserRecord;
  /** What is in the fields, which may be past a limit. */
  typed: Content;
  status: 'new' | 'unsaved' | 'saved';
  failure: StorageProblem | null;
  /** Another tab changed the note meanwhile, so this text went into a new one. */
  forked: boolean;
  /** Rises when `typed` is replaced from outside, and the fields must show it afresh. */
  generation: number;
}

export interface AutosaveStart {
  record: UserRecord;
  isStored: boolean;
  /** What an earlier run left unsaved. */
  draft?: Draft;
}

export type SaveResult = { record: UserRecord } | { problem: StorageProblem };

/** Saves one record as the user types. */
export class Autosave {
  private state: AutosaveState;
  /** Each field's latest value that was within its limit. */
  private savable: Content;
  private knownVersions: number[];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private queue = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(
    start: AutosaveStart,
    private readonly save: (edit: Draft) => Promise<SaveResult>,
  ) {
    const { record, isStored, draft } = start;
    this.savable = record;
    this.knownVersions = draft?.knownVersions ?? [record.updatedAt];
    this.state = {
      record,
      typed: draft?.record ?? record,
      status: draft ? 'unsaved' : isStored ? 'saved' : 'new',
      failure: null,
      forked: false,
      generation: 0,
    };
    this.takeSavable();
  }

  getState = (): AutosaveState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  change(fields: Partial<Content>): void {
    this.update({ typed: { ...this.state.typed, ...fields }, status: 'unsaved' });
    this.takeSavable();
    this.syncDraft();
    this.timer ??= setTimeout(() => void this.flush(), SAVE_DELAY_MS);
  }

  flush = (): Promise<void> => {
    clearTimeout(this.timer);
    this.timer = undefined;
    return (this.queue = this.queue.then(() => this.write()));
  };

  /** Gives up what could not be saved. */
  discard(): void {
    this.show(this.state.record);
    this.syncDraft();
  }

  /** Takes up a change made in another tab, unless there is text here that it would replace. */
  follow(stored: UserRecord): void {
    const { record, status } = this.state;
    if (status !== 'unsaved' && stored.id === record.id && stored.updatedAt > record.updatedAt) {
      this.show(stored);
    }
  }

  private show(record: UserRecord): void {
    this.savable = record;
    this.knownVersions = [record.updatedAt];
    const generation = this.state.generation + 1;
    this.update({ record, typed: record, status: 'saved', failure: null, generation });
  }

  private takeSavable(): void {
    const { body, tags } = this.state.typed;
    this.savable = {
      body: bodyProblem(body) ? this.savable.body : body,
      tags: tagsProblem(tags) ? this.savable.tags : tags,
    };
  }

  private edit({ body, tags }: Content): Draft {
    const updatedAt = Math.max(Date.now(), this.state.record.updatedAt + 1);
    const record = { ...this.state.record, body, tags, updatedAt };
    return { record, knownVersions: this.knownVersions };
  }

  private async write(): Promise<void> {
    if (this.state.status !== 'unsaved') return;

    if (!sameContent(this.savable, this.state.record)) {
      const edit = this.edit(this.savable);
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
      if (forked) ignoreFailure(dropDraft(edit.record.id));
      this.knownVersions = [record.updatedAt];
      this.update({ record, forked: forked || this.state.forked });
      // Tags added in another tab were merged in.
      if (!sameContent(record, edit.record) && sameContent(this.state.typed, edit.record)) {
        this.show(record);
      }
    }
    const isSaved = sameContent(this.state.typed, this.state.record);
    this.update({ status: isSaved ? 'saved' : 'unsaved', failure: null });
    this.syncDraft();
  }

  private syncDraft(): void {
    const { status, typed, record } = this.state;
    ignoreFailure(status === 'unsaved' ? keepDraft(this.edit(typed)) : dropDraft(record.id));
  }

  private update(changes: Partial<AutosaveState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}

/** The draft is only a second net. It is the database's failure that the user must hear of. */
function ignoreFailure(attempt: Promise<void>): void {
  attempt.catch(() => undefined);
}
