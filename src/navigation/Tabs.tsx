import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '../component/Icon';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { NotesScreen } from '../screens/Notes/NotesScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { useStrings } from '../theme/i18n';
import { useColors, useIsWide } from '../theme/theme';
import { useHeaderOptions } from './header';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

function tab(title: string, active: IconName, idle: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? active : idle} size={22} tone={focused ? 'accent' : 'muted'} />
    ),
  };
}

export function Tabs(): ReactElement {
  const { t } = useStrings();
  const colors = useColors();
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{
        ...useHeaderOptions(),
        headerTitleAlign: isWide ? 'center' : undefined,
        tabBarPosition: isWide ? 'left' : 'bottom',
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarActiveBackgroundColor: isWide ? colors.tint : undefined,
        tabBarLabelStyle: isWide ? undefined : { fontSize: 11 },
        tabBarStyle: [{ backgroundColor: colors.surface }, isWide && { minWidth: 200 }],
      }}
    >
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={tab(t('tabs.library'), 'book', 'book-outline')}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={tab(t('tabs.search'), 'search', 'search-outline')}
      />
      <Tab.Screen
        name="Notes"
        component={NotesScreen}
        options={tab(t('tabs.notes'), 'bookmark', 'bookmark-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('tabs.settings'), 'settings', 'settings-outline')}
      />
    </Tab.Navigator>
  );
}
