import {
  article,
  button,
  choose,
  compose,
  expectAtTop,
  packLines,
  read,
  result,
  search,
  shown,
} from './support/app';
import { DESKTOP, expect, test } from './support/test';

const results = (page) => shown(page, /^search-result-/);
const currentHit = (page) => shown(page, 'highlight-currentHit');

/** Scrolls the list until a result is drawn, and opens it. */
async function openResult(page, id) {
  await results(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await result(page, id).click({ timeout: 500 });
  }).toPass();
}

test('acceptance 2: a number in Chinese numerals is previewed, and opens on Enter', async ({
  page,
}) => {
  await search(page, '第一千零六十二条');
  await expect(result(page, 1062)).toContainText(packLines(1062)[0]);
  await page.keyboard.press('Enter');
  await expectAtTop(page, article(page, 1062));
});

test('acceptance 3: a number out of range says so, and offers full-text search', async ({
  browser,
  site,
}) => {
  const page = await browser.newPage({ locale: 'en-GB', baseURL: site.url });
  await search(page, '9999');
  await page.keyboard.press('Enter');
  await expect(page.getByText('No such article')).toBeVisible();
  await search(page, '2021');
  await button(page, 'Search the full text instead').click();
  await expect(result(page, 1260)).toBeVisible();
  await expect(page).toHaveURL(/\/search$/);
  await button(page, 'Clear the search').click();
  await search(page, '2021');
  await expect(page.getByText('No such article')).toBeVisible();
});

test('acceptance 4: a result opens at its first hit, and the arrows step on', async ({ page }) => {
  await search(page, '居住权');
  await expect(page.getByRole('radio', { name: '民法典 7' })).toBeChecked();
  await result(page, 370).click();
  await expect(article(page, 370).getByTestId('highlight-currentHit')).toHaveText('居住权');
  await expect(currentHit(page)).toBeInViewport();
  await expect(shown(page, 'hit-counter')).toHaveText('第 1/4 处 · 结果 5/7');
  const first = await currentHit(page).boundingBox();

  await button(page, '下一处').click();
  await expect(shown(page, 'hit-counter')).toHaveText('第 2/4 处 · 结果 5/7');
  expect(await currentHit(page).boundingBox()).not.toEqual(first);
  for (let press = 0; press < 4; press++) await button(page, '下一处').click();
  await expect(article(page, 945).getByTestId('highlight-currentHit')).toBeInViewport();
  await expect(page).toHaveURL(/cc-2020:945\?q=/);
  await button(page, '上一处').click();
  await expect(article(page, 371).getByTestId('highlight-currentHit')).toBeInViewport();
});

test('Enter straight after the last digit opens that number, not the one before', async ({
  page,
}) => {
  await search(page, '');
  await page.keyboard.type('1254\n');
  await expectAtTop(page, article(page, 1254));
});

test('digits typed the moment that the field has the focus stay in order', async ({ page }) => {
  await page.addInitScript(() => {
    const typeAtOnce = ({ target }) =>
      queueMicrotask(() => {
        for (const digit of '528') {
          target.dispatchEvent(new KeyboardEvent('keydown', { bubbles: true }));
          document.execCommand('insertText', false, digit);
        }
      });
    addEventListener('focusin', typeAtOnce, { once: true });
  });
  await page.goto('/search');
  await expect(result(page, 528)).toBeVisible();
});

test('a cited item is marked, and another document can be named', async ({ page }) => {
  await search(page, 'Art. 563(1)(4)');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'marked-line')).toHaveText(packLines(563)[4]);
  await search(page, '担保制度解释17');
  await page.keyboard.press('Enter');
  await expectAtTop(page, article(page, 'security-2020:17'));
});

test('never opens a wrong article', async ({ page }) => {
  for (const [typed, message] of [
    ['合同法第52条', /合同法.*已废止/],
    ['刑法第20条', /未收录.*刑法/],
    ['第563条第9款', '没有所输入的款或项'],
    ['第一千一条', '多种理解'],
  ]) {
    await search(page, String(typed));
    await page.keyboard.press('Enter');
    await expect(page.getByText(message)).toBeVisible();
  }
  await expect(results(page)).toHaveText([/第1001条/, /第1100条/]);
  await expect(page).toHaveURL(/\/search$/);
});

test('offers a document by its name, the articles in a list, and a search without quotes', async ({
  page,
}) => {
  await search(page, '民法典第509条、第577条');
  await expect(results(page)).toHaveText([/第509条/, /第577条/]);
  await search(page, '“不可抗力”');
  await button(page, '去掉标点再搜索').click();
  await expect(result(page, 180)).toBeVisible();
  await search(page, '民间借贷规定');
  await result(page, 'lending-2020:s0').click();
  await expect(shown(page, 'document-front')).toContainText('民间借贷');
});

