import { api, refreshQueries, type Services } from '../api';
import { oneAtATime } from '../db/transactions';
import { CODE_ID } from '../law/ids';
import { libraryApi } from '../library/libraryApi';
import { catalogueRead } from '../library/librarySlice';
import { openSearch } from '../search/engine';
import type { AppThunk } from '../store';
import { recordChanges } from './changes';
import { packOpened, packSwapped } from './packSlice';
import { openNewest, openStored, removeOlder, type OpenPack } from './storedPacks';

const inTurn = oneAtATime();

function readFrom(pack: OpenPack): AppThunk<void> {
  return (dispatch, _, services) => {
    const { connection, catalogue, codeOutline } = pack;
    Object.assign(services, {
      openPack: pack,
      pack: connection,
      search: openSearch(connection),
    } satisfies Partial<Services>);
    dispatch(catalogueRead(catalogue));
    dispatch(
      libraryApi.util.upsertQueryEntries([
        { endpointName: 'outline', arg: CODE_ID, value: codeOutline },
      ]),
    );
    dispatch(packOpened(pack.version));
  };
}

/** Opens the newest pack that the device has. `onProgress` follows a browser's first download. */
export function openInstalledPack(onProgress: (fraction: number) => void): AppThunk {
  return (dispatch, _, { host }) =>
    inTurn(async () => dispatch(readFrom(await openNewest(host, onProgress))));
}

/** Moves to a newer pack if the storage has one, and says whether it did. */
export function swapPack(): AppThunk<Promise<boolean>> {
  return (dispatch, _, services) =>
    inTurn(async () => {
      const old = services.openPack;
      const newer = old && (await openStored(services.host.packs, (f) => f.version > old.version));
      if (!newer) return false;
      dispatch(readFrom(newer));
      dispatch(packSwapped());
      await dispatch(refreshQueries());
      old.connection.close();
      return true;
    });
}

/** After a new build, or a kill in mid-update: notes what changed, and removes the older packs. */
export function tidyPacks(): AppThunk {
  return (dispatch, _, services) => {
    const { packs } = services.host;
    const tidy = async (): Promise<void> => {
      const open = services.openPack;
      if (!open) return;
      const older = await openStored(packs, ({ version }) => version < open.version);
      if (older) {
        await recordChanges(older, open);
        older.connection.close();
        dispatch(api.util.invalidateTags(['Changes']));
      }
      await removeOlder(packs, open);
    };
    // Where the browser refuses locks, it has stored nothing.
    return packs.exclusively(tidy).catch(() => undefined);
  };
}
