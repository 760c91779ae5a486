import {
  article,
  button,
  choose,
  depth,
  expectAtTop,
  read,
  scrollBy,
  shown,
  topLine,
} from './support/app';
import { DESKTOP, expect, test } from './support/test';

const back = (page) => button(page, '返回').click();

/** Goes from 1062 to an interpretation by its panel, and from there to 1062 by its citation. */
async function followLinks(page, pairs: number) {
  for (let pair = 0; pair < pairs; pair++) {
    await article(page, 1062).getByTestId('related-referencedBy').click();
    await shown(page, 'link-family-1-2020:24').click();
    await article(page, 'family-1-2020:24').getByRole('link').first().click();
  }
  await expectAtTop(page, article(page, 1062));
}

/** Opens the list of 172's interpretations, scrolls to its end, and gives its last row. */
async function lastInterpretation(page) {
  await read(page, 172);
  await article(page, 172).getByTestId('related-interpretations').click();
  await shown(page, /^link-/)
    .first()
    .hover();
  const lowest = () =>
    shown(page, /^link-/).evaluateAll((rows) =>
      rows
        .map((row) => ({ id: row.dataset.testid, y: row.getBoundingClientRect().bottom }))
        .sort((a, b) => b.y - a.y)
        .at(0),
    );
  // Rows are read as they come into view, so the end is reached when a turn of the wheel moves nothing.
  await expect(async () => {
    const before = await lowest();
    await page.mouse.wheel(0, 1200);
    await page.waitForTimeout(400);
    expect(await lowest()).toEqual(before);
    expect(before.y).toBeLessThan(846);
  }).toPass({ intervals: [0] });
  const { id, y } = await lowest();
  const bottom = async () => {
    const box = await shown(page, id).boundingBox();
    return Math.abs(box.y + box.height - y);
  };
  return { row: shown(page, id), expectUnmoved: () => expect.poll(bottom).toBeLessThan(2) };
}

test('Back finds a panel’s list as it was left', async ({ page }) => {
  const { row, expectUnmoved } = await lastInterpretation(page);
  await row.click();
  await expect(shown(page, 'panel')).toBeHidden();
  await page.goBack();
  await expectUnmoved();
});

test('a screen too deep to stay mounted comes back with its place and its panel', async ({
  page,
}) => {
  const { row, expectUnmoved } = await lastInterpretation(page);
  await row.click();
  for (const number of [100, 200]) {
    await button(page, /^搜索$/).click();
    await shown(page, 'search-input').fill(String(number));
    await page.keyboard.press('Enter');
    await expectAtTop(page, article(page, number));
  }
  await expect(page.getByTestId('panel')).toHaveCount(0);
  for (const step of [200, '200', 100, '100', null]) {
    if (typeof step === 'number') await expectAtTop(page, article(page, step));
    else if (step) await expect(shown(page, 'search-input')).toBeVisible();
    await back(page);
  }
  await expectUnmoved();
  await expectAtTop(page, article(page, 172));
});

test('a long chain of links keeps three Readers mounted, and Back retraces it all', async ({
  page,
}) => {
  const pairs = 6;
  await read(page, 1062);
  await scrollBy(page, 70);
  const before = await depth(page, article(page, 1062));
  await followLinks(page, pairs);
  await expect(page.getByTestId('reader-page')).toHaveCount(3);
  for (let pair = 0; pair < pairs; pair++) {
    await expect(shown(page, 'marked-line')).toBeVisible();
    await back(page);
    await expectAtTop(page, article(page, 'family-1-2020:24'));
    await page.goBack();
    await expect(shown(page, 'link-family-1-2020:24')).toBeVisible();
  }
  await expect.poll(() => depth(page, article(page, 1062))).toBeCloseTo(before, 0);
});

test('a size chosen on a later screen shows after Back, at the same words', async ({ page }) => {
  await read(page, 1065);
  await scrollBy(page, 90);
  const before = await topLine(page);
  await article(page, 1065).getByRole('link', { name: '第一千零六十三条' }).click();
  await expectAtTop(page, article(page, 1063));
  for (let press = 0; press < 3; press++) await button(page, /A\+/).click();
  await page.goBack();
  await expect(article(page, 1065).getByText(before.text)).toHaveCSS('font-size', '24px');
  await expect
    .poll(() => topLine(page))
    .toEqual({ ...before, gone: expect.closeTo(before.gone, 1) });
});

test('a double click on a link opens one screen', async ({ page }) => {
  await read(page, 1065);
  await article(page, 1065).getByRole('link', { name: '第一千零六十三条' }).dblclick();
  await expectAtTop(page, article(page, 1063));
  await page.goBack();
  await expectAtTop(page, article(page, 1065));
});

test('the Reader’s Library and Search buttons lead back to it', async ({ page }) => {
  await read(page, 950);
  await scrollBy(page, 90);
  const before = await topLine(page);
  await button(page, '在目录中显示').click();
  await expect(shown(page, 'tree-cc-2020:950')).toBeInViewport();
  await page.goBack();
  await expect.poll(() => topLine(page)).toEqual(before);
  await button(page, /^搜索$/).click();
  await expect(shown(page, 'search-input')).toBeFocused();
  await back(page);
  await expect.poll(() => topLine(page)).toEqual(before);
});

