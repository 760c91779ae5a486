import { useWindowDimensions } from 'react-native';
import type { Language } from '../../store/law/types';
import type { MarkedText } from '../../store/search/types';
import { COLUMN_WIDTH, GUTTER } from '../../theme/metrics';

export const SNIPPET_SIZE = 15;

/** A character's usual width, as a share of the font's size. */
const WIDTHS = { zh: 1, en: 0.46 };

/**
 * Cuts a text down to about some lines. `numberOfLines` would do it exactly, but where it cuts a
 * highlight it leaves an empty box in place of the ellipsis.
 */
export function useClip(
  lines: number,
  inset = 0,
): (marked: MarkedText, lang: Language) => MarkedText {
  const { width } = useWindowDimensions();
  const lineWidth = Math.min(width, COLUMN_WIDTH) - 2 * (GUTTER + inset);
  return (marked, lang) => {
    const { text, hits } = marked;
    const most = lines * Math.floor(lineWidth / (SNIPPET_SIZE * WIDTHS[lang])) - 3;
    if (text.length <= most) return marked;
    const wordEnd = lang === 'en' ? text.lastIndexOf(' ', most) : most;
    const kept = text.slice(0, wordEnd > 0 ? wordEnd : most).replace(/[\ud800-\udbff]$/, '');
    return {
      text: `${kept}…`,
      hits: hits
        .filter(({ start }) => start < kept.length)
        .map(({ start, end }) => ({ start, end: Math.min(end, kept.length) })),
    };
  };
}
