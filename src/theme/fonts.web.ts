import type { Language } from '../store/law/types';

const SONG = '"Noto Serif CJK SC", "Source Han Serif SC", "Noto Serif SC", "Songti SC", SimSun';

export const LAW_FONTS: Record<Language, string> = {
  zh: `${SONG}, serif`,
  // A Latin face comes first, or apostrophes and quotes would be set a full Chinese character wide.
  en: `Charter, "Bitstream Charter", "Sitka Text", Cambria, Georgia, "Noto Serif", "Liberation Serif", serif`,
};
