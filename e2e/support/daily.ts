import { expect } from '@playwright/test';
import { shown } from './app';

export async function numberOfTheDay(page) {
  await expect(shown(page, 'daily-article')).toContainText(/第\d+条/);
  return Number(/第(\d+)条/.exec(await shown(page, 'daily-article').innerText())[1]);
}

/** Headless Chromium shows no notification, so this takes their place. */
export const allowNotifications = (context) =>
  context.addInitScript(() => {
    window.notified = [];
    window.Notification = class {
      static get permission() {
        // Not `getItem`, which `delayLocalStorage` would keep from the other tab.
        return localStorage['test-permission'] ?? 'default';
      }
      static async requestPermission() {
        localStorage.setItem('test-permission', 'granted');
        return this.permission;
      }
      constructor(title, options) {
        window.notified.push(Object.assign(this, { title }, options));
      }
      close() {}
    };
  });
export const notified = (page) => page.evaluate(() => window.notified.map(({ title }) => title));
