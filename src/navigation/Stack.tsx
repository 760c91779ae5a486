import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useShortcut } from '../component/keyboard';
import { NoteEditorScreen } from '../screens/NoteEditor/NoteEditorScreen';
import { NotFoundScreen } from '../screens/NotFound/NotFoundScreen';
import { ReaderScreen } from '../screens/Reader/ReaderScreen';
import { useOpenSearch } from '../screens/Search/useOpenSearch';
import { SourcesScreen } from '../screens/Sources/SourcesScreen';
import { useStrings } from '../theme/i18n';
import { useHeaderOptions } from './header';
import type { StackParams } from './routes';
import { Tabs } from './Tabs';

const Root = createNativeStackNavigator<StackParams>();

export function Stack(): ReactElement {
  const { t } = useStrings();
  useShortcut('/', useOpenSearch());
  return (
    <Root.Navigator
      screenOptions={{
        ...useHeaderOptions(),
        headerBackButtonDisplayMode: 'minimal',
        headerBackTitle: t('common.back'),
      }}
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
      <Root.Screen name="NotFound" component={NotFoundScreen} />
    </Root.Navigator>
  );
}
