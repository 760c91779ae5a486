import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../component/Text';
import type { Division } from '../../../store/library/outline';
import { useAppSelector } from '../../../store/hooks';
import { selectReadingLanguage } from '../../../store/settings/settingsSlice';
import { worded } from '../../../theme/i18n';
import { SPACE } from '../../../theme/metrics';
import { useReadingSize } from '../../../theme/theme';
import { shownLanguages } from '../hits/hits';
import { useMeasure } from './layout';
import { useReader } from '../visit';

const SCALES: Record<Division['kind'], number> = {
  book: 1.45,
  part: 1.25,
  chapter: 1.15,
  group: 1.1,
  section: 1,
};

/** The title of a Book, chapter or other division, in the flow of the text. */
export function DivisionRow({ division }: { division: Division }): ReactElement {
  const { landmarks } = useReader().keeper;
  const language = useAppSelector(selectReadingLanguage);
  const size = useReadingSize() * SCALES[division.kind];
  const languages = shownLanguages({ textEn: division.labelEn }, language);
  return (
    <View
      ref={landmarks.ref(division.id)}
      testID={`division-${division.id}`}
      accessible
      role="heading"
      aria-level={2}
      style={[useMeasure(), division.kind === 'book' ? styles.book : styles.row]}
    >
      {languages.map((lang, index) => (
        <Text
          key={lang}
          lang={lang}
          lawSize={index ? size * 0.8 : size}
          style={[styles.title, !index && styles.first]}
        >
          {worded(lang, division.labelZh, division.labelEn).text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.xl },
  book: { paddingTop: SPACE.xxl },
  title: { textAlign: 'center' },
  first: { fontWeight: '700' },
});
