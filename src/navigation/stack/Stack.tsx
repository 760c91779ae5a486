import type { ReactElement } from 'react';
import { useShortcut } from '../../component/controls/keyboard';
import { ChangesScreen } from '../../screens/Changes/ChangesScreen';
import { DailyScreen } from '../../screens/Daily/DailyScreen';
import { NoteEditorScreen } from '../../screens/NoteEditor/NoteEditorScreen';
import { NotFound } from '../../screens/shared/NotFound';
import { READER_HEADER } from '../../screens/Reader/bars/ReaderHeader';
import { ReaderScreen } from '../../screens/Reader/ReaderScreen';
import { useOpenSearch } from '../../screens/shared/useOpenSearch';
import { SourcesScreen } from '../../screens/Sources/SourcesScreen';
import { SyncScreen } from '../../screens/Sync/SyncScreen';
import { useStrings } from '../../theme/i18n';
import { useHeaderOptions } from '../frame/header';
import { Root, screenLayout } from './navigator';
import { useReminderLinks } from '../outsideLinks';
import { Tabs } from '../tabs/Tabs';

export function Stack(): ReactElement {
  const { t } = useStrings();
  const header = useHeaderOptions();
  useShortcut('/', useOpenSearch());
  useReminderLinks();
  return (
    <Root.Navigator
      screenLayout={screenLayout}
      screenOptions={{ ...header, headerBackButtonDisplayMode: 'minimal' }}
    >
      <Root.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
      <Root.Screen name="Reader" component={ReaderScreen} options={READER_HEADER} />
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
      <Root.Screen
        name="Changes"
        component={ChangesScreen}
        options={{ title: t('changes.title') }}
      />
      <Root.Screen name="Sync" component={SyncScreen} options={{ title: t('sync.title') }} />
      <Root.Screen name="Daily" component={DailyScreen} options={{ title: t('daily.title') }} />
      <Root.Screen name="NotFound" component={NotFound} />
    </Root.Navigator>
  );
}
