import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { WebDavLogin } from '../../src/store/sync/remotes/webdav/folder';

export interface Rclone extends WebDavLogin {
  /** Where the served files are. */
  folder: string;
  stop: () => void;
}

/** A real WebDAV server on a free loopback port. It sends no CORS headers. */
export async function startRclone(): Promise<Rclone> {
  const folder = mkdtempSync(path.join(tmpdir(), 'webdav-'));
  const [user, password] = ['律师', 'pä ss:密码'];
  const options = [
    '--addr=127.0.0.1:0',
    `--user=${user}`,
    `--pass=${password}`,
    '--dir-cache-time=0',
    '--config=/dev/null',
  ];
  const child = spawn('rclone', ['serve', 'webdav', folder, ...options]);
  const url = await new Promise<string>((resolve, reject) => {
    let said = '';
    child.stderr.on('data', (more) => {
      const address = /http:\/\/127\.0\.0\.1:\d+\//.exec((said += more));
      if (address) resolve(address[0]);
    });
    child.on('error', reject).on('exit', () => reject(new Error(`rclone stopped: ${said}`)));
  });
  const stop = (): void => {
    child.kill('SIGKILL');
    rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
  };
  return { url, user, password, folder, stop };
}
