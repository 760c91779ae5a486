// npm runs `prepare` after an install in the checkout, and also to pack the project or install it
// from git. Only those two need the built app; an install in the checkout must not need the texts.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

const { INIT_CWD = '.', npm_command: command } = process.env;
const isFromCheckout = (realpathSync(INIT_CWD) + sep).startsWith(realpathSync('.') + sep);

if (command === 'pack' || command === 'publish' || !isFromCheckout) {
  // Standard output is left to npm, whose callers read the tarball's name from it.
  const build = spawnSync(process.execPath, ['--run', 'build'], { stdio: ['ignore', 2, 2] });
  process.exitCode = build.status ?? 1;
}
