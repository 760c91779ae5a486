import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { articleName } from '../../../component/articleName';
import { IconButton } from '../../../component/IconButton';
import { Text } from '../../../component/Text';
import { Touchable } from '../../../component/Touchable';
import { quotation } from '../../../store/law/quotation';
import type { Language } from '../../../store/law/types';
import type { Article } from '../../../store/library/articles';
import { groupLinks, LINK_GROUPS } from '../../../store/links/links';
import { articleFavouriteId, type UserRecord } from '../../../store/notes/record';
import { useStrings } from '../../../theme/i18n';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { useReader, type RelatedTab } from '../ReaderContext';

interface Props {
  article: Article;
  languages: Language[];
  records: UserRecord[];
}

/** How much is linked to an article, and what can be done with it. */
export function ArticleFooter({ article, languages, records }: Props): ReactElement {
  const { source, text, actions, openRelated } = useReader();
  const { t, language } = useStrings();
  const name = { article: articleName(language, article).text || source.shortTitle };
  const [lang = 'zh'] = languages;
  const favouriteId = articleFavouriteId(article.id);
  const isFavourite = records.some((record) => record.id === favouriteId);

  const groups = groupLinks(text.links[article.id] ?? []);
  const totals: [RelatedTab, number][] = LINK_GROUPS.map((group) => [group, groups[group].length]);
  totals.push(['notes', records.filter((record) => record.kind === 'note').length]);
  // What the article cites needs no count while each of them is a link in its text.
  const linked = text.citations[article.id]?.map((citation) => citation.toId) ?? [];
  const citesMore = groups.cites.some((link) => !linked.includes(link.otherId));
  const counted = totals.filter(([tab, total]) => (tab === 'cites' ? citesMore : total > 0));

  const opener = (tab: RelatedTab, label: string, total: number): ReactElement => (
    <Touchable
      key={tab}
      testID={`related-${tab}`}
      aria-label={t('related.open', { ...name, group: label, total })}
      onPress={() => openRelated(article, tab)}
      style={styles.count}
    >
      <Text variant="caption" tone="muted">
        {label}{' '}
        <Text variant="caption" tone={total ? 'accent' : 'muted'} style={total > 0 && styles.total}>
          {total}
        </Text>
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.footer}>
      {counted.map(([tab, total]) => opener(tab, t(`related.${tab}`), total))}
      {counted.length === 0 &&
        article.number !== null &&
        opener('interpretations', t('related.title'), 0)}
      <View style={styles.actions}>
        <IconButton
          testID="favourite"
          icon={isFavourite ? 'star' : 'star-outline'}
          tone={isFavourite ? 'accent' : 'muted'}
          size={18}
          label={t(isFavourite ? 'reader.unfavourite' : 'reader.favourite', name)}
          onPress={() =>
            isFavourite ? actions.unfavourite(favouriteId) : actions.favourite(article, lang)
          }
        />
        <IconButton
          testID="add-note"
          icon="create-outline"
          size={18}
          label={t('reader.addNote', name)}
          onPress={() => actions.addNote(article, lang)}
        />
        {source.type !== 'knowledge' && (
          <IconButton
            testID="copy"
            icon="copy-outline"
            size={18}
            label={t('reader.copy', name)}
            onPress={() =>
              actions.copy(languages.map((each) => quotation(source, article, each)).join('\n\n'))
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -SPACE.sm, marginRight: -SPACE.md },
  count: { paddingHorizontal: SPACE.sm, borderRadius: RADIUS },
  total: { fontWeight: '700' },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
});
