import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

const COMMAND = 'dist/bin/serve.mjs';
const run = (...args) =>
  spawnSync(process.execPath, [COMMAND, ...args], { encoding: 'utf8', timeout: 20_000 });

async function occupyPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { server, port: String(server.address().port) };
}

test('serves the app at any of its addresses', async () => {
  const { server, port } = await occupyPort();
  await once(server.close(), 'close');
  const child = spawn(process.execPath, [COMMAND, '--port', port]);
  try {
    expect(String(await once(child.stdout, 'data'))).toContain(`http://127.0.0.1:${port}/`);
    const response = await fetch(`http://127.0.0.1:${port}/read/cc-2020:1062`);
    expect(await response.text()).toContain('<title>民法典');
  } finally {
    child.kill();
  }
});

test('stops if its port is taken, and does not move to another', async () => {
  const { server, port } = await occupyPort();
  const { status, stderr } = run('--port', port);
  server.close();
  expect(status).toBe(1);
  expect(stderr).toContain('your notes belong to this address');
});

test.each([[['--port', '0']], [['--port', 'x']], [['--prot']]])('refuses %j', (args) => {
  expect(run(...args)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/must be a number|Usage/),
  });
});
