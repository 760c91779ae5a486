/** The app's icon: a seal with 典 cut in it, on paper. Every size and host is drawn from here. */

const PAPER = '#F7F3EA';
const SEAL_RED = '#A3271F';
const LETTERING = '#FFFDF8';

const CANVAS = 1024;

// The outline of 典 in Noto Serif CJK SC Bold 2.001, © 2017-2022 Adobe, SIL Open Font License 1.1.
const GLYPH = [
  'M579 -131L574 -118C702 -64 782 10 822 64C925 161 1124 -74 579 -131Z',
  'M326 -157C274 -80 156 19 35 75L40 86C190 56 332 -3 415 -69C446 -64 463 -70 471 -82Z',
  'M344 -200H260V-416H344ZM451 -200V-416H534V-200ZM642 -200V-416H734V-200Z',
  'M147 -676V-200H26L34 -171H961C974 -171 984 -176 987 -187C953 -224 892 -279 892 -279L852 -220',
  'V-636C878 -639 890 -645 897 -656L774 -741L723 -676H642V-800C662 -803 669 -811 671 -823L534 -836',
  'V-676H451V-800C472 -803 478 -811 479 -823L344 -836V-676H269L147 -723Z',
  'M344 -647V-444H260V-647ZM451 -647H534V-444H451ZM642 -647H734V-444H642Z',
].join('');

/** The stone: 1000 units square about the origin, its sides bowed a little as if by wear. */
const STONE =
  'M-410 -494Q0 -506 410 -494Q492 -492 494 -410Q506 0 494 410Q492 492 410 494' +
  'Q0 506 -410 494Q-492 492 -494 410Q-506 0 -494 -410Q-492 -492 -410 -494Z';

/** What is cut from the stone. The stroke thickens the hairlines, so they survive at 29 pt. */
const cuts = (colour: string): string =>
  `<rect x="-436" y="-436" width="872" height="872" rx="36" fill="none" stroke="${colour}" stroke-width="14"/>` +
  `<path transform="scale(.71) translate(-504 372)" d="${GLYPH}" fill="${colour}" stroke="${colour}" stroke-width="14" stroke-linejoin="round"/>`;

const svg = (body: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS} ${CANVAS}">${body}</svg>\n`;

const centred = (share: number, body: string): string =>
  `<g transform="translate(${CANVAS / 2} ${CANVAS / 2}) scale(${((share * CANVAS) / 1000).toFixed(3)})">${body}</g>`;

const GROUNDS = {
  none: '',
  square: `<rect width="${CANVAS}" height="${CANVAS}" fill="${PAPER}"/>`,
  rounded: `<rect width="${CANVAS}" height="${CANVAS}" rx="200" fill="${PAPER}"/>`,
  circle: `<circle cx="50%" cy="50%" r="50%" fill="${PAPER}"/>`,
};

/** `share` is the seal's width as a fraction of the picture's. */
export function sealIcon(ground: keyof typeof GROUNDS, share: number): string {
  const seal = `<path d="${STONE}" fill="${SEAL_RED}"/>${cuts(LETTERING)}`;
  return svg(GROUNDS[ground] + centred(share, seal));
}

/** The seal as a shape with holes, for launchers that tint icons and read only their opacity. */
export function sealStencil(share: number): string {
  const mask = `<mask id="cuts"><path d="${STONE}" fill="#fff"/>${cuts('#000')}</mask>`;
  return svg(centred(share, `${mask}<path d="${STONE}" mask="url(#cuts)"/>`));
}
