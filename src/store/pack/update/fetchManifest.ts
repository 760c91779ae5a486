import { hashes, verify } from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { BuildSettings } from '../../buildSettings';
import { MANIFEST_PATH, signedText, type Manifest } from '../manifest';
import { fetchWhole } from '../server/fetchWhole';
import { UpdateError } from './UpdateError';

const MOST_BYTES = 16_384;

hashes.sha512 = sha512;

function signedBy(keys: string[], bytes: Uint8Array): Manifest | null {
  try {
    // What is signed is ASCII. An editor may have put a byte-order mark before it.
    const text = String.fromCharCode(...bytes).replace(/^\xEF\xBB\xBF/, '');
    const manifest = JSON.parse(text) as Manifest;
    const [signature, message] = [
      hexToBytes(manifest.signature),
      utf8ToBytes(signedText(manifest)),
    ];
    return keys.some((key) => verify(signature, message, hexToBytes(key))) ? manifest : null;
  } catch {
    // Not JSON, or its signature is not one.
    return null;
  }
}

/** What the content server offers. Nothing in it is believed unless one of our keys signed it. */
export async function fetchManifest(
  { contentUrl, contentKeys }: BuildSettings,
  signal?: AbortSignal,
): Promise<Manifest> {
  const pieces = await fetchWhole({ url: contentUrl + MANIFEST_PATH, limit: MOST_BYTES, signal });
  const manifest = signedBy(contentKeys, concatBytes(...pieces));
  if (!manifest) throw new UpdateError('invalid');
  return manifest;
}
