import * as files from '@dr.pogodin/react-native-fs';
import { strFromU8, strToU8 } from 'fflate';
import type { Folder } from '../folder';
import { untilSuccess } from '../untilSuccess';
import { folders } from './phoneFolders';

export async function removePath(path: string): Promise<void> {
  if (await files.exists(path)) await files.unlink(path);
}

/** A folder that the system neither empties nor backs up, such as `pack`. */
export function downloadsFolder(folderName: string): Folder {
  const path = `${folders.downloads}/${folderName}`;
  const make = untilSuccess(() => files.mkdir(path, { NSURLIsExcludedFromBackupKey: true }));
  const pathOf = (name: string): string => `${path}/${name}`;
  // Bytes cross to native code as base64, which Hermes makes faster than the library's JavaScript.
  return {
    path,
    list: () => make().then(() => files.readdir(path)),
    sizeOf: async (name) =>
      (await files.exists(pathOf(name))) ? (await files.stat(pathOf(name))).size : 0,
    totalSize: async () =>
      (await make().then(() => files.readDir(path))).reduce((sum, { size }) => sum + size, 0),
    read: async (name, position, length) =>
      strToU8(atob(await files.read(pathOf(name), length, position, 'base64')), true),
    append: (name, bytes) =>
      make().then(() => files.appendFile(pathOf(name), btoa(strFromU8(bytes, true)), 'base64')),
    sha256: (name) => files.hash(pathOf(name), 'sha256'),
    rename: (from, to) => files.moveFile(pathOf(from), pathOf(to)),
    remove: (name) => make().then(() => removePath(pathOf(name))),
  };
}
