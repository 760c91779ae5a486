import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, TOUCH_TARGET } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import type { Action } from './controls/Button';
import { useFocusWhile } from './controls/keyboard';
import { Text } from './Text';
import { Touchable } from './controls/Touchable';

interface Toast {
  message: string;
  action?: Action;
  /** The things that its action is about. */
  subjects?: string[];
}

/** Clears the tab bar and the Reader's toolbar. */
const ABOVE_BARS = 72;
const PLAYER_BAR = 52;

/** Time to read the message, and to reach its button. */
const durationOf = ({ message, action }: Toast): number =>
  action ? 10_000 : 2_000 + message.length * 60;

/** Takes a toast, or a function that makes one from the toast still showing. */
type ShowToast = (toast: Toast | ((showing: Toast | null) => Toast)) => void;

const ToastContext = createContext<ShowToast>(() => undefined);

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

interface Props {
  /** The player's bar stands under the others. */
  isRaised: boolean;
  children: ReactNode;
}

export function ToastProvider({ isRaised, children }: Props): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + ABOVE_BARS + (isRaised ? PLAYER_BAR : 0);

  // Undo follows a deletion, which has taken away the button that had the focus.
  const view = useFocusWhile(toast?.action !== undefined);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), durationOf(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <View role="status" style={[styles.layer, { bottom }]}>
        {toast && (
          <View ref={view} style={[styles.toast, !toast.action && styles.inert]}>
            <Text variant="small" tone="paper" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable
                style={styles.action}
                onPress={() => {
                  setToast(null);
                  toast.action?.onPress();
                }}
              >
                <Text variant="label" tone="paper" style={styles.actionLabel}>
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    maxWidth: 520,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS,
    backgroundColor: colors.ink,
  },
  inert: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACE.sm },
  action: { alignItems: 'center', backgroundColor: 'transparent' },
  actionLabel: { textDecorationLine: 'underline' },
}));
