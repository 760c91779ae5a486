import { DARK } from './colors';
import type { HostAppearance } from './hostAppearance';
import { LANGUAGE_TAGS } from './type';

/** Carries the user's choice to what the browser draws: scroll bars, focus rings, the title bar. */
export function applyHostAppearance({ colors, language }: HostAppearance): void {
  const page = document.documentElement;
  page.lang = LANGUAGE_TAGS[language];
  page.style.colorScheme = colors === DARK ? 'dark' : 'light';
  for (const name of ['paper', 'accent', 'selection'] as const) {
    page.style.setProperty(`--${name}`, colors[name]);
  }
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.paper);
}
