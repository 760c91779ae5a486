import { createInstance, type TFunction } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import type { Language } from '../store/law/types';
import { en } from './strings/en';
import { zh } from './strings/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// No string uses i18next's `count`: plurals need Intl.PluralRules, which Hermes lacks.
export const i18n = createInstance();
void i18n.use(initReactI18next).init({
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

export function useStrings(): Strings {
  const { t } = useTranslation();
  return { t, language: i18n.language === 'zh' ? 'zh' : 'en' };
}

export interface Worded {
  lang: Language;
  text: string;
}

/** The wording in the language wanted, or the Chinese where there is no English. */
export function worded(wanted: Language, zh: string, en: string | null): Worded {
  return wanted === 'en' && en ? { lang: 'en', text: en } : { lang: 'zh', text: zh };
}
