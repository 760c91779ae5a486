import fs from 'node:fs';
import { AppRegistry, PixelRatio } from 'react-native';
import fixture from '../../../test/fixtures/widget-snapshot.json';
import { PACK, provision } from '../../../test/pack';
import { setTimeZone } from '../../../test/timeZone';
import { widgetHtml } from '../../../test/widgetStandIn';
import { nodeHost } from '../../store/db/host.node';
import { changePreferences } from '../../store/settings/preferences';
import { startApp, whenReady } from '../../store/startApp';
import { registerWidgets, showOnWidgets } from './widgets.tsx';
import { wordingFor } from './wording';

const mockDrawn = jest.fn();
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    drawWidgetById: (...args) => mockDrawn(...args),
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 300, height: 150 }],
  },
}));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const files = jest.requireActual('node:fs');
  const folder = files.mkdtempSync(`${jest.requireActual('node:os').tmpdir()}/widgets-`);
  return { ...files.promises, moveFile: files.promises.rename, DocumentDirectoryPath: folder };
});
const FOLDER = jest.requireMock('@dr.pogodin/react-native-fs').DocumentDirectoryPath;

/** Runs the task as Android does with the app closed, and returns what it would draw. */
async function drawn(widgetName = 'DailyWidget', [width, height] = [300, 150]) {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  registerWidgets();
  await register.mock.lastCall[1]()({ widgetName, width, height, widgetAction: 'WIDGET_UPDATE' });
  return mockDrawn.mock.lastCall[0];
}
const urlOf = async (name?) => (await drawn(name)).light.props.clickActionData.uri;

beforeEach(() => {
  setTimeZone('Asia/Shanghai');
  jest.useFakeTimers({ advanceTimers: true, now: Date.parse('2027-01-05T23:59+08:00') });
});
afterAll(() => fs.rmSync(FOLDER, { recursive: true }));

it('invites a tap while the snapshot is missing or damaged', async () => {
  expect(await urlOf()).toBe('civilcode://daily');
  fs.writeFileSync(`${FOLDER}/widgets.json`, '{"days":');
  expect(widgetHtml((await drawn()).dark)).toContain(fixture.invitation.text);
});

it('shows each widget its card until midnight, and then that the snapshot has run out', async () => {
  mockDrawn.mockClear();
  await showOnWidgets(fixture);
  expect(await urlOf('DailyWidget')).toBe('civilcode://read/cc-2020:1');
  expect(await urlOf('FavouriteWidget')).toBe('civilcode://read/cc-2020:2');
  expect(mockDrawn).toHaveBeenCalledTimes(4);
  jest.setSystemTime(Date.parse('2027-01-06T00:00+08:00'));
  expect(await urlOf()).toBe('civilcode://daily');
});

it('has room for the law at each size, and writes its drawings to .cache/widgets.html', async () => {
  const store = startApp(nodeHost(PACK));
  await store.dispatch(whenReady());
  const rows = [];
  for (const language of ['zh', 'en']) {
    await store.dispatch(
      changePreferences({ readingLanguage: language, interfaceLanguage: language }),
    );
    const { card, invitation } = wordingFor(store.getState());
    const longest = card(await provision('cc-2020:1254'), 'daily');
    const cautioned = card(await provision('road-traffic-2020:1'), 'favourite');
    for (const [daily, fontScale] of [
      [longest, 1],
      [longest, 2],
      [cautioned, 1],
      [invitation, 1],
    ]) {
      jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
      await showOnWidgets({ days: { '2027-01-05': { daily } }, invitation });
      const row = [];
      for (const [width, height] of [
        [130, 130],
        [165, 190],
        [340, 160],
      ]) {
        const { light, dark } = await drawn('DailyWidget', [width, height]);
        expect(widgetHtml(light)).toContain(daily.text);
        for (const tree of [light, dark])
          row.push(`<div style="width:${width}px;height:${height}px">${widgetHtml(tree)}</div>`);
      }
      rows.push(`<div style="display:flex;gap:12px;margin:12px">${row.join('')}</div>`);
    }
  }
  fs.mkdirSync('.cache', { recursive: true });
  fs.writeFileSync(
    '.cache/widgets.html',
    `<meta charset="utf-8"><body bgcolor="#789">${rows.join('')}`,
  );
});
