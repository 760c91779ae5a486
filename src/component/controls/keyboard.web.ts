import {
  useEffect,
  useEffectEvent,
  useRef,
  type KeyboardEvent as KeyEvent,
  type RefObject,
} from 'react';

function isTyping({ target }: KeyboardEvent): boolean {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
}

export function useShortcut(key: '/' | 'Escape', action: (() => void) | null): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (!action || event.key !== key || event.ctrlKey || event.metaKey || isTyping(event)) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}

export function useDismiss(close: (() => void) | null): void {
  useShortcut('Escape', close);
}

const SCROLL_KEY = /^(Page(Up|Down)|Arrow(Up|Down)|Home|End)$/;

function isInScroller(element: Element | null): boolean {
  if (!element) return false;
  return (
    /auto|scroll/.test(getComputedStyle(element).overflowY) || isInScroller(element.parentElement)
  );
}

export function useScrollKeys(
  view: RefObject<HTMLElement | null>,
  onScrollKey: (() => void) | null,
): void {
  useEffect(() => {
    if (!onScrollKey) return;
    // The browser then scrolls what has the focus, as it would have.
    const listener = (event: KeyboardEvent): void => {
      if (!SCROLL_KEY.test(event.key) || isTyping(event) || isInScroller(document.activeElement))
        return;
      onScrollKey();
      view.current
        ?.querySelector<HTMLElement>(':scope > [tabindex]')
        ?.focus({ preventScroll: true });
    };
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, [onScrollKey, view]);
}

/** In a list of articles, Tab enters at the one on screen, and Escape steps back out of them all. */
function steerInList(this: HTMLElement, event: KeyboardEvent): void {
  const onScreen = [...this.querySelectorAll('article')].find(
    (row) => row.getBoundingClientRect().bottom > this.getBoundingClientRect().top + 1,
  );
  if (!onScreen) return;
  if (event.key === 'Escape') this.focus({ preventScroll: true });
  if (event.key === 'Tab' && !event.shiftKey && event.target === this) {
    // The browser's own Tab then goes on from here.
    onScreen.tabIndex = -1;
    onScreen.focus({ preventScroll: true });
  }
}

export function useFocusWhile(isActive: boolean): RefObject<HTMLElement | null> {
  const view = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!isActive || !view.current) return;
    const before = document.activeElement;
    // Arrow keys scroll only what has the focus, so a view that is all scroller passes it on, as
    // does one that holds a button of its own.
    const target =
      view.current.querySelector<HTMLElement>(':scope > [tabindex]:only-child, :scope > button') ??
      view.current;
    if (!target.hasAttribute('tabindex')) target.tabIndex = -1;
    if (!(target instanceof HTMLButtonElement)) target.dataset.quietFocus = '';
    target.focus({ preventScroll: true });
    target.addEventListener('keydown', steerInList);
    return () => {
      target.removeEventListener('keydown', steerInList);
      const isStillOurs = [target, document.body].some((el) => el === document.activeElement);
      if (isStillOurs && before instanceof HTMLElement) before.focus({ preventScroll: true });
    };
  }, [isActive]);
  return view;
}

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -1, ArrowDown: 1 };

/** Space chooses, and the arrows along a group move through it. The other two still scroll. */
export function steerChoice(event: KeyEvent<HTMLElement>, choose: () => void): void {
  const { key, currentTarget: choice } = event;
  if (key === ' ') {
    event.preventDefault();
    return choose();
  }
  const group = choice.closest('[role=radiogroup]');
  const step = STEPS[key];
  if (!group || !step || event.altKey || event.metaKey) return;
  if (SCROLL_KEY.test(key) !== (getComputedStyle(group).flexDirection === 'column')) return;
  event.preventDefault();
  const choices = [...group.querySelectorAll<HTMLElement>('[role=radio]')];
  choices.at((choices.indexOf(choice) + step) % choices.length)?.focus();
}

export function enterField(field: HTMLInputElement): void {
  field.focus();
  field.select();
}

export function hideSoftKeyboard(): void {
  if (matchMedia('(pointer: coarse)').matches) (document.activeElement as HTMLElement).blur();
}
