import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Highlighted } from '../../component/law/Highlighted';
import { LawWords } from '../../component/law/LawWords';
import { ModelMark } from '../../component/law/ModelWritten';
import { Column } from '../../component/Page';
import { Text } from '../../component/Text';
import { Touchable } from '../../component/controls/Touchable';
import { hasChinese } from '../../store/law/fold';
import type { DocumentType } from '../../store/law/types';
import type { MarkedText, ResultRow } from '../../store/search/types';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import { usePrepareReading } from '../shared/routes';
import { ResultTitle } from './ResultTitle';
import { SNIPPET_SIZE, useClip } from './useClip';

const marked = ({ text, hits }: MarkedText): ReactElement => (
  <Highlighted text={text} highlights={hits} />
);

interface Props {
  row: ResultRow;
  type: DocumentType;
  /** The name of the section that this row opens, if it opens one. */
  section: string | undefined;
  /** Keeps it short, so that several types fit on a screen. */
  isBrief: boolean;
  onOpen: (id: string, type: DocumentType) => void;
}

export const ResultView = memo(function ResultView({
  row,
  type,
  section,
  isBrief,
  onOpen,
}: Props): ReactElement {
  const { t } = useStrings();
  const styles = useStyles();
  const prepare = usePrepareReading();
  const { snippet, matchedAlias, matchedTitle } = row;
  const shown = useClip(isBrief ? 2 : 3)(snippet, snippet.lang);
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
        onPress={() => onOpen(row.id, type)}
      >
        <ResultTitle article={row} hits={{ zh: row.headingHits, en: row.headingEnHits }} />
        {matchedTitle && type === 'case' && (
          <Text variant="small" lang={hasChinese(matchedTitle.text) ? 'zh' : 'en'}>
            {marked(matchedTitle)}
          </Text>
        )}
        {matchedAlias && (
          <Text variant="caption" tone="muted">
            {t('editorial.alias')} {marked(matchedAlias)} <ModelMark />
          </Text>
        )}
        <Text lang={snippet.lang} lawSize={SNIPPET_SIZE}>
          {snippet.cutBefore && '…'}
          <LawWords text={shown.text} lang={snippet.lang} highlights={shown.hits} />
          {snippet.cutAfter && shown === snippet && '…'}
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
