import {
  article,
  button,
  choose,
  clipboard,
  packLines,
  packRow,
  read,
  scrollBy,
  selectText,
  shown,
} from './support/app';
import { DESKTOP, expect, test } from './support/test';

const CODE = '《中华人民共和国民法典》';
const CODE_EN = "Civil Code of the People's Republic of China";

test('an article is copied as its official text and its reference, without our heading', async ({
  page,
}) => {
  await read(page, 1062);
  await article(page, 1062).getByTestId('copy').click();
  await expect(page.getByText('已复制')).toBeVisible();
  expect(await clipboard(page)).toBe(`${packRow(1062).text_zh}\n${CODE}第一千零六十二条`);
});

test('in both languages: Chinese, then English with a line for its corrections', async ({
  page,
}) => {
  await read(page, 1084);
  await choose(page, '对照');
  await article(page, 1084).getByTestId('copy').click();
  const { text_zh, text_en } = packRow(1084);
  expect(await clipboard(page)).toBe(
    `${text_zh}\n${CODE}第一千零八十四条\n\n${text_en}\n${CODE_EN}, art. 1084 (translation for reference only)\nWords in square brackets are an unofficial, model-written correction, not part of the published translation.`,
  );
});

test('a selection is cited to its item, by the button and by Ctrl+C', async ({ page }) => {
  const lines = packLines(563);
  await read(page, 563);
  await selectText(article(page, 563), lines[4].slice(3));
  await button(page, /^复制$/).click();
  expect(await clipboard(page)).toBe(`${lines[4].slice(3)}\n${CODE}第五百六十三条第一款第四项`);

  await selectText(article(page, 563), lines[1], lines[2]);
  await page.keyboard.press('ControlOrMeta+c');
  expect(await clipboard(page)).toBe(`${lines[1]}\n${lines[2]}\n${CODE}第五百六十三条第一款`);
});

test('a triple click, which reaches into the next line, is cited to its own', async ({ page }) => {
  await read(page, 564);
  await article(page, 564).getByText(packLines(564)[0]).click({ clickCount: 3 });
  await page.keyboard.press('ControlOrMeta+c');
  expect(await clipboard(page)).toBe(`${packLines(564)[0]}\n${CODE}第五百六十四条第一款`);
});

test('a selection across articles gives each with its own reference', async ({ page }) => {
  await read(page, 4);
  await selectText(shown(page, 'reader-page'), packLines(4)[0], packLines(5)[0]);
  await page.keyboard.press('ControlOrMeta+c');
  expect(await clipboard(page)).toBe(
    `${packLines(4)[0]}\n${CODE}第四条\n\n${packLines(5)[0]}\n${CODE}第五条`,
  );
});

test('a drag from the article’s number copies the article, and not our heading', async ({
  page,
}) => {
  await read(page, 1063);
  await article(page, 1063)
    .getByText('第一千零六十三条')
    .hover({ position: { x: 2, y: 10 } });
  await page.mouse.down();
  const end = await article(page, 1063).locator('[data-law-lang]').last().boundingBox();
  await page.mouse.move(end.x + end.width - 1, end.y + end.height - 8, { steps: 5 });
  await page.mouse.up();
  await page.keyboard.press('ControlOrMeta+c');
  expect(await clipboard(page)).toBe(`${packRow(1063).text_zh}\n${CODE}第一千零六十三条`);
});

test('a drag down the English column takes no Chinese', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await read(page, 1063);
  await choose(page, '对照');
  const lines = packLines(1063, 'en');
  const box = (index) => article(page, 1063).locator('[data-law-lang=en]').nth(index).boundingBox();
  await expect.poll(async () => (await box(2)).x).toBeGreaterThan(500);
  const [from, to] = [await box(3), await box(4)];
  await page.mouse.move(from.x + 1, from.y + 10);
  await page.mouse.down();
  await page.mouse.move(to.x + to.width - 1, to.y + to.height - 8, { steps: 5 });
  await page.mouse.up();
  await page.keyboard.press('ControlOrMeta+c');
  expect(await clipboard(page)).toBe(
    `${lines[3]}\n${lines[4]}\n${CODE_EN}, art. 1063 (translation for reference only)`,
  );
});

test('says so if the browser refuses the clipboard', async ({ page }) => {
  await read(page, 1);
  await page.evaluate(
    () => void (navigator.clipboard.writeText = () => Promise.reject(new Error('denied'))),
  );
  await article(page, 1).getByTestId('copy').click();
  await expect(page.getByText('无法写入剪贴板')).toBeVisible();
});

test('a selection begun on a screen now scrolled away is copied whole', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await read(page, 1062);
  const lines = (id) => article(page, id).locator('[data-law-lang]');
  await lines(1062)
    .first()
    .click({ position: { x: 1, y: 12 } });
  await scrollBy(page, 900);
  // The list puts its rows in order a while after a scroll.
  await page.waitForTimeout(800);
  const last = await lines(1066).last().boundingBox();
  await lines(1066)
    .last()
    .click({ modifiers: ['Shift'], position: { x: last.width - 1, y: last.height - 8 } });
  const expected = [1062, 1063, 1064, 1065, 1066]
    .map((number) => `${packRow(number).text_zh}\n${CODE}${packRow(number).number_label}`)
    .join('\n\n');
  await page.keyboard.press('ControlOrMeta+c');
  expect(await clipboard(page)).toBe(expected);
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await button(page, /^复制$/).click();
  expect(await clipboard(page)).toBe(expected);
});

test('a selection stays while the page scrolls far away', async ({ page }) => {
  const item = packLines(563)[2];
  await read(page, 563);
  await selectText(article(page, 563), item);
  for (const pixels of [6000, 3000, -20000]) {
    await scrollBy(page, pixels);
    await page.waitForTimeout(700);
  }
  await page.keyboard.press('ControlOrMeta+c');
  expect(await clipboard(page)).toBe(`${item}\n${CODE}第五百六十三条第一款第二项`);
});

test('a heading alone gives the citation, and a triple click keeps an item’s marker', async ({
  page,
}) => {
  await read(page, 563);
  await article(page, 563)
    .getByText(String(packRow(563).heading))
    .click({ clickCount: 3 });
  await page.keyboard.press('ControlOrMeta+c');
  expect(await clipboard(page)).toBe(`${CODE}第五百六十三条`);

  const item = packLines(563)[2];
  await article(page, 563).getByText(item.slice(3)).click({ clickCount: 3 });
  await page.keyboard.press('ControlOrMeta+c');
  expect(await clipboard(page)).toBe(`${item}\n${CODE}第五百六十三条第一款第二项`);
});

test('a point of a reply is cited by its number', async ({ page }) => {
  await read(page, 'pay-when-paid-reply-2024:s2');
  await article(page, 'pay-when-paid-reply-2024:s2').getByTestId('copy').click();
  expect(await clipboard(page)).toMatch(/^二、.*批复》第二条$/s);
});

test('on a desktop a selection’s actions appear at the selection', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await read(page, 563);
  await selectText(article(page, 563), packLines(563)[2]);
  const line = await article(page, 563).locator('[data-law-lang]').nth(2).boundingBox();
  const actions = await shown(page, 'selection-actions').boundingBox();
  expect(actions.y - (line.y + line.height)).toBeGreaterThan(0);
  expect(actions.y - (line.y + line.height)).toBeLessThan(24);
  await page.keyboard.press('Escape');
  await expect(shown(page, 'selection-actions')).toBeHidden();
});
