import { existsSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../paths';

/** A folder of source files, laid out as `<owner>/<repo>/<path>`. */
export interface Mirror {
  mirror: string;
}

export interface Remote {
  /** Serves `<owner>/<repo>/<commit>/<path>`. */
  baseUrl: string;
  cache: string;
  timeoutMs: number;
}

export type Origin = Mirror | Remote;

/** `CONTENT_MIRROR`, else the corpus beside the repository, else the pinned commits on GitHub. */
export function defaultOrigin(env = process.env, root = REPOSITORY_ROOT): Origin {
  if (env.CONTENT_MIRROR) return { mirror: path.resolve(root, env.CONTENT_MIRROR) };

  const corpus = path.resolve(root, '../shared/corpus');
  if (existsSync(corpus)) return { mirror: corpus };

  return {
    baseUrl: 'https://raw.githubusercontent.com',
    cache: path.join(root, '.cache', 'sources'),
    timeoutMs: 60_000,
  };
}
