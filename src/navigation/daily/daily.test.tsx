import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { system } from '../../../test/fakeNotifications';
import fixture from '../../../test/fixtures/widget-snapshot.json';
import { PACK, provision } from '../../../test/pack';
import { setTimeZone } from '../../../test/timeZone';
import { listenToReminders } from '../../store/daily/reminder/presses';
import { DAYS_AHEAD } from '../../store/daily/refill';
import { watchDaily } from '../../store/daily/watchDaily';
import { nodeHost } from '../../store/db/host.node';
import { packSwapped } from '../../store/pack/packSlice';
import { changePreferences } from '../../store/settings/preferences';
import { startApp, whenReady } from '../../store/startApp';
import { App } from '../App';
import { wordingFor } from './wording';

const SLOW = { timeout: 20_000 };
let store, refill, snapshot;

const tell = (mock, event) => act(async () => mock.mock.calls.forEach(([, hear]) => hear(event)));
const openLink = (url) => tell(Linking.addEventListener, { url });
const waiting = () =>
  [...system.waiting.values()]
    .sort((a, b) => a.trigger.timestamp - b.trigger.timestamp)
    .map(({ notification, trigger }) => ({
      ...notification,
      at: new Date(trigger.timestamp).toISOString().slice(0, 16),
      trigger,
    }));
const articleOf = (url) => screen.findByTestId(`article-${url.split('/').pop()}`, {}, SLOW);
const change = (changes) => act(() => store.dispatch(changePreferences(changes)));

async function moveTo(moment) {
  jest.setSystemTime(Date.parse(moment));
  system.deliverDue();
  await refill();
}

async function start(preferences = {}) {
  store = startApp(nodeHost(PACK));
  await store.dispatch(whenReady());
  await store.dispatch(changePreferences(preferences));
  listenToReminders(() => refill());
  const showOnWidgets = async (made) => void (snapshot = made);
  refill = watchDaily(store, { wordingFor, showOnWidgets });
  await refill();
}

async function launch(url = null) {
  Linking.getInitialURL.mockResolvedValue(url);
  await render(<App store={store} />);
}

beforeEach(() => {
  setTimeZone('Asia/Shanghai');
  jest.useFakeTimers({ advanceTimers: true, now: Date.parse('2027-01-05T07:00+08:00') });
  jest.clearAllMocks();
  system.reset();
  return AsyncStorage.clear();
});
afterEach(() => jest.clearAllTimers());

describe('the reminder’s switch', () => {
  const toggle = () => screen.findByTestId('reminder-switch', {}, SLOW);

  it('goes back when permission is denied, and leads to the system’s settings', async () => {
    system.allows = false;
    await start();
    await launch('civilcode://settings');
    expect(system.timesAsked).toBe(0);
    await fireEvent.press(await toggle());
    const prompt = await screen.findByTestId('reminder-denied');
    expect(await toggle()).not.toBeChecked();
    await fireEvent.press(within(prompt).getByText('Open settings'));
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(waiting()).toEqual([]);

    system.grant();
    await tell(AppState.addEventListener, 'active');
    await waitFor(() => expect(screen.queryByTestId('reminder-denied')).toBeNull(), SLOW);
  });

  it('fills the weeks ahead at the chosen time, and goes back if permission is withdrawn', async () => {
    await start();
    await launch('civilcode://settings');
    await fireEvent.press(await toggle());
    await waitFor(() => expect(waiting()).toHaveLength(DAYS_AHEAD), SLOW);
    expect(await toggle()).toBeChecked();

    const nativeEvent = { timestamp: Date.parse('2021-01-01T21:15Z'), utcOffset: 0 };
    await act(async () => screen.getByTestId('reminder-time').props.onChange({ nativeEvent }));
    await waitFor(() => expect(waiting().at(-1).id).toBe('2027-03-01T21:15'), SLOW);
    expect(waiting()).toHaveLength(DAYS_AHEAD);
    expect(waiting()[0].at).toBe('2027-01-05T13:15');

    system.withdraw();
    await tell(AppState.addEventListener, 'active');
    await screen.findByTestId('reminder-denied', {}, SLOW);
    expect(await toggle()).not.toBeChecked();
    await waitFor(() => expect(waiting()).toEqual([]));
    expect(system.timesAsked).toBe(1);
  });
});

