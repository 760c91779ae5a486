import { join } from 'node:path';
import { REPOSITORY_ROOT } from '../../content/paths';

/** Named also in metro.config.js, the Gradle build and the Xcode project. */
export const STAGED_PACK = join(REPOSITORY_ROOT, '.cache/phone-pack');
export const CHECK_OUTPUT = join(REPOSITORY_ROOT, '.cache/phone-check');
