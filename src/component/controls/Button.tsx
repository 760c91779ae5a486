import type { ReactElement } from 'react';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import { Text } from '../Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  filled?: boolean;
  disabled?: boolean;
  testID?: string;
  'aria-label'?: string;
}

export function Button({ label, filled, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, filled && styles.filled]} {...rest}>
      <Text variant="label" tone={filled ? 'onAccent' : 'accent'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { borderRadius: RADIUS, paddingHorizontal: SPACE.md },
  filled: { backgroundColor: colors.accent, paddingHorizontal: SPACE.xl },
  label: { textAlign: 'center' },
}));
