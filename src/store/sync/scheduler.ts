import type { Services } from '../api';
import { inOneTab, tellOtherTabs } from '../db/otherTabs';
import { oneAtATime } from '../db/transactions';
import { askToKeepStorage } from '../db/user/persistence';
import type { AppDispatch, AppThunk } from '../store';
import { keepConnection, readConnection } from './account/secrets';
import { readDevice } from './engine/device';
import { countWaiting } from './engine/ledger';
import { keepPace, paceAfter, readPace, waitBefore, type Outcome, type Urgency } from './pace';
import { SyncError } from './remotes/remote';
import { SYNC_OFF, syncMoved } from './syncSlice';
import { userDataArrived } from './userDataArrived';

/** A first sync stores thousands of records, and lists need not be read again for each hundred. */
const SHOW_EVERY_MS = 3_000;
const AFTER_STORAGE_FAILURE_MS = 60_000;

/** Decides when one store syncs. */
export class Scheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private timerAt = Infinity;
  private urgency: Urgency = 'idle';
  private readonly inTurn = oneAtATime();
  private running = new AbortController();

  constructor(
    private readonly dispatch: AppDispatch,
    private readonly services: Services,
  ) {}

  /** Syncs after `delay`, or as soon after that as the pace allows. */
  ask(urgency: Urgency, delay = 0): void {
    if (this.urgency !== 'now' && urgency !== 'idle') this.urgency = urgency;
    if (this.timerAt <= performance.now() + delay) return;
    clearTimeout(this.timer);
    this.timerAt = performance.now() + delay;
    this.timer = setTimeout(() => {
      this.timerAt = Infinity;
      this.alone(() => this.syncIfDue()).catch(() => this.ask('idle', AFTER_STORAGE_FAILURE_MS));
    }, delay);
  }

  /** Runs a task while no cycle runs, in this tab or another. */
  alone<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.inTurn(() => inOneTab('sync', task));
  }

  /** Stops this tab's cycle, to change the account or turn sync off. */
  async interrupt(change: () => Promise<void>): Promise<void> {
    this.running.abort();
    await this.alone(change);
    await this.show();
    tellOtherTabs('sync');
    this.ask('now');
  }

  /** Puts the stored status on the screen. Says whether sync is on. */
  async show(): Promise<boolean> {
    const { userData } = this.services;
    const { account, isSyncing } = await readDevice(userData);
    if (!isSyncing) {
      this.dispatch(syncMoved(SYNC_OFF));
      return false;
    }
    const [{ lastSyncAt, problem, unreadable }, waiting] = await Promise.all([
      readPace(),
      countWaiting(userData),
    ]);
    this.dispatch(syncMoved({ account, lastSyncAt, problem, unreadable, waiting }));
    return true;
  }

  private async syncIfDue(): Promise<void> {
    const stop = (this.running = new AbortController()).signal;
    if (!(await this.show())) return;
    let pace = await readPace();
    if (!waitBefore(pace, this.urgency, Date.now())) {
      this.urgency = 'idle';
      this.dispatch(syncMoved({ isRunning: true }));
      const outcome = await this.cycle(stop);
      this.dispatch(syncMoved({ isRunning: false }));
      if (!stop.aborted) {
        pace = paceAfter(pace, outcome, Date.now());
        await keepPace(pace).catch((error: unknown) => {
          // The pace is how a problem is shown, and a full disk has no room for it.
          this.dispatch(syncMoved({ problem: 'storage' }));
          throw error;
        });
      }
      await this.show();
      tellOtherTabs('sync');
    }
    this.ask('idle', waitBefore(pace, this.urgency, Date.now()));
  }

  private async cycle(stop: AbortSignal): Promise<Outcome> {
    const { userData, host } = this.services;
    let unshown: ReturnType<typeof setTimeout> | undefined;
    const showArrivals = (): void => {
      clearTimeout(unshown);
      unshown = undefined;
      askToKeepStorage();
      this.dispatch(userDataArrived());
    };
    try {
      const [{ openRemote }, { syncOnce }] = await Promise.all([
        import('./account/remotes'),
        import('./engine/cycle'),
      ]);
      const connection = await readConnection();
      if (!connection) throw new SyncError('signedOut');
      const { id: device } = await readDevice(userData);
      const remote = openRemote(connection, { settings: host.settings, device, stop }, () =>
        keepConnection(connection),
      );
      await syncOnce(
        userData,
        remote,
        () => void (unshown ??= setTimeout(showArrivals, SHOW_EVERY_MS)),
      );
      return { unreadable: remote.unreadable() };
    } catch (error) {
      return error instanceof SyncError ? error : { problem: 'storage', retryAfterMs: 0 };
    } finally {
      if (unshown) showArrivals();
    }
  }
}

const schedulers = new WeakMap<Services, Scheduler>();

export function scheduler(): AppThunk<Scheduler> {
  return (dispatch, _, services) => {
    const made = schedulers.get(services) ?? new Scheduler(dispatch, services);
    schedulers.set(services, made);
    return made;
  };
}
