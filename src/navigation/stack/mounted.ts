import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';

const TOP_SCREENS = 3;

interface StackState {
  routes: readonly { key: string; name: string }[];
}

/**
 * The keys of the screens that stay mounted, however long the chain of links: the top few, and
 * the tabs at either end of the stack. Any other comes back from its address and from the store.
 */
export function mountedKeys({ routes }: StackState): string[] {
  const tabs = routes.filter(({ name }) => name === 'Tabs');
  return [...tabs.slice(0, 1), ...tabs.slice(-1), ...routes.slice(-TOP_SCREENS)].map(
    ({ key }) => key,
  );
}

export function useStaysMounted(routeKey: string): boolean {
  return useNavigationState((stack) => mountedKeys(stack).includes(routeKey));
}

export function WhileNearTop(props: { routeKey: string; children: ReactNode }): ReactNode {
  return useStaysMounted(props.routeKey) && props.children;
}
