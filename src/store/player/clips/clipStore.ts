import type { Folder } from '../../db/folder';
import { oneAtATime } from '../../db/transactions';
import { writeWhole } from '../../pack/folderStorage';

/** The downloaded clips. One is there whole, or not at all. */
export interface ClipStore {
  list(): Promise<string[]>;
  read(name: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(names: string[]): Promise<void>;
  totalSize(): Promise<number>;
}

/** Clips as files: on phones, and in Node. */
export function folderClips(folder: Folder): ClipStore {
  const inTurn = oneAtATime();
  return {
    list: folder.list,
    totalSize: folder.totalSize,
    async read(name) {
      const size = await folder.sizeOf(name);
      return size ? (await folder.read(name, 0, size)).slice() : undefined;
    },
    write: (name, bytes) =>
      inTurn(() => writeWhole(folder, name, (temporary) => folder.append(temporary, bytes))),
    remove: (names) =>
      inTurn(async () => {
        for (const name of names) await folder.remove(name);
      }),
  };
}
