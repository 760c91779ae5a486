import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Cautions } from '../../../component/law/Cautions';
import { Panel } from '../../../component/Panel';
import { Text } from '../../../component/Text';
import { useStrings, worded } from '../../../theme/i18n';
import { GUTTER, SPACE } from '../../../theme/metrics';
import { DocumentFacts } from './DocumentFacts';
import { NoticeLink } from './NoticeLink';
import { useReader } from '../visit';
import type { PanelFrame } from './OpenPanel';

/** The title page's facts, without leaving the place. */
export function AboutPanel(props: PanelFrame): ReactElement {
  const { t, language } = useStrings();
  const { source } = useReader();
  // A title that we translated stands among the facts, with its mark.
  const title = worded(source.hasEnglish ? language : 'zh', source.titleZh, source.titleEn);
  return (
    <Panel {...props} title={t('reader.about')}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Text lang={title.lang} lawSize={17}>
          {title.text}
        </Text>
        <DocumentFacts source={source} />
        <Cautions source={source} />
        <NoticeLink source={source} />
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: GUTTER, paddingBottom: SPACE.xl },
});
