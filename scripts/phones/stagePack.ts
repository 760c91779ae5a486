import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { publicKeys } from '../../content/publish/keys';
import { sha256Of } from '../../content/sha256Of';
import type { BuildSettings } from '../../src/store/buildSettings';
import { readPackFacts } from '../../src/store/db/host.node';
import { iCloudSettings, type Environment } from '../buildSettings';

/** Where `npm run web` serves, for a debug build. */
const LOCAL_SERVER = 'http://127.0.0.1:21260';

/** A released app keeps its server and keys for good, so neither may be a default. */
function releaseProblems({ CONTENT_URL = '', CONTENT_PUBLIC_KEY }: Environment): string[] {
  const isHttps = /^https:\/\/[^\s?#@]+$/i.test(CONTENT_URL.trim()) && URL.canParse(CONTENT_URL);
  return [
    ...(isHttps ? [] : ['CONTENT_URL, the https:// address of the content server']),
    ...(CONTENT_PUBLIC_KEY?.trim() ? [] : ['CONTENT_PUBLIC_KEY, the key that signs its updates']),
  ];
}

/**
 * Lays the pack out under its hashed name for Gradle and Xcode, and writes the build's settings for
 * Metro, with what they lack for a release. Returns the pack's name.
 */
export function stagePack(packPath: string, folder: string, env: Environment): string {
  const pack = readFileSync(packPath);
  const sha256 = sha256Of(pack);
  const name = `pack-${sha256.slice(0, 16)}.sqlite`;
  const settings: BuildSettings = {
    contentUrl: (env.CONTENT_URL?.trim() || LOCAL_SERVER).replace(/\/+$/, ''),
    contentKeys: publicKeys(env),
    bundledPack: { version: readPackFacts(packPath).version, url: name, sha256, size: pack.length },
    iCloud: iCloudSettings(env),
  };

  const assets = join(folder, 'assets/custom');
  rmSync(assets, { recursive: true, force: true });
  mkdirSync(assets, { recursive: true });
  writeFileSync(join(assets, name), pack);
  writeFileSync(join(folder, 'build-settings.json'), JSON.stringify(settings));
  writeFileSync(join(folder, 'release-lacks.txt'), releaseProblems(env).join(', and '));
  return name;
}
