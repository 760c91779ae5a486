import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isSecondClick } from '../../../component/controls/secondClick';
import { Icon } from '../../../component/Icon';
import { Panel } from '../../../component/Panel';
import { Text } from '../../../component/Text';
import { Touchable } from '../../../component/controls/Touchable';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { CODE_ID } from '../../../store/law/ids';
import { useOutlineQuery } from '../../../store/library/libraryApi';
import { changePreferences } from '../../../store/settings/preferences';
import { FAVOURITES } from '../../../store/settings/settings';
import { selectSettings } from '../../../store/settings/settingsSlice';
import { useStrings, worded } from '../../../theme/i18n';
import { GUTTER, SPACE } from '../../../theme/metrics';
import { LinkRow } from '../rows';

interface Source {
  id: string;
  label: string;
  advice?: string;
}

export function SourceRow(): ReactElement {
  const { t, language } = useStrings();
  const dispatch = useAppDispatch();
  const [isOpen, setOpen] = useState(false);
  const { dailySource } = useAppSelector(selectSettings);
  const books = Object.values(useOutlineQuery(CODE_ID).data?.divisions ?? {})
    .filter(({ kind }) => kind === 'book')
    .map(({ id, labelZh, labelEn }) => ({ id, label: worded(language, labelZh, labelEn).text }));
  const wholeCode = { id: CODE_ID, label: t('daily.wholeCode') };
  const sources: Source[] = [
    wholeCode,
    ...books,
    { id: FAVOURITES, label: t('daily.favourites'), advice: t('daily.favouritesAdvice') },
  ];
  const chosen = sources.find(({ id }) => id === dailySource) ?? wholeCode;

  const option = (source: Source): ReactElement => (
    <Touchable
      key={source.id}
      role="radio"
      aria-checked={source === chosen}
      style={styles.option}
      onPress={() => {
        if (isSecondClick()) return;
        void dispatch(changePreferences({ dailySource: source.id }));
        setOpen(false);
      }}
    >
      <View style={styles.words}>
        <Text tone={source === chosen ? 'accent' : 'ink'}>{source.label}</Text>
        {source.advice && (
          <Text variant="small" tone="muted">
            {source.advice}
          </Text>
        )}
      </View>
      {source === chosen && <Icon name="checkmark" tone="accent" />}
    </Touchable>
  );

  return (
    <>
      <LinkRow label={t('daily.source')} choice={chosen.label} onPress={() => setOpen(true)} />
      {isOpen && (
        <Panel title={t('daily.source')} onClose={() => setOpen(false)}>
          <ScrollView contentContainerStyle={styles.options}>
            <View role="radiogroup" aria-label={t('daily.source')}>
              {sources.map(option)}
            </View>
          </ScrollView>
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { paddingBottom: SPACE.lg },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
});