describe('the schedule', () => {
  beforeEach(() => void system.grant());

  it('agrees with the widgets and the Library, before and after midnight', async () => {
    await start({ reminder: 'on', readingLanguage: 'zh', dailySource: 'cc-2020:b5' });
    const [today, tomorrow] = waiting();
    const { article } = await provision(today.data.url.split('/').pop());
    expect(today.title).toBe(`民法典 第${article.number}条 · ✦ ${article.heading}`);
    expect(today.body).toContain(article.textZh.slice(0, 10));
    for (const { id, data } of waiting())
      expect(snapshot.days[id.slice(0, 10)].daily.url).toBe(data.url);

    await launch();
    const row = () => within(screen.getByTestId('daily-article', { includeHiddenElements: true }));
    await waitFor(() => row().getByText(`第${article.number}条`), SLOW);
    jest.setSystemTime(Date.parse('2027-01-05T23:59:30+08:00'));
    await act(() => jest.advanceTimersByTimeAsync(90_000));
    await waitFor(() => row().getByText(`第${tomorrow.data.url.split(':').pop()}条`), SLOW);
    await fireEvent.press(screen.getByTestId('daily-article'));
    await articleOf(tomorrow.data.url);
  });

  it.each([
    ['language', () => change({ readingLanguage: 'en' }), /^Civil Code Art\. \d+ · ✦ /],
    ['source', () => change({ dailySource: 'cc-2020:b6' }), /第11[2-6]\d条/],
    ['pack', () => (system.waiting.clear(), store.dispatch(packSwapped())), /第\d+条/],
  ])('is refilled on a change of %s', async (_, act, title) => {
    await start({ reminder: 'on', readingLanguage: 'zh' });
    await act();
    await waitFor(() => expect(waiting().at(-1).title).toMatch(title), SLOW);
  });

  it('keeps a reminder that is late, and does not repeat one that was shown', async () => {
    await start({ reminder: 'on' });
    jest.setSystemTime(Date.parse('2027-01-05T08:04+08:00'));
    await refill();
    expect(waiting()[0].id).toBe('2027-01-05T08:00');

    await moveTo('2027-01-05T08:05+08:00');
    // Here it is now five past one, and eight o'clock is still to come.
    setTimeZone('Europe/Paris');
    await act(() => jest.advanceTimersByTimeAsync(62_000));
    await waitFor(() => expect(waiting()[0].at).toBe('2027-01-06T07:00'), SLOW);
    await refill();
    expect(waiting()[0].id).toBe('2027-01-06T08:00');
    expect(system.shown).toHaveLength(1);
  });

  it('comes once when the clocks go back, and with no exact alarm', async () => {
    setTimeZone('America/New_York');
    jest.setSystemTime(Date.parse('2027-11-06T12:00-04:00'));
    await start({ reminder: 'on', reminderTime: '01:30' });
    for (const moment of ['01:31-04:00', '01:10-05:00', '01:31-05:00'])
      await moveTo(`2027-11-07T${moment}`);
    expect(system.shown.map(({ id }) => id)).toEqual(['2027-11-07T01:30']);
    expect(waiting()[0].at).toBe('2027-11-08T06:30');
    const { AlarmType } = jest.requireMock('react-native-notify-kit');
    expect(waiting()[0].trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });
});

describe('the widgets’ snapshot', () => {
  const shapeOf = (value) =>
    typeof value === 'object'
      ? Object.fromEntries(Object.entries(value).map(([key, each]) => [key, shapeOf(each)]))
      : typeof value;

  it('has the shape of the fixture that the Swift is held to, and is small', async () => {
    await start();
    const days = { '2027-01-05': snapshot.days['2027-01-05'] };
    expect(shapeOf({ ...snapshot, days })).toEqual(shapeOf(fixture));
    expect(snapshot.invitation).toEqual(fixture.invitation);
    expect(Buffer.byteLength(JSON.stringify(snapshot))).toBeLessThan(80_000);
    expect(system.waiting.size).toBe(0);
  });

  it('takes up a new favourite', async () => {
    await start();
    await launch('civilcode://read/cc-2020:585');
    await fireEvent.press(within(await articleOf('cc-2020:585')).getByLabelText(/favourite/i));
    const card = () => snapshot.days['2027-01-05'].favourite;
    await waitFor(() => expect(card().url).toBe('civilcode://read/cc-2020:585'), SLOW);
    expect(card().label).toBe('A favourite');
  });

  it('marks our corrections, and tells of a caution', async () => {
    await start({ readingLanguage: 'en' });
    const { card } = wordingFor(store.getState());
    const { article } = await provision('cc-2020:1');
    const corrected = { ...article, heading: null, textEn: 'One [two]\nthree. '.repeat(40) };
    expect(card({ article: corrected }, 'daily')).toMatchObject({
      text: expect.stringMatching(/^One \[✦\stwo\] three\. .{300,360}…$/),
      footnote: '✦ marks a model’s words',
    });
    expect(card(await provision('road-traffic-2020:1'), 'favourite')).toMatchObject({
      lang: 'zh',
      footnote: expect.stringContaining('Has a caution'),
    });
  });
});

describe('a link', () => {
  it('in a reminder opens its article once, from a cold start and in a running app', async () => {
    system.grant();
    await start({ reminder: 'on' });
    const [first, second] = waiting();
    system.initial = first;
    await system.press(first);
    await launch();
    await articleOf(first.data.url);
    await act(() => system.press(first));
    await act(() => system.press(second));
    await articleOf(second.data.url);
    expect(screen.getAllByTestId('reader-page', { includeHiddenElements: true })).toHaveLength(2);
  });

  it('to the day’s article opens the Reader', async () => {
    await start();
    await launch(snapshot.invitation.url);
    await articleOf(snapshot.days['2027-01-05'].daily.url);
  });

  it.each(['nowhere', 'read/%E0%A4%A', 'read/', `read/${'x'.repeat(200)}`])(
    'to %s gives Not found',
    async (path) => {
      await start();
      await launch();
      await screen.findByLabelText(/^Search/, {}, SLOW);
      await openLink(`civilcode://${path}`);
      await screen.findByText(/^(There is no such page|No such article)$/, {}, SLOW);
    },
  );

  it('from Apple’s sign-in page leaves the screen as it is', async () => {
    await start();
    await launch('civilcode://read/cc-2020:1062');
    await articleOf('cc-2020:1062');
    await openLink('civilcode://icloud?ckWebAuthToken=a%2Bb');
    expect(screen.queryByText('There is no such page')).toBeNull();
    expect(await articleOf('cc-2020:1062')).toBeVisible();
  });

  it('to the editor writes nothing', async () => {
    await start();
    await launch('civilcode://notes/new?article=cc-2020:1&body=planted');
    await screen.findByTestId('note-body', {}, SLOW);
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(
      await store.dispatch((_, __, { userData }) => userData.all('SELECT id FROM record')),
    ).toEqual([]);
  });
});
