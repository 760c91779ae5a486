import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, SPACE } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { Text } from './Text';

/** Opens a group of rows. The hairline above it is the only one, so the groups read at a glance. */
export function SectionTitle({ text, isFirst }: { text: string; isFirst?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Text variant="strong" level={2} style={[styles.title, !isFirst && styles.ruled]}>
      {text}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  title: { paddingHorizontal: GUTTER, paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
  ruled: {
    marginTop: SPACE.md,
    borderTopColor: colors.rule,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
}));