test('states its limits, and takes typed text as text', async ({ page }) => {
  for (const [typed, message] of [
    ['a', '至少需要'],
    ['😀', '至少需要'],
    ['合'.repeat(2001), '2000 个字符'],
    ['<b>NEAR( "x', '没有匹配'],
  ]) {
    await search(page, typed);
    await expect(page.getByText(message)).toBeVisible();
  }
});

test("a rule's name finds its article first, and the Code stays the filter", async ({ page }) => {
  for (const [name, number] of Object.entries({
    表见代理: 172,
    情势变更: 533,
    不安抗辩权: 527,
    离婚冷静期: 1077,
    高空抛物: 1254,
  })) {
    await search(page, name);
    await expect(results(page).first()).toHaveAttribute(
      'data-testid',
      `search-result-cc-2020:${number}`,
    );
    await expect(page.getByRole('radio', { name: /^民法典/ })).toBeChecked();
  }
  await results(page).first().click();
  await expectAtTop(page, article(page, 1254));
  await expect(article(page, 1254).getByTestId('highlight-hit')).toHaveText('高空抛物');
});

test('a hit shows deep in a long case, and in the language not chosen', async ({ page }) => {
  const deep = packLines('guiding-220:s6')
    .sort((a, b) => b.length - a.length)[0]
    .slice(-24, -2)
    .replace(/\s/g, '');
  await search(page, deep);
  await expect(page.getByRole('radio', { name: /^全部/ })).toBeChecked();
  await result(page, 'guiding-220:s6').click();
  await expect(currentHit(page).first()).toBeInViewport();

  await search(page, 'right of habitation');
  await choose(page, /^民法典/);
  await openResult(page, 945);
  await expect(currentHit(page)).toHaveText('right of habitation');
  await expect(currentHit(page)).toBeInViewport();
});

test('the arrows go on into the next document, and back', async ({ page }) => {
  await search(page, '居住权');
  await choose(page, /^全部/);
  await openResult(page, 945);
  await button(page, '下一处').click();
  await expect(page).toHaveURL(/read\/family-1-2020|read\/(?!cc-2020)/);
  await expect(currentHit(page)).toBeInViewport();
  await button(page, '上一处').click();
  await expect(article(page, 945).getByTestId('highlight-currentHit')).toBeInViewport();
});

test('the list stops at 200 with the true total, and stays where it was', async ({ page }) => {
  await search(page, '合同');
  await expect(shown(page, 'search-total')).toHaveText(/^显示前 200 条，共 \d{3} 条结果$/);
  await results(page).first().hover();
  const seen = new Set();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    for (const id of await results(page).evaluateAll((rows) =>
      rows.map((row) => row.dataset.testid),
    ))
      seen.add(id);
    expect(seen.size).toBeGreaterThanOrEqual(40);
  }).toPass({ intervals: [100] });

  const fortieth = shown(page, [...seen][39]);
  await fortieth.scrollIntoViewIfNeeded();
  await fortieth.hover();
  await page.waitForTimeout(300);
  const before = await fortieth.boundingBox();
  await fortieth.click();
  await expect(currentHit(page)).toBeInViewport();
  await page.goBack();
  await expect.poll(() => fortieth.boundingBox()).toEqual(before);

  await search(page, '定金');
  await expect(results(page).first()).toBeInViewport();
  await expect(results(page).first()).toContainText('第586条');
});

test('pinyin is never interrupted', async ({ page }) => {
  await search(page, '');
  const field = shown(page, 'search-input');
  await field.evaluate((input) =>
    input.addEventListener(
      'compositionstart',
      () => (input.dataset.starts = `${input.dataset.starts ?? ''}1`),
    ),
  );
  await compose(page, 'juzhuquan', '居住权');
  await expect(field).toHaveValue('居住权');
  await expect(field).toHaveAttribute('data-starts', '1');
  await expect(result(page, 366)).toBeVisible();
});

test('keeps the last 20 queries, which can be used again and cleared', async ({ page }) => {
  for (let count = 1; count <= 22; count++) {
    await search(page, `合同 第${count}`);
    await page.keyboard.press('Enter');
  }
  await button(page, '清空搜索').click();
  await expect(shown(page, 'recent-query').first()).toContainText('合同 第22');
  await page.reload();
  await expect(shown(page, 'recent-query')).toHaveCount(20);
  await shown(page, 'recent-query').last().click();
  await expect(shown(page, 'search-input')).toHaveValue('合同 第3');
  await button(page, '清空搜索').click();
  await button(page, '清除最近搜索').click();
  await expect(shown(page, 'recent-query')).toHaveCount(0);
});

test('on a desktop, / goes to the search field', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await read(page, 577);
  await page.keyboard.press('/');
  await expect(shown(page, 'search-input')).toBeFocused();
  await page.keyboard.type('1/2');
  await expect(shown(page, 'search-input')).toHaveValue('1/2');
});
