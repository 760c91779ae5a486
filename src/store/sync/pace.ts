import { sharedValue } from '../db/sharedValue';
import type { SyncProblem } from './remotes/remote';

/**
 * Some servers allow 600 requests in 30 minutes, for all devices together, and a cycle makes up to
 * three. So cycles come at most every 20 seconds, after a first few.
 */
const GAP_MS = 20_000;
const BURST = 6;
/** With the gap, short enough that an idle device shows a change within a minute. */
const IDLE_MS = 30_000;
const LONGEST_BACKOFF_MS = 10 * 60_000;
const LONGEST_RETRY_AFTER_MS = 24 * 60 * 60_000;

/** How syncing has gone. Tabs share it, and it outlasts a restart, so neither adds requests. */
export interface Pace {
  triedAt: number;
  /** When the allowance has room for another cycle. */
  roomAt: number;
  /** When the server said to come back. */
  retryAt: number;
  failures: number;
  lastSyncAt: number | null;
  problem: SyncProblem | null;
  unreadable: number;
}

export const FRESH_PACE: Pace = {
  triedAt: 0,
  roomAt: 0,
  retryAt: 0,
  failures: 0,
  lastSyncAt: null,
  problem: null,
  unreadable: 0,
};

/** `soon` follows a write or a return to the app, and `now` is the user's own wish. */
export type Urgency = 'idle' | 'soon' | 'now';

export function waitBefore(pace: Pace, urgency: Urgency, now: number): number {
  // The clock has been set back, so no time here means anything.
  if (pace.triedAt > now) return 0;
  const backoff = pace.failures && Math.min(LONGEST_BACKOFF_MS, 5_000 * 2 ** (pace.failures - 1));
  // Being offline costs the server nothing, and a change should follow within a minute of its end.
  const calmAt =
    pace.triedAt + (pace.problem === 'unreachable' ? Math.min(backoff, IDLE_MS) : backoff);
  const dueAt = {
    now: 0,
    soon: Math.max(calmAt, pace.roomAt),
    idle: pace.failures ? calmAt : pace.triedAt + IDLE_MS,
  }[urgency];
  return Math.max(0, dueAt - now, pace.retryAt - now);
}

export type Outcome = { unreadable: number } | { problem: SyncProblem; retryAfterMs: number };

export function paceAfter(pace: Pace, outcome: Outcome, now: number): Pace {
  const roomAt = Math.min(now, Math.max(pace.roomAt, now - BURST * GAP_MS)) + GAP_MS;
  const tried = { ...pace, triedAt: now, roomAt };
  if ('unreadable' in outcome)
    return { ...tried, ...outcome, retryAt: 0, failures: 0, lastSyncAt: now, problem: null };
  const retryAt = now + Math.min(outcome.retryAfterMs, LONGEST_RETRY_AFTER_MS);
  return { ...tried, retryAt, failures: pace.failures + 1, problem: outcome.problem };
}

const stored = sharedValue<Pace>('sync-pace');

export async function readPace(): Promise<Pace> {
  return { ...FRESH_PACE, ...(await stored.read()) };
}

export const keepPace = stored.write;
