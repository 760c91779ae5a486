import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Highlighted } from '../../../component/law/Highlighted';
import { Text } from '../../../component/Text';
import { findHits } from '../../../store/law/hits';
import { useAppSelector } from '../../../store/hooks';
import { selectReadingLanguage } from '../../../store/settings/settingsSlice';
import { worded } from '../../../theme/i18n';
import { SPACE } from '../../../theme/metrics';
import { themedStyles, useReadingSize } from '../../../theme/theme';
import { DocumentFacts } from '../panels/DocumentFacts';
import { shownLanguages, useRowSearch } from '../hits/hits';
import { useMeasure } from './layout';
import { useReader } from '../visit';
import { FRONT_KEY } from './rows';

/** A document's title page. */
export function FrontRow(): ReactElement {
  const { source, text, keeper } = useReader();
  const language = useAppSelector(selectReadingLanguage);
  // A search finds a title under the document's first row.
  const { pattern } = useRowSearch(text.articles[0]?.id ?? '');
  const marked = (title: string): ReactElement => (
    <Highlighted text={title} highlights={pattern ? findHits(title, pattern) : []} />
  );
  const styles = useStyles();
  const size = useReadingSize();
  return (
    <View
      ref={keeper.landmarks.ref(FRONT_KEY)}
      testID="document-front"
      style={[useMeasure(), styles.front]}
    >
      <View accessible role="heading" aria-level={2}>
        {shownLanguages({ textEn: source.hasEnglish ? source.titleEn : null }, language).map(
          (lang, index) => (
            <Text
              key={lang}
              lang={lang}
              lawSize={size * (index ? 1 : 1.25)}
              style={[styles.title, !index && styles.first]}
            >
              {marked(worded(lang, source.titleZh, source.titleEn).text)}
            </Text>
          ),
        )}
      </View>
      <View style={styles.ornament} />
      {source.type !== 'knowledge' && <DocumentFacts source={source} />}
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  front: { paddingTop: SPACE.xl, gap: SPACE.lg },
  title: { textAlign: 'center' },
  first: { fontWeight: '700' },
  ornament: { alignSelf: 'center', width: 32, height: 2, backgroundColor: colors.accent },
  rule: { height: StyleSheet.hairlineWidth, backgroundColor: colors.rule },
}));
