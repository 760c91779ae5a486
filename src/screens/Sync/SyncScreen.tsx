import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { Notice } from '../../component/Notice';
import { AboveKeyboard, ScrollingPage } from '../../component/Page';
import { Text } from '../../component/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { syncNow } from '../../store/sync/connect';
import { selectSync } from '../../store/sync/syncSlice';
import { useStrings } from '../../theme/i18n';
import { FORM_WIDTH, SPACE } from '../../theme/metrics';
import { useSyncSummary } from '../shared/useSyncSummary';
import { ConnectForm } from './ConnectForm';

/** How sync stands, or the way to turn it on. */
export function SyncScreen(): ReactElement {
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  const { account, problem, isRunning } = useAppSelector(selectSync);
  const summary = useSyncSummary();
  const [isChanging, setChanging] = useState(false);

  return (
    <AboveKeyboard>
      <ScrollingPage>
        <View style={styles.stack}>
          <Text variant="small" tone="muted">
            {t('sync.about')}
          </Text>
          {account === null || isChanging ? (
            <ConnectForm onConnected={() => setChanging(false)} />
          ) : (
            <>
              <View>
                <Text variant="strong" aria-live="polite">
                  {summary}
                </Text>
                <Text variant="small" tone="muted">
                  {account}
                </Text>
              </View>
              {problem && <Notice isAlert text={t(`sync.problems.${problem}`)} />}
              <Button
                filled
                label={t(isRunning ? 'sync.running' : 'sync.syncNow')}
                onPress={() => dispatch(syncNow())}
              />
              <Button label={t('sync.reconnect')} onPress={() => setChanging(true)} />
            </>
          )}
        </View>
      </ScrollingPage>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  stack: {
    width: '100%',
    maxWidth: FORM_WIDTH,
    alignSelf: 'center',
    gap: SPACE.lg,
    paddingTop: SPACE.lg,
  },
});
