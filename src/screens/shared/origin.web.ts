export const ORIGIN = `${location.origin}/`;
