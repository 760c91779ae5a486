import { askToKeepStorage } from '../../db/user/persistence';
import { datedName } from '../../files/datedName';
import type { SortedRecord } from '../../notes/recordTable';
import type { AppThunk } from '../../store';
import { userDataWritten } from '../syncSlice';
import { userDataArrived } from '../userDataArrived';
import { BackupError, LARGEST_BACKUP_MB } from './BackupError';
import type { ImportReport } from './backupFile';
import { pickFile, saveFile } from '../../files/userFiles';

const fileFailed = (): never => {
  throw new BackupError('file');
};

/** False if the user cancels. */
export function exportBackup(): AppThunk<Promise<boolean>> {
  return async (_, __, { userData }) => {
    const text = await (await import('./backupFile')).writeBackup(userData);
    return saveFile(datedName('backup', 'json'), 'application/json', text).catch(fileFailed);
  };
}

function stored(): AppThunk<void> {
  return (dispatch) => {
    askToKeepStorage();
    dispatch(userDataArrived());
    dispatch(userDataWritten());
  };
}

/** Null if the user cancels. `onPicked` is called when the work begins. */
export function importBackup(onPicked: () => void): AppThunk<Promise<ImportReport | null>> {
  return async (dispatch, _, { userData }) => {
    const file = await pickFile().catch(fileFailed);
    if (!file) return null;
    if (file.size > LARGEST_BACKUP_MB * 1e6) throw new BackupError('tooLarge');
    onPicked();
    const { importEntries, readBackup } = await import('./backupFile');
    const report = await importEntries(userData, readBackup(await file.text().catch(fileFailed)));
    dispatch(stored());
    return report;
  };
}

export function restoreFromBackup(records: SortedRecord[]): AppThunk {
  return async (dispatch, _, { userData }) => {
    await (await import('./backupFile')).restoreBuried(userData, records);
    dispatch(stored());
  };
}
