import { launch } from 'puppeteer-core';
import { findFirefox } from '../scripts/browser/findBrowser';
import { packLines } from './support/app';
import { expect, test } from './support/test';

// Playwright cannot drive an ordinary Firefox ESR, and Puppeteer can.
test('Firefox reads, searches and saves a note, and has both after a restart with no server', async ({
  site,
}, testInfo) => {
  test.skip(!process.env.CI && !findFirefox(), 'Firefox is not installed.');
  const errors = [];
  async function visit(address, steps) {
    const browser = await launch({
      browser: 'firefox',
      executablePath: findFirefox(),
      userDataDir: testInfo.outputPath(),
      // These keep Firefox from fetching anything of its own.
      env: { ...process.env, MOZ_REMOTE_SETTINGS_DEVTOOLS: '1' },
      extraPrefsFirefox: { 'services.settings.server': 'data:,#remote-settings-dummy/v1' },
    });
    try {
      const page = await browser.newPage();
      page.on('pageerror', (error) => errors.push(String(error)));
      await page.goto(site.url + address);
      const byId = (testId) => page.locator(`[data-testid="${testId}"]`);
      const textOf = (testId) =>
        byId(testId)
          .map((element) => element.textContent)
          .wait();
      await steps({ page, byId, textOf });
    } finally {
      await browser.close();
    }
  }

  await visit('/search', async ({ page, byId, textOf }) => {
    await byId('search-input').fill('居住权');
    await byId('search-result-cc-2020:366').click();
    await expect.poll(() => textOf('article-cc-2020:366')).toContain(packLines(366)[0]);
    await page.locator('[data-testid="article-cc-2020:366"] [data-testid="add-note"]').click();
    await byId('note-body').fill('火狐里写的');
    await expect.poll(() => textOf('save-status')).toBe('Saved');
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  });

  site.stop();
  await visit('/notes', async ({ page, textOf }) => {
    expect(await textOf('note-row')).toContain('火狐里写的');
    await page.locator('[data-testid="note-row"] [role="link"]').click();
    await expect.poll(() => textOf('article-cc-2020:366')).toContain(packLines(366)[0]);
  });
  expect(errors).toEqual([]);
});
