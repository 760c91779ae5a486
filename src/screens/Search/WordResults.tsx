import { skipToken } from '@reduxjs/toolkit/query';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../component/ChipGroup';
import { EmptyState, ReadFailure } from '../../component/EmptyState';
import { List, type ListHandle } from '../../component/List';
import { ModelLegend } from '../../component/ModelWritten';
import { Column } from '../../component/Page';
import { Text } from '../../component/Text';
import { DOCUMENT_TYPES } from '../../store/law/types';
import { useResultRowsQuery } from '../../store/search/searchApi';
import type { SearchFilter, SearchResults } from '../../store/search/types';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import { ResultView } from './ResultView';

const FILTERS = ['all', ...DOCUMENT_TYPES] as const;

const PUNCTUATION = /["“”‘「」『』《》,，、.。;；:：!！?？-]+/g;

interface Props {
  query: string;
  results: SearchResults;
  /** What the query names, if it names anything. */
  offers: ReactElement | null;
  onRetype: (query: string) => void;
  onFilter: (filter: SearchFilter) => void;
  onOpen: (id: string) => void;
}

export function WordResults({
  query,
  results,
  offers,
  onRetype,
  onFilter,
  onOpen,
}: Props): ReactElement {
  const { t } = useStrings();
  const { filter, counts, matches } = results;
  const list = useRef<ListHandle>(null);
  useLayoutEffect(
    () => void list.current?.scrollToOffset({ offset: 0, animated: false }),
    [results],
  );

  // Most searches end on the first page, so the rest is read only when the user nears its end.
  const [extended, setExtended] = useState<SearchResults | null>(null);
  const positions = matches.slice(results.rows.length);
  const rest = useResultRowsQuery(
    extended === results && positions.length ? { query, positions } : skipToken,
  );
  const rows = useMemo(
    () => [...results.rows, ...(rest.currentData ?? [])],
    [rest.currentData, results],
  );

  const total = counts[filter];
  // Punctuation is matched as typed, which whoever puts a phrase in quotes does not expect.
  const bare = query.replace(PUNCTUATION, ' ').trim();
  const canRetype = counts.all === 0 && bare !== '' && bare !== query.trim();
  return (
    <>
      <Column>
        <ChipGroup
          scrolls
          label={t('search.filter')}
          chips={FILTERS.map((value) => ({
            value,
            label: t(`types.${value}`),
            total: counts[value],
          }))}
          chosen={filter}
          onChoose={onFilter}
        />
        <View style={styles.summary}>
          <Text variant="caption" tone="muted" testID="search-total" aria-live="polite">
            {total > matches.length
              ? t('search.capped', { shown: matches.length, total })
              : t('search.total', { total })}
          </Text>
          {(total > 0 || offers) && (
            <ModelLegend text={t('editorial.short')} style={styles.legend} />
          )}
        </View>
      </Column>
      {total === 0 && !offers ? (
        <EmptyState
          icon="search-outline"
          title={t('search.none')}
          advice={t(counts.all ? 'search.noneOfType' : 'search.noneAdvice')}
          action={
            canRetype
              ? { label: t('search.withoutPunctuation'), onPress: () => onRetype(bare) }
              : undefined
          }
        />
      ) : (
        <List
          ref={list}
          ListHeaderComponent={offers}
          data={rows}
          extraData={onOpen}
          // By rank, so that each keystroke refills the rows on screen and does not build new ones.
          keyExtractor={(_, index) => String(index)}
          estimatedItemSize={110}
          drawDistance={60}
          renderItem={({ item }) => <ResultView row={item} onOpen={onOpen} />}
          onEndReached={() => setExtended(results)}
          onEndReachedThreshold={1}
          ListFooterComponent={rest.isError ? <ReadFailure onRetry={rest.refetch} /> : null}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACE.sm,
  },
  legend: { flexShrink: 1 },
});
