import { copyFile, copyFileAssets, MainBundlePath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { folderStorage, writeWhole } from '../../pack/folderStorage';
import type { PackFile } from '../../pack/manifest';
import type { PackStorage } from '../../pack/storage';
import { PACK_SETTINGS } from '../packSettings';
import type { Connection } from '../sql';
import { downloadsFolder, removePath } from './downloadsFolder';
import { connect, reusingStatements } from './phoneFiles';
import { folders } from './phoneFolders';

const copyOutOfApp = (asset: string, path: string): Promise<void> =>
  Platform.OS === 'ios'
    ? copyFile(`${MainBundlePath}/${asset}`, path)
    : copyFileAssets(`custom/${asset}`, path);

export function phonePacks(bundled: PackFile): PackStorage {
  const folder = downloadsFolder('pack');

  async function open(name: string): Promise<Connection> {
    const pack = connect({ location: folder.path, name, readOnly: true }, reusingStatements);
    try {
      for (const setting of PACK_SETTINGS) await pack.all(setting);
      return pack;
    } catch (error) {
      pack.close();
      throw error;
    }
  }

  async function openBundled(name: string): Promise<Connection> {
    if (folders.formerPack) await removePath(folders.formerPack);
    await writeWhole(folder, name, async (copy) => {
      await copyOutOfApp(bundled.url, `${folder.path}/${copy}`);
      if ((await folder.sha256(copy)) !== bundled.sha256) {
        throw new Error(`The copy of ${bundled.url} is damaged.`);
      }
    });
    return open(name);
  }

  return folderStorage(folder, { open, openBundled });
}
