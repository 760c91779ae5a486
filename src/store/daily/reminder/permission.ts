import { changePreferences } from '../../settings/preferences';
import { selectSettings } from '../../settings/settingsSlice';
import type { AppThunk } from '../../store';
import { mayNotify } from './notifications';

/** The only place that asks for the permission. */
export function switchReminder(isOn: boolean): AppThunk {
  return async (dispatch) => {
    if (!isOn) return dispatch(changePreferences({ reminder: 'off' }));
    const isAllowed = await mayNotify({ ask: true }).catch(() => false);
    await dispatch(changePreferences({ reminder: isAllowed ? 'on' : 'denied' }));
  };
}

/** Follows what the user has since done in the system's settings. */
export function checkPermission(): AppThunk {
  return async (dispatch, getState) => {
    const { reminder } = selectSettings(getState());
    if (reminder === 'off') return;
    const isAllowed = await mayNotify();
    if (isAllowed === (reminder === 'on') || reminder !== selectSettings(getState()).reminder)
      return;
    await dispatch(changePreferences({ reminder: isAllowed ? 'off' : 'denied' }));
  };
}
