import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeAtomically } from './writeAtomically';

test('a write that fails halfway leaves nothing behind', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'atomic-'));
  const failHalfway = (file) => {
    writeFileSync(file, 'half');
    throw new Error('disk full');
  };
  expect(() => writeAtomically(path.join(folder, 'pack'), failHalfway)).toThrow('disk full');
  expect(readdirSync(folder)).toEqual([]);
  rmSync(folder, { recursive: true });
});
