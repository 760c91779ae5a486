/**
 * The first click of a double click may open a screen or delete a row. The second would then
 * land on whatever has taken its place, so it is dropped.
 */
export function ignoreStrayClicks(): void {
  let first: Element | undefined;
  const guard = (event: MouseEvent): void => {
    if (event.detail === 1) {
      if (event.type === 'mousedown')
        first = (event.target as Element).closest('[role]') ?? undefined;
    } else if (event.detail > 1 && first && !first.contains(event.target as Node)) {
      event.preventDefault();
      event.stopPropagation();
    }
  };
  for (const type of ['mousedown', 'click'] as const) addEventListener(type, guard, true);
}
