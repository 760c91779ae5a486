import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Startup =
  /** The user's theme and language are not known yet, so nothing may be drawn. */
  | { phase: 'waking' | 'ready' }
  /** `percent` is of a browser's first download, and null where there is none. */
  | { phase: 'opening'; percent: number | null }
  | { phase: 'failed'; failure: string };

export const startupSlice = createSlice({
  name: 'startup',
  initialState: { phase: 'waking' } as Startup,
  reducers: { startupMoved: (_, { payload }: PayloadAction<Startup>) => payload },
  selectors: { selectStartup: (startup) => startup },
});

export const { startupMoved } = startupSlice.actions;
export const { selectStartup } = startupSlice.selectors;
