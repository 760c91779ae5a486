import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ModelLegend } from '../../../component/ModelWritten';
import { Text } from '../../../component/Text';
import { useStrings, worded } from '../../../theme/i18n';
import { GUTTER } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/theme';
import { useReader } from '../ReaderContext';

/** What a reader must know of the document wherever in it they have landed. */
export function Caution(): ReactElement | null {
  const { source, language: reading } = useReader();
  const { t, language } = useStrings();
  const styles = useStyles();
  const editorial =
    (source.type === 'code' && t('editorial.headings')) ||
    (source.type === 'knowledge' && t('editorial.knowledge'));
  const lacksEnglish = reading !== 'zh' && !source.hasEnglish;
  if (!editorial && !lacksEnglish && !source.noticeZh) return null;

  return (
    <View role="note" style={styles.strip}>
      {editorial && <ModelLegend text={editorial} />}
      {source.noticeZh && (
        <Text variant="caption" tone="accent" style={styles.line}>
          {worded(language, source.noticeZh, source.noticeEn).text}
        </Text>
      )}
      {lacksEnglish && (
        <Text variant="caption" tone="muted" style={styles.line}>
          {t('reader.noEnglish')}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { textAlign: 'center' },
  strip: {
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 3,
    borderBottomColor: colors.rule,
    borderBottomWidth: StyleSheet.hairlineWidth,
    userSelect: 'none',
  },
}));
