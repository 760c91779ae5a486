// The specification's checks on the phones' screens. Checks 7, 9 and 10 stand with their features' tests.
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { startSite } from '../../scripts/browser/site';
import { ContentServer } from '../../test/contentServer';
import { FakeAudio } from '../../test/fakeAudio';
import { PACK, provision } from '../../test/pack';
import {
  byId,
  byLabel,
  byText,
  jumpTo,
  launch,
  openTab,
  press,
  search,
  SLOW,
} from '../../test/phoneScreens';
import { nodeHost } from '../store/db/host.node';
import { DARK } from '../theme/colors';

// React Native's test environment has no XMLHttpRequest, so requests go through Node's.
jest.mock('axios', () => jest.requireActual('../../node_modules/axios/dist/node/axios.cjs'));

let folder;
beforeEach(() => {
  // The store's cache timers would outlive the tests by minutes.
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  folder = mkdtempSync(join(tmpdir(), 'acceptance-'));
  jest.spyOn(BackHandler, 'addEventListener');
});
afterEach(() => {
  jest.restoreAllMocks();
  rmSync(folder, { recursive: true });
});

const article = (id) => byId(`article-${typeof id === 'number' ? `cc-2020:${id}` : id}`);
const firstLine = async (id) => (await provision(id)).article.textZh.split('\n')[0];
const back = () =>
  act(() => BackHandler.addEventListener.mock.calls.findLast(([, handler]) => handler()));

async function writeNote(number, body, tags) {
  await jumpTo(String(number));
  await press(within(await article(number)).findByTestId('add-note', {}, SLOW));
  await fireEvent.changeText(await byId('note-body'), body);
  await fireEvent.changeText(await byId('note-tags'), tags);
  await byText('Saved');
  await back();
  await back();
}

test('acceptance 1: with no server, the Library leads to an article’s text', async () => {
  await launch();
  for (const id of ['b1', 'b1-c1', '1']) await press(byId(`tree-cc-2020:${id}`));
  expect(await article(1)).toHaveTextContent(await firstLine('cc-2020:1'), { exact: false });
});

test('acceptance 2: a number in Chinese numerals opens its article', async () => {
  await launch();
  await jumpTo('第一千零六十二条');
  expect(await article(1062)).toHaveTextContent(await firstLine('cc-2020:1062'), { exact: false });
});

test('acceptance 3: a number out of range says so, and offers full-text search', async () => {
  await launch();
  await search('9999');
  expect(await byText('No such article')).toBeTruthy();
  expect(await byText('Search the full text instead')).toBeTruthy();
});

test('acceptance 4: a result opens at its first hit, and the arrow steps on', async () => {
  await launch();
  await search('居住权');
  await press(byId('search-result-cc-2020:367'));
  expect(await byId('highlight-currentHit')).toHaveTextContent('居住权');
  await byText(/^Hit 1\//);
  await press(byLabel('Next hit'));
  expect(await byText(/^Hit 2\//)).toBeTruthy();
});

test('acceptance 5: to an interpretation that cites an article, and back by its citation', async () => {
  await launch();
  await jumpTo('525');
  await press(within(await article(525)).findByTestId('related-interpretations', {}, SLOW));
  await press(byText(/^Referenced by/));
  await press(byId('link-contract-2023:31'));
  await press(within(await article('contract-2023:31')).getByText('民法典第五百二十五条'));
  expect(await article(525)).toHaveTextContent(await firstLine('cc-2020:525'), { exact: false });
});

test('acceptance 6: a tagged note is listed, filtered and deleted by a swipe', async () => {
  await launch();
  await writeNote(585, '违约金酌减', '合同');
  await openTab('Notes');
  await press(byText('合同 1'));
  expect(await byId('note-row')).toHaveTextContent(/违约金酌减/);
  await act(() =>
    fireGestureHandler(getByGestureTestId('swipe'), [{ translationX: 0 }, { translationX: -200 }]),
  );
  expect(await byText('No notes yet')).toBeTruthy();
});

test('acceptance 8: offline, with no clip, the device’s voice reads the article in Chinese', async () => {
  const phone = new FakeAudio();
  jest.doMock('react-native-audio-api', () => phone.audioApi());
  jest.doMock('@mhpdev/react-native-speech', () => phone.speechEngine());
  const site = await startSite(folder);
  site.intercept = (request) => Boolean(request.destroy());
  try {
    await launch(nodeHost(PACK, ':memory:', { contentUrl: site.url }));
    await jumpTo('4');
    await press(within(await article(4)).findByTestId('play', {}, SLOW));
    await waitFor(() => expect(phone.said).toHaveLength(1), SLOW);
    expect(phone.said[0]).toMatchObject({
      text: `第四条。${await firstLine('cc-2020:4')}`,
      language: 'zh-CN',
    });

    await press(within(await byId('player-bar')).findByLabelText('Pause'));
    expect(phone.speaking).toBeNull();
  } finally {
    site.stop();
  }
});

test('acceptance 11: Check for updates installs the next version, and notes remain', async () => {
  const site = await startSite();
  try {
    const { privateKey, publicKey } = generateKeyPairSync('ed25519');
    const server = new ContentServer(join(folder, 'site'), privateKey);
    site.intercept = server.intercept;
    server.publishSmall(3);
    const contentKeys = [
      publicKey.export({ type: 'spki', format: 'der' }).subarray(-32).toString('hex'),
    ];
    await launch(
      nodeHost(PACK, ':memory:', {
        contentUrl: site.url,
        contentKeys,
        downloads: join(folder, 'packs'),
      }),
    );
    await writeNote(2, '更新之前写的', '');
    await openTab('Settings');
    await press(byId('check-updates'));
    await waitFor(() => expect(screen.getByTestId('content-version')).toHaveTextContent('3'), SLOW);
    await openTab('Notes');
    expect(await byId('note-row')).toHaveTextContent(/更新之前写的/);
  } finally {
    site.stop();
  }
});

test('acceptance 12: dark theme and size 24 show in the Reader after a restart', async () => {
  const host = () => nodeHost(PACK, join(folder, 'user.sqlite'));
  await launch(host());
  await openTab('Settings');
  await press(byText('Dark'));
  for (let size = 18; size < 24; size += 2) await press(byLabel(/Larger text/));
  await screen.unmount();

  await launch(host());
  await jumpTo('1');
  const line = within(await article(1)).getByText(await firstLine('cc-2020:1'));
  expect(line.parent).toHaveStyle({ fontSize: 24, color: DARK.ink });
});
