/** Whether an input method is composing. Phones do not tell, so there the query's letters must. */
export function useIsComposing(): boolean {
  return false;
}
