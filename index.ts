import 'react-native-get-random-values';
import settings from 'build-settings';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/navigation/App';
import { registerWidgets, showOnWidgets } from './src/navigation/daily/widgets';
import { wordingFor } from './src/navigation/daily/wording';
import { listenToReminders } from './src/store/daily/reminder/presses';
import { watchDaily } from './src/store/daily/watchDaily';
import { phoneHost } from './src/store/db/phone/host';
import { watchForUpdates } from './src/store/pack/update/watchForUpdates';
import { startApp } from './src/store/startApp';
import type { AppStore } from './src/store/store';
import { watchSync } from './src/store/sync/watchSync';

interface Running {
  store: AppStore;
  refillDaily(): Promise<void>;
}

function start(): Running {
  const store = startApp(phoneHost(settings));
  watchForUpdates(store);
  watchSync(store);
  return { store, refillDaily: watchDaily(store, { wordingFor, showOnWidgets }) };
}

// On first use: Android also runs this file just to draw a widget, which opens no database.
let running: Running | undefined;
const app = (): Running => (running ??= start());

registerWidgets();
listenToReminders(() => app().refillDaily());
AppRegistry.registerComponent(name, () => {
  const { store } = app();
  return () => createElement(App, { store });
});
