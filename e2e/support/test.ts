import {
  test as base,
  chromium,
  expect,
  type BrowserContext,
  type Page,
  type Request,
} from '@playwright/test';
import { startSite, type Site } from '../../scripts/browser/site';

interface Fixtures {
  site: Site;
  /** The addresses of remotes that the user has chosen, which the app may then ask. */
  chosenRemotes: string[];
  /** Opens another browser, with storage of its own. */
  otherDevice: () => Promise<Page>;
  /** Starts a browser on one lasting profile, closing the one before: a restart. */
  launch: () => Promise<Page>;
}

/** A read of a file that says nothing of who asks, or of what they typed. A page's address is the user's own. */
function isAnonymousRead(request: Request) {
  const { cookie, authorization, referer } = request.headers();
  const hasQuery = request.url().includes('?') && !request.isNavigationRequest();
  // A stylesheet or a worker names itself, which says nothing of what is being read.
  const namesPage = referer && !/\.(js|css)$/.test(referer);
  return request.method() === 'GET' && !(hasQuery || cookie || authorization || namesPage);
}

/**
 * Every test also shows that the app throws nothing, only reads from its own server, and asks
 * nothing of any other but a remote that the user has chosen.
 */
function watch(context: BrowserContext, site: Site, faults: string[], remotes: string[] = []) {
  context.on('weberror', (error) => faults.push(String(error.error().stack)));
  context.on('request', (request) => {
    const url = request.url().replace(/^blob:/, '');
    const isAllowed = url.startsWith(`${site.url}/`)
      ? isAnonymousRead(request)
      : remotes.some((remote) => url.startsWith(remote));
    if (!isAllowed) faults.push(`${request.method()} ${url} ${JSON.stringify(request.headers())}`);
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
  // eslint-disable-next-line no-empty-pattern -- as above
  chosenRemotes: ({}, use) => use([]),
  otherDevice: async ({ browser, site, chosenRemotes }, use) => {
    const faults = [];
    const context = await browser.newContext();
    watch(context, site, faults, chosenRemotes);
    await use(() => context.newPage());
    await context.close();
    expect(faults).toEqual([]);
  },
  context: async ({ context, site, chosenRemotes }, use) => {
    const faults = [];
    watch(context, site, faults, chosenRemotes);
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
