import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { dayOf, type Day } from './calendar';

export const dailySlice = createSlice({
  name: 'daily',
  initialState: () => ({ today: dayOf(Date.now()) }),
  reducers: {
    dayChanged(state, { payload }: PayloadAction<Day>) {
      state.today = payload;
    },
  },
  selectors: { selectToday: (state) => state.today },
});

export const { dayChanged } = dailySlice.actions;
export const { selectToday } = dailySlice.selectors;
