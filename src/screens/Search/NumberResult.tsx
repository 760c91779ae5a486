import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { Highlighted } from '../../component/Highlighted';
import { ModelLegend } from '../../component/ModelWritten';
import { Notice } from '../../component/Notice';
import { Column } from '../../component/Page';
import { Text } from '../../component/Text';
import { Touchable } from '../../component/Touchable';
import { useAppSelector } from '../../store/hooks';
import { articleId, CODE_ID } from '../../store/law/ids';
import { linesAt, splitLines } from '../../store/law/structure';
import type { Pinpoint } from '../../store/law/types';
import type { ArticlePreview, LookUpOutcome } from '../../store/search/types';
import { selectReadingLanguage } from '../../store/settings/settingsSlice';
import { useStrings, worded } from '../../theme/i18n';
import { GUTTER, RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import type { ReaderParams } from '../shared/routes';
import { ResultTitle } from './ResultView';

const REPEALING_ARTICLE = articleId(CODE_ID, 1260);

interface PreviewProps {
  article: ArticlePreview;
  pinpoint?: Pinpoint;
  /** The most lines of text to show; all of them if absent. */
  lines?: number;
  onOpen: (params: ReaderParams) => void;
}

export function Preview({ article, pinpoint = {}, lines, onOpen }: PreviewProps): ReactElement {
  const reading = useAppSelector(selectReadingLanguage);
  const { lang, text } = worded(reading, article.textZh, article.textEn);
  const marked = linesAt(article.textZh, pinpoint);
  const highlights = splitLines(text).filter((_, index) => marked.includes(index));
  return (
    <Touchable
      role="link"
      testID={`search-result-${article.id}`}
      style={useStyles().preview}
      onPress={() => onOpen({ id: article.id, ...pinpoint })}
    >
      <ResultTitle article={article} />
      <Text lang={lang} lawSize={16} numberOfLines={lines}>
        <Highlighted text={text} highlights={highlights} />
      </Text>
    </Touchable>
  );
}

interface Props {
  outcome: Exclude<LookUpOutcome, { kind: 'none' }>;
  onOpen: (params: ReaderParams) => void;
  onFullText: () => void;
}

function Outcome({ outcome, onOpen }: Omit<Props, 'onFullText'>): ReactElement {
  const { t } = useStrings();
  const icon = 'help-circle-outline';
  switch (outcome.kind) {
    case 'no-such-article': {
      const { documentTitle: title, lastNumber: last } = outcome;

      const advice = last
        ? t('search.lastArticle', { title, last })
        : t('search.noArticles', { title });
      return <EmptyState icon={icon} title={t('search.noSuchArticle')} advice={advice} />;
    }
    case 'repealed':
      return (
        <EmptyState
          icon={icon}
          title={t('search.repealed', { law: outcome.law })}
          advice={t('search.repealedAdvice')}
          action={{
            label: t('search.openRepeal'),
            onPress: () => onOpen({ id: REPEALING_ARTICLE }),
          }}
        />
      );
    case 'not-held':
      return (
        <EmptyState
          icon={icon}
          title={t('search.notHeld', { law: outcome.law })}
          advice={t('search.notHeldAdvice')}
        />
      );
    default: {
      const found = outcome.kind === 'found' ? outcome : null;
      return (
        <>
          {found ? (
            <Text variant="caption" tone="muted">
              {t('search.goTo')}
            </Text>
          ) : (
            <Notice text={t(outcome.articles.length > 1 ? 'search.ambiguous' : 'search.perhaps')} />
          )}
          {found?.missingPinpoint && <Notice isAlert text={t('search.noSuchPart')} />}
          {outcome.articles.map((article) => (
            <Preview
              key={article.id}
              article={article}
              pinpoint={found?.pinpoint}
              onOpen={onOpen}
            />
          ))}
          {outcome.articles.some(({ heading }) => heading) && (
            <ModelLegend text={t('editorial.headings')} />
          )}
        </>
      );
    }
  }
}

/** What a typed article number leads to, or why it leads nowhere. */
export function NumberResult({ onFullText, ...outcome }: Props): ReactElement {
  const { t } = useStrings();
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Column style={styles.column}>
        <Outcome {...outcome} />
        <View style={styles.offer}>
          <Button label={t('search.fullText')} onPress={onFullText} />
        </View>
      </Column>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingBottom: SPACE.xl },
  preview: {
    gap: SPACE.xs,
    padding: SPACE.lg,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  offer: { alignItems: 'center' },
}));
