import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/navigation/App';
import { host } from './src/store/db/phone/host';

AppRegistry.registerComponent(name, () => () => createElement(App, { host }));
