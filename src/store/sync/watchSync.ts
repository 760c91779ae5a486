import { isAnyOf } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { onChangeInOtherTab } from '../db/otherTabs';
import { notesApi } from '../notes/notesApi';
import { whenReady } from '../startApp';
import { listen, type AppStore } from '../store';
import { onAccountChanged, usesDeviceAccount } from './account/appleIdentity';
import { claimDatabase, keepConnection, readConnection } from './account/secrets';
import { scheduler } from './scheduler';
import { selectSync, userDataWritten } from './syncSlice';

/** Long enough for a few saves of a note that is being typed to go together. */
const AFTER_WRITE_MS = 2_000;

const { saveEdit, addFavourite, setDeleted } = notesApi.endpoints;
const isWrite = isAnyOf(
  userDataWritten,
  saveEdit.matchFulfilled,
  addFavourite.matchFulfilled,
  setDeleted.matchFulfilled,
);

/** The last account's token may still be good after the device has left it, and must not be used. */
async function forgetDeviceToken(): Promise<void> {
  if (usesDeviceAccount && (await readConnection())?.kind === 'icloud')
    await keepConnection({ kind: 'icloud', token: null });
}

/** Syncs at launch, on leaving and returning to the app, and after writes, once the user turns it on. */
export function watchSync({ dispatch, getState }: AppStore): void {
  const sync = dispatch(scheduler());
  const syncSoon = (delay?: number): void => {
    if (selectSync(getState()).account) sync.ask('soon', delay);
  };
  // Storage that fails here fails for notes too, and the app says so there.
  const ignore = (): void => undefined;

  dispatch(async (_, __, { userData }) => {
    await dispatch(whenReady());
    // No event tells of a change of account that was made while the app was closed.
    await sync.alone(() => claimDatabase(userData).then(forgetDeviceToken)).catch(ignore);
    sync.ask('soon');
  }).catch(ignore);
  dispatch(listen({ matcher: isWrite, effect: () => syncSoon(AFTER_WRITE_MS) }));
  AppState.addEventListener('change', () => syncSoon());
  onChangeInOtherTab((changed) => {
    // This tab takes over if the one that is syncing closes.
    if (changed === 'sync') sync.ask('idle');
  });
  onAccountChanged(() => sync.interrupt(forgetDeviceToken).catch(ignore));
}
