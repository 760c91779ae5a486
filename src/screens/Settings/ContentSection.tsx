import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectCatalogue } from '../../store/library/librarySlice';
import { formatDate } from '../../theme/format';
import { useStrings } from '../../theme/i18n';
import { LinkRow, Remark, Row, Section } from './rows';

export function ContentSection(): ReactElement {
  const { t, language } = useStrings();
  const navigation = useNavigation();
  const { contentVersion, lawAsOf } = useAppSelector(selectCatalogue);
  return (
    <Section title={t('settings.content')}>
      <Row label={t('settings.contentVersion')} value={contentVersion} />
      <Row label={t('settings.asOf')} value={formatDate(language, lawAsOf)} />
      <LinkRow label={t('settings.sources')} onPress={() => navigation.navigate('Sources')} />
      <Remark text={t('settings.prevails')} />
    </Section>
  );
}
