import type { Page } from '@playwright/test';

/** SQLite's pool keeps its own header in front of each file. */
const POOL_HEADER = 4096;

/**
 * Reads the user's database out of the browser's storage, after writing `bytes` into it at
 * `offset`. It leaves the app first, so that no tab holds the file.
 */
export async function touchUserFile(page: Page, patch?: { offset: number; bytes: number[] }) {
  await page.goto('/icon.svg');
  return page.evaluate(
    async ({ patch, header }) => {
      const root = await navigator.storage.getDirectory();
      const pool = await (
        await root.getDirectoryHandle('.civil-code')
      ).getDirectoryHandle('.opaque');
      for await (const handle of pool.values()) {
        if (!(await (await handle.getFile()).text()).startsWith('/user.sqlite\0')) continue;
        if (patch) {
          const stream = await handle.createWritable({ keepExistingData: true });
          await stream.write({
            type: 'write',
            position: header + patch.offset,
            data: new Uint8Array(patch.bytes),
          });
          await stream.close();
        }
        return new Uint8Array(await (await handle.getFile()).arrayBuffer()).join();
      }
      throw new Error('The user database is not in the pool.');
    },
    { patch, header: POOL_HEADER },
  );
}
