/** Features that meet: updates, playback, sync, backups and the reminder, in one tab and in two. */
import { writeFileSync } from 'node:fs';
import { publishTones } from '../test/narration';
import { changedPack } from '../test/smallPack';
import { serveFolder } from '../web/serveFolder';
import {
  article,
  button,
  choose,
  download,
  expectOfflineCopy,
  expectSaved,
  importFile,
  read,
  scrollBy,
  selectText,
  shown,
  topLine,
  writeNote,
} from './support/app';
import { allowNotifications, numberOfTheDay } from './support/daily';
import {
  bar,
  installSpeech,
  lastSaid,
  listen,
  openOptions,
  said,
  skipWithoutAac,
  speakUntil,
} from './support/listening';
import {
  check,
  expectVersion,
  fillWebDav,
  openOneNoteOnBoth,
  test,
  turnOn,
} from './support/servers';
import { delayLocalStorage, newTab } from './support/tabs';
import { expect } from './support/test';

const change = (number, set) => `UPDATE article SET ${set} WHERE id = 'cc-2020:${number}';`;
const reword = (number, text) => change(number, `text_zh = '${text}', text_en = NULL`);
const remove = (number) => `DELETE FROM article WHERE id = 'cc-2020:${number}';`;
const isSpeaking = (page) => page.evaluate(() => speechSynthesis.speaking);

test.beforeEach(({ context }) => delayLocalStorage(context));

/** Installs the law with these changes from another tab, which closes as soon as it has. */
async function update(page, server, changes) {
  server.publish(changedPack(test.info().outputPath('pack.sqlite'), changes), 3);
  const tab = await newTab(page);
  await check(tab);
  await expectVersion(tab, 3);
  await tab.close();
}

test.describe('with the device’s voice', () => {
  test.beforeEach(({ context }) => context.addInitScript(installSpeech, ['zh-CN']));

  test('an update begins a changed article again, and the queue follows the new law', async ({
    page,
    server,
  }) => {
    await listen(page, 1062);
    await speakUntil(page, '生产、经营');
    await update(
      page,
      server,
      reword(1062, '改动。') + change(1063, `id = 'cc-2020:1261', text_zh = '新条文。'`),
    );
    await expect.poll(() => lastSaid(page)).toBe('第一千零六十二条。改动。');
    await expect(shown(page, 'spoken-line')).toHaveText('改动。');
    await speakUntil(page, '新条文');
  });

  test('an update leaves a removed article, and Previous steps over it', async ({
    page,
    server,
  }) => {
    await listen(page, 1062);
    await button(bar(page), '暂停').click();
    await update(page, server, remove(1062));
    await expect(bar(page)).toContainText('第1063条');
    await expect(article(page, 1063).getByTestId('spoken-line')).toBeInViewport();
    expect(await isSpeaking(page)).toBe(false);
    await button(bar(page), '播放').click();
    await expect.poll(() => lastSaid(page)).toContain('第一千零六十三条');
    await button(bar(page), '上一条').click();
    await expect.poll(() => lastSaid(page)).toContain('第一千零六十一条');
  });

  test('a law that an update repeals says so aloud and on the lock screen', async ({
    page,
    server,
  }) => {
    await listen(page, 'lending-2020:25');
    await speakUntil(page, '前款所称');
    await update(page, server, `UPDATE document SET type = 'repealed' WHERE id = 'lending-2020'`);
    await expect
      .poll(async () => (await said(page)).map(({ text }) => text).join())
      .toContain('第二十五条。已废止');
    await expect(bar(page)).toContainText('已废止');
    expect(await page.evaluate(() => navigator.mediaSession.metadata.title)).toContain('已废止');
  });

  test('only one tab speaks at a time', async ({ context, page }) => {
    await listen(page, 1061);
    await expect.poll(() => isSpeaking(page)).toBe(true);
    const other = await context.newPage();
    await listen(other, 10);
    await expect(button(bar(page), '播放')).toBeVisible();
    expect(await isSpeaking(page)).toBe(false);
    await button(bar(page), '播放').click();
    await expect(button(bar(other), '播放')).toBeVisible();
    await expect(button(bar(page), '暂停')).toBeVisible();
  });

  test.describe('and narration', () => {
    let folder;
    test.beforeEach(async ({ page, site, server }, testInfo) => {
      await skipWithoutAac(page);
      folder = testInfo.outputPath('narration');
      await publishTones(folder, '1040-1045');
      site.intercept = (request, response) => {
        if (!request.url.startsWith('/audio/')) return server.intercept(request, response);
        serveFolder(folder)(request, response);
        return true;
      };
      await listen(page, 1040);
      await openOptions(page);
    });
    async function downloadChapter(page) {
      await button(page, '下载: 本章').click();
      await expect(page.getByText('已下载', { exact: true })).toBeVisible();
    }

    test('every tab sees a download, and its deletion', async ({ page }) => {
      await choose(page, '本条');
      const settings = await newTab(page);
      await expect(shown(settings, 'audio-size')).toHaveText('0 kB');
      await downloadChapter(page);
      await button(settings, '删除已下载的音频').click();
      await expect(button(page, '下载: 本章')).toBeVisible();
    });

    test('a changed article takes its new clip or the device’s voice, never its old clip', async ({
      page,
      server,
    }, testInfo) => {
      await choose(page, '本条');
      await downloadChapter(page);
      const changes = [1040, 1041, 1042].map((number) => reword(number, '改动。')).join('');
      const pack = changedPack(testInfo.outputPath('narrated.sqlite'), changes);
      const clips = await publishTones(folder, '1040-1041', pack);
      const asked = [];
      page.on('request', (request) => asked.push(request.url()));
      await update(page, server, changes);
      await expect
        .poll(() => asked.join())
        .toMatch(new RegExp(clips.map(({ name }) => name).join('|')));
      expect(await said(page)).toEqual([]);
      await choose(page.getByRole('radiogroup', { name: '循环' }), '关');
      await expect.poll(() => lastSaid(page), { timeout: 30_000 }).toBe('第一千零四十二条。改动。');
    });
  });
});

