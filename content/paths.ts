import path from 'node:path';

export const CONTENT_DIRECTORY = __dirname;
export const REPOSITORY_ROOT = path.dirname(CONTENT_DIRECTORY);
export const PACK_FILE = path.join(REPOSITORY_ROOT, 'dist', 'pack.sqlite');
