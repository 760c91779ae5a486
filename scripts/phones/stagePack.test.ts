import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { smallPack } from '../../test/smallPack';
import { stagePack } from './stagePack';

const CONTENT_PUBLIC_KEY = 'a'.repeat(64);

function stage(env) {
  const folder = fs.mkdtempSync(join(tmpdir(), 'stage-'));
  stagePack(smallPack(join(folder, 'pack.sqlite'), 2), folder, env);
  const [settings, lacks] = ['build-settings.json', 'release-lacks.txt'].map((file) =>
    fs.readFileSync(join(folder, file), 'utf8'),
  );
  fs.rmSync(folder, { recursive: true });
  return { ...JSON.parse(settings), lacks: lacks.match(/CONTENT_\w+/g) ?? [] };
}

test('a release has the address and key that it is given', () => {
  expect(stage({ CONTENT_URL: 'https://example.org/law/ ', CONTENT_PUBLIC_KEY })).toMatchObject({
    contentUrl: 'https://example.org/law',
    contentKeys: [CONTENT_PUBLIC_KEY],
    lacks: [],
  });
});

test.each([
  [{}, ['CONTENT_URL', 'CONTENT_PUBLIC_KEY']],
  [{ CONTENT_URL: 'https://example.org' }, ['CONTENT_PUBLIC_KEY']],
  [{ CONTENT_URL: 'http://example.org', CONTENT_PUBLIC_KEY }, ['CONTENT_URL']],
  [{ CONTENT_URL: 'https://', CONTENT_PUBLIC_KEY }, ['CONTENT_URL']],
])('with %j a release lacks %j', (env, lacks) => {
  expect(stage(env).lacks).toEqual(lacks);
});
