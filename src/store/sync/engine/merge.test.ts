import { merge } from './merge';

let time = 100;
const entry = (device, at, seen, body) => ({
  key: 'note',
  device,
  time: at,
  seen: { ...seen, [device]: at },
  record: body ? { id: 'note', body, tags: [] } : null,
});
/** Each merge is made on a device of its own. */
const combine = (ours, theirs) =>
  merge(ours, theirs, () => ({ device: `merger ${++time}`, time })).entry;

test('a text that beat one unseen delete does not outlive another that had seen it', () => {
  const edit = entry('a', 2, {}, '改');
  const [knowing, unknowing] = [entry('a', 3, {}), entry('b', 9, {})];
  const [kept, deleted] = [combine(edit, unknowing), combine(knowing, unknowing)];
  expect(kept.record.body).toBe('改');
  expect([combine(kept, deleted).record, combine(deleted, kept).record]).toEqual([null, null]);
});

test('two devices that settle one conflict make the same copy, and then agree', () => {
  const [ours, theirs] = [entry('a', 2, {}, '甲'), entry('b', 3, {}, '乙')];
  const first = merge(ours, theirs, () => ({ device: 'a', time: 4 }));
  const second = merge(theirs, ours, () => ({ device: 'b', time: 5 }));
  expect(first.copy).toMatchObject({ record: { body: '甲', copyOf: 'note' } });
  expect(second.copy).toEqual(first.copy);
  expect(combine(first.entry, second.entry)).toEqual(combine(second.entry, first.entry));
});

test('a deleted text does not return by having won a conflict elsewhere', () => {
  const [doomed, other] = [entry('a', 9, {}, '甲'), entry('b', 3, {}, '乙')];
  const elsewhere = merge(doomed, other, () => ({ device: 'c', time: 11 }));
  const here = combine(entry('a', 10, {}), other);
  expect([elsewhere.copy.record.body, here.record.body]).toEqual(['乙', '乙']);
  expect(combine(here, elsewhere.entry).record).toBeNull();
});
