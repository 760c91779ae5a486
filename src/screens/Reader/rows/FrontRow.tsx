import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../component/Text';
import { worded } from '../../../theme/i18n';
import { SPACE } from '../../../theme/metrics';
import { themedStyles, useReadingSize } from '../../../theme/theme';
import { DocumentFacts } from '../panels/DocumentFacts';
import { shownLanguages } from '../hits/hits';
import { useMeasure } from './layout';
import { useReader } from '../ReaderContext';
import { FRONT_KEY } from './rows';

/** A document's title page. */
export function FrontRow(): ReactElement {
  const { source, language, landmarks } = useReader();
  const styles = useStyles();
  const size = useReadingSize();
  return (
    <View
      ref={landmarks.ref(FRONT_KEY)}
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
              {worded(lang, source.titleZh, source.titleEn).text}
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
