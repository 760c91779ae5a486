import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { FAULTS, PADDING } from '../test/contentServer';
import { changedPack } from '../test/smallPack';
import {
  article,
  expectOfflineCopy,
  expectSaved,
  openTab,
  read,
  result,
  scrollBy,
  search,
  shown,
  topLine,
  writeNote,
} from './support/app';
import { readStore } from './support/indexedDb';
import { check, expectVersion, test } from './support/servers';
import { expect } from './support/test';

const SAYS = { invalid: /^更新失败/, later: /^请稍后再试/, newerApp: /请先升级应用/ };
const status = (page) => shown(page, 'update-status');

/** Each stored file, as its version and kind. */
async function stored(page) {
  const keys = await readStore(page, 'civil-code-packs', 'files', 'getAllKeys');
  return [...new Set(keys.map(([name]) => name.replace(/.*-(v\d+)-\w+/, '$1')))];
}

test('acceptance 11: the real command serves version 3, one tap installs it, and notes remain', async ({
  launch,
  site,
}, testInfo) => {
  test.slow();
  for (const part of ['bin', 'web']) {
    cpSync(`dist/${part}`, testInfo.outputPath(part), { recursive: true });
  }
  site.stop();
  const port = new URL(site.url).port;
  const command = spawn(process.execPath, [testInfo.outputPath('bin/serve.mjs'), '--port', port]);
  try {
    await once(command.stdout, 'data');
    let page = await launch();
    await read(page, 6);
    await expectOfflineCopy(page);
    await writeNote(page, 6, '更新之前写的');
    await expectSaved(page);
    await page.goto('/settings');
    await check(page);
    await expect(status(page)).toHaveText('已是最新版本。');
    await expectVersion(page, 2);

    const publish = ['content/publish/command.ts', testInfo.outputPath('web'), '--version', '3'];
    execFileSync(process.execPath, ['--import', 'tsx', ...publish]);
    await check(page);
    await expectVersion(page, 3);
    await openTab(page, '笔记');
    await expect(shown(page, 'note-row')).toContainText('更新之前写的');

    command.kill();
    page = await launch();
    await page.goto('/settings');
    await expectVersion(page, 3);
    expect(await stored(page)).toEqual(['v3.sqlite']);
  } finally {
    command.kill();
  }
});

test('every tab shows the new law in its place, and the changes are listed', async ({
  context,
  page,
  server,
}, testInfo) => {
  test.slow();
  await read(page, 563);
  await writeNote(page, 563, '解除权的笔记');
  await expectSaved(page);
  await read(page, 563);
  await scrollBy(page, 120);
  const { text } = await topLine(page);
  const searching = await context.newPage();
  await search(searching, '居住权');
  await expect(result(searching, 366)).not.toContainText('新标题');

  const changes = `
    UPDATE article SET text_zh = text_zh || '新增的一句。' WHERE id IN ('cc-2020:562', 'cc-2020:563');
    UPDATE article SET id = 'cc-2020:1261' WHERE id = 'cc-2020:2';
    UPDATE article SET heading = '新标题' WHERE id = 'cc-2020:366';
    UPDATE document SET type = 'repealed' WHERE id = 'lending-2020'`;
  server.publish(changedPack(testInfo.outputPath('pack.sqlite'), changes), 3);
  const settings = await context.newPage();
  await settings.goto('/settings');
  await check(settings);
  await expectVersion(settings, 3);

  await expect(result(searching, 366)).toContainText('新标题');
  await expect(article(page, 563)).toContainText('新增的一句。');
  await expect.poll(async () => (await topLine(page)).text).toBe(text);

  const link = settings.getByRole('link', { name: /更新内容/ });
  await expect(link).toContainText(/新增 1 · 修改 2 · 废止 2\s.*：1 条/);
  await link.click();
  await expect(shown(settings, 'affected-record')).toContainText('解除权的笔记');
  await expect(shown(settings, 'change-repealed-lending-2020')).toContainText('已废止');
  await expect(shown(settings, 'change-repealed-cc-2020:2')).toContainText('已无此文本');
  await shown(settings, 'change-changed-cc-2020:562').click();
  await expect(article(settings, 562)).toContainText('新增的一句。');
});

