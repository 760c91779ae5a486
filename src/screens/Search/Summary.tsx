import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { ModelLegend } from '../../component/law/ModelWritten';
import { Notice } from '../../component/Notice';
import { Column } from '../../component/Page';
import { Text } from '../../component/Text';
import { MAX_MATCHES } from '../../store/search/exact/filters';
import type { SearchResults, SearchView } from '../../store/search/types';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';

interface Props {
  results: SearchResults;
  filter: SearchView;
  onFilter: (filter: SearchView) => void;
}

/** How the query was read, how many texts match it exactly, and where else to look. */
export function Summary({ results, filter, onFilter }: Props): ReactElement {
  const { t, language } = useStrings();
  const { view, counts, matches, readAs, alsoSought } = results;
  const total = counts[filter === 'auto' ? 'all' : filter];
  const isCapped = view !== 'auto' && total > MAX_MATCHES;
  const words = [...readAs, ...alsoSought].join(language === 'zh' ? '、' : ', ');
  const hasRows = matches.length > 0;

  const elsewhere = (): ReactElement | null => {
    if (filter !== 'auto' && view === 'auto' && hasRows) {
      return <Notice text={t('search.noneOfType', { type: t(`types.${filter}`) })} />;
    }
    const other = counts.all > 0 ? 'all' : 'repealed';
    if (total > 0 || counts[other] === 0) return null;
    return (
      <Notice text={t(`search.exactIn.${other}`, { total: counts[other] })}>
        <Button label={t('search.show')} onPress={() => onFilter(other)} />
      </Notice>
    );
  };

  return (
    <Column style={styles.summary}>
      {words !== '' && (
        <Text variant="small" testID="search-reading" aria-live="polite">
          {t(readAs.length > 0 ? 'search.readAs' : 'search.alsoSought', { words })}
        </Text>
      )}
      <View style={styles.line}>
        <Text variant="caption" tone="muted" testID="search-total" aria-live="polite">
          {isCapped
            ? t('search.capped', { shown: MAX_MATCHES, total })
            : t('search.total', { total })}
        </Text>
        {hasRows && <ModelLegend text={t('editorial.short')} style={styles.legend} />}
      </View>
      {elsewhere()}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs, paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  legend: { flexShrink: 1 },
});
