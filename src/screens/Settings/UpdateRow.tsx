import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../component/Notice';
import { ProgressBar } from '../../component/ProgressBar';
import { Text } from '../../component/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOffer, selectPackVersion, selectUpdate } from '../../store/pack/packSlice';
import { cancelUpdate, updatePack } from '../../store/pack/update/updatePack';
import { formatBytes } from '../../theme/format';
import { useStrings } from '../../theme/i18n';
import { SPACE } from '../../theme/metrics';
import { ActionRow } from './rows';

/** The second half of a double tap must not cancel what the first began. */
const DOUBLE_TAP_MS = 400;

function useStatus(): string | null {
  const { t } = useStrings();
  const update = useAppSelector(selectUpdate);
  const offer = useAppSelector(selectOffer);
  const version = useAppSelector(selectPackVersion);
  switch (update.step) {
    case 'downloading':
      return t('updates.downloading', {
        version: update.version,
        received: formatBytes(update.received),
        size: formatBytes(update.size),
      });
    case 'checking':
    case 'installing':
      return t(`updates.${update.step}`);
    case 'failed':
      return null;
    default:
      if (offer) return t('updates.offer', { ...offer, size: formatBytes(offer.size) });
      return update.step === 'idle' ? null : t(`updates.${update.step}`, { version });
  }
}

/** One button both starts and cancels, so that the keyboard's focus stays on it. */
export function UpdateRow(): ReactElement {
  const { t } = useStrings();
  const dispatch = useAppDispatch();
  const update = useAppSelector(selectUpdate);
  const status = useStatus();
  const startedAt = useRef(0);
  const isRunning = ['checking', 'downloading', 'installing'].includes(update.step);

  const press = (): void => {
    if (!isRunning) {
      startedAt.current = Date.now();
      void dispatch(updatePack());
    } else if (update.step !== 'checking' || Date.now() - startedAt.current > DOUBLE_TAP_MS) {
      cancelUpdate();
    }
  };

  return (
    <>
      <ActionRow
        label={t(isRunning ? 'updates.cancel' : 'updates.check')}
        testID={isRunning ? 'cancel-update' : 'check-updates'}
        onPress={press}
      />
      <View testID="update-status" style={(status || update.step === 'failed') && styles.status}>
        {update.step === 'downloading' && (
          <ProgressBar
            label={status ?? ''}
            percent={Math.floor((100 * update.received) / update.size)}
          />
        )}
        {/* The bar speaks for a download, whose figures change too often to be read out. */}
        <View aria-live={update.step === 'downloading' ? 'off' : 'polite'}>
          {status && (
            <Text variant="small" tone="muted">
              {status}
            </Text>
          )}
        </View>
        {update.step === 'failed' && (
          <Notice isAlert text={t(`updates.problems.${update.problem}`)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACE.sm, paddingBottom: SPACE.sm },
});
