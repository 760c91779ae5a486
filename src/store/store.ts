import {
  addListener,
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api, type Services } from './api';
import { dailySlice } from './daily/dailySlice';
import { librarySlice } from './library/librarySlice';
import { editorSlice } from './notes/editorSlice';
import { readerSlice } from './reader/readerSlice';
import { packSlice } from './pack/packSlice';
import { playerSlice } from './player/playerSlice';
import { searchSlice } from './search/searchSlice';
import { settingsSlice } from './settings/settingsSlice';
import { storageSlice } from './settings/storageSlice';
import { startupSlice } from './startupSlice';
import { syncSlice } from './sync/syncSlice';

const reducer = combineSlices(
  api,
  dailySlice,
  editorSlice,
  librarySlice,
  readerSlice,
  packSlice,
  playerSlice,
  startupSlice,
  searchSlice,
  settingsSlice,
  storageSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;

/** `dispatch(listen({ actionCreator, effect }))` acts on an event with no screen mounted. */
export const listen = addListener.withTypes<RootState, AppDispatch, Services>();

export function createStore(services: Services): AppStore {
  return configureStore({
    reducer,
    middleware: (defaults) =>
      // The development checks would walk the whole Code after every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware({ extra: services }).middleware)
        .concat(api.middleware),
    // By default a query's result waits for the next frame before any screen hears of it.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
  });
}
