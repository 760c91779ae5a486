import { PACK, provision } from '../../../test/pack';
import { nodeHost } from '../db/host.node';
import { openUserData } from '../db/user/userData';
import { locateRecord, newRecord } from './record';
import { addFavourite, readRecord, saveEdit, setDeleted, writeRecord } from './records';
import { listRecords, listTags } from './lists';
import { purgeTombstones } from './tombstones';

const DAY = 24 * 60 * 60 * 1000;
let db, source, article;

beforeEach(async () => {
  db = openUserData(nodeHost(PACK));
  ({ source, article } = await provision('cc-2020:577'));
});
afterEach(() => jest.restoreAllMocks());

const make = (kind, fields = {}, span?) => ({
  ...newRecord(kind, source, article, 'zh', span),
  ...fields,
});
const list = (kind, tag = null, page = { limit: 50, offset: 0 }) =>
  listRecords(db, { kind, tag }, page);
const bodies = async (...args) => (await list('note', ...args)).map(({ body }) => body);

test('lists the newest change first, by page and by tag', async () => {
  for (const [body, tags] of [
    ['a', ['甲', '乙']],
    ['b', ['甲']],
    ['c', ['甲乙']],
  ]) {
    await writeRecord(db, make('note', { body, tags }));
  }
  expect(await bodies()).toEqual(['c', 'b', 'a']);
  expect(await bodies(null, { limit: 1, offset: 1 })).toEqual(['b']);
  expect(await bodies('甲')).toEqual(['b', 'a']);
  expect((await listTags(db, 'note'))[0]).toEqual({ tag: '甲', total: 2 });
  expect(await listTags(db, 'favourite')).toEqual([]);
});

test('stores any text as typed', async () => {
  const note = make('note', {
    body: `<i>'"; DROP TABLE record; -- 𠮷👩‍⚖️\\\n\t {"a":1} `,
    tags: ['"]', '1', 'null', '𠮷'],
  });
  await writeRecord(db, note);
  expect(await readRecord(db, note.id)).toEqual(note);
  expect(await list('note', '1')).toEqual([note]);
});

test('a deleted record can be restored, and is purged after 30 days', async () => {
  const [kept, purged] = [
    make('note', { body: 'kept', tags: ['t'] }),
    make('note', { tags: ['t'] }),
  ];
  const start = Date.now();
  const at = (days) => jest.spyOn(Date, 'now').mockReturnValue(start + days * DAY);
  for (const [record, day] of [
    [purged, 0],
    [kept, 2],
  ]) {
    at(day);
    await writeRecord(db, record);
    await setDeleted(db, record.id, true);
  }
  expect([await bodies(), await listTags(db, 'note')]).toEqual([[], []]);

  at(31);
  await purgeTombstones(db);
  expect(await db.all('SELECT id FROM record')).toEqual([{ id: kept.id }]);
  await setDeleted(db, kept.id, false);
  expect(await bodies('t')).toEqual(['kept']);
});

test('a favourite exists once, and comes back with its tags', async () => {
  const whole = make('favourite', { tags: ['旧'] });
  await addFavourite(db, whole);
  await setDeleted(db, whole.id, true);
  await addFavourite(db, make('favourite'));
  for (let times = 0; times < 2; times++)
    await addFavourite(db, make('favourite', {}, { start: 0, end: 5 }));
  expect((await list('favourite')).map(({ tags }) => tags).sort()).toEqual([[], ['旧']]);
});

test('an edit of a version that was changed meanwhile overwrites nothing', async () => {
  const note = make('note', { body: 'theirs', updatedAt: 2 });
  await writeRecord(db, note);
  await saveEdit(db, { ...note, body: 'mine', updatedAt: 3 }, [1]);
  expect(await list('note')).toMatchObject([
    { body: 'mine', copyOf: note.id },
    { body: 'theirs', copyOf: null },
  ]);

  const favourite = make('favourite', { tags: ['theirs'], updatedAt: 2 });
  await writeRecord(db, favourite);
  await saveEdit(db, { ...favourite, tags: ['mine'], updatedAt: 3 }, [1]);
  expect((await list('favourite')).map(({ tags }) => tags)).toEqual([['theirs', 'mine']]);
});

