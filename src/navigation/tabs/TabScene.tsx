import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabParams } from '../routes';

export interface TabSceneProps {
  routeKey: string;
  options: BottomTabNavigationOptions;
  children: ReactElement;
}

/** On phones the navigator draws a tab's header, and detaches the tabs not chosen. */
export const USES_NAVIGATORS_HEADER: boolean = true;

/** None: a field that is drawn ahead would raise the keyboard. */
export const TABS_DRAWN_AHEAD: (keyof TabParams)[] = [];

export function TabScene({ children }: TabSceneProps): ReactElement {
  return children;
}
