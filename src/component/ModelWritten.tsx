import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE } from '../theme/metrics';
import { Text } from './Text';

/** The mark that follows model-written words. A `ModelLegend` nearby explains it. */
export function ModelMark(): ReactElement {
  return (
    <Text variant="caption" tone="muted" aria-hidden style={styles.mark}>
      ✦
    </Text>
  );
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
      <ModelMark />
      <Text variant="caption" tone="muted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: SPACE.xs },
  mark: { fontSize: 10, fontWeight: '400' },
  text: { flexShrink: 1 },
});
