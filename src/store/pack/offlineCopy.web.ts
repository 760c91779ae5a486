import type { AppThunk } from '../store';
import { offlineCopyChanged } from './packSlice';

/** A copy that is not made by then is offered again, though it may yet finish. */
const PATIENCE_MS = 30_000;

function untilActive(worker: ServiceWorker): Promise<void> {
  return new Promise((resolve, reject) => {
    worker.addEventListener('statechange', () => {
      if (worker.state === 'activated') resolve();
      if (worker.state === 'redundant') reject(new Error('The offline copy was not made.'));
    });
  });
}

/** Has the service worker store this build, with its pack, and says how that goes. */
export function saveOfflineCopy(): AppThunk {
  return async (dispatch) => {
    // With a copy in place, registering only looks for a newer build.
    let hasCopy = false;
    let slow;
    try {
      const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
      hasCopy = Boolean(workers?.controller);
      if (!hasCopy) {
        dispatch(offlineCopyChanged('saving'));
        slow = setTimeout(() => dispatch(offlineCopyChanged('failed')), PATIENCE_MS);
      }
      const registration = await workers?.register('/sw.js');
      const coming = registration?.installing ?? registration?.waiting;
      if (coming && !registration?.active) await untilActive(coming);
      dispatch(offlineCopyChanged(registration ? 'ready' : 'refused'));
    } catch (error) {
      if (hasCopy) return;
      const isRefused = (error as Error).name === 'NotSupportedError';
      dispatch(offlineCopyChanged(isRefused ? 'refused' : 'failed'));
      addEventListener('online', () => void dispatch(saveOfflineCopy()), { once: true });
    } finally {
      clearTimeout(slow);
    }
  };
}
