import type { Page } from '@playwright/test';

/** All the keys, or all the values, of one of the page's object stores. */
export const readStore = (page: Page, name: string, store: string, read: 'getAll' | 'getAllKeys') =>
  page.evaluate(
    async ({ name, store, read }) => {
      const result = (request) =>
        new Promise((done) => (request.onsuccess = () => done(request.result)));
      const database = await result(indexedDB.open(name));
      return result(database.transaction(store).objectStore(store)[read]());
    },
    { name, store, read },
  );
