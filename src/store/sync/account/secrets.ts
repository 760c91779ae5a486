import type { Database } from '../../db/sql';
import { readDevice, renewDeviceId } from '../engine/device';
import type { WebDavLogin } from '../remotes/webdav/folder';
import { readSecret, writeSecret } from './secretStore';

export type Connection =
  ({ kind: 'webdav' } & WebDavLogin) | { kind: 'icloud'; token: string | null };

interface Secrets {
  /** The id of the database that these belong to. */
  device?: string;
  connection?: Connection | null;
}

async function readSecrets(): Promise<Secrets> {
  return JSON.parse((await readSecret()) ?? '{}') as Secrets;
}

export async function readConnection(): Promise<Connection | null> {
  return (await readSecrets()).connection ?? null;
}

export async function keepConnection(connection: Connection | null): Promise<void> {
  await writeSecret(JSON.stringify({ ...(await readSecrets()), connection }));
}

/**
 * A database that the secrets do not know is new, or was restored from another device, whose id it
 * must not share. Secrets that outlived their database, as a keychain's do, are forgotten.
 */
export async function claimDatabase(userData: Database): Promise<void> {
  if ((await readSecrets()).device === (await readDevice(userData)).id) return;
  await writeSecret(JSON.stringify({ device: await userData.transaction(renewDeviceId) }));
}
