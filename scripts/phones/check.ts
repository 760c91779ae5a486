/** `npm run check:phones`: all of a phone build that needs neither Apple's SDK nor Google's. */
import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { PACK_FILE } from '../../content/paths';
import { checkBundle } from './checkBundle';
import { checkLinking } from './checkLinking';
import { checkReleaseGuard } from './checkReleaseGuard';
import { CHECK_OUTPUT, STAGED_PACK } from './paths';
import { run } from './run';
import { stagePack } from './stagePack';

/** Enough for a release bundle, which is only compiled here: it names no server and no real key. */
const NOWHERE = { CONTENT_URL: 'https://content.invalid', CONTENT_PUBLIC_KEY: '0'.repeat(64) };

try {
  rmSync(CHECK_OUTPUT, { recursive: true, force: true });
  mkdirSync(CHECK_OUTPUT, { recursive: true });
  if (!existsSync(PACK_FILE)) run(process.execPath, ['--run', 'build:pack']);
  const packFileName = stagePack(PACK_FILE, STAGED_PACK, NOWHERE);

  console.log(checkLinking());
  console.log(checkBundle('ios', packFileName));
  console.log(checkBundle('android', packFileName));
  console.log(checkReleaseGuard());
} catch (error) {
  console.error('The phone check failed.');
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  // So that no later bundle is made with those settings.
  rmSync(STAGED_PACK, { recursive: true, force: true });
}
