import type { AppThunk } from '../store';

/** A phone's app is its own offline copy. The web twin has the work. */
export const saveOfflineCopy = (): AppThunk => async () => undefined;
