import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { REPOSITORY_ROOT } from '../../content/paths';

/** Returns what a program printed. Its warnings are shown only if it fails. */
export function run(program: string, args: string[]): string {
  const { status, error, stdout, stderr } = spawnSync(program, args, {
    cwd: REPOSITORY_ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw new Error(`${program} ${args.join(' ')} failed:\n${error?.message ?? stdout + stderr}`);
  }
  return stdout;
}

export const reactNative = (...args: string[]): string =>
  run(process.execPath, [join(REPOSITORY_ROOT, 'node_modules/react-native/cli.js'), ...args]);
