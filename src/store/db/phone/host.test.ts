import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { PhoneApp } from '../../../../test/phoneApp';

describe.each([
  {
    os: 'ios',
    packFolder: 'Library/NoBackup/pack',
    formerFolder: 'Library/Caches/pack',
    userFile: 'Library/Application Support/user-data/user.sqlite',
  },
  {
    os: 'android',
    packFolder: 'no_backup/pack',
    formerFolder: 'no_backup/pack',
    userFile: 'files/user-data/user.sqlite',
  },
] as const)('the host on $os', ({ os, packFolder, formerFolder, userFile }) => {
  let app: PhoneApp;

  const pathOf = (file) => join(app.phone.data, file);
  const onlyPack = (version) => [expect.stringMatching(`^${packFolder}/pack-f3-v${version}-`)];
  function put(file, text) {
    fs.mkdirSync(dirname(pathOf(file)), { recursive: true });
    fs.writeFileSync(pathOf(file), text);
  }

  beforeEach(() => {
    app = new PhoneApp(os);
    app.install(2);
  });
  afterEach(() => app.dispose());

  describe('the bundled pack', () => {
    it('is copied on first launch, to where nothing evicts it or backs it up', async () => {
      expect(await app.start()).toBe('version 2');
      expect(app.packFiles()).toEqual(onlyPack(2));
      expect([...app.phone.excludedFromBackup]).toEqual(os === 'ios' ? [packFolder] : []);
    });

    it('cannot be written, and gives each of several calls of a statement its own rows', async () => {
      await app.start();
      const { pack } = app.services;
      await expect(pack.all('DELETE FROM meta')).rejects.toThrow('readonly');
      const echo = (value) => pack.all('SELECT ? AS value', [value]);
      expect(await Promise.all([echo(1), echo(2)])).toEqual([[{ value: 1 }], [{ value: 2 }]]);
    });

    it('is opened on later launches without writing anything', async () => {
      await app.start();
      expect(await app.start()).toBe('version 2');
      expect(app.phone.writes).toEqual([]);
    });

    it('replaces the copy of an older build, and says what changed', async () => {
      await app.start();
      app.install(3);
      expect(await app.start()).toBe('version 3');
      expect(app.packFiles()).toEqual(onlyPack(3));
      expect(await app.changes()).toMatchObject({ from: 2, to: 3, articleIds: ['cc-2020:1'] });
    });

    it('replaces the files of 0.1.0', async () => {
      put(`${formerFolder}/copies.sqlite`, 'ledger');
      put(`${formerFolder}/pack-0123456789abcdef.sqlite`, 'format 1');
      expect(await app.start()).toBe('version 2');
      expect(app.packFiles()).toEqual(onlyPack(2));
    });

    it('is copied again after a kill at any step of an upgrade', async () => {
      for (let at = 0; at < 3; at++) {
        await app.start();
        app.install(3 + at);
        await app.untilKilled(at, () => app.start());
        expect(await app.start()).toBe(`version ${3 + at}`);
        expect(app.packFiles()).toEqual(onlyPack(3 + at));
      }
    });

    it('fails on a full disk, and opens on a second try', async () => {
      app.phone.fault = { at: 0, by: 'full disk' };
      await expect(app.start()).rejects.toThrow('No space');
      expect(app.packFiles()).toEqual([]);
      app.phone.fault = undefined;
      expect(await app.read()).toBe('version 2');
    });

    it('gives way to the older law when an upgrade finds the disk full', async () => {
      await app.start();
      app.install(3);
      app.phone.fault = { at: 0, by: 'full disk' };
      expect(await app.start()).toBe('version 2');
      app.phone.fault = undefined;
      expect(await app.start()).toBe('version 3');
    });

    it.each([
      ['removed', (file) => fs.rmSync(dirname(file), { recursive: true })],
      ['cut short', (file) => fs.truncateSync(file, 32_768)],
      ['emptied', (file) => fs.truncateSync(file)],
      ['overwritten', (file) => fs.writeFileSync(file, 'x'.repeat(5000))],
    ])('is copied again when its copy is %s', async (_, harm) => {
      await app.start();
      app.phone.quitApp();
      harm(pathOf(app.packFiles()[0]));
      expect(await app.start()).toBe('version 2');
      expect(app.packFiles()).toEqual(onlyPack(2));
    });

    it.each([
      ['damaged', (file) => fs.appendFileSync(file, 'x'), 'damaged'],
      ['missing', (file) => fs.rmSync(file), 'ENOENT'],
    ])('is reported if it is %s inside the app', async (_, harm, message) => {
      harm(fs.globSync(join(app.phone.assets, 'assets/custom/*'))[0]);
      await expect(app.start()).rejects.toThrow(message);
      expect(app.packFiles()).toEqual([]);
    });
  });

  describe('the user database', () => {
    it('lives in the backed-up folder, and outlasts an upgrade', async () => {
      await app.start();
      await app.services.userData.transaction(async (sql) => {
        await sql.all('CREATE TABLE kept (body TEXT)');
        await sql.all('INSERT INTO kept VALUES (?)', ['𠮷']);
      });
      app.install(3);
      await app.start();
      expect(await app.services.userData.all('SELECT body FROM kept')).toEqual([{ body: '𠮷' }]);
      expect(app.phone.files()).toContain(userFile);
    });

    it('is left as it is when damaged, and the law can still be read', async () => {
      const damaged = 'x'.repeat(5000);
      put(userFile, damaged);
      expect(await app.start()).toBe('version 2');
      await expect(app.services.userData.all('SELECT 1')).rejects.toThrow('not a database');
      expect(fs.readFileSync(pathOf(userFile), 'utf8')).toBe(damaged);
    });
  });
});
