import { api } from './api';
import { onChangeInOtherTab } from './db/otherTabs';
import type { Host } from './db/sql';
import { openUserData } from './db/user/userData';
import { readCatalogue } from './library/documents';
import { catalogueRead } from './library/librarySlice';
import { recoverDrafts } from './notes/drafts';
import { purgeTombstones } from './notes/records';
import { openSearch } from './search/engine';
import { inBackground, loadPreferences } from './settings/preferences';
import { createStore, type AppStore } from './store';

/** Opens both databases. Only the pack can make this fail: the law is readable without the other. */
export async function startApp(
  host: Host,
  onProgress: (fraction: number) => void,
): Promise<AppStore> {
  const pack = await host.openPack(onProgress);
  const store = createStore({ pack, userData: openUserData(host), search: openSearch(pack) });

  const [catalogue] = await Promise.all([
    readCatalogue(pack),
    store.dispatch(loadPreferences()),
    // Before any editor opens, so that it shows the recovered text.
    store.dispatch(inBackground(recoverDrafts)),
  ]);
  store.dispatch(catalogueRead(catalogue));
  void store.dispatch(inBackground(purgeTombstones));

  onChangeInOtherTab(() => {
    store.dispatch(api.util.invalidateTags(['Records', 'Drafts']));
    void store.dispatch(loadPreferences());
  });
  return store;
}
