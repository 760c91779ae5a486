import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { REPOSITORY_ROOT } from '../../content/paths';
import { CHECK_OUTPUT } from './paths';
import { reactNative, run } from './run';

const BYTECODE_LIMIT = 4_500_000;

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(2)} MB`;

/** Bundles and compiles the app as a release build does, and returns a line for the report. */
export function checkBundle(platform: 'ios' | 'android', packFileName: string): string {
  const bundle = join(CHECK_OUTPUT, `${platform}.jsbundle`);
  const bytecode = join(CHECK_OUTPUT, `${platform}.hbc`);

  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.ts',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--assets-dest=${join(CHECK_OUTPUT, `${platform}-assets`)}`,
  );
  assert(
    readFileSync(bundle, 'utf8').includes(packFileName),
    `The ${platform} bundle does not name ${packFileName}.`,
  );

  const compiler = HERMESC[process.platform];
  assert(compiler, `Hermes ships no compiler for ${process.platform}.`);
  // Gradle moves the debug information out to a source map, and `ios/.xcode.env` has Xcode do so.
  run(join(REPOSITORY_ROOT, 'node_modules/hermes-compiler/hermesc', compiler), [
    '-O',
    '-output-source-map',
    '-w',
    '-emit-binary',
    `-out=${bytecode}`,
    bundle,
  ]);

  const { size } = statSync(bytecode);
  const report = `${platform} bytecode: ${megabytes(size)} (limit ${megabytes(BYTECODE_LIMIT)})`;
  assert(size <= BYTECODE_LIMIT, report);
  return report;
}
