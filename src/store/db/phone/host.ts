import { packFileName } from 'bundled-pack';
import { connect } from './phoneFiles';
import { folders } from './phoneFolders';
import { openBundledPack } from './phonePack';
import type { Host } from '../sql';
import { inTurn, withTransactions } from '../transactions';
import { untilSuccess } from '../untilSuccess';

/**
 * The host on iOS and Android. Android may mount the app again in the same JavaScript runtime, so
 * every caller shares one opening, and two copies or two writers never race.
 */
export const host: Host = {
  openPack: untilSuccess(() => openBundledPack(packFileName)),
  openUserData: untilSuccess(async () =>
    withTransactions(inTurn(connect({ location: folders.userData, name: 'user.sqlite' }))),
  ),
};
