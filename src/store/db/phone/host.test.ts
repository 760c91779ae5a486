import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { stagePack } from '../../../../scripts/phones/stagePack';
import { FakePhone } from '../../../../test/fakePhone';
import type { Host } from '../sql';

describe.each([
  {
    os: 'ios',
    packFolder: 'Library/Caches/pack',
    userFile: 'Library/Application Support/user-data/user.sqlite',
  },
  { os: 'android', packFolder: 'no_backup/pack', userFile: 'files/user-data/user.sqlite' },
] as const)('the host on $os', ({ os, packFolder, userFile }) => {
  let phone: FakePhone;
  let packFileName: string;

  const ledger = `${packFolder}/copies.sqlite`;
  const copy = () => `${packFolder}/${packFileName}`;
  const pathOf = (file) => join(phone.data, file);

  function installApp(edition) {
    const path = join(phone.root, `${edition}.sqlite`);
    const pack = new DatabaseSync(path);
    pack.exec(`
      CREATE TABLE meta AS SELECT '${edition}' AS edition;
      CREATE VIRTUAL TABLE search USING fts5(body, content='');
      WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 2000)
        INSERT INTO search (rowid, body) SELECT i * 3, 'word' || i FROM n`);
    pack.close();
    packFileName = stagePack(path, phone.assets);
  }

  function launch(): Host {
    phone.quitApp();
    jest.resetModules();
    jest.doMock('react-native', () => ({ Platform: { OS: os } }));
    jest.doMock('@op-engineering/op-sqlite', () => phone.opSqlite());
    jest.doMock('bundled-pack', () => ({ packFileName }), { virtual: true });
    return jest.requireActual('./host').host;
  }

  const openPack = (host = launch()) => host.openPack(() => {});
  const editionRead = async (host = launch()) =>
    (await (await openPack(host)).all<{ edition: string }>('SELECT edition FROM meta'))[0].edition;

  const launchAndKillDuring = (step) =>
    new Promise<void>((resolve) => {
      phone.fault = { step, by: 'kill' };
      phone.onKilled = resolve;
      void openPack();
    });

  beforeEach(() => {
    phone = new FakePhone(os);
    installApp('first');
  });
  afterEach(() => phone.dispose());

  describe('the pack', () => {
    it('is copied on first launch, and kept only where no backup reaches', async () => {
      expect(await editionRead()).toBe('first');
      expect(phone.files()).toEqual([ledger, copy()]);
    });

    it('can be searched, and not written', async () => {
      const pack = await openPack();
      expect(await pack.all('SELECT rowid FROM search(?)', ['word7'])).toEqual([{ rowid: 21 }]);
      await expect(pack.all('DELETE FROM meta')).rejects.toThrow('readonly');
    });

    it('gives each of several calls of one statement its own rows', async () => {
      const pack = await openPack();
      const find = (word) => pack.all('SELECT rowid FROM search(?)', [word]);
      expect(await Promise.all([find('word1'), find('word2')])).toEqual([
        [{ rowid: 3 }],
        [{ rowid: 6 }],
      ]);
    });

    it('is opened on later launches without writing anything', async () => {
      await openPack();
      const changeTimes = () => phone.files().map((file) => fs.statSync(pathOf(file)).mtimeMs);
      const before = changeTimes();
      expect(await editionRead()).toBe('first');
      expect(phone.extractions).toBe(1);
      expect(changeTimes()).toEqual(before);
    });

    it('is copied once when asked for twice at once', async () => {
      const host = launch();
      await Promise.all([openPack(host), openPack(host)]);
      expect(phone.extractions).toBe(1);
    });

    it('is replaced after an upgrade, and the older copy removed', async () => {
      await openPack();
      installApp('second');
      expect(await editionRead()).toBe('second');
      expect(phone.files()).toEqual([ledger, copy()]);
    });

    describe.each(['extract', 'vacuum'] as const)('cut off at the %s step', (step) => {
      it('by a kill is copied again', async () => {
        await launchAndKillDuring(step);
        expect(await editionRead()).toBe('first');
        expect(phone.files()).toEqual([ledger, copy()]);
      });

      it('by a kill leaves nothing behind after an upgrade', async () => {
        await launchAndKillDuring(step);
        installApp('second');
        expect(await editionRead()).toBe('second');
        expect(phone.files()).toEqual([ledger, copy()]);
      });

      it('by a full disk fails, and opens on a second try', async () => {
        phone.fault = { step, by: 'full disk' };
        const host = launch();
        await expect(openPack(host)).rejects.toThrow('full');
        expect(phone.files().filter((file) => !file.startsWith(packFolder))).toEqual([]);
        expect(await editionRead(host)).toBe('first');
      });
    });

    it.each([
      ['its folder is emptied', () => fs.rmSync(pathOf(packFolder), { recursive: true })],
      ['it is removed', () => fs.rmSync(pathOf(copy()))],
      ['it is cut short', () => fs.truncateSync(pathOf(copy()), 8192)],
      ['it is emptied', () => fs.truncateSync(pathOf(copy()))],
      ['it is overwritten', () => fs.writeFileSync(pathOf(copy()), 'x'.repeat(5000))],
      ['the ledger is removed', () => fs.rmSync(pathOf(ledger))],
      ['the ledger is overwritten', () => fs.writeFileSync(pathOf(ledger), 'x'.repeat(5000))],
    ])('is copied again when %s', async (_, harm) => {
      await openPack();
      phone.quitApp();
      harm();
      expect(await editionRead()).toBe('first');
      expect(phone.extractions).toBe(2);
      expect(phone.files()).toEqual([ledger, copy()]);
    });

    it('is refused on every launch when it fails its check', async () => {
      const shipped = new DatabaseSync(join(phone.assets, 'assets/custom', packFileName));
      shipped.enableDefensive(false);
      shipped.exec('UPDATE search_data SET block = zeroblob(length(block)) WHERE id > 10');
      shipped.close();
      await expect(openPack()).rejects.toThrow('damaged');
      await expect(openPack()).rejects.toThrow('damaged');
    });
  });

  describe('the user database', () => {
    it('lives in the backed-up folder, and outlasts an upgrade', async () => {
      const host = launch();
      await openPack(host);
      await (
        await host.openUserData()
      ).transaction(async (sql) => {
        await sql.all('CREATE TABLE note (body TEXT)');
        await sql.all('INSERT INTO note VALUES (?)', ['𠮷']);
      });

      installApp('second');
      const upgraded = launch();
      await openPack(upgraded);
      const userData = await upgraded.openUserData();
      expect(await userData.all('SELECT body FROM note')).toEqual([{ body: '𠮷' }]);
      expect(phone.files()).toEqual([ledger, copy(), userFile].sort());
    });

    it('is left as it is when damaged, and the law can still be read', async () => {
      const damaged = 'x'.repeat(5000);
      fs.mkdirSync(dirname(pathOf(userFile)), { recursive: true });
      fs.writeFileSync(pathOf(userFile), damaged);

      const host = launch();
      const userData = await host.openUserData();
      await expect(userData.all('PRAGMA user_version')).rejects.toThrow('not a database');
      expect(await editionRead(host)).toBe('first');
      expect(fs.readFileSync(pathOf(userFile), 'utf8')).toBe(damaged);
    });
  });
});
