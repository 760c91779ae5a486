import type { Language } from '../../store/law/types';
import { STRINGS, worded, type Worded } from '../../theme/i18n';

interface Named {
  number: number | null;
  numberLabel: string;
  labelEn: string | null;
}

/** A short name for lists and labels: 第1062条, Art. 1062, or a section's own name if it has one. */
export function articleName(language: Language, { number, numberLabel, labelEn }: Named): Worded {
  if (number === null) return worded(language, numberLabel, labelEn);
  return { lang: language, text: STRINGS[language].t('common.article', { number }) };
}
