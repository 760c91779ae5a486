import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { BackHandler, Keyboard, type TextInputInstance, type ViewInstance } from 'react-native';

// Shortcuts and keyboard focus belong to the desktop, so the web twin has the work.

/** Calls `action` when `key` is pressed. Null switches the shortcut off. */
export const useShortcut: (key: '/' | 'Escape', action: (() => void) | null) => void = () =>
  undefined;

/** Calls `close` on Android's Back, or on Escape, in place of leaving. Null switches it off. */
export function useDismiss(close: (() => void) | null): void {
  const isOn = close !== null;
  const onBack = useEffectEvent(() => close?.());
  useEffect(() => {
    if (!isOn) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [isOn]);
}

/** Gives the scrolling keys to a view's list, when the focus is on nothing that scrolls. Null is off. */
export const useScrollKeys: (
  view: RefObject<ViewInstance | null>,
  onScrollKey: (() => void) | null,
) => void = () => undefined;

/** Moves keyboard focus to the view when `isActive` turns true, and back when it turns false. */
export const useFocusWhile: (isActive: boolean) => RefObject<ViewInstance | null> = () =>
  useRef<ViewInstance>(null);

/** Gives a radio or switch the keys that a browser gives only to an <input>. */
export const steerChoice: (event: unknown, choose: () => void) => void = () => undefined;

/** Puts the cursor in a field, ready for a new entry. */
export function enterField(field: TextInputInstance): void {
  field.focus();
}

/** Puts away a keyboard that covers the screen. A real keyboard keeps its place in the field. */
export function hideSoftKeyboard(): void {
  Keyboard.dismiss();
}