test('says whether a record’s words are found, changed or gone', () => {
  const [excerpt, whole] = [make('note', {}, { start: 5, end: 12 }), make('note')];
  const shifted = { ...article, textZh: `新${article.textZh}` };
  expect(locateRecord(excerpt, shifted)).toEqual({ state: 'found', span: { start: 6, end: 13 } });
  expect(locateRecord(excerpt, { ...article, textZh: '另一条' }).state).toBe('text-changed');
  expect(locateRecord(whole, article).state).toBe('found');
  expect(locateRecord(whole, shifted).state).toBe('text-changed');
  expect(locateRecord(whole, undefined).state).toBe('article-gone');
});

describe('with a wrong clock', () => {
  const start = Date.now();
  const at = (days) => jest.spyOn(Date, 'now').mockReturnValue(start + days * DAY);

  test('a note written a year ahead sorts below later edits, which still replace it', async () => {
    at(365);
    const ahead = make('note', { body: 'ahead' });
    await writeRecord(db, ahead);
    at(0);
    await writeRecord(db, make('note', { body: 'later' }));
    expect(await bodies()).toEqual(['later', 'ahead']);
    await saveEdit(db, { ...ahead, body: 'edited', updatedAt: Date.now() }, [ahead.updatedAt]);
    expect(await bodies()).toEqual(['edited', 'later']);
  });

  test.each([-365, 365])('a tombstone made %i days off keeps 30 days, and no more', async (off) => {
    const note = make('note');
    await writeRecord(db, note);
    at(off);
    await setDeleted(db, note.id, true);
    for (const [day, left] of [
      [0, 1],
      [29, 1],
      [31, 0],
    ]) {
      at(day);
      await purgeTombstones(db);
      expect(await db.all('SELECT id FROM record')).toHaveLength(left);
    }
  });
});

describe('searching', () => {
  const find = async (query, tag = null) =>
    (await listRecords(db, { kind: 'note', tag, query }, { limit: 9, offset: 0 })).map(
      ({ body }) => body,
    );
  beforeEach(async () => {
    await writeRecord(
      db,
      make('note', { body: '利率按 LPR 的 50%', quote: '借款', tags: ['Contract'] }),
    );
    await writeRecord(
      db,
      make('note', { body: 'a_b', quote: '租赁期限', tags: ['contract', '王某案'] }),
    );
  });

  test.each([
    ['lpr 利率', ['利率按 LPR 的 50%']],
    ['ＬＰＲ', ['利率按 LPR 的 50%']],
    ['%', ['利率按 LPR 的 50%']],
    ['_', ['a_b']],
    ['租赁', ['a_b']],
    ['#王某', ['a_b']],
    ['577 租赁', ['a_b']],
    ['第577条 租赁', ['a_b']],
    ['77', []],
    ['租赁 利率', []],
    ['"', []],
    ["'; --", []],
  ])('%j finds %j', async (query, found) => {
    expect(await find(query)).toEqual(found);
  });

  test('tags that differ by case are one', async () => {
    expect((await listTags(db, 'note'))[0]).toEqual({ tag: 'Contract', total: 2 });
    expect(await find('', 'CONTRACT')).toHaveLength(2);
  });

  test('a hit deep in a note shows in its row', async () => {
    await writeRecord(db, make('note', { body: `${'长'.repeat(5_000)}关键` }));
    expect(await find('关键')).toEqual([`…${'长'.repeat(20)}关键`]);
  });

  test('any of 2,000 tags is found by a part of it', async () => {
    for (let note = 0; note < 100; note++) {
      const tags = Array.from({ length: 20 }, (_, tag) => `案件${note * 20 + tag}`);
      await writeRecord(db, make('note', { tags }));
    }
    expect(await listTags(db, 'note')).toHaveLength(12);
    expect(await listTags(db, 'note', '件1999')).toEqual([{ tag: '案件1999', total: 1 }]);
    expect((await listTags(db, 'note', '案件9'))[0].tag).toBe('案件9');
  });
});
