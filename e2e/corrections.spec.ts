import { expectAccessible } from './support/access';
import {
  article,
  button,
  choose,
  clipboard,
  read,
  result,
  search,
  selectText,
  shown,
} from './support/app';
import { expect, test } from './support/test';

test.use({ locale: 'en-US' });

const correction = (scope) => scope.getByTestId('correction');

test('a correction is marked, and a tap or Enter gives the published words and the reason', async ({
  page,
}) => {
  await read(page, 724);
  const words = correction(article(page, 724));
  await expect(words).toHaveText('[lessee]✦');
  await words.click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('lessor', { exact: true })).toBeVisible();
  await expect(sheet).toContainText('承租人可以解除合同');
  await expect(sheet).toContainText('names the wrong party');
  await expectAccessible(sheet);
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expectAccessible(words);

  await expect(words).toBeFocused();
  await page.keyboard.press('Enter');
  await button(sheet, 'Close').press('Enter');
  await expect(sheet).toBeHidden();
  await expect(article(page, 724)).toBeVisible();
});

test('a selection after a correction is exact, and one inside it takes the brackets', async ({
  page,
}) => {
  await read(page, 525);
  await selectText(article(page, 525), 'at the same time');
  await page.keyboard.press('ControlOrMeta+c');
  expect(await clipboard(page)).toMatch(/^at the same time\nCivil Code[^\n]*$/);

  const { x, y, width, height } = await correction(article(page, 525)).boundingBox();
  await page.mouse.move(x + width * 0.2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.6, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await page.keyboard.press('ControlOrMeta+c');
  expect(await clipboard(page)).toMatch(/^\[no order\]\nCivil Code.*\n.*unofficial, model-written/);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an address of 0.1.0 finds its words', async ({ page }) => {
  await page.goto('/read/cc-2020:724?lang=en&start=13&end=20');
  await expect(shown(page, 'highlight-currentHit')).toHaveText('rescind');
});

test('a favourite is marked in Notes, and leads back to its words', async ({ page }) => {
  await read(page, 724);
  await selectText(article(page, 724), 'see]', 'rescind');
  await button(page, 'Save to favourites').click();
  await expect(page.getByText('Saved to favourites')).toBeVisible();
  await page.goto('/notes');
  await choose(page, 'Favourites');
  await correction(shown(page, 'note-row')).click();
  await expect(shown(page, 'highlight-currentHit')).toHaveText(['[lessee]', ' may rescind']);
});

test('Search finds and marks corrected words', async ({ page }) => {
  await search(page, 'adoption assessment');
  await expect(correction(result(page, 1105)).getByTestId('highlight-hit')).toHaveText(
    'adoption assessment',
  );
  await result(page, 1105).click();
  await expect(correction(article(page, 1105)).getByTestId('highlight-currentHit')).toHaveText(
    'adoption assessment',
  );
});

test('a citation is read through a correction', async ({ page }) => {
  await read(page, 1103);
  await expect(article(page, 1103).getByRole('link', { name: 'of Article 1100' })).toHaveAttribute(
    'href',
    /1100\?paragraph=1$/,
  );
});
