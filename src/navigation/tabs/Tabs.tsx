import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../../component/Icon';
import { LibraryScreen } from '../../screens/Library/LibraryScreen';
import { NotesScreen } from '../../screens/Notes/NotesScreen';
import { SearchScreen } from '../../screens/Search/SearchScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { useAppSelector } from '../../store/hooks';
import { selectOffer } from '../../store/pack/packSlice';
import { useStrings } from '../../theme/i18n';
import { useColors, useIsWide } from '../../theme/theme';
import { BackButton } from '../frame/BackButton';
import { useHeaderOptions } from '../frame/header';
import { useStaysMounted } from '../stack/mounted';
import type { StackParams, TabParams } from '../routes';
import { TabScene, USES_NAVIGATORS_HEADER, type TabSceneProps } from './TabScene';
import { useDrawnAhead } from './useDrawnAhead';

const Tab = createBottomTabNavigator<TabParams>();

function tab(title: string, active: IconName, idle: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? active : idle} size={22} tone={focused ? 'accent' : 'muted'} />
    ),
  };
}

/** The platform's 49 points leave a label no margin below it. */
const BAR_HEIGHT = 56;

/** The bar or the scene's padding has taken the bottom inset, and a sidebar the left one. */
function RemainingInsets({ children }: { children: ReactElement }): ReactElement {
  const insets = useSafeAreaInsets();
  const left = useIsWide() ? 0 : insets.left;
  const remaining = useMemo(() => ({ ...insets, left, bottom: 0 }), [insets, left]);
  return <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>;
}

const screenLayout = ({
  route,
  options,
  children,
}: Omit<TabSceneProps, 'routeKey'> & { route: { key: string } }): ReactElement => (
  <RemainingInsets>
    <TabScene routeKey={route.key} options={options}>
      {children}
    </TabScene>
  </RemainingInsets>
);
const emptyLayout = (): ReactElement => <></>;

export function Tabs({
  route,
  navigation,
}: NativeStackScreenProps<StackParams, 'Tabs'>): ReactElement {
  const { t } = useStrings();
  const colors = useColors();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const isOverReader = useNavigationState(({ routes }) => routes[0]?.key !== route.key);
  const hasOffer = useAppSelector((state) => selectOffer(state) !== null);
  const header = useHeaderOptions();
  const drawnAhead = useDrawnAhead();
  return (
    <Tab.Navigator
      layout={useStaysMounted(route.key) ? undefined : emptyLayout}
      screenLayout={screenLayout}
      backBehavior="history"
      screenOptions={({ route: { name } }) => ({
        ...header,
        lazy: !drawnAhead.includes(name),
        headerShown: USES_NAVIGATORS_HEADER,
        headerLeft: isOverReader ? () => <BackButton onPress={navigation.goBack} /> : undefined,
        sceneStyle: isWide && { paddingBottom: bottom },
        headerTitleAlign: isWide ? 'center' : undefined,
        tabBarPosition: isWide ? 'left' : 'bottom',
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarActiveBackgroundColor: isWide ? colors.tint : undefined,
        tabBarLabelStyle: isWide ? undefined : { fontSize: 11 },
        tabBarStyle: [
          { backgroundColor: colors.surface },
          isWide ? { minWidth: 200 } : { height: BAR_HEIGHT + bottom },
        ],
      })}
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
        options={{
          ...tab(t('tabs.settings'), 'settings', 'settings-outline'),
          ...(hasOffer && {
            tabBarBadge: '',
            tabBarBadgeStyle: { transform: [{ scale: 0.5 }] },
            tabBarAccessibilityLabel: `${t('tabs.settings')}, ${t('updates.exists')}`,
          }),
        }}
      />
    </Tab.Navigator>
  );
}
