import type { ReadingLanguage } from '../law/types';
import type { DocumentText } from '../library/documentText';
import { listArticleIds, type RecordFilter } from '../notes/lists';
import type { AppThunk, RootState } from '../store';
import { player } from './playerSlice';
import { documentQueue, readListQueue, type Track } from './queue';

/** The language being read on the page, until the listener has chosen one. */
export function selectListeningLanguage({ settings }: RootState): ReadingLanguage {
  const { listeningLanguage, readingLanguage } = settings;
  return listeningLanguage === 'reading' ? readingLanguage : listeningLanguage;
}

/** The engine and its libraries are loaded by the first play. */
function startEngine(): AppThunk {
  return async (dispatch) => {
    try {
      dispatch((await import('./engine')).startEngine());
    } catch {
      dispatch(player.playbackFailed('failed'));
    }
  };
}

function play(queue: Track[], index: number): AppThunk {
  return (dispatch) => {
    dispatch(player.queued({ queue, index }));
    return dispatch(startEngine());
  };
}

export function resume(): AppThunk {
  return (dispatch) => {
    dispatch(player.resumed());
    return dispatch(startEngine());
  };
}

export function playFrom(text: DocumentText, articleId: string): AppThunk {
  const queue = documentQueue(text);
  return play(
    queue,
    queue.findIndex(({ id }) => id === articleId),
  );
}

/** Plays each article that has such a record, once, as they are listed. False if there is none. */
export function playRecords(filter: RecordFilter): AppThunk<Promise<boolean>> {
  return async (dispatch, _, services) => {
    const ids = await listArticleIds(services.userData, filter);
    const queue = await readListQueue(services.pack, ids);
    if (queue.length) await dispatch(play(queue, 0));
    return queue.length > 0;
  };
}
