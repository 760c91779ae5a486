import type { TextStyle } from 'react-native';
import type { Language } from '../store/law/types';
import { LAW_FONTS } from './fonts';

/** The interface's type, in the system face. */
export const TYPE = {
  title: { fontSize: 20, lineHeight: 28, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

const LINE_HEIGHTS: Record<Language, number> = { zh: 1.8, en: 1.6 };

export function lawType(lang: Language, fontSize: number): TextStyle {
  return {
    fontFamily: LAW_FONTS[lang],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHTS[lang]),
  };
}

export const LANGUAGE_TAGS: Record<Language, string> = { zh: 'zh-Hans', en: 'en' };
