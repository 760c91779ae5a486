import { createSlice } from '@reduxjs/toolkit';

export const searchSlice = createSlice({
  name: 'search',
  /** Rises each time that another screen sends the user to the search field. */
  initialState: { fieldRequests: 0 },
  reducers: {
    fieldRequested(state) {
      state.fieldRequests++;
    },
  },
  selectors: { selectFieldRequests: (state) => state.fieldRequests },
});

export const { fieldRequested } = searchSlice.actions;
export const { selectFieldRequests } = searchSlice.selectors;
