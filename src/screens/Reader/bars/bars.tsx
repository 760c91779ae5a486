import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../component/Button';
import { FontSizeStepper } from '../../../component/FontSizeStepper';
import { IconButton } from '../../../component/IconButton';
import { useShortcut } from '../../../component/keyboard';
import { Segmented } from '../../../component/Segmented';
import { Text } from '../../../component/Text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { changePreferences } from '../../../store/settings/preferences';
import { FONT_SIZES, READING_LANGUAGES } from '../../../store/settings/settings';
import { selectSettings } from '../../../store/settings/settingsSlice';
import { useStrings } from '../../../theme/i18n';
import { COLUMN_WIDTH, SPACE } from '../../../theme/metrics';
import type { Hits } from '../hits/useHits';

function Bar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

/** The Reader's two controls are the same settings as in Settings. */
export function DisplayBar({ onAbout }: { onAbout: () => void }): ReactElement {
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <Bar>
      <Segmented
        label={t('settings.readingLanguage')}
        values={READING_LANGUAGES}
        labelOf={(value) => t(`settings.readingLanguages.${value}`)}
        chosen={settings.readingLanguage}
        onChoose={(readingLanguage) => void dispatch(changePreferences({ readingLanguage }))}
        style={styles.languages}
      />
      <View style={styles.end}>
        <FontSizeStepper
          size={settings.fontSize}
          range={FONT_SIZES}
          onChange={(fontSize) => void dispatch(changePreferences({ fontSize }))}
        />
        <IconButton
          icon="information-circle-outline"
          size={22}
          label={t('reader.about')}
          onPress={onAbout}
        />
      </View>
    </Bar>
  );
}

export function HitBar({
  hits,
  query,
  onClose,
}: {
  hits: Hits;
  query: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useStrings();
  return (
    <Bar>
      <View style={styles.counter}>
        <Text variant="label" numberOfLines={1}>
          {query}
        </Text>
        <Text variant="caption" tone="muted" testID="hit-counter" aria-live="polite">
          {t('hits.counter', hits.counter)}
        </Text>
      </View>
      <IconButton
        icon="chevron-up"
        tone="ink"
        label={t('hits.previous')}
        onPress={() => hits.step(-1)}
      />
      <IconButton
        icon="chevron-down"
        tone="ink"
        label={t('hits.next')}
        onPress={() => hits.step(1)}
      />
      <IconButton icon="close" label={t('hits.close')} onPress={onClose} />
    </Bar>
  );
}

export interface SelectionBarProps {
  /** An action that does not fit the selection is absent. */
  onCopy?: () => void;
  onFavourite?: () => void;
  onNote?: () => void;
  onCancel: () => void;
}

export function SelectionBar({
  onCopy,
  onFavourite,
  onNote,
  onCancel,
}: SelectionBarProps): ReactElement {
  const { t } = useStrings();
  useShortcut('Escape', onCancel);
  return (
    <Bar>
      {onCopy && <Button label={t('selection.copy')} onPress={onCopy} />}
      {onFavourite && (
        <View style={styles.wraps}>
          <Button label={t('selection.favourite')} onPress={onFavourite} />
        </View>
      )}
      {onNote && <Button label={t('selection.note')} onPress={onNote} />}
      <View style={styles.end}>
        <IconButton icon="close" label={t('selection.cancel')} onPress={onCancel} />
      </View>
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingLeft: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  languages: { width: 210, flexShrink: 1 },
  wraps: { flexShrink: 1 },
  end: { flexDirection: 'row', marginLeft: 'auto' },
  counter: { flex: 1, paddingLeft: SPACE.md },
});