test('a Reader stays open when an update removes the article that it was opened at', async ({
  page,
  server,
}) => {
  await read(page, 700);
  await scrollBy(page, 2000);
  const before = await topLine(page);
  await update(
    page,
    server,
    `${remove(700)} UPDATE article SET heading = '新标题' WHERE id = '${before.article}'`,
  );
  await expect(article(page, before.article)).toContainText('新标题');
  await expect.poll(async () => (await topLine(page)).text).toBe(before.text);
});

test('an update ends a selection, whose offsets could now be other words', async ({
  page,
  server,
}) => {
  await read(page, 1062);
  await selectText(article(page, 1062), '知识产权的收益');
  await expect(button(page, /^复制$/)).toBeVisible();
  await update(page, server, change(1062, `text_zh = '新增的几个字，' || text_zh`));
  await expect(article(page, 1062)).toContainText('新增的几个字');
  await expect(button(page, /^复制$/)).toBeHidden();
});

test('a tab that was open lists what another tab’s update changed', async ({ page, server }) => {
  await page.goto('/settings');
  await expectVersion(page, 2);
  await update(page, server, reword(1062, '改动。'));
  await expect(page.getByRole('link', { name: /更新内容/ })).toContainText('修改 1');
});

test('two tabs that update at once download once, and a third forgets its failure', async ({
  page,
  server,
}) => {
  await page.goto('/settings');
  server.publishSmall(3);
  server.onManifest = (_, response) => response.writeHead(503).end();
  await check(page);
  await expect(page.getByRole('alert')).toContainText('请稍后再试');
  const tabs = [await newTab(page), await newTab(page)];
  server.onManifest = undefined;
  const { promise: released, resolve: release } = Promise.withResolvers();
  server.onPack = (request, response) =>
    released.then(() => serveFolder(server.folder)(request, response));
  for (const tab of tabs) await check(tab);
  release();
  for (const tab of [page, ...tabs])
    await expect(shown(tab, 'update-status')).toHaveText('已更新至第 3 版。');
  expect(server.packRequests).toHaveLength(1);
});

