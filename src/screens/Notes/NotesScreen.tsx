import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ChipGroup } from '../../component/controls/ChipGroup';
import { EmptyState } from '../../component/EmptyState';
import { IconButton } from '../../component/controls/IconButton';
import { List } from '../../component/List';
import { Column, Page } from '../../component/Page';
import { Segmented } from '../../component/controls/Segmented';
import { TextField } from '../../component/controls/TextField';
import { problemOf } from '../../store/api';
import { termsOf, type RecordFilter } from '../../store/notes/lists';
import { notesApi, useRecordsInfiniteQuery, useTagsQuery } from '../../store/notes/notesApi';
import type { AppThunk } from '../../store/store';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import { ExportPanel } from './ExportPanel';
import { PlayListButton } from './PlayListButton';
import { RecordRow } from './RecordRow';
import { useGuardedDelete } from './useGuardedDelete';
import { WaitingDrafts } from './WaitingDrafts';

const KINDS = ['note', 'favourite'] as const;

/** Starts to read what the screen first shows, so that the database works while it is drawn. */
export const prepareNotes = (): AppThunk<void> => (dispatch) => {
  const { records, tags } = notesApi.endpoints;
  void dispatch(records.initiate({ kind: 'note', tag: null, query: '' }, { subscribe: false }));
  void dispatch(tags.initiate({ kind: 'note', query: '' }, { subscribe: false }));
};

export function NotesScreen(): ReactElement {
  const { t } = useStrings();
  const [{ kind, tag }, setChosen] = useState<RecordFilter>({ kind: 'note', tag: null });
  const [query, setQuery] = useState('');
  const [isExporting, setExporting] = useState(false);
  // What was found stays on screen until the next is, so that typing does not flicker.
  const { data: offered = [] } = useTagsQuery({ kind, query });
  const { data, currentData, error, refetch, fetchNextPage } = useRecordsInfiniteQuery({
    kind,
    tag,
    query,
  });
  const remove = useGuardedDelete();
  const records = useMemo(() => data?.pages.flat(), [data]);
  // The list starts afresh when another filter's rows arrive, and is not drawn again before that.
  const filterKey = JSON.stringify([kind, tag, query]);
  const [listKey, setListKey] = useState(filterKey);
  if (currentData && listKey !== filterKey) setListKey(filterKey);
  // The chosen tag goes when its last record does.
  if (tag !== null && !query && currentData?.pages[0]?.length === 0) setChosen({ kind, tag: null });
  const tags =
    tag === null || offered.some((other) => other.tag === tag)
      ? offered
      : [{ tag, total: undefined }, ...offered];

  const body = (): ReactElement | undefined => {
    if (error) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t('notes.unreadable')}
          advice={t(`storage.${problemOf(error)}`)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      );
    }
    if (records?.length === 0 && query) {
      return (
        <EmptyState
          icon="search-outline"
          title={t('notes.noMatch')}
          advice={t('notes.noMatchAdvice')}
        />
      );
    }
    if (records?.length === 0) {
      const icon = kind === 'note' ? 'create-outline' : 'star-outline';
      return (
        <EmptyState
          icon={icon}
          title={t(`notes.empty.${kind}`)}
          advice={t(`notes.emptyAdvice.${kind}`)}
        />
      );
    }
    return (
      records && (
        <List
          key={listKey}
          data={records}
          keyExtractor={(record) => record.id}
          estimatedItemSize={150}
          drawDistance={100}
          renderItem={({ item }) => <RecordRow record={item} onDelete={remove} />}
          onEndReached={() => void fetchNextPage()}
          onEndReachedThreshold={2}
        />
      )
    );
  };

  return (
    <Page>
      <Column style={styles.top}>
        <Segmented
          label={t('notes.kinds')}
          values={KINDS}
          labelOf={(value) => t(`notes.${value}`)}
          chosen={kind}
          onChoose={(next) => setChosen({ kind: next, tag: null })}
        />
        <View style={styles.finder}>
          <TextField
            testID="notes-search"
            label={t('notes.search')}
            placeholder={t('notes.search')}
            inputMode="search"
            autoCapitalize="none"
            clearButtonMode="while-editing"
            onChangeText={(typed) => setQuery(termsOf(typed).join(' '))}
            style={styles.field}
          />
          {Boolean(records?.length) && <PlayListButton filter={{ kind, tag, query }} />}
          <IconButton
            testID="export-notes"
            icon="share-outline"
            label={t('digest.title')}
            onPress={() => setExporting(true)}
          />
        </View>
        <WaitingDrafts />
      </Column>
      {tags.length > 0 && (
        <Column>
          <ChipGroup<string | null>
            scrolls
            label={t('notes.tags')}
            chips={[
              { value: null, label: t('notes.allTags') },
              ...tags.map((each) => ({ value: each.tag, label: each.tag, total: each.total })),
            ]}
            chosen={tag}
            onChoose={(next) => setChosen({ kind, tag: next })}
          />
        </Column>
      )}
      <GestureHandlerRootView>{body()}</GestureHandlerRootView>
      {isExporting && <ExportPanel tag={tag} onClose={() => setExporting(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  finder: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  field: { flex: 1, minWidth: 0 },
  top: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
});
