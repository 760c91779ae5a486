import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readSituations } from './situations';

function read(files) {
  const folder = mkdtempSync(path.join(tmpdir(), 'situations-'));
  try {
    for (const [name, text] of Object.entries(files)) writeFileSync(path.join(folder, name), text);
    return readSituations(folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

test('a question in two files counts once, without its question words', () => {
  expect(
    read({ 'a.yaml': '借钱不还怎么办: [675, 577]', 'b.yaml': '借钱不还怎么办: [676, 675]' }),
  ).toEqual([{ subject: '借钱不还,', answers: ['cc-2020:675', 'cc-2020:577', 'cc-2020:676'] }]);
});

test.each(['问: []', '问: [0]', '问: [1261]', '问: [5, 5]', '问: 5', '问: [5]\n问: [6]'])(
  '%j is refused, with the name of its file',
  (text) => expect(() => read({ 'bad.yaml': text })).toThrow(/bad\.yaml/),
);
