// npm runs `prepare` after an install in the checkout, and also to pack the project or install it
// from git. Only those two need the built app; an install in the checkout must not need the texts.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join, sep } from 'node:path';

const { INIT_CWD = '.', npm_command: command, npm_execpath: npmScript } = process.env;
const isFromCheckout = (realpathSync(INIT_CWD) + sep).startsWith(realpathSync('.') + sep);

function npm(...args) {
  // Standard output is left to npm, whose callers read the tarball's name from it.
  const { status } = spawnSync(process.execPath, [npmScript, ...args], { stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(1);
}

/**
 * In a global install from git, npm links its temporary clone where the package will go, then
 * unpacks the package through that link and deletes the clone. An empty folder there avoids it.
 */
function undoLinkToClone() {
  const {
    npm_config_cache: cache,
    npm_config_global_prefix: prefix,
    npm_package_name: name,
  } = process.env;
  const installed = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', name);
  const here = realpathSync('.');
  if (
    here.startsWith(realpathSync(cache)) &&
    existsSync(installed) &&
    realpathSync(installed) === here
  ) {
    unlinkSync(installed);
    mkdirSync(installed);
  }
}

// npm sets this while it installs the clone's own dependencies, and runs `prepare` again after.
const isTooEarly = '_PACOTE_NO_PREPARE_' in process.env;

if (!isTooEarly && (command === 'pack' || command === 'publish' || !isFromCheckout)) {
  undoLinkToClone();
  // A global install from git gives its clone none of the build's tools.
  if (!existsSync('node_modules/vite')) npm('ci', '--global=false', '--prefix=.', '--include=dev');
  npm('run', 'build', '--global=false', '--prefix=.');
}
