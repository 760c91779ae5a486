import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Icon } from '../../component/Icon';
import { Text } from '../../component/Text';
import { Touchable } from '../../component/controls/Touchable';
import { LIGHT } from '../../theme/colors';
import { SPACE } from '../../theme/metrics';
import { themedStyles, useColors } from '../../theme/theme';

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
  testID,
  children,
}: {
  label: string;
  value?: string;
  /** Of the value. */
  testID?: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={useStyles().row}>
      <Text>{label}</Text>
      {children ?? (
        <Text tone="muted" testID={testID}>
          {value}
        </Text>
      )}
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

interface PressableRow {
  label: string;
  onPress: () => void;
}

export function LinkRow({
  label,
  detail,
  onPress,
}: PressableRow & { detail?: string }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="link" style={styles.row} onPress={onPress}>
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={17} />
    </Touchable>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  testID: string;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it is large enough for a thumb. */
export function SwitchRow({ label, isOn, testID, onChange }: SwitchProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  // The second is react-native-web's name for the thumb of a switch that is on.
  const thumb = { thumbColor: LIGHT.surface, activeThumbColor: LIGHT.surface };
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      testID={testID}
      style={styles.row}
      onPress={() => onChange(!isOn)}
    >
      <Text style={styles.words}>{label}</Text>
      <View aria-hidden style={styles.inert} {...{ inert: true }}>
        <Switch
          value={isOn}
          trackColor={{ false: colors.outline, true: colors.accent }}
          {...thumb}
        />
      </View>
    </Touchable>
  );
}

/** A row that does something at once. */
export function ActionRow({ label, ...rest }: PressableRow & { testID?: string }): ReactElement {
  return (
    <Touchable style={useStyles().row} {...rest}>
      <Text tone="accent">{label}</Text>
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
  inert: { pointerEvents: 'none' },
  words: { flex: 1 },
  remark: { paddingTop: SPACE.sm },
}));
