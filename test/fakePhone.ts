/**
 * A phone's files in a temporary folder, and a stand-in for op-sqlite 19.1.2 that works on them
 * through node:sqlite. It follows op-sqlite's cpp/OPBridge.cpp, cpp/OPDatabase.cpp,
 * ios/OPSQLite.mm and OPSQLiteModule.kt, and cannot show that they behave so on a device.
 */
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

const SQLITE_FULL = 13;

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

  /** How often a file was taken out of the app. */
  extractions = 0;
  /** Stops the next copy halfway through a step, by a full disk or by killing the app. */
  fault: { step: 'extract' | 'vacuum'; by: 'full disk' | 'kill' } | undefined;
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

  quitApp() {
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
    return {
      ...constants,
      open: (options) => this.open(options),
      moveAssetsDatabase: (options) => this.moveAssetsDatabase(options),
    };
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
      execute: async (statement, params = []) => {
        const result = executeSync(statement, params);
        if (statement.startsWith('VACUUM INTO') && (await this.interrupts('vacuum', params[0]))) {
          throw Object.assign(new Error('database or disk is full'), { code: SQLITE_FULL });
        }
        return result;
      },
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
      delete: () => {
        close();
        fs.rmSync(path);
        for (const suffix of ['-wal', '-shm', '-journal'])
          fs.rmSync(path + suffix, { force: true });
      },
    };
  }

  /** Takes no destination, keeps a file that exists unless told not to, and never rejects. */
  private async moveAssetsDatabase({ filename, overwrite = false }) {
    const source = join(this.assets, 'assets/custom', filename);
    const destination = join(this.defaultFolder, filename);
    if (fs.existsSync(destination) && !overwrite) return true;
    fs.rmSync(destination, { force: true });
    if (!fs.existsSync(source)) return false;

    this.extractions += 1;
    fs.copyFileSync(source, destination);
    return !(await this.interrupts('extract', destination));
  }

  /** Leaves `file` half-written if the fault is due. After a kill, it never returns. */
  private async interrupts(step, file) {
    const { fault } = this;
    if (!fault || fault.step !== step) return false;
    this.fault = undefined;
    fs.truncateSync(file, Math.floor(fs.statSync(file).size / 2));
    if (fault.by === 'kill') await new Promise(() => this.onKilled());
    return true;
  }
}
