import AsyncStorage from '@react-native-async-storage/async-storage';
import { PACK, provision } from '../../../test/pack';
import { nodeHost } from '../db/host.node';
import { openUserData, storageProblemOf } from '../db/user/userData';
import { Autosave, SAVE_DELAY_MS } from './autosave';
import { listDrafts, recoverDrafts } from './drafts';
import { newRecord } from './record';
import { readStored, saveEdit, setDeleted, writeRecord } from './records';

let db, record;

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  db = openUserData(nodeHost(PACK));
  const { source, article } = await provision('cc-2020:1');
  record = newRecord('note', source, article, 'zh');
});
afterEach(() => jest.useRealTimers());

const save = ({ record, knownVersions }) =>
  db
    .transaction((sql) => saveEdit(sql, record, knownVersions))
    .then(
      (saved) => ({ record: saved }),
      (error) => ({ problem: storageProblemOf(error) }),
    );
const editor = (saving = save) => new Autosave({ record, status: 'new' }, saving);
const stored = async () => (await db.all('SELECT body FROM record')).map(({ body }) => body);

test('saves while typing goes on without a pause', async () => {
  const autosave = editor();
  for (const body of ['一', '一二', '一二三']) {
    autosave.change({ body });
    await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS / 2 - 1);
  }
  expect(await stored()).toEqual(['一二三']);
  expect(await listDrafts()).toEqual([]);
});

test('text typed during a save is saved next, into the same note', async () => {
  const autosave = editor();
  autosave.change({ body: '一' });
  const saving = autosave.flush();
  await Promise.resolve();
  autosave.change({ body: '一二' });
  await saving;
  expect(autosave.getState().status).toBe('unsaved');
  await autosave.flush();
  expect(await stored()).toEqual(['一二']);
});

test('a run that ends in the middle of a save is finished by the next, without a second copy', async () => {
  const autosave = editor((edit) => save(edit).then(() => new Promise(() => undefined)));
  autosave.change({ body: '一' });
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  autosave.change({ body: '一二' });

  await recoverDrafts(db);
  expect([await stored(), await listDrafts()]).toEqual([['一二'], []]);
});

test('on a full disk the text is kept, and is saved when there is room', async () => {
  const [{ page_count }] = await db.all('PRAGMA page_count');
  await db.all(`PRAGMA max_page_count = ${page_count}`);
  const autosave = editor();
  const body = '长'.repeat(9_000);
  autosave.change({ body });
  await autosave.flush();
  expect(autosave.getState()).toMatchObject({ failure: 'unavailable', typed: { body } });

  await db.all('PRAGMA max_page_count = 1000');
  await autosave.flush();
  expect([await stored(), autosave.getState().failure]).toEqual([[body], null]);
});

test('past the limit, the last text within it is saved and the rest waits as a draft', async () => {
  const autosave = editor();
  autosave.change({ body: '已写' });
  autosave.change({ body: '长'.repeat(12_000) });
  await autosave.flush();
  await recoverDrafts(db);
  expect(await stored()).toEqual(['已写']);
  expect((await listDrafts())[0].record.body).toHaveLength(12_000);
});

test('a change from elsewhere is taken up only when nothing here is unsaved', async () => {
  const autosave = editor();
  const theirs = { ...record, body: 'theirs', updatedAt: record.updatedAt + 5 };
  autosave.follow({ record: theirs, isDeleted: false });
  expect(autosave.getState().typed.body).toBe('theirs');
  autosave.change({ body: 'mine' });
  autosave.follow({ record: { ...theirs, updatedAt: theirs.updatedAt + 5 }, isDeleted: false });
  expect(autosave.getState().typed.body).toBe('mine');
});

describe('a stored note', () => {
  let autosave;
  const type = async (...bodies) => {
    for (const body of bodies) {
      autosave.change({ body });
      await autosave.flush();
    }
  };
  beforeEach(async () => {
    record = { ...record, body: '原文' };
    await db.transaction((sql) => writeRecord(sql, record));
    autosave = new Autosave({ record, status: 'saved' }, save);
  });

  test.each([
    ['at once', ['']],
    ['key by key', ['原文补', '原文', '原', '']],
    ['but for a space', [' ']],
  ])('that is emptied %s keeps the text from before the erasing', async (_, steps) => {
    await type('原文补充', ...steps);
    expect([autosave.getState().status, await stored()]).toEqual(['emptied', ['原文补充']]);
    expect(await listDrafts()).toEqual([]);
  });

  test('is not left with the pinyin that a character replaced', async () => {
    await type('原文zhuang', '原文庄', '');
    expect(await stored()).toEqual(['原文庄']);
  });

  test('is as it was opened after Discard, which hands back what had been saved since', async () => {
    await type('改过', '', '长'.repeat(10_500));
    expect(await autosave.discard()).toMatchObject({ body: '改过' });
    expect([await stored(), await listDrafts()]).toEqual([['原文'], []]);
  });

  test('that is deleted elsewhere says so, and can be kept', async () => {
    await db.transaction((sql) => setDeleted(sql, record.id, true));
    const deleted = await readStored(db, record.id);
    autosave.follow(deleted);
    expect(autosave.getState().status).toBe('deleted');
    await autosave.keep(record);
    autosave.follow(deleted);
    expect(autosave.getState().status).toBe('saved');
    expect(await readStored(db, record.id)).toMatchObject({ isDeleted: false });
  });

  test('has a draft for each editor that is open on it', async () => {
    autosave.change({ body: '甲' });
    new Autosave({ record, status: 'saved' }, save).change({ body: '乙' });
    await recoverDrafts(db);
    expect((await stored()).sort()).toEqual(['乙', '甲']);
  });
});

test('a slow write of a draft cannot land after its removal', async () => {
  const { setItem } = AsyncStorage;
  AsyncStorage.setItem = async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, 50));
    return setItem.apply(AsyncStorage, args);
  };
  const autosave = editor();
  autosave.change({ body: '一' });
  await autosave.flush();
  await jest.advanceTimersByTimeAsync(200);
  AsyncStorage.setItem = setItem;
  expect([await stored(), await listDrafts()]).toEqual([['一'], []]);
});
