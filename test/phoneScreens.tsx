import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/navigation/App';
import { nodeHost } from '../src/store/db/host.node';
import { startApp, whenReady } from '../src/store/startApp';
import { PACK } from './pack';

export const SLOW = { timeout: 20_000 };

export const byId = (testId) => screen.findByTestId(testId, {}, SLOW);
export const byText = (text) => screen.findByText(text, {}, SLOW);
export const byLabel = (label) => screen.findByLabelText(label, {}, SLOW);
export const press = async (found) => fireEvent.press(await found);
export const openTab = (name) => press(byLabel(new RegExp(`^${name}, tab`)));

/** Starts the app as a phone does, and gives its store. */
export async function launch(host = nodeHost(PACK)) {
  const store = startApp(host);
  await store.dispatch(whenReady());
  await render(<App store={store} />);
  return store;
}

export async function search(text) {
  await openTab('Search');
  const field = await byId('search-input');
  await fireEvent.changeText(field, text);
  return field;
}

export async function jumpTo(text) {
  await fireEvent(await search(text), 'submitEditing', { nativeEvent: { text } });
}
