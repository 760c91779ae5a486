import { useRef, type RefObject } from 'react';
import { Keyboard, type TextInputInstance, type ViewInstance } from 'react-native';

// Shortcuts and keyboard focus belong to the desktop, so the web twin has the work.

/** Calls `action` when `key` is pressed. Null switches the shortcut off. */
export const useShortcut: (key: '/' | 'Escape', action: (() => void) | null) => void = () =>
  undefined;

/** Moves keyboard focus to the view when `isActive` turns true, and back when it turns false. */
export const useFocusWhile: (isActive: boolean) => RefObject<ViewInstance | null> = () =>
  useRef<ViewInstance>(null);

/** Puts the cursor in a field, ready for a new entry. */
export function enterField(field: TextInputInstance): void {
  field.focus();
}

/** Puts away a keyboard that covers the screen. A real keyboard keeps its place in the field. */
export function hideSoftKeyboard(): void {
  Keyboard.dismiss();
}
