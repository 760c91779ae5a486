import settings from 'build-settings';
import { webHost } from '../src/store/db/web/host.web';

// The database's worker starts first, and gets ready while the app's script is loaded.
const host = webHost(settings);

import('./app').then(
  ({ runApp }) => runApp(host),
  () => document.documentElement.toggleAttribute('data-broken', true),
);
