import { existsSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../content/paths';

export type Environment = Record<string, string | undefined>;

/** The environment, filled in from `.env`, since Xcode and Android Studio do not see the shell's. */
export function environment(): Environment {
  const file = path.join(REPOSITORY_ROOT, '.env');
  if (existsSync(file)) process.loadEnvFile(file);
  return process.env;
}
