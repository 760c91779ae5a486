import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../../content/paths';
import { serveFolder } from '../../web/serveFolder';

export const WEB_BUILD = path.join(REPOSITORY_ROOT, 'dist/web');

/** A build of the web app on a free loopback port, for tests and benchmarks. */
export interface Site {
  url: string;
  /** The build being served. */
  folder: string;
  /** Sees each request first, and returns true if it has answered it. */
  intercept?: (request: IncomingMessage, response: ServerResponse) => boolean;
  stop: () => void;
}

export async function startSite(folder = WEB_BUILD): Promise<Site> {
  const server = createServer((request, response) => {
    if (!site.intercept?.(request, response)) serveFolder(site.folder)(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const site: Site = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    folder,
    stop: () => server.close().closeAllConnections(),
  };
  return site;
}

/** Builds the web app around another pack, or with other settings. */
export function buildSite(
  pack: string,
  folder: string,
  settings: Record<string, string> = {},
): void {
  const command = ['--import', 'tsx', 'scripts/buildWeb.ts', pack, folder];
  execFileSync(process.execPath, command, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...settings },
  });
}
