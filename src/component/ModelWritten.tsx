import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const MODEL_ICON: IconName = 'sparkles-outline';

/** The mark that follows model-written words. A `ModelLegend` nearby explains it. */
export function ModelMark(): ReactElement {
  return <Icon name={MODEL_ICON} size={11} />;
}

export function ModelLegend({
  text,
  style,
}: {
  text: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <View style={[styles.legend, style]}>
      <Text variant="caption">
        <ModelMark />
      </Text>
      <Text variant="caption" tone="muted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: SPACE.xs },
  text: { flexShrink: 1 },
});
