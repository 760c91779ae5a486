import { globSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { buildSite } from '../scripts/browser/site';
import { changedPack } from '../test/smallPack';
import {
  article,
  button,
  choose,
  expectOfflineCopy,
  expectSaved,
  packLines,
  read,
  selectText,
  shown,
  writeNote,
} from './support/app';
import { expect, test } from './support/test';

test('shows the first download’s progress, and recovers when it is cut off', async ({
  page,
  site,
}) => {
  const pack = readFileSync(globSync('dist/web/packs/*')[0]);
  let cutOff;
  site.intercept = (request, response) => {
    if (!request.url.startsWith('/packs/')) return false;
    response
      .writeHead(200, { 'Content-Length': pack.length })
      .write(pack.subarray(0, pack.length * 0.405));
    cutOff = () => response.destroy();
    return true;
  };
  await page.goto('/read/cc-2020:1062');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '40');
  cutOff();
  await expect(page.getByText('无法打开法库')).toBeVisible();

  site.intercept = undefined;
  await button(page, '重试').click();
  await expect(article(page, 1062)).toBeVisible();
});

for (const part of [/\.wasm$/, /sqlite\.worker/, /packs/]) {
  test(`says so if ${part.source} is answered with the fallback page`, async ({ page, site }) => {
    site.intercept = (request, response) =>
      part.test(request.url) &&
      Boolean(response.writeHead(200, { 'Content-Type': 'text/html' }).end('<html>'));
    await page.goto('/');
    await expect(page.getByText('无法打开法库')).toBeVisible();
  });
}

test('can be installed, and downloads the pack once', async ({ launch, site }) => {
  const sent = [];
  site.intercept = (request, response) => {
    if (request.url.startsWith('/packs/'))
      response.on('finish', () => sent.push(response.statusCode));
    return false;
  };
  const page = await launch();
  await page.goto('/');
  await expectOfflineCopy(page);
  const devtools = await page.context().newCDPSession(page);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  expect(sent.filter((status) => status === 200)).toHaveLength(1);
});

test('takes up a new build with a changed pack, and keeps every record and clip', async ({
  launch,
  site,
}, testInfo) => {
  const page = await launch();
  const words = packLines(6)[0].slice(11, 19);
  await read(page, 6);
  await expectOfflineCopy(page);
  await selectText(article(page, 6), words);
  await button(page, /^收藏$/).click();
  await writeNote(page, 7, '条文没了，笔记还在');
  await expectSaved(page);

  const changed = changedPack(
    testInfo.outputPath('pack.sqlite'),
    `UPDATE article SET text_zh = '新' || text_zh WHERE id = 'cc-2020:6';
     DELETE FROM article WHERE id = 'cc-2020:7'`,
  );
  const clip = testInfo.outputPath('web/audio/clip.m4a');
  mkdirSync(dirname(clip), { recursive: true });
  writeFileSync(clip, 'narrated');
  buildSite(changed, testInfo.outputPath('web'));
  expect(readFileSync(clip, 'utf8')).toBe('narrated');
  site.folder = testInfo.outputPath('web');

  await expect(async () => {
    await page.goto('/read/cc-2020:6');
    await expect(article(page, 6)).toContainText(`新${packLines(6)[0]}`, { timeout: 3000 });
  }).toPass();
  await expect(shown(page, 'highlight-excerpt')).toHaveText(words);

  await page.goto('/notes');
  await expect(shown(page, 'note-row')).toContainText(`${packLines(7)[0]}`);
  await expect(shown(page, 'note-row')).toContainText(/现行版本中已无该条文.*条文没了，笔记还在/);
  await choose(page, '收藏');
  await shown(page, 'note-row').getByRole('link').click();
  await expect(shown(page, 'highlight-currentHit')).toHaveText(words);
});
