import assert from 'node:assert/strict';
import { join } from 'node:path';
import { PACK_FILE } from '../../content/paths';
import { CHECK_OUTPUT, STAGED_PACK } from './paths';
import { reactNative } from './run';
import { stagePack } from './stagePack';

/** Tries a release bundle with no settings, and returns a line for the report. */
export function checkReleaseGuard(): string {
  stagePack(PACK_FILE, STAGED_PACK, {});
  const output = `--bundle-output=${join(CHECK_OUTPUT, 'refused.jsbundle')}`;
  assert.throws(
    () => reactNative('bundle', '--platform=ios', '--entry-file=index.ts', '--dev=false', output),
    /A release build needs CONTENT_URL/,
  );
  return 'a release with no server or key: refused';
}
