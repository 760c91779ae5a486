import settings from 'build-settings';
import { webHost } from '../src/store/db/web/host.web';
import { startApp } from '../src/store/startApp';

/** A first visit has no pack to open until it has been downloaded. */
const LONGEST_WAIT_MS = 100;

let loadScreens = (): void => undefined;
const workerIsBusy = new Promise<void>((resolve) => (loadScreens = resolve));
setTimeout(loadScreens, LONGEST_WAIT_MS);

const store = startApp(webHost(settings, loadScreens));

// The screens' script holds the page for long, so it runs while the worker opens the databases.
workerIsBusy
  .then(() => import('./app'))
  .then(
    ({ runApp }) => runApp(store),
    () => document.documentElement.toggleAttribute('data-broken', true),
  );
