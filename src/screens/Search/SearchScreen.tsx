import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputInstance } from 'react-native';
import { EmptyState, ReadFailure } from '../../component/EmptyState';
import { Icon } from '../../component/Icon';
import { IconButton } from '../../component/IconButton';
import { enterField, hideSoftKeyboard } from '../../component/keyboard';
import { Column, Page } from '../../component/Page';
import { TextField } from '../../component/TextField';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { MAX_QUERY_LENGTH } from '../../store/law/terms';
import { searchApi, useSearchQuery, type SearchRequest } from '../../store/search/searchApi';
import { selectFieldRequests } from '../../store/search/searchSlice';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { useOpenReader, type ReaderParams } from '../shared/routes';
import { NumberResult } from './NumberResult';
import { Offers } from './Offers';
import { Suggestions } from './Suggestions';
import { WordResults } from './WordResults';

export function SearchScreen(): ReactElement {
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  const openReader = useOpenReader();
  const [request, setRequest] = useState<SearchRequest>({ query: '', filter: 'auto' });
  /** The query that the user asked to search as words, though it reads as a number. */
  const [asWords, setAsWords] = useState<string | null>(null);
  /** The field is uncontrolled, so filling it means drawing it afresh. */
  const [filled, setFilled] = useState({ text: '', generation: 0 });
  const field = useRef<TextInputInstance>(null);
  const { data: answer, isError, refetch } = useSearchQuery(request);

  const fieldRequests = useAppSelector(selectFieldRequests);
  useEffect(() => {
    if (!fieldRequests) return;
    // A frame later, when the screen that covered this one has gone.
    const frame = requestAnimationFrame(() => field.current && enterField(field.current));
    return () => cancelAnimationFrame(frame);
  }, [fieldRequests]);

  const type = (query: string): void => {
    setAsWords(null);
    setRequest(({ filter }) => ({ query, filter: query.trim() ? filter : 'auto' }));
  };
  const fill = (text: string): void => {
    setFilled({ text, generation: filled.generation + 1 });
    type(text);
  };
  const remember = useCallback(
    (query: string) =>
      void dispatch(searchApi.endpoints.rememberQuery.initiate(query.trim(), { track: false })),
    [dispatch],
  );
  const openArticle = (params: ReaderParams): void => {
    remember(request.query);
    openReader(params);
  };

  // Enter can come before the answer to the last keystroke, so it asks for that answer itself.
  const submit = async (query: string): Promise<void> => {
    hideSoftKeyboard();
    const asked = searchApi.endpoints.search.initiate({ ...request, query }, { subscribe: false });
    const { data } = await dispatch(asked);
    if (!data || (data.byNumber.kind === 'none' && data.byWords.status !== 'done')) return;
    remember(query);
    const { byNumber } = data;
    if (byNumber.kind === 'found' && !byNumber.missingPinpoint && asWords !== query) {
      openReader({ id: byNumber.articles[0].id, ...byNumber.pinpoint });
    }
  };

  const words = answer?.byWords;
  const [answered, shownFilter] = [
    answer?.query ?? '',
    words?.status === 'done' ? words.filter : 'all',
  ];
  const openHit = useCallback(
    (id: string) => {
      remember(answered);
      openReader({ id, q: answered.trim(), type: shownFilter });
    },
    [answered, openReader, remember, shownFilter],
  );

  const body = (): ReactElement => {
    if (isError) return <ReadFailure onRetry={refetch} />;
    if (!answer || !words || words.status === 'empty') return <Suggestions onChoose={fill} />;
    if (answer.byNumber.kind !== 'none' && asWords !== answered) {
      return (
        <NumberResult
          outcome={answer.byNumber}
          onOpen={openArticle}
          onFullText={() => setAsWords(answered)}
        />
      );
    }
    if (words.status === 'done') {
      return (
        <WordResults
          query={answered}
          results={words}
          offers={
            answer.offers.length ? <Offers articles={answer.offers} onOpen={openArticle} /> : null
          }
          onRetype={fill}
          onFilter={(filter) => setRequest({ ...request, filter })}
          onOpen={openHit}
        />
      );
    }
    const problem = words.status === 'too-long' ? 'tooLong' : 'tooShort';
    return (
      <EmptyState
        icon="text-outline"
        title={t(`search.${problem}`)}
        advice={t(`search.${problem}Advice`, { limit: MAX_QUERY_LENGTH })}
      />
    );
  };

  return (
    <Page>
      <Column style={styles.form}>
        <View>
          <TextField
            key={filled.generation}
            ref={field}
            testID="search-input"
            label={t('search.label')}
            placeholder={t('search.placeholder')}
            defaultValue={filled.text}
            onChangeText={type}
            onSubmitEditing={({ nativeEvent }) => void submit(nativeEvent.text)}
            enterKeyHint="search"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus={filled.text === ''}
            submitBehavior="submit"
            style={styles.field}
          />
          <View style={[styles.inset, styles.glass]}>
            <Icon name="search-outline" size={18} />
          </View>
          {request.query !== '' && (
            <View style={[styles.inset, styles.clear]}>
              <IconButton
                icon="close-circle"
                size={18}
                label={t('search.clear')}
                onPress={() => fill('')}
              />
            </View>
          )}
        </View>
      </Column>
      {body()}
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
  field: { paddingLeft: 38, paddingRight: TOUCH_TARGET },
  inset: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  glass: { left: SPACE.md, pointerEvents: 'none' },
  clear: { right: 0 },
});
