import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../component/EmptyState';
import { ModelMark } from '../../component/law/ModelWritten';
import { Notice } from '../../component/Notice';
import { Column } from '../../component/Page';
import { Text } from '../../component/Text';
import { Touchable } from '../../component/controls/Touchable';
import { useAppSelector } from '../../store/hooks';
import { selectDocumentsById } from '../../store/library/librarySlice';
import type { ArticlePreview, Cited, FoundArticle, References } from '../../store/search/types';
import { useStrings, worded } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import type { ReaderParams } from '../shared/routes';
import { Preview } from './Preview';
import { ResultTitle } from './ResultTitle';

interface Shared {
  /** The reference is all that the query says, so it has the screen to itself. */
  isAlone: boolean;
  isBrief: boolean;
  onOpen: (params: ReaderParams) => void;
}

function Found({ cited, isBrief, onOpen }: Shared & { cited: FoundArticle }): ReactElement {
  const { t } = useStrings();
  const { article, pinpoints, isPartMissing, successors } = cited;
  return (
    <>
      {isPartMissing && <Notice isAlert text={t('search.noSuchPart')} />}
      <Preview article={article} pinpoints={pinpoints} isBrief={isBrief} onOpen={onOpen} />
      {successors.length > 0 && (
        <View style={styles.successors}>
          <Text variant="caption" tone="muted">
            {t('search.successors')} <ModelMark />
          </Text>
          {successors.map((successor) => (
            <Touchable
              key={successor.id}
              role="link"
              testID={`search-result-${successor.id}`}
              onPress={() => onOpen({ id: successor.id })}
            >
              <ResultTitle article={successor} />
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
}

function CitedView({ cited, ...shared }: Shared & { cited: Cited }): ReactElement {
  const { t, language } = useStrings();
  const documents = useAppSelector(selectDocumentsById);
  const previews = (articles: ArticlePreview[], isBrief: boolean): ReactElement[] =>
    articles.map((article) => (
      <Preview key={article.id} article={article} isBrief={isBrief} onOpen={shared.onOpen} />
    ));
  const absence = (title: string, advice: string, brief = title): ReactElement =>
    shared.isAlone ? (
      <EmptyState icon="help-circle-outline" title={title} advice={advice} />
    ) : (
      <Notice text={brief} />
    );

  switch (cited.kind) {
    case 'found':
      return <Found cited={cited} {...shared} />;
    case 'ambiguous':
      return (
        <>
          <Notice text={t(cited.articles.length > 1 ? 'search.ambiguous' : 'search.perhaps')} />
          {previews(cited.articles, shared.isBrief)}
        </>
      );
    case 'no-such-article': {
      const { documentId, lastNumber: last } = cited;
      const { shortTitle = '', shortTitleEn = null } = documents.get(documentId) ?? {};
      const title = worded(language, shortTitle, shortTitleEn).text;
      const [number, inserted] = cited.number.split('之');
      const brief = t('search.noSuchNumber', {
        title,
        number,
        inserted: inserted ? `之${inserted}` : '',
      });
      const extent = last
        ? t('search.lastArticle', { title, last })
        : t('search.noArticles', { title });
      return absence(t('search.noSuchArticle'), inserted ? brief : extent, brief);
    }
    default: {
      const key = cited.kind === 'not-held' ? 'notHeld' : 'otherEdition';
      const advice = t(cited.nearest.length > 0 ? `search.${key}Nearest` : 'search.notHeldAdvice');
      return (
        <>
          {absence(t(`search.${key}`, { law: cited.law }), advice)}
          {shared.isAlone && previews(cited.nearest, true)}
        </>
      );
    }
  }
}

interface Props {
  references: References;
  /** Whether no results by words follow. */
  isWhole: boolean;
  onOpen: (params: ReaderParams) => void;
}

/** Past this many, whole articles would hide each other. */
const MOST_IN_FULL = 4;

/** What each reference in a query leads to, or why it leads nowhere. */
export function CitedList({
  references: { cited, omitted },
  isWhole,
  onOpen,
}: Props): ReactElement {
  const { t } = useStrings();
  const shared = {
    isAlone: isWhole && cited.length === 1,
    isBrief: !isWhole || cited.length > MOST_IN_FULL,
    onOpen,
  };
  return (
    <Column style={styles.list}>
      {cited.map((one, index) => (
        <CitedView key={index} cited={one} {...shared} />
      ))}
      {omitted > 0 && <Notice text={t('search.omitted', { omitted })} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingBottom: SPACE.md },
  successors: { paddingHorizontal: SPACE.lg },
});
