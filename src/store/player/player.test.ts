/** The store and the phones' own adapters, with no screen, on stand-ins and a loopback server. */
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSite } from '../../../scripts/browser/site';
import { FakeAudio } from '../../../test/fakeAudio';
import { publishTones, TONE } from '../../../test/narration';
import { openPack, PACK } from '../../../test/pack';
import { changedPack } from '../../../test/smallPack';
import { nodeHost } from '../db/host.node';
import { spokenForm } from '../law/spoken';
import { readDocumentText } from '../library/documentText';
import { packName } from '../pack/names';
import { player } from './playerSlice';
import { readListQueue } from './queue';

let phone, store, host, site, folder, app;

async function launch(os = 'android') {
  jest.resetModules();
  jest.doMock('react-native-audio-api', () => phone.audioApi());
  jest.doMock('@mhpdev/react-native-speech', () => phone.speechEngine());
  jest.doMock('react-native', () => ({
    Platform: { OS: os },
    AppState: { addEventListener: () => undefined },
    DeviceEventEmitter: { addListener: (name, listener) => phone.events.on(name, listener) },
  }));
  app = [
    '../startApp',
    './commands',
    './clips/clipsApi',
    '../settings/preferences',
    '../pack/installedPack',
  ].reduce((all, name) => ({ ...all, ...jest.requireActual(name) }), {});
  host = nodeHost(PACK, ':memory:', { contentUrl: site.url, downloads: join(folder, 'phone') });
  store = app.startApp(host);
  await store.dispatch(app.whenReady());
  await prefer({ readingLanguage: 'zh' });
}

beforeEach(async () => {
  folder = fs.mkdtempSync(join(tmpdir(), 'player-'));
  site = await startSite(folder);
  phone = new FakeAudio();
  await launch();
});
afterEach(() => {
  store.dispatch(player.closed());
  site.stop();
  fs.rmSync(folder, { recursive: true });
  jest.restoreAllMocks();
});

const prefer = (changes) => store.dispatch(app.changePreferences(changes));
const state = () => store.getState().player;
const texts = () => phone.said.map(({ text }) => text);
const reading = () => state().spoken.articleId;

async function play(id) {
  const articleId = typeof id === 'number' ? `cc-2020:${id}` : id;
  const text = await readDocumentText(await openPack(), articleId.split(':')[0]);
  await store.dispatch(app.playFrom(text, articleId));
}

async function until(isDone, step = () => undefined) {
  for (const began = performance.now(); !isDone();) {
    if (performance.now() - began > 15_000 || (state().problem && !isDone()))
      throw new Error(`Never came true (${state().problem}): ${isDone}`);
    step();
    await new Promise((resolve) => setImmediate(resolve));
  }
}
const speaking = () =>
  until(
    () => phone.speaking,
    () => phone.busyUntil > phone.now && phone.pass(0.05),
  );
const speakUntil = (isDone) => until(isDone, () => phone.speaking && phone.finishSpeaking());

