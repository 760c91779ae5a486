import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../component/Page';
import type { ArticlePreview } from '../../store/search/types';
import { GUTTER, SPACE } from '../../theme/metrics';
import type { ReaderParams } from '../shared/routes';
import { Preview } from './NumberResult';

interface Props {
  articles: ArticlePreview[];
  onOpen: (params: ReaderParams) => void;
}

/** The documents or articles that a query names, above the texts that contain its words. */
export function Offers({ articles, onOpen }: Props): ReactElement {
  return (
    <Column style={styles.offers}>
      {articles.map((article) => (
        <Preview key={article.id} article={article} lines={2} onOpen={onOpen} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  offers: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingBottom: SPACE.md },
});
