/** The last step of `npm run build:phone-pack`, which Gradle and Xcode run. */
import { PACK_FILE } from '../../content/paths';
import { environment } from '../buildSettings';
import { STAGED_PACK } from './paths';
import { stagePack } from './stagePack';

console.log(`Staged ${stagePack(PACK_FILE, STAGED_PACK, environment())} for the phone builds.`);
