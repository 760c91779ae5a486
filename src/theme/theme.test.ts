import { DARK, LIGHT } from './colors';
import { en, zh } from './strings';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5].map((at) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const GROUNDS = ['paper', 'surface', 'sunken', 'tint', 'excerpt', 'selection'];
const PAIRS = [
  ...['ink', 'muted', 'accent'].flatMap((text) => GROUNDS.map((ground) => [text, ground])),
  ['ink', 'hit'],
  ['ink', 'currentHit'],
  ['onAccent', 'accent'],
];

test.each(Object.entries({ light: LIGHT, dark: DARK }))(
  '%s text meets WCAG AA on every ground',
  (_, colors) => {
    const weak = PAIRS.filter((pair) => {
      const [low, high] = pair.map((name) => luminance(colors[name]) + 0.05).sort((a, b) => a - b);
      return high / low < 4.5;
    });
    expect(weak).toEqual([]);
  },
);

test('each string takes the same values in both languages', () => {
  const blanks = (strings) =>
    typeof strings === 'string'
      ? (strings.match(/{{\w+}}/g) ?? []).sort()
      : Object.fromEntries(Object.entries(strings).map(([key, value]) => [key, blanks(value)]));
  expect(blanks(zh)).toEqual(blanks(en));
});
