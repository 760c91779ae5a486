import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { defaultSettings, type Settings } from './settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: defaultSettings,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectSettings: (settings) => settings,
    selectReadingLanguage: (settings) => settings.readingLanguage,
    selectShowsContents: (settings) => settings.showsContents,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectReadingLanguage, selectShowsContents } =
  settingsSlice.selectors;
