import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { StartupScreen } from '../screens/Startup/StartupScreen';
import type { Host } from '../store/db/sql';
import { useAppSelector } from '../store/hooks';
import { defaultSettings } from '../store/settings/settings';
import { selectSettings } from '../store/settings/settingsSlice';
import { startApp } from '../store/startApp';
import type { AppStore } from '../store/store';
import { Appearance } from './Appearance';
import { Shell } from './Shell';

function Started(): ReactElement {
  return (
    <Appearance settings={useAppSelector(selectSettings)}>
      <SafeAreaProvider>
        <Shell />
      </SafeAreaProvider>
    </Appearance>
  );
}

interface Props {
  host: Host;
  /** How to start again after a failure, where opening the same host again would not do. */
  restart?: () => void;
}

export function App({ host, restart }: Props): ReactElement {
  const [store, setStore] = useState<AppStore | null>(null);
  const [percent, setPercent] = useState<number | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  const isStarting = failure === null;
  useEffect(() => {
    if (!isStarting) return;
    startApp(host, (fraction) => setPercent(fraction < 1 ? Math.floor(fraction * 100) : null)).then(
      setStore,
      (error: unknown) => setFailure(String(error)),
    );
  }, [host, isStarting]);

  if (store) {
    return (
      <Provider store={store}>
        <Started />
      </Provider>
    );
  }
  return (
    <Appearance settings={defaultSettings()}>
      <StartupScreen
        percent={percent}
        failure={failure}
        onRetry={restart ?? (() => setFailure(null))}
      />
    </Appearance>
  );
}
