import {
  ANDROID_DATABASE_PATH,
  ANDROID_FILES_PATH,
  IOS_LIBRARY_PATH,
} from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

interface Folders {
  /** Backed up. Moving it would strand users' notes, and Android's backup rules name it. */
  userData: string;
  /** Never backed up. iOS may empty it while the app is closed. */
  pack: string;
  /** Where op-sqlite puts a file taken from the app's assets; it offers no choice. */
  extracted: string;
}

export const folders: Folders =
  Platform.OS === 'ios'
    ? {
        userData: `${IOS_LIBRARY_PATH}/Application Support/user-data`,
        pack: `${IOS_LIBRARY_PATH}/Caches/pack`,
        extracted: IOS_LIBRARY_PATH,
      }
    : {
        userData: `${ANDROID_FILES_PATH}/user-data`,
        pack: ANDROID_FILES_PATH.replace(/files$/, 'no_backup/pack'),
        extracted: ANDROID_DATABASE_PATH,
      };
