import { useMemo } from 'react';
import { useToast } from '../../component/Toast';
import { problemOf } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import { noteBegun } from '../../store/notes/editorSlice';
import { notesApi } from '../../store/notes/notesApi';
import type { UserRecord } from '../../store/notes/record';
import { useStrings } from '../../theme/i18n';
import { usePush } from './routes';

interface RecordWrites {
  addFavourite: (favourite: UserRecord) => void;
  /** Opens the editor on a note that is not stored yet. */
  beginNote: (note: UserRecord) => void;
  /** Deletes a record, says `message`, and offers Undo. */
  remove: (id: string, message: string) => void;
}

/** Writes that take one press, each of which says whether it worked. */
export function useRecordWrites(): RecordWrites {
  const { t } = useStrings();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const push = usePush();

  return useMemo(() => {
    const { addFavourite, setDeleted } = notesApi.endpoints;
    const report = (write: { unwrap: () => Promise<unknown> }, onDone?: () => void): void => {
      write
        .unwrap()
        .then(onDone, (error: unknown) =>
          toast({ message: `${t('editor.status.blocked')} · ${t(`storage.${problemOf(error)}`)}` }),
        );
    };
    const mark = (id: string, deleted: boolean, onDone?: () => void): void =>
      report(dispatch(setDeleted.initiate({ id, deleted }, { track: false })), onDone);
    return {
      addFavourite: (favourite) =>
        report(dispatch(addFavourite.initiate(favourite, { track: false })), () =>
          toast({ message: t('reader.favourited') }),
        ),
      beginNote(note) {
        const { id, articleId: article, lang, start, end } = note;
        dispatch(noteBegun(note));
        push('NoteEditor', {
          id,
          article,
          lang,
          start: start ?? undefined,
          end: end ?? undefined,
        });
      },
      remove: (id, message) =>
        mark(id, true, () =>
          // A second deletion must not take away the chance to undo the first.
          toast((showing) => {
            const subjects = [...new Set(showing?.subjects).add(id)];
            const undo = (): void => subjects.forEach((subject) => mark(subject, false));
            return {
              message:
                subjects.length > 1
                  ? t('notes.deletedSeveral', { total: subjects.length })
                  : message,
              action: { label: t('common.undo'), onPress: undo },
              subjects,
            };
          }),
        ),
    };
  }, [dispatch, push, t, toast]);
}
