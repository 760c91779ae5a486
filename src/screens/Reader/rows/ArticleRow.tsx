import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Highlight } from '../../../component/law/Highlighted';
import { useAppSelector } from '../../../store/hooks';
import type { Language, Passage } from '../../../store/law/types';
import type { Article } from '../../../store/library/articles';
import { selectReadingLanguage } from '../../../store/settings/settingsSlice';
import { SPACE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/theme';
import { articleHits, hitAt, shownLanguages, useRowSearch } from '../hits/hits';
import { selectableRow, useDrawnSelection } from '../selection/selection';
import { useReader } from '../visit';
import { ArticleFooter } from './ArticleFooter';
import { ArticleHeading } from './ArticleHeading';
import { ArticleText } from './ArticleText';
import { useMeasure } from './layout';
import { CornerPlayButton } from './PlayButton';
import { useRecords } from './rowData';

interface Props {
  article: Article;
  /** The ids of the articles whose records are read together with this one's. */
  batch: string[];
}

export const ArticleRow = memo(function ArticleRow({ article, batch }: Props): ReactElement {
  const { keeper, opening } = useReader();
  const styles = useStyles();
  const language = useAppSelector(selectReadingLanguage);
  const records = useRecords(article.id, batch);
  const selected = useDrawnSelection(article.id);
  const { pattern, index } = useRowSearch(article.id);

  const found = pattern ? articleHits(article, language, pattern) : [];
  const own = (
    passage: Passage | null | undefined,
    kind: Highlight['kind'],
  ): (Highlight & { lang: Language })[] =>
    passage?.articleId === article.id ? [{ ...passage, kind }] : [];
  const sought = [
    ...found,
    ...own(opening.passage, 'currentHit'),
    ...own(index === undefined ? null : found[hitAt(index, found)], 'currentHit'),
  ];
  const highlights = [
    ...records.flatMap(({ lang, whereabouts: { span } }) =>
      span ? [{ ...span, lang, kind: 'excerpt' as const }] : [],
    ),
    ...sought,
    ...own(selected, 'selection'),
  ];
  // What the reader came for shows even if it is in the language not chosen.
  const languages = shownLanguages(article, language, sought.at(-1)?.lang);

  return (
    <View
      ref={keeper.landmarks.ref(article.id)}
      testID={`article-${article.id}`}
      role="article"
      style={[useMeasure(), styles.row]}
      {...selectableRow(article.id)}
    >
      <ArticleHeading article={article} languages={languages} pattern={pattern} />
      <ArticleText article={article} languages={languages} highlights={highlights} />
      <ArticleFooter article={article} languages={languages} records={records} />
      <CornerPlayButton article={article} />
      <View style={styles.rule} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { paddingTop: SPACE.lg },
  rule: { height: StyleSheet.hairlineWidth, backgroundColor: colors.rule },
}));
