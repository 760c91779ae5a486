import type { DocumentType, Language } from '../store/law/types';
import { STRINGS, worded, type Worded } from '../theme/i18n';

interface Titled {
  type: DocumentType;
  shortTitle: string;
  titleEn: string | null;
}

/** A short name for headers and banners. The Code's English title is too long for one. */
export function documentName(language: Language, { type, shortTitle, titleEn }: Titled): Worded {
  if (type === 'code') return { lang: language, text: STRINGS[language].t('types.code') };
  return worded(language, shortTitle, titleEn);
}
