import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Frame, Header } from '../frame/Frame.web';
import type { TabParams } from '../routes';
import type { TabSceneProps } from './TabScene';

export const USES_NAVIGATORS_HEADER = false;

/** Those that take too long to draw at a press. */
export const TABS_DRAWN_AHEAD: (keyof TabParams)[] = ['Library', 'Notes', 'Search'];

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
