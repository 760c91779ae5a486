import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { Icon, type IconName } from '../Icon';
import type { Tone } from '../Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  size?: number;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({ icon, label, tone, size, ...rest }: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.button} {...rest}>
      <Icon name={icon} tone={tone} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: RADIUS } });
