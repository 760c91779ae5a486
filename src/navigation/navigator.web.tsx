import { HeaderHeightContext } from '@react-navigation/elements';
import {
  createNavigatorFactory,
  NavigationProvider,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import type {
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAfterPaint } from '../component/afterPaint';
import { Text } from '../component/Text';
import { SPACE } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { BackButton } from './BackButton';
import { mountedKeys } from './mounted';

// The native stack's own web view draws every route, and hides the covered ones with
// `display: none`, under which a list measures its rows as empty and loses its place.

/** As high as the tabs' header. */
const HEADER_HEIGHT = 64;

function useStack(props: NativeStackNavigatorProps) {
  return useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, props);
}

type Descriptor = ReturnType<typeof useStack>['descriptors'][string];

const Header = memo(function Header({ options, route, navigation }: Descriptor): ReactElement {
  const { title = '', headerTitle, headerRight } = options;
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <NavigationProvider route={route} navigation={navigation}>
      <View style={[styles.header, { marginTop: top, paddingLeft: left, paddingRight: right }]}>
        <BackButton onPress={navigation.goBack} />
        <View style={styles.title}>
          {typeof headerTitle === 'function' ? (
            headerTitle({ children: title })
          ) : (
            <Text variant="strong" level={1} numberOfLines={1} style={styles.words}>
              {title}
            </Text>
          )}
        </View>
        {headerRight?.({ canGoBack: true })}
      </View>
    </NavigationProvider>
  );
});

const Frame = memo(function Frame({ screen, isTop }: { screen: Descriptor; isTop: boolean }) {
  // A screen that is covered from the start is not drawn until it is needed.
  const [hasShown, setShown] = useState(isTop);
  if (isTop && !hasShown) setShown(true);
  if (!hasShown) return null;
  return (
    <div className="screen" inert={!isTop} aria-hidden={!isTop}>
      {screen.options.headerShown !== false && <Header {...screen} />}
      <HeaderHeightContext value={HEADER_HEIGHT}>{screen.render()}</HeaderHeightContext>
    </div>
  );
});

function Navigator(props: NativeStackNavigatorProps): ReactElement {
  const { state, descriptors, render } = useStack(props);
  // The screen that a push drops goes after the paint, so that the push does not wait for it.
  const mounted = [...mountedKeys(state), ...mountedKeys(useAfterPaint(state) ?? state)];
  return render(
    state.routes.map(({ key, name }, index) => {
      const screen = descriptors[key];
      // Deep tabs empty themselves, since their navigator holds their state.
      if (!screen || (name !== 'Tabs' && !mounted.includes(key))) return null;
      return <Frame key={key} screen={screen} isTop={index === state.index} />;
    }),
  );
}

export const Root = createNavigatorFactory(Navigator)();

/** This navigator leaves out the deep screens by itself. */
export const screenLayout = undefined;

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEADER_HEIGHT,
    borderBottomColor: colors.rule,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1, paddingHorizontal: SPACE.xs },
  words: { fontSize: 18 },
}));
