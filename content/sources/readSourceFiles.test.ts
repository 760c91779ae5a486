import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readSourceFiles } from './readSourceFiles';

const TEXT = '示例文本';
const file = {
  repo: 'owner/repo',
  commit: 'c'.repeat(40),
  path: '法律/a.md',
  sha256: createHash('sha256').update(TEXT).digest('hex'),
};

let folder;
beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'sources-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

function put(text, ...parts) {
  const location = path.join(folder, ...parts);
  mkdirSync(path.dirname(location), { recursive: true });
  writeFileSync(location, text);
}

describe('from a mirror', () => {
  const read = () => readSourceFiles([file], { mirror: folder });

  test('reads the file', async () => {
    put(TEXT, file.repo, file.path);
    expect((await read())(file)).toBe(TEXT);
  });

  test('names a missing file and says what to do', async () => {
    await expect(read()).rejects.toThrow(/a\.md is missing.*Restore it.*CONTENT_MIRROR/s);
  });

  test('names an altered file and says what to do', async () => {
    put(`${TEXT}。`, file.repo, file.path);
    await expect(read()).rejects.toThrow(/a\.md is not the file.*SHA-256.*Restore it/s);
  });
});

describe('by download', () => {
  let server, remote, respond, requests;

  beforeEach(async () => {
    requests = [];
    respond = (response) => response.end(TEXT);
    server = createServer((request, response) => {
      requests.push(decodeURI(request.url));
      respond(response);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    remote = {
      baseUrl: `http://127.0.0.1:${server.address().port}`,
      cache: folder,
      timeoutMs: 10_000,
    };
  });
  afterEach(() => {
    server.closeAllConnections();
    server.close();
  });

  test('fetches the pinned commit once, with progress, and then uses the cache', async () => {
    const onProgress = jest.fn();
    expect((await readSourceFiles([file], remote, onProgress))(file)).toBe(TEXT);
    expect((await readSourceFiles([file], remote, onProgress))(file)).toBe(TEXT);

    expect(requests).toEqual([`/owner/repo/${file.commit}/法律/a.md`]);
    expect(onProgress.mock.calls).toEqual([['Downloading 1/1: owner/repo/法律/a.md']]);
  });

  test.each([
    ['a refusal', (response) => response.writeHead(404).end(), /a\.md \(HTTP 404\)/],
    ['other bytes', (response) => response.end('<html>'), /a\.md is not the file/],
    ['a dropped connection', (response) => response.destroy(), /Could not download .*a\.md/],
  ])('reports %s and caches nothing', async (_, behaviour, message) => {
    respond = behaviour;
    const reading = readSourceFiles([file], remote);
    await expect(reading).rejects.toThrow(message);
    await expect(reading).rejects.toThrow('CONTENT_MIRROR');
    expect(readdirSync(folder)).toEqual([]);
  });

  test('gives up on a download that stalls', async () => {
    respond = (response) => response.write('示');
    await expect(readSourceFiles([file], { ...remote, timeoutMs: 100 })).rejects.toThrow(
      'timed out after 0.1 s',
    );
  });

  test('names a damaged file in the cache', async () => {
    put('damaged', file.repo, file.commit, file.path);
    await expect(readSourceFiles([file], remote)).rejects.toThrow(/a\.md is not.*Delete it/s);
  });
});
