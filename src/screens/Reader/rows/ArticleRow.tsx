import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Highlight } from '../../../component/Highlighted';
import type { Language, Passage } from '../../../store/law/types';
import type { Article } from '../../../store/library/articles';
import { useArticleRecordsQuery } from '../../../store/notes/notesApi';
import { SPACE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/theme';
import { ArticleFooter } from './ArticleFooter';
import { ArticleHeading } from './ArticleHeading';
import { ArticleText } from './ArticleText';
import { articleHits, shownLanguages } from '../hits/hits';
import { useMeasure } from './layout';
import { useReader } from '../ReaderContext';

interface Props {
  article: Article;
  /** The ids of the articles whose records are read together with this one's. */
  batch: string[];
}

export function ArticleRow({ article, batch }: Props): ReactElement {
  const { language, landmarks, opening, hits, bySentence } = useReader();
  const styles = useStyles();
  const { data } = useArticleRecordsQuery(batch, { selectFromResult: ({ data }) => ({ data }) });
  const records = data?.filter((record) => record.articleId === article.id) ?? [];

  const pattern = hits?.matchingIds.has(article.id) ? hits.pattern : undefined;
  const found = pattern ? articleHits(article, language, pattern) : [];
  const own = (
    passage: Passage | null | undefined,
    kind: Highlight['kind'],
  ): (Highlight & { lang: Language })[] =>
    passage?.articleId === article.id ? [{ ...passage, kind }] : [];
  const sought = [
    ...found,
    ...own(opening.passage, 'currentHit'),
    ...own(hits?.current, 'currentHit'),
  ];
  const highlights = [
    ...records.flatMap(({ lang, whereabouts: { span } }) =>
      span ? [{ ...span, lang, kind: 'excerpt' as const }] : [],
    ),
    ...sought,
    ...own(bySentence?.selected, 'selection'),
  ];
  // What the reader came for shows even if it is in the language not chosen.
  const languages = shownLanguages(article, language, sought.at(-1)?.lang);

  return (
    <View
      ref={landmarks.ref(article.id)}
      testID={`article-${article.id}`}
      role="article"
      style={[useMeasure(), styles.row]}
    >
      <ArticleHeading article={article} languages={languages} pattern={pattern} />
      <ArticleText article={article} languages={languages} highlights={highlights} />
      <ArticleFooter article={article} languages={languages} records={records} />
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingTop: SPACE.lg },
  rule: { height: StyleSheet.hairlineWidth, backgroundColor: colors.rule },
}));
