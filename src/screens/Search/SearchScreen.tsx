import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { EmptyState, ReadFailure } from '../../component/EmptyState';
import { hideSoftKeyboard } from '../../component/controls/keyboard';
import { AboveKeyboard, Page } from '../../component/Page';
import { useAppDispatch } from '../../store/hooks';
import { MAX_QUERY_LENGTH } from '../../store/law/terms';
import type { DocumentType } from '../../store/law/types';
import { searchApi, useSearchQuery } from '../../store/search/searchApi';
import { useStrings } from '../../theme/i18n';
import {
  LIKELY_AFTER_MS,
  useOpenReader,
  type ReaderParams,
  type ScreenProps,
} from '../shared/routes';
import { CitedList } from './CitedList';
import { useIsComposing } from './composing';
import { citedParams } from './Preview';
import { articleToOpen, ReferenceResults } from './ReferenceResults';
import { SearchField } from './SearchField';
import { Suggestions } from './Suggestions';
import { useQuery } from './useQuery';
import { WordResults } from './WordResults';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  const openReader = useOpenReader();
  const { request, filled, type, fill, filter, keep } = useQuery(route.params?.q);
  const { data: answer, isError, refetch } = useSearchQuery(request);
  const isComposing = useIsComposing();
  /** The query that the user asked to search as words, though it reads as a number. */
  const [asWords, setAsWords] = useState<string | null>(null);
  const [submitted, setSubmitted] = useState<string | null>(null);
  if (asWords !== null && asWords !== request.query) setAsWords(null);

  const remember = useCallback(
    (query: string) =>
      void dispatch(searchApi.endpoints.rememberQuery.initiate(query.trim(), { track: false })),
    [dispatch],
  );
  const openArticle = (params: ReaderParams): void => {
    keep(request.query);
    remember(request.query);
    openReader(params);
  };

  // Enter can come before the answer to the last keystroke, so it asks for that answer itself.
  const submit = async (query: string): Promise<void> => {
    hideSoftKeyboard();
    keep(query);
    const asked = searchApi.endpoints.search.initiate({ ...request, query }, { subscribe: false });
    const { data } = await dispatch(asked);
    if (!data || (data.references.cited.length === 0 && data.byWords.status !== 'done')) return;
    remember(query);
    const found = asWords !== query && articleToOpen(data.references);
    if (found) openReader(citedParams(found.article, found.pinpoints));
    else setSubmitted(query);
  };

  const answered = answer?.query ?? '';
  const namesArticle = answer !== undefined && articleToOpen(answer.references) !== undefined;
  // Enter is likely next, and should not have to wait for the address as well as the Reader.
  useEffect(() => {
    if (!namesArticle || answered !== request.query) return;
    const timer = setTimeout(() => keep(answered), LIKELY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [answered, keep, namesArticle, request.query]);

  const view = answer?.byWords.status === 'done' ? answer.byWords.view : 'auto';
  const openHit = useCallback(
    (id: string, documentType: DocumentType) => {
      keep(answered);
      remember(answered);
      openReader({ id, q: answered.trim(), type: view === 'auto' ? documentType : view });
    },
    [answered, keep, openReader, remember, view],
  );

  const body = (): ReactElement => {
    if (isError) return <ReadFailure onRetry={refetch} />;
    if (!answer) return request.query ? <></> : <Suggestions onChoose={fill} />;
    const { references, byWords } = answer;
    if (byWords.status === 'empty') return <Suggestions onChoose={fill} />;
    if (references.isWhole && asWords !== answered) {
      return (
        <ReferenceResults
          references={references}
          onOpen={openArticle}
          onFullText={() => setAsWords(request.query)}
        />
      );
    }
    if (byWords.status !== 'done') {
      const problem = byWords.status === 'too-long' ? 'tooLong' : 'tooShort';
      const advice = t(`search.${problem}Advice`, { limit: MAX_QUERY_LENGTH });
      return <EmptyState icon="text-outline" title={t(`search.${problem}`)} advice={advice} />;
    }
    const citesToo = !references.isWhole && references.cited.length > 0;
    return (
      <WordResults
        results={byWords}
        filter={answer.filter}
        cited={
          citesToo ? (
            <CitedList references={references} isWhole={false} onOpen={openArticle} />
          ) : null
        }
        isUnfinished={
          byWords.matches.length === 0 &&
          (isComposing ||
            answered !== request.query ||
            (byWords.endsInPinyin && submitted !== answered))
        }
        onFilter={filter}
        onOpen={openHit}
      />
    );
  };

  const wasChosen = filled.generation > 0 && answered === filled.text;
  return (
    <AboveKeyboard>
      <Page>
        <SearchField
          filled={filled}
          hasText={request.query !== ''}
          needsFocus={wasChosen && namesArticle}
          onType={type}
          onSubmit={(query) => void submit(query)}
          onClear={() => fill('')}
        />
        {body()}
      </Page>
    </AboveKeyboard>
  );
}
