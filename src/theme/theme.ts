import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions, type TextStyle, type ViewStyle } from 'react-native';
import { LIGHT, type Colors } from './colors';
import { WIDE_WIDTH } from './metrics';

export const ColorsContext = createContext<Colors>(LIGHT);
/** Apart from the colours, so that a change of size redraws law text and nothing else. */
export const ReadingSizeContext = createContext(18);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

export function useReadingSize(): number {
  return useContext(ReadingSizeContext);
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_WIDTH;
}

const builders: ((colors: Colors) => unknown)[] = [];

/** Makes a hook that returns a style sheet in the current colours, built once for each theme. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>();
  const sheetIn = (colors: Colors): Styles => {
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
  builders.push(sheetIn);
  return function useStyles() {
    return sheetIn(useColors());
  };
}

/** Builds every sheet ahead of its first use. In a browser, each new rule restyles the whole page. */
export function buildStyles(colors: Colors): void {
  for (const build of builders) build(colors);
}
