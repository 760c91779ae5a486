import { ANDROID_FILES_PATH, IOS_LIBRARY_PATH } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

interface Folders {
  /** Backed up. Moving it would strand users' notes, and Android's backup rules name it. */
  userData: string;
  /** Never emptied by the system. On iOS each folder in it is marked as not to be backed up. */
  downloads: string;
  /** Where 0.1.0 kept its pack, if not among the downloads. */
  formerPack?: string;
}

export const folders: Folders =
  Platform.OS === 'ios'
    ? {
        userData: `${IOS_LIBRARY_PATH}/Application Support/user-data`,
        downloads: `${IOS_LIBRARY_PATH}/NoBackup`,
        formerPack: `${IOS_LIBRARY_PATH}/Caches/pack`,
      }
    : {
        userData: `${ANDROID_FILES_PATH}/user-data`,
        downloads: ANDROID_FILES_PATH.replace(/files$/, 'no_backup'),
      };
