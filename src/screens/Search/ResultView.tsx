import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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

/** Document, number and heading. The heading is in the language that the query hit, if it did. */
export function ResultTitle({ article, hits = { zh: [], en: [] } }: TitleProps): ReactElement {
  const { t, language } = useStrings();
  const other = language === 'zh' ? 'en' : 'zh';
  const lang = !hits[language].length && hits[other].length ? other : language;
  const heading = lang === 'zh' ? article.heading : article.headingEn;
  const name = articleName(language, article);
  const isCode = article.documentType === 'code';
  const isKnowledge = article.documentType === 'knowledge';
  const title = isCode
    ? t('types.code')
    : isKnowledge
      ? t('types.knowledge')
      : article.documentTitle;
  // Only a knowledge point's first section has its title for a heading.
  const subject = heading ?? (isKnowledge ? article.documentTitle : null);
  return (
    <Text variant="small">
      <Text
        variant={name.text ? 'small' : 'label'}
        tone={name.text ? 'muted' : 'accent'}
        lang={isCode || isKnowledge ? language : 'zh'}
      >
        {title}
      </Text>
      {name.text !== '' && (
        <Text variant="label" tone="accent" lang={name.lang}>
          {`  ${name.text}`}
        </Text>
      )}
      {subject && (
        <Text variant="small" lang={heading ? lang : 'zh'}>
          {'  '}
          <Highlighted text={subject} highlights={hits[lang]} />
          {'\u00A0'}
          <ModelMark />
        </Text>
      )}
    </Text>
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
}));
