export const LARGEST_BACKUP_MB = 200;

export type BackupProblem =
  'tooLarge' | 'notABackup' | 'cutShort' | 'damaged' | 'encoding' | 'newer' | 'file';

export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`The backup cannot be used: ${problem}.`);
  }
}
