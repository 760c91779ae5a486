import AxeBuilder from '@axe-core/playwright';
import {
  article,
  button,
  clipboard,
  expectAtTop,
  expectSaved,
  packLines,
  read,
  result,
  search,
  selectText,
  shown,
  topLine,
  writeNote,
} from './support/app';
import { DESKTOP, expect, PHONE, test } from './support/test';

for (const [colorScheme, viewport, locale] of [
  ['light', PHONE, 'zh-CN'],
  ['dark', PHONE, 'en-GB'],
  ['light', DESKTOP, 'en-GB'],
  ['dark', DESKTOP, 'zh-CN'],
] as const) {
  test.describe(`${colorScheme}, ${viewport.width} wide, ${locale}`, () => {
    test.use({ colorScheme, viewport, locale });

    test('every screen passes axe-core', async ({ page }) => {
      test.slow();
      const check = async (screen, ready) => {
        await ready.first().waitFor();
        const { violations } = await new AxeBuilder({ page }).analyze();
        const found = violations.map(
          ({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`,
        );
        expect.soft(found.join('\n'), screen).toBe('');
      };

      await page.goto('/notes');
      await check('no notes', page.getByText(/还没有笔记|No notes yet/));
      await page.goto('/read/cc-2020:1062?paragraph=1&item=4&q=财产');
      await check('reader', shown(page, 'hit-counter'));
      await article(page, 1062).getByTestId('related-interpretations').click();
      await check('related', shown(page, /^link-/));
      await page.keyboard.press('Escape');
      await selectText(article(page, 1062), packLines(1062)[1]);
      await check('selection', button(page, /^(复制|Copy)$/));
      await writeNote(page, 1062, '注', '标签');
      await expectSaved(page);
      await check('editor', shown(page, 'note-body'));

      for (const [path, ready] of [
        ['/notes', shown(page, 'note-row')],
        ['/library', shown(page, 'continue-reading')],
        ['/read/guiding-175', shown(page, 'document-front')],
        ['/settings', page.getByText(/MB$/)],
        ['/settings/sources', page.getByText(/lawtext/)],
        ['/nowhere', page.getByRole('status').getByRole('button')],
        ['/search', shown(page, 'search-input')],
      ]) {
        await page.goto(path);
        await check(path, ready);
      }
      await search(page, '居住权');
      await check('results', result(page, 366));
      await search(page, '1062');
      await check('preview', result(page, 1062));
    });
  });
}

test.describe('by keyboard alone', () => {
  test.use({ viewport: DESKTOP, locale: 'en-GB' });

  /** Tabs until `target` has the focus, and presses Enter or another key. */
  async function reach(page, target, key = 'Enter', tab = 'Tab') {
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

  test('from the Library to an article, its links and a note', async ({ page }) => {
    await page.goto('/library');
    for (const id of ['b4', 'b4-c1', '990']) await reach(page, shown(page, `tree-cc-2020:${id}`));
    await expectAtTop(page, article(page, 990));

    // Tab starts from the article on screen, and not from rows drawn above it.
    await page.keyboard.press('Tab');
    await expect(article(page, 990).locator(':focus')).toHaveCount(1);
    await reach(page, article(page, 990).getByTestId('add-note'));
    await expect(shown(page, 'note-body')).toBeFocused();
    await page.keyboard.type('typed');
    await page.keyboard.press('Tab');
    await page.keyboard.type('tagged');
    await reach(page, button(page, 'Done'), 'Enter', 'Shift+Tab');

    await reach(page, article(page, 990).getByTestId('related-notes'));
    await reach(page, page.getByRole('radio', { name: /^Cases/ }), 'Space');
    await expect(page.getByRole('radio', { name: /^Cases/ })).toBeChecked();
    await page.keyboard.press('Escape');
    await expect(article(page, 990).getByTestId('related-notes')).toBeFocused();

    await page.keyboard.press('Escape');
    await reach(page, button(page, /A\+/), 'Enter', 'Shift+Tab');
    await expect(page.getByRole('group', { name: 'Font size' })).toContainText('20');

    await page.keyboard.press('/');
    await reach(page, page.getByRole('tab', { name: 'Notes' }), 'Enter', 'Shift+Tab');
    await expect(shown(page, 'note-row')).toContainText(/typed.*#tagged/);
    await reach(page, shown(page, 'delete-record'));
    await reach(page, button(page, 'Undo'));
    await expect(shown(page, 'note-row')).toBeVisible();
    await reach(page, page.getByRole('tab', { name: 'Settings' }));
    await reach(page, page.getByRole('radio', { name: 'Dark' }), 'Space');
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(23, 21, 19)');
  });

  test('from a search to a cross-reference and a copy', async ({ page }) => {
    await page.goto('/search');
    await expect(shown(page, 'search-input')).toBeFocused();
    await page.keyboard.type('528');
    await reach(page, result(page, 528));
    await reach(page, article(page, 528).getByRole('link', { name: 'preceding Article' }));
    await expectAtTop(page, article(page, 527));
    await reach(page, article(page, 527).getByTestId('copy'));
    expect(await clipboard(page)).toContain('art. 527');
  });

  test('the page scrolls as soon as it opens', async ({ page }) => {
    await read(page, 100);
    await page.keyboard.press('PageDown');
    await expect.poll(async () => (await topLine(page)).article).not.toBe('cc-2020:100');
  });
});
