import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

export interface TabSceneProps {
  routeKey: string;
  options: BottomTabNavigationOptions;
  children: ReactElement;
}

/** On phones the navigator draws a tab's header, and detaches the tabs not chosen. */
export const USES_NAVIGATORS_HEADER: boolean = true;

export function TabScene({ children }: TabSceneProps): ReactElement {
  return children;
}
