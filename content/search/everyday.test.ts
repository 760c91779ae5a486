import { DatabaseSync } from 'node:sqlite';
import { hasChinese } from '../../src/store/law/fold';
import { PACK_FILE } from '../paths';
import { readEveryday } from './everyday';

const everyday = readEveryday();
const rows = new DatabaseSync(PACK_FILE, { readOnly: true })
  .prepare('SELECT id, document_id AS documentId, number FROM article')
  .all();

test('everyday wording is all for rows that exist', () => {
  const ids = new Set(rows.map(({ id }) => id));
  expect([...everyday.keys()].filter((id) => !ids.has(id))).toEqual([]);
});

test('every article of the Code has questions in both languages', () => {
  const lacking = rows
    .filter(({ documentId, number }) => documentId === 'cc-2020' && number)
    .filter(({ id }) => new Set(everyday.get(id)?.asks.map(hasChinese)).size < 2);
  expect(lacking).toEqual([]);
});
