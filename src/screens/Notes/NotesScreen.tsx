import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { IconButton } from '../../component/controls/IconButton';
import { EmptyState } from '../../component/EmptyState';
import { Column, Page } from '../../component/Page';
import { problemOf } from '../../store/api';
import { useRecordsInfiniteQuery } from '../../store/notes/notesApi';
import type { RecordKind } from '../../store/notes/record';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import { FindField, KindChoice } from './controls';
import { ExportPanel } from './ExportPanel';
import { PlayListButton } from './PlayListButton';
import { RecordList } from './RecordList';
import { TagFilter } from './TagFilter';
import { useGuardedDelete } from './useGuardedDelete';
import { WaitingDrafts } from './WaitingDrafts';

export function NotesScreen(): ReactElement {
  const { t } = useStrings();
  const [kind, setKind] = useState<RecordKind>('note');
  const [tag, setTag] = useState<string | null>(null);
  const [query, setQuery] = useState('');
  const chooseKind = useCallback((next: RecordKind) => {
    setKind(next);
    setTag(null);
  }, []);
  const [isExporting, setExporting] = useState(false);
  // What was found stays on screen until the next is, so that typing does not flicker.
  const filter = useMemo(() => ({ kind, tag, query }), [kind, query, tag]);
  const { data, currentData, error, refetch } = useRecordsInfiniteQuery(filter);
  const remove = useGuardedDelete();
  const records = useMemo(() => data?.pages.flat(), [data]);
  // The list starts afresh when another filter's rows arrive, and is not drawn again before that.
  const [listed, setListed] = useState(filter);
  if (currentData && listed !== filter) setListed(filter);
  // The chosen tag goes when its last record does.
  if (tag !== null && !query && currentData?.pages[0]?.length === 0) setTag(null);

  const whyNoList = (): ReactElement | undefined => {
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
    return undefined;
  };
  const absence = whyNoList();

  return (
    <Page>
      <Column style={styles.top}>
        <View style={styles.bar}>
          <KindChoice chosen={kind} onChoose={chooseKind} />
          <PlayListButton filter={filter} disabled={!records?.length} />
          <IconButton
            testID="export-notes"
            icon="share-outline"
            label={t('digest.title')}
            onPress={() => setExporting(true)}
          />
        </View>
        <FindField onFind={setQuery} />
        <WaitingDrafts />
      </Column>
      <TagFilter kind={kind} query={query} chosen={tag} onChoose={setTag} />
      {absence ? (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
          {absence}
        </ScrollView>
      ) : (
        <GestureHandlerRootView>
          {records && (
            <RecordList
              key={JSON.stringify(listed)}
              filter={listed}
              records={records}
              onDelete={remove}
            />
          )}
        </GestureHandlerRootView>
      )}
      {isExporting && <ExportPanel tag={tag} onClose={() => setExporting(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginRight: -SPACE.md },
  top: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
