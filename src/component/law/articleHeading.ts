import type { Language } from '../../store/law/types';
import { worded, type Worded } from '../../theme/i18n';

interface Headed {
  number: number | null;
  numberLabel: string;
  heading: string | null;
  headingEn: string | null;
  hasOfficialHeading: 0 | 1;
}

export interface Heading extends Worded {
  /** It is model-written, and must carry the mark. */
  isOurs: boolean;
}

/** An article's heading for lists. A named section has none: a knowledge point's repeats its title. */
export function articleHeading(language: Language, article: Headed): Heading | null {
  if (!article.heading || (article.number === null && article.numberLabel)) return null;
  const heading = worded(language, article.heading, article.headingEn);
  return { ...heading, isOurs: heading.lang === 'en' || !article.hasOfficialHeading };
}
