jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

// The real list lays out no rows without a screen. This one draws a few from where it opens.
jest.mock('@legendapp/list/react-native', () => ({
  LegendList: ({ data, renderItem, keyExtractor, initialScrollIndex }) => {
    const { View } = jest.requireActual('react-native');
    const first = initialScrollIndex?.index ?? 0;
    return data
      .slice(first, first + 4)
      .map((item, index) => <View key={keyExtractor(item, index)}>{renderItem({ item })}</View>);
  },
}));
