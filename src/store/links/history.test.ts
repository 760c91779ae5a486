import { openPack } from '../../../test/pack';
import { readSuccessions } from './history';
import { readLinkCounts } from './lists';

let pack;
beforeAll(async () => {
  pack = await openPack();
});

test.each([
  ['contract-law-1999:107', [577]],
  ['property-law-2007:106', [311]],
  ['contract-law-1999:52', [146, 153, 154]],
  ['contract-law-1999:114', [585]],
])('%s leads to %j, and each of those back to it', async (id, numbers) => {
  const pairs = await readSuccessions(pack, id);
  expect(pairs.map(({ today }) => today.number)).toEqual(expect.arrayContaining(numbers));
  for (const number of numbers) {
    const earlier = await readSuccessions(pack, `cc-2020:${number}`);
    expect(earlier.map(({ old }) => old.id)).toContain(id);
  }
});

test('a change is told in both languages, and marked in both texts', async () => {
  const pairs = await readSuccessions(pack, 'general-principles-2009:135');
  const { old, today, note, changes } = pairs.find((pair) => pair.today.number === 188);
  const marked = (text, spans) => spans.map(({ start, end }) => text.slice(start, end)).join();
  expect(note).toEqual({
    zh: expect.stringContaining('三年'),
    en: expect.stringMatching(/three|3/),
  });
  expect(marked(old.textZh, changes.old)).toContain('二');
  expect(marked(today.textZh, changes.today)).toContain('三');
});

test('every old article has its fate, and a dropped one counts no successor', async () => {
  expect(await pack.all('SELECT count(DISTINCT old_id) AS total FROM successor')).toEqual([
    { total: 1347 },
  ]);
  const [{ id }] = await pack.all("SELECT old_id AS id FROM successor WHERE relation = 'dropped'");
  expect((await readLinkCounts(pack, id.split(':')[0]))[id].successors).toBe(0);
  expect(await readSuccessions(pack, id)).toMatchObject([
    { relation: 'dropped', today: undefined },
  ]);
});
