import type { GestureResponderEvent, TextProps } from 'react-native';

/** Makes text a link within the app. In a browser, a click with a modifier key opens its address. */
export function inlineLink(
  href: string | undefined,
  open: () => void,
): TextProps & { href?: string } {
  const onPress = (
    event?: GestureResponderEvent &
      Partial<Record<'ctrlKey' | 'metaKey' | 'shiftKey' | 'altKey', boolean>>,
  ): void => {
    if (event?.ctrlKey || event?.metaKey || event?.shiftKey || event?.altKey) return;
    event?.preventDefault();
    open();
  };
  return { role: 'link', href, onPress };
}
