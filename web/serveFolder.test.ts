import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSite } from '../scripts/browser/site';

const FILES = {
  'index.html': 'app',
  'content/latest': '{}',
  'packs/2.sqlite.gzip': '0123456789',
  'audio/clip.m4a': '0123456789',
};

let root, site;
beforeAll(async () => {
  root = fs.mkdtempSync(join(tmpdir(), '.site-'));
  for (const [file, text] of Object.entries(FILES)) {
    fs.mkdirSync(join(root, file, '..'), { recursive: true });
    fs.writeFileSync(join(root, file), text);
  }
  site = await startSite(root);
});
afterAll(() => {
  site.stop();
  fs.rmSync(root, { recursive: true });
});

test.each([
  ['bytes=0-0', 206, 'bytes 0-0/10', '0'],
  ['bytes=-5', 206, 'bytes 5-9/10', '56789'],
  ['bytes=-50', 206, 'bytes 0-9/10', '0123456789'],
  ['bytes=7-', 206, 'bytes 7-9/10', '789'],
  ['bytes=8-99', 206, 'bytes 8-9/10', '89'],
  ['bytes=5-2', 416, 'bytes */10', ''],
  ['bytes=10-', 416, 'bytes */10', ''],
  ['pages=1-2', 200, null, '0123456789'],
])('Range: %s gives %i', async (Range, ...expected) => {
  const answer = await fetch(`${site.url}/audio/clip.m4a`, { headers: { Range } });
  expect([answer.status, answer.headers.get('Content-Range'), await answer.text()]).toEqual(
    expected,
  );
});

test.each([
  ['/', 200, 'public, max-age=0', 'app'],
  ['/read/cc-2020:1?q=a.b', 200, 'public, max-age=0', 'app'],
  ['/read/%E0%A4%A', 200, 'public, max-age=0', 'app'],
  [`/read/${'x'.repeat(5000)}`, 200, 'public, max-age=0', 'app'],
  ['/content/latest', 200, 'public, max-age=0', '{}'],
  ['/packs/2.sqlite.gzip', 200, 'public, max-age=31536000, immutable', '0123456789'],
  ['/packs/3.sqlite.gzip', 404, 'no-store', ''],
  ['/audio/none.m4a', 404, 'no-store', ''],
  ['/packs/', 404, 'no-store', ''],
])('answers address %# as it should', async (address, ...expected) => {
  const answer = await fetch(site.url + address);
  expect([answer.status, answer.headers.get('Cache-Control'), await answer.text()]).toEqual(
    expected,
  );
});
