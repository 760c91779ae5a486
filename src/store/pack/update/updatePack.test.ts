import fs from 'node:fs';
import { join } from 'node:path';
import { startSite } from '../../../../scripts/browser/site';
import { ContentServer, FAULTS, PADDING } from '../../../../test/contentServer';
import { PhoneApp } from '../../../../test/phoneApp';
import { nodeHost } from '../../db/host.node';
import { startApp, whenReady } from '../../startApp';
import { updatePack } from './updatePack';

const DAY_MS = 86_400_000;

let site, server: ContentServer, app: PhoneApp;

const update = async () => {
  await app.store.dispatch(app.require('pack/update/updatePack').updatePack());
  return app.store.getState().pack.update;
};
const onlyPack = (version) => [expect.stringMatching(`/pack-f3-v${version}-\\w+\\.sqlite$`)];
const nextPackRequest = () =>
  new Promise((resolve) => (server.onPack = (...exchange) => resolve(exchange)));

async function setUp(os) {
  // The store's cache timers would outlive the tests by minutes.
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  site = await startSite();
  app = new PhoneApp(os, site.url);
  server = new ContentServer(join(app.phone.root, 'server'), app.key);
  site.intercept = server.intercept;
  app.install(2);
  server.publishSmall(3);
  await app.start();
}

afterEach(async () => {
  site.stop();
  await app.dispose();
  jest.useRealTimers();
});

describe.each(['ios', 'android'])('an update on %s', (os) => {
  beforeEach(() => setUp(os));

  it('is read at once and after a restart, and leaves the user’s file as it was', async () => {
    const userFile = join(
      app.phone.data,
      app.phone.files().find((file) => /user.sq/.test(file)),
    );
    const before = fs.readFileSync(userFile);
    const swapped = jest.fn();
    const actionCreator = app.require('pack/packSlice').packSwapped;
    app.store.dispatch(app.require('store').listen({ actionCreator, effect: swapped }));

    expect(await update()).toEqual({ step: 'updated' });
    expect(await app.read()).toBe('version 3');
    expect(swapped).toHaveBeenCalledTimes(1);
    expect(app.packFiles()).toEqual(onlyPack(3));
    expect(fs.readFileSync(userFile)).toEqual(before);
    expect(await app.start()).toBe('version 3');
    expect(await update()).toEqual({ step: 'upToDate' });
  });

  it('outlasts a build with an older pack, and gives way to one with a newer', async () => {
    server.publishSmall(4);
    await update();
    app.install(3);
    expect(await app.start()).toBe('version 4');
    app.install(5);
    expect(await app.start()).toBe('version 5');
    expect(app.packFiles()).toEqual(onlyPack(5));
  });

  it.each(['kill', 'full disk'])('leaves a whole law after a %s at any step', async (by) => {
    const laws = new Set();
    for (let at = 0, version = 2, isCut = true; isCut; at++) {
      server.publishSmall(version + 1);
      const step = app.phone.writes.length + at;
      if (by === 'kill') {
        isCut = await app.untilKilled(step, update);
      } else {
        app.phone.fault = { at: step, by };
        const outcome = await update();
        app.phone.fault = undefined;
        isCut = outcome.step === 'failed';
        if (isCut) {
          expect(outcome.problem).toBe('storage');
          expect(app.packFiles()).toEqual(onlyPack(version));
        }
      }
      const law = await app.start();
      expect([`version ${version}`, `version ${version + 1}`]).toContain(law);
      expect(await app.services.pack.all('PRAGMA quick_check')).toEqual([{ quick_check: 'ok' }]);
      laws.add(law === `version ${version}` ? 'old' : 'new');

      await update();
      expect(await app.read()).toBe(`version ${++version}`);
      expect(app.packFiles()).toEqual(onlyPack(version));
      expect(await app.changes()).toMatchObject({ from: version - 1, to: version });
    }
    expect([...laws]).toEqual(['old', 'new']);
  });
});

