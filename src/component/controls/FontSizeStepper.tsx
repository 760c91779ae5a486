import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../theme/i18n';
import { RADIUS } from '../../theme/metrics';
import { Text } from '../Text';
import { Touchable } from './Touchable';

interface Props {
  size: number;
  range: { min: number; max: number; step: number };
  onChange: (size: number) => void;
}

export function FontSizeStepper({ size, range, onChange }: Props): ReactElement {
  const { t } = useStrings();
  const step = (face: string, label: string, next: number): ReactElement => (
    <Touchable
      aria-label={`${face} ${label}`}
      disabled={next === size}
      onPress={() => onChange(next)}
      style={styles.step}
    >
      <Text>{face}</Text>
    </Touchable>
  );
  return (
    <View role="group" aria-label={t('settings.fontSize')} style={styles.row}>
      {step('A−', t('settings.smaller'), Math.max(range.min, size - range.step))}
      <Text variant="caption" tone="muted" aria-live="polite">
        {size}
      </Text>
      {step('A+', t('settings.larger'), Math.min(range.max, size + range.step))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  step: { alignItems: 'center', borderRadius: RADIUS },
});
