export const LIGHT = {
  paper: '#F7F3EA',
  surface: '#FDFBF6',
  sunken: '#ECE6D8',
  rule: '#DDD5C4',
  /** The edge of a field, which must be seen without its text. */
  outline: '#8F8676',
  ink: '#1F1B16',
  muted: '#625A4F',
  accent: '#A3271F',
  onAccent: '#FFFDF8',
  /** Behind a cited paragraph, a chosen chip and a warning. */
  tint: '#F4E3DA',
  hit: '#F7E4A3',
  currentHit: '#F6C960',
  excerpt: '#EFD9CD',
  selection: '#D5DFE6',
  scrim: 'rgba(31, 27, 22, 0.4)',
};

export type Colors = typeof LIGHT;

export const DARK: Colors = {
  paper: '#171513',
  surface: '#211E1B',
  sunken: '#2E2A25',
  rule: '#39342E',
  outline: '#777064',
  ink: '#E9E2D5',
  muted: '#ABA294',
  accent: '#F09485',
  onAccent: '#1F0F0C',
  tint: '#38231F',
  hit: '#40350F',
  currentHit: '#5A3F00',
  excerpt: '#45291F',
  selection: '#27384A',
  scrim: 'rgba(0, 0, 0, 0.6)',
};
