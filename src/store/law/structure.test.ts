import { openPack } from '../../../test/pack';
import { linesAt, lineUnits } from './structure';

const TEXT = [
  '首款：',
  '（一）甲：',
  '1.子目；',
  '（二）乙。',
  '次款：',
  '（一）丙。',
  '末款。',
].join('\n');

test.each([
  [{ paragraph: 1 }, [0, 1, 2, 3]],
  [{ paragraph: 1, item: 1 }, [1, 2]],
  [{ paragraph: 3 }, [6]],
  [{ item: 2 }, [3]],
  [{ item: 1 }, []],
  [{ paragraph: 4 }, []],
  [{}, []],
])('%j names lines %j', (pinpoint, lines) => {
  expect(linesAt(TEXT, pinpoint)).toEqual(lines);
});

test('in every article of the pack, items count up from one, and no list is taken for paragraphs', async () => {
  const articles = await (
    await openPack()
  ).all('SELECT id, text_zh FROM article WHERE number IS NOT NULL');
  const odd = articles.filter(({ text_zh }) =>
    lineUnits(text_zh).some(({ item }, line, units) =>
      item
        ? item - (units[line - 1]?.item ?? 0) > 1 || line === 0
        : /^[（(]?\d+[）).．、]/.test(text_zh.split('\n')[line]),
    ),
  );
  expect(articles.length).toBeGreaterThan(7000);
  expect(odd.map(({ id }) => id)).toEqual([]);
});