test('a note that is being typed outlasts an update, and says that its law was repealed', async ({
  context,
  page,
  server,
}, testInfo) => {
  test.slow();
  await read(page, 'lending-2020:25');
  await writeNote(page, 'lending-2020:25', '利率');
  await expectSaved(page);
  const repeal = `UPDATE document SET type = 'repealed', notice_zh = '已废止。' WHERE id = 'lending-2020'`;
  server.publish(changedPack(testInfo.outputPath('pack.sqlite'), repeal), 3);
  const settings = await context.newPage();
  await settings.goto('/settings');
  await check(settings);
  await shown(page, 'note-body').fill('利率上限');
  await expectVersion(settings, 3);

  await expect(shown(page, 'cautions')).toHaveText('已废止。');
  await expect(shown(page, 'note-body')).toHaveValue('利率上限');
  await settings.getByRole('link', { name: /更新内容/ }).click();
  await expect(shown(settings, 'affected-record')).toContainText(/已废止[^]*利率上限/);
});

test('each faulty update is refused, and nothing of it is kept', async ({ page, server }) => {
  test.slow();
  await page.goto('/settings');
  for (const [name, spoil, problem] of FAULTS) {
    await test.step(name, async () => {
      server.onManifest = server.onPack = undefined;
      server.publishSmall(1);
      await check(page);
      await expect(status(page)).toHaveText('已是最新版本。');

      server.publishSmall(3);
      spoil(server);
      await check(page);
      await expect(status(page).getByText(SAYS[problem])).toBeVisible();
      await expectVersion(page, 2);
      expect(await stored(page)).toEqual(['v2.sqlite']);
    });
  }
});

test('shows size and progress, gives up on silence, resumes after a kill, and sends no cookie', async ({
  launch,
  server,
  site,
}) => {
  let page = await launch();
  await page.context().addCookies([{ name: 'visitor', value: '1', url: site.url }]);
  await page.clock.install();
  await page.goto('/settings');
  server.publishSmall(3, PADDING);
  server.onPack = (request, response) =>
    request.headers.range || server.sendPart(request, response, 0.505);
  await check(page);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');
  await expect(status(page)).toContainText(/第 3 版：6\d\d kB \/ 1\.2 MB/);
  await expect(async () => {
    await page.clock.fastForward(15_000);
    await expect(status(page).getByText(SAYS.later)).toBeVisible({ timeout: 500 });
  }).toPass();

  server.onPack = undefined;
  page = await launch();
  await page.goto('/settings');
  await expectVersion(page, 2);
  await check(page);
  await expectVersion(page, 3);
  const half = Math.floor(server.manifest.size * 0.505);
  expect(server.packRequests.at(-1).headers.range).toBe(
    `bytes=${half}-${server.manifest.size - 1}`,
  );
  for (const { headers } of server.requests) {
    expect(Object.keys(headers).filter((name) => /cookie|referer|^if-/.test(name))).toEqual([]);
  }
});

test('Cancel stops a download, and leaves nothing behind', async ({ page, server }) => {
  server.publishSmall(3, PADDING);
  server.onPack = (request, response) => server.sendPart(request, response, 0.505);
  await page.goto('/settings');
  await check(page);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');
  await page.keyboard.press('Enter');
  await expect(status(page)).toContainText('有可用更新');
  expect(await stored(page)).toEqual(['v2.sqlite']);
});

test('a full disk leaves the old law, and says why', async ({ launch, server, site }) => {
  let page = await launch();
  await page.goto('/settings');
  await expectOfflineCopy(page);
  // It compresses to little, so the download fits where the pack does not.
  server.publishSmall(3, 'CREATE TABLE padding AS SELECT zeroblob(30000000)');
  const { usage } = await page.evaluate(() => navigator.storage.estimate());
  // Chromium remembers for a while how much room there was.
  page = await launch();
  const devtools = await page.context().newCDPSession(page);
  const origin = site.url;
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + 3e6 });
  await page.goto('/settings');
  await check(page);
  await expect(status(page)).toContainText('存储空间已满');
  await page.reload();
  await expectVersion(page, 2);
  expect(await stored(page)).toEqual(['v2.sqlite']);
});

test('looks by itself once a day, and only says that an update exists', async ({
  page,
  server,
}) => {
  server.publishSmall(3);
  for (let start = 0; start < 2; start++) {
    await page.goto('/library');
    await openTab(page, '设置, 有可用更新');
    await expect(status(page)).toContainText(/有可用更新：第 3 版（\d+ kB）/);
    await expectVersion(page, 2);
  }
  expect(server.requests.map(({ url }) => url)).toEqual(['/content/latest']);
});
