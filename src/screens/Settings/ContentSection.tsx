import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectCatalogue } from '../../store/library/librarySlice';
import { CHANGE_KINDS } from '../../store/pack/changes';
import { useLastUpdate } from '../../store/pack/packApi';
import { selectOfflineCopy } from '../../store/pack/packSlice';
import { formatDate } from '../../theme/format';
import { useStrings } from '../../theme/i18n';
import { LinkRow, Remark, Row, Section } from './rows';
import { UpdateRow } from './UpdateRow';

function ChangesRow(): ReactElement | null {
  const { t } = useStrings();
  const navigation = useNavigation();
  const { changes, records } = useLastUpdate();
  if (!changes) return null;
  const [added, changed, repealed] = CHANGE_KINDS.map(
    (kind) => changes.list.filter((change) => change.kind === kind).length,
  );
  const details = [t('changes.summary', { new: added, changed, repealed })];
  if (records?.length) details.push(t('changes.records', { number: records.length }));
  return (
    <LinkRow
      label={t('changes.title')}
      detail={details.join('\n')}
      onPress={() => navigation.navigate('Changes')}
    />
  );
}

export function ContentSection(): ReactElement {
  const { t, language } = useStrings();
  const navigation = useNavigation();
  const { contentVersion, lawAsOf } = useAppSelector(selectCatalogue);
  const offlineCopy = useAppSelector(selectOfflineCopy);
  return (
    <Section title={t('settings.content')}>
      <Row label={t('updates.version')} value={contentVersion} testID="content-version" />
      <Row label={t('updates.asOf')} value={formatDate(language, lawAsOf)} />
      <Row
        label={t('updates.offline')}
        value={t(`updates.offlineCopy.${offlineCopy}`)}
        testID="offline-copy"
      />
      <UpdateRow />
      <ChangesRow />
      <LinkRow label={t('settings.sources')} onPress={() => navigation.navigate('Sources')} />
      <Remark text={t('settings.prevails')} />
    </Section>
  );
}
