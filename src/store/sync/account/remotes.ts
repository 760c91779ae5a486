import type { BuildSettings } from '../../buildSettings';
import { sender } from '../remotes/http';
import { CloudKitError, webServices, type Session } from '../remotes/icloud/cloudKit';
import { ICloudRemote } from '../remotes/icloud/iCloudRemote';
import { SyncError, type Remote } from '../remotes/remote';
import { WebDavRemote } from '../remotes/webdav/webDavRemote';
import { deviceToken } from './appleIdentity';
import { isCrossOriginRefusal } from './crossOrigin';
import type { Connection } from './secrets';

export interface Surroundings {
  settings: BuildSettings;
  device: string;
  stop: AbortSignal;
}

/** `connection.token` follows each reply, and `onToken` is awaited after each change of it. */
export function openRemote(
  connection: Connection,
  { settings, device, stop }: Surroundings,
  onToken?: () => Promise<void>,
): Remote {
  if (connection.kind === 'webdav') return new WebDavRemote(connection, device, sender(stop));
  const { iCloud } = settings;
  if (!iCloud) throw new SyncError('signedOut');
  const session: Session = {
    token: async () => (connection.token ??= await deviceToken(iCloud)),
    async keep(token) {
      connection.token = token;
      await onToken?.();
    },
  };
  // Not stopped in mid-request: the reply carries the only token that is still good.
  const call = webServices(iCloud, session, sender());
  return new ICloudRemote((...args) =>
    stop.aborted ? Promise.reject(new SyncError('unreachable')) : call(...args),
  );
}

/** Tries a connection without sending anything of the user's, and names its account. */
export async function tryConnection(
  connection: Connection,
  surroundings: Surroundings,
): Promise<string> {
  const remote = openRemote(connection, surroundings);
  try {
    if (remote instanceof WebDavRemote) await remote.tryOut();
    return await remote.account();
  } catch (error) {
    const isUnanswered = error instanceof SyncError && error.isUnanswered;
    if (
      isUnanswered &&
      connection.kind === 'webdav' &&
      (await isCrossOriginRefusal(connection.url))
    ) {
      throw new SyncError('crossOrigin');
    }
    throw error;
  }
}

/** CloudKit answers a request that has no user with the address of Apple's sign-in page. */
export async function signInPage(surroundings: Surroundings): Promise<string> {
  const refusal: unknown = await openRemote({ kind: 'icloud', token: null }, surroundings)
    .account()
    .catch((error: unknown) => error);
  const url = refusal instanceof CloudKitError ? refusal.failure.redirectURL : undefined;
  if (url && /^https?:/.test(url)) return url;
  throw refusal instanceof SyncError ? refusal : new SyncError('rejected');
}
