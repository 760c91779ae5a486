import Clipboard from '@react-native-clipboard/clipboard';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { PACK, provision } from '../../test/pack';
import { jumpTo, launch, SLOW } from '../../test/phoneScreens';
import { nodeHost } from '../store/db/host.node';
import { splitSentences } from '../store/law/sentences';
import { startApp, whenReady } from '../store/startApp';
import { App } from './App';

// The store's cache timers would outlive the tests by minutes.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

async function openArticle(number, host = nodeHost(PACK)) {
  await launch(host);
  await jumpTo(String(number));
  const row = await screen.findByTestId(`article-cc-2020:${number}`, {}, SLOW);
  const { article } = await provision(`cc-2020:${number}`);
  const sentences = splitSentences(article.textZh).map(({ start, end }) =>
    article.textZh.slice(start, end),
  );
  return { row: within(row), sentences };
}

const selected = () =>
  screen
    .queryAllByTestId('highlight-selection')
    .map((piece) => piece.props.children)
    .join('');

test('a long press selects a sentence, taps extend it, and Copy cites the paragraph', async () => {
  const { row, sentences } = await openArticle(1254);
  await fireEvent(row.getByText(sentences[1]), 'longPress');
  expect(selected()).toBe(sentences[1]);

  await fireEvent.press(row.getByText(sentences[2]));
  await fireEvent.press(row.getByText(sentences[0]));
  expect(selected()).toBe(sentences.slice(0, 3).join(''));
  await fireEvent.press(row.getByText(sentences[1]));
  expect(selected()).toBe(sentences[0] + sentences[1]);

  await fireEvent.press(screen.getByText('Copy'));
  expect(Clipboard.setString).toHaveBeenCalledWith(
    `${sentences[0]}${sentences[1]}\n《中华人民共和国民法典》第一千二百五十四条第一款`,
  );
  expect(selected()).toBe('');
});

test('Android’s Back closes a selection or a panel before it leaves the Reader', async () => {
  const listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  const back = () => act(() => [...listeners].some((listener) => listener()));
  const { row, sentences } = await openArticle(1254);
  const count = (await row.findAllByTestId(/^related-/))[0];

  await fireEvent(row.getByText(sentences[1]), 'longPress');
  await back();
  expect(selected()).toBe('');
  await fireEvent.press(count);
  expect(screen.getByTestId('panel')).toBeOnTheScreen();
  await back();
  expect(screen.queryByTestId('panel')).toBeNull();
  expect(screen.getByTestId('reader-page')).toBeOnTheScreen();
  await back();
  expect(screen.queryByTestId('reader-page')).toBeNull();
});

test('selecting a sentence redraws its own article and no other', async () => {
  const { row, sentences } = await openArticle(1254);
  await row.findAllByTestId(/^related-/);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const drawn = (id) => screen.getByTestId(`article-cc-2020:${id}`).props.children;
  const [own, next] = [drawn(1254), drawn(1255)];
  await fireEvent(row.getByText(sentences[1]), 'longPress');
  expect(drawn(1254) === own).toBe(false);
  expect(drawn(1255) === next).toBe(true);
});

test('a long press in a later paragraph selects the sentence there', async () => {
  const { row, sentences } = await openArticle(1254);
  await fireEvent(row.getByText(sentences.at(-1)), 'longPress');
  expect(selected()).toBe(sentences.at(-1));
});

test('acceptance 7: a sentence saved by a long press stays marked', async () => {
  const { row, sentences } = await openArticle(1254);
  await fireEvent(row.getByText(sentences[2]), 'longPress');
  await fireEvent.press(screen.getByText('Save to favourites'));
  expect(await row.findByTestId('highlight-excerpt')).toHaveTextContent(sentences[2]);
});

test('a long press on a citation selects its sentence, and a note on it is stored', async () => {
  const host = nodeHost(PACK);
  const database = await host.openUserData();
  const { row, sentences } = await openArticle(1065, {
    ...host,
    openUserData: async () => database,
  });
  await fireEvent(row.getByText('第一千零六十三条'), 'longPress');
  await fireEvent.press(screen.getByText('Add note'));
  await fireEvent.changeText(await screen.findByTestId('note-body'), '书面形式');

  const quote = sentences.find((sentence) => sentence.includes('第一千零六十三条'));
  await waitFor(async () =>
    expect(await database.all('SELECT quote, body FROM record')).toEqual([
      { quote, body: '书面形式' },
    ]),
  );
});

test('a pack that fails to open is reported, and can be tried again', async () => {
  const host = nodeHost(PACK);
  const openBundled = jest
    .fn(host.packs.openBundled)
    .mockRejectedValueOnce(new Error('No space left'));
  const store = startApp({ ...host, packs: { ...host.packs, openBundled } });
  await expect(store.dispatch(whenReady())).rejects.toThrow();
  await render(<App store={store} />);
  await screen.findByText(/No space left/);
  await fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByTestId('tree-cc-2020', {}, SLOW)).toBeOnTheScreen();
});

test('a tap explains a correction, unless it extends a selection', async () => {
  const { row } = await openArticle(1084);
  const [age, supplied] = row.getAllByTestId('correction');
  await fireEvent(age, 'longPress');
  await fireEvent.press(supplied);
  await fireEvent.press(screen.getByText('Copy'));
  expect(Clipboard.setString).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Where parents fail.*respected\.\]\n.*1084\(3\).*\n.*model-written/),
  );

  await fireEvent.press(row.getAllByTestId('correction')[0]);
  expect(screen.getByText('over the age of two')).toBeTruthy();
});
