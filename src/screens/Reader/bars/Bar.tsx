import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLUMN_WIDTH, SPACE, TOUCH_TARGET } from '../../../theme/metrics';

/** One line of controls under the text. */
export function Bar({ children }: { children?: ReactNode }): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    minHeight: TOUCH_TARGET + 2 * SPACE.xs,
    maxWidth: COLUMN_WIDTH,
    paddingLeft: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
});
