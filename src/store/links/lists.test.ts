import { openPack } from '../../../test/pack';
import { documentIdOf } from '../law/ids';
import { LINK_PAGE_SIZE, readLinkCounts, readLinkPage } from './lists';

let pack;
beforeAll(async () => {
  pack = await openPack();
});

async function rows(articleId, group) {
  const total = (await readLinkCounts(pack, documentIdOf(articleId)))[articleId]?.[group] ?? 0;
  const all = [];
  for (let page = 0; page * LINK_PAGE_SIZE < total; page++) {
    all.push(...(await readLinkPage(pack, { articleId, group, page })));
  }
  expect(all).toHaveLength(total);
  return all;
}
const listed = async (id, group) => (await rows(id, group)).map((row) => row.otherId);

test('every link between articles is in a list at both of its ends', async () => {
  const unseen = await pack.all(
    `SELECT from_id, to_id FROM link JOIN article source ON source.id = from_id
     WHERE to_id IN (SELECT id FROM article) AND NOT (
       EXISTS (SELECT 1 FROM link_list WHERE article_id = from_id AND list = 'cites' AND other_id = to_id)
       AND EXISTS (SELECT 1 FROM link_list JOIN article other ON other.id = other_id
                   WHERE article_id = to_id AND list != 'cites'
                     AND (other_id = from_id OR list IN ('cases', 'knowledge') AND other.document_id = source.document_id)))`,
  );
  expect(unseen).toEqual([]);
});

test.each([
  [680, 'interpretations', 'lending-2020:25'],
  [692, 'interpretations', 'security-2020:32'],
  [1087, 'interpretations', 'family-2-2025:8'],
  [585, 'interpretations', 'housing-sales-2020:12'],
  [585, 'minutes', 'minutes-2019:50'],
  [1179, 'interpretations', 'personal-injury-2022:1'],
  [1208, 'laws', 'road-safety-law-2021:76'],
  // It stands inside a range.
  [1199, 'referencedBy', 'cc-2020:1176'],
])('article %i lists under %s: %s', async (number, group, id) => {
  expect(await listed(`cc-2020:${number}`, group)).toContain(id);
});

test('the most direct authority comes first, and a transitional rule last', async () => {
  const all = await rows('cc-2020:692', 'interpretations');
  expect(all[0]).toMatchObject({ otherId: 'security-2020:32', transitional: 0 });
  expect(all.at(-1)).toMatchObject({ otherId: 'temporal-2020:27', transitional: 1 });
});

test('an official citation stays official, and our own links are never under Referenced by', async () => {
  const origins = Object.fromEntries(
    (await rows('cc-2020:1179', 'interpretations')).map((row) => [row.otherId, row.origin]),
  );
  expect(origins).toMatchObject({
    'road-traffic-2020:11': 'text',
    'personal-injury-2022:6': 'editorial',
  });
  expect(await listed('cc-2020:1179', 'referencedBy')).not.toContain('personal-injury-2022:6');
  expect((await listed('cc-2020:172', 'referencedBy')).join()).not.toContain('kp-');
});

test('a case or knowledge point is listed once, by its key points', async () => {
  const points = (await rows('cc-2020:172', 'knowledge')).map((row) => row.shown.id);
  expect(points.filter((id) => id.startsWith('kp-apparent-agency'))).toEqual([
    'kp-apparent-agency:s1',
  ]);
  const cases = await rows('cc-2020:1168', 'cases');
  expect(cases.filter(({ otherId }) => otherId.startsWith('guiding-175:'))).toMatchObject([
    { earlierLaw: 1, shown: { numberLabel: '裁判要点' } },
  ]);
});
