import { Linking } from 'react-native';
import type { CloudKitSettings } from '../remotes/icloud/cloudKit';
import { SyncError } from '../remotes/remote';
import iCloud from './NativeICloud';

/** Asks for a web token, given how to learn the address of Apple's sign-in page. */
export type SignIn = (pageUrl: () => Promise<string>, stop: AbortSignal) => Promise<string | null>;

/** Whether iCloud is the device's own account, and not one that the user signed in to here. */
export const usesDeviceAccount = Boolean(iCloud);

/** A token for the device's own account, where the device has one to give without a sign-in. */
export async function deviceToken({
  container,
  apiToken,
}: CloudKitSettings): Promise<string | null> {
  if (!iCloud) return null;
  const status = await iCloud.accountStatus(container);
  if (status !== 'available')
    throw new SyncError(status === 'couldNotDetermine' ? 'unreachable' : 'signedOut');
  return iCloud
    .webAuthToken(container, apiToken)
    .catch(() => Promise.reject(new SyncError('unreachable')));
}

export function onAccountChanged(listener: () => void): void {
  iCloud?.onAccountChanged(listener);
}

/** On Android, Apple's page returns to the app by a link, which counts only while one is awaited. */
export const signIn: SignIn = async (pageUrl, stop) => {
  if (iCloud) return null;
  await Linking.openURL(await pageUrl());
  return new Promise((resolve, reject) => {
    const links = Linking.addEventListener('url', ({ url }) => {
      const token = /[?&](?:ckWebAuthToken|ckSession)=([^&#]+)/.exec(url)?.[1];
      if (!token) return;
      links.remove();
      resolve(decodeURIComponent(token));
    });
    stop.addEventListener('abort', () => {
      links.remove();
      reject(new SyncError('signedOut'));
    });
  });
};