describe("the device's voice", () => {
  it('goes on to the next article in an offline voice, and moves Continue reading', async () => {
    await play(1060);
    await speakUntil(() => texts().at(-1)?.startsWith('第一千零六十一条'));
    expect(phone.said[0]).toMatchObject({ voice: 'cmn-cn-x-ccc-local', rate: 1, ducking: false });
    expect(store.getState().library.position.articleId).toBe('cc-2020:1061');
    expect(phone.notification).toMatchObject({
      title: expect.stringMatching(/1061|六十一/),
      state: 'playing',
    });
    expect([...phone.buttons]).toEqual(['play', 'pause', 'nextTrack', 'previousTrack']);
    expect(state()).toMatchObject({ voice: 'device', problem: null, failedClips: [] });
  });

  it("reads each paragraph in both languages, at iOS's own rate", async () => {
    await launch('ios');
    await prefer({ listeningLanguage: 'both' });
    await play(1060);
    await speakUntil(() => texts().at(-1)?.startsWith('第一千零六十一条'));
    const languages = phone.said.map(({ language }) => language.slice(0, 2)).join(' ');
    expect(languages).toMatch(/^(zh )+(en )+(zh )+(en )+zh$/);
    expect(phone.said[0].rate).toBe(0.5);
  });

  it.each([
    ['the lock screen', 'playbackNotificationPause', {}],
    ['a call', 'interruption', { type: 'began' }],
    ['unplugging on iOS', 'routeChange', { reason: 'OldDeviceUnavailable' }],
    ['unplugging on Android', 'audioBecomingNoisy', undefined],
  ])('pauses for %s, and takes up the same words', async (_, event, body) => {
    await play(1062);
    await speakUntil(() => phone.said.length === 2);
    phone.events.emit(event, body);
    await until(() => phone.notification.state === 'paused' && !phone.isRunning);
    expect([state().isPlaying, phone.speaking]).toEqual([false, null]);

    phone.events.emit('interruption', { type: 'ended', shouldResume: true });
    expect(state().isPlaying).toBe(event === 'interruption');
    phone.events.emit('playbackNotificationPlay');
    await speaking();
    expect(texts()[2]).toBe(texts()[1]);
  });

  it.each([
    ['falls silent', () => (phone.speaking = null)],
    ['claims to speak for ever', () => undefined],
  ])(
    'reads the longest section whole when the engine never reports an end and %s',
    async (_, act) => {
      const [{ id, text }] = await (
        await openPack()
      )
        .all(`SELECT id, text_zh AS text FROM article WHERE number IS NULL AND length(text_zh) >= 3000
           ORDER BY length(text_zh) LIMIT 1`);
      await play(id);
      await speaking();
      await until(
        () => reading() !== id || !state().isPlaying,
        () => (act(), phone.pass(2)),
      );
      expect(state().problem).toBeNull();
      expect(texts().join('')).toContain(
        text
          .split('\n')
          .map((line) => spokenForm('zh', line))
          .join(''),
      );
    },
  );

  it('stops and says so, skipping nothing, when the engine speaks nothing', async () => {
    phone.isDeaf = true;
    await play(1061);
    await until(
      () => state().problem,
      () => phone.pass(1),
    );
    expect([state().problem, reading()]).toEqual(['speechFailed', 'cc-2020:1061']);
  });

  it('never gives Chinese to an English or Cantonese voice', async () => {
    phone.voices = [phone.voices[0], { identifier: 'sinji', language: 'zh-HK' }];
    await play(1061);
    await until(() => state().problem);
    expect([state().problem, state().isPlaying, phone.said]).toEqual(['noVoice.zh', false, []]);
  });
});

describe('the queue', () => {
  const afterOne = async () => {
    const { turn } = state();
    await speakUntil(() => state().turn > turn);
    return [reading(), state().isPlaying];
  };

  it.each([
    ['repeats an article', 1045, player.repeatChosen('article'), [1045, true]],
    ['repeats a chapter', 1045, player.repeatChosen('chapter'), [1040, true]],
    ['sleeps after a chapter', 1045, player.sleepChosen({ sleep: 'chapter' }), [1046, false]],
    ['stays awake within it', 1044, player.sleepChosen({ sleep: 'chapter' }), [1045, true]],
    ['stops at the end', 1260, player.stepped(1), [1260, false]],
  ])('%s', async (_, from, action, [next, isPlaying]) => {
    await play(from);
    store.dispatch(action);
    expect(await afterOne()).toEqual([`cc-2020:${next}`, isPlaying]);
  });

  it('sleeps between paragraphs once the time is up, and can go on', async () => {
    await play(1062);
    await speaking();
    store.dispatch(player.sleepChosen({ sleep: '15', now: Date.now() - 15 * 60_000 }));
    await speakUntil(() => !state().isPlaying);
    expect([phone.said.length, state().sleep]).toEqual([1, 'off']);
    await store.dispatch(app.resume());
    await speaking();
    expect(texts()[1]).toMatch(/^一，/);
  });

  describe('after an update', () => {
    async function update(changes) {
      const { queue } = state();
      fs.mkdirSync(join(folder, 'phone'));
      changedPack(
        join(folder, 'phone', packName({ version: 99, sha256: 'a'.repeat(64) })),
        `UPDATE meta SET value = '99' WHERE key = 'content_version'; ${changes}`,
      );
      await store.dispatch(app.swapPack());
      await until(() => state().queue !== queue);
    }

    it('keeps its place in an article that is the same', async () => {
      await play(1062);
      await speakUntil(() => texts().at(-1)?.startsWith('二，'));
      await update(`DELETE FROM article WHERE id = 'cc-2020:1'`);
      await speaking();
      expect(texts().at(-1)).toMatch(/^二，/);
      expect(await afterOne()).toEqual(['cc-2020:1063', true]);
    });

    it('is still the same list, less what has gone', async () => {
      const ids = ['cc-2020:10', 'lending-2020:1', 'cc-2020:5'];
      await play(10);
      store.dispatch(
        player.queued({ queue: await readListQueue(await openPack(), ids), index: 0 }),
      );
      await update(`DELETE FROM article WHERE id = 'lending-2020:1'`);
      expect(state().queue.map(({ id }) => id)).toEqual(['cc-2020:10', 'cc-2020:5']);
    });

    it('closes if the whole text has gone', async () => {
      await play('lending-2020:25');
      await speaking();
      await update(`DELETE FROM article WHERE document_id = 'lending-2020'`);
      await until(() => !phone.notification && !phone.speaking);
      expect(state().queue).toEqual([]);
    });
  });

  it('gives back the audio and the lock screen when it closes', async () => {
    await play(1062);
    await speaking();
    phone.events.emit('playbackNotificationDismissed');
    await until(() => !phone.notification && !phone.hasFocus && !phone.speaking);
    expect(phone.nodes.size).toBe(0);
  });
});

