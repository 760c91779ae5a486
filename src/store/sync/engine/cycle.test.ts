import { readdirSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { startRclone } from '../../../../scripts/remotes/rclone';
import { metered, serve } from '../../../../scripts/remotes/server';
import { CLOUDS, Device, iCloud, webDavCloud } from '../../../../test/syncDevice';
import { purgeTombstones } from '../../notes/tombstones';
import { readPreferences, valuesOf, writePreferences } from '../../settings/storedPreferences';
import { FRESH_PACE, paceAfter, waitBefore } from '../pace';
import { sender } from '../remotes/http';
import { countWaiting } from './ledger';

const DAY = 24 * 60 * 60 * 1000;
const start = Date.now();
const at = (days) => jest.spyOn(Date, 'now').mockReturnValue(start + days * DAY);
afterEach(() => jest.restoreAllMocks());

let cloud, a, b;
const join = async (made) => {
  cloud = made;
  [a, b] = [await Device.on(cloud), await Device.on(cloud)];
};
const syncAll = async () => {
  for (const device of [a, b, a, b]) await device.sync();
};
const addMany = async (device, count) => {
  for (let index = 0; index < count; index++)
    await device.add({ body: `${index}${'笔记'.repeat(100)}` });
};

describe.each(CLOUDS)('through %s', (_, makeCloud) => {
  let id;
  beforeEach(async () => {
    await join(makeCloud());
    id = await a.add({ body: '原文' });
    await syncAll();
  });

  test('of two unseen edits the later wins, and the other is kept once as a marked copy', async () => {
    at(1);
    await a.edit(id, { body: '甲' });
    at(2);
    await b.edit(id, { body: '乙' });
    await syncAll();
    expect(await a.records()).toMatchObject([
      { id, body: '乙', copy_of: null },
      { body: '甲', copy_of: id },
    ]);
    expect(await b.records()).toEqual(await a.records());
  });

  test('an edit beats a later delete that had not seen it', async () => {
    await a.edit(id, { body: '改' });
    at(1);
    await b.remove(id);
    await syncAll();
    expect([await a.bodies(), await b.bodies()]).toEqual([['改'], ['改']]);
  });

  test('the tags of a favourite unite', async () => {
    await a.add({ tags: ['甲', 'Lease'] }, 'favourite');
    at(1);
    await b.add({ tags: ['乙', 'lease'] }, 'favourite');
    await syncAll();
    const favourites = (await a.records()).filter(({ kind }) => kind === 'favourite');
    expect(favourites.map(({ tags }) => JSON.parse(tags))).toEqual([['乙', 'lease', '甲']]);
  });

  test('the theme and the place sync, and the font size does not', async () => {
    const position = { articleId: 'cc-2020:9', lang: 'en', offset: 4 };
    await a.db.transaction((sql) =>
      writePreferences(sql, { theme: 'dark', fontSize: 24, position }),
    );
    await syncAll();
    expect(valuesOf(await readPreferences(b.db))).toEqual({ theme: 'dark', position });
  });

  test('an edit made after one from a clock a year ahead wins', async () => {
    at(365);
    await a.edit(id, { body: '超前' });
    await syncAll();
    at(0);
    await b.edit(id, { body: '后来' });
    await syncAll();
    expect(await a.bodies()).toEqual(['后来']);
  });

  test('after 60 days away a deleted note stays gone, its words with it, and an unsent one arrives', async () => {
    const [secret] = [await a.add({ body: '机密' }), await a.add({ body: '同批' })];
    await syncAll();
    await b.add({ body: '未发送' });
    await a.remove(secret);
    at(40);
    await purgeTombstones(a.db);
    expect(await a.db.all('SELECT 1 FROM record WHERE id = ?', [secret])).toHaveLength(1);
    await a.sync();
    at(71);
    await purgeTombstones(a.db);
    await a.sync();
    expect(await a.db.all('SELECT 1 FROM record WHERE id = ?', [secret])).toEqual([]);
    expect(cloud.stored()).not.toContain('机密');
    at(100);
    await syncAll();
    expect([await a.bodies(), await b.bodies()]).toEqual(Array(2).fill(['原文', '同批', '未发送']));
  });

  test('an emptied remote deletes nothing, and is filled again', async () => {
    cloud.empty();
    await b.sync();
    const fresh = await Device.on(cloud);
    await fresh.sync();
    await a.sync();
    expect([await a.bodies(), await b.bodies(), await fresh.bodies()]).toEqual(
      Array(3).fill(['原文']),
    );
  });

  test('an idle cycle writes nothing, and one edit among 450 notes sends under 2 kB', async () => {
    await addMany(a, 450);
    await syncAll();
    expect(await b.records()).toHaveLength(451);
    const changes = () => b.db.all('SELECT total_changes()');
    const before = await changes();
    await b.sync();
    expect(await changes()).toEqual(before);

    await a.edit(id, { body: '改' });
    expect(await countWaiting(a.db)).toBe(1);
    const send = metered(cloud.server.send);
    await a.sync(send);
    expect([send.traffic.sent < 2_000, await countWaiting(a.db)]).toEqual([true, 0]);
  });
});

describe('iCloud', () => {
  beforeEach(() => join(iCloud()));

  test('sends nothing to another account', async () => {
    await a.add({ body: '甲的' });
    a.token = cloud.server.signIn('second');
    await expect(a.sync()).rejects.toMatchObject({ problem: 'otherAccount' });
    expect(cloud.server.zones.size).toBe(0);
  });

  test.each([
    [{ account: null }, { problem: 'signedOut' }],
    [{ throttle: 90 }, { problem: 'throttled', retryAfterMs: 90_000 }],
    [{ recordError: 'QUOTA_EXCEEDED' }, { problem: 'full' }],
  ])('%j pauses, and the note waits', async (state, error) => {
    await a.add({ body: '等待' });
    Object.assign(cloud.server, state);
    await expect(a.sync()).rejects.toMatchObject(error);
    expect([await a.bodies(), await countWaiting(a.db)]).toEqual([['等待'], 1]);
  });

  test('a conflict between fetching and saving is fetched again and merged', async () => {
    const id = await a.add({ body: '原文' });
    await syncAll();
    await a.edit(id, { body: '甲' });
    await b.edit(id, { body: '乙' });
    await a.sync(async (url, request) => {
      if (url.includes('records/modify')) await b.sync();
      return cloud.server.send(url, request);
    });
    expect([await a.bodies(), await countWaiting(a.db)]).toEqual([['乙', '甲'], 0]);
  });

  test('a record from a newer release is reported and never overwritten', async () => {
    const id = await a.add({ body: '原文' });
    await syncAll();
    await a.edit(id, { body: '新版' });
    await a.sync();
    cloud.server.zones.get('first').records.get(id).fields.format.value = 2;
    await b.edit(id, { body: '旧版' });
    expect([await b.sync(), await b.sync(), await countWaiting(b.db)]).toEqual([1, 1, 1]);
    expect(cloud.stored()).toContain('新版');
  });

  test('a record removed from outside is sent again', async () => {
    const id = await a.add({ body: '原文' });
    await syncAll();
    cloud.server.removeRecord('first', id);
    await b.sync();
    expect([await b.bodies(), cloud.stored().includes('原文')]).toEqual([['原文'], true]);
  });
});

describe('WebDAV', () => {
  test('two devices, with 5,000 notes and an hour of typing, stay under 600 requests in 30 minutes', async () => {
    await join(webDavCloud());
    await addMany(a, 5_000);
    const id = await a.add({ body: '' });
    const times = [];
    const paces = new Map([
      [a, FRESH_PACE],
      [b, FRESH_PACE],
    ]);
    for (let second = 0; second < 3_600; second += 2) {
      const now = start + second * 1000;
      for (const [device, pace] of paces) {
        if (waitBefore(pace, device === a ? 'soon' : 'idle', now)) continue;
        if (device === a) await a.edit(id, { body: String(second) });
        await device.sync((...request) => (times.push(second), cloud.server.send(...request)));
        paces.set(device, paceAfter(pace, { unreadable: 0 }, now));
      }
    }
    expect(await b.records()).toHaveLength(5_001);
    const busiest = Math.max(
      ...times.map((from) => times.filter((time) => time >= from && time < from + 1_800).length),
    );
    expect(busiest).toBeLessThan(500);
  });

  test('small files are merged, so that the folder can always be listed', async () => {
    await join(webDavCloud());
    for (let count = 0; count < 100; count++) {
      await a.add({ body: String(count) });
      await a.sync();
    }
    await b.sync();
    expect([cloud.server.files.size <= 16, (await b.records()).length]).toEqual([true, 100]);
  });

  test.each([
    [401, 'refused'],
    [503, 'throttled'],
    [507, 'full'],
    [200, 'notWebDav'],
  ])('a reply of %i with a web page is "%s", and is no empty folder', async (status, problem) => {
    await join(webDavCloud());
    await a.add({ body: '已发' });
    await a.sync();
    const reply = { status, text: '<html></html>', headers: new Headers({ 'retry-after': '120' }) };
    await expect(a.sync(async () => reply)).rejects.toMatchObject({ problem });
    expect(await countWaiting(a.db)).toBe(0);
  });

  test('a redirect is not followed', async () => {
    const elsewhere = metered(webDavCloud().server.send);
    const target = await serve(elsewhere);
    const moved = await serve(async () => ({
      status: 307,
      text: '',
      headers: new Headers({ location: target.url }),
    }));
    await join(webDavCloud({ send: sender() }, { url: `${moved.url}/`, user: 'u', password: 'p' }));
    await expect(a.sync()).rejects.toMatchObject({ problem: 'redirected' });
    expect(elsewhere.traffic.requests).toBe(0);
    [target, moved].forEach(({ stop }) => stop());
  });

  test('on rclone, a file that is cut is reported, deletes nothing, and is mended by its writer', async () => {
    const rclone = await startRclone();
    try {
      await join(webDavCloud({ send: sender() }, rclone));
      await a.add({ body: '𠮷 <b>&amp;' });
      await a.sync();
      const folder = path.join(rclone.folder, 'civil-code-reference');
      truncateSync(path.join(folder, readdirSync(folder)[0]), 40);
      expect([await b.sync(), await b.bodies()]).toEqual([1, []]);
      await a.sync();
      expect([await b.sync(), await b.bodies(), await a.bodies()]).toEqual([
        0,
        ['𠮷 <b>&amp;'],
        ['𠮷 <b>&amp;'],
      ]);
    } finally {
      rclone.stop();
    }
  });
});
