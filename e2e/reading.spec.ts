import {
  article,
  button,
  choose,
  depth,
  expectAtTop,
  expectOfflineCopy,
  packLines,
  read,
  scrollBy,
  shown,
  topLine,
} from './support/app';
import { DESKTOP, expect, PHONE, test } from './support/test';

test('acceptance 1: reads offline, with the server stopped and the browser restarted', async ({
  launch,
  site,
}) => {
  let page = await launch();
  await page.goto('/');
  await expectOfflineCopy(page);
  site.stop();

  page = await launch();
  await page.context().setOffline(true);
  await page.goto('/library');
  await shown(page, 'tree-cc-2020:b6').click();
  await expect(shown(page, 'tree-cc-2020:b6-c2')).toContainText('1126–1132');
  await shown(page, 'tree-cc-2020:b6-c2').click();
  await shown(page, 'tree-cc-2020:1127').click();
  await expect(article(page, 1127)).toContainText(packLines(1127)[0]);
  await read(page, 'security-2020:17');
});

test('acceptance 12: dark theme and size 24 show in the Reader, and survive a restart', async ({
  launch,
}) => {
  let page = await launch();
  await page.goto('/settings');
  await choose(page, '深色');
  for (let size = 18; size < 24; size += 2) await button(page, /A\+/).click();

  for (const restart of [false, true]) {
    if (restart) page = await launch();
    await read(page, 1);
    const text = article(page, 1).getByText(packLines(1)[0]);
    await expect(text).toHaveCSS('font-size', '24px');
    await expect(text).toHaveCSS('color', 'rgb(233, 226, 213)');
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(23, 21, 19)');
  }
});

for (const [name, viewport] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test.describe(name, () => {
    test.use({ viewport, locale: 'en-GB' });

    test('opens exactly at the article', async ({ page }) => {
      for (const id of [1, 2, 205, 777, 1061, 1259, 1260, 'family-1-2020:91']) {
        await read(page, id);
        await page.waitForTimeout(300);
        expect(Math.abs(await depth(page, article(page, id)))).toBeLessThan(2);
      }
    });

    test('keeps the place when size, language and width change', async ({ page }) => {
      await read(page, 1254);
      await choose(page, '中文');
      await expectAtTop(page, article(page, 1254));
      const second = article(page, 1254).getByText(packLines(1254)[1]);
      await scrollBy(page, (await depth(page, second)) + 10);
      const before = await topLine(page);
      expect(before.text).toBe(packLines(1254)[1]);

      const expectKept = (lang) =>
        expect
          .poll(() => topLine(page))
          .toEqual({
            article: 'cc-2020:1254',
            text: packLines(1254, lang)[1],
            gone: expect.closeTo(before.gone, 1),
          });
      for (let press = 0; press < 5; press++) await button(page, /A\+/).click();
      await expectKept('zh');
      await choose(page, 'English');
      await expectKept('en');
      await page.setViewportSize({ width: 600, height: 700 });
      await expectKept('en');
      await choose(page, 'Both');
      await page.setViewportSize(DESKTOP);
      await expectKept('zh');
    });
  });
}

test('scrolls on both ways, with the chapter in the flow and in the header', async ({ page }) => {
  await read(page, 1046);
  await expect(shown(page, 'reader-title')).toContainText('第二章 结婚');
  await scrollBy(page, -400);
  await expect(shown(page, 'division-cc-2020:b5-c2')).toBeInViewport();
  await expect(shown(page, 'reader-title')).toContainText('第一章 一般规定');
  await scrollBy(page, 4000);
  await expect(shown(page, 'reader-title')).toContainText('第三章 家庭关系');
});

test('a student quits in the middle of a paragraph, and resumes at the same line', async ({
  launch,
}) => {
  let page = await launch();
  await read(page, 1165);
  for (let press = 0; press < 3; press++) await button(page, /A\+/).click();
  await scrollBy(page, (await depth(page, article(page, 1165).getByText(packLines(1165)[1]))) + 60);
  const before = await topLine(page);
  const same = { ...before, gone: expect.closeTo(before.gone, 1) };
  await page.reload();
  await expect.poll(() => topLine(page)).toEqual(same);

  page = await launch();
  await page.goto('/');
  await expect(shown(page, 'continue-reading')).toContainText('第1165条');
  await shown(page, 'continue-reading').click();
  await expect.poll(() => topLine(page)).toEqual(same);
});

test('font size stops at 12 and 32, and is the same setting as in Settings', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await read(page, 1254);
  for (let size = 18; size > 12; size -= 2) await button(page, /A−/).click();
  await expect(button(page, /A−/)).toBeDisabled();
  for (let size = 12; size < 32; size += 2) await button(page, /A\+/).click();
  await expect(button(page, /A\+/)).toBeDisabled();

  // At 32 and 320 points wide nothing is clipped, and the last words show.
  const row = article(page, 1254);
  const reach = await row.evaluate((el) =>
    Math.max(...[...el.querySelectorAll('*')].map((child) => child.getBoundingClientRect().right)),
  );
  expect(reach).toBeLessThanOrEqual(320);
  await row.getByTestId('copy').scrollIntoViewIfNeeded();
  const last = await row.getByText(packLines(1254).at(-1)).boundingBox();
  expect(last.y + last.height).toBeLessThanOrEqual(
    (await row.getByTestId('copy').boundingBox()).y + 1,
  );
  await expect(button(page, '文件信息')).toBeInViewport({ ratio: 1 });

  await page.goto('/settings');
  await expect(page.getByRole('group', { name: '字号' })).toContainText('32');
});

