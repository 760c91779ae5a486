import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { DatabaseSync } from 'node:sqlite';

/** Works out every article's lists and counts afresh from the pack's links. */
export function writeLists(db: DatabaseSync): void {
  db.exec(readFileSync(path.join(__dirname, 'lists.sql'), 'utf8'));
}
