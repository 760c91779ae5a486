#!/usr/bin/env node
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { serveFolder } from './serveFolder';

// A browser keeps notes under the address that it saw, so the app never picks another by itself.
const HOST = '127.0.0.1';
const DEFAULT_PORT = 21260;

const USAGE = `Usage: civil-code-reference [--port <number>]

Serves the Civil Code reader at http://${HOST}:${DEFAULT_PORT}/ until it is stopped.
Notes belong to the address: another port starts with none.`;

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

function readOptions(): { port?: string; help?: boolean } {
  try {
    return parseArgs({
      options: { port: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
    }).values;
  } catch (error) {
    fail(`${(error as Error).message}\n\n${USAGE}`);
  }
}

function serve(port: number): void {
  const address = `http://${HOST}:${port}/`;
  // This file is built into dist/bin, beside dist/web.
  createServer(serveFolder(fileURLToPath(new URL('../web', import.meta.url))))
    .on('error', (error: NodeJS.ErrnoException) =>
      fail(
        error.code === 'EADDRINUSE'
          ? `Port ${port} is in use. If the reader is running already, open ${address}\n` +
              'Otherwise stop the other program: your notes belong to this address, and another port would not show them.'
          : `Could not listen on ${address}: ${error.message}`,
      ),
    )
    .listen(port, HOST, () => console.log(`民法典 Civil Code: ${address}\nPress Ctrl+C to stop.`));
}

const options = readOptions();
const port = Number(options.port ?? DEFAULT_PORT);
if (options.help) console.log(USAGE);
else if (Number.isInteger(port) && port >= 1 && port <= 65535) serve(port);
else fail(`The port must be a number from 1 to 65535, not "${options.port}".`);
