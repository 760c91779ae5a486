import { openPack, PACK } from '../../../test/pack';
import { nodeHost } from '../db/host.node';
import { openUserData } from '../db/user/userData';
import { readBookCandidates } from './candidates';
import { readDaily } from './readings';

const DAY = 20_823;
const idsOf = (readings) => readings.map(({ article }) => article.id);
const numbersIn = async (source) =>
  (await readBookCandidates(await openPack(), source)).map(({ id }) => Number(id.split(':')[1]));

async function withRecords(...records) {
  const userData = openUserData(nodeHost(PACK));
  for (const [at, [articleId, kind = 'favourite', deletedAt = null]] of records.entries()) {
    await userData.all(
      `INSERT INTO record (id, kind, article_id, lang, created_at, updated_at, deleted_at, reference,
         tags, prefix, suffix, quote, body) VALUES (?, ?, ?, 'zh', ?, 0, ?, '', '[]', '', '', '', '')`,
      [String(at), kind, articleId, Date.UTC(2026, 0, 1 + at), deletedAt],
    );
  }
  return { pack: await openPack(), userData };
}

it('takes most of the Code, but not the articles that only point to others', async () => {
  const numbers = await numbersIn('cc-2020');
  expect(numbers.length).toBeGreaterThan(1100);
  expect(numbers).toEqual(expect.arrayContaining([7, 188, 585, 675, 1062, 1254]));
  for (const pointer of [463, 474, 528, 808, 1260]) expect(numbers).not.toContain(pointer);
});

it('keeps to one Book', async () => {
  const numbers = await numbersIn('cc-2020:b6');
  expect([Math.min(...numbers), Math.max(...numbers)]).toEqual([1120, 1163]);
});

it('takes only favourites that are law in force', async () => {
  const pack = await openPack();
  const firstOf = async (type) =>
    (
      await pack.all(
        'SELECT article.id FROM article JOIN document ON document.id = document_id WHERE type = ? LIMIT 1',
        [type],
      )
    )[0].id;
  const services = await withRecords(
    [await firstOf('repealed')],
    [await firstOf('knowledge')],
    ['labour-1-2020:32'],
    ['gone-1999:1'],
    ['cc-2020:1', 'note'],
    ['cc-2020:2', 'favourite', 1],
    ['cc-2020:474'],
    ['family-1-2020:24'],
    ['family-1-2020:24'],
  );
  const ids = idsOf(await readDaily(services, 'favourites', DAY, 4));
  expect(ids.sort()).toEqual([
    'cc-2020:474',
    'cc-2020:474',
    'family-1-2020:24',
    'family-1-2020:24',
  ]);
});

it.each(['favourites', 'cc-2020:b99'])(
  'falls back to the Code when %s is empty',
  async (source) => {
    const services = await withRecords();
    const ids = idsOf(await readDaily(services, source, DAY, 3));
    expect(ids).toHaveLength(3);
    expect(ids).toEqual(idsOf(await readDaily(services, 'cc-2020', DAY, 3)));
  },
);
