import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readHeadings, withHeadings } from './headings';

const entry = (number) => `${number}: { zh: 甲, en: A, aliases: [乙] }\n`;

function load(...files) {
  const folder = mkdtempSync(path.join(tmpdir(), 'headings-'));
  try {
    files.forEach((text, index) => writeFileSync(path.join(folder, `book-${index}.yaml`), text));
    return withHeadings({ articles: [{}, { number: 1 }, { number: 2 }] }, readHeadings(folder));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

test('gives each numbered article its heading', () => {
  const heading = { heading: '甲', headingEn: 'A', aliases: ['乙'] };
  expect(load(entry(1), entry(2)).articles).toEqual([
    {},
    { number: 1, ...heading },
    { number: 2, ...heading },
  ]);
});

test.each([
  ['a missing heading', [entry(1)], 'article 2 is missing'],
  ['a heading without an article', [entry(1) + entry(2) + entry(3)], 'no article 3'],
  ['a repeat in one file', [entry(1) + entry(2) + entry(2)], 'unique'],
  ['a repeat across files', [entry(1) + entry(2), entry(2)], 'already has a heading'],
  ['a misspelt field', ['1: { zh: 甲, en: A, alias: [乙] }'], 'alias'],
])('refuses %s', (_, files, message) => {
  expect(() => load(...files)).toThrow(message);
});
