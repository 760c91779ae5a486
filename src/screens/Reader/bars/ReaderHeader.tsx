import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAfterPaint } from '../../../component/afterPaint';
import { articleName } from '../../../component/law/articleName';
import { documentName } from '../../../component/law/documentName';
import { IconButton } from '../../../component/controls/IconButton';
import { Text } from '../../../component/Text';
import { useAppDispatch, useAppSelector, useAppStore } from '../../../store/hooks';
import { documentIdOf } from '../../../store/law/ids';
import type { DocumentText } from '../../../store/library/documentText';
import { libraryApi } from '../../../store/library/libraryApi';
import { selectDocumentsById } from '../../../store/library/librarySlice';
import { divisionPath, type Division } from '../../../store/library/outline';
import { selectVisit } from '../../../store/reader/readerSlice';
import { changePreferences } from '../../../store/settings/preferences';
import { selectShowsContents } from '../../../store/settings/settingsSlice';
import type { RootState } from '../../../store/store';
import { useStrings, worded, type Worded } from '../../../theme/i18n';
import { TOUCH_TARGET } from '../../../theme/metrics';
import { useIsWide } from '../../../theme/theme';
import { useOpenTab, type ReaderParams } from '../../shared/routes';
import { useOpenSearch } from '../../shared/useOpenSearch';
import { findRow, rowsOf, type Row } from '../rows/rows';

// The navigator draws the header outside the screen, so it finds the place in the store.

type ReaderRoute = RouteProp<{ Reader: ReaderParams }>;

/** The room that the back button and the actions leave for the title. */
const BUTTONS_WIDTH = TOUCH_TARGET * 3.5;

const selectText = (id: string): ((state: RootState) => { data?: DocumentText }) =>
  libraryApi.endpoints.documentText.select(documentIdOf(id));

function topRow(state: RootState, route: ReaderRoute, text?: DocumentText): Row | undefined {
  const { id } = route.params;
  const at = (key = id): Row | undefined => text && findRow(rowsOf(text), documentIdOf(id), key);
  return at(selectVisit(state, route.key).topKey) ?? at();
}

/** The article's number and chapter, however far its heading has scrolled, under its document. */
function Title(): ReactElement {
  const route = useRoute<ReaderRoute>();
  const navigation = useNavigation();
  const { t, language } = useStrings();
  const maxWidth = useWindowDimensions().width - BUTTONS_WIDTH;
  const documentId = documentIdOf(route.params.id);
  const source = useAppSelector(selectDocumentsById).get(documentId);
  const select = useMemo(() => selectText(documentId), [documentId]);
  const text = useAppSelector((state) => select(state).data);
  const row = useAppSelector((state) => topRow(state, route, text));

  const label = (division: Division): Worded =>
    worded(language, division.labelZh, division.labelEn);
  const path =
    text && row && row.kind !== 'front' ? divisionPath(text.divisions, row.article.divisionId) : [];
  const chapter = path.find(({ kind }) => kind === 'chapter') ?? path.at(-1);
  const book = path.find((division) => division.kind === 'book' && division !== chapter);
  const name = source
    ? documentName(language, source)
    : { lang: language, text: t('notFound.title') };
  const title = chapter ? label(chapter) : name;
  const above = chapter
    ? { lang: name.lang, text: book ? `${name.text} · ${label(book).text}` : name.text }
    : { lang: language, text: source && source.type !== 'code' ? t(`types.${source.type}`) : '' };
  // A narrow header would cut Chapter VIII to Chapter V….
  const shown = useIsWide() ? title.text : title.text.replace(/^Chapter /, 'Ch. ');
  const number = row?.kind === 'article' ? articleName(language, row.article) : undefined;

  // The browser's tab and history show this. Setting it redraws the navigator, so it can wait.
  const pageTitle = useAfterPaint(chapter ? `${title.text} · ${name.text}` : name.text);
  useEffect(() => {
    if (pageTitle) navigation.setOptions({ title: pageTitle });
  }, [navigation, pageTitle]);

  return (
    <View accessible role="heading" aria-level={1} testID="reader-title" style={{ maxWidth }}>
      {above.text !== '' && (
        <Text variant="caption" tone="muted" lang={above.lang} numberOfLines={1}>
          {above.text}
        </Text>
      )}
      <Text variant="strong" lang={title.lang} numberOfLines={1}>
        {number?.text ? (
          <Text variant="strong" tone="accent" lang={number.lang} style={styles.number}>
            {number.text}
          </Text>
        ) : null}
        {number?.text ? ` · ${shown}` : shown}
      </Text>
    </View>
  );
}

function Actions(): ReactElement {
  const route = useRoute<ReaderRoute>();
  const { t } = useStrings();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const openSearch = useOpenSearch();
  const showsContents = useAppSelector(selectShowsContents);

  const showInLibrary = (): void => {
    const state = store.getState();
    const row = topRow(state, route, selectText(route.params.id)(state).data);
    openTab({ screen: 'Library', params: { show: row?.article.id } });
  };
  return (
    <View style={styles.actions}>
      {useIsWide() && (
        <IconButton
          testID="toggle-contents"
          icon={showsContents ? 'reader' : 'reader-outline'}
          tone={showsContents ? 'accent' : 'muted'}
          label={t(showsContents ? 'reader.hideOutline' : 'reader.showOutline')}
          onPress={() => void dispatch(changePreferences({ showsContents: !showsContents }))}
        />
      )}
      <IconButton
        icon="list-outline"
        size={22}
        label={t('reader.contents')}
        onPress={showInLibrary}
      />
      <IconButton icon="search-outline" label={t('tabs.search')} onPress={() => openSearch()} />
    </View>
  );
}

export const READER_HEADER = {
  title: '',
  headerTitle: (): ReactElement => <Title />,
  headerRight: (): ReactElement => <Actions />,
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  number: { fontVariant: ['tabular-nums'] },
});
