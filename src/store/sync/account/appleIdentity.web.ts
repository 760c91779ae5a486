import { SyncError } from '../remotes/remote';
import type { SignIn } from './appleIdentity';

export const usesDeviceAccount = false;

export const deviceToken = async (): Promise<string | null> => null;

export const onAccountChanged: (listener: () => void) => void = () => undefined;

const WATCH_MS = 500;

/** Apple's page, in a window of its own, posts the token back. */
export const signIn: SignIn = async (pageUrl, stop) => {
  // Opened before anything is awaited, or the browser would not count it as the user's wish.
  const popup = window.open('', '_blank', 'popup,width=520,height=680');
  if (!popup) throw new SyncError('popupBlocked');
  const done = new AbortController();
  let watch: ReturnType<typeof setInterval> | undefined;
  try {
    popup.location.href = await pageUrl();
    return await new Promise<string>((resolve, reject) => {
      const onMessage = ({ source, data }: MessageEvent): void => {
        const token: unknown = data?.ckSession ?? data?.ckWebAuthToken;
        if (source === popup && typeof token === 'string') resolve(token);
      };
      window.addEventListener('message', onMessage, { signal: done.signal });
      watch = setInterval(() => {
        if (popup.closed || stop.aborted) reject(new SyncError('signedOut'));
      }, WATCH_MS);
    });
  } finally {
    done.abort();
    clearInterval(watch);
    popup.close();
  }
};
