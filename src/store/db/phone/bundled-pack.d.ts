/** Metro resolves this to a file that `npm run build:phone-pack` writes. */
declare module 'bundled-pack' {
  /** The name of the pack inside the phone app, such as `pack-0123456789abcdef.sqlite`. */
  export const packFileName: string;
}
