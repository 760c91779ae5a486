import settings from 'build-settings';
import { webHost } from '../src/store/db/web/host.web';
import { startApp } from '../src/store/startApp';

// The store starts first, and opens the databases while the screens' script is loaded.
const store = startApp(webHost(settings));

import('./app').then(
  ({ runApp }) => runApp(store),
  () => document.documentElement.toggleAttribute('data-broken', true),
);
