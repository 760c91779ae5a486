import { FAVOURITES } from '../settings/settings';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk, RootState } from '../store';
import { dayOf } from './calendar';
import { readDaily, readFrom } from './readings';
import { replaceReminders } from './reminder/notifications';
import { checkPermission } from './reminder/permission';
import { reminderOf } from './reminder/plan';
import { makeSnapshot, type Snapshot, type Wording } from './widget/snapshot';

/** Eight weeks, which is within the 64 notifications that iOS holds for an app. */
export const DAYS_AHEAD = 56;

/** The store has no strings and no views, so its host brings them. */
export interface Outlets {
  wordingFor(state: RootState): Wording;
  /** Absent where there are no widgets. */
  showOnWidgets?(snapshot: Snapshot): Promise<void>;
}

/** Hands the coming weeks to the system's notifications and to the widgets. */
export function refill({ wordingFor, showOnWidgets }: Outlets): AppThunk {
  return async (dispatch, getState, services) => {
    await dispatch(checkPermission());
    const { dailySource, reminder, reminderTime } = selectSettings(getState());
    const wording = wordingFor(getState());
    const today = dayOf(Date.now());
    // From yesterday, which a flight to the west can bring back.
    const span = [today - 1, DAYS_AHEAD + 1] as const;
    const isWanted = reminder === 'on' || showOnWidgets;
    const daily = isWanted ? await readDaily(services, dailySource, ...span) : [];

    const plan = daily
      .filter(({ day }) => reminder === 'on' && day >= today)
      .map((reading) => reminderOf(reading.day, reminderTime, wording.card(reading, 'daily')));
    const updateWidgets = async (): Promise<void> =>
      showOnWidgets?.(makeSnapshot(daily, await readFrom(services, FAVOURITES, ...span), wording));
    // Each is finished before the next refill starts, though the other fails.
    await Promise.allSettled([replaceReminders(plan, wording.invitation.label), updateWidgets()]);
  };
}
