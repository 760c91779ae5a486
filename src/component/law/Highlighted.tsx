import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { cutSpan } from '../../store/law/spans';
import type { Span } from '../../store/law/types';
import { themedStyles } from '../../theme/theme';

export interface Highlight extends Span {
  /** A plain search hit if absent. Where highlights overlap, the later one shows. */
  kind?: 'excerpt' | 'changed' | 'hit' | 'currentHit' | 'selection';
}

interface Props {
  text: string;
  /** The part of the text to show; all of it if absent. */
  span?: Span;
  highlights: readonly Highlight[];
}

/** Goes inside a `Text`, whose face and colour it keeps. */
export function Highlighted({ text, span, highlights }: Props): ReactNode {
  const styles = useStyles();
  return cutSpan(span ?? { start: 0, end: text.length }, highlights).map(
    ({ start, end, marks }) => {
      const mark = marks.at(-1);
      if (!mark) return text.slice(start, end);
      const kind = mark.kind ?? 'hit';
      return (
        <NativeText key={start} testID={`highlight-${kind}`} style={styles[kind]}>
          {text.slice(start, end)}
        </NativeText>
      );
    },
  );
}

const useStyles = themedStyles((colors) => ({
  excerpt: { backgroundColor: colors.excerpt },
  changed: { backgroundColor: colors.excerpt },
  hit: { backgroundColor: colors.hit, color: colors.ink },
  currentHit: {
    backgroundColor: colors.currentHit,
    color: colors.ink,
    textDecorationLine: 'underline',
  },
  selection: { backgroundColor: colors.selection },
}));
