import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { Text } from '../../component/Text';
import { useStrings } from '../../theme/i18n';
import { GUTTER } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

/** A drag counts as a swipe once it is this long and mostly sideways. */
const SWIPE_STARTS = 12;
const DELETES_AT = 96;

interface Props {
  onDelete: () => void;
  /** A browser ends a drag of the mouse with a click, which the row should not take as a press. */
  children: (isSwiping: boolean) => ReactNode;
}

export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const { t } = useStrings();
  const styles = useStyles();
  const [shift] = useState(() => new Animated.Value(0));
  const [isSwiping, setSwiping] = useState(false);
  const latest = useRef(onDelete);
  latest.current = onDelete;

  const [{ panHandlers }] = useState(() => {
    const slideBack = (): void =>
      Animated.timing(shift, { toValue: 0, duration: 160, useNativeDriver: false }).start(
        ({ finished }) => finished && setSwiping(false),
      );
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        dx < -SWIPE_STARTS && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderGrant: () => {
        shift.stopAnimation();
        setSwiping(true);
      },
      onPanResponderMove: (_, { dx }) => shift.setValue(Math.min(0, dx)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: (_, { dx }) => {
        if (dx < -DELETES_AT) latest.current();
        slideBack();
      },
      onPanResponderTerminate: slideBack,
    });
  });

  return (
    <View style={styles.frame}>
      {isSwiping && (
        <View aria-hidden style={styles.behind}>
          <Text variant="label" tone="onAccent">
            {t('notes.swipeDelete')}
          </Text>
        </View>
      )}
      <Animated.View
        {...panHandlers}
        style={[styles.front, { transform: [{ translateX: shift }] }]}
      >
        {children(isSwiping)}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden' },
  behind: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: GUTTER,
    backgroundColor: colors.accent,
  },
  // A touch browser would otherwise take the sideways drag for itself.
  front: { backgroundColor: colors.paper, ...({ touchAction: 'pan-y' } as object) },
}));
