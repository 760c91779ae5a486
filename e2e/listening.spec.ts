import type { Page } from '@playwright/test';
import fs from 'node:fs';
import { publishTones, TONE } from '../test/narration';
import { serveFolder } from '../web/serveFolder';
import {
  article,
  button,
  choose,
  expectOfflineCopy,
  openTab,
  packLines,
  read,
  scrollBy,
  shown,
} from './support/app';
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
import { expect, test } from './support/test';

const sessionState = (page: Page) => page.evaluate(() => navigator.mediaSession.playbackState);

test.describe('with the device’s voice', () => {
  test.beforeEach(({ context }) => context.addInitScript(installSpeech, ['en-US', 'zh-CN']));

  test.describe('offline', () => {
    test.use({ serviceWorkers: 'allow' });
    test('check 8: with no clip, it reads the article in Chinese', async ({ page, context }) => {
      await page.goto('/library');
      await expectOfflineCopy(page);
      await context.setOffline(true);
      await listen(page, 1061);
      await expect
        .poll(() => said(page))
        .toEqual([{ text: `第一千零六十一条。${packLines(1061)[0]}`, lang: 'zh-CN', rate: 1 }]);
      await expect(bar(page)).toContainText('设备语音');
      await expect(page.getByRole('alert')).toHaveCount(0);
    });
  });

  test('the Reader follows the voice until the user scrolls away', async ({ page }) => {
    await listen(page, 1061);
    await speakUntil(page, '第一千零六十五条');
    await expect(article(page, 1065).getByTestId('spoken-line')).toBeInViewport({ ratio: 1 });
    await page.waitForURL(/106[345]/);

    await scrollBy(page, 4000);
    await speakUntil(page, '第一千零六十七条');
    await expect(shown(page, 'spoken-line')).not.toBeInViewport();
    await shown(page, 'player-title').click();
    await expect(article(page, 1067).getByTestId('spoken-line')).toBeInViewport();
  });

  test('it goes on across screens, and moves Continue reading', async ({ page }) => {
    await listen(page, 1061);
    await button(page, '返回').click();
    await expect(shown(page, 'continue-reading')).toContainText('1061');
    await speakUntil(page, '第一千零六十三条。');
    await expect(shown(page, 'continue-reading')).toContainText('1063');
    await shown(page, 'player-title').click();
    await expect(article(page, 1063).getByTestId('spoken-line')).toBeInViewport();
  });

  test('the bar and the system’s controls agree', async ({ page }) => {
    await listen(page, 1061);
    await expect.poll(() => sessionState(page)).toBe('playing');
    await page.evaluate(() => window.actions.nexttrack());
    await expect(bar(page)).toContainText('第1062条');
    expect(await page.evaluate(() => navigator.mediaSession.metadata.title)).toContain('六十二');
    await page.evaluate(() => window.actions.pause());
    await button(bar(page), '播放').click();

    // What a browser does when headphones are unplugged.
    await page.waitForFunction(() => speechSynthesis.speaking && !window.element.paused);
    await page.evaluate(() => window.element.pause());
    await expect(button(bar(page), '播放')).toBeVisible();
    expect(await sessionState(page)).toBe('paused');
    expect(await page.evaluate(() => speechSynthesis.speaking)).toBe(false);
  });

  test('speed and language change at once, and are remembered', async ({ page }) => {
    await listen(page, 1061);
    await button(bar(page), /语速/).click();
    await button(bar(page), /朗读语言/).click();
    await expect
      .poll(async () => (await said(page)).at(-1))
      .toEqual({ text: expect.stringMatching(/^Article 1061\. /), lang: 'en-US', rate: 1.25 });

    await listen(page, 'general-2022:1');
    await expect.poll(() => said(page)).toMatchObject([{ lang: 'zh-CN', rate: 1.25 }]);
    await button(bar(page), /朗读语言/).click();
    await expect(page.getByRole('status')).toContainText('没有英文译文');
  });

  test('favourites play as a list', async ({ page }) => {
    for (const id of [10, 1061]) {
      await read(page, id);
      await article(page, id).getByTestId('favourite').click();
      await expect(button(article(page, id), /取消收藏/)).toBeVisible();
    }
    await page.goto('/notes');
    await choose(page, '收藏');
    await shown(page, 'play-list').click();
    await speakUntil(page, '第十条');
    expect(await said(page)).toHaveLength(2);
  });

  test('with no narration, the options offer no download and show no error', async ({ page }) => {
    await listen(page, 1061);
    await expect(bar(page)).toContainText('设备语音');
    await openOptions(page);
    await expect(page.getByText('暂无音频，由设备朗读')).toHaveCount(2);
    await button(page, '结束朗读').click();
    await expect(bar(page)).toHaveCount(0);
    expect(await page.evaluate(() => speechSynthesis.speaking)).toBe(false);
  });

  test.describe('and narration', () => {
    let clips, requests, answer;
    test.beforeEach(async ({ page, site }, testInfo) => {
      await skipWithoutAac(page);
      const folder = testInfo.outputPath('server');
      // The first chapter of Book Five.
      clips = await publishTones(folder, '1040-1045');
      requests = [];
      answer = undefined;
      site.intercept = (request, response) => {
        if (!request.url.startsWith('/audio/')) return false;
        const isClip = request.url.endsWith('.m4a');
        if (isClip) requests.push(request);
        if (!(isClip && answer?.(request, response))) serveFolder(folder)(request, response);
        return true;
      };
    });

    test('clips stream with ranges, and the device takes over where they end', async ({ page }) => {
      await listen(page, 1044);
      await expect(bar(page)).toContainText('AI 合成语音');
      expect(requests[0].headers.range).toMatch(/^bytes=0-/);
      await page.waitForFunction(() => window.element.currentTime > 0.2);
      await button(bar(page), /语速/).click();
      await page.waitForFunction(() => window.element.playbackRate === 1.25);
      await expect.poll(() => lastSaid(page), { timeout: 40_000 }).toContain('第一千零四十六条');
      expect(await said(page)).toHaveLength(1);
      await expect(button(page, '重试')).toHaveCount(0);
    });

    for (const [fault, act] of Object.entries({
      'is missing': (response) => response.writeHead(404).end(),
      'is no audio': (response) => response.end('<html>'),
      'never comes': () => undefined,
    })) {
      test(`a clip that ${fault} falls back to speech, and Retry plays it`, async ({ page }) => {
        answer = (_, response) => (act(response), true);
        await listen(page, 1040);
        await expect.poll(() => lastSaid(page)).toContain('第一千零四十条');
        answer = undefined;
        await button(page, '重试').click();
        await expect(bar(page)).toContainText('AI 合成语音');
        await expect(button(page, '重试')).toHaveCount(0);
      });
    }

    test('a chapter downloads, plays with no server, and is deleted', async ({ page, site }) => {
      const size = `${Math.ceil((clips.length * TONE.length) / 1000)} kB`;
      await listen(page, 1040);
      await button(bar(page), '暂停').click();
      await openOptions(page);
      await expect(page.getByText(size, { exact: true })).toBeVisible();

      answer = (request) => request.url.includes(clips[5].name);
      await button(page, '下载: 本章').click();
      await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^9/);
      await button(page, '取消: 本章').click();
      answer = undefined;
      fs.rmSync(clips[5].file);
      await button(page, '下载: 本章').click();
      await expect(page.getByText('下载未完成')).toBeVisible();
      fs.writeFileSync(clips[5].file, TONE);
      requests = [];
      await button(page, '重试: 本章').click();
      await expect(page.getByText('已下载', { exact: true })).toBeVisible();
      expect(requests).toHaveLength(1);

      site.intercept = (request, response) =>
        request.url.startsWith('/audio/') && response.destroy();
      await listen(page, 1041);
      await expect(bar(page)).toContainText('AI 合成语音');
      await button(page, '返回').click();
      await openTab(page, /设置/);
      await expect(shown(page, 'audio-size')).toHaveText(size);
      await button(page, '删除已下载的音频').click();
      await expect(shown(page, 'audio-size')).toHaveText('0 kB');
    });
  });
});

test('with no Chinese voice, it says how to get one and speaks nothing', async ({ page }) => {
  await page.addInitScript(installSpeech, ['en-US', 'zh-HK']);
  await listen(page, 1061);
  await expect(page.getByRole('alert')).toContainText('没有中文语音。请在系统');
  await expect(button(bar(page), '播放')).toBeVisible();
  expect(await said(page)).toEqual([]);
});
