import type { ReactElement } from 'react';
import { useStorageUseQuery } from '../../store/settings/settingsApi';
import { formatBytes } from '../../theme/format';
import { useStrings } from '../../theme/i18n';
import { AudioRow } from './AudioRow';
import { Remark, Row, Section } from './rows';

export function StorageSection(): ReactElement | null {
  const { t } = useStrings();
  const { data: storage } = useStorageUseQuery(undefined);
  if (!storage) return null;
  return (
    <Section title={t('settings.storage')}>
      <Row label={t('settings.packSize')} value={formatBytes(storage.packBytes)} />
      <Row
        label={t('settings.userSize')}
        value={
          storage.userBytes === null ? t('settings.unreadable') : formatBytes(storage.userBytes)
        }
      />
      <AudioRow />
      <Remark text={t(`settings.safekeeping.${storage.safekeeping}`)} />
      <Remark text={t('settings.privacy')} />
    </Section>
  );
}
