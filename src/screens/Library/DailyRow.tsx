import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAfterPaint } from '../../component/afterPaint';
import { articleHeading } from '../../component/law/articleHeading';
import { articleName } from '../../component/law/articleName';
import { documentName } from '../../component/law/documentName';
import { ModelMark } from '../../component/law/ModelWritten';
import { Column } from '../../component/Page';
import { Text } from '../../component/Text';
import { Touchable } from '../../component/controls/Touchable';
import { useDailyArticle } from '../../store/daily/dailyApi';
import { useAppSelector } from '../../store/hooks';
import { documentIdOf } from '../../store/law/ids';
import { selectDocumentsById } from '../../store/library/librarySlice';
import { listLanguageOf } from '../../store/settings/settings';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import { useOpenReader, usePrepareReading } from '../shared/routes';

/** It keeps its one line from the start, and is filled in once the Library has been drawn. */
export function DailyRow(): ReactElement {
  const { t } = useStrings();
  const openReader = useOpenReader();
  const prepare = usePrepareReading();
  const language = useAppSelector(({ settings }) => listLanguageOf(settings));
  const article = useDailyArticle(useAfterPaint(true) ?? false);
  const source = useAppSelector(selectDocumentsById).get(documentIdOf(article?.id ?? ''));
  const heading = article && articleHeading(language, article);
  return (
    <Column>
      <Touchable
        role="link"
        testID="daily-article"
        style={styles.row}
        onPressIn={() => article && prepare(article.id)}
        onPress={() => article && openReader({ id: article.id })}
      >
        <Text variant="caption" tone="muted">
          {t('daily.title')}
        </Text>
        {article && source && (
          <Text
            variant="small"
            tone="accent"
            lang={language}
            numberOfLines={1}
            style={styles.shrinks}
          >
            {source.type !== 'code' && `${documentName(language, source).text} `}
            {articleName(language, article).text}
          </Text>
        )}
        {heading && (
          <View style={styles.heading}>
            <Text
              variant="small"
              tone="muted"
              lang={heading.lang}
              numberOfLines={1}
              style={styles.shrinks}
            >
              {heading.text}
            </Text>
            {heading.isOurs && <ModelMark />}
          </View>
        )}
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
  },
  shrinks: { flexShrink: 1 },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
