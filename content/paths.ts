import path from 'node:path';

export const CONTENT_DIRECTORY = __dirname;
export const REPOSITORY_ROOT = path.dirname(CONTENT_DIRECTORY);
export const PACK_FILE = path.join(REPOSITORY_ROOT, 'dist', 'pack.sqlite');

/** A path as its user meant it: npm runs scripts in the repository, wherever it was called from. */
export const fromCaller = (file: string): string => path.resolve(process.env.INIT_CWD ?? '.', file);
