import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Icon } from '../../component/Icon';
import { SectionTitle } from '../../component/SectionTitle';
import { Text } from '../../component/Text';
import { Touchable } from '../../component/controls/Touchable';
import { LIGHT } from '../../theme/colors';
import { GUTTER, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

interface SectionProps {
  title: string;
  isFirst?: boolean;
  children: ReactNode;
}

export function Section({ title, isFirst, children }: SectionProps): ReactElement {
  return (
    <View>
      <View style={styles.bleeds}>
        <SectionTitle text={title} isFirst={isFirst} />
      </View>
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
    <View style={[styles.row, styles.bleeds, styles.wraps]}>
      <Text style={styles.label}>{label}</Text>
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
    <Text variant="small" tone="muted" style={styles.remark}>
      {text}
    </Text>
  );
}

interface PressableRow {
  label: string;
  onPress: () => void;
}

interface LinkProps extends PressableRow {
  detail?: string;
  /** The detail is of something that has gone wrong. */
  isAmiss?: boolean;
  /** What is chosen, for a row that opens a panel of choices and not a screen. */
  choice?: string;
}

export function LinkRow({ label, detail, isAmiss, choice, onPress }: LinkProps): ReactElement {
  return (
    <Touchable
      {...(choice ? { 'aria-haspopup': 'dialog' } : { role: 'link' })}
      style={[styles.row, styles.bleeds]}
      onPress={onPress}
    >
      <View style={choice ? styles.label : styles.words}>
        <Text>{label}</Text>
        {detail && (
          <Text variant="small" tone={isAmiss ? 'accent' : 'muted'}>
            {detail}
          </Text>
        )}
      </View>
      {choice && (
        <Text tone="muted" style={styles.choice}>
          {choice}
        </Text>
      )}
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
  const colors = useColors();
  // The second is react-native-web's name for the thumb of a switch that is on.
  const thumb = { thumbColor: LIGHT.surface, activeThumbColor: LIGHT.surface };
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      testID={testID}
      style={[styles.row, styles.bleeds]}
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
    <Touchable style={[styles.row, styles.bleeds]} {...rest}>
      <Text tone="accent">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.xs,
  },
  // To the edge of the page, so that a hover or a focus ring stands clear of the words.
  bleeds: { marginHorizontal: -GUTTER },
  wraps: { flexWrap: 'wrap', alignContent: 'center', rowGap: SPACE.xs },
  label: { flexGrow: 1 },
  choice: { flexShrink: 1, textAlign: 'right' },
  inert: { pointerEvents: 'none' },
  words: { flex: 1 },
  remark: { paddingBottom: SPACE.sm },
});
