import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { findBracketed } from '../../store/law/corrections';
import { cutSpan } from '../../store/law/spans';
import type { Language, Span } from '../../store/law/types';
import { themedStyles } from '../../theme/theme';
import { Highlighted, type Highlight } from './Highlighted';
import { ModelMark } from './ModelWritten';

/** A correction of the English, set so that it cannot pass for the law. Goes inside a `Text`. */
export function Bracketed({ children, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText testID="correction" {...props} style={[useStyles().bracketed, style]}>
      {children}
      <ModelMark />
    </NativeText>
  );
}

interface Props {
  text: string;
  lang: Language;
  /** The part of the text to show; all of it if absent. */
  span?: Span;
  highlights?: readonly Highlight[];
}

/** Any stretch of the law outside the Reader, with its corrections marked. Goes inside a `Text`. */
export function LawWords({ text, lang, span, highlights = [] }: Props): ReactNode {
  return cutSpan(span ?? { start: 0, end: text.length }, findBracketed(lang, text)).map((piece) => {
    const Face = piece.marks.length ? Bracketed : Fragment;
    return (
      <Face key={piece.start}>
        <Highlighted text={text} span={piece} highlights={highlights} />
      </Face>
    );
  });
}

const useStyles = themedStyles((colors) => ({
  bracketed: { fontFamily: 'System', backgroundColor: colors.sunken },
}));
