import { AppState } from 'react-native';
import { whenReady } from '../../startApp';
import type { AppStore } from '../../store';
import { checkDaily } from './dailyCheck';

/** Makes the daily check when the user opens or returns to the app, and never in a headless task. */
export function watchForUpdates({ dispatch }: AppStore): void {
  const look = (): void => {
    if (AppState.currentState !== 'active') return;
    dispatch(whenReady()).then(
      () => dispatch(checkDaily()),
      () => undefined,
    );
  };
  AppState.addEventListener('change', look);
  look();
}
