import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { PACK } from '../../../../test/pack';
import { listRecords, listTags } from '../../notes/lists';
import { readPreferences, valuesOf, writePreferences } from '../../settings/storedPreferences';
import { eachUnsent } from '../../sync/engine/ledger';
import { readEntry } from '../../sync/engine/entry';
import { nodeHost } from '../host.node';
import { MIGRATIONS } from './migrations';
import { openUserData, storageProblemOf } from './userData';

let file;
beforeEach(() => {
  file = path.join(mkdtempSync(path.join(tmpdir(), 'user-data-')), 'user.sqlite');
  copyFileSync('test/fixtures/user-format-1.sqlite', file);
});
afterEach(() => rmSync(path.dirname(file), { recursive: true }));

const open = () => openUserData(nodeHost(PACK, file));
const tryWrite = (db) =>
  db
    .transaction((sql) => writePreferences(sql, { theme: 'light' }))
    .then(() => 'written', storageProblemOf);

const readSettings = async (db) => valuesOf(await readPreferences(db));

test.each([1, 2])('a format %i database opens whole', async (format) => {
  copyFileSync(`test/fixtures/user-format-${format}.sqlite`, file);
  const db = open();
  const list = (kind, tag = null) => listRecords(db, { kind, tag }, { limit: 9, offset: 0 });
  expect(await readSettings(db)).toEqual({
    theme: 'dark',
    fontSize: 24,
    readingLanguage: 'both',
    interfaceLanguage: 'en',
    position: { articleId: 'cc-2020:563', lang: 'en', offset: 42 },
  });
  expect(await list('note', '担保')).toEqual([
    {
      id: '3f0e8a52-6c1d-4b7e-9a10-2d5c7e4f8b01',
      kind: 'note',
      articleId: 'cc-2020:585',
      lang: 'zh',
      start: 3,
      end: 5,
      quote: '引文',
      prefix: '前文，',
      suffix: '，后文',
      reference: '出处',
      body: "𠮷 <b>'笔记'</b>\n第二行 😀",
      tags: ['合同', '担保'],
      createdAt: 1_799_000_000_000,
      updatedAt: 1_799_000_060_000,
      copyOf: null,
    },
  ]);
  expect(await list('favourite')).toMatchObject([
    { id: 'favourite:cc-2020:577', lang: 'en', start: null, tags: ['breach'] },
  ]);
  expect(await listTags(db, 'note')).toHaveLength(2);
  expect(await db.all('SELECT body FROM record WHERE deleted_at IS NOT NULL')).toEqual([
    { body: '已删除' },
  ]);
  expect(await tryWrite(db)).toBe('written');
});

test('all that format 1 held is ready to sync, its tombstone too, but for the font size', async () => {
  const held = await Array.fromAsync(eachUnsent(open()));
  expect(held.map(({ entry }) => readEntry(entry))).toEqual(held.map(({ entry }) => entry));
  expect(
    held
      .map(({ entry }) => (entry.record === null ? 'deleted' : (entry.record?.kind ?? entry.key)))
      .sort(),
  ).toEqual([
    'deleted',
    'favourite',
    'note',
    'setting:interfaceLanguage',
    'setting:position',
    'setting:readingLanguage',
    'setting:theme',
  ]);
});

test('tags of format 1 that differ by case or an invisible character are one', async () => {
  const tags = JSON.stringify(['Lease', 'lease', '合\u200B同', '合同']);
  new DatabaseSync(file).prepare('UPDATE record SET tags = ?').run(tags);
  expect((await listTags(open(), 'note')).map(({ tag }) => tag)).toEqual(['Lease', '合同']);
});

test('a new database has the same tables as an old one has after its migrations', async () => {
  const schema = (db) => db.all('SELECT name, sql FROM sqlite_schema ORDER BY name');
  const fresh = openUserData(nodeHost(PACK));
  expect(await schema(fresh)).toEqual(await schema(open()));
  expect(await fresh.all('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
});

test.each([
  ['is not a database', 'damaged', (bytes) => bytes.fill('x')],
  ['has a broken page', 'damaged', (bytes) => bytes.fill(255, 4096, 4200)],
  ['is cut short', 'damaged', (bytes) => bytes.subarray(0, 9000)],
  ['is from a newer release', 'newer', (bytes) => bytes.fill(99, 63, 64)],
])('a file that %s is reported as %s, and left untouched', async (_, problem, spoil) => {
  const spoilt = spoil(readFileSync(file));
  writeFileSync(file, spoilt);
  expect(await tryWrite(open())).toBe(problem);
  expect(readFileSync(file).equals(spoilt)).toBe(true);
});

test('stops writing when a newer release migrates the file under it', async () => {
  const db = open();
  expect(await tryWrite(db)).toBe('written');
  new DatabaseSync(file).exec('PRAGMA user_version = 99');
  expect(await tryWrite(db)).toBe('newer');
});

test('a migration that fails half way changes nothing', async () => {
  rmSync(file);
  new DatabaseSync(file).exec('CREATE TABLE setting (other)');
  const before = readFileSync(file);
  expect(await tryWrite(open())).toBe('unavailable');
  expect(readFileSync(file).equals(before)).toBe(true);
});

test('a stored setting that this release does not know is passed over', async () => {
  const db = open();
  await db.transaction((sql) =>
    writePreferences(sql, { theme: 'sepia', fontSize: 99, voice: 'x' }),
  );
  expect(Object.keys(await readSettings(db))).toEqual([
    'interfaceLanguage',
    'position',
    'readingLanguage',
  ]);
});
