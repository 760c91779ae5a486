import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { ReadFailure } from '../../component/EmptyState';
import { Page } from '../../component/Page';
import { useAppSelector } from '../../store/hooks';
import { documentIdOf } from '../../store/law/ids';
import { useDocumentTextQuery } from '../../store/library/libraryApi';
import { selectDocumentsById } from '../../store/library/librarySlice';
import { NotFound } from '../shared/NotFound';
import { DocumentReader } from './DocumentReader';
import type { ReaderParams } from '../shared/routes';
import { findRow, rowsOf } from './rows/rows';
import type { ReaderNavigation } from './place/usePlace';

/** Reads any document: the Code, an interpretation, a regulation, a case or a knowledge point. */
export function ReaderScreen({
  route: { params },
}: {
  route: { params: ReaderParams };
}): ReactElement {
  const navigation = useNavigation<ReaderNavigation>();
  const documentId = documentIdOf(params.id);
  const source = useAppSelector(selectDocumentsById).get(documentId);
  const {
    currentData: text,
    isError,
    refetch,
  } = useDocumentTextQuery(documentId, { skip: !source });
  const openElsewhere = useCallback(
    (next: ReaderParams) => navigation.replaceParams(next),
    [navigation],
  );

  if (source && !text) return <Page>{isError && <ReadFailure onRetry={refetch} />}</Page>;
  const row = text && findRow(rowsOf(text), documentId, params.id);
  if (!source || !text || !row) return <NotFound articleId={params.id} />;
  return <DocumentReader key={documentId} {...{ source, text, row, params, openElsewhere }} />;
}
