import { api } from '../api';
import { tellOtherTabs } from '../db/otherTabs';
import { loadPreferences } from '../settings/preferences';
import type { AppThunk } from '../store';

/** Shows what a sync or an import has stored, in every tab. */
export function userDataArrived(): AppThunk<void> {
  return (dispatch) => {
    dispatch(api.util.invalidateTags(['Records']));
    void dispatch(loadPreferences());
    tellOtherTabs();
  };
}
