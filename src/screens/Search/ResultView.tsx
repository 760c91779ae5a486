import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { articleName } from '../../component/articleName';
import { Highlighted } from '../../component/Highlighted';
import { ModelMark } from '../../component/ModelWritten';
import { Column } from '../../component/Page';
import { Text } from '../../component/Text';
import { Touchable } from '../../component/Touchable';
import type { Language, Span } from '../../store/law/types';
import type { ArticleLabel, MarkedText, ResultRow } from '../../store/search/types';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

interface TitleProps {
  article: ArticleLabel;
  hits?: Record<Language, Span[]>;
}

/** Number, heading and document. The heading is in the language that the query hit, if it did. */
export function ResultTitle({ article, hits = { zh: [], en: [] } }: TitleProps): ReactElement {
  const { t, language } = useStrings();
  const styles = useStyles();
  const other = language === 'zh' ? 'en' : 'zh';
  const lang = !hits[language].length && hits[other].length ? other : language;
  const heading = lang === 'zh' ? article.heading : article.headingEn;
  const name = articleName(language, article);
  const isCode = article.documentType === 'code';
  const isKnowledge = article.documentType === 'knowledge';
  return (
    <View style={styles.title}>
      {name.text !== '' && (
        <Text variant="label" tone="accent" lang={name.lang}>
          {name.text}
        </Text>
      )}
      {heading && (
        <Text variant="small" lang={lang} style={styles.shrinks}>
          <Highlighted text={heading} highlights={hits[lang]} />
          {'\u00A0'}
          <ModelMark />
        </Text>
      )}
      <Text variant="caption" tone="muted" lang={isCode ? language : 'zh'} style={styles.document}>
        {isCode
          ? t('types.code')
          : isKnowledge
            ? `${t('types.knowledge')} · ${article.documentTitle} `
            : article.documentTitle}
        {isKnowledge && <ModelMark />}
      </Text>
    </View>
  );
}

const marked = ({ text, hits }: MarkedText): ReactElement => (
  <Highlighted text={text} highlights={hits} />
);

interface Props {
  row: ResultRow;
  onOpen: (id: string) => void;
}

export const ResultView = memo(function ResultView({ row, onOpen }: Props): ReactElement {
  const { t } = useStrings();
  const { snippet, matchedAlias, matchedTitle } = row;
  return (
    <Column>
      <Touchable
        role="link"
        testID={`search-result-${row.id}`}
        style={useStyles().row}
        onPress={() => onOpen(row.id)}
      >
        <ResultTitle article={row} hits={{ zh: row.headingHits, en: row.headingEnHits }} />
        {matchedTitle && row.documentType === 'case' && (
          <Text variant="small" lang="zh">
            {marked(matchedTitle)}
          </Text>
        )}
        {matchedAlias && (
          <Text variant="caption" tone="muted">
            {t('editorial.alias')} {marked(matchedAlias)} <ModelMark />
          </Text>
        )}
        <Text lang={snippet.lang} lawSize={15} numberOfLines={3}>
          {snippet.cutBefore && '…'}
          {marked(snippet)}
          {snippet.cutAfter && '…'}
        </Text>
      </Touchable>
    </Column>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    gap: 2,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.md,
    borderTopColor: colors.rule,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  shrinks: { flexShrink: 1 },
  document: { marginLeft: 'auto', flexShrink: 1 },
}));
