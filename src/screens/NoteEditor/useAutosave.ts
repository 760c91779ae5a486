import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { api, problemOf } from '../../store/api';
import { markEditing } from '../../store/db/otherTabs';
import { useAppDispatch } from '../../store/hooks';
import { Autosave, type AutosaveStart, type AutosaveState } from '../../store/notes/autosave';
import { notesApi } from '../../store/notes/notesApi';
import { storageFailed } from '../../store/settings/storageSlice';

/** Saves as the user types, and at once when the editor closes or the app goes to the back. */
export function useAutosave(start: AutosaveStart): [AutosaveState, Autosave] {
  const dispatch = useAppDispatch();
  const [autosave] = useState(
    () =>
      new Autosave(start, (edit) =>
        dispatch(notesApi.endpoints.saveEdit.initiate(edit, { track: false }))
          .unwrap()
          .then(
            (record) => ({ record }),
            (error: unknown) => ({ problem: problemOf(error) }),
          ),
      ),
  );

  useEffect(() => {
    // A draft from an earlier run may be savable now.
    void autosave.flush();
    const subscription = AppState.addEventListener('change', () => void autosave.flush());
    return () => {
      subscription.remove();
      void autosave.flush().then(() => {
        dispatch(api.util.invalidateTags(['Drafts']));
        const { record, failure } = autosave.getState();
        // The editor has gone, so the app says it. The text waits in Notes as a draft.
        if (failure) dispatch(storageFailed(failure));
        else if (!record.body)
          void dispatch(notesApi.endpoints.deleteIfEmpty.initiate(record.id, { track: false }));
      });
    };
  }, [autosave, dispatch]);

  const state = useSyncExternalStore(autosave.subscribe, autosave.getState);
  useEffect(() => markEditing(state.record.id), [state.record.id]);
  return [state, autosave];
}
