import type { Connection, Host, Sql } from '../db/sql';
import { CODE_ID } from '../law/ids';
import { readDocuments, readSubjects, type Catalogue } from '../library/documents';
import { readOutline, type Outline } from '../library/outline';
import { factsOf, META_QUERY, PACK_FORMAT } from './format';
import { describeName, packName, type StoredFile } from './names';
import type { PackStorage } from './storage';

/** What the first screen shows. */
interface Contents {
  catalogue: Catalogue;
  codeOutline: Outline;
}

export interface OpenPack extends Contents {
  name: string;
  version: number;
  connection: Connection;
}

/** A storage that cannot be listed, as in some private windows, holds nothing. */
export async function listFiles(storage: PackStorage): Promise<StoredFile[]> {
  return (await storage.list().catch(() => [])).map(describeName);
}

/** A file that resists is removed at a later start. */
export async function removeFiles(storage: PackStorage, files: { name: string }[]): Promise<void> {
  for (const { name } of files) await storage.remove(name).catch(() => undefined);
}

/** Reads what the app needs to start, and throws unless the pack is this version in our format. */
export async function checkPack(pack: Sql, version: number): Promise<Contents> {
  const [meta, documents, subjects, outline] = await Promise.all([
    pack.all<Record<string, unknown>>(META_QUERY),
    readDocuments(pack),
    readSubjects(pack),
    readOutline(pack, CODE_ID),
  ]);
  const facts = factsOf(meta);
  if (facts.format !== PACK_FORMAT || facts.version !== version) {
    throw new Error(`The pack is version ${facts.version} in format ${facts.format}.`);
  }
  const catalogue = {
    documents,
    subjects,
    contentVersion: String(version),
    lawAsOf: facts.lawAsOf,
  };
  // Frozen at the top, so that Immer does not walk every row to freeze it.
  return { catalogue: Object.freeze(catalogue), codeOutline: Object.freeze(outline) };
}

async function checked(
  { name, version }: Pick<OpenPack, 'name' | 'version'>,
  opening: Promise<Connection>,
): Promise<OpenPack> {
  const connection = await opening;
  try {
    return { name, version, connection, ...(await checkPack(connection, version)) };
  } catch (error) {
    connection.close();
    throw error;
  }
}

/** Opens the newest of the wanted packs that is sound. One that is not stays: it may open later. */
export async function openStored(
  storage: PackStorage,
  isWanted: (file: StoredFile) => boolean,
): Promise<OpenPack | undefined> {
  const files = (await listFiles(storage))
    .filter((file) => file.format === PACK_FORMAT && !file.isPart && isWanted(file))
    .sort((a, b) => b.version - a.version);
  for (const file of files) {
    const pack = await checked(file, storage.open(file.name)).catch(() => undefined);
    if (pack) return pack;
  }
  return undefined;
}

/** Opens a downloaded pack if it is newer than the bundled one, and the bundled one otherwise. */
export async function openNewest(
  { packs, settings: { bundledPack } }: Host,
  onProgress: (fraction: number) => void,
): Promise<OpenPack> {
  const bundled = { name: packName(bundledPack), version: bundledPack.version };
  const stored = await openStored(
    packs,
    ({ name, version }) => version > bundled.version || name === bundled.name,
  );
  if (stored) return stored;

  // What this release cannot read goes first, to make room.
  const unreadable = (await listFiles(packs)).filter(({ format }) => format < PACK_FORMAT);
  await removeFiles(packs, unreadable);
  try {
    return await checked(bundled, packs.openBundled(bundled.name, onProgress));
  } catch (error) {
    // A full disk or a cut line must not cost the user the law that they had.
    const older = await openStored(packs, () => true);
    if (older) return older;
    throw error;
  }
}

/** Removes the packs and downloads that the open one has made needless. */
export async function removeOlder(storage: PackStorage, open: OpenPack): Promise<void> {
  const needless = (await listFiles(storage)).filter(
    ({ name, format, version }) =>
      name !== open.name &&
      (format < PACK_FORMAT || (format === PACK_FORMAT && version <= open.version)),
  );
  await removeFiles(storage, needless);
}
