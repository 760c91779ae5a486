import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { defaultOrigin } from './origin';

test('prefers CONTENT_MIRROR, then the corpus beside the repository, then a download', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'origin-'));
  const root = path.join(folder, 'repository');
  const corpus = path.join(folder, 'shared', 'corpus');

  expect(defaultOrigin({}, root)).toMatchObject({ cache: path.join(root, '.cache', 'sources') });
  mkdirSync(corpus, { recursive: true });
  expect(defaultOrigin({}, root)).toEqual({ mirror: corpus });
  expect(defaultOrigin({ CONTENT_MIRROR: 'texts' }, root)).toEqual({
    mirror: path.join(root, 'texts'),
  });
  rmSync(folder, { recursive: true });
});
