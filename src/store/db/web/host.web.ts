import { transfer, wrap, type Remote } from 'comlink';
import { download } from './download.web';
import type { Host, Sql, SqlValue } from '../sql';
import type { SqliteWorker } from './sqlite.worker';
import { withTransactions } from '../transactions';

/** A closing tab gives up its lock a moment before its files. */
const HANDOVER_WAITS_MS = [20, 100, 400];

function connection(worker: Remote<SqliteWorker>, name: 'pack' | 'user'): Sql {
  return {
    all: <Row>(statement: string, params: readonly SqlValue[] = []) =>
      worker.all(name, statement, params) as Promise<Row[]>,
  };
}

async function takeUserData(worker: Remote<SqliteWorker>): Promise<void> {
  for (const wait of HANDOVER_WAITS_MS) {
    try {
      return await worker.takeUserData();
    } catch {
      await new Promise((resolve) => setTimeout(resolve, wait));
    }
  }
  return worker.takeUserData();
}

/** The browser's host. Both databases live in one worker, so that no query blocks the page. */
export function webHost(pack: { url: string; size: number }): Host {
  const thread = new Worker(new URL('./sqlite.worker.ts', import.meta.url), { type: 'module' });
  const worker = wrap<SqliteWorker>(thread);
  // A worker whose script failed to load never answers.
  const crashed = new Promise<never>((_, reject) => {
    thread.addEventListener('error', () => reject(new Error('The database did not start.')));
  });

  return {
    async openPack(onProgress) {
      const bytes = await Promise.race([crashed, download(pack.url, pack.size, onProgress)]);
      await Promise.race([crashed, worker.openPack(transfer(bytes, [bytes.buffer]))]);
      return connection(worker, 'pack');
    },

    // The files are held for one statement or transaction, so an idle tab never locks out another.
    openUserData: async () =>
      withTransactions(async (task) =>
        navigator.locks.request('civil-code-user-data', async () => {
          try {
            await takeUserData(worker);
            return await task(connection(worker, 'user'));
          } finally {
            await worker.releaseUserData();
          }
        }),
      ),
  };
}
