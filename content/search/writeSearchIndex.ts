import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { DatabaseSync } from 'node:sqlite';
import { cleanQuery, foldText } from '../../src/store/law/fold';
import { DOCUMENT_TYPES } from '../../src/store/law/types';
import { FIELDS } from '../../src/store/search/indexMeta';
import {
  encodeText,
  INITIAL_DIGITS,
  markWordStarts,
  tokensOf,
} from '../../src/store/search/needles';
import { encodeRanked, RANKED_MARK, type TypeEnds } from '../../src/store/search/postings';
import { ContentError } from '../ContentError';
import { findFrequentNeedles, type EncodedLine } from './frequentNeedles';
import { namesOf, readSearchableRows, type SearchableRow } from './searchableRows';
import { traditionalTable } from './traditionalTable';

interface FoldedLine {
  position: number;
  field: number;
  start: number;
  folded: string;
}

function linesOf(row: SearchableRow): FoldedLine[] {
  const fields = [
    [FIELDS.textZh, row.textZh],
    [FIELDS.textEn, row.textEn],
    [FIELDS.name, namesOf(row).join('\n') || null],
  ] as const;
  return fields.flatMap(([field, text]) => {
    let next = 1;
    return (text?.split('\n') ?? []).map((line) => {
      const start = next;
      next += [...line].length + 1;
      return { position: row.position, field, start, folded: foldText(line) };
    });
  });
}

/** The engine tells a row's type by its position, so each type's rows must stand together. */
function typeEndsOf(rows: SearchableRow[]): TypeEnds {
  const ends = DOCUMENT_TYPES.map(() => 0);
  for (const { id, position, documentType } of rows) {
    const type = DOCUMENT_TYPES.indexOf(documentType);
    if (ends[type] !== ends.at(-1)) throw new ContentError(`${id} stands after a later type.`);
    ends.fill(position, type);
    if (position >= RANKED_MARK) {
      throw new ContentError(`The search index holds at most ${RANKED_MARK - 1} rows.`);
    }
  }
  return ends;
}

function alphabetOf(lines: FoldedLine[]): string[] {
  const counts = new Map([...INITIAL_DIGITS].map((digit) => [digit, Number.MAX_SAFE_INTEGER]));
  for (const { folded } of lines) {
    for (const char of folded.replace(/[a-z0-9 ]+/g, '')) {
      counts.set(char, (counts.get(char) ?? 0) + 1);
    }
  }
  return [...counts].sort(([, a], [, b]) => b - a).map(([char]) => char);
}

function writeLines(db: DatabaseSync, lines: FoldedLine[], alphabet: string): EncodedLine[] {
  const insertLine = db.prepare('INSERT INTO search_line VALUES (?, ?, ?, ?, ?)');
  const insertGrams = db.prepare('INSERT INTO search_gram (rowid, tokens) VALUES (?, ?)');
  return lines.map(({ position, field, start, folded }, id) => {
    const text = encodeText(markWordStarts(folded), alphabet);
    insertLine.run(id, position, field, start, text);
    insertGrams.run(BigInt(id), tokensOf(folded, alphabet));
    return { position, text };
  });
}

function writeFrequentNeedles(db: DatabaseSync, lines: EncodedLine[], typeEnds: TypeEnds): void {
  const insertNeedle = db.prepare('INSERT INTO search_frequent VALUES (?, ?)');
  const insertList = db.prepare('INSERT INTO search_list VALUES (?, ?)');
  // Needles that always occur together, as 当事人 and 事人 do, share one list.
  const listIds = new Map<string, number>();
  findFrequentNeedles(lines, (needle, hitCounts) => {
    const ranked = encodeRanked(hitCounts, typeEnds);
    const id = listIds.get(ranked) ?? listIds.size;
    if (id === listIds.size) insertList.run(id, ranked);
    listIds.set(ranked, id);
    insertNeedle.run(needle, id);
  });
}

function writeNames(db: DatabaseSync, rows: SearchableRow[], alphabet: string): void {
  const insertTitles = db.prepare('INSERT INTO search_title VALUES (?, ?)');
  const positionsByName = new Map<string, Set<number>>();
  for (const row of rows) {
    if (row.titles) insertTitles.run(row.position, row.titles);
    for (const name of namesOf(row)) {
      const key = encodeText(foldText(cleanQuery(name)), alphabet);
      positionsByName.set(key, (positionsByName.get(key) ?? new Set<number>()).add(row.position));
    }
  }
  const insertName = db.prepare('INSERT INTO search_name VALUES (?, ?)');
  for (const [name, positions] of positionsByName) {
    insertName.run(name, JSON.stringify([...positions]));
  }
}

/** Adds the search tables to a pack that has all its articles. */
export function writeSearchIndex(db: DatabaseSync): void {
  const rows = readSearchableRows(db);
  const typeEnds = typeEndsOf(rows);
  const lines = rows.flatMap(linesOf);
  const characters = alphabetOf(lines);
  const alphabet = characters.join('');
  const { traditional, simplified } = traditionalTable(new Set(characters));

  db.exec('SAVEPOINT search_index');
  db.exec(readFileSync(path.join(__dirname, 'schema.sql'), 'utf8'));
  db.prepare('INSERT INTO search_meta VALUES (?, ?, ?, ?)').run(
    alphabet,
    traditional,
    simplified,
    JSON.stringify(typeEnds),
  );
  writeFrequentNeedles(db, writeLines(db, lines, alphabet), typeEnds);
  writeNames(db, rows, alphabet);
  db.exec(`INSERT INTO search_gram (search_gram) VALUES ('optimize'); RELEASE search_index`);
}
