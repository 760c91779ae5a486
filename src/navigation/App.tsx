import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { StartupScreen } from '../screens/Startup/StartupScreen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/settings/settingsSlice';
import { whenReady } from '../store/startApp';
import { selectStartup } from '../store/startupSlice';
import type { AppStore } from '../store/store';
import { Appearance } from './Appearance';
import { Shell } from './Shell';

function Root({ restart }: Pick<Props, 'restart'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const startup = useAppSelector(selectStartup);
  const settings = useAppSelector(selectSettings);
  if (startup.phase === 'waking') return null;
  return (
    <Appearance settings={settings}>
      {startup.phase === 'ready' ? (
        <SafeAreaProvider>
          <Shell />
        </SafeAreaProvider>
      ) : (
        <StartupScreen
          percent={startup.phase === 'opening' ? startup.percent : null}
          failure={startup.phase === 'failed' ? startup.failure : null}
          // A failure comes back through the store.
          onRetry={restart ?? (() => void dispatch(whenReady()).catch(() => undefined))}
        />
      )}
    </Appearance>
  );
}

interface Props {
  /** From `startApp`. It outlives the screens, which Android may unmount and mount again. */
  store: AppStore;
  /** How to start again after a failure, where opening the same host again would not do. */
  restart?: () => void;
}

export function App({ store, restart }: Props): ReactElement {
  return (
    <Provider store={store}>
      <Root restart={restart} />
    </Provider>
  );
}
