// npm runs `prepare` after an install in the checkout, and also to pack the project or install it
// from git. Only those two need the built app; an install in the checkout must not need the texts.
import { spawnSync } from 'node:child_process';
import { existsSync, realpathSync } from 'node:fs';
import { sep } from 'node:path';

const { INIT_CWD = '.', npm_command: command, npm_execpath: npmScript } = process.env;
const isFromCheckout = (realpathSync(INIT_CWD) + sep).startsWith(realpathSync('.') + sep);

function npm(...args) {
  // Standard output is left to npm, whose callers read the tarball's name from it.
  const { status } = spawnSync(process.execPath, [npmScript, ...args], { stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(1);
}

if (command === 'pack' || command === 'publish' || !isFromCheckout) {
  // A global install from git gives its clone none of the build's tools.
  if (!existsSync('node_modules/vite')) npm('ci', '--global=false', '--prefix=.', '--include=dev');
  npm('run', 'build', '--global=false', '--prefix=.');
}
