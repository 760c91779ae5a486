import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { articleName } from '../../../component/law/articleName';
import { IconButton } from '../../../component/controls/IconButton';
import { isSecondClick } from '../../../component/controls/secondClick';
import { quotation } from '../../../store/law/quotation';
import type { Language } from '../../../store/law/types';
import type { Article } from '../../../store/library/articles';
import { articleFavouriteId, type UserRecord } from '../../../store/notes/record';
import { useStrings } from '../../../theme/i18n';
import { GUTTER, SPACE, TOUCH_TARGET } from '../../../theme/metrics';
import { useArticleActions } from '../useArticleActions';
import { useReader } from '../visit';
import { IsWholeContext, TextWidthContext, useMeasure } from './layout';
import { LinkCounts } from './LinkCounts';
import { PlayButton } from './PlayButton';

/** The footer reaches this far into the margins, so that its words and icons line up with the text. */
const OUTSET = { left: SPACE.sm, right: SPACE.md };

interface Props {
  article: Article;
  languages: Language[];
  records: UserRecord[];
}

/** How much is linked to an article, and what can be done with it. */
export function ArticleFooter(props: Props): ReactElement {
  return useContext(IsWholeContext) ? <Controls {...props} /> : <View style={styles.room} />;
}

function Controls({ article, languages, records }: Props): ReactElement {
  const { source } = useReader();
  const actions = useArticleActions(source);
  const { t, language } = useStrings();
  const name = { article: articleName(language, article).text || source.shortTitle };
  const [lang = 'zh'] = languages;
  const favouriteId = articleFavouriteId(article.id);
  const isFavourite = records.some((record) => record.id === favouriteId);
  const notes = records.filter((record) => record.kind === 'note').length;
  const width = Math.min(useContext(TextWidthContext), useMeasure().maxWidth);
  const buttons = article.numberLabel ? 3 : 4;
  const room = width - 2 * GUTTER + OUTSET.left + OUTSET.right - buttons * TOUCH_TARGET;

  return (
    <View style={styles.footer}>
      <LinkCounts article={article} name={name.article} notes={notes} room={room} />
      <View style={styles.actions}>
        {!article.numberLabel && <PlayButton article={article} />}
        <IconButton
          testID="favourite"
          icon={isFavourite ? 'star' : 'star-outline'}
          tone={isFavourite ? 'accent' : 'muted'}
          size={18}
          label={t(isFavourite ? 'reader.unfavourite' : 'reader.favourite', name)}
          onPress={() => {
            if (isSecondClick()) return;
            if (isFavourite) actions.unfavourite(favouriteId);
            else actions.favourite(article, lang);
          }}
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
  room: { height: TOUCH_TARGET, marginTop: SPACE.xs },
  footer: {
    flexDirection: 'row',
    marginTop: SPACE.xs,
    marginLeft: -OUTSET.left,
    marginRight: -OUTSET.right,
  },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
});
