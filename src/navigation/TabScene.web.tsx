import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Frame, Header } from './Frame.web';
import type { TabSceneProps } from './TabScene';

export const USES_NAVIGATORS_HEADER = false;

/** In a browser the navigator only lays the chosen tab over the others, which this hides. */
export function TabScene({ routeKey, options, children }: TabSceneProps): ReactElement {
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return (
    <Frame isCovered={!isChosen}>
      <Header
        title={options.title}
        isCentred={options.headerTitleAlign === 'center'}
        start={options.headerLeft?.({})}
      />
      {children}
    </Frame>
  );
}
