import type { PackFacts } from './format';

export const MANIFEST_PATH = '/content/latest';

/** A pack as it travels. The hash and size are those of the file at `url`. */
export interface PackFile {
  version: number;
  /** A path under the content server's address. */
  url: string;
  sha256: string;
  size: number;
}

export interface Manifest extends PackFile, PackFacts {
  /** Ed25519, in hex, over `signedText`. */
  signature: string;
}

/** Released apps must find the same text in any later manifest, so its fields never change. */
export function signedText(manifest: Omit<Manifest, 'signature'>): string {
  const { version, url, sha256, size, format, lawAsOf } = manifest;
  return JSON.stringify(['civil-code-content', version, url, sha256, size, format, lawAsOf]);
}
