import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Highlighted } from '../../component/Highlighted';
import { LawWords } from '../../component/LawWords';
import { ModelMark } from '../../component/ModelWritten';
import { Column } from '../../component/Page';
import { Text } from '../../component/Text';
import { Touchable } from '../../component/Touchable';
import { hasChinese } from '../../store/law/fold';
import type { MarkedText, ResultRow } from '../../store/search/types';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import { usePrepareReading } from '../shared/routes';
import { ResultTitle } from './ResultTitle';

const marked = ({ text, hits }: MarkedText): ReactElement => (
  <Highlighted text={text} highlights={hits} />
);

interface Props {
  row: ResultRow;
  /** The name of the section that this row opens, if it opens one. */
  section: string | undefined;
  /** Keeps it short, so that several types fit on a screen. */
  isBrief: boolean;
  onOpen: (row: ResultRow) => void;
}

export const ResultView = memo(function ResultView({
  row,
  section,
  isBrief,
  onOpen,
}: Props): ReactElement {
  const { t } = useStrings();
  const styles = useStyles();
  const prepare = usePrepareReading();
  const { snippet, matchedAlias, matchedTitle } = row;
  return (
    <Column>
      {section !== undefined && (
        <Text variant="caption" tone="muted" level={2} style={styles.section}>
          {section}
        </Text>
      )}
      <Touchable
        role="link"
        testID={`search-result-${row.id}`}
        style={[styles.row, section === undefined && styles.ruled]}
        onPressIn={() => prepare(row.id)}
        onPress={() => onOpen(row)}
      >
        <ResultTitle article={row} hits={{ zh: row.headingHits, en: row.headingEnHits }} />
        {matchedTitle && row.documentType === 'case' && (
          <Text variant="small" lang={hasChinese(matchedTitle.text) ? 'zh' : 'en'}>
            {marked(matchedTitle)}
          </Text>
        )}
        {matchedAlias && (
          <Text variant="caption" tone="muted">
            {t('editorial.alias')} {marked(matchedAlias)} <ModelMark />
          </Text>
        )}
        <Text lang={snippet.lang} lawSize={15} numberOfLines={isBrief ? 2 : 3}>
          {snippet.cutBefore && '…'}
          <LawWords text={snippet.text} lang={snippet.lang} highlights={snippet.hits} />
          {snippet.cutAfter && '…'}
        </Text>
      </Touchable>
    </Column>
  );
});

const useStyles = themedStyles((colors) => ({
  section: {
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.xs,
    fontWeight: '600',
    backgroundColor: colors.sunken,
  },
  row: { gap: 2, paddingHorizontal: GUTTER, paddingVertical: SPACE.md - 2 },
  ruled: { borderTopColor: colors.rule, borderTopWidth: StyleSheet.hairlineWidth },
}));
