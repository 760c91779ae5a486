import { sign, type KeyObject } from 'node:crypto';
import {
  copyFileSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { gunzipSync, gzipSync } from 'node:zlib';
import { readPackFacts } from '../../src/store/db/host.node';
import { MANIFEST_PATH, signedText, type Manifest } from '../../src/store/pack/manifest';
import { ContentError } from '../ContentError';
import { sha256Of } from '../sha256Of';
import { writeAtomically } from '../writeAtomically';
import { droppedIds } from './droppedIds';

const IDS_NAMED = 10;

export interface Publication {
  pack: string;
  folder: string;
  key: KeyObject;
  /** In place of the pack's own. */
  version?: number;
}

/** Devices trust a signed pack without reading it through, so that is done here. */
function prepare(file: string, version: number | undefined): void {
  const pack = new DatabaseSync(file);
  try {
    const finding = pack.prepare('PRAGMA quick_check(1)').get()?.quick_check;
    if (finding !== 'ok') throw new ContentError(`The pack is damaged: ${finding}`);
    if (version === undefined) return;
    pack
      .prepare("UPDATE meta SET value = ?1 WHERE key = 'content_version' AND value <> ?1")
      .run(String(version));
  } finally {
    pack.close();
  }
}

/** What the folder offers now, if anything. */
export function readPublished(folder: string): Manifest | undefined {
  const file = path.join(folder, MANIFEST_PATH);
  if (!existsSync(file)) return undefined;
  try {
    const manifest = JSON.parse(readFileSync(file, 'utf8')) as Manifest;
    if (existsSync(path.join(folder, manifest.url))) return manifest;
  } catch {
    // Reported below.
  }
  throw new ContentError(
    `${file} is damaged, or its pack is gone, so the published ids cannot be checked. Restore it, or delete it to publish unchecked.`,
  );
}

function checkSuccession(folder: string, next: string, version: number): void {
  const published = readPublished(folder);
  if (!published) return;
  const bytes = gunzipSync(readFileSync(path.join(folder, published.url)));
  writeFileSync(`${next}.published`, bytes);
  const dropped = droppedIds(`${next}.published`, next);
  if (dropped.length) {
    const more = dropped.length > IDS_NAMED ? ` and ${dropped.length - IDS_NAMED} more` : '';
    throw new ContentError(
      `Version ${published.version} published ids that this pack drops, and names no successor for: ${dropped.slice(0, IDS_NAMED).join(', ')}${more}.`,
    );
  }
  if (published.version === version && !bytes.equals(readFileSync(next))) {
    throw new ContentError(
      `Version ${version} is published with other contents, and a device that has it would never fetch these. Use --version ${version + 1}.`,
    );
  }
}

function write(file: string, contents: Uint8Array | string): void {
  writeAtomically(file, (temporary) => writeFileSync(temporary, contents, { flush: true }));
}

/** Writes the compressed pack and then its manifest, so that a reader never meets half of either. */
export function publish({ pack, folder, key, version }: Publication): Manifest {
  const scratch = mkdtempSync(path.join(tmpdir(), 'publish-'));
  try {
    const next = path.join(scratch, 'pack.sqlite');
    copyFileSync(pack, next);
    prepare(next, version);
    const facts = readPackFacts(next);
    checkSuccession(folder, next, facts.version);

    const compressed = gzipSync(readFileSync(next));
    const sha256 = sha256Of(compressed);
    // Some hosts mark a `.gz` file as encoded, and a browser then hands over other bytes than ours.
    const url = `/packs/${facts.version}-${sha256.slice(0, 16)}.sqlite.gzip`;
    const fields = { ...facts, url, sha256, size: compressed.length };
    const signature = sign(null, Buffer.from(signedText(fields)), key).toString('hex');
    const manifest = { ...fields, signature };

    write(path.join(folder, url), compressed);
    write(path.join(folder, MANIFEST_PATH), `${JSON.stringify(manifest, null, 2)}\n`);
    return manifest;
  } finally {
    rmSync(scratch, { recursive: true });
  }
}
