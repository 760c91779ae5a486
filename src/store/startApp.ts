import { api, type Services } from './api';
import { onChangeInOtherTab } from './db/otherTabs';
import type { Host, Sql } from './db/sql';
import { untilSuccess } from './db/untilSuccess';
import { openUserData } from './db/user/userData';
import { onDraftDroppedInOtherTab, recoverDrafts } from './notes/drafts';
import { purgeTombstones } from './notes/tombstones';
import { openInstalledPack, swapPack, tidyPacks } from './pack/installedPack';
import { saveOfflineCopy } from './pack/offlineCopy';
import { recountClips } from './player/clips/clipsApi';
import { openSearch } from './search/engine';
import { restoreAppearance } from './settings/lastAppearance';
import { inBackground, loadPreferences, recoverPreferences } from './settings/preferences';
import { startupMoved } from './startupSlice';
import { createStore, type AppDispatch, type AppStore, type AppThunk } from './store';

const NO_PACK: Sql = { all: () => Promise.reject(new Error('Wait for `whenReady` first.')) };

/** Resolves once the pack is open and the settings are read. After a failure it tries again. */
export const whenReady = (): AppThunk => (_, __, services) => services.ready();

async function openPack(dispatch: AppDispatch): Promise<void> {
  let shown: number | null = null;
  dispatch(startupMoved({ phase: 'opening', percent: shown }));
  await dispatch(
    openInstalledPack((fraction) => {
      const percent = fraction < 1 ? Math.floor(fraction * 100) : null;
      if (percent !== shown) dispatch(startupMoved({ phase: 'opening', percent }));
      shown = percent;
    }),
  );
}

/** What nobody waits for. */
function carryOn(dispatch: AppDispatch): void {
  // Only now, so that the offline copy comes from the browser's cache and not a second download.
  void dispatch(saveOfflineCopy());
  void dispatch(inBackground(purgeTombstones));
  void dispatch(tidyPacks());
}

/**
 * Makes the app's one store and starts to open both databases, with no screen needed. Only the pack
 * can make the start fail: the law is readable without the user's database.
 */
export function startApp(host: Host): AppStore {
  const services: Services = {
    host,
    pack: NO_PACK,
    search: openSearch(NO_PACK),
    userData: openUserData(host),
    ready: untilSuccess(async () => {
      try {
        await appearance;
        await Promise.all([openPack(dispatch), preferences]);
      } catch (error) {
        dispatch(startupMoved({ phase: 'failed', failure: String(error) }));
        throw error;
      }
      carryOn(dispatch);
      dispatch(startupMoved({ phase: 'ready' }));
    }),
  };
  const store = createStore(services);
  const { dispatch } = store;

  const appearance = dispatch(restoreAppearance());
  const preferences = appearance.then(() =>
    // Drafts are recovered before any editor opens, so that it shows their text.
    Promise.all([dispatch(recoverPreferences()), dispatch(inBackground(recoverDrafts))]),
  );
  // The store holds the failure, for the screen to show.
  services.ready().catch(() => undefined);

  onChangeInOtherTab((changed) => {
    if (changed === 'pack') return void dispatch(swapPack());
    if (changed === 'clips') return void dispatch(recountClips);
    if (changed !== 'user-data') return;
    dispatch(api.util.invalidateTags(['Records', 'Drafts']));
    void dispatch(loadPreferences());
  });
  onDraftDroppedInOtherTab(() => dispatch(api.util.invalidateTags(['Drafts'])));
  return store;
}
