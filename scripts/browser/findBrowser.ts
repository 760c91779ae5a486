import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

function onPath(...names: string[]): string[] {
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  return names.flatMap((name) => folders.map((folder) => path.join(folder, name)));
}

/** The Chromium for tests and benchmarks: CHROMIUM_PATH, the system's, or Playwright's own. */
export function findBrowser(): string | undefined {
  const candidates = [
    ...onPath('chromium', 'chromium-browser', 'google-chrome'),
    chromium.executablePath(),
  ];
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

export function findFirefox(): string | undefined {
  return process.env.FIREFOX_PATH ?? onPath('firefox-esr', 'firefox').find(existsSync);
}
