import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { Language } from '../store/law/types';
import { themedStyles } from '../theme/theme';
import { LANGUAGE_TAGS, lawType, TYPE } from '../theme/type';

export type Tone = 'ink' | 'muted' | 'accent' | 'onAccent' | 'paper';

export interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  /** Needed wherever the text may not be in the interface language. */
  lang?: Language;
  /** Sets the text in the law's face, at this size. */
  lawSize?: number;
  /** Makes it a heading of this level. */
  level?: number;
}

/** `lang` picks glyph forms and the screen reader's voice in a browser; the other does on iOS. */
function languageProps(lang: Language): TextProps & { lang: string } {
  return { lang: LANGUAGE_TAGS[lang], accessibilityLanguage: LANGUAGE_TAGS[lang] };
}

export function Text({
  variant = 'body',
  tone = 'ink',
  lang,
  lawSize,
  level,
  style,
  ...rest
}: Props): ReactElement {
  const tones = useTones();
  const type = lawSize ? lawType(lang ?? 'zh', lawSize) : variants[variant];
  return (
    <NativeText
      {...(lang && languageProps(lang))}
      {...(level ? { role: 'heading', 'aria-level': level } : null)}
      {...rest}
      style={[type, tones[tone], style]}
    />
  );
}

const variants = StyleSheet.create(TYPE);

const useTones = themedStyles((colors) => ({
  ink: { color: colors.ink },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  paper: { color: colors.paper },
}));
