import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import { steerChoice } from './keyboard';

export interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything that can be pressed: large enough for a thumb, and it shows the press. */
export function Touchable({ style, role = 'button', ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      onKeyDown={
        role === 'radio' || role === 'switch'
          ? (event) => steerChoice(event, rest.onPress)
          : undefined
      }
      {...rest}
      style={(state) => [
        styles.target,
        'hovered' in state && state.hovered === true && styles.hovered,
        style,
        state.pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    userSelect: 'none',
  },
  hovered: { backgroundColor: colors.sunken },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
}));
