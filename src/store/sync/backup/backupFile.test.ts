import { Device } from '../../../../test/syncDevice';
import { importEntries, readBackup, restoreBuried, writeBackup } from './backupFile';

let from, to, id, backup;
beforeEach(async () => {
  [from, to] = [new Device(), new Device()];
  id = await from.add({ body: '第一行\r\n第二行 𠮷', tags: ['合同'] });
  await from.add({ tags: ['收藏'] }, 'favourite');
  await from.remove(await from.add({ body: '已删除' }));
  backup = await writeBackup(from.db);
});
const load = async (device, text) => (await importEntries(device.db, readBackup(text))).totals;

test.each([
  ['as written', (text) => text],
  ['with a BOM', (text) => `\uFEFF${text}`],
  ['with CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['reformatted', (text) => JSON.stringify(JSON.parse(text), null, 2)],
])('a backup %s is imported whole, and a second time makes no doubles', async (_, resave) => {
  expect(await load(to, resave(backup))).toMatchObject({ added: 2, skipped: 0 });
  expect(await load(to, resave(backup))).toMatchObject({ added: 0, changed: 0, skipped: 2 });
  expect(await to.records()).toEqual(await from.records());
});

test.each([0, 1_000, 2_001])('a backup of %i notes has each once', async (count) => {
  const device = new Device();
  for (let added = 0; added < count; added++) await device.add({ body: `${added}` });
  expect(await load(to, await writeBackup(device.db))).toMatchObject({ added: count, skipped: 0 });
});

test('holds no words of a deleted note', () => {
  expect(backup).not.toContain('已删除');
});

test.each([
  ['cutShort', (text) => text.slice(0, text.length / 2)],
  ['newer', (text) => text.replace('"format":1', '"format":2')],
  ['damaged', (text) => text.replace('"kind":"note"', '"kind":"poem"')],
  ['damaged', (text) => text.replace('"seen":{', '"seen":')],
  ['encoding', (text) => Buffer.from(text, 'utf16le').toString()],
  ['encoding', (text) => Buffer.from(text).toString('latin1')],
  ['notABackup', () => ''],
  ['notABackup', () => '{"entries":[]}'],
])('a file is refused whole as %s', (problem, spoil) => {
  expect(() => readBackup(spoil(backup))).toThrow(expect.objectContaining({ problem }));
});

test('says what was changed, copied and removed', async () => {
  await load(to, backup);
  await from.edit(id, { body: '改过' });
  expect(await load(to, await writeBackup(from.db))).toMatchObject({ changed: 1, skipped: 1 });
  await to.edit(id, { body: '这边' });
  await from.edit(id, { body: '那边' });
  await from.remove('favourite:cc-2020:1');
  expect(await load(to, await writeBackup(from.db))).toMatchObject({ copied: 1, removed: 1 });
  expect(await to.bodies()).toEqual(['这边', '那边']);
});

test('a note deleted since the backup stays so, until the user asks for it', async () => {
  await from.remove(id);
  const { totals, buried } = await importEntries(from.db, readBackup(backup));
  expect([totals.buried, await from.bodies()]).toEqual([1, ['']]);
  await restoreBuried(from.db, buried);
  expect(await from.bodies()).toEqual(['', '第一行\r\n第二行 𠮷']);
});

test('an import that fills the disk changes nothing', async () => {
  for (let count = 0; count < 300; count++) await from.add({ body: '长'.repeat(500) });
  const [{ page_count }] = await to.db.all('PRAGMA page_count');
  await to.db.all(`PRAGMA max_page_count = ${page_count + 80}`);
  await expect(load(to, await writeBackup(from.db))).rejects.toThrow(/full/);
  expect(await to.db.all('SELECT * FROM version')).toEqual([]);
});
