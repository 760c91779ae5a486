import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../theme/theme';

interface Props {
  label: string;
  /** From 0 to 100, or null where it is not known. */
  percent: number | null;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, percent, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent ?? undefined}
      style={[styles.track, style]}
    >
      <View style={[styles.done, { width: `${percent ?? 0}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 3, backgroundColor: colors.rule },
  done: { height: 3, backgroundColor: colors.accent },
}));
