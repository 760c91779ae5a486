import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ModelMark } from '../../component/law/ModelWritten';
import { ScrollingPage } from '../../component/Page';
import { Text } from '../../component/Text';
import { useAppSelector } from '../../store/hooks';
import { selectCatalogue } from '../../store/library/librarySlice';
import { formatDate } from '../../theme/format';
import { useStrings } from '../../theme/i18n';
import { SPACE } from '../../theme/metrics';

const TOPICS = ['official', 'english', 'currency', 'editorial', 'narration'] as const;

export function SourcesScreen(): ReactElement {
  const { t, language } = useStrings();
  const date = formatDate(language, useAppSelector(selectCatalogue).lawAsOf);
  return (
    <ScrollingPage>
      {TOPICS.map((topic) => (
        <View key={topic} style={styles.topic}>
          <Text variant="strong" level={2}>
            {t(`sources.${topic}`)} {topic === 'editorial' && <ModelMark />}
          </Text>
          <Text style={styles.body}>{t(`sources.${topic}Body`, { date })}</Text>
        </View>
      ))}
    </ScrollingPage>
  );
}

const styles = StyleSheet.create({
  topic: { gap: SPACE.sm, paddingTop: SPACE.xl },
  body: { lineHeight: 26 },
});
