import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../component/Icon';
import { ModelLegend } from '../../../component/law/ModelWritten';
import { Text } from '../../../component/Text';
import { Touchable } from '../../../component/controls/Touchable';
import { useAppSelector } from '../../../store/hooks';
import { selectReadingLanguage } from '../../../store/settings/settingsSlice';
import { useStrings, worded } from '../../../theme/i18n';
import { GUTTER, SPACE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/theme';
import { NoticeLink } from '../panels/NoticeLink';
import { useReader } from '../visit';

/** What a reader must know of the document wherever in it they have landed: a line that unfolds. */
export const Caution = memo(function Caution({ isWide }: { isWide: boolean }): ReactElement | null {
  const { source } = useReader();
  const { t, language } = useStrings();
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const lacksEnglish = useAppSelector(selectReadingLanguage) !== 'zh' && !source.hasEnglish;
  // On a phone, a tap on a heading gives its legend.
  const editorial =
    (source.type === 'code' && isWide && t('editorial.headings')) ||
    (source.type === 'knowledge' && t('editorial.knowledge'));
  const notice = source.noticeZh && worded(language, source.noticeZh, source.noticeEn);
  if (!editorial && !lacksEnglish && !notice) return null;

  const noEnglish = lacksEnglish && (
    <Text variant="caption" tone="muted" style={styles.lines}>
      {t('reader.noEnglish')}
    </Text>
  );
  const lines = (
    <Text variant="caption" numberOfLines={isOpen || isWide ? undefined : 1} style={styles.lines}>
      {notice && (
        <Text variant="caption" tone="accent" lang={notice.lang}>
          {notice.text}
        </Text>
      )}
      {notice && noEnglish && ' '}
      {noEnglish}
    </Text>
  );
  return (
    <View role="note" testID="caution" style={styles.strip}>
      {editorial && <ModelLegend text={editorial} style={styles.line} />}
      {notice && !isWide ? (
        <Touchable
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={[styles.line, styles.fold]}
        >
          {lines}
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={14} />
        </Touchable>
      ) : (
        (notice || noEnglish) && (
          <View style={[styles.line, styles.fold]}>
            {notice ? lines : noEnglish}
            <NoticeLink source={source} />
          </View>
        )
      )}
      {isOpen && !isWide && <NoticeLink source={source} />}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  strip: {
    borderBottomColor: colors.rule,
    borderBottomWidth: StyleSheet.hairlineWidth,
    userSelect: 'none',
  },
  line: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 3,
  },
  fold: { alignItems: 'center', gap: SPACE.sm },
  lines: { flexShrink: 1 },
}));
