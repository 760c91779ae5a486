import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { Notice } from '../../component/Notice';
import { storageProblemOf } from '../../store/db/user/userData';
import { useAppDispatch } from '../../store/hooks';
import { exportBackup, importBackup, restoreFromBackup } from '../../store/sync/backup/backup';
import { BackupError, LARGEST_BACKUP_MB } from '../../store/sync/backup/BackupError';
import type { ImportReport } from '../../store/sync/backup/backupFile';
import { joinSentences } from '../../theme/format';
import { useStrings } from '../../theme/i18n';
import { ActionRow } from './rows';

interface Outcome {
  text: string;
  isFailure?: boolean;
  isWorking?: boolean;
  buried?: ImportReport['buried'];
}

export function BackupRows(): ReactElement {
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const begin = (): void => setOutcome({ text: t('backup.working'), isWorking: true });

  const run = (work: () => Promise<Outcome | null>): void => {
    if (outcome?.isWorking) return;
    work().then(setOutcome, (error: unknown) => {
      const cause =
        error instanceof BackupError
          ? t(`backup.problems.${error.problem}`, { limit: LARGEST_BACKUP_MB })
          : t(`storage.${storageProblemOf(error)}`);
      setOutcome({ text: joinSentences(cause, t('backup.unchanged')), isFailure: true });
    });
  };
  const save = async (): Promise<Outcome | null> => {
    begin();
    return (await dispatch(exportBackup())) ? { text: t('backup.exported') } : null;
  };
  const load = async (): Promise<Outcome | null> => {
    const report = await dispatch(importBackup(begin));
    if (!report) return null;
    const { totals, buried } = report;
    const more = (['removed', 'copied', 'buried'] as const).flatMap((effect) =>
      totals[effect] ? t(`backup.${effect}`, { total: totals[effect] }) : [],
    );
    return { text: joinSentences(t('backup.imported', totals), ...more), buried };
  };
  const { buried = [] } = outcome ?? {};
  const restore = async (): Promise<Outcome> => {
    begin();
    await dispatch(restoreFromBackup(buried));
    return { text: t('backup.restored', { total: buried.length }) };
  };

  return (
    <>
      <ActionRow testID="export-backup" label={t('backup.export')} onPress={() => run(save)} />
      <ActionRow testID="import-backup" label={t('backup.import')} onPress={() => run(load)} />
      <View role="status">
        {outcome && (
          <Notice key={outcome.text} isAlert={outcome.isFailure} text={outcome.text}>
            {buried.length > 0 && (
              <Button label={t('backup.restore')} onPress={() => run(restore)} />
            )}
          </Notice>
        )}
      </View>
    </>
  );
}
