import { useHeaderHeight } from '@react-navigation/elements';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, GUTTER, SPACE } from '../theme/metrics';

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A screen's body, clear of the notch when a phone lies on its side. */
export function Page({ style, children }: Props): ReactElement {
  const { left, right } = useSafeAreaInsets();
  return (
    <View testID="screen" style={[styles.page, { paddingLeft: left, paddingRight: right }, style]}>
      {children}
    </View>
  );
}

/** Keeps its content to a readable width, in the middle of a wide screen. */
export function Column({ style, children }: Props): ReactElement {
  return <View style={[styles.column, style]}>{children}</View>;
}

interface ScrollingProps {
  /** Stretches short content to the page's height. */
  fills?: boolean;
  children: ReactNode;
}

/** A page of text or controls that scrolls as one. */
export function ScrollingPage({ fills, children }: ScrollingProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.xxl;
  return (
    <Page>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={fills && styles.grows}
      >
        <Column style={[styles.padded, fills && styles.grows, { paddingBottom }]}>
          {children}
        </Column>
      </ScrollView>
    </Page>
  );
}

/** Fills a screen under its header, and shrinks to the room that a phone's keyboard leaves. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={styles.page}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, marginHorizontal: 'auto' },
  grows: { flexGrow: 1 },
  padded: { paddingHorizontal: GUTTER },
});
