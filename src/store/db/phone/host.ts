import type { BuildSettings } from '../../buildSettings';
import { folderClips } from '../../player/clips/clipStore';
import type { Host } from '../sql';
import { inTurn, withTransactions } from '../transactions';
import { downloadsFolder } from './downloadsFolder';
import { connect } from './phoneFiles';
import { folders } from './phoneFolders';
import { phonePacks } from './phonePacks';

/** The host on iOS and Android. */
export function phoneHost(settings: BuildSettings): Host {
  return {
    settings,
    packs: phonePacks(settings.bundledPack),
    clips: folderClips(downloadsFolder('audio')),
    openUserData: async () =>
      withTransactions(inTurn(connect({ location: folders.userData, name: 'user.sqlite' }))),
  };
}
