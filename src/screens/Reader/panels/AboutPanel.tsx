import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Panel } from '../../../component/Panel';
import { Text } from '../../../component/Text';
import { useStrings } from '../../../theme/i18n';
import { GUTTER, SPACE } from '../../../theme/metrics';
import { DocumentFacts } from './DocumentFacts';
import { useReader } from '../visit';
import type { PanelFrame } from './OpenPanel';

/** The title page's facts, without leaving the place. */
export function AboutPanel(props: PanelFrame): ReactElement {
  const { t } = useStrings();
  const { source } = useReader();
  return (
    <Panel {...props} title={t('reader.about')}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Text lang="zh" lawSize={17}>
          {source.titleZh}
        </Text>
        <DocumentFacts source={source} />
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: GUTTER, paddingBottom: SPACE.xl },
});
