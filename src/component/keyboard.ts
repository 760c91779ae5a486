import { useRef, type RefObject } from 'react';
import type { ViewInstance } from 'react-native';

// Shortcuts and keyboard focus belong to the desktop, so the web twin has the work.

/** Calls `action` when `key` is pressed. Null switches the shortcut off. */
export const useShortcut: (key: '/' | 'Escape', action: (() => void) | null) => void = () =>
  undefined;

/** Moves keyboard focus to the view when `isActive` turns true, and back when it turns false. */
export const useFocusWhile: (isActive: boolean) => RefObject<ViewInstance | null> = () =>
  useRef<ViewInstance>(null);
