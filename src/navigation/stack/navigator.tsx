import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { WhileNearTop } from './mounted';
import type { StackParams } from '../routes';

export const Root = createNativeStackNavigator<StackParams>();

interface LayoutProps {
  route: { key: string; name: string };
  children: ReactElement;
}

/** Empties the deep screens. The tabs empty themselves, since their navigator holds their state. */
export const screenLayout: ((props: LayoutProps) => ReactElement) | undefined = ({
  route,
  children,
}) =>
  route.name === 'Tabs' ? children : <WhileNearTop routeKey={route.key}>{children}</WhileNearTop>;
