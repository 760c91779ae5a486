import { test as base, chromium, expect, type BrowserContext, type Page } from '@playwright/test';
import { startSite, type Site } from '../../scripts/browser/site';

interface Fixtures {
  site: Site;
  /** Starts a browser on one lasting profile, closing the one before: a restart. */
  launch: () => Promise<Page>;
}

/** Every test also shows that the app throws nothing, and asks nothing of any other origin. */
function watch(context: BrowserContext, site: Site, faults: string[]) {
  context.on('weberror', (error) => faults.push(String(error.error().stack)));
  context.on('request', (request) => {
    if (!request.url().startsWith(`${site.url}/`)) faults.push(`Request to ${request.url()}`);
  });
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  site: async ({}, use) => {
    const site = await startSite();
    await use(site);
    site.stop();
  },
  baseURL: ({ site }, use) => use(site.url),
  context: async ({ context, site }, use) => {
    const faults = [];
    watch(context, site, faults);
    await use(context);
    expect(faults).toEqual([]);
  },
  launch: async ({ site, launchOptions, viewport, locale }, use, testInfo) => {
    const faults = [];
    let context;
    await use(async () => {
      await context?.close();
      context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
        ...launchOptions,
        viewport,
        locale,
        baseURL: site.url,
        serviceWorkers: 'allow',
      });
      watch(context, site, faults);
      return context.newPage();
    });
    await context?.close();
    expect(faults).toEqual([]);
  },
});

export { expect };

export const DESKTOP = { width: 1440, height: 900 };
export const TABLET = { width: 820, height: 1180 };
export const PHONE = { width: 390, height: 844 };
