import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Lays the pack out under its hashed name for Gradle and Xcode, with a JSON file that tells Metro
 * the name. op-sqlite looks for it in Android's `assets/custom`.
 */
export function stagePack(packPath: string, folder: string): string {
  const pack = readFileSync(packPath);
  const hash = createHash('sha256').update(pack).digest('hex').slice(0, 16);
  const packFileName = `pack-${hash}.sqlite`;

  const assets = join(folder, 'assets/custom');
  rmSync(assets, { recursive: true, force: true });
  mkdirSync(assets, { recursive: true });
  writeFileSync(join(assets, packFileName), pack);
  writeFileSync(join(folder, 'bundled-pack.json'), JSON.stringify({ packFileName }));
  return packFileName;
}
