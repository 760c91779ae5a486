import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ChipGroup } from '../../component/ChipGroup';
import { EmptyState } from '../../component/EmptyState';
import { List } from '../../component/List';
import { Column, Page } from '../../component/Page';
import { Segmented } from '../../component/Segmented';
import { problemOf } from '../../store/api';
import { useRecordsInfiniteQuery, useTagsQuery } from '../../store/notes/notesApi';
import type { RecordFilter } from '../../store/notes/records';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import { RecordRow } from './RecordRow';
import { useGuardedDelete } from './useGuardedDelete';
import { WaitingDrafts } from './WaitingDrafts';

const FIRST_TAGS = 12;
const KINDS = ['note', 'favourite'] as const;

export function NotesScreen(): ReactElement {
  const { t } = useStrings();
  const [chosen, setChosen] = useState<RecordFilter>({ kind: 'note', tag: null });
  const { kind } = chosen;
  const { currentData: allTags } = useTagsQuery(kind);
  // Hundreds of chips would hold up the list, so those beyond the first screenful follow it.
  const tags = useDeferredValue(allTags) ?? allTags?.slice(0, FIRST_TAGS) ?? [];
  // The chosen tag goes when its last record does.
  const tag = tags.some((other) => other.tag === chosen.tag) ? chosen.tag : null;
  const { currentData, error, refetch, fetchNextPage } = useRecordsInfiniteQuery({ kind, tag });
  const remove = useGuardedDelete();
  const records = useMemo(() => currentData?.pages.flat(), [currentData]);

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
          key={JSON.stringify([kind, tag])}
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
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
});
