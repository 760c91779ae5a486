import { article, openTab, read, result, shown } from './support/app';
import { installSpeech, openOptions } from './support/listening';
import { expect, test } from './support/test';

const WIDE_DEVICES = [
  [
    'a large phone on its side',
    { width: 932, height: 430 },
    { top: 0, left: 59, right: 59, bottom: 21 },
  ],
  ['a tablet', { width: 1180, height: 820 }, { top: 24, left: 0, right: 0, bottom: 20 }],
];

/** The words and icons that show under an inset. */
function wordsUnder({ top, left, right, bottom }) {
  const found = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement: words, textContent } = walker.currentNode;
    if (!textContent.trim() || words.closest('[inert]') || !words.checkVisibility()) continue;
    const boxes = [words.getBoundingClientRect()];
    for (let frame = words.parentElement; frame; frame = frame.parentElement) {
      if (getComputedStyle(frame).overflow !== 'visible') boxes.push(frame.getBoundingClientRect());
    }
    const [x, y] = ['left', 'top'].map((side) => Math.max(...boxes.map((box) => box[side])));
    const [endX, endY] = ['right', 'bottom'].map((side) =>
      Math.min(...boxes.map((box) => box[side])),
    );
    const margins = [x - left, y - top, innerWidth - right - endX, innerHeight - bottom - endY];
    if (x < endX && y < endY && Math.min(...margins) < -1) found.push(textContent);
  }
  return found;
}

for (const [device, viewport, insets] of WIDE_DEVICES) {
  test(`on ${device}, everything clears the notch and the home bar, and no inset counts twice`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    // With no Chinese voice, the player shows a banner.
    await page.addInitScript(installSpeech, ['en-US']);
    const expectClear = async (subject) => {
      await expect(subject).toBeVisible();
      await expect.poll(() => page.evaluate(wordsUnder, insets)).toEqual([]);
    };

    await page.goto('/search?q=居住权');
    await expectClear(result(page, 366));
    await expect(shown(page, 'screen')).toHaveCSS('padding-left', '0px');
    await openTab(page, '法库');
    await expectClear(shown(page, 'tree-cc-2020'));
    await openTab(page, '设置');
    await expectClear(page.getByRole('radio', { name: '深色' }));

    await page.addInitScript(() => {
      navigator.serviceWorker.register = () => Promise.reject(new TypeError('Cut off.'));
    });
    await read(page, 585);
    const banner = page.getByRole('alert').filter({ hasText: '离线使用' });
    await expectClear(banner);
    const [size, foot] = [
      await page.getByRole('group', { name: '字号' }).boundingBox(),
      await banner.boundingBox(),
    ];
    expect(foot.y - size.y - size.height).toBeLessThan(insets.bottom);
    await banner.getByRole('button', { name: '关闭' }).click();

    await shown(page, 'toggle-contents').click();
    await expectClear(shown(page, 'contents'));
    await article(page, 585).getByTestId('related-interpretations').click();
    await expectClear(shown(page, /^link-/).first());
    await article(page, 585).getByTestId('play').click();
    await expectClear(page.getByRole('alert').filter({ hasText: '没有中文语音' }));
    await openOptions(page);
    await expectClear(page.getByRole('dialog'));
  });
}
