/** A browser has its address bar. */
export const OUTSIDE_LINKS = { prefixes: [] };
