import { statSync } from 'node:fs';
import path from 'node:path';
import { buildPack } from './buildPack';
import { ContentError } from './ContentError';
import { PACK_FILE } from './paths';

buildPack({ output: PACK_FILE, headings: true, onProgress: console.log }).then(
  () => {
    const megabytes = (statSync(PACK_FILE).size / 1e6).toFixed(1);
    console.log(`Wrote ${path.relative('.', PACK_FILE)} (${megabytes} MB)`);
  },
  (error: unknown) => {
    console.error('The pack was not built.');
    console.error(error instanceof ContentError ? error.message : error);
    process.exitCode = 1;
  },
);
