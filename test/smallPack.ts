import { copyFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { PACK } from './pack';

/** Writes a copy of a pack with `changes` made to it, and returns its path. */
export function changedPack(file: string, changes: string, from = PACK) {
  copyFileSync(from, file);
  const pack = new DatabaseSync(file, { enableForeignKeyConstraints: false });
  pack.exec(changes);
  pack.close();
  return file;
}

/** Three articles of each of two documents, with no index. Article 1 of the Code names the version. */
export function smallPack(file: string, version: number, changes = '') {
  const pack = new DatabaseSync(file);
  pack.prepare('ATTACH ? AS built').run(PACK);
  const tables = pack
    .prepare(`SELECT name FROM pragma_table_list WHERE schema = 'built' AND type = 'table'`)
    .all()
    .filter(({ name }) => !name.startsWith('sqlite_'));
  const rows = {
    meta: 'TRUE',
    document: `id IN ('cc-2020', 'lending-2020')`,
    article: `document_id IN ('cc-2020', 'lending-2020') AND number <= 3`,
  };
  for (const { name } of tables) {
    pack.exec(`CREATE TABLE ${name} AS SELECT * FROM built.${name} WHERE ${rows[name] ?? 'FALSE'}`);
  }
  pack.exec(`
    DETACH built;
    UPDATE meta SET value = '${version}' WHERE key = 'content_version';
    UPDATE article SET text_zh = 'version ${version}' WHERE id = 'cc-2020:1';
    ${changes}`);
  pack.close();
  return file;
}
