import AsyncStorage from '@react-native-async-storage/async-storage';
import { PACK, provision } from '../../../test/pack';
import { nodeHost } from '../db/host.node';
import { openUserData, storageProblemOf } from '../db/user/userData';
import { Autosave, SAVE_DELAY_MS } from './autosave';
import { listDrafts, recoverDrafts } from './drafts';
import { newRecord } from './record';
import { saveEdit } from './records';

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
const editor = (saving = save) => new Autosave({ record, isStored: false }, saving);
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
  autosave.follow(theirs);
  expect(autosave.getState().typed.body).toBe('theirs');
  autosave.change({ body: 'mine' });
  autosave.follow({ ...theirs, updatedAt: theirs.updatedAt + 5 });
  expect(autosave.getState().typed.body).toBe('mine');
});
