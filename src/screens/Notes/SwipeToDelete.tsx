import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Text } from '../../component/Text';
import { useStrings } from '../../theme/i18n';
import { GUTTER } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

/** A drag counts as a swipe once it has gone this far left, and less far up or down. */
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
  const swipe = usePanGesture({
    testID: 'swipe',
    activeOffsetX: -SWIPE_STARTS,
    failOffsetY: [-SWIPE_STARTS, SWIPE_STARTS],
    onActivate() {
      shift.stopAnimation();
      setSwiping(true);
    },
    onUpdate: ({ translationX }) => shift.setValue(Math.min(0, translationX)),
    onDeactivate({ translationX, canceled }) {
      if (!canceled && translationX < -DELETES_AT) onDelete();
      Animated.timing(shift, { toValue: 0, duration: 160, useNativeDriver: false }).start(
        ({ finished }) => finished && setSwiping(false),
      );
    },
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
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.front, { transform: [{ translateX: shift }] }]}>
          {children(isSwiping)}
        </Animated.View>
      </GestureDetector>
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
  front: { backgroundColor: colors.paper },
}));
