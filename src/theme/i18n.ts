import { createInstance, type TFunction } from 'i18next';
import { createContext, useContext } from 'react';
import type { Language, ReadingLanguage } from '../store/law/types';
import { en, zh } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// No string uses i18next's `count`: plurals need Intl.PluralRules, which Hermes lacks.
const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, zh: { translation: zh } },
  lng: 'en',
  initAsync: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

export interface Strings {
  t: TFunction;
  /** The interface language. */
  language: Language;
}

export const STRINGS: Record<Language, Strings> = {
  zh: { t: i18n.getFixedT('zh'), language: 'zh' },
  en: { t: i18n.getFixedT('en'), language: 'en' },
};

// A plain context, since react-i18next's hook costs a row more than all its lookups do.
export const StringsContext = createContext(STRINGS.en);

export function useStrings(): Strings {
  return useContext(StringsContext);
}

export interface Worded {
  lang: Language;
  text: string;
}

/** The wording in the language wanted, or the Chinese where that is both or there is no English. */
export function worded(wanted: ReadingLanguage, zh: string, en: string | null): Worded {
  return wanted === 'en' && en ? { lang: 'en', text: en } : { lang: 'zh', text: zh };
}
