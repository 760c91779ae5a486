import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LawWords } from '../../../component/law/LawWords';
import { ModelLegend } from '../../../component/law/ModelWritten';
import { Fact } from '../../../component/Fact';
import { Panel } from '../../../component/Panel';
import { isSecondClick } from '../../../component/controls/secondClick';
import { Text } from '../../../component/Text';
import type { Correction } from '../../../store/law/corrections';
import { useStrings } from '../../../theme/i18n';
import { GUTTER, SPACE } from '../../../theme/metrics';
import { useReadingSize } from '../../../theme/theme';

interface Props {
  /** The article's English. */
  text: string;
  correction: Correction;
  onClose: () => void;
}

/** What the published translation says where we have corrected it, and why. */
export function CorrectionSheet({ text, correction, onClose }: Props): ReactElement {
  const { t, language } = useStrings();
  const size = useReadingSize();
  const { published, chinese, why } = correction;
  return (
    <Panel
      title={t('correction.title')}
      isActive={useIsFocused()}
      onClose={() => isSecondClick() || onClose()}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.facts}>
        <Fact label={t('correction.published')}>
          {published ? (
            <Text selectable lang="en" lawSize={size}>
              {published}
            </Text>
          ) : (
            <Text tone="muted">{t('correction.omitted')}</Text>
          )}
        </Fact>
        <Fact label={t('correction.ours')}>
          <Text lang="en" lawSize={size}>
            <LawWords text={text} lang="en" span={correction} />
          </Text>
        </Fact>
        <Fact label={t('correction.chinese')}>
          <Text selectable lang="zh" lawSize={size}>
            {chinese}
          </Text>
        </Fact>
        <Text>{why[language]}</Text>
        <ModelLegend text={t('correction.legend')} />
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACE.md, paddingHorizontal: GUTTER, paddingBottom: SPACE.xl },
});
