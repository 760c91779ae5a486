jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

// The real list lays out no rows without a screen. This one draws a few from the row that it was
// first given or last sent to. `measuredPage.ts` has one that measures its rows.
jest.mock('@legendapp/list/react-native', () => {
  const { useImperativeHandle, useState } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    LegendList: function List({
      ref,
      data,
      renderItem,
      keyExtractor,
      ListHeaderComponent: Header,
    }) {
      const keys = data.map(keyExtractor);
      const [top, setTop] = useState(keys[0]);
      const first = Math.max(0, keys.indexOf(top));
      useImperativeHandle(ref, () => ({
        scrollToKey: async ({ key }) => setTop(key),
        scrollToOffset: () => setTop(keys[0]),
        getState: () => ({ startBuffered: first, endBuffered: first + 5 }),
      }));
      const rows = data
        .slice(first, first + 6)
        .map((item, at) => <View key={keys[first + at]}>{renderItem({ item })}</View>);
      return [typeof Header === 'function' && <Header key="header" />, ...rows];
    },
  };
});

// Jest's views have no layout.
jest.requireActual('react-native').View.prototype.getBoundingClientRect = () => undefined;

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    items,
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    setGenericPassword: async (_, password, options) =>
      items.set(options.service, { password, ...options }),
  };
});

jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual('../node_modules/@react-native-documents/picker/src/errors'),
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));

jest.mock('@dr.pogodin/react-native-fs', () => ({
  ...jest.requireActual('node:fs/promises'),
  CachesDirectoryPath: jest.requireActual('node:os').tmpdir(),
}));

jest.mock('react-native-notify-kit', () => jest.requireActual('./fakeNotifications').library);
