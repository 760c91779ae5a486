import { reach } from './support/access';
import {
  article,
  button,
  clipboard,
  expectAtTop,
  expectSaved,
  read,
  result,
  shown,
  topLine,
  writeNote,
} from './support/app';
import { bar, installSpeech } from './support/listening';
import { test } from './support/servers';
import { DESKTOP, expect } from './support/test';

const radio = (page, name) => page.getByRole('radio', { name });

test.use({ viewport: DESKTOP, locale: 'en-GB' });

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

test('listening: the bar is a few keys from the text, and its options give the focus back', async ({
  page,
}) => {
  await page.addInitScript(installSpeech, ['en-US', 'zh-CN']);
  await read(page, 1061);
  await reach(page, article(page, 1061).getByTestId('play'));
  await expect(bar(page)).toContainText('Device voice');

  await page.keyboard.press('Escape');
  await reach(page, button(page, 'Back'), 'Shift+Tab', 'Shift+Tab');
  await expect(button(bar(page), 'Stop listening')).toBeFocused();
  await reach(page, button(bar(page), 'Pause'), 'Space', 'Shift+Tab');
  await expect(button(bar(page), /^Play$/)).toBeFocused();

  const more = button(bar(page), /^Repeat/);
  await reach(page, more);
  await reach(page, radio(page, 'Off').first(), 'ArrowLeft');
  await page.keyboard.press('Space');
  await expect(radio(page, /^Chapter$/)).toBeChecked();
  await page.keyboard.press('Escape');
  await expect(more).toBeFocused();
});

test('Settings: each panel and screen takes the focus, and gives it back', async ({
  page,
  dav,
}) => {
  await page.goto('/settings');
  const source = button(page, /^Chosen from/);
  await reach(page, source);
  await reach(page, radio(page, /^The whole Code/), 'ArrowDown');
  await page.keyboard.press('Enter');
  await expect(source).toContainText('Book One');
  await expect(source).toBeFocused();

  await reach(page, shown(page, 'sync-switch'), 'Space');
  await expect(page.getByRole('heading', { name: 'Sync', exact: true })).toBeFocused();
  await reach(page, shown(page, 'webdav-url'), 'End');
  for (const text of [dav.url, dav.user, dav.password]) {
    await page.keyboard.insertText(text);
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Enter');
  await expect(shown(page, 'sync-switch')).toBeChecked();
  await expect(shown(page, 'sync-switch')).toBeFocused();

  await reach(page, page.getByRole('link', { name: /^Last synced/ }));
  dav.status = 401;
  await reach(page, button(page, 'Sync now'));
  await expect(page.getByRole('alert')).toContainText('refused');
  await reach(page, button(page, 'Back'), 'Enter', 'Shift+Tab');
  await reach(page, button(page, 'Details'), 'Enter', 'Shift+Tab');
  await expect(button(page, 'Sync now')).toBeVisible();
  await expect(button(page, 'Details')).toBeHidden();
});

test('Notes: the export and the editor’s question close on Escape', async ({ page }) => {
  await read(page, 1);
  await writeNote(page, 1, 'kept');
  await expectSaved(page);
  await page.goto('/notes');
  await expect(shown(page, 'note-row')).toContainText('Civil Code Art. 1');
  await reach(page, shown(page, 'export-notes'));
  await expect(button(page, 'Save as Markdown')).toBeEnabled();
  await page.keyboard.press('Escape');
  await expect(shown(page, 'export-notes')).toBeFocused();

  await reach(page, shown(page, 'edit-record'));
  await reach(page, shown(page, 'note-tags'), 'End');
  await page.keyboard.insertText('x'.repeat(31));
  await reach(page, button(page, 'Done'), 'Enter', 'Shift+Tab');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Done')).toBeFocused();
  await page.keyboard.press('Enter');
  await reach(page, button(page, 'Discard changes'));
  await expect(shown(page, 'edit-record')).toBeFocused();
});
