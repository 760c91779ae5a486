import { memo, type ReactElement } from 'react';
import { List } from '../../component/List';
import { useAppDispatch } from '../../store/hooks';
import type { RecordFilter } from '../../store/notes/lists';
import { notesApi, type ListedRecord } from '../../store/notes/notesApi';
import { RecordRow } from './RecordRow';

interface Props {
  filter: RecordFilter;
  records: ListedRecord[];
  onDelete: (id: string) => void;
}

export const RecordList = memo(function RecordList({
  filter,
  records,
  onDelete,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const readMore = (): void =>
    void dispatch(
      notesApi.endpoints.records.initiate(filter, { direction: 'forward', subscribe: false }),
    );
  return (
    <List
      data={records}
      keyExtractor={(record) => record.id}
      estimatedItemSize={150}
      drawDistance={100}
      renderItem={({ item }) => <RecordRow record={item} onDelete={onDelete} />}
      onEndReached={readMore}
      onEndReachedThreshold={2}
    />
  );
});
