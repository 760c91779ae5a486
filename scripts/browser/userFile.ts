import type { Page } from '@playwright/test';

/** SQLite's pool keeps its own header in front of each file. */
const POOL_HEADER = 4096;

/**
 * Writes `patch` into the user's database in the browser's storage, and returns the file's hash.
 * It leaves the app first, so that no tab holds the file.
 */
export async function touchUserFile(
  page: Page,
  patch?: { offset: number; bytes: Uint8Array },
): Promise<string> {
  await page.goto('/icon.svg');
  const change = patch && {
    position: POOL_HEADER + patch.offset,
    base64: Buffer.from(patch.bytes).toString('base64'),
  };
  return page.evaluate(async (change) => {
    const root = await navigator.storage.getDirectory();
    const pool = await (await root.getDirectoryHandle('.civil-code')).getDirectoryHandle('.opaque');
    for await (const handle of pool.values()) {
      if (handle.kind !== 'file') continue;
      if (!(await (await handle.getFile()).text()).startsWith('/user.sqlite\0')) continue;
      if (change) {
        const stream = await handle.createWritable({ keepExistingData: true });
        const data = Uint8Array.from(atob(change.base64), (byte) => byte.charCodeAt(0));
        await stream.write({ type: 'write', position: change.position, data });
        await stream.close();
      }
      const bytes = await (await handle.getFile()).arrayBuffer();
      return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).join();
    }
    throw new Error('The user database is not in the pool.');
  }, change);
}