test('a reload keeps a search’s hits, also after scrolling', async ({ page }) => {
  await page.goto('/read/cc-2020:366?q=居住权');
  await expectAtTop(page, article(page, 366));
  await scrollBy(page, 400);
  await page.reload();
  await expect(shown(page, 'hit-counter')).toBeVisible();
  await button(page, '关闭高亮').click();
  await expect(page).not.toHaveURL(/q=/);
});

test('the number shows however deep in an article the page is', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/read/cc-2020:563?paragraph=1&item=4');
  await expect(shown(page, 'marked-line')).toBeInViewport();
  await expect(shown(page, 'reader-title').getByText('第563条')).toBeInViewport({ ratio: 1 });
});

test('an article in the lower half stays on screen when its panel opens beside it', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await read(page, 583);
  await choose(page, '对照');
  const count = article(page, 585).getByTestId('related-interpretations');
  await scrollBy(page, (await depth(page, count)) - 560);
  const before = await depth(page, article(page, 585));
  expect(before).toBeGreaterThan(0);
  await count.click();
  await expect(shown(page, /^link-/).first()).toBeVisible();
  await page.waitForTimeout(300);
  await expect.poll(() => depth(page, article(page, 585))).toBeCloseTo(before, -1);
});

test('a change of language just inside an article keeps to that article', async ({ page }) => {
  for (const pixels of [50, 80, 110]) {
    await read(page, 600);
    await choose(page, '对照');
    await expectAtTop(page, article(page, 600));
    await shown(page, 'reader-page').hover({ position: { x: 8, y: 8 } });
    await page.mouse.wheel(0, pixels);
    await expect.poll(() => depth(page, article(page, 600))).toBeLessThan(-45);
    await choose(page, '英文');
    await expect(article(page, 600).locator('[data-law-lang=zh]')).toHaveCount(0);
    await page.waitForTimeout(300);
    expect(await depth(page, article(page, 600))).toBeLessThanOrEqual(0);
    expect((await topLine(page)).article).toBe('cc-2020:600');
  }
});

test('quitting straight after a scroll keeps the place', async ({ context, page }) => {
  await read(page, 700);
  await shown(page, 'reader-page').hover();
  await page.mouse.wheel(0, 2000);
  // Far quicker than the page comes to rest, or the database is written.
  await page.waitForFunction(
    () => !/cc-2020:700"/.test(localStorage['pending:position'] ?? 'cc-2020:700"'),
  );
  const before = await topLine(page);
  await page.close();

  page = await context.newPage();
  await page.goto('/');
  await shown(page, 'continue-reading').click();
  await expect.poll(async () => (await topLine(page)).article).toBe(before.article);
});

test('quitting with a Book’s title on top comes back to the title', async ({ page }) => {
  await read(page, 1119);
  const title = shown(page, 'division-cc-2020:b6');
  await scrollBy(page, await depth(page, title));
  await expect(page).toHaveURL(/cc-2020:b6$/);
  await page.goto('/');
  await expect(shown(page, 'continue-reading')).toContainText('第1119条');
  await shown(page, 'continue-reading').click();
  await expectAtTop(page, title);
});

test('only the user’s own movement sets the place, whatever another window redraws', async ({
  context,
  page,
}) => {
  await read(page, 100);
  await page.waitForTimeout(500);
  const other = await context.newPage();
  await read(other, 902);
  await button(other, /A\+/).click();
  await expect(page.getByRole('group', { name: '字号' })).toContainText('20');
  await page.waitForTimeout(500);
  await other.goto('/');
  await expect(shown(other, 'continue-reading')).toContainText('第902条');
});

test.describe('on a desktop', () => {
  test.use({ viewport: DESKTOP });

  test('Page Down scrolls the text after a click on A+', async ({ page }) => {
    await read(page, 100);
    await button(page, /A\+/).click();
    await page.keyboard.press('PageDown');
    await expect.poll(async () => (await topLine(page)).article).not.toBe('cc-2020:100');
  });

  test('the contents stand beside the text, follow the reading, lead to an article, and are remembered', async ({
    page,
  }) => {
    await read(page, 1046);
    await shown(page, 'toggle-contents').click();
    const current = shown(page, 'contents').locator('[aria-current]');
    await expect(current).toContainText('1046');
    await expect(current).toBeInViewport();
    await expectAtTop(page, article(page, 1046));

    await scrollBy(page, 9000);
    const { article: id } = await topLine(page);
    await expect(current).toHaveAttribute('data-testid', `contents-${id}`);
    await expect(current).toBeInViewport();

    const next = Number(id.split(':')[1]) + 1;
    await shown(page, `contents-cc-2020:${next}`).click();
    await expectAtTop(page, article(page, next));
    await expect(page).toHaveURL(new RegExp(`:${next}$`));

    await page.reload();
    await expect(current).toHaveAttribute('data-testid', `contents-cc-2020:${next}`);
    await expectAtTop(page, article(page, next));
  });
});
