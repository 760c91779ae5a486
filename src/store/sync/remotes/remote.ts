import type { Held, Loss } from '../engine/ledger';

export type SyncProblem =
  /** No answer, or a server's own fault. */
  | 'unreachable'
  /** A browser was not let in by the server's cross-origin rules. */
  | 'crossOrigin'
  | 'throttled'
  /** A wrong password. Some servers say the same when they throttle, so it is tried again. */
  | 'refused'
  | 'signedOut'
  | 'popupBlocked'
  | 'otherAccount'
  | 'full'
  | 'redirected'
  | 'notWebDav'
  | 'rejected'
  | 'storage';

export class SyncError extends Error {
  constructor(
    readonly problem: SyncProblem,
    /** How long the server asked to be left alone. */
    readonly retryAfterMs = 0,
    readonly isUnanswered = false,
  ) {
    super(`Sync failed: ${problem}.`);
  }
}

/** An entry as it was found, not yet checked. */
export interface Found {
  data: unknown;
  storedAt: string;
}

/** One step of reading a remote. It is stored together with its cursor. */
export interface Changes {
  found: Found[];
  /** Applied after `found`, so that what has only moved is not taken for lost. */
  loss?: Loss;
  /** What to pass to `pull` so as not to get these again, given which could not be read. */
  cursor: (unreadable: number[]) => string;
}

export interface Pushed {
  /** Those that were stored, each with its new place. */
  sent: Held[];
  /** What the remote holds in place of those that met a conflict. */
  found: Found[];
  /** Keys that the remote was thought to have, and has not. */
  missing: string[];
  cursor?: string;
}

/** What `tidy` may ask of the database. */
export interface Housekeeping {
  mustSweep: boolean;
  countAt(places: string[], most: number): Promise<Map<string, number>>;
  /** Sends again all that is at these places. */
  moveFrom(places: string[]): Promise<void>;
}

/** One round of talking to a store of the user's. Each method may throw a `SyncError`. */
export interface Remote {
  /** True if earlier versions stay beside later ones. */
  keepsHistory: boolean;
  entriesPerPush: number;
  /** Names the account, with no secret in it. */
  account(): Promise<string>;
  pull(cursor: string | null): AsyncGenerator<Changes>;
  push(batch: Held[]): Promise<Pushed>;
  /** Removes what is no longer needed, once all is sent. Gives the cursor if it has changed. */
  tidy?(house: Housekeeping): Promise<string | undefined>;
  /** How many things there this release cannot read, as of the latest cursor. */
  unreadable(): number;
}
