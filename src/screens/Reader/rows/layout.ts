import { createContext, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import type { Language } from '../../../store/law/types';
import { useAppSelector } from '../../../store/hooks';
import { selectReadingLanguage } from '../../../store/settings/settingsSlice';
import { GUTTER, SPACE, WIDE_WIDTH } from '../../../theme/metrics';
import { useReadingSize } from '../../../theme/theme';
import { useReader } from '../visit';

/** The measure of a line, in Chinese characters. */
const ONE_COLUMN = 38;
const TWO_COLUMNS = 64;

/** The width that the panels leave for the text. */
export const TextWidthContext = createContext(0);

/** False for the first paint of a Reader, which is of its text alone. */
export const IsWholeContext = createContext(true);

/** There is room for the two languages side by side. */
export function useHasColumns(): boolean {
  return useContext(TextWidthContext) >= WIDE_WIDTH;
}

/** The style that keeps a row to a readable width at the current font size. */
export function useMeasure(): ViewStyle & { maxWidth: number } {
  const { hasEnglish } = useReader().source;
  const language = useAppSelector(selectReadingLanguage);
  const isParallel = useHasColumns() && language === 'both' && hasEnglish;
  return {
    width: '100%',
    alignSelf: 'center',
    maxWidth: useReadingSize() * (isParallel ? TWO_COLUMNS : ONE_COLUMN) + 2 * GUTTER,
    paddingHorizontal: GUTTER,
  };
}

type Parallel = Record<'pair' | Language, ViewStyle>;

/** The styles for a pair of texts: in two columns where both are shown and there is room. */
export function useParallel(languages: Language[]): Parallel {
  return useHasColumns() && languages.length > 1 ? columns : stacked;
}

const stacked = StyleSheet.create({ pair: { gap: SPACE.xs }, zh: {}, en: {} });

// English runs longer, so it has the wider column.
const columns = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xxl },
  zh: { flex: 5 },
  en: { flex: 7 },
});
