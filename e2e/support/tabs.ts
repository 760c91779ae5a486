import type { BrowserContext, Page } from '@playwright/test';

export async function newTab(page: Page, path = '/settings') {
  const tab = await page.context().newPage();
  await tab.goto(path);
  return tab;
}

/** A browser tells each tab of the others' writes to localStorage in its own time. Here, never. */
export const delayLocalStorage = (context: BrowserContext) =>
  context.addInitScript(() => {
    if (origin === 'null') return;
    const seen = new Map(Object.entries(localStorage));
    const { setItem, removeItem } = Storage.prototype;
    Object.assign(Storage.prototype, {
      getItem: (key) => seen.get(key) ?? null,
      setItem(key, value) {
        seen.set(key, value);
        setItem.call(this, key, value);
      },
      removeItem(key) {
        seen.delete(key);
        removeItem.call(this, key);
      },
    });
  });
