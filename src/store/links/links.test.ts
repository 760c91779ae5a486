import { openPack } from '../../../test/pack';
import { readCatalogue } from '../library/documents';
import { groupLinks, readLinks } from './links';

let all;
beforeAll(async () => {
  const pack = await openPack();
  const { documents } = await readCatalogue(pack);
  all = (await Promise.all(documents.map(({ id }) => readLinks(pack, id)))).flat();
});

const listed = (id, group) =>
  groupLinks(all.filter((link) => link.articleId === id))[group].map((link) => link.otherId);

test('every link between articles is in a list at both of its ends', async () => {
  const links = await (
    await openPack()
  ).all('SELECT * FROM link WHERE to_id IN (SELECT id FROM article)');
  const documentOf = (id) => id.split(':')[0];
  const unseen = links.filter(({ from_id, to_id, origin }) => {
    const seenAtTarget =
      origin === 'text'
        ? listed(to_id, 'referencedBy').includes(from_id)
        : listed(to_id, 'interpretations').includes(from_id) ||
          listed(to_id, 'knowledge').map(documentOf).includes(documentOf(from_id));
    return !seenAtTarget || !listed(from_id, 'cites').includes(to_id);
  });
  expect(links.length).toBeGreaterThan(800);
  expect(unseen).toEqual([]);
});

test('the articles inside a range list the article that cites it', () => {
  expect(listed('cc-2020:1199', 'referencedBy')).toContain('cc-2020:1176');
  expect(listed('cc-2020:1200', 'referencedBy')).toContain('cc-2020:1176');
});

test('our own links are never under Referenced by', () => {
  expect(listed('cc-2020:1179', 'interpretations')).toContain('personal-injury-2022:6');
  expect(listed('cc-2020:1179', 'referencedBy')).not.toContain('personal-injury-2022:6');
  expect(listed('cc-2020:172', 'referencedBy').join()).not.toContain('kp-');
});

test('a knowledge point that cites an article from several sections is listed once', () => {
  expect(
    listed('cc-2020:172', 'knowledge').filter((id) => id.startsWith('kp-apparent-agency')),
  ).toHaveLength(1);
});

test('a case is marked as decided under earlier law in all of its links to an article, or in none', () => {
  const marks = new Map();
  for (const link of all.filter(
    ({ otherType, direction }) => otherType === 'case' && direction === 'in',
  )) {
    const pair = `${link.otherId.split(':')[0]} ${link.articleId}`;
    marks.set(pair, new Set([...(marks.get(pair) ?? []), link.earlierLaw]));
  }
  expect([...marks].filter(([, kinds]) => kinds.size > 1)).toEqual([]);
  expect(marks.get('guiding-175 cc-2020:1168')).toEqual(new Set([1]));
});
