import { wrap, type Remote } from 'comlink';
import type { BuildSettings } from '../../buildSettings';
import type { Host, Sql, SqlValue } from '../sql';
import { withTransactions } from '../transactions';
import { StorageError } from '../user/userData';
import type { ConnectionId, SqliteWorker } from './sqlite.worker';
import { underLock } from './underLock.web';
import { webClips } from './webClips.web';
import { webPacks } from './webPacks.web';

/** A statement does not wait for `opened`: the worker takes them in order, and that saves a trip. */
function connection(worker: Remote<SqliteWorker>, id: ConnectionId, opened?: Promise<void>): Sql {
  return {
    async all<Row>(statement: string, params: readonly SqlValue[] = []) {
      const [, rows] = await Promise.all([opened, worker.all(id, statement, params)]);
      return rows as Row[];
    },
  };
}

/** A private window, a blocked site or a page without HTTPS is denied locks or files outright. */
async function checkStorageIsAllowed(): Promise<void> {
  try {
    await Promise.all([
      navigator.locks.request('civil-code-allowed', { mode: 'shared' }, () => undefined),
      navigator.storage.getDirectory(),
    ]);
  } catch {
    throw new StorageError('refused');
  }
}

/**
 * The browser's host. Both databases live in one worker, so that no query blocks the page.
 * `onPackAsked` tells when the worker has been given a pack to open.
 */
export function webHost(settings: BuildSettings, onPackAsked: () => void): Host {
  const thread = new Worker(new URL('./sqlite.worker.ts', import.meta.url), { type: 'module' });
  const worker = wrap<SqliteWorker>(thread);
  // A worker whose script failed to load never answers.
  const crashed = new Promise<never>((_, reject) => {
    thread.addEventListener('error', () => reject(new Error('The database did not start.')));
  });
  const started = Promise.race([crashed, worker.start()]);
  // Whatever uses the worker reports the failure.
  started.catch(() => undefined);

  // Until the worker has run its script, messages wait in the page, and need its thread to go on.
  const listening = new Promise((resolve) =>
    thread.addEventListener('message', resolve, { once: true }),
  );
  let packsOpened = 0;

  return {
    settings,

    clips: webClips(),

    packs: webPacks(settings.bundledPack, {
      gunzip: (blob) => started.then(() => worker.gunzip(blob)),
      async open(blob) {
        const id = ++packsOpened;
        const opened = Promise.race([crashed, worker.openPack(id, blob)]);
        void listening.then(onPackAsked);
        return { ...connection(worker, id, opened), close: () => void worker.closePack(id) };
      },
    }),

    async openUserData() {
      const exclusive = underLock(worker, connection(worker, 'user'));
      // Asked for at once, so that the worker takes the files while the page runs its scripts.
      const taking = exclusive(async () => undefined).catch(() => undefined);
      await Promise.all([checkStorageIsAllowed(), started, taking]);
      return withTransactions(exclusive);
    },
  };
}
