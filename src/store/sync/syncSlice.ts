import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncProblem } from './remotes/remote';

export interface SyncStatus {
  /** The account in use. Null while sync is off. */
  account: string | null;
  lastSyncAt: number | null;
  problem: SyncProblem | null;
  /** Notes and favourites with a change that has not been sent. */
  waiting: number;
  /** Things on the remote that this release cannot read, and leaves alone. */
  unreadable: number;
  isRunning: boolean;
}

export const SYNC_OFF: SyncStatus = {
  account: null,
  lastSyncAt: null,
  problem: null,
  waiting: 0,
  unreadable: 0,
  isRunning: false,
};

/** Something that other devices should get soon has been stored. */
export const userDataWritten = createAction('sync/userDataWritten');

export const syncSlice = createSlice({
  name: 'sync',
  initialState: SYNC_OFF,
  reducers: {
    syncMoved(state, { payload }: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectSync: (state) => state,
    /** Being throttled passes by itself, and is no pause to tell of. */
    selectPause: ({ problem }) => (problem === 'throttled' ? null : problem),
  },
});

export const { syncMoved } = syncSlice.actions;
export const { selectSync, selectPause } = syncSlice.selectors;
