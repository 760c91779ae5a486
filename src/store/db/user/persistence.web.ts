import type { Safekeeping } from './persistence';

export async function readSafekeeping(): Promise<Safekeeping> {
  // Outside a secure context there is no storage manager.
  return (await navigator.storage?.persisted()) ? 'browser-persistent' : 'browser-evictable';
}

/** Some browsers put the question to the user, so ask only once there is something to keep. */
export function askToKeepStorage(): void {
  void navigator.storage.persist();
}
