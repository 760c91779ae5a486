import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { aptInstall, canUseApt } from '../apt';
import { findBrowser, findFirefox } from './findBrowser';

const missing = [
  ...(findBrowser() ? [] : ['chromium']),
  ...(process.env.CI && !findFirefox() ? ['firefox-esr'] : []),
  // Without it Chinese is drawn as empty boxes, whose sizes are not the text's.
  ...(existsSync('/usr/share/fonts/opentype/noto/NotoSerifCJK-Regular.ttc')
    ? []
    : ['fonts-noto-cjk']),
];

if (canUseApt && missing.length) {
  aptInstall(...missing);
} else if (missing.includes('chromium')) {
  const install = [require.resolve('@playwright/test/cli'), 'install', 'chromium'];
  execFileSync(process.execPath, install, { stdio: 'inherit' });
}
