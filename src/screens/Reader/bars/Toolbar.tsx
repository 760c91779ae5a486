import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAfterPaint } from '../../../component/afterPaint';
import { FontSizeStepper } from '../../../component/controls/FontSizeStepper';
import { IconButton } from '../../../component/controls/IconButton';
import { Segmented } from '../../../component/controls/Segmented';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { changePreferences } from '../../../store/settings/preferences';
import { FONT_SIZES, READING_LANGUAGES } from '../../../store/settings/settings';
import { selectSettings } from '../../../store/settings/settingsSlice';
import { useStrings } from '../../../theme/i18n';
import { themedStyles } from '../../../theme/theme';
import { HitBar } from '../hits/HitBar';
import { usePanel } from '../panels/usePanel';
import { SelectionActions } from '../selection/SelectionActions';
import { useReader, useVisit } from '../visit';
import { Bar } from './Bar';

/** A phone on its side is lower than this. */
const ROOM_FOR_TWO_BARS = 480;

/** The Reader's two controls are the same settings as in Settings. */
const DisplayBar = memo(function DisplayBar(): ReactElement {
  const { t } = useStrings();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const panel = usePanel();
  // The text is painted first.
  if (!useAfterPaint(true)) return <Bar />;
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
          onPress={() => panel.show('about')}
        />
      </View>
    </Bar>
  );
});

/** The bars under the text: a search's hits, and the display's controls or a selection's actions. */
export const Toolbar = memo(function Toolbar({
  isWide,
  isActive,
}: {
  isWide: boolean;
  isActive: boolean;
}): ReactElement {
  const { search } = useReader().opening;
  const styles = useStyles();
  const hasHits = useVisit(({ hit }) => hit !== null) && search !== null;
  const hasSelection = useVisit(({ selected }) => selected !== undefined) && !isWide;
  const isLow = useWindowDimensions().height < ROOM_FOR_TWO_BARS;
  return (
    <View style={[styles.bars, { paddingBottom: useSafeAreaInsets().bottom }]}>
      {hasHits && <HitBar search={search} />}
      {hasSelection ? (
        <SelectionActions isActive={isActive} />
      ) : (
        !(hasHits && isLow) && <DisplayBar />
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  bars: {
    backgroundColor: colors.surface,
    borderTopColor: colors.rule,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  languages: { width: 210, flexShrink: 1 },
  end: { flexDirection: 'row', marginLeft: 'auto' },
}));