describe('clips', () => {
  let clips;
  const stretch = { articleIds: ['cc-2020:1040', 'cc-2020:1041'], language: 'zh' };
  const download = () => store.dispatch(app.startDownload('chapter', stretch));
  beforeEach(async () => {
    clips = await publishTones(folder, '1040-1041');
  });

  it('stream, keep their place through a change of speed, and give way to speech', async () => {
    await play(1040);
    await until(() => phone.clips.length);
    phone.pass(0.5);
    await prefer({ speed: 2 });
    await until(() => phone.clips.length === 2);
    expect(phone.clips[1]).toEqual({ from: 0.5, speed: 2, pitchCorrection: true });
    await until(
      () => phone.speaking,
      () => [...phone.nodes].some((node) => node.buffer) && phone.pass(1),
    );
    expect([phone.clips.length, reading()]).toEqual([clips.length + 1, 'cc-2020:1042']);
  });

  it.each([
    ['is missing', (response) => response.writeHead(404).end()],
    ['is no audio', (response) => response.end('<html>')],
    ['never comes', () => phone.pass(3)],
  ])('fall back to speech if one %s, until Retry', async (_, answer) => {
    site.intercept = (request, response) => request.url.endsWith('m4a') && (answer(response), true);
    await play(1040);
    await speaking();
    expect(state().failedClips).toEqual([clips[0].name]);
    site.intercept = undefined;
    store.dispatch(player.clipsRetried());
    await until(() => state().voice === 'narration');
    expect(phone.speaking).toBeNull();
  });

  it('play with no server once downloaded, and a damaged one is dropped', async () => {
    await download();
    expect(await host.clips.totalSize()).toBe(clips.length * TONE.length);
    await host.clips.write(clips[1].name, new Uint8Array(100));
    site.stop();
    await play(1040);
    await until(() => phone.clips.length);
    phone.pass(2);
    await speaking();
    expect(await host.clips.list()).toHaveLength(clips.length - 1);
    await store.dispatch(app.deleteClips());
    expect(await host.clips.totalSize()).toBe(0);
  });

  it('are not kept if cut short, and a full disk is named', async () => {
    fs.truncateSync(clips[0].file, 100);
    await download();
    expect(state()).toMatchObject({
      download: { problem: 'server' },
      failedClips: [clips[0].name],
    });
    expect(await host.clips.list()).toHaveLength(clips.length - 1);

    fs.writeFileSync(clips[0].file, TONE);
    jest.spyOn(host.clips, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
    store.dispatch(player.clipsRetried());
    await download();
    expect(state()).toMatchObject({ download: { problem: 'storage' }, failedClips: [] });
    await download();
    expect(state().download).toBeNull();
  });
});
