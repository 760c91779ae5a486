import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { articleName } from '../../component/law/articleName';
import { documentName } from '../../component/law/documentName';
import { Icon } from '../../component/Icon';
import { LawWords } from '../../component/law/LawWords';
import { Column } from '../../component/Page';
import { Text } from '../../component/Text';
import { Touchable } from '../../component/controls/Touchable';
import { useAppSelector } from '../../store/hooks';
import { documentIdOf } from '../../store/law/ids';
import { useArticlesQuery, useOutlineQuery } from '../../store/library/libraryApi';
import { selectDocumentsById, selectPosition } from '../../store/library/librarySlice';
import { articleAt } from '../../store/library/outline';
import { useStrings, worded } from '../../theme/i18n';
import { GUTTER, RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import { placeParams, useOpenReader, usePrepareReading } from '../shared/routes';

export function ContinueBanner(): ReactElement | null {
  const { t, language } = useStrings();
  const styles = useStyles();
  const openReader = useOpenReader();
  const prepare = usePrepareReading();
  const position = useAppSelector(selectPosition);
  const documentId = documentIdOf(position?.articleId ?? '');
  const source = useAppSelector(selectDocumentsById).get(documentId);
  const { currentData: outline } = useOutlineQuery(documentId, { skip: !source });
  const id = position && outline && articleAt(outline, position.articleId)?.id;
  const { data: articles = {} } = useArticlesQuery(id ? [id] : skipToken);
  const [article] = Object.values(articles);
  if (!position || !source || !id || !article) return null;

  const title = documentName(language, source).text;
  const opening = worded(language, article.textZh, article.textEn);
  return (
    <Column style={styles.frame}>
      <Touchable
        role="link"
        testID="continue-reading"
        style={styles.banner}
        onPressIn={() => prepare(id)}
        onPress={() => openReader(placeParams(position))}
      >
        <View style={styles.words}>
          <Text variant="caption" tone="accent">
            {t('library.continue')}
          </Text>
          <Text variant="strong" numberOfLines={1}>
            {title} {articleName(language, article).text}
          </Text>
          <Text lang={opening.lang} lawSize={14} tone="muted" numberOfLines={1}>
            <LawWords lang={opening.lang} text={opening.text.split('\n', 1).join()} />
          </Text>
        </View>
        <Icon name="arrow-forward" tone="accent" />
      </Touchable>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { paddingHorizontal: GUTTER - SPACE.sm, paddingVertical: SPACE.md },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
  words: { flex: 1 },
}));
