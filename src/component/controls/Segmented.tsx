import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import { Text } from '../Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  testIDOf?: (value: Value) => string;
  chosen: Value;
  onChoose: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** One choice among two or three. */
export function Segmented<Value extends string>(props: Props<Value>): ReactElement {
  const { label, values, labelOf, testIDOf, chosen, onChoose, style } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {values.map((value) => (
        <Touchable
          key={value}
          testID={testIDOf?.(value)}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={styles.segment}
        >
          <View style={[styles.face, value === chosen && styles.chosen]}>
            <Text
              variant={value === chosen ? 'label' : 'small'}
              tone={value === chosen ? 'accent' : 'muted'}
              // Words may take a line each, but none is broken.
              numberOfLines={labelOf(value).includes(' ') ? 2 : 1}
              style={styles.words}
            >
              {labelOf(value)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS + 2, backgroundColor: colors.sunken },
  segment: { flexGrow: 1, flexShrink: 1, padding: 3, borderRadius: RADIUS + 2 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    paddingHorizontal: SPACE.xs / 2,
  },
  words: { textAlign: 'center' },
  chosen: { backgroundColor: colors.surface },
}));
