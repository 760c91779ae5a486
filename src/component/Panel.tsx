import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../theme/i18n';
import { FORM_WIDTH, GUTTER, PANEL_WIDTH, SPACE } from '../theme/metrics';
import { themedStyles, useIsWide } from '../theme/theme';
import { IconButton } from './controls/IconButton';
import { useFocusWhile, useDismiss } from './controls/keyboard';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: ReactNode;
  /**
   * A sheet over the whole app, or a dialog in a wide window, unless it is `beside` the page or a
   * sheet `over` it. Those two are part of their screen, and stay while another screen covers it.
   */
  placement?: 'beside' | 'over';
  /** False while another screen covers this one. */
  isActive?: boolean;
  /** A sheet whose content changes keeps one height, so that its controls stay under the thumb. */
  isTall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function Panel(props: Props): ReactElement {
  const { title, subtitle, placement, isActive = true, isTall, onClose, children } = props;
  const { t } = useStrings();
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const isCentred = useIsWide() && !placement;
  // A modal takes focus and answers Escape by itself.
  const isOwnFocus = placement !== undefined && isActive;
  const view = useFocusWhile(isOwnFocus);
  useDismiss(isOwnFocus ? onClose : null);

  const content = (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="strong" level={2}>
            {title}
          </Text>
          {subtitle}
        </View>
        <IconButton icon="close" size={22} label={t('common.close')} onPress={onClose} />
      </View>
      {children}
    </>
  );

  if (placement === 'beside') {
    return (
      <View
        ref={view}
        role="region"
        aria-label={title}
        testID="panel"
        style={[styles.side, { paddingBottom: bottom }]}
      >
        {content}
      </View>
    );
  }
  const sheet = (
    <View
      style={[styles.scrim, isCentred && styles.around, { paddingLeft: left, paddingRight: right }]}
    >
      <View
        {...(placement && { ref: view, role: 'dialog', 'aria-label': title })}
        testID="panel"
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          isTall && styles.tall,
          isCentred ? styles.centred : { paddingBottom: bottom },
        ]}
      >
        {content}
      </View>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
    </View>
  );
  if (placement) return sheet;
  return (
    <Modal
      transparent
      visible={isActive}
      aria-label={title}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
    >
      {sheet}
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  side: {
    width: PANEL_WIDTH,
    backgroundColor: colors.surface,
    borderLeftColor: colors.rule,
    borderLeftWidth: StyleSheet.hairlineWidth,
  },
  scrim: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  around: { justifyContent: 'center' },
  outside: { position: 'absolute', inset: 0 },
  sheet: {
    zIndex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 640,
    maxHeight: '85%',
    backgroundColor: colors.surface,
    borderTopLeftRadius: SPACE.lg,
    borderTopRightRadius: SPACE.lg,
  },
  centred: { maxWidth: FORM_WIDTH, borderRadius: SPACE.lg },
  tall: { height: '85%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: SPACE.sm,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  titles: { flex: 1 },
}));
