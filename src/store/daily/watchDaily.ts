import { isAnyOf } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { api } from '../api';
import { notesApi } from '../notes/notesApi';
import { packSwapped } from '../pack/packSlice';
import { whenReady } from '../startApp';
import { listen, type AppStore, type RootState } from '../store';
import { dayOf } from './calendar';
import { dayChanged, selectToday } from './dailySlice';
import { refill, type Outlets } from './refill';

/** Lets the first screen be drawn, and a run of changes end, before the work. */
const SETTLE_MS = 800;

const MINUTE_MS = 60_000;

const changesArticles = isAnyOf(
  packSwapped,
  notesApi.endpoints.addFavourite.matchFulfilled,
  notesApi.endpoints.setDeleted.matchFulfilled,
  // How a sync, an import or another tab tells of new records.
  api.util.invalidateTags,
);

const choicesOf = ({ settings: s }: RootState): string =>
  [s.dailySource, s.reminder, s.reminderTime, s.readingLanguage, s.interfaceLanguage].join();

const clockNow = (): string => `${dayOf(Date.now())} ${new Date().getTimezoneOffset()}`;

/**
 * Keeps today's date, the reminders and the widgets up to date. Returns a function that refills them
 * at once.
 */
export function watchDaily(
  { dispatch, getState }: AppStore,
  outlets: Outlets,
): () => Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let last = Promise.resolve();
  let clock = clockNow();

  const refillNow = (): Promise<void> => {
    clearTimeout(timer);
    timer = undefined;
    last = last
      .then(() => dispatch(whenReady()))
      .then(() => dispatch(refill(outlets)))
      // What was handed over before still stands, and the next foreground tries again.
      .catch(() => undefined);
    return last;
  };
  const refillSoon = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => void refillNow(), SETTLE_MS);
  };
  const readClock = (): void => {
    const today = dayOf(Date.now());
    if (today !== selectToday(getState())) dispatch(dayChanged(today));
    if (clock !== clockNow()) refillSoon();
    clock = clockNow();
  };
  // No event tells of midnight or of a new time zone.
  const eachMinute = (): void => {
    readClock();
    setTimeout(eachMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
  };

  eachMinute();
  dispatch(whenReady()).then(refillSoon, () => undefined);
  dispatch(
    listen({
      predicate: (action, state, before) =>
        changesArticles(action) ||
        (state.settings !== before.settings && choicesOf(state) !== choicesOf(before)),
      effect: refillSoon,
    }),
  );
  AppState.addEventListener('change', (status) => {
    readClock();
    if (status === 'active') refillSoon();
    // Timers stop once the app has left the screen.
    else if (timer !== undefined) void refillNow();
  });
  return refillNow;
}
