import settings from 'build-settings';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/navigation/App';
import { phoneHost } from './src/store/db/phone/host';
import { watchForUpdates } from './src/store/pack/update/watchForUpdates';
import { startApp } from './src/store/startApp';

// Made here, so that a headless task has it too.
const store = startApp(phoneHost(settings));
watchForUpdates(store);

AppRegistry.registerComponent(name, () => () => createElement(App, { store }));
