import { useEffect, useRef, type ComponentProps } from 'react';
import { afterPaint } from '../../component/afterPaint';

/**
 * A covered screen loses the keyboard's focus. This gives it to the title of the one that opens,
 * and back to the control that had it on a return, unless the screen has placed it by itself.
 */
export function useScreenFocus(isShown: boolean): ComponentProps<'div'> {
  const ref = useRef<HTMLDivElement>(null);
  const last = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!isShown || !navigator.userActivation.hasBeenActive) return;
    return afterPaint(() => {
      const { activeElement, body } = document;
      if (activeElement !== body && !activeElement?.closest('[inert]')) return;
      const title = ref.current?.querySelector('h1');
      if (last.current?.isConnected) last.current.focus({ preventScroll: true });
      else if (title) {
        title.tabIndex = -1;
        title.dataset.quietFocus = '';
        title.focus({ preventScroll: true });
      }
    });
  }, [isShown]);
  return {
    ref,
    // A field would bring a phone's keyboard back with it, and a dialog's controls go with the dialog.
    onFocus: ({ target }) => {
      if (ref.current?.contains(target))
        last.current = target.matches('input, textarea') ? null : target;
    },
  };
}
