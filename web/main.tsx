import settings from 'build-settings';
import { createRoot } from 'react-dom/client';
import { App } from '../src/navigation/App';
import { webHost } from '../src/store/db/web/host.web';
import { watchForUpdates } from '../src/store/pack/update/watchForUpdates';
import { startApp } from '../src/store/startApp';

const store = startApp(webHost(settings));
watchForUpdates(store);

// A reload also replaces a worker that failed to load, and a page from an older build.
const restart = (): void => location.reload();

const root = document.getElementById('root');
if (root) createRoot(root).render(<App store={store} restart={restart} />);
