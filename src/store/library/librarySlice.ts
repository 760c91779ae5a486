import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Catalogue, LawDocument } from './documents';
import type { Place } from './readingPosition';

interface LibraryState {
  catalogue: Catalogue;
  position: Place | null;
}

const initialState: LibraryState = {
  catalogue: { documents: [], subjects: [], contentVersion: '', lawAsOf: '' },
  position: null,
};

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    catalogueRead(state, { payload }: PayloadAction<Catalogue>) {
      state.catalogue = payload;
    },
    positionChanged(state, { payload }: PayloadAction<Place>) {
      state.position = payload;
    },
  },
  selectors: {
    selectCatalogue: (state) => state.catalogue,
    selectPosition: (state) => state.position,
    selectDocumentsById: createSelector(
      (state: LibraryState) => state.catalogue.documents,
      (documents): ReadonlyMap<string, LawDocument> =>
        new Map(documents.map((source) => [source.id, source])),
    ),
  },
});

export const { catalogueRead, positionChanged } = librarySlice.actions;
export const { selectCatalogue, selectPosition, selectDocumentsById } = librarySlice.selectors;
