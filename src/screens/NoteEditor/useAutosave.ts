import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useToast } from '../../component/Toast';
import { api, problemOf } from '../../store/api';
import { markEditing } from '../../store/db/otherTabs';
import { useAppDispatch } from '../../store/hooks';
import { Autosave, type AutosaveStart, type AutosaveState } from '../../store/notes/autosave';
import { notesApi, useRecordQuery } from '../../store/notes/notesApi';
import { storageFailed } from '../../store/settings/storageSlice';
import { useStrings } from '../../theme/i18n';
import { useRecordWrites } from '../shared/useRecordWrites';

interface Editing {
  state: AutosaveState;
  autosave: Autosave;
  /** Returns to the record as it was opened, and offers Undo for what had been saved since. */
  discard: () => Promise<void>;
}

/** Saves as the user types, and at once when the editor closes or the app goes to the back. */
export function useAutosave(start: AutosaveStart): Editing {
  const { t } = useStrings();
  const toast = useToast();
  const { remove } = useRecordWrites();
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

  const deleteEmptied = useEffectEvent((id: string) => remove(id, t('editor.emptiedDeleted')));
  useEffect(() => {
    // A draft from an earlier run may be savable now.
    void autosave.flush();
    const subscription = AppState.addEventListener('change', () => void autosave.flush());
    return () => {
      subscription.remove();
      void autosave.flush().then(() => {
        dispatch(api.util.invalidateTags(['Records', 'Drafts']));
        const { record, status, failure } = autosave.getState();
        // The editor has gone, so the app says it. The text waits in Notes as a draft.
        if (failure) dispatch(storageFailed(failure));
        else if (status === 'emptied') deleteEmptied(record.id);
      });
    };
  }, [autosave, dispatch]);

  const state = useSyncExternalStore(autosave.subscribe, autosave.getState);
  useEffect(() => markEditing(autosave.draftKey), [autosave]);

  const { data: stored } = useRecordQuery(state.record.id, { skip: state.status === 'new' });
  useEffect(() => {
    if (stored) autosave.follow(stored);
  }, [autosave, state.status, stored]);

  const discard = async (): Promise<void> => {
    const saved = await autosave.discard();
    if (!saved) return;
    const undo = async (): Promise<void> => {
      await autosave.keep(saved);
      dispatch(api.util.invalidateTags(['Records']));
      const { failure } = autosave.getState();
      if (failure) dispatch(storageFailed(failure));
    };
    toast({
      message: t('editor.discarded'),
      action: { label: t('common.undo'), onPress: () => void undo() },
    });
  };
  return { state, autosave, discard };
}
