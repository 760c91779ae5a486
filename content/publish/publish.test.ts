import { spawnSync } from 'node:child_process';
import { createPublicKey, generateKeyPairSync, randomUUID, verify } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { readPackFacts } from '../../src/store/db/host.node';
import { signedText } from '../../src/store/pack/manifest';
import { smallPack } from '../../test/smallPack';
import { sha256Of } from '../sha256Of';
import { publicKeyOf, publicKeys, signingKey } from './keys';
import { publish, readPublished } from './publish';

const key = generateKeyPairSync('ed25519').privateKey;
const pem = key.export({ type: 'pkcs8', format: 'pem' });
const DROP = `DELETE FROM article WHERE id = 'cc-2020:2'`;

let root, folder;
const pack = (version, changes?) => smallPack(join(root, randomUUID()), version, changes);
const files = () => fs.globSync('*/*', { cwd: folder }).sort();

beforeEach(() => {
  root = fs.mkdtempSync(join(tmpdir(), 'publish test '));
  folder = join(root, 'site');
});
afterEach(() => fs.rmSync(root, { recursive: true }));

test('writes a compressed pack under the version asked, and a manifest signed over it', () => {
  const source = pack(2);
  publish({ pack: source, folder, key, version: 7 });
  const manifest = readPublished(folder);
  const served = fs.readFileSync(join(folder, manifest.url));
  expect(manifest).toMatchObject({ version: 7, format: 3, lawAsOf: expect.stringMatching(/^20/) });
  expect(manifest).toMatchObject({ sha256: sha256Of(served), size: served.length });
  const signature = Buffer.from(manifest.signature, 'hex');
  expect(verify(null, Buffer.from(signedText(manifest)), createPublicKey(key), signature)).toBe(
    true,
  );

  fs.writeFileSync(join(root, 'served'), gunzipSync(served));
  expect([source, join(root, 'served')].map((file) => readPackFacts(file).version)).toEqual([2, 7]);
});

test('keeps earlier packs, which a device may be in the middle of', () => {
  const urls = [2, 3].map((version) => publish({ pack: pack(version), folder, key }).url.slice(1));
  expect(files()).toEqual(['content/latest', ...urls]);
});

test('leaves the manifest as it was if the pack cannot be written', () => {
  const next = pack(3);
  const { url } = publish({ pack: next, folder: join(root, 'trial'), key });
  const before = publish({ pack: pack(2), folder, key });
  fs.mkdirSync(join(folder, url));
  expect(() => publish({ pack: next, folder, key })).toThrow();
  expect(readPublished(folder)).toEqual(before);
});

test('refuses a pack that drops a published id, unless it names the successor', () => {
  publish({ pack: pack(2), folder, key });
  const before = files();
  expect(() => publish({ pack: pack(3, DROP), folder, key })).toThrow(
    'no successor for: cc-2020:2.',
  );
  expect(files()).toEqual(before);

  const named = `${DROP}; INSERT INTO successor (old_id, new_id) VALUES ('cc-2020:2', 'cc-2020:3')`;
  expect(publish({ pack: pack(3, named), folder, key }).version).toBe(3);
});

test('publishes a version again only with the same contents', () => {
  const same = pack(2);
  const first = publish({ pack: same, folder, key });
  expect(publish({ pack: same, folder, key, version: 2 })).toEqual(first);
  const corrected = pack(2, `UPDATE article SET text_zh = '改'`);
  expect(() => publish({ pack: corrected, folder, key })).toThrow('Use --version 3');
});

test('reads the keys from their settings, and never prints a private one', () => {
  const file = join(root, 'key.pem');
  fs.writeFileSync(file, pem);
  expect(publicKeys({ CONTENT_SIGNING_KEY: file })).toEqual([publicKeyOf(key)]);
  const [a, b] = ['a'.repeat(64), 'b'.repeat(64)];
  expect(publicKeys({ CONTENT_PUBLIC_KEY: ` ${a.toUpperCase()}, ${b}\n` })).toEqual([a, b]);
  expect(() => publicKeys({ CONTENT_PUBLIC_KEY: 'abc' })).toThrow('64 hex digits');
  expect(() => signingKey({ CONTENT_SIGNING_KEY: pem })).toThrow(/^CONTENT_SIGNING_KEY [^-]*$/);
});

test.each([
  [[], {}, 'Usage'],
  [['site', '--version', '2.5'], {}, 'whole number'],
  [['site'], { CONTENT_PUBLIC_KEY: 'a'.repeat(64) }, 'would refuse this update'],
])('the command refuses %j with %j', (args, env, message) => {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'content/publish/command.ts', ...args],
    { encoding: 'utf8', env: { ...process.env, ...env, INIT_CWD: root } },
  );
  expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringContaining(message) });
  expect(fs.existsSync(folder)).toBe(false);
});
