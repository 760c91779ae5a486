import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { DatabaseSync } from 'node:sqlite';
import { cleanQuery, foldText } from '../../src/store/law/fold';
import { mustStartWord, unhyphenate } from '../../src/store/law/terms';
import { DOCUMENT_TYPES } from '../../src/store/law/types';
import { countByType } from '../../src/store/search/exact/filters';
import { wholeNameKey } from '../../src/store/search/index/keys';
import { encodeList } from '../../src/store/search/index/postings';
import { encodeTally } from '../../src/store/search/index/tallies';
import type { RankingData } from '../../src/store/search/ranked/model';
import { findExactTerms, type HitCounts } from './exactTerms';
import { examplesOf } from './examples';
import { nameTable } from './nameTable';
import { withHints, type RankedRow } from './rankingFields';
import { rankingLists } from './rankingLists';
import { namesOf, readSearchableRows, searchableText, type SearchableRow } from './searchableRows';
import { readSituations } from './situations';
import { readSynonyms } from './synonyms';
import { traditionalTable } from './traditionalTable';
import { englishVocabulary, soundTable, vocabulary } from './vocabulary';

/** From this many rows on, reading a list's counts is quicker than counting. */
const LONG_LIST = 150;
/** A Latin string in this many rows is stored as a tally, unless ranking reads its list. */
const COMMON = 250;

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
function byPosition(rows: RankedRow[], code: (row: RankedRow) => number): string {
  const codes = Array<string>((rows.at(-1)?.position ?? 0) + 1).fill('\x01');
  for (const row of rows) codes[row.position] = String.fromCharCode(code(row));
  return codes.join('');
}

function writeRows(db: DatabaseSync, rows: SearchableRow[]): void {
  const insert = db.prepare('INSERT INTO search_row VALUES (?, ?, ?)');
  for (const row of rows) {
    const hasOddLetters =
      /[０-９Ａ-Ｚａ-ｚ]/.test(searchableText(row)) ||
      (!!row.textEn && /[a-z\d]/i.test(row.textZh));
    if (row.titles || hasOddLetters) insert.run(row.position, row.titles, Number(hasOddLetters));
  }
}

/** Adds the search tables to a pack that has all its articles and links. */
export function writeSearchIndex(db: DatabaseSync): void {
  const situations = readSituations();
  const rows = withHints(db, readSearchableRows(db), situations);
  const exact = exactLists(rows);
  const { terms, lengthOf, priorOf } = rankingLists(rows, exact, examplesOf(situations, rows));
  const { traditional, simplified } = traditionalTable(new Set([...terms.keys(), ...exact.keys()]));
  const types = byPosition(rows, (row) => DOCUMENT_TYPES.indexOf(row.documentType) + 1);
  const ranking: RankingData = {
    ...readSynonyms(),
    lengths: byPosition(rows, lengthOf),
    priors: byPosition(rows, priorOf),
    places: byPosition(rows, ({ place }) => place),
    sounds: soundTable(),
  };

  db.exec('SAVEPOINT search_index');
  db.exec(readFileSync(path.join(__dirname, 'schema.sql'), 'utf8'));
  db.prepare('INSERT INTO search_meta VALUES (?, ?, ?)').run(traditional, simplified, types);
  const insertData = db.prepare('INSERT INTO search_data VALUES (?, ?)');
  insertData.run('catalogue', JSON.stringify(nameTable(db)));
  insertData.run('ranking', JSON.stringify(ranking));

  const insertTerm = db.prepare('INSERT INTO search_term VALUES (?, ?, ?, ?, ?)');
  for (const key of [...new Set([...exact.keys(), ...terms.keys()])].sort()) {
    const [hits = new Map(), term] = [exact.get(key), terms.get(key)];
    insertTerm.run(
      key,
      hits.size >= COMMON && mustStartWord(key) && !term ? encodeTally(hits) : encodeList(hits),
      hits.size >= LONG_LIST ? JSON.stringify(countByType([...hits.keys()], types)) : null,
      term?.rarity ?? null,
      encodeList(term?.hints ?? []),
    );
  }
  const insertWord = db.prepare('INSERT INTO search_word VALUES (?, ?, ?)');
  const synonyms = ranking.synonyms.flat(2);
  for (const { sound, word, uses } of vocabulary(
    rows,
    synonyms,
    (one) => exact.get(one)?.size ?? 0,
  )) {
    insertWord.run(sound, word, uses);
  }
  const insertEnglish = db.prepare('INSERT INTO search_english_word VALUES (?, ?)');
  for (const entry of englishVocabulary(rows)) insertEnglish.run(...entry);
  writeRows(db, rows);
  db.exec('RELEASE search_index');
}
