import {
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../component/Banner';
import { IconButton } from '../component/controls/IconButton';
import { SyncBanner } from './SyncBanner';
import { ToastProvider } from '../component/Toast';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsPlayerOpen } from '../store/player/playerSlice';
import { stackChanged } from '../store/reader/readerSlice';
import { problemDismissed, selectUndismissedProblem } from '../store/settings/storageSlice';
import { selectPause } from '../store/sync/syncSlice';
import { DARK } from '../theme/colors';
import { joinSentences } from '../theme/format';
import { useStrings } from '../theme/i18n';
import { useColors } from '../theme/theme';
import { OfflineBanner } from './OfflineBanner';
import { LINKING } from './routes';
import { Stack } from './stack/Stack';
import { useWarmUp } from './useWarmUp';
import { WithPlayer } from './WithPlayer';

/** The same system face as the rest of the interface, which the default is not in a browser. */
const FONTS: Theme['fonts'] = {
  regular: { fontFamily: 'System', fontWeight: '400' },
  medium: { fontFamily: 'System', fontWeight: '600' },
  bold: { fontFamily: 'System', fontWeight: '600' },
  heavy: { fontFamily: 'System', fontWeight: '700' },
};

/** Says that settings or the reading position could not be read or saved. */
function StorageBanner(): ReactElement | null {
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectUndismissedProblem);
  if (!problem) return null;
  return (
    <Banner isAlert text={joinSentences(t('storage.title'), t(`storage.${problem}`))}>
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={() => dispatch(problemDismissed())}
      />
    </Banner>
  );
}

/** The running app: its screens, and what shows over all of them. */
export const Shell = memo(function Shell(): ReactElement {
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  useWarmUp();
  const colors = useColors();
  const pause = useAppSelector(selectPause);
  const navigation = useNavigationContainerRef();
  const theme = useMemo(
    (): Theme => ({
      fonts: FONTS,
      dark: colors === DARK,
      colors: {
        primary: colors.accent,
        background: colors.paper,
        card: colors.paper,
        text: colors.ink,
        border: colors.rule,
        notification: colors.accent,
      },
    }),
    [colors],
  );

  return (
    <ToastProvider isRaised={useAppSelector(selectIsPlayerOpen)}>
      <WithPlayer navigation={navigation}>
        <View style={styles.banners}>
          <OfflineBanner />
          <StorageBanner />
          {pause && <SyncBanner key={pause} navigation={navigation} />}
        </View>
        <View role="main" style={styles.screens}>
          <NavigationContainer
            ref={navigation}
            theme={theme}
            linking={LINKING}
            onStateChange={(stack) =>
              dispatch(stackChanged(stack?.routes.map(({ key }) => key) ?? []))
            }
            documentTitle={{
              formatter: (options, route) =>
                route?.name === 'Reader'
                  ? options?.title || t('appName')
                  : `${options?.title} · ${t('appName')}`,
            }}
          >
            <Stack />
          </NavigationContainer>
        </View>
      </WithPlayer>
    </ToastProvider>
  );
});

const styles = StyleSheet.create({ screens: { flex: 1 }, banners: { zIndex: 1 } });
