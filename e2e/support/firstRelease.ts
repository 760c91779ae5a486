import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { defaultOrigin } from '../../content/sources/origin';

const COMMIT = 'f6274e2';
const BUILD = path.resolve('.cache/web-0.1.0');

/** Builds the web app of 0.1.0 from its commit, once. Null in a copy that has no git history. */
export function buildFirstRelease(): string | null {
  if (fs.existsSync(BUILD)) return BUILD;
  const archive = spawnSync('git', ['archive', COMMIT], { maxBuffer: Infinity });
  if (archive.status !== 0) return null;

  // Inside the project, so that it finds the libraries.
  fs.mkdirSync('.cache', { recursive: true });
  const cwd = fs.mkdtempSync(path.resolve('.cache/source-0.1.0-'));
  try {
    execFileSync('tar', ['-x'], { cwd, input: archive.stdout });
    const origin = defaultOrigin();
    const env = { ...process.env, ...('mirror' in origin && { CONTENT_MIRROR: origin.mirror }) };
    fs.symlinkSync(path.resolve('.cache'), path.join(cwd, '.cache'));
    const node = (...args) => execFileSync(process.execPath, args, { cwd, env });
    node('--import', 'tsx', 'content/build.ts');
    node(path.resolve('node_modules/vite/bin/vite.js'), 'build', '-c', 'web/vite.config.mts');
    fs.renameSync(path.join(cwd, 'dist/web'), BUILD);
  } finally {
    fs.rmSync(cwd, { recursive: true });
  }
  return BUILD;
}
