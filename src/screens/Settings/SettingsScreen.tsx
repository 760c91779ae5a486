import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FontSizeStepper } from '../../component/FontSizeStepper';
import { Icon } from '../../component/Icon';
import { ScrollingPage } from '../../component/Page';
import { Segmented } from '../../component/Segmented';
import { Text } from '../../component/Text';
import { Touchable } from '../../component/Touchable';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { articleId, CODE_ID } from '../../store/law/ids';
import { useArticlesQuery } from '../../store/library/libraryApi';
import { selectCatalogue } from '../../store/library/librarySlice';
import { changePreferences } from '../../store/settings/preferences';
import {
  FONT_SIZES,
  INTERFACE_LANGUAGES,
  READING_LANGUAGES,
  THEMES,
  type Settings,
} from '../../store/settings/settings';
import { useStorageUseQuery } from '../../store/settings/settingsApi';
import { selectSettings } from '../../store/settings/settingsSlice';
import { formatBytes, formatDate } from '../../theme/format';
import { useStrings, worded } from '../../theme/i18n';
import { SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

/** A short article, to show the font size on. */
const SAMPLE_ID = articleId(CODE_ID, 4);

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text variant="label" tone="muted" level={2} style={styles.sectionTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

function Row({
  label,
  value,
  children,
}: {
  label: string;
  value?: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={useStyles().row}>
      <Text>{label}</Text>
      {children ?? <Text tone="muted">{value}</Text>}
    </View>
  );
}

function Remark({ text }: { text: string }): ReactElement {
  return (
    <Text variant="small" tone="muted" style={useStyles().remark}>
      {text}
    </Text>
  );
}

function DisplaySection(): ReactElement {
  const { t } = useStrings();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const change = (changes: Partial<Settings>): void => void dispatch(changePreferences(changes));
  const article = useArticlesQuery([SAMPLE_ID]).data?.[SAMPLE_ID];
  const sample = article && worded(settings.readingLanguage, article.textZh, article.textEn);

  const choice = <Key extends 'theme' | 'readingLanguage' | 'interfaceLanguage'>(
    key: Key,
    values: readonly Settings[Key][],
    labelOf: (value: Settings[Key]) => string,
  ): ReactElement => {
    const label = t(`settings.${key as 'theme' | 'readingLanguage' | 'interfaceLanguage'}`);
    return (
      <Row label={label}>
        <Segmented
          {...{ label, values, labelOf }}
          chosen={settings[key]}
          onChoose={(value) => change({ [key]: value })}
          style={styles.choice}
        />
      </Row>
    );
  };

  return (
    <Section title={t('settings.display')}>
      {choice('theme', THEMES, (value) => t(`settings.themes.${value}`))}
      {choice('interfaceLanguage', INTERFACE_LANGUAGES, (value) =>
        t(`settings.interfaceLanguages.${value}`),
      )}
      {choice('readingLanguage', READING_LANGUAGES, (value) =>
        t(`settings.readingLanguages.${value}`),
      )}
      <Row label={t('settings.fontSize')}>
        <FontSizeStepper
          size={settings.fontSize}
          range={FONT_SIZES}
          onChange={(fontSize) => change({ fontSize })}
        />
      </Row>
      {sample && (
        <Text lang={sample.lang} lawSize={settings.fontSize}>
          {sample.text}
        </Text>
      )}
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { t, language } = useStrings();
  const styles = useStyles();
  const navigation = useNavigation();
  const { contentVersion, lawAsOf } = useAppSelector(selectCatalogue);
  const { data: storage } = useStorageUseQuery(undefined);

  return (
    <ScrollingPage>
      <DisplaySection />
      <Section title={t('settings.content')}>
        <Row label={t('settings.contentVersion')} value={contentVersion} />
        <Row label={t('settings.asOf')} value={formatDate(language, lawAsOf)} />
        <Touchable role="link" style={styles.row} onPress={() => navigation.navigate('Sources')}>
          <Text>{t('settings.sources')}</Text>
          <Icon name="chevron-forward" size={17} />
        </Touchable>
        <Remark text={t('settings.prevails')} />
      </Section>
      {storage && (
        <Section title={t('settings.storage')}>
          <Row label={t('settings.packSize')} value={formatBytes(storage.packBytes)} />
          <Row
            label={t('settings.userSize')}
            value={
              storage.userBytes === null ? t('settings.unreadable') : formatBytes(storage.userBytes)
            }
          />
          <Remark text={t(`settings.safekeeping.${storage.safekeeping}`)} />
          <Remark text={t('settings.privacy')} />
        </Section>
      )}
    </ScrollingPage>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { paddingTop: SPACE.xl },
  sectionTitle: { paddingBottom: SPACE.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    minHeight: 52,
    paddingVertical: SPACE.sm,
    borderTopColor: colors.rule,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  choice: { width: '100%', maxWidth: 420 },
  remark: { paddingTop: SPACE.sm },
}));
