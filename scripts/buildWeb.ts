/** Builds the web app, with its pack published beside it. Tests and benchmarks name other paths. */
import { globSync, rmSync } from 'node:fs';
import path from 'node:path';
import { ContentError } from '../content/ContentError';
import { PACK_FILE, REPOSITORY_ROOT } from '../content/paths';
import { publicKeyOf, publicKeys, signingKey } from '../content/publish/keys';
import { publish } from '../content/publish/publish';
import type { BuildSettings } from '../src/store/buildSettings';
import { environment, iCloudSettings } from './buildSettings';

const SETTINGS_MODULE = 'build-settings';
/** Narration takes hours to make, and no build can put it back. */
const KEPT = ['audio'];

async function buildWeb(pack: string, folder: string): Promise<void> {
  const env = environment();
  const key = signingKey(env);
  // A build trusts what it publishes itself, whichever keys the phones are given.
  const contentKeys = [...new Set([publicKeyOf(key), ...publicKeys(env)])];
  for (const entry of globSync('*', { cwd: folder, exclude: KEPT })) {
    rmSync(path.join(folder, entry), { recursive: true });
  }
  const { version, url, sha256, size } = publish({ pack, folder, key });
  const settings: BuildSettings = {
    contentUrl: '',
    contentKeys,
    bundledPack: { version, url, sha256, size },
    iCloud: iCloudSettings(env),
  };

  const { build } = await import('vite');
  await build({
    configFile: path.join(REPOSITORY_ROOT, 'web/vite.config.mts'),
    build: { outDir: folder },
    plugins: [
      {
        name: SETTINGS_MODULE,
        resolveId: (id) => (id === SETTINGS_MODULE ? id : null),
        load: (id) =>
          id === SETTINGS_MODULE ? `export default ${JSON.stringify(settings)}` : null,
      },
    ],
  });
}

const [pack = PACK_FILE, folder = path.join(REPOSITORY_ROOT, 'dist/web')] = process.argv.slice(2);
buildWeb(pack, path.resolve(folder)).catch((error: unknown) => {
  console.error(error instanceof ContentError ? error.message : error);
  process.exitCode = 1;
});
