import {
  createPrivateKey,
  createPublicKey,
  generateKeyPairSync,
  type KeyObject,
} from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Environment } from '../../scripts/buildSettings';
import { ContentError } from '../ContentError';
import { REPOSITORY_ROOT } from '../paths';

const LOCAL_KEY = path.join(REPOSITORY_ROOT, '.keys', 'content-signing.pem');

function makeLocalKey(): void {
  const { privateKey } = generateKeyPairSync('ed25519');
  mkdirSync(path.dirname(LOCAL_KEY), { recursive: true });
  writeFileSync(LOCAL_KEY, privateKey.export({ type: 'pkcs8', format: 'pem' }), { mode: 0o600 });
}

/** The key in the file that `CONTENT_SIGNING_KEY` names, or else a local one, made if need be. */
export function signingKey({ CONTENT_SIGNING_KEY: file }: Environment): KeyObject {
  if (!file && !existsSync(LOCAL_KEY)) makeLocalKey();
  try {
    const key = createPrivateKey(readFileSync(path.resolve(REPOSITORY_ROOT, file || LOCAL_KEY)));
    if (key.asymmetricKeyType === 'ed25519') return key;
  } catch {
    // The reason is left out: if the key itself was given for its path, it would be printed.
  }
  const source = file ? 'CONTENT_SIGNING_KEY must be the path of' : `${LOCAL_KEY} must be`;
  throw new ContentError(`${source} an Ed25519 private key in PEM, with no passphrase.`);
}

export function publicKeyOf(key: KeyObject): string {
  const { x = '' } = createPublicKey(key).export({ format: 'jwk' });
  return Buffer.from(x, 'base64url').toString('hex');
}

/** The keys that a build trusts: those of `CONTENT_PUBLIC_KEY`, or else the signing key's own. */
export function publicKeys(env: Environment): string[] {
  const keys = env.CONTENT_PUBLIC_KEY?.toLowerCase().match(/[^\s,]+/g);
  if (!keys) return [publicKeyOf(signingKey(env))];
  if (keys.every((key) => /^[0-9a-f]{64}$/.test(key))) return keys;
  throw new ContentError(
    'CONTENT_PUBLIC_KEY must be 64 hex digits, as `npm run publish:content` prints them, or several such keys with commas between.',
  );
}
