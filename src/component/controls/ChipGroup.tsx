import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { GUTTER, RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles, useIsWide } from '../../theme/theme';
import { Text } from '../Text';
import { Touchable } from './Touchable';

export interface Chip<Value> {
  value: Value;
  label: string;
  total?: number;
}

interface Props<Value> {
  label: string;
  chips: Chip<Value>[];
  chosen: Value;
  onChoose: (value: Value) => void;
  /** Keeps to one line and scrolls in a narrow window. Otherwise the chips wrap. */
  scrolls?: boolean;
}

/** One choice among several, each with its count. */
export function ChipGroup<Value>({
  label,
  chips,
  chosen,
  onChoose,
  scrolls: mayScroll,
}: Props<Value>): ReactElement {
  // A mouse cannot easily scroll sideways.
  const scrolls = !useIsWide() && mayScroll;
  const styles = useStyles();
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !scrolls && styles.wraps]}>
      {chips.map((chip) => {
        const isChosen = chip.value === chosen;
        return (
          <Touchable
            key={JSON.stringify(chip.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(chip.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isChosen && styles.chosen]}>
              <Text variant="small" tone={isChosen ? 'accent' : chip.total === 0 ? 'muted' : 'ink'}>
                {chip.label}
                {chip.total !== undefined && (
                  <Text variant="caption" tone={isChosen ? 'accent' : 'muted'}>
                    {` ${chip.total}`}
                  </Text>
                )}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (!scrolls) return group;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.scroller}>
      {group}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', columnGap: SPACE.sm, paddingHorizontal: GUTTER },
  wraps: { flexWrap: 'wrap' },
  target: { backgroundColor: 'transparent', borderRadius: RADIUS },
  chip: {
    alignItems: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    paddingHorizontal: SPACE.md - 2,
    paddingVertical: 6,
  },
  chosen: { backgroundColor: colors.tint, borderColor: colors.accent },
}));
