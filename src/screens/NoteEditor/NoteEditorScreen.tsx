import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { EmptyState } from '../../component/EmptyState';
import { Page } from '../../component/Page';
import { problemOf } from '../../store/api';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { documentIdOf } from '../../store/law/ids';
import { selectDocumentsById } from '../../store/library/librarySlice';
import type { AutosaveStart } from '../../store/notes/autosave';
import { editorOpened, selectBegunNote } from '../../store/notes/editorSlice';
import { useEditorStartQuery } from '../../store/notes/notesApi';
import { useStrings } from '../../theme/i18n';
import type { ScreenProps } from '../shared/routes';
import { NoteForm } from './NoteForm';

/** Edits a note, or a favourite's tags. */
export function NoteEditorScreen({ route: { params } }: ScreenProps<'NoteEditor'>): ReactElement {
  const { t } = useStrings();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const begun = useAppSelector(selectBegunNote);
  useEffect(() => void dispatch(editorOpened()), [dispatch]);

  // Fixed once found: from then on the form holds the truth, whatever becomes of the queries.
  const [start, setStart] = useState<AutosaveStart | null>(
    begun?.id === params.id ? { record: begun, status: 'new' } : null,
  );
  const source = useAppSelector(selectDocumentsById).get(documentIdOf(params.article ?? ''));
  const { currentData, error, isFetching, refetch } = useEditorStartQuery(
    { address: params, source },
    { skip: start !== null, refetchOnMountOrArgChange: true },
  );
  if (start) return <NoteForm start={start} address={params} />;
  if (isFetching) return <Page>{null}</Page>;
  if (currentData) setStart(currentData);

  return (
    <Page>
      {error ? (
        <EmptyState
          icon="alert-circle-outline"
          title={t('notes.unreadable')}
          advice={t(`storage.${problemOf(error)}`)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title={t('editor.missing')}
          advice={t('editor.missingAdvice')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      )}
    </Page>
  );
}
