import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { BuildSettings } from '../buildSettings';
import { folderStorage } from '../pack/folderStorage';
import { factsOf, META_QUERY, type PackFacts } from '../pack/format';
import { folderClips } from '../player/clips/clipStore';
import type { Folder } from './folder';
import { PACK_SETTINGS } from './packSettings';
import type { Connection, Host, Sql, SqlValue } from './sql';
import { statementCache } from './statementCache';
import { inTurn, withTransactions } from './transactions';

export function nodeSql(connection: DatabaseSync): Sql {
  const prepared = statementCache((statement) => connection.prepare(statement));
  return {
    async all<Row>(statement: string, params: readonly SqlValue[] = []) {
      return prepared(statement).all(...params) as Row[];
    },
  };
}

function nodeFolder(path: string): Folder {
  const pathOf = (name: string): string => join(path, name);
  return {
    path,
    list: () => fs.readdir(path).catch(() => []),
    sizeOf: async (name) => (await fs.stat(pathOf(name)).catch(() => null))?.size ?? 0,
    async totalSize() {
      const names = await fs.readdir(path).catch(() => []);
      const files = await Promise.all(names.map((name) => fs.stat(pathOf(name))));
      return files.reduce((sum, { size }) => sum + size, 0);
    },
    async read(name, position, length) {
      const file = await fs.open(pathOf(name));
      const { buffer, bytesRead } = await file
        .read(new Uint8Array(length), 0, length, position)
        .finally(() => file.close());
      return buffer.subarray(0, bytesRead);
    },
    async append(name, bytes) {
      await fs.mkdir(path, { recursive: true });
      await fs.appendFile(pathOf(name), bytes);
    },
    sha256: async (name) =>
      createHash('sha256')
        .update(await fs.readFile(pathOf(name)))
        .digest('hex'),
    rename: (from, to) => fs.rename(pathOf(from), pathOf(to)),
    remove: (name) => fs.rm(pathOf(name), { force: true }),
  };
}

async function openPackFile(path: string): Promise<Connection> {
  const pack = new DatabaseSync(path, { readOnly: true });
  pack.exec(PACK_SETTINGS.join(';'));
  return { ...nodeSql(pack), close: () => pack.close() };
}

export function readPackFacts(file: string): PackFacts {
  const pack = new DatabaseSync(file, { readOnly: true });
  try {
    return factsOf(pack.prepare(META_QUERY).all());
  } finally {
    pack.close();
  }
}

interface NodeHost extends Host {
  /** Opens the bundled pack alone, for what needs no store. */
  openPack(): Promise<Sql>;
}

/** The host for tests and benchmarks. It reads `packPath` in place, and has no server unless told. */
export function nodeHost(
  packPath: string,
  userDataPath = ':memory:',
  {
    downloads = join(tmpdir(), `civil-code-${randomUUID()}`),
    ...settings
  }: Partial<BuildSettings> & { downloads?: string } = {},
): NodeHost {
  const openPack = (): Promise<Connection> => openPackFile(packPath);
  const bundledPack = {
    version: readPackFacts(packPath).version,
    url: '',
    sha256: '0'.repeat(64),
    size: 0,
  };
  return {
    settings: { contentUrl: '', contentKeys: [], bundledPack, ...settings },
    packs: folderStorage(nodeFolder(downloads), {
      open: (name) => openPackFile(join(downloads, name)),
      openBundled: openPack,
    }),
    clips: folderClips(nodeFolder(`${downloads}-audio`)),
    openPack,
    openUserData: async () => withTransactions(inTurn(nodeSql(new DatabaseSync(userDataPath)))),
  };
}
