import type { Language, ReadingLanguage } from '../law/types';
import { deviceLocale } from './deviceLocale';

export const THEMES = ['system', 'light', 'dark'] as const;
export const READING_LANGUAGES = ['zh', 'en', 'both'] as const;
export const INTERFACE_LANGUAGES = ['system', 'zh', 'en'] as const;
export const FONT_SIZES = { min: 12, max: 32, step: 2 } as const;
export const SPEEDS = [0.75, 1, 1.25, 1.5, 2] as const;

export interface Settings {
  theme: (typeof THEMES)[number];
  fontSize: number;
  readingLanguage: ReadingLanguage;
  /** `reading` follows the language on the page. */
  listeningLanguage: ReadingLanguage | 'reading';
  speed: (typeof SPEEDS)[number];
  interfaceLanguage: (typeof INTERFACE_LANGUAGES)[number];
}

function deviceLanguage(): Language {
  return /^(zh|yue)\b/i.test(deviceLocale()) ? 'zh' : 'en';
}

export function interfaceLanguageOf({ interfaceLanguage }: Settings): Language {
  return interfaceLanguage === 'system' ? deviceLanguage() : interfaceLanguage;
}

export function defaultSettings(): Settings {
  return {
    theme: 'system',
    fontSize: 18,
    readingLanguage: deviceLanguage() === 'zh' ? 'zh' : 'both',
    listeningLanguage: 'reading',
    speed: 1,
    interfaceLanguage: 'system',
  };
}