describe('an update', () => {
  beforeEach(() => setUp('android'));

  it.each(FAULTS)('%s is refused, and nothing of it is kept', async (_, spoil, problem) => {
    spoil(server);
    expect(await update()).toEqual({ step: 'failed', problem });
    expect(await app.read()).toBe('version 2');
    expect(app.packFiles()).toEqual(onlyPack(2));
  });

  it.each(['url', 'sha256', 'size', 'format', 'lawAsOf'])('has its %s signed', async (field) => {
    server.alter({ [field]: server.manifest[field] + 1 });
    expect(await update()).toEqual({ step: 'failed', problem: 'invalid' });
    expect(server.packRequests).toEqual([]);
  });

  it('of a lower version is not fetched', async () => {
    server.publishSmall(1);
    expect(await update()).toEqual({ step: 'upToDate' });
    expect(server.packRequests).toEqual([]);
  });

  it('is found in a manifest saved with a byte-order mark and CRLF', async () => {
    server.writeManifest(
      `\uFEFF${JSON.stringify(server.manifest, null, 1).replace(/\n/g, '\r\n')}`,
    );
    expect(await update()).toEqual({ step: 'updated' });
  });

  it('gives up on a server that goes silent', async () => {
    const asked = nextPackRequest();
    const outcome = update();
    await asked;
    jest.advanceTimersByTime(15_000);
    expect(await outcome).toEqual({ step: 'failed', problem: 'later' });
  });

  it('resumes a cut download after a restart, and identifies nobody', async () => {
    server.publishSmall(3, PADDING);
    server.onPack = (request, response) =>
      !request.headers.range.startsWith('bytes=0-') &&
      server.sendPart(request, response, 0.5, () => response.destroy());
    expect(await update()).toEqual({ step: 'failed', problem: 'later' });

    server.onPack = undefined;
    await app.start();
    expect(await update()).toEqual({ step: 'updated' });
    const starts = server.packRequests.map(({ headers }) => parseInt(headers.range.slice(6)));
    expect(starts).toEqual([0, 524_288, 524_288, 1_048_576]);
    const sent = new Set(server.requests.flatMap(({ headers }) => Object.keys(headers)));
    expect([...sent].sort().join()).toBe(
      'accept,accept-encoding,cache-control,connection,host,range,user-agent',
    );
  });

  it('comes from a server that knows no ranges', async () => {
    server.publishSmall(3, PADDING);
    server.onPack = (_, response) => response.end(fs.readFileSync(server.packFile));
    expect(await update()).toEqual({ step: 'updated' });
  });

  it('can be cancelled, which leaves nothing behind', async () => {
    server.publishSmall(3, PADDING);
    const { cancelUpdate } = app.require('pack/update/updatePack');
    server.onPack = ({ headers }) => !headers.range.startsWith('bytes=0-') && cancelUpdate();
    expect(await update()).toEqual({ step: 'idle' });
    expect(app.packFiles()).toEqual(onlyPack(2));
  });

  it('lists what is new, changed and repealed', async () => {
    server.publishSmall(
      3,
      `UPDATE article SET id = 'cc-2020:4', number_label = '第四条' WHERE id = 'cc-2020:3';
       UPDATE article SET notice = '{"zh": "失效", "repealed": true}' WHERE id = 'cc-2020:2';
       UPDATE document SET notice_zh = '有变' WHERE id = 'cc-2020';
       UPDATE document SET type = 'repealed' WHERE id = 'lending-2020';
       INSERT INTO document (id, short_title, type) VALUES ('later-2027', '新解释', 'interpretation')`,
    );
    await update();
    const { list, articleIds } = await app.changes();
    expect(list.map(({ kind, id }) => `${kind} ${id}`).sort()).toEqual([
      'changed cc-2020',
      'changed cc-2020:1',
      'new cc-2020:4',
      'new later-2027',
      'repealed cc-2020:2',
      'repealed cc-2020:3',
      'repealed lending-2020',
    ]);
    expect(articleIds.join(' ')).toBe(
      'cc-2020:1 cc-2020:2 cc-2020:3 lending-2020:1 lending-2020:2 lending-2020:3',
    );
  });

  it('is looked for once a day, and then only offered', async () => {
    const check = async () => {
      await app.start();
      await app.store.dispatch(app.require('pack/update/dailyCheck').checkDaily());
      expect(app.store.getState().pack.offer).toEqual({ version: 3, size: server.manifest.size });
      return server.requests.length;
    };
    expect([await check(), await check()]).toEqual([1, 1]);
    server.onManifest = (_, response) => response.writeHead(503).end();
    jest.setSystemTime(Date.now() + DAY_MS);
    expect([await check(), await check()]).toEqual([2, 2]);
    jest.setSystemTime(Date.now() - 365 * DAY_MS);
    expect(await check()).toBe(3);
    expect(await app.read()).toBe('version 2');
  });

  it('works in Node too, and may be signed by any key of the build', async () => {
    const contentKeys = ['1'.repeat(64), ...app.services.host.settings.contentKeys];
    const downloads = join(app.phone.root, 'node');
    const store = startApp(
      nodeHost(app.pack(2), ':memory:', { contentUrl: site.url, contentKeys, downloads }),
    );
    await store.dispatch(whenReady());
    await store.dispatch(updatePack());
    expect(store.getState().library.catalogue.contentVersion).toBe('3');
  });
});
