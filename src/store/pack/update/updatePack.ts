import { tellOtherTabs } from '../../db/otherTabs';
import type { Sql } from '../../db/sql';
import { askToKeepStorage } from '../../db/user/persistence';
import type { AppThunk } from '../../store';
import { recordChanges } from '../changes';
import { PACK_FORMAT } from '../format';
import { swapPack } from '../installedPack';
import type { Manifest } from '../manifest';
import { packName, partName } from '../names';
import { selectPackVersion, updateMoved } from '../packSlice';
import { checkPack, listFiles, removeFiles, removeOlder } from '../storedPacks';
import { rememberOffer } from './dailyCheck';
import { download } from './download';
import { fetchManifest } from './fetchManifest';
import { UpdateError, updateProblemOf } from './UpdateError';

/** The screen is redrawn no more often than this while a download runs. */
const PROGRESS_STEPS = 100;

let running: AbortController | undefined;

/** Stores a verified pack. Until its last step, which is atomic, the storage holds the old law. */
function install(manifest: Manifest, signal: AbortSignal): AppThunk {
  return async (dispatch, _, { host, openPack }) => {
    const { packs } = host;
    const { version, size } = manifest;
    const [name, part] = [packName(manifest), partName(manifest)];
    const abandoned = (await listFiles(packs)).filter((file) => file.isPart && file.name !== part);
    await removeFiles(packs, abandoned);

    let shown = -1;
    const showProgress = (received: number): void => {
      const step = Math.floor((PROGRESS_STEPS * received) / size);
      if (step > shown) dispatch(updateMoved({ step: 'downloading', version, size, received }));
      shown = Math.max(shown, step);
    };
    const check = async (pack: Sql): Promise<void> => {
      const { catalogue } = await checkPack(pack, version).catch(() =>
        Promise.reject(new UpdateError('invalid')),
      );
      if (openPack) await recordChanges(openPack, { version, connection: pack, catalogue });
      if (signal.aborted) throw new Error('Cancelled.');
    };

    try {
      await download(host, manifest, signal, showProgress);
      dispatch(updateMoved({ step: 'installing' }));
      await packs.unpack(part, name, check, signal);
    } catch (error) {
      // Only what a bad line left unfinished is kept, for the next try to resume.
      if (signal.aborted || updateProblemOf(error) !== 'later') {
        await removeFiles(packs, [{ name: part }]);
      }
      throw error;
    }
  };
}

function update(signal: AbortSignal): AppThunk<Promise<'upToDate' | 'updated'>> {
  return async (dispatch, getState, services) => {
    const { packs, settings } = services.host;
    const manifest = await fetchManifest(settings, signal);
    const isNewer = (): boolean => manifest.version > selectPackVersion(getState());
    await dispatch(rememberOffer(manifest));
    if (!isNewer()) return 'upToDate';
    if (manifest.format > PACK_FORMAT) throw new UpdateError('newerApp');
    if (manifest.format < PACK_FORMAT) throw new UpdateError('invalid');

    await packs.exclusively(async () => {
      // Another tab may have fetched it while this one waited.
      await dispatch(swapPack());
      if (!isNewer()) return;
      await dispatch(install(manifest, signal));
      // First, since the user may close this tab as soon as it shows the new version.
      tellOtherTabs('pack');
      if (!(await dispatch(swapPack()))) throw new UpdateError('storage');
      askToKeepStorage();
      if (services.openPack) await removeOlder(packs, services.openPack);
    }, signal);
    return 'updated';
  };
}

/** Looks for a newer pack and installs it. The outcome is in the store: this never rejects. */
export function updatePack(): AppThunk {
  return async (dispatch) => {
    if (running) return;
    const { signal } = (running = new AbortController());
    dispatch(updateMoved({ step: 'checking' }));
    try {
      dispatch(updateMoved({ step: await dispatch(update(signal)) }));
    } catch (error) {
      const problem = updateProblemOf(error);
      dispatch(updateMoved(signal.aborted ? { step: 'idle' } : { step: 'failed', problem }));
    } finally {
      running = undefined;
    }
  };
}

export function cancelUpdate(): void {
  running?.abort();
}
