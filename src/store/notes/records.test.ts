import { PACK, provision } from '../../../test/pack';
import { nodeHost } from '../db/host.node';
import { openUserData } from '../db/user/userData';
import { locateRecord, newRecord } from './record';
import {
  addFavourite,
  listRecords,
  listTags,
  purgeTombstones,
  readRecord,
  saveEdit,
  setDeleted,
  writeRecord,
} from './records';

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
  for (const [body, updatedAt, tags] of [
    ['b', 2, ['甲']],
    ['c', 3, ['甲乙']],
    ['a', 1, ['甲', '乙']],
  ]) {
    await writeRecord(db, make('note', { body, updatedAt, tags }));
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
  expect(await bodies()).toEqual(['mine', 'theirs']);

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
