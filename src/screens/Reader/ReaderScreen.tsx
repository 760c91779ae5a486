import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState, type ReactElement } from 'react';
import { ReadFailure } from '../../component/EmptyState';
import { Page } from '../../component/Page';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { documentIdOf } from '../../store/law/ids';
import { useDocumentTextQuery } from '../../store/library/libraryApi';
import { selectDocumentsById } from '../../store/library/librarySlice';
import { selectVisit } from '../../store/reader/readerSlice';
import { useMatchingQuery } from '../../store/search/searchApi';
import { selectReadingLanguage } from '../../store/settings/settingsSlice';
import { NotFound } from '../shared/NotFound';
import type { ScreenProps } from '../shared/routes';
import { DocumentReader } from './DocumentReader';
import { openingAt } from './place/opening';
import { usePlace } from './place/usePlace';
import { articleOf } from './rows/rows';
import { ReaderContext } from './visit';

/** Reads any document: the Code, an interpretation, a regulation, a case or a knowledge point. */
export function ReaderScreen({ route: { key, params } }: ScreenProps<'Reader'>): ReactElement {
  const store = useAppStore();
  // The address follows the reading, so it counts only at first, or when it names another document.
  const [start, setStart] = useState(
    () => selectVisit(store.getState(), key).left ?? { opened: params, aim: undefined },
  );
  const { opened } = start;
  const documentId = documentIdOf(opened.id);
  if (documentIdOf(params.id) !== documentId) setStart({ opened: params, aim: undefined });

  const source = useAppSelector(selectDocumentsById).get(documentId);
  const read = useDocumentTextQuery(source ? documentId : skipToken);
  const text = read.currentData;
  const { q, type = 'all' } = opened;
  // The search stays as it was asked, so that a step into another document waits for nothing.
  const [{ id }] = useState(opened);
  const search = useMatchingQuery(q ? { query: q, filter: type, id } : skipToken);
  const matching = search.currentData;
  const isReady = !q || matching !== undefined || search.isError;
  const keeper = usePlace(key, opened);

  const reader = useMemo(() => {
    if (!source || !text || !isReady) return null;
    const language = selectReadingLanguage(store.getState());
    const loaded = { source, text, matching, language };
    // An update can remove the row that the Reader was opened or left at, and the reading goes on.
    const left = start.aim && articleOf(text, start.aim.rowKey) && start.aim;
    const opening =
      openingAt(loaded, opened) ??
      ((left ?? keeper.aim) && openingAt(loaded, { id: source.id, q, type }));
    const aim = left ?? opening?.aim;
    return opening && aim && { key, source, text, keeper, opening: { ...opening, aim } };
  }, [isReady, keeper, key, matching, opened, q, source, start.aim, store, text, type]);

  if (reader) {
    return (
      <ReaderContext value={reader}>
        <DocumentReader />
      </ReaderContext>
    );
  }
  if (!source || (text && isReady)) return <NotFound articleId={opened.id} />;
  return <Page>{read.isError && <ReadFailure onRetry={read.refetch} />}</Page>;
}
