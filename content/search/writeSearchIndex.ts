import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { DatabaseSync } from 'node:sqlite';
import { cleanQuery, foldText, hasLetters } from '../../src/store/law/fold';
import { DOCUMENT_TYPES } from '../../src/store/law/types';
import { FIELDS } from '../../src/store/search/indexMeta';
import {
  encodeText,
  INITIAL_DIGITS,
  markWordStarts,
  tokensOf,
} from '../../src/store/search/needles';
import {
  encodeRanked,
  RANKED_MARK,
  typesByPosition,
  type TypeEnds,
} from '../../src/store/search/postings';
import { encodeLabel } from '../../src/store/search/storedLabel';
import { ContentError } from '../ContentError';
import { findFrequentNeedles, type EncodedLine } from './frequentNeedles';
import { namesOf, readSearchableRows, type SearchableRow } from './searchableRows';
import { traditionalTable } from './traditionalTable';

interface FoldedLine {
  position: number;
  field: number;
  start: number;
  size: number;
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
      const size = Buffer.byteLength(line);
      next += size + 1;
      return { position: row.position, field, start, size, folded: foldText(line) };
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
  const insertLine = db.prepare('INSERT INTO search_line VALUES (?, ?, ?, ?, ?, ?)');
  const insertGrams = db.prepare('INSERT INTO search_gram (rowid, tokens) VALUES (?, ?)');
  return lines.map(({ position, field, start, size, folded }, id) => {
    const text = encodeText(markWordStarts(folded), alphabet);
    insertLine.run(id, position, field, start, size, text);
    insertGrams.run(BigInt(id), tokensOf(folded, alphabet));
    return { position, text };
  });
}

function writeFrequentNeedles(db: DatabaseSync, lines: EncodedLine[], typeEnds: TypeEnds): void {
  const insertNeedle = db.prepare('INSERT INTO search_frequent VALUES (?, ?)');
  const insertList = db.prepare('INSERT INTO search_list VALUES (?, ?)');
  const types = typesByPosition(typeEnds);
  // Needles that always occur together, as 当事人 and 事人 do, share one list.
  const listIds = new Map<string, number>();
  findFrequentNeedles(lines, (needle, hitCounts) => {
    const ranked = encodeRanked(hitCounts, types);
    const id = listIds.get(ranked) ?? listIds.size;
    if (id === listIds.size) insertList.run(id, ranked);
    listIds.set(ranked, id);
    insertNeedle.run(needle, id);
  });
}

/** Lines are numbered in order: each row's Chinese, its English and its names. */
function writeRows(db: DatabaseSync, rows: SearchableRow[]): void {
  const insertRow = db.prepare('INSERT INTO search_row VALUES (?, ?, ?, ?, ?, ?)');
  let first = 0;
  for (const row of rows) {
    const lines = linesOf(row);
    const firstWhere = (test: (line: FoldedLine) => boolean): number | null =>
      lines.some(test) ? first + lines.findIndex(test) : null;
    insertRow.run(
      row.position,
      first,
      firstWhere(({ field }) => field === FIELDS.textEn),
      firstWhere(({ folded }) => hasLetters(folded)),
      first + lines.findLastIndex(({ field }) => field !== FIELDS.name),
      encodeLabel(row),
    );
    first += lines.length;
  }
}

function writeNames(db: DatabaseSync, rows: SearchableRow[], alphabet: string): void {
  const positionsByName = new Map<string, Set<number>>();
  for (const row of rows) {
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
  writeRows(db, rows);
  writeNames(db, rows, alphabet);
  db.exec(`INSERT INTO search_gram (search_gram) VALUES ('optimize'); RELEASE search_index`);
}
