import type { Remote } from 'comlink';
import type { Sql } from '../sql';
import { oneAtATime, type Exclusive } from '../transactions';
import type { SqliteWorker } from './sqlite.worker';

/** A closing tab gives up its lock a moment before its files. */
const HANDOVER_WAITS_MS = [20, 100, 400];
/** A busy tab lets the others have a turn this often. */
const LONGEST_HOLD_MS = 200;

async function takeFiles(worker: Remote<SqliteWorker>): Promise<void> {
  for (const wait of HANDOVER_WAITS_MS) {
    try {
      return await worker.takeUserData();
    } catch {
      await new Promise((resolve) => setTimeout(resolve, wait));
    }
  }
  return worker.takeUserData();
}

/** Takes the lock and the files, and returns what gives both back. */
function take(worker: Remote<SqliteWorker>): Promise<() => void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('civil-code-user-data', async () => {
        try {
          await takeFiles(worker);
          await new Promise<void>((giveBack) => resolve(giveBack));
        } finally {
          await worker.releaseUserData();
        }
      })
      .catch(reject);
  });
}

/**
 * Lends the user's database to one task at a time, in any tab. Taking its files costs more than most
 * statements, so tasks that follow one another share a hold. An idle tab holds nothing.
 */
export function underLock(worker: Remote<SqliteWorker>, sql: Sql): Exclusive {
  const inTurn = oneAtATime();
  let hold: { giveBack: () => void; since: number } | undefined;
  let waiting = 0;

  function release(): void {
    hold?.giveBack();
    hold = undefined;
  }

  // A message, since a hidden tab's timers can be a minute late.
  const afterThisTask = new MessageChannel();
  afterThisTask.port1.onmessage = () => waiting || release();

  return (task) => {
    waiting++;
    return inTurn(async () => {
      try {
        hold ??= { giveBack: await take(worker), since: performance.now() };
        return await task(sql);
      } catch (error) {
        // The next task starts from the files as they are.
        release();
        throw error;
      } finally {
        waiting--;
        if (hold && performance.now() - hold.since > LONGEST_HOLD_MS) release();
        afterThisTask.port2.postMessage(null);
      }
    });
  };
}
