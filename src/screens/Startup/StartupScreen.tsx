import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../component/EmptyState';
import { Text } from '../../component/Text';
import { useStrings } from '../../theme/i18n';
import { SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

interface Props {
  /** Of the first download, from 0 to 100; null where there is none. */
  percent: number | null;
  failure: string | null;
  onRetry: () => void;
}

/** Shown until the pack is open. */
export function StartupScreen({ percent, failure, onRetry }: Props): ReactElement {
  const { t } = useStrings();
  const styles = useStyles();
  const status = percent === null ? t('startup.loading') : t('startup.downloading', { percent });
  return (
    <View role="main" style={styles.screen}>
      <Text lang="zh" lawSize={34} tone="accent" level={1} style={styles.name}>
        民法典
      </Text>
      {failure === null ? (
        <>
          <View
            role="progressbar"
            aria-label={status}
            aria-valuenow={percent ?? undefined}
            style={styles.track}
          >
            <View style={[styles.done, { width: `${percent ?? 0}%` }]} />
          </View>
          <Text variant="small" tone="muted">
            {status}
          </Text>
        </>
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title={t('startup.failed')}
          advice={t('startup.failedAdvice')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        >
          <Text variant="caption" tone="muted" lang="en" selectable>
            {failure}
          </Text>
        </EmptyState>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    backgroundColor: colors.paper,
  },
  name: { fontWeight: '700', letterSpacing: 6 },
  track: { width: 200, height: 3, backgroundColor: colors.rule },
  done: { height: 3, backgroundColor: colors.accent },
}));
