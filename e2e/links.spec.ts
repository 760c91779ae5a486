import {
  article,
  button,
  choose,
  depth,
  expectAtTop,
  packLines,
  packRow,
  read,
  result,
  search,
  scrollBy,
  shown,
} from './support/app';
import { DESKTOP, expect, test } from './support/test';

const openRelated = (page, id, group) => article(page, id).getByTestId(`related-${group}`).click();

test('acceptance 5: from an article to an interpretation that cites it, and back by its citation', async ({
  page,
}) => {
  await read(page, 1062);
  await openRelated(page, 1062, 'referencedBy');
  const row = shown(page, 'link-family-1-2020:24');
  await expect(row).toContainText(packLines('family-1-2020:24')[0]);
  await row.click();
  await expectAtTop(page, article(page, 'family-1-2020:24'));
  await article(page, 'family-1-2020:24')
    .getByRole('link', { name: '民法典第一千零六十二条第一款第三项' })
    .click();
  await expectAtTop(page, article(page, 1062));
  await expect(shown(page, 'marked-line')).toHaveText(packLines(1062)[3]);
});

test('Back returns to the exact place', async ({ page }) => {
  await read(page, 1064);
  await scrollBy(page, 333);
  const before = await depth(page, article(page, 1065));
  await article(page, 1065).getByRole('link', { name: '第一千零六十三条' }).click();
  await expectAtTop(page, article(page, 1063));
  await page.goBack();
  await expect.poll(() => depth(page, article(page, 1065))).toBeCloseTo(before, 0);
  await page.goForward();
  await expectAtTop(page, article(page, 1063));
});

test('a cited Book opens at its start', async ({ page }) => {
  await read(page, 53);
  await article(page, 53).getByRole('link', { name: '本法第六编' }).click();
  await expectAtTop(page, shown(page, 'division-cc-2020:b6'));
});

test('the side panel stays on its article while the text scrolls, and Esc closes it', async ({
  page,
}) => {
  await page.setViewportSize(DESKTOP);
  await read(page, 577);
  await article(page, 577)
    .getByTestId(/^related-/)
    .first()
    .click();
  const panel = page.getByRole('region');
  await expect(panel).toContainText('第577条');
  await expectAtTop(page, article(page, 577));
  const before = await panel.textContent();
  await scrollBy(page, 2500);
  expect(await panel.textContent()).toBe(before);
  await page.keyboard.press('Escape');
  await expect(panel).toBeHidden();
});

test('a case decided under earlier law says so, and opens by its sections', async ({ page }) => {
  await read(page, 1168);
  await openRelated(page, 1168, 'cases');
  const row = shown(page, /^link-guiding-175/);
  await expect(row).toContainText('裁判时适用旧法');
  await expect(row).toContainText(packLines('guiding-175:s2')[0]);
  await row.click();
  await expect(shown(page, 'document-front')).toContainText(
    /最高人民法院.*指导性案例175号.*2021年12月1日/,
  );
  await scrollBy(page, 900);
  await expect(article(page, 'guiding-175:s3').getByRole('link')).toHaveText([
    /第1168条/,
    /侵权责任法》第8条/,
  ]);
});

test('an editorial link is marked as ours, is seen from both ends, and is not a reference', async ({
  page,
}) => {
  await read(page, 1179);
  await openRelated(page, 1179, 'interpretations');
  const row = shown(page, 'link-personal-injury-2022:6');
  await expect(row).toContainText('由模型关联');
  await choose(page, /^被引用/);
  await expect(row).toBeHidden();

  await read(page, 'personal-injury-2022:6');
  await openRelated(page, 'personal-injury-2022:6', 'cites');
  await expect(shown(page, 'link-cc-2020:1179')).toContainText('由模型关联');
});

test('a knowledge point is marked as ours, cites its provisions and has no Copy', async ({
  page,
}) => {
  await read(page, 172);
  await openRelated(page, 172, 'knowledge');
  await shown(page, /^link-kp-apparent-agency/).click();
  await expect(page.getByRole('note')).toContainText('由模型撰写，非官方，未经律师审核');
  await expect(shown(page, 'copy')).toHaveCount(0);
  await article(page, 'kp-apparent-agency:s1').getByRole('link').first().click();
  await expectAtTop(page, article(page, 172));
});

test('an empty list says only that nothing is linked, and offers a search on the heading', async ({
  page,
}) => {
  await read(page, 2);
  await article(page, 2)
    .getByTestId(/^related-/)
    .first()
    .click();
  await choose(page, /^案例/);
  await expect(shown(page, 'panel')).toContainText(/此处没有关联内容.*仍可能有/);
  await button(shown(page, 'panel'), '按本条标题搜索').click();
  await expect(shown(page, 'search-input')).toHaveValue(packRow(2).heading);
});

test('scrolling the Code makes no query of the pack', async ({ page }) => {
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    window.packQueries = 0;
    Worker.prototype.postMessage = function (message, transfer) {
      if (message.path?.[0] === 'all' && message.argumentList[0].value !== 'user')
        window.packQueries++;
      postMessage.call(this, message, transfer);
    };
  });
  await read(page, 500);
  await scrollBy(page, 100);
  const before = await page.evaluate(() => window.packQueries);
  expect(before).toBeGreaterThan(0);
  for (let step = 0; step < 4; step++) await scrollBy(page, 3000);
  expect(await page.evaluate(() => window.packQueries)).toBe(before);
});

test('a litigator goes from a rule’s name to its interpretations and knowledge point, and back', async ({
  page,
}) => {
  await search(page, '夫妻共同债务');
  await result(page, 1064).click();
  await openRelated(page, 1064, 'interpretations');
  await shown(page, 'link-family-1-2020:34').click();
  await expectAtTop(page, article(page, 'family-1-2020:34'));
  await button(page, '返回').click();
  await choose(page, /^知识点/);
  await shown(page, /^link-kp-/)
    .first()
    .click();
  await expect(shown(page, 'document-front')).toBeVisible();
  await button(page, '返回').click();
  await button(page, '关闭').last().click();
  await expect(article(page, 1064)).toBeInViewport();
});
