import { article, button, read, search, shown } from './support/app';
import { expect, test } from './support/test';

test('an article that only cites others counts them, and opens on that list', async ({ page }) => {
  await read(page, 'contract-2023:22');
  const counts = article(page, 'contract-2023:22').getByTestId(/^related-/);
  await expect(counts.first()).not.toContainText(/ 0$/);
  await counts.first().click();
  await expect(shown(page, /^link-/).first()).toBeVisible();
});

for (const [locale, width] of [
  ['zh-CN', 390],
  ['en-GB', 390],
  ['en-GB', 320],
] as const) {
  test.describe(`${locale}, ${width} wide`, () => {
    test.use({ locale, viewport: { width, height: 844 } });

    test('an article’s counts and buttons keep to one row, and the tabs’ labels to a margin', async ({
      page,
    }) => {
      await read(page, 585);
      const controls = article(page, 585).getByTestId(/^(related-.*|favourite|add-note|copy)$/);
      await expect(article(page, 585).getByTestId('related-cases')).toBeVisible();
      const boxes = await controls.evaluateAll((all) =>
        all.map((each) => each.getBoundingClientRect().toJSON()),
      );
      expect(new Set(boxes.map(({ top, height }) => `${top} ${height}`)).size).toBe(1);
      expect(Math.min(...boxes.map((box) => box.width))).toBeGreaterThanOrEqual(44);
      expect(Math.max(...boxes.map((box) => box.right))).toBeLessThanOrEqual(width);

      await page.goto('/library');
      const label = await page
        .getByRole('tab')
        .first()
        .getByText(/法库|Library/)
        .boundingBox();
      expect(label.y + label.height).toBeLessThanOrEqual(840);
    });
  });
}

test('a document’s notice is one line that unfolds', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await read(page, 'road-traffic-2020:5');
  const height = async () => (await shown(page, 'caution').boundingBox()).height;
  expect(await height()).toBeLessThan(50);
  await shown(page, 'caution').getByRole('button').click();
  await expect.poll(height).toBeGreaterThan(50);
});

test('on a phone the legend takes no line, and is one tap from a mark', async ({ page }) => {
  await read(page, 1062);
  const legend = page.getByText(/模型撰写.*未经律师审核/).filter({ visible: true });
  await expect(legend).toHaveCount(0);
  await article(page, 1062).getByText('✦').click();
  await expect(legend).toBeInViewport();
});

test('a repeated or endless parameter gives the screen, or Not found', async ({ page }) => {
  await page.goto('/library?show=a&show=b');
  await expect(shown(page, 'tree-cc-2020')).toBeVisible();
  await page.goto('/notes/x?article=a&article=b');
  await expect(page.getByRole('status').getByRole('button')).toBeVisible();
  for (const length of [95, 3000]) {
    await page.goto(`/read/${'x'.repeat(length)}`);
    const box = await page.getByText(/本法库中没有|请检查地址/).boundingBox();
    expect(box.x).toBeGreaterThanOrEqual(0);
    expect(box.x + box.width).toBeLessThanOrEqual(390);
  }
});

test('quick taps on Next hit all count, across documents too', async ({ page }) => {
  const counterAfter = async (waits: boolean) => {
    await page.goto('/read/cc-2020:371?q=居住权&type=all');
    await button(page, '下一处').hover();
    for (let tap = 1; tap <= 10; tap++) {
      const before = await shown(page, 'hit-counter').textContent();
      await page.mouse.down({ clickCount: tap });
      await page.mouse.up({ clickCount: tap });
      if (waits) await expect(shown(page, 'hit-counter')).not.toHaveText(before);
    }
    return shown(page, 'hit-counter');
  };
  const slowly = await (await counterAfter(true)).textContent();
  await expect(page).not.toHaveURL(/cc-2020/);
  await expect(await counterAfter(false)).toHaveText(slowly);
});

test('a result that matched on a title opens at the title, highlighted', async ({ page }) => {
  await search(page, '熊猫互娱');
  await shown(page, /^search-result-/)
    .first()
    .click();
  await expect(shown(page, /^highlight-/).first()).toBeInViewport();
  await expect(shown(page, /^highlight-/).first()).toHaveText('熊猫互娱');
});
