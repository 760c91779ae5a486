import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../component/Icon';
import { Text } from '../../component/Text';
import { Touchable } from '../../component/Touchable';
import { SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text variant="label" tone="muted" level={2} style={styles.sectionTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function Row({
  label,
  value,
  children,
}: {
  label: string;
  value?: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={useStyles().row}>
      <Text>{label}</Text>
      {children ?? <Text tone="muted">{value}</Text>}
    </View>
  );
}

export function Remark({ text }: { text: string }): ReactElement {
  return (
    <Text variant="small" tone="muted" style={useStyles().remark}>
      {text}
    </Text>
  );
}

export function LinkRow({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable role="link" style={useStyles().row} onPress={onPress}>
      <Text>{label}</Text>
      <Icon name="chevron-forward" size={17} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { paddingTop: SPACE.xl },
  sectionTitle: { paddingBottom: SPACE.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    minHeight: 52,
    paddingVertical: SPACE.sm,
    borderTopColor: colors.rule,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  remark: { paddingTop: SPACE.sm },
}));
