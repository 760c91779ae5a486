import {
  findFocusedRoute,
  getActionFromState,
  getStateFromPath,
  StackActions,
  type LinkingOptions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { OUTSIDE_LINKS } from './outsideLinks';
import { checkParams, type ParamsOf } from './params';

export type TabParams = {
  Library: ParamsOf<'Library'> | undefined;
  Search: ParamsOf<'Search'> | undefined;
  Notes: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Reader: ParamsOf<'Reader'>;
  NoteEditor: ParamsOf<'NoteEditor'>;
  Sources: undefined;
  Sync: undefined;
  Changes: undefined;
  Daily: undefined;
  NotFound: undefined;
};

// How React Navigation learns the routes, and how screens do without importing this folder.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it merges with theirs
    interface RootParamList extends StackParams {}
    type ScreenParams = StackParams & TabParams;
  }
}

/** A stray % makes the library throw. */
const readPath: typeof getStateFromPath = (path, config) => {
  try {
    return getStateFromPath(path, config);
  } catch {
    return undefined;
  }
};

const checkedStateFromPath: typeof getStateFromPath = (path, config) => {
  const state = readPath(path, config);
  const route = state && findFocusedRoute(state);
  const params = route && checkParams(route.name, route.params);
  if (!params) return { index: 1, routes: [{ name: 'Tabs' }, { name: 'NotFound', path }] };
  Object.assign(route, { params: Object.keys(params).length ? params : undefined });
  return state;
};

export const LINKING: LinkingOptions<StackParams> = {
  ...OUTSIDE_LINKS,
  getStateFromPath: checkedStateFromPath,
  // A link from outside opens over what is being read, and never changes a Reader's own address.
  getActionFromState: (state, config) => {
    const route = findFocusedRoute(state);
    return route?.name === 'Reader'
      ? (StackActions.push('Reader', route.params) as never)
      : getActionFromState(state, config);
  },
  config: {
    // So that a page opened by its address has a way back.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Library: { path: 'library', alias: ['', 'index.html'] },
          Search: 'search',
          Notes: 'notes',
          Settings: 'settings',
        },
      },
      Reader: 'read/:id',
      NoteEditor: 'notes/:id',
      Sources: 'settings/sources',
      Sync: 'settings/sync',
      Changes: 'settings/changes',
      Daily: 'daily',
      NotFound: '*',
    },
  },
};
