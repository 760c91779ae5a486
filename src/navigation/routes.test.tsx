import { findFocusedRoute } from '@react-navigation/native';
import { mountedKeys } from './stack/mounted';
import { LINKING } from './routes';

const open = (path) => {
  const { name, params } = findFocusedRoute(LINKING.getStateFromPath(path, LINKING.config));
  return [name, params];
};

test.each([
  ['/read/cc-2020:563?paragraph=1&item=4', 'Reader', { id: 'cc-2020:563', paragraph: 1, item: 4 }],
  ['/read/a?paragraph=x&lang=fr&start=-1&type=y&other=1&q', 'Reader', { id: 'a' }],
  ['/library?show=a&show=b', 'Library', { show: 'a' }],
  ['/notes/x?article=a&article=b', 'NoteEditor', { id: 'x', article: 'a' }],
  ['/settings?show=a', 'Settings', undefined],
  [`/read/${'x'.repeat(101)}`, 'NotFound', undefined],
])('%s is checked', (path, ...expected) => expect(open(path)).toEqual(expected));

test('of a long stack, the top three stay mounted, and the tabs at either end', () => {
  const routes = [...'TRRTRTRRRR'].map((letter, key) => ({
    key,
    name: letter === 'T' ? 'Tabs' : 'Reader',
  }));
  expect(mountedKeys({ routes })).toEqual([0, 5, 7, 8, 9]);
});
