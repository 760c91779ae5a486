import 'react-native-get-random-values';
import settings from 'build-settings';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/navigation/App';
import { phoneHost } from './src/store/db/phone/host';
import { watchForUpdates } from './src/store/pack/update/watchForUpdates';
import { startApp } from './src/store/startApp';
import { watchSync } from './src/store/sync/watchSync';

// Made here, so that a headless task has it too.
const store = startApp(phoneHost(settings));
watchForUpdates(store);
watchSync(store);

AppRegistry.registerComponent(name, () => () => createElement(App, { store }));
