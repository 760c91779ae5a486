import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { buildPack } from './buildPack';

jest.setTimeout(120_000);

let folder;
beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'pack-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

test('the same sources give the same bytes', async () => {
  const outputs = ['a.sqlite', 'b.sqlite'].map((name) => path.join(folder, name));
  for (const output of outputs) await buildPack({ output, headings: true });

  expect(readFileSync(outputs[0]).equals(readFileSync(outputs[1]))).toBe(true);
  expect(readdirSync(folder).filter((name) => name.endsWith('.tmp'))).toEqual([]);
});

test('a pack can be built without headings and aliases', async () => {
  const output = path.join(folder, 'pack.sqlite');
  await buildPack({ output, headings: false });

  const db = new DatabaseSync(output, { readOnly: true });
  const counts = db
    .prepare(
      `SELECT count(number) AS articles, count(coalesce(heading, heading_en, aliases)) AS headings
       FROM article WHERE document_id = 'cc-2020'`,
    )
    .get();
  db.close();
  expect(counts).toMatchObject({ articles: 1260, headings: 0 });
});

test('a missing source stops the build and leaves the earlier pack as it was', async () => {
  const output = path.join(folder, 'pack.sqlite');
  writeFileSync(output, 'earlier');

  await expect(buildPack({ output, headings: true, origin: { mirror: folder } })).rejects.toThrow(
    /\.md is missing/,
  );
  expect(readdirSync(folder)).toEqual(['pack.sqlite']);
  expect(readFileSync(output, 'utf8')).toBe('earlier');
});
