import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

const PAPER = { light: 'rgb(247, 243, 234)', dark: 'rgb(23, 21, 19)' };

/** Waits for `subject`, then runs axe-core on the page in both themes. */
export async function expectAccessible(subject: Locator) {
  const page = subject.page();
  await subject.first().waitFor();
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('body')).toHaveCSS('background-color', PAPER[colorScheme]);
    // The page has no frames, so axe needs no second page to gather its results in.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const found = violations.map(
      ({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`,
    );
    expect.soft(found, `${colorScheme}, at ${subject}`).toEqual([]);
  }
}

/** Tabs until `target` has the focus, and presses Enter or another key. */
export async function reach(page: Page, target: Locator, key = 'Enter', tab = 'Tab') {
  await target.waitFor();
  for (
    let presses = 0;
    !(await target.evaluate((el) => el === document.activeElement));
    presses++
  ) {
    expect(presses).toBeLessThan(90);
    await page.keyboard.press(tab);
  }
  await page.keyboard.press(key);
}
