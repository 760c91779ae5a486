import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StorageProblem } from '../db/user/userData';

interface StorageState {
  /** Why the user's database failed, for work that has no screen of its own to say so. */
  problem: StorageProblem | null;
  dismissed: boolean;
}

const initialState: StorageState = { problem: null, dismissed: false };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageFailed(state, { payload }: PayloadAction<StorageProblem>) {
      if (state.problem !== payload) return { problem: payload, dismissed: false };
    },
    storageWorked: () => initialState,
    problemDismissed(state) {
      state.dismissed = true;
    },
  },
  selectors: {
    selectUndismissedProblem: (state) => (state.dismissed ? null : state.problem),
  },
});

export const { storageFailed, storageWorked, problemDismissed } = storageSlice.actions;
export const { selectUndismissedProblem } = storageSlice.selectors;
