import { seededRandom } from '../../../../bench/random';
import { CLOUDS, Device } from '../../../../test/syncDevice';
import { purgeTombstones } from '../../notes/tombstones';
import { readPreferences, valuesOf, writePreferences } from '../../settings/storedPreferences';
import { importEntries, readBackup, writeBackup } from '../backup/backupFile';
import { SyncError } from '../remotes/remote';

// SYNC_SEEDS=10000 makes the long run.
const SEEDS = Number(process.env.SYNC_SEEDS ?? 40);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const STEPS = 70;
const DAY = 24 * 60 * 60 * 1000;
const realNow = Date.now;
afterEach(() => (Date.now = realNow));

class Killed extends Error {}

/** Three to five devices write, delete and sync through a remote while everything goes wrong. */
async function simulate(cloud, seed) {
  const random = seededRandom(seed);
  const pick = (things) => things[random(things.length)];
  let time = 1_800_000_000_000;
  cloud.server.pageSize = 1 + random(6);
  // Ids decide ties and the order of sending, so they too come from the seed.
  const newId = () => Array.from({ length: 16 }, () => random(16).toString(16)).join('');
  const devices = [];
  for (let count = 3 + random(3); count; count--) devices.push(await Device.on(cloud, newId()));
  const skews = devices.map(() => pick([0, 0, 5_000, -DAY, 365 * DAY, -365 * DAY]));
  const on = (device) => {
    Date.now = () => time + skews[devices.indexOf(device)];
    return device;
  };

  /** Every text is unique. It is owed until someone who has it on screen replaces or deletes it. */
  const owed = new Set();
  /** For each note, the texts that were written to it and that no one has deleted or replaced. */
  const written = new Map();
  const deleted = new Set();
  const undone = new Set();
  const backups = [];
  let serial = 0;
  const write = (id, body) => {
    owed.add(body);
    written.set(id, (written.get(id) ?? new Set()).add(body));
  };
  const giveUp = ({ id, body }) => {
    owed.delete(body);
    written.get(id)?.delete(body);
  };

  async function act(device) {
    const notes = (await on(device).records()).filter(({ kind }) => kind === 'note');
    const note = pick(notes);
    const body = `text ${++serial}`;
    const choice = random(20);
    if (choice < 4 || !note) return write(await device.add({ id: newId(), body }), body);
    if (choice < 11) {
      giveUp(note);
      write(note.id, body);
      return device.edit(note.id, { body, tags: [pick(['甲', '乙', '丙'])] });
    }
    if (choice < 15) {
      giveUp(note);
      deleted.add(note.id);
      await device.remove(note.id);
      if (random(4)) return;
      // The same words, brought back on two devices, are one text: deleting either deletes both.
      if (!undone.has(note.body)) write(note.id, note.body);
      undone.add(note.body);
      return device.remove(note.id, false);
    }
    if (choice < 16) return device.add({ tags: [body] }, 'favourite');
    if (choice < 17)
      return device.db.transaction((sql) =>
        writePreferences(sql, { theme: pick(['light', 'dark']) }),
      );
    if (choice < 18) return backups.push(await writeBackup(device.db));
    if (choice < 19 && backups.length) return importEntries(device.db, readBackup(pick(backups)));
    return purgeTombstones(device.db);
  }

  const busy = new Set();
  async function faultySync(device) {
    if (busy.has(device)) return;
    busy.add(device);
    let statementsLeft = random(3) ? Infinity : random(60);
    const guard = () => {
      if (statementsLeft-- <= 0) throw new Killed();
    };
    const send = async (url, request) => {
      // Others act between any two requests, and so does this device's own user.
      device.beforeStatement = () => undefined;
      if (!random(8)) await (random(2) ? act(pick(devices)) : faultySync(pick(devices)));
      on(device).beforeStatement = guard;
      const fault = random(30);
      if (fault === 0) throw new SyncError('unreachable');
      const isCut = fault === 1 && request.method === 'PUT';
      const reply = await cloud.server.send(
        url,
        isCut ? { ...request, body: request.body.slice(0, random(request.body.length)) } : request,
      );
      if (fault <= 2) throw new SyncError('unreachable');
      return reply;
    };
    on(device).beforeStatement = guard;
    await device.sync(send).catch((error) => {
      if (!(error instanceof SyncError || error instanceof Killed)) throw error;
    });
    device.beforeStatement = () => undefined;
    busy.delete(device);
  }

  let away = null;
  for (let step = 0; step < STEPS; step++) {
    time += random(15) ? random(60_000) : 45 * DAY;
    if (!random(25)) away = pick(devices);
    if (!random(120)) cloud.empty();
    if (!random(60)) skews[random(skews.length)] = 0;
    const device = pick(devices);
    if (random(2)) await act(device);
    else if (device !== away) await faultySync(device);
  }

  const isIdle = async (device) =>
    !(await device.db.all('SELECT 1 FROM version WHERE unsent > 0')).length;
  for (let round = 0, quiet = 0; quiet < 2; round++) {
    expect(round).toBeLessThan(12);
    let writes = 0;
    for (const device of devices) {
      const send = (url, request) => {
        if (request.method === 'PUT' || url.includes('records/modify')) writes++;
        return cloud.server.send(url, request);
      };
      // The first call may use up a token whose successor was lost.
      await on(device)
        .sync(send)
        .catch(() => device.sync(send));
      if (!(await isIdle(device))) writes++;
    }
    quiet = writes ? 0 : quiet + 1;
  }

  // A device that joins now has only the remote to go by.
  devices.push(await Device.on(cloud, newId()));
  await devices.at(-1).sync();
  // It may settle an old conflict afresh, with the tags in another order, which the rest then take.
  for (const device of devices.slice(0, -1)) await on(device).sync();
  const states = [];
  for (const device of devices) {
    states.push({ records: await device.records(), ...valuesOf(await readPreferences(device.db)) });
    device.file.close();
  }
  const [{ records }] = states;
  const bodies = new Set(records.map(({ body }) => body));
  return {
    diverged: states.filter((state) => JSON.stringify(state) !== JSON.stringify(states[0])).length,
    lost: [...owed].filter((body) => !bodies.has(body)),
    // Only an edit or an Undo that the deleting device had not seen may keep a note.
    returned: records
      .filter(({ id, body }) => deleted.has(id) && !written.get(id)?.size && !undone.has(body))
      .map(({ body }) => body),
  };
}

test.each(CLOUDS)(
  'through %s, devices converge, no typed text is lost, and no deleted note returns',
  async (_, makeCloud) => {
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
      expect({ seed, ...(await simulate(makeCloud(), seed)) }).toEqual({
        seed,
        diverged: 0,
        lost: [],
        returned: [],
      });
    }
  },
  SEEDS * 3_000,
);
