/** How the user's data is kept safe where the app runs. */
export type Safekeeping = 'device-backup' | 'browser-persistent' | 'browser-evictable';

/** On a phone the native projects put the user's database in the device's backup. */
export async function readSafekeeping(): Promise<Safekeeping> {
  return 'device-backup';
}

/** A phone never evicts an app's documents. The web twin has the work. */
export function askToKeepStorage(): void {}
