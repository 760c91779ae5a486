import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStrings, type Worded } from '../../theme/i18n';
import { SPACE } from '../../theme/metrics';
import { Text, type Props as TextProps } from '../Text';
import { useToast } from '../Toast';

export const MODEL_MARK = '✦';

/** The mark that follows model-written words. A `ModelLegend` nearby explains it. */
export function ModelMark(): ReactElement {
  return (
    <Text variant="caption" tone="muted" aria-hidden style={styles.mark}>
      {MODEL_MARK}
    </Text>
  );
}

/** Words that may be the source's or ours, and carry the mark if they are ours. */
export function Marked({
  words,
  ...props
}: TextProps & { words: Worded & { isOurs: boolean } }): ReactElement {
  return (
    <Text lang={words.lang} {...props}>
      {words.text}
      {words.isOurs && '\u00A0'}
      {words.isOurs && <ModelMark />}
    </Text>
  );
}

/** Model-written words with their mark, where no legend is in view: a tap on them gives it. */
export function ModelWords({ children, ...props }: TextProps): ReactElement {
  const { t } = useStrings();
  const toast = useToast();
  const explain = (): void => toast({ message: `${MODEL_MARK} ${t('editorial.short')}` });
  return (
    // Text that can be pressed is otherwise announced as a link.
    <Text tone="muted" accessibilityRole="text" suppressHighlighting onPress={explain} {...props}>
      {children}
      {'\u00A0'}
      <ModelMark />
    </Text>
  );
}

export function ModelLegend({
  text,
  style,
}: {
  text: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <View style={[styles.legend, style]}>
      <ModelMark />
      <Text variant="caption" tone="muted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: SPACE.xs },
  mark: { fontSize: 10, fontWeight: '400' },
  text: { flexShrink: 1 },
});
