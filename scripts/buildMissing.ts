import { execFileSync } from 'node:child_process';
import { globSync, statSync } from 'node:fs';

const changedAt = (file: string): number => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Runs a build script if any of its outputs is missing, or older than one of its inputs. */
function buildIfStale(script: string, outputs: string[], inputs: string[]): void {
  const built = Math.min(...outputs.map(changedAt));
  if (globSync(inputs).every((input) => changedAt(input) <= built)) return;
  try {
    execFileSync(process.execPath, ['--run', script], { stdio: 'inherit' });
  } catch {
    // The build has said why.
    process.exit(1);
  }
}

buildIfStale(
  'build:pack',
  ['dist/pack.sqlite'],
  ['content/**', 'src/store/{law,search}/**', 'src/store/pack/format.ts'],
);
if (process.argv[2] !== 'build:pack') {
  buildIfStale(
    'build:web',
    ['dist/web/sw.js', 'dist/bin/serve.mjs'],
    ['dist/pack.sqlite', 'src/**', 'web/**', 'package-lock.json', '.env'],
  );
}
