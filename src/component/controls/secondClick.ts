/** A phone takes no touch while a screen slides in, so only a browser has this to guard against. */
export function isSecondClick(): boolean {
  return false;
}
