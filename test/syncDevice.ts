import { DatabaseSync } from 'node:sqlite';
import { CloudKitStandIn } from '../scripts/remotes/cloudKitStandIn';
import { MemoryWebDav } from '../scripts/remotes/memoryWebDav';
import { nodeSql } from '../src/store/db/host.node';
import { inTurn, withTransactions } from '../src/store/db/transactions';
import { openUserData } from '../src/store/db/user/userData';
import { newRecord } from '../src/store/notes/record';
import { readRecord, setDeleted, writeRecord } from '../src/store/notes/records';
import { syncOnce } from '../src/store/sync/engine/cycle';
import { readDevice, startSyncing } from '../src/store/sync/engine/device';
import { webServices } from '../src/store/sync/remotes/icloud/cloudKit';
import { ICloudRemote } from '../src/store/sync/remotes/icloud/iCloudRemote';
import { WebDavRemote } from '../src/store/sync/remotes/webdav/webDavRemote';

const SOURCE = { type: 'code', titleZh: '法', shortTitle: '法', titleEn: null };
const ARTICLE = {
  id: 'cc-2020:1',
  number: 1,
  numberLabel: '第一条',
  textZh: '条文。',
  textEn: null,
};
const CLOUDKIT = { url: '', container: 'iCloud.test', environment: 'development', apiToken: 'api' };

export function webDavCloud(
  server = new MemoryWebDav(),
  login = { url: 'https://dav/', user: 'u', password: 'p' },
) {
  return {
    server,
    remoteFor: (device, send) => new WebDavRemote(login, device.id, send),
    empty: () => void (server.files = null),
    stored: () => [...server.files.values()].join(),
  };
}

export function iCloud(server = new CloudKitStandIn()) {
  return {
    server,
    remoteFor(device, send) {
      // As on iOS, where the device gives a new token when the last is no good.
      const session = {
        token: async () => (device.token ??= server.signIn()),
        keep: async (token) => void (device.token = token),
      };
      return new ICloudRemote(webServices(CLOUDKIT, session, send));
    },
    empty: () => server.zones.clear(),
    stored: () => JSON.stringify([...server.zones.get('first').records.values()]),
  };
}

export const CLOUDS = [
  ['WebDAV', webDavCloud],
  ['iCloud', iCloud],
];

/** A device with a real database. `beforeStatement` may throw, to stop it as a kill would. */
export class Device {
  beforeStatement = () => undefined;

  constructor(cloud) {
    this.cloud = cloud;
    this.file = new DatabaseSync(':memory:');
    const sql = nodeSql(this.file);
    const all = async (statement, params) => {
      if (statement !== 'ROLLBACK') this.beforeStatement();
      return sql.all(statement, params);
    };
    this.db = openUserData({ openUserData: async () => withTransactions(inTurn({ all })) });
  }

  static async on(cloud, id?) {
    const device = new Device(cloud);
    if (id) await device.db.all('UPDATE device SET id = ?', [id]);
    device.id = (await readDevice(device.db)).id;
    const account = await cloud.remoteFor(device, cloud.server.send).account();
    await device.db.transaction((sql) => startSyncing(sql, account));
    return device;
  }

  /** Gives how many things it could not read. */
  async sync(send = this.cloud.server.send) {
    const remote = this.cloud.remoteFor(this, send);
    await syncOnce(this.db, remote);
    return remote.unreadable();
  }

  async add(fields, kind = 'note') {
    const record = { ...newRecord(kind, SOURCE, ARTICLE, 'zh'), ...fields };
    await this.db.transaction((sql) => writeRecord(sql, record));
    return record.id;
  }

  edit(id, fields) {
    return this.db.transaction(async (sql) =>
      writeRecord(sql, { ...(await readRecord(sql, id)), ...fields, updatedAt: Date.now() }),
    );
  }

  remove(id, deleted = true) {
    return this.db.transaction((sql) => setDeleted(sql, id, deleted));
  }

  records() {
    return this.db.all(
      'SELECT id, kind, body, tags, copy_of, updated_at, sort_at FROM record WHERE deleted_at IS NULL ORDER BY id',
    );
  }

  async bodies() {
    return (await this.records()).map(({ body }) => body).sort();
  }
}
