import { join, resolve } from 'node:path';

export const ROOT = resolve(__dirname, '../..');

/** Named also in metro.config.js, the Gradle build and the Xcode project. */
export const STAGED_PACK = join(ROOT, '.cache/phone-pack');
export const CHECK_OUTPUT = join(ROOT, '.cache/phone-check');
