import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * - `later`: the server could not be reached, or was not well.
 * - `invalid`: a wrong signature, hash or size.
 * - `storage`: the device would not store the update.
 * - `newerApp`: the update is in a format that this release cannot read.
 */
export type UpdateProblem = 'later' | 'invalid' | 'storage' | 'newerApp';

export interface Offer {
  version: number;
  size: number;
}

export type Update =
  | { step: 'idle' | 'checking' | 'upToDate' | 'installing' | 'updated' }
  | ({ step: 'downloading'; received: number } & Offer)
  | { step: 'failed'; problem: UpdateProblem };

/** Whether the app would start with no connection. `refused`: this browser keeps no such copy. */
export type OfflineCopy = 'ready' | 'saving' | 'failed' | 'refused';

interface PackState {
  /** Of the open pack; 0 until there is one. */
  version: number;
  update: Update;
  /** The newest version that the server was seen to have. */
  offer: Offer | null;
  offlineCopy: OfflineCopy;
}

const initialState: PackState = {
  version: 0,
  update: { step: 'idle' },
  offer: null,
  offlineCopy: 'ready',
};

/** A newer pack has taken the open one's place: `Services` and the catalogue are already its own. */
export const packSwapped = createAction('pack/swapped');

export const packSlice = createSlice({
  name: 'pack',
  initialState,
  reducers: {
    packOpened(state, { payload }: PayloadAction<number>) {
      state.version = payload;
    },
    updateMoved(state, { payload }: PayloadAction<Update>) {
      state.update = payload;
    },
    offerFound(state, { payload }: PayloadAction<Offer | null>) {
      state.offer = payload;
    },
    offlineCopyChanged(state, { payload }: PayloadAction<OfflineCopy>) {
      state.offlineCopy = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(packSwapped, (state) => {
      // Another tab has made the update, so this one's last outcome no longer holds.
      if (['failed', 'upToDate'].includes(state.update.step)) state.update = { step: 'updated' };
    }),
  selectors: {
    selectPackVersion: (state) => state.version,
    selectUpdate: (state) => state.update,
    selectOffer: ({ offer, version }) => (offer && offer.version > version ? offer : null),
    selectOfflineCopy: (state) => state.offlineCopy,
  },
});

export const { packOpened, updateMoved, offerFound, offlineCopyChanged } = packSlice.actions;
export const { selectPackVersion, selectUpdate, selectOffer, selectOfflineCopy } =
  packSlice.selectors;
