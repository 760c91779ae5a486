import { FRAME_MS, MeasuredPage } from '../../../../test/measuredPage';
import { openPack } from '../../../../test/pack';
import { readDocumentText } from '../../../store/library/documentText';
import { rowsOf } from '../rows/rows';
import { pointAt } from './aim';
import { PlaceKeeper } from './placeKeeper';

const LONG = 'cc-2020:1254';

let rows;
beforeAll(async () => {
  rows = rowsOf(await readDocumentText(await openPack(), 'cc-2020'));
});
beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => setTimeout(callback, FRAME_MS);
});
afterEach(() => jest.clearAllTimers());

const pass = (ms = 1000) => jest.advanceTimersByTimeAsync(ms);
const articleOf = (id) => rows.find(({ key }) => key === id).article;

async function open(aim) {
  const heard = { onRow: jest.fn(), onMove: jest.fn(), onRest: jest.fn() };
  const keeper = new PlaceKeeper(heard);
  const page = new MeasuredPage(keeper, rows);
  keeper.open(aim, page.view);
  keeper.setRows(rows);
  keeper.start();
  await pass();
  const restyle = async (look) => {
    Object.assign(page.look, look);
    keeper.reflow();
    await pass();
  };
  const drag = async (points, ms?) => {
    page.drag(points);
    await pass(ms);
  };
  return { keeper, page, heard, restyle, drag };
}

test.each(['cc-2020:1', 'cc-2020:777', 'cc-2020:1260', 'cc-2020:b6'])(
  'opens exactly at %s, and reports the arrival once',
  async (rowKey) => {
    const { page, heard } = await open({ rowKey, y: 0 });
    expect(page.depth(rowKey)).toBeCloseTo(0);
    expect(heard.onRow.mock.calls).toEqual([[rowKey]]);
    expect(heard.onRest.mock.calls).toEqual([
      [{ articleId: rowKey, lang: 'zh', offset: 0 }, false],
    ]);
  },
);

test('keeps the same words on top through size, language and rotation, and saves nothing', async () => {
  const { page, heard, restyle, drag } = await open({ rowKey: LONG, y: 0 });
  await drag(320);
  const before = page.topLine();
  expect(before).toMatchObject({ id: LONG, index: 1 });
  heard.onRest.mockClear();

  for (const [look, lang] of [
    [{ size: 32 }, 'zh'],
    [{ languages: ['en'] }, 'en'],
    [{ width: 844 }, 'en'],
    [{ size: 12, languages: ['zh', 'en'] }, 'zh'],
  ]) {
    await restyle(look);
    expect(page.topLine()).toEqual({ ...before, lang, gone: expect.closeTo(before.gone, 1) });
  }
  expect(heard.onRest).not.toHaveBeenCalled();
});

test('a saved place opens at the same words at another size', async () => {
  const first = await open({ rowKey: LONG, y: 0 });
  await first.drag(320);
  const [{ articleId, lang, offset }, hasScrolled] = first.heard.onRest.mock.lastCall;
  expect(hasScrolled).toBe(true);

  const point = pointAt(articleOf(articleId), lang, offset);
  const second = await open({ rowKey: articleId, point, y: 0 });
  await second.restyle({ size: 26 });
  const before = first.page.topLine();
  expect(second.page.topLine()).toEqual({ ...before, gone: expect.closeTo(before.gone, 1) });
});

test('a scroll is reported before it rests, and in full if the screen is left', async () => {
  const { keeper, page, heard, drag } = await open({ rowKey: 'cc-2020:700', y: 0 });
  heard.onRest.mockClear();
  await drag(1500, 80);
  const place = expect.objectContaining({ articleId: page.topLine().id });
  expect(page.topLine().id).not.toBe('cc-2020:700');
  expect(heard.onMove).toHaveBeenLastCalledWith(place);
  expect(heard.onRest).not.toHaveBeenCalled();
  keeper.stop();
  expect(heard.onRest.mock.calls).toEqual([[place, true]]);
});

test('a finger that moves before the screen has taken over is not pulled back', async () => {
  const { keeper, page, drag } = await open({ rowKey: 'cc-2020:700', y: 0 });
  keeper.stop();
  await drag(60, FRAME_MS);
  keeper.start();
  await pass();
  expect(page.depth('cc-2020:700')).toBeCloseTo(-60);
});

test('a point deep in an article comes into view, and one near its top leaves the number on screen', async () => {
  const { keeper, page, restyle } = await open({ rowKey: 'cc-2020:100', y: 0 });
  await restyle({ size: 32 });
  const article = articleOf(LONG);
  keeper.goTo({
    rowKey: LONG,
    point: pointAt(article, 'zh', article.textZh.length - 1),
    y: 'in-view',
  });
  await pass();
  expect(page.depth(LONG)).toBeLessThan(-700);
  expect(page.topLine()).toMatchObject({ id: LONG });

  keeper.goTo({ rowKey: LONG, point: pointAt(article, 'zh', 5), y: 'in-view' });
  await pass();
  expect(page.depth(LONG)).toBeCloseTo(0);
});

test('a held article stays where it is while a panel narrows the text', async () => {
  const { keeper, page, restyle } = await open({ rowKey: 'cc-2020:583', y: 0 });
  const before = page.depth('cc-2020:585');
  keeper.hold('cc-2020:585');
  await restyle({ width: 250 });
  expect(page.depth('cc-2020:585')).toBeCloseTo(before);
});

test('new law under the page keeps the place, or gives the next row if its own has gone', async () => {
  const { keeper, page, drag } = await open({ rowKey: LONG, y: 0 });
  await drag(320);
  const before = page.topLine();
  const swap = async (next) => {
    keeper.setRows((page.rows = next));
    await pass();
  };
  await swap(rows.slice(40));
  expect(page.topLine()).toEqual({ ...before, gone: expect.closeTo(before.gone, 1) });
  await swap(rows.filter(({ key }) => key !== LONG));
  expect(page.depth('cc-2020:1255')).toBeCloseTo(0);
});
