import { CODE_ID } from '../law/ids';
import type { Language, ReadingLanguage } from '../law/types';
import { deviceLocale } from './deviceLocale';

export const THEMES = ['system', 'light', 'dark'] as const;
export const READING_LANGUAGES = ['zh', 'en', 'both'] as const;
export const INTERFACE_LANGUAGES = ['system', 'zh', 'en'] as const;
export const FONT_SIZES = { min: 12, max: 32, step: 2 } as const;
export const SPEEDS = [0.75, 1, 1.25, 1.5, 2] as const;
/** `denied` is off, for want of the system's permission. */
export const REMINDER_STATES = ['off', 'on', 'denied'] as const;
export const FAVOURITES = 'favourites';

export interface Settings {
  theme: (typeof THEMES)[number];
  fontSize: number;
  readingLanguage: ReadingLanguage;
  /** Whether a wide Reader has the contents beside the text. */
  showsContents: boolean;
  /** `reading` follows the language on the page. */
  listeningLanguage: ReadingLanguage | 'reading';
  speed: (typeof SPEEDS)[number];
  interfaceLanguage: (typeof INTERFACE_LANGUAGES)[number];
  /** Where the article of the day comes from: the Code's id, a Book's, or `FAVOURITES`. */
  dailySource: string;
  reminder: (typeof REMINDER_STATES)[number];
  /** As `HH:mm`. */
  reminderTime: string;
}

function deviceLanguage(): Language {
  return /^(zh|yue)\b/i.test(deviceLocale()) ? 'zh' : 'en';
}

export function interfaceLanguageOf({ interfaceLanguage }: Settings): Language {
  return interfaceLanguage === 'system' ? deviceLanguage() : interfaceLanguage;
}

/** The reading language, where there is room for only one. */
export function listLanguageOf(settings: Settings): Language {
  const { readingLanguage } = settings;
  return readingLanguage === 'both' ? interfaceLanguageOf(settings) : readingLanguage;
}

export function defaultSettings(): Settings {
  return {
    theme: 'system',
    fontSize: 18,
    readingLanguage: deviceLanguage() === 'zh' ? 'zh' : 'both',
    showsContents: false,
    listeningLanguage: 'reading',
    speed: 1,
    interfaceLanguage: 'system',
    dailySource: CODE_ID,
    reminder: 'off',
    reminderTime: '08:00',
  };
}
