import { skipToken } from '@reduxjs/toolkit/query';
import { memo, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { EmptyState, ReadFailure } from '../../component/EmptyState';
import { List, type ListHandle } from '../../component/List';
import type { DocumentType } from '../../store/law/types';
import { useResultRowsQuery } from '../../store/search/searchApi';
import type { Match, SearchResults, SearchView } from '../../store/search/types';
import { useStrings } from '../../theme/i18n';
import { Filters } from './Filters';
import { ResultView } from './ResultView';
import { Summary } from './Summary';

interface Props {
  results: SearchResults;
  filter: SearchView;
  /** What the query cites, if it cites anything. */
  cited: ReactElement | null;
  /** An input method has not finished, so it is too soon to say that nothing matches. */
  isUnfinished: boolean;
  onFilter: (filter: SearchView) => void;
  onOpen: (id: string, type: DocumentType) => void;
}

export const WordResults = memo(function WordResults({
  results,
  filter,
  cited,
  isUnfinished,
  onFilter,
  onOpen,
}: Props): ReactElement {
  const { t } = useStrings();
  const { view, counts, matches, patterns } = results;
  const list = useRef<ListHandle>(null);
  useLayoutEffect(
    () => void list.current?.scrollToOffset({ offset: 0, animated: false }),
    [results],
  );

  // Most searches end on the first page, so the rest is read only when the user nears its end.
  const [extended, setExtended] = useState<SearchResults | null>(null);
  const later = matches.slice(results.rows.length);
  const rest = useResultRowsQuery(
    extended === results && later.length ? { matches: later, patterns } : skipToken,
  );
  const items = useMemo(() => {
    const sections = matches.map(({ kind, type }) =>
      view === 'auto' ? `${t(`types.${type}`)} · ${t(`search.${kind}`)}` : t(`search.${kind}`),
    );
    return [...results.rows, ...(rest.currentData ?? [])].map((row, at) => ({
      row,
      type: (matches[at] as Match).type,
      section: sections[at] === sections[at - 1] ? undefined : sections[at],
    }));
  }, [matches, rest.currentData, results.rows, t, view]);

  const hasExact = counts.all + counts.repealed > 0;
  const isEmpty = matches.length === 0 && !cited;
  const summary = <Summary results={results} filter={filter} onFilter={onFilter} />;
  const state = isUnfinished ? 'keepTyping' : 'none';
  return (
    <>
      <Filters counts={hasExact ? counts : undefined} chosen={filter} onChoose={onFilter} />
      {!cited && !(isEmpty && isUnfinished) && summary}
      {isEmpty ? (
        !hasExact && (
          <EmptyState
            icon="search-outline"
            title={t(`search.${state}`)}
            advice={t(`search.${state}Advice`)}
          />
        )
      ) : (
        <List
          ref={list}
          ListHeaderComponent={
            cited && (
              <>
                {cited}
                {matches.length > 0 && summary}
              </>
            )
          }
          data={items}
          extraData={onOpen}
          // By rank, so that each keystroke refills the rows on screen and does not build new ones.
          keyExtractor={(_, index) => String(index)}
          estimatedItemSize={110}
          drawDistance={60}
          renderItem={({ item }) => (
            <ResultView {...item} isBrief={view === 'auto'} onOpen={onOpen} />
          )}
          onEndReached={() => setExtended(results)}
          onEndReachedThreshold={1}
          ListFooterComponent={rest.isError ? <ReadFailure onRetry={rest.refetch} /> : null}
        />
      )}
    </>
  );
});
