import type { DocumentType, Language } from '../../store/law/types';
import { STRINGS, worded, type Worded } from '../../theme/i18n';

interface Titled {
  type: DocumentType;
  shortTitle: string;
  shortTitleEn: string | null;
}

/** A short name for headers, banners and lists. A repealed law's says that it is repealed. */
export function documentName(language: Language, source: Titled): Worded {
  const { lang, text } = worded(language, source.shortTitle, source.shortTitleEn);
  if (source.type !== 'repealed') return { lang, text };
  return { lang, text: STRINGS[lang].t('common.repealedName', { name: text }) };
}
