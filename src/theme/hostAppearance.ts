import { Appearance } from 'react-native';
import type { Language } from '../store/law/types';
import type { Colors } from './colors';

export interface HostAppearance {
  theme: 'system' | 'light' | 'dark';
  colors: Colors;
  language: Language;
}

/** Carries the user's choice to what the system draws: keyboard, menus and scroll bars. */
export function applyHostAppearance({ theme }: HostAppearance): void {
  Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
}
