import type { AppThunk } from '../store';
import { signIn } from './account/appleIdentity';
import type { Surroundings } from './account/remotes';
import { claimDatabase, keepConnection, type Connection } from './account/secrets';
import { readDevice, startSyncing, stopSyncing } from './engine/device';
import { FRESH_PACE, keepPace } from './pace';
import type { WebDavLogin } from './remotes/webdav/folder';
import { scheduler } from './scheduler';

/** A connection that works, and to which nothing of the user's has been sent. */
export interface Tried {
  connection: Connection;
  account: string;
  /** The account that these notes were last synced with, if it is another: the user must agree. */
  replaces: string | null;
}

/** Tries a WebDAV login or, with none, iCloud. Throws a `SyncError` that names the cause. */
export function tryAccount(login: WebDavLogin | null, stop: AbortSignal): AppThunk<Promise<Tried>> {
  return async (_, __, { userData, host }) => {
    const load = async (): Promise<[typeof import('./account/remotes'), Surroundings]> => [
      await import('./account/remotes'),
      { settings: host.settings, device: (await readDevice(userData)).id, stop },
    ];
    const pageUrl = (): Promise<string> =>
      load().then(([remotes, around]) => remotes.signInPage(around));
    const connection: Connection = login
      ? { kind: 'webdav', ...login }
      : { kind: 'icloud', token: await signIn(pageUrl, stop) };

    const [remotes, surroundings] = await load();
    const account = await remotes.tryConnection(connection, surroundings);
    const { account: last } = await readDevice(userData);
    return { connection, account, replaces: last === account ? null : last };
  };
}

export function turnSyncOn({ connection, account }: Tried): AppThunk {
  return (dispatch, _, { userData }) =>
    dispatch(scheduler()).interrupt(async () => {
      await claimDatabase(userData);
      await keepConnection(connection);
      await keepPace(FRESH_PACE);
      await userData.transaction((sql) => startSyncing(sql, account));
    });
}

/** Forgets the password or token. The notes stay, here and on the remote. */
export function turnSyncOff(): AppThunk {
  return (dispatch, _, { userData }) =>
    dispatch(scheduler()).interrupt(async () => {
      await userData.transaction(stopSyncing);
      await keepConnection(null);
    });
}

export const syncNow = (): AppThunk<void> => (dispatch) => dispatch(scheduler()).ask('now');

export const hasICloud =
  (): AppThunk<boolean> =>
  (_, __, { host }) =>
    host.settings.iCloud !== undefined;
