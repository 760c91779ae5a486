import { existsSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../content/paths';
import type { BuildSettings } from '../src/store/buildSettings';

export type Environment = Record<string, string | undefined>;

/** The environment, filled in from `.env`, since Xcode and Android Studio do not see the shell's. */
export function environment(): Environment {
  const file = path.join(REPOSITORY_ROOT, '.env');
  if (existsSync(file)) process.loadEnvFile(file);
  return process.env;
}

export function iCloudSettings(env: Environment): BuildSettings['iCloud'] {
  const [container, apiToken] = [env.ICLOUD_CONTAINER?.trim(), env.ICLOUD_API_TOKEN?.trim()];
  if (!container || !apiToken) return undefined;
  // Xcode passes its own setting on. CloudKit ends an app that opens any other container.
  const entitled = env.ENTITLED_ICLOUD_CONTAINER ?? container;
  if (entitled !== container) {
    throw new Error(
      `ICLOUD_CONTAINER is ${container}, but Xcode's ENTITLED_ICLOUD_CONTAINER is ${entitled}.`,
    );
  }
  const url = env.ICLOUD_URL?.trim() || 'https://api.apple-cloudkit.com';
  return { url, container, apiToken, environment: env.ICLOUD_ENVIRONMENT?.trim() || 'production' };
}
