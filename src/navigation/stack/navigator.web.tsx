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
import { useAfterPaint } from '../../component/afterPaint';
import { BackButton } from '../frame/BackButton';
import { Frame, Header } from '../frame/Frame.web';
import { mountedKeys } from './mounted';

// The native stack's own web view draws every route, and hides the covered ones with
// `display: none`, under which a list measures its rows as empty and loses its place.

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

const StackHeader = memo(function StackHeader({ options, route, navigation }: Descriptor) {
  const { title = '', headerTitle, headerRight } = options;
  return (
    <NavigationProvider route={route} navigation={navigation}>
      <Header
        start={<BackButton onPress={navigation.goBack} />}
        title={typeof headerTitle === 'function' ? headerTitle({ children: title }) : title}
        end={headerRight?.({ canGoBack: true })}
      />
    </NavigationProvider>
  );
});

const Scene = memo(function Scene({ screen, isTop }: { screen: Descriptor; isTop: boolean }) {
  // A screen that is covered from the start is not drawn until it is needed.
  const [hasShown, setShown] = useState(isTop);
  if (isTop && !hasShown) setShown(true);
  if (!hasShown) return null;
  return (
    <Frame isCovered={!isTop}>
      {screen.options.headerShown !== false && <StackHeader {...screen} />}
      {screen.render()}
    </Frame>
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
      return <Scene key={key} screen={screen} isTop={index === state.index} />;
    }),
  );
}

export const Root = createNavigatorFactory(Navigator)();

/** This navigator leaves out the deep screens by itself. */
export const screenLayout = undefined;