test.describe('the reminder', () => {
  test.use({ timezoneId: 'Asia/Shanghai' });
  test('gives the updated words of today’s article, once for two tabs', async ({
    context,
    page,
    server,
  }) => {
    await allowNotifications(context);
    await page.clock.install({ time: '2027-01-05T07:00+08:00' });
    await page.goto('/library');
    const number = await numberOfTheDay(page);
    const other = await newTab(page);
    await shown(other, 'reminder-switch').click();
    await expect(shown(other, 'reminder-switch')).toBeChecked();
    await update(page, server, reword(number, '改动。') + change(number, `heading = '新标题'`));
    await expect(shown(page, 'daily-article')).toContainText(`第${number}条新标题`);
    await expectVersion(other, 3);
    // Nothing on the page shows that the reminder has been planned again.
    await page.waitForTimeout(3000);
    await page.clock.fastForward('01:01:00');
    const bodiesIn = (tab) => tab.evaluate(() => window.notified.map(({ body }) => body));
    await expect
      .poll(async () => [...(await bodiesIn(page)), ...(await bodiesIn(other))])
      .toEqual([expect.stringMatching(/^改动。/)]);
  });
});

test('a sync, run by either tab, leaves an open editor its text and its caret', async ({
  page,
  otherDevice,
  dav,
}) => {
  test.slow();
  const other = await otherDevice();
  await openOneNoteOnBoth(page, other, dav);
  const syncTabs = [await newTab(other, '/settings/sync'), await newTab(page, '/settings/sync')];
  const syncUntil = (device, field, text) =>
    expect(async () => {
      for (const tab of syncTabs) await button(tab, '立即同步').click();
      await expect(shown(device, field)).toHaveValue(text, { timeout: 1000 });
    }).toPass();

  await shown(page, 'note-body').press('End');
  await page.keyboard.press('ArrowLeft');
  await shown(other, 'note-tags').fill('合同');
  await syncUntil(page, 'note-tags', '合同');
  await page.keyboard.insertText('的正');
  await expect(shown(page, 'note-body')).toHaveValue('原的正文');

  await syncUntil(other, 'note-body', '原的正文');
  await shown(other, 'note-body').fill('原的正文，乙');
  await syncUntil(page, 'note-body', '原的正文，乙');
  await page.keyboard.insertText('，甲');
  await expect(shown(page, 'note-body')).toHaveValue('原的正文，乙，甲');
  await expectSaved(page);
});

test('a sync on a full disk says why it has paused, and goes on once there is room', async ({
  page,
  dav,
}) => {
  await turnOn(page, (device) => fillWebDav(device, dav));
  await page.goto('/settings/sync');
  // Chromium's IndexedDB remembers its room for a while, so a lower quota would not show.
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.makeRoom = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  const alert = page.getByRole('alert').filter({ hasText: '本机存储空间已满' });
  await button(page, '立即同步').click();
  await expect(alert).toBeVisible();
  await page.evaluate(() => void window.makeRoom());
  await button(page, '立即同步').click();
  await expect(alert).toBeHidden();
});

test('an import on a full disk changes nothing, says why, and works once there is room', async ({
  launch,
  site,
}, testInfo) => {
  const page = await launch();
  await read(page, 1);
  await writeNote(page, 1, '原有的');
  await expectSaved(page);
  await expectOfflineCopy(page);
  const settings = await newTab(page);
  const backup = JSON.parse(await download(settings, shown(settings, 'export-backup')));
  const note = backup.entries.find(({ record }) => record);
  backup.entries = Array.from({ length: 400 }, (_, at) => {
    const record = { ...note.record, id: `n${at}`, body: '长'.repeat(10_000) };
    return { ...note, key: record.id, record };
  });
  const file = testInfo.outputPath('backup.json');
  writeFileSync(file, JSON.stringify(backup));

  const { usage } = await page.evaluate(() => navigator.storage.estimate());
  const devtools = await page.context().newCDPSession(page);
  const origin = site.url;
  // Room for a note, since Chromium sets a megabyte aside for each open file, and not for the backup.
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + 7e6 });
  await importFile(settings, file);
  await expect(settings.getByRole('alert')).toContainText(/存储空间已满.*未作任何更改/);
  await shown(page, 'note-body').fill('还能写');
  await expectSaved(page);
  await page.goto('/notes');
  await expect(shown(page, 'note-row')).toHaveText([/还能写/]);

  await devtools.send('Storage.overrideQuotaForOrigin', { origin });
  await importFile(settings, file);
  await expect(settings.getByText(/^新增 400 条/)).toBeVisible();
  await expect(shown(page, 'note-row').nth(1)).toContainText('长长');
});
