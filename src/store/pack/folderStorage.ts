import { Gunzip } from 'fflate';
import type { Folder } from '../db/folder';
import type { Connection } from '../db/sql';
import { oneAtATime } from '../db/transactions';
import type { PackStorage } from './storage';

/** A pack is written under this name, and takes its own only once it is whole. */
const UNFINISHED = 'unfinished.sqlite';
/** Hermes inflates slowly and on the thread that answers taps, so it gets little at a time. */
const INFLATE_BYTES = 16_384;

async function gunzip(
  folder: Folder,
  from: string,
  to: string,
  signal: AbortSignal,
): Promise<void> {
  const size = await folder.sizeOf(from);
  const inflated: Uint8Array[] = [];
  const inflater = new Gunzip((bytes) => inflated.push(bytes));
  for (let at = 0; at < size; at += INFLATE_BYTES) {
    if (signal.aborted) throw new Error('Cancelled.');
    inflater.push(await folder.read(from, at, INFLATE_BYTES), at + INFLATE_BYTES >= size);
    for (const bytes of inflated.splice(0)) if (bytes.length) await folder.append(to, bytes);
  }
}

/** Has `write` fill and check a temporary file, then names it. */
export async function writeWhole(
  folder: Folder,
  name: string,
  write: (temporaryName: string) => Promise<void>,
): Promise<void> {
  await folder.remove(UNFINISHED);
  try {
    await write(UNFINISHED);
    // Only a damaged copy can have the name already, and iOS will not move a file onto another.
    await folder.remove(name);
    await folder.rename(UNFINISHED, name);
  } finally {
    await folder.remove(UNFINISHED);
  }
}

/** Packs as files in a folder: on phones, and in Node. */
export function folderStorage(
  folder: Folder,
  { open, openBundled }: Pick<PackStorage, 'open' | 'openBundled'>,
): PackStorage {
  return {
    ...folder,
    open,
    openBundled,
    unpack: (download, name, check, signal) =>
      writeWhole(folder, name, async (temporaryName) => {
        await gunzip(folder, download, temporaryName, signal);
        const pack: Connection = await open(temporaryName);
        await check(pack).finally(() => pack.close());
      }),
    exclusively: oneAtATime(),
  };
}
