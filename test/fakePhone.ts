/**
 * A phone's files in a temporary folder, and stand-ins for op-sqlite 19.1.2 and react-native-fs
 * 2.40.3 that work on them. They follow those libraries' native source, and cannot show that the
 * libraries behave so on a device.
 */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

/** op-sqlite reports SQLite's primary result code as `code`. */
function withSqliteCodes(action) {
  try {
    return action();
  } catch (error) {
    throw Object.assign(new Error(`[op-sqlite] ${error.message}`), { code: error.errcode & 0xff });
  }
}

export class FakePhone {
  root = fs.mkdtempSync(join(tmpdir(), 'phone-'));
  assets = join(this.root, 'app');
  data = join(this.root, 'data');

  /** The folders that iOS was told not to back up. */
  excludedFromBackup = new Set<string>();
  /** Each call that has changed a file since the app was launched. */
  writes: string[] = [];
  /** Stops the write with this index halfway. A full disk stays full until this is cleared. */
  fault: { at: number; by: 'full disk' | 'kill' } | undefined;
  onKilled = () => {};

  private connections = new Set<DatabaseSync>();

  constructor(private os: 'ios' | 'android') {
    fs.mkdirSync(this.defaultFolder, { recursive: true });
  }

  private get defaultFolder() {
    return join(this.data, this.os === 'ios' ? 'Library' : 'databases/');
  }

  /** Every file of the app's data, as a relative path. */
  files() {
    return fs
      .readdirSync(this.data, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => relative(this.data, join(entry.parentPath, entry.name)))
      .sort();
  }

  /** Quits the app. What is required after this runs in a new launch, on this phone. */
  launch() {
    this.quitApp();
    jest.resetModules();
    jest.doMock('react-native', () => ({ Platform: { OS: this.os } }));
    jest.doMock('@op-engineering/op-sqlite', () => this.opSqlite());
    jest.doMock('@dr.pogodin/react-native-fs', () => this.fileSystem());
  }

  quitApp() {
    this.writes = [];
    for (const connection of this.connections) connection.close();
    this.connections.clear();
  }

  dispose() {
    this.quitApp();
    fs.rmSync(this.root, { recursive: true });
  }

  /** What `@op-engineering/op-sqlite` exports. */
  opSqlite() {
    const constants =
      this.os === 'ios'
        ? { IOS_LIBRARY_PATH: this.defaultFolder }
        : {
            IOS_LIBRARY_PATH: null,
            ANDROID_DATABASE_PATH: this.defaultFolder,
            ANDROID_FILES_PATH: join(this.data, 'files'),
          };
    return { ...constants, open: (options) => this.open(options) };
  }

  /** What `@dr.pogodin/react-native-fs` exports. Like it, this makes no missing folder. */
  fileSystem() {
    const isIos = this.os === 'ios';
    const add = (call, path, bytes) =>
      this.write(call, (isWhole) =>
        fs.appendFileSync(path, isWhole ? bytes : bytes.subarray(0, bytes.length >> 1)),
      );
    const refuseExisting = (path) => {
      if (isIos && fs.existsSync(path)) throw new Error('An item with the same name exists.');
    };
    const copy = async (from, into) => {
      refuseExisting(into);
      fs.rmSync(into, { force: true });
      await add('copy', into, fs.readFileSync(from));
    };
    return {
      MainBundlePath: isIos ? join(this.assets, 'assets/custom') : undefined,
      exists: async (path) => fs.existsSync(path),
      stat: async (path) => fs.statSync(path),
      readdir: async (path) => fs.readdirSync(path),
      readDir: async (path) => fs.readdirSync(path).map((name) => fs.statSync(join(path, name))),
      hash: async (path, kind) => createHash(kind).update(fs.readFileSync(path)).digest('hex'),
      read: async (path, length, position, encoding) =>
        fs.readFileSync(path).toString(encoding, position, position + length),
      mkdir: async (path, { NSURLIsExcludedFromBackupKey = false } = {}) => {
        fs.mkdirSync(path, { recursive: true });
        if (isIos && NSURLIsExcludedFromBackupKey)
          this.excludedFromBackup.add(relative(this.data, path));
      },
      appendFile: (path, text, encoding) => add('append', path, Buffer.from(text, encoding)),
      copyFile: copy,
      copyFileAssets: isIos
        ? undefined
        : (from, into) => copy(join(this.assets, 'assets', from), into),
      moveFile: async (from, into) => {
        refuseExisting(into);
        await this.write('move', (isWhole) => isWhole && fs.renameSync(from, into));
      },
      unlink: (path) =>
        this.write('unlink', (isWhole) => isWhole && fs.rmSync(path, { recursive: true })),
    };
  }

  /** Makes a change, or half of it if the fault is due. After a kill, it never returns. */
  private async write(call, change) {
    const { fault } = this;
    const isDue =
      fault && this.writes.length >= fault.at && (fault.by === 'kill' || call !== 'unlink');
    this.writes.push(call);
    change(!isDue);
    if (!isDue) return;
    if (fault.by === 'kill') await new Promise(() => this.onKilled());
    throw new Error('ENOSPC (No space left on device)');
  }

  private open({ name, location = this.defaultFolder, readOnly = false }) {
    fs.mkdirSync(location, { recursive: true });
    const path = join(location, name);
    const connection = withSqliteCodes(() => new DatabaseSync(path, { readOnly }));
    this.connections.add(connection);

    const executeSync = (statement, params = []) => ({
      rows: withSqliteCodes(() => connection.prepare(statement).all(...params)),
    });
    const close = () => {
      this.connections.delete(connection);
      connection.close();
    };
    return {
      executeSync,
      execute: async (statement, params) => executeSync(statement, params),
      prepareStatement: (statement) => {
        const prepared = withSqliteCodes(() => connection.prepare(statement));
        let bound = [];
        return {
          bindSync: (params) => (bound = params),
          // It runs later, on another thread, with whatever is bound by then.
          execute: async () => {
            await Promise.resolve();
            const rows = withSqliteCodes(() => prepared.all(...bound));
            return { rows, metadata: prepared.columns() };
          },
        };
      },
      close,
    };
  }
}
