import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../component/controls/IconButton';
import { Text } from '../../../component/Text';
import { useAppDispatch, useAppSelector, useAppStore } from '../../../store/hooks';
import { documentIdOf } from '../../../store/law/ids';
import { libraryApi } from '../../../store/library/libraryApi';
import { selectDocumentsById } from '../../../store/library/librarySlice';
import { hitReached, panelChosen, selectVisit } from '../../../store/reader/readerSlice';
import { selectReadingLanguage } from '../../../store/settings/settingsSlice';
import { useStrings } from '../../../theme/i18n';
import { SPACE } from '../../../theme/metrics';
import { Bar } from '../bars/Bar';
import { useAddress } from '../place/address';
import { articleOf } from '../rows/rows';
import { useReader, useVisit } from '../visit';
import { aimAtHit, articleHits, hitAfter, hitAt, type Search } from './hits';

/** Steps through a search's hits, and on into the other documents that match. */
export function HitBar({ search }: { search: Search }): ReactElement {
  const { key, text, keeper } = useReader();
  const { t } = useStrings();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const address = useAddress();
  const language = useAppSelector(selectReadingLanguage);
  const documents = useAppSelector(selectDocumentsById);
  const cursor = useVisit(({ hit }) => hit ?? search.first);
  const article = articleOf(text, cursor.articleId);
  const found = article ? articleHits(article, language, search.pattern) : [];

  const load = async (id: string): Promise<Parameters<typeof aimAtHit>[0] | undefined> => {
    const { initiate } = libraryApi.endpoints.documentText;
    const source = documents.get(documentIdOf(id));
    const { data } = await dispatch(initiate(documentIdOf(id), { subscribe: false }));
    return source && data && { source, text: data };
  };
  const take = async (by: 1 | -1): Promise<void> => {
    const { hit: from = search.first } = selectVisit(store.getState(), key);
    const here = from && (await load(from.articleId));
    if (!here) return;
    const hit = hitAfter(here.text, search, from, by, language);
    const there = await load(hit.articleId);
    if (!there || selectVisit(store.getState(), key).hit === null) return;

    dispatch(hitReached({ key, hit }));
    if (there.source === here.source) keeper.goTo(aimAtHit(there, search.pattern, hit, language));
    else dispatch(panelChosen({ key, panel: undefined }));
    if (hit.articleId !== from.articleId) address.showHit(hit.articleId, by < 0);
  };
  // A step may wait for another document, so steps queue and no tap is lost.
  const steps = useRef(Promise.resolve());
  const step = (by: 1 | -1): void => {
    steps.current = steps.current.then(() => take(by));
  };
  const close = (): void => {
    dispatch(hitReached({ key, hit: null }));
    address.dropSearch();
  };

  return (
    <Bar>
      <View style={styles.counter}>
        <Text variant="label" numberOfLines={1}>
          {search.query}
        </Text>
        <Text variant="caption" tone="muted" testID="hit-counter" aria-live="polite">
          {t('hits.counter', {
            hit: hitAt(cursor.index, found) + 1,
            hits: Math.max(1, found.length),
            article: search.ids.indexOf(cursor.articleId) + 1,
            articles: search.ids.length,
          })}
        </Text>
      </View>
      <IconButton
        icon="chevron-up"
        tone="ink"
        label={t('hits.previous')}
        onPress={() => step(-1)}
      />
      <IconButton icon="chevron-down" tone="ink" label={t('hits.next')} onPress={() => step(1)} />
      <IconButton icon="close" label={t('hits.close')} onPress={close} />
    </Bar>
  );
}

const styles = StyleSheet.create({ counter: { flex: 1, paddingLeft: SPACE.md } });
