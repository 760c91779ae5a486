import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { DatabaseSync } from 'node:sqlite';
import { cleanQuery, foldText } from '../../src/store/law/fold';
import { unhyphenate } from '../../src/store/law/terms';
import { DOCUMENT_TYPES } from '../../src/store/law/types';
import { wholeNameKey } from '../../src/store/search/index/keys';
import { encodeList } from '../../src/store/search/index/postings';
import { findExactTerms, type HitCounts } from './exactTerms';
import { namesOf, readSearchableRows, searchableText, type SearchableRow } from './searchableRows';
import { traditionalTable } from './traditionalTable';

function exactLists(rows: SearchableRow[]): Map<string, HitCounts> {
  const lists = new Map<string, HitCounts>();
  findExactTerms(
    rows.map((row) => ({
      position: row.position,
      text: unhyphenate(foldText(searchableText(row))),
    })),
    (term, hitCounts) => lists.set(term, hitCounts),
  );
  for (const row of rows) {
    for (const name of namesOf(row)) {
      const key = wholeNameKey(foldText(cleanQuery(name)));
      lists.set(key, (lists.get(key) ?? new Map()).set(row.position, 1));
    }
  }
  return lists;
}

/** A character for each position from 0, which no row has. */
function byPosition(rows: SearchableRow[], code: (row: SearchableRow) => number): string {
  const codes = Array<string>((rows.at(-1)?.position ?? 0) + 1).fill('\x01');
  for (const row of rows) codes[row.position] = String.fromCharCode(code(row));
  return codes.join('');
}

function writeRows(db: DatabaseSync, rows: SearchableRow[]): void {
  const insert = db.prepare('INSERT INTO search_row VALUES (?, ?, ?)');
  for (const row of rows) {
    const hasWideLetters = /[０-９Ａ-Ｚａ-ｚ]/.test(searchableText(row));
    if (row.titles || hasWideLetters) insert.run(row.position, row.titles, Number(hasWideLetters));
  }
}

/** Adds the search tables to a pack that has all its articles. */
export function writeSearchIndex(db: DatabaseSync): void {
  const rows = readSearchableRows(db);
  const lists = exactLists(rows);
  const { traditional, simplified } = traditionalTable(new Set(lists.keys()));

  db.exec('SAVEPOINT search_index');
  db.exec(readFileSync(path.join(__dirname, 'schema.sql'), 'utf8'));
  db.prepare('INSERT INTO search_meta VALUES (?, ?, ?)').run(
    traditional,
    simplified,
    byPosition(rows, (row) => DOCUMENT_TYPES.indexOf(row.documentType) + 1),
  );
  const insertTerm = db.prepare('INSERT INTO search_term VALUES (?, ?)');
  for (const [term, hitCounts] of lists) insertTerm.run(term, encodeList(hitCounts));
  writeRows(db, rows);
  db.exec('RELEASE search_index');
}
