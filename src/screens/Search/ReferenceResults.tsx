import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../component/controls/Button';
import { ModelLegend } from '../../component/law/ModelWritten';
import { Column } from '../../component/Page';
import { Text } from '../../component/Text';
import type { FoundArticle, References } from '../../store/search/types';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import { useLikelyReading, type ReaderParams } from '../shared/routes';
import { CitedList } from './CitedList';

/** The one article that Enter opens, if a query names one and nothing else. */
export function articleToOpen({ cited, isWhole }: References): FoundArticle | undefined {
  const [first] = cited;
  return isWhole && cited.length === 1 && first?.kind === 'found' && !first.isPartMissing
    ? first
    : undefined;
}

interface Props {
  references: References;
  onOpen: (params: ReaderParams) => void;
  onFullText: () => void;
}

/** The answer to a query that is references and nothing else. */
export function ReferenceResults({ references, onOpen, onFullText }: Props): ReactElement {
  const { t } = useStrings();
  useLikelyReading(articleToOpen(references)?.article.id);
  const showsArticles = references.cited.some(
    ({ kind }) => kind === 'found' || kind === 'ambiguous',
  );
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      {articleToOpen(references) && (
        <Column style={styles.prompt}>
          <Text variant="caption" tone="muted">
            {t('search.goTo')}
          </Text>
        </Column>
      )}
      <CitedList references={references} isWhole onOpen={onOpen} />
      <Column style={styles.footer}>
        {showsArticles && <ModelLegend text={t('editorial.short')} style={styles.legend} />}
        <Button label={t('search.fullText')} onPress={onFullText} />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
  footer: {
    gap: SPACE.sm,
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    paddingBottom: SPACE.xl,
  },
  legend: { alignSelf: 'stretch' },
});
