/** A content server on the loopback address, and each way in which one can go wrong. */
import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { publish } from '../content/publish/publish';
import { signedText } from '../src/store/pack/manifest';
import { serveFolder } from '../web/serveFolder';
import { smallPack } from './smallPack';

/** Enough that a phone needs several requests. */
export const PADDING = 'CREATE TABLE padding AS SELECT randomblob(1200000)';

export class ContentServer {
  manifest;
  /** Each request for the manifest or the published pack. */
  requests: { url: string; headers: Record<string, string> }[] = [];
  /** Answers in place of the files, unless it returns false. */
  onManifest?: (request, response) => unknown;
  onPack?: (request, response) => unknown;

  constructor(
    public folder: string,
    public key,
  ) {
    fs.mkdirSync(folder, { recursive: true });
  }

  /** For `Site.intercept`. */
  intercept = (request, response) => {
    const isManifest = request.url === '/content/latest';
    if (!isManifest && request.url !== this.manifest?.url) return false;
    this.requests.push({ url: request.url, headers: request.headers });
    const answer = isManifest ? this.onManifest : this.onPack;
    if (!answer || answer(request, response) === false) serveFolder(this.folder)(request, response);
    return true;
  };

  publishSmall(version, changes = '') {
    const pack = smallPack(join(this.folder, `${randomUUID()}.sqlite`), version, changes);
    this.publish(pack);
  }

  publish(pack, version?) {
    fs.rmSync(join(this.folder, 'content'), { recursive: true, force: true });
    this.manifest = publish({ pack, folder: this.folder, key: this.key, version });
  }

  get packFile() {
    return join(this.folder, this.manifest.url);
  }

  get packRequests() {
    return this.requests.filter(({ url }) => url.startsWith('/packs/'));
  }

  writeManifest(text) {
    fs.writeFileSync(join(this.folder, 'content/latest'), text);
  }

  /** Changes the manifest, leaving its signature. */
  alter(changes) {
    this.writeManifest(JSON.stringify({ ...this.manifest, ...changes }));
  }

  resign(changes, key = this.key) {
    const text = signedText({ ...this.manifest, ...changes });
    this.alter({ ...changes, signature: sign(null, Buffer.from(text), key).toString('hex') });
  }

  /** Sends the start of what was asked for, and then holds the line open. */
  sendPart(request, response, fraction, onSent?) {
    const pack = fs.readFileSync(this.packFile);
    const [, first, last] = /(\d+)-(\d+)/.exec(request.headers.range ?? '') ?? [];
    const body = first ? pack.subarray(Number(first), Number(last) + 1) : pack;
    response.writeHead(first ? 206 : 200, {
      'Content-Length': body.length,
      ...(first && { 'Content-Range': `bytes ${first}-${last}/${pack.length}` }),
    });
    response.write(body.subarray(0, body.length * fraction), onSent);
  }
}

const status = (code) => (_, response) => response.writeHead(code).end();

function endless(_, response) {
  const more = () => response.write(Buffer.alloc(65_536), (error) => error || setTimeout(more));
  more();
}

/** What is done to a server that offers version 3, and what the app must then say. */
export const FAULTS: [string, (server: ContentServer) => unknown, string][] = [
  [
    'signed by another key',
    (s) => s.resign({}, generateKeyPairSync('ed25519').privateKey),
    'invalid',
  ],
  ['with a short signature', (s) => s.alter({ signature: 'ab' }), 'invalid'],
  ['with no signature', (s) => s.alter({ signature: undefined }), 'invalid'],
  ['with an altered version', (s) => s.alter({ version: 4 }), 'invalid'],
  ['whose manifest is a web page', (s) => s.writeManifest('<html>'), 'invalid'],
  ['whose manifest never ends', (s) => (s.onManifest = endless), 'invalid'],
  ['with a wrong hash', (s) => s.resign({ sha256: 'f'.repeat(64) }), 'invalid'],
  ['that is longer than stated', (s) => s.resign({ size: s.manifest.size - 1 }), 'invalid'],
  ['that is shorter than stated', (s) => s.resign({ size: s.manifest.size + 1 }), 'invalid'],
  ['whose download never ends', (s) => (s.onPack = endless), 'invalid'],
  ['whose pack is of another version', (s) => s.resign({ version: 4 }), 'invalid'],
  ['whose pack cannot be read', (s) => s.publishSmall(3, 'DROP TABLE document'), 'invalid'],
  ['in a newer format', (s) => s.resign({ format: 4 }), 'newerApp'],
  ['whose manifest gives 503', (s) => (s.onManifest = status(503)), 'later'],
  ['whose pack gives 500', (s) => (s.onPack = status(500)), 'later'],
  ['whose pack is missing', (s) => fs.rmSync(s.packFile), 'later'],
  ['on a dropped line', (s) => (s.onPack = (_, response) => response.destroy()), 'later'],
];
