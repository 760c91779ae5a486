import type { ReactElement } from 'react';
import { Notice } from '../../component/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { inBackground } from '../../store/settings/preferences';
import { turnSyncOff } from '../../store/sync/connect';
import { selectSync } from '../../store/sync/syncSlice';
import { useStrings } from '../../theme/i18n';
import { usePush } from '../shared/routes';
import { useSyncSummary } from '../shared/useSyncSummary';
import { BackupRows } from './BackupRows';
import { LinkRow, Section, SwitchRow } from './rows';

export function SyncSection(): ReactElement {
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  const push = usePush();
  const { account, problem, unreadable } = useAppSelector(selectSync);
  const summary = useSyncSummary();
  const open = (): void => push('Sync', undefined);
  return (
    <Section title={t('sync.section')}>
      <SwitchRow
        testID="sync-switch"
        label={t('sync.switch')}
        isOn={account !== null}
        onChange={(isOn) =>
          isOn ? open() : void dispatch(inBackground(() => dispatch(turnSyncOff())))
        }
      />
      {account !== null && (
        <LinkRow
          label={summary}
          detail={problem ? t(`sync.problems.${problem}`) : account}
          isAmiss={Boolean(problem)}
          onPress={open}
        />
      )}
      {unreadable > 0 && <Notice text={t('sync.unreadable', { total: unreadable })} />}
      <BackupRows />
    </Section>
  );
}
