import { createRoot } from 'react-dom/client';
import { App } from '../src/navigation/App';
import { wordingFor } from '../src/navigation/daily/wording';
import { watchDaily } from '../src/store/daily/watchDaily';
import { watchForUpdates } from '../src/store/pack/update/watchForUpdates';
import { watchSync } from '../src/store/sync/watchSync';
import { selectStartup } from '../src/store/startupSlice';
import type { AppStore } from '../src/store/store';

const SPLASH_MS = 1000;

// A reload also replaces a worker that failed to load, and a page from an older build.
const restart = (): void => location.reload();

/** The page's own splash serves for a quick start, which drawing another would only delay. */
function untilThereIsNews(store: AppStore): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, SPLASH_MS);
    const look = (): void => {
      const startup = selectStartup(store.getState());
      if (startup.phase === 'waking' || (startup.phase === 'opening' && !startup.percent)) return;
      stop();
      resolve();
    };
    const stop = store.subscribe(look);
    look();
  });
}

/** Once a newer build has taken over, the scripts that this one has not yet loaded are gone. */
function restartIfOutdated(): void {
  const build = navigator.serviceWorker?.controller;
  addEventListener('vite:preloadError', () => {
    if (build && build !== navigator.serviceWorker.controller) restart();
  });
}

export async function runApp(store: AppStore): Promise<void> {
  watchForUpdates(store);
  watchSync(store);
  watchDaily(store, { wordingFor });
  restartIfOutdated();
  await untilThereIsNews(store);
  const root = document.getElementById('root');
  if (root) createRoot(root).render(<App store={store} restart={restart} />);
}