test.describe('in English', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/Los_Angeles' });

  test('each English paragraph follows its Chinese one, or stands beside it when wide', async ({
    page,
  }) => {
    await read(page, 564);
    const box = (lang, index) =>
      article(page, 564).getByText(packLines(564, lang)[index]).boundingBox();
    expect((await box('en', 0)).y).toBeGreaterThan((await box('zh', 0)).y);
    expect((await box('zh', 1)).y).toBeGreaterThan((await box('en', 0)).y);
    await page.setViewportSize(DESKTOP);
    await expect.poll(async () => (await box('en', 1)).y - (await box('zh', 1)).y).toBe(0);
    await expect(article(page, 564).getByText(packLines(564)[0])).toHaveAttribute(
      'lang',
      'zh-Hans',
    );
    await expect(article(page, 564).getByText(packLines(564, 'en')[0])).toHaveAttribute(
      'lang',
      'en',
    );
  });

  test('says where there is no translation', async ({ page }) => {
    await read(page, 'security-2020:17');
    await choose(page, 'English');
    await expect(page.getByText('no English translation')).toBeVisible();
    await expect(article(page, 'security-2020:17')).toContainText(packLines('security-2020:17')[0]);
  });

  test('a document shows its facts, and its preamble before article 1', async ({ page }) => {
    await page.goto('/read/limitation-2020');
    await expect(shown(page, 'document-front')).toContainText(
      /Issued by最高人民法院NumberNot stated in the sourceEdition2020年修正Amended by法释〔2020〕17号.*applies from1 January 2021Sourceflk\.npc\.gov\.cn/,
    );
    await expect(shown(page, /^article-/).first()).toContainText(
      packLines('limitation-2020:s0')[0],
    );

    for (const id of ['construction-1-2020:5', 'road-traffic-2020:5']) {
      await read(page, id);
      await expect(page.getByText(/second interpretation.*not included/)).toBeInViewport();
    }
    await read(page, 'security-2020:17');
    await button(page, 'About this document').click();
    await expect(shown(page, 'panel')).toContainText('法释〔2020〕28号');
  });

  test('the interface follows the device until a language is chosen', async ({ page }) => {
    await page.goto('/settings');
    await expect(page.getByText('16 May 2026', { exact: true })).toBeVisible();
    await expect(page.getByText(/^\d+\.\d MB$/)).toBeVisible();
    await choose(page.getByRole('radiogroup', { name: 'Interface language' }), '中文');
    await expect(page.getByText('2026年5月16日', { exact: true })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'zh-Hans');
    await expect(page.getByRole('radio', { name: '对照' })).toBeChecked();
  });
});

test('the Library shows opening words where there is no heading, and unfolds to the article being read', async ({
  page,
}) => {
  await page.goto('/library');
  await shown(page, 'tree-cc-2020').click();
  await shown(page, 'tree-repealed').click();
  await shown(page, 'tree-property-law-2007').click();
  await shown(page, 'tree-property-law-2007:b1').click();
  await shown(page, 'tree-property-law-2007:b1-c1').click();
  await expect(shown(page, 'tree-property-law-2007:1')).toContainText(
    packLines('property-law-2007:1')[0].slice(0, 12),
  );

  await read(page, 950);
  await button(page, '在目录中显示').click();
  await expect(shown(page, 'tree-cc-2020:950')).toBeInViewport();
  await shown(page, 'tree-cc-2020:949').click();
  await expectAtTop(page, article(page, 949));
  await page.goBack();
  await expect(shown(page, 'tree-cc-2020:949')).toBeInViewport();
});

for (const [path, message] of [
  ['/nowhere/at/all', '没有这个页面'],
  ['/read', '没有这个页面'],
  ['/read/cc-2020:9999', '没有该条文'],
  ['/read/constructor', '没有该条文'],
  ['/read/%3Cb%3Ebold', '“<b>bold”'],
  ['/read/%E0%A4%A', /没有这个页面|没有该条文/],
]) {
  test(`${path} gets a clear page with a way back`, async ({ page }) => {
    await page.goto(String(path));
    await expect(page.getByText(message)).toBeVisible();
    await button(page, '前往法库').click();
    await expect(shown(page, 'tree-cc-2020')).toBeVisible();
  });
}

test('nonsense in an address is ignored, and the article still opens', async ({ page }) => {
  await page.goto('/read/cc-2020:563?paragraph=x&item=99&lang=fr&start=99999&type=y&q=a&q=b');
  await expectAtTop(page, article(page, 563));
});
