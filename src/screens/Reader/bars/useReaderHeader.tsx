import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { documentName } from '../../../component/documentName';
import { IconButton } from '../../../component/IconButton';
import { Text } from '../../../component/Text';
import type { LawDocument } from '../../../store/library/documents';
import type { Division } from '../../../store/library/documentText';
import { useStrings, worded } from '../../../theme/i18n';
import { TOUCH_TARGET } from '../../../theme/metrics';
import { useOpenSearch } from '../../shared/useOpenSearch';

/** The room that the back button and the two actions leave for the title. */
const BUTTONS_WIDTH = TOUCH_TARGET * 4;

/** Shows the current chapter in the platform's own header, with the document and Book above it. */
export function useReaderHeader(
  source: LawDocument,
  path: Division[],
  currentId: () => string,
): void {
  const navigation = useNavigation();
  const openSearch = useOpenSearch();
  const { t, language } = useStrings();
  const maxWidth = useWindowDimensions().width - BUTTONS_WIDTH;

  useLayoutEffect(() => {
    const label = (division: Division): ReturnType<typeof worded> =>
      worded(language, division.labelZh, division.labelEn);
    const name = documentName(language, source);
    const chapter = path.find(({ kind }) => kind === 'chapter') ?? path.at(-1);
    const book = path.find((division) => division.kind === 'book' && division !== chapter);
    const title = chapter ? label(chapter) : name;
    const above = chapter
      ? { lang: name.lang, text: book ? `${name.text} · ${label(book).text}` : name.text }
      : { lang: language, text: source.type === 'code' ? '' : t(`types.${source.type}`) };

    navigation.setOptions({
      title: chapter ? `${title.text} · ${name.text}` : name.text,
      headerTitle: () => (
        <View accessible role="heading" aria-level={1} testID="reader-title" style={{ maxWidth }}>
          {above.text !== '' && (
            <Text variant="caption" tone="muted" lang={above.lang} numberOfLines={1}>
              {above.text}
            </Text>
          )}
          <Text variant="strong" lang={title.lang} numberOfLines={1}>
            {title.text}
          </Text>
        </View>
      ),
      headerRight: () => (
        <View style={styles.actions}>
          <IconButton
            icon="list-outline"
            size={22}
            label={t('reader.contents')}
            onPress={() =>
              navigation.navigate(
                'Tabs',
                { screen: 'Library', params: { show: currentId() } },
                { pop: true },
              )
            }
          />
          <IconButton icon="search-outline" label={t('tabs.search')} onPress={openSearch} />
        </View>
      ),
    });
  }, [currentId, language, maxWidth, navigation, openSearch, path, source, t]);
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
