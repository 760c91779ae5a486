import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { IconButton } from '../component/IconButton';
import { useShortcut } from '../component/keyboard';
import { NoteEditorScreen } from '../screens/NoteEditor/NoteEditorScreen';
import { NotFound } from '../screens/shared/NotFound';
import { ReaderScreen } from '../screens/Reader/ReaderScreen';
import { useOpenSearch } from '../screens/shared/useOpenSearch';
import { SourcesScreen } from '../screens/Sources/SourcesScreen';
import { useStrings } from '../theme/i18n';
import { useHeaderOptions } from './header';
import type { StackParams } from './routes';
import { Tabs } from './Tabs';

const Root = createNativeStackNavigator<StackParams>();

export function Stack(): ReactElement {
  const { t } = useStrings();
  const header = useHeaderOptions();
  useShortcut('/', useOpenSearch());
  return (
    <Root.Navigator
      screenOptions={({ navigation }) => ({
        ...header,
        headerBackButtonDisplayMode: 'minimal',
        // In a browser the default button's label is always partly in English.
        headerLeft: Platform.select({
          web: ({ canGoBack }: { canGoBack?: boolean }) =>
            canGoBack && (
              <IconButton
                icon="arrow-back"
                size={24}
                tone="accent"
                label={t('common.back')}
                onPress={navigation.goBack}
              />
            ),
        }),
      })}
    >
      <Root.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
      <Root.Screen name="Reader" component={ReaderScreen} options={{ title: '' }} />
      <Root.Screen
        name="NoteEditor"
        component={NoteEditorScreen}
        options={{ title: t('editor.note') }}
      />
      <Root.Screen
        name="Sources"
        component={SourcesScreen}
        options={{ title: t('settings.sources') }}
      />
      <Root.Screen name="NotFound" component={NotFound} />
    </Root.Navigator>
  );
}
