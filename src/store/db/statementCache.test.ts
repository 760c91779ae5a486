import { statementCache } from './statementCache';

test('prepares a statement once, and releases those that it forgets', () => {
  const open = new Set();
  const prepared = statementCache(
    (statement) => {
      const handle = { statement };
      open.add(handle);
      return handle;
    },
    (handle) => open.delete(handle),
  );
  expect(prepared('SELECT 0')).toBe(prepared('SELECT 0'));
  for (let at = 1; at < 1000; at++) expect(open.has(prepared(`SELECT ${at}`))).toBe(true);
  expect(open.size).toBeLessThan(100);
});
