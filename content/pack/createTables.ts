import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { DatabaseSync } from 'node:sqlite';

export function createTables(db: DatabaseSync): void {
  for (const file of ['texts.sql', 'links.sql']) {
    db.exec(readFileSync(path.join(__dirname, file), 'utf8'));
  }
}
