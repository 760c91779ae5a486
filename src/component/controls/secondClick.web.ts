/**
 * Whether the press being handled is the second of a double click. If the first opened a screen or
 * removed a row, this one has landed on whatever took its place.
 */
export function isSecondClick(): boolean {
  return window.event instanceof MouseEvent && window.event.detail > 1;
}
