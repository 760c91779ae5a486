import {
  article,
  button,
  choose,
  compose,
  expectAtTop,
  openTab,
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
  page,
}) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'English' }).first().click();
  await search(page, '9999');
  await page.keyboard.press('Enter');
  await expect(page.getByText('No such article')).toBeVisible();
  await search(page, '2021');
  await button(page, 'Search the full text instead').click();
  await expect(result(page, 1260)).toBeVisible();
  await expect(page).toHaveURL(/\/search(\?q=.*)?$/);
  await button(page, 'Clear the search').click();
  await search(page, '2021');
  await expect(page.getByText('No such article')).toBeVisible();
});

test('acceptance 4: a result opens at its first hit, and the arrows step on', async ({ page }) => {
  await search(page, '居住权');
  await expect(page.getByRole('radio', { name: '民法典 7' })).toBeVisible();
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
  await search(page, 'Art. 1063(3)');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'marked-line')).toHaveText(packLines(1063)[3]);
  await search(page, '民事诉讼法第144条');
  await expect(result(page, 'procedure-law-2023:144')).toContainText(/2023年.*修正版/);
  await search(page, '担保制度解释17');
  await page.keyboard.press('Enter');
  await expectAtTop(page, article(page, 'security-2020:17'));
});

test('never opens a wrong article', async ({ page }) => {
  for (const [typed, message] of [
    ['原民间借贷规定第26条', /未收录该版本/],
    ['民法典第十条之一', '民法典没有第10条之一'],
    ['刑法第20条', /未收录.*刑法/],
    ['Article 577 of the Civil Code (Taiwan)', /未收录.*Civil Code \(Taiwan\)/],
    ['第563条第9款', '没有所输入的款或项'],
    ['第一千一条', '多种理解'],
  ]) {
    await search(page, String(typed));
    await page.keyboard.press('Enter');
    await expect(page.getByText(message)).toBeVisible();
  }
  await expect(results(page)).toHaveText([/第1001条/, /第1100条/]);
  await expect(page).toHaveURL(/\/search(\?q=.*)?$/);
});

test('offers a document by its name, the articles in a list, and words in quotes', async ({
  page,
}) => {
  await search(page, '民法典第509条、第577条');
  await expect(results(page)).toHaveText([/第509条/, /第577条/]);
  await search(page, '“不可抗力”');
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
    ['<b>NEAR( "x;', '没有匹配'],
  ]) {
    await search(page, typed);
    await expect(page.getByText(message)).toBeVisible();
  }
});

test("a rule's name finds its article first", async ({ page }) => {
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
  await choose(page, /^民法典/);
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
  await expect(page).toHaveURL(/\/search$/);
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

test('a question gives best matches, marked in the row and in the Reader', async ({ page }) => {
  await search(page, '出了车祸对方跑了怎么办');
  await expect(shown(page, 'search-total')).toHaveText('精确匹配 0 条');
  await expect(page.getByRole('heading', { name: '民法典 · 意思相近' })).toBeVisible();
  await expect(result(page, 1216).getByTestId('highlight-hit').first()).toBeVisible();
  await result(page, 1216).click();
  await expect(article(page, 1216).getByTestId('highlight-currentHit')).toBeInViewport();
  await page.reload();
  await expect(article(page, 1216).getByTestId('highlight-currentHit')).toBeInViewport();
});

test('says how it read a slip, and keeps the query through a reload', async ({ page }) => {
  await search(page, '诉讼实效');
  await expect(shown(page, 'search-reading')).toHaveText('已理解为：诉讼时效');
  await expect(page).toHaveURL(/q=/);
  await page.reload();
  await expect(shown(page, 'search-input')).toHaveValue('诉讼实效');
  await expect(result(page, 188)).toBeVisible();
});

test('marks each item of a list or range, and names an article that does not exist', async ({
  page,
}) => {
  await search(page, '第563条第1款第（二）、（四）项');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'marked-line')).toHaveText([packLines(563)[2], packLines(563)[4]]);
  await search(page, '第577-580条');
  await expect(results(page)).toHaveText([/第577条/, /第578条/, /第579条/, /第580条/]);
  await expect(shown(page, 'search-total')).toHaveCount(0);
  await search(page, '民法典第509条、第9999条');
  await expect(results(page)).toHaveText([/第509条/]);
  await expect(page.getByText('民法典没有第9999条')).toBeVisible();
  await expect(shown(page, 'search-total')).toHaveCount(0);
});

test('a repealed law says so in every row', async ({ page }) => {
  await search(page, '合同法第52条');
  await expect(result(page, 'contract-law-1999:52')).toContainText('已废止');
  await search(page, '违约金');
  await choose(page, /^已废止/);
  await expect(results(page).first()).toContainText('已废止');
  await expect(results(page).filter({ hasNotText: '已废止' })).toHaveCount(0);
});

test('a filter with nothing in it shows what other types have', async ({ page }) => {
  await search(page, '合同');
  await choose(page, /^案例/);
  await shown(page, 'search-input').fill('漂流物');
  await expect(page.getByText(/其他类型/)).toBeInViewport();
  await expect(result(page, 319)).toBeInViewport();
});

test('a recent number opens on Enter, and a title that matched is marked', async ({ page }) => {
  await search(page, '1062');
  await page.keyboard.press('Enter');
  await expectAtTop(page, article(page, 1062));
  await page.goBack();
  await button(page, '清空搜索').click();
  await shown(page, 'recent-query').first().click();
  await expect(shown(page, 'search-input')).toBeFocused();
  await page.keyboard.press('Enter');
  await expectAtTop(page, article(page, 1062));

  await search(page, '熊猫互娱');
  await result(page, 'guiding-189:s0').click();
  await expect(shown(page, 'document-front').getByTestId('highlight-hit')).toBeInViewport();
});

test('never says that nothing matches while pinyin is being composed', async ({ page }) => {
  await search(page, '');
  const session = await page.context().newCDPSession(page);
  for (const text of ['jzq', 'juzhuq']) {
    await session.send('Input.imeSetComposition', { text, selectionStart: 0, selectionEnd: 0 });
    await expect(page.getByText('请继续输入')).toBeVisible();
  }
  await session.send('Input.insertText', { text: '魑魅魍魉' });
  await expect(page.getByText('没有匹配的内容')).toBeVisible();
});

test('ten quick taps on Next hit are ten steps, and no highlight is empty', async ({ page }) => {
  await search(page, '彩礼');
  await expect(shown(page, 'highlight-hit').first()).toBeVisible();
  expect(await shown(page, 'highlight-hit').allTextContents()).not.toContain('');
  await search(page, '居住权');
  await choose(page, /^民法典/);
  await result(page, 366).click();
  await expect(shown(page, 'hit-counter')).toContainText('结果 1/7');
  const hits = [366, 367, 368, 369, 370, 371].flatMap((number) =>
    packLines(number)
      .join()
      .match(/居住权/g)
      .map(() => number),
  );
  await button(page, '下一处').evaluate((next) => {
    for (let tap = 0; tap < 10; tap++) next.click();
  });
  await expect(article(page, hits[10]).getByTestId('highlight-currentHit')).toBeInViewport();
});

test('a Search tab that was drawn ahead takes the focus only once it is chosen', async ({
  page,
}) => {
  await page.goto('/library');
  const field = page.getByTestId('search-input');
  await expect(field).toBeAttached();
  await expect(field).not.toBeFocused();
  await openTab(page, '搜索');
  await expect(field).toBeFocused();
});
