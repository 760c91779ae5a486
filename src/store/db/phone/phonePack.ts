import { moveAssetsDatabase } from '@op-engineering/op-sqlite';
import { PACK_SETTINGS } from '../packSettings';
import { connect, deleteFile, reusingStatements, withFile, type Connection } from './phoneFiles';
import { folders } from './phoneFolders';
import { forgetCopy, listCopies, recordCopy } from './phonePackLedger';
import { findDamage } from '../quickCheck';
import type { Sql } from '../sql';

/** Opens the app's pack of this name, first copying it out of the app if no sound copy exists. */
export async function openBundledPack(name: string): Promise<Sql> {
  const copies = await listCopies();

  // Older copies go first, to make room. One that resists stays in the ledger for the next launch.
  for (const copy of copies) {
    if (copy.name !== name) await removeCopy(copy.name).catch(() => undefined);
  }

  if (copies.some((copy) => copy.name === name && copy.checked)) {
    const pack = await openCopy(name).catch(() => undefined);
    if (pack) return pack;
  }
  await makeCopy(name);
  return openCopy(name);
}

/** Reading the schema is quick, and fails if the file is shorter than its header says. */
async function openCopy(name: string): Promise<Connection> {
  const pack = connect({ location: folders.pack, name, readOnly: true }, reusingStatements);
  try {
    for (const setting of PACK_SETTINGS) await pack.all(setting);
    const tables = await pack.all('SELECT 1 FROM sqlite_schema LIMIT 1');
    if (tables.length === 0) throw new Error(`The copy of ${name} is empty.`);
    return pack;
  } catch (error) {
    pack.close();
    throw error;
  }
}

async function makeCopy(name: string): Promise<void> {
  deleteFile(folders.pack, name);
  await recordCopy({ name, checked: 0 });
  try {
    if (!(await moveAssetsDatabase({ filename: name, overwrite: true }))) {
      throw new Error(`Could not copy ${name} out of the app. The device may be full.`);
    }
    // iOS backs up the folder that op-sqlite extracts to, so SQLite itself writes the lasting copy.
    await withFile({ location: folders.extracted, name, readOnly: true }, (sql) =>
      sql.all('VACUUM INTO ?', [`${folders.pack}/${name}`]),
    );
  } finally {
    deleteFile(folders.extracted, name);
  }
  await checkCopy(name);
  await recordCopy({ name, checked: 1 });
}

async function checkCopy(name: string): Promise<void> {
  const damage = await withFile({ location: folders.pack, name, readOnly: true }, findDamage);
  if (damage !== null) throw new Error(`The copy of ${name} is damaged: ${damage}`);
}

async function removeCopy(name: string): Promise<void> {
  deleteFile(folders.extracted, name);
  deleteFile(folders.pack, name);
  await forgetCopy(name);
}
