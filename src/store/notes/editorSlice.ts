import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UserRecord } from './record';

interface EditorState {
  /** A note that the user has just asked for. Nothing is stored, so its editor reads nothing. */
  begun: UserRecord | null;
}

const initialState: EditorState = { begun: null };

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    noteBegun: (_, { payload }: PayloadAction<UserRecord>) => ({ begun: payload }),
    editorOpened: () => initialState,
  },
  selectors: { selectBegunNote: (state) => state.begun },
});

export const { noteBegun, editorOpened } = editorSlice.actions;
export const { selectBegunNote } = editorSlice.selectors;
