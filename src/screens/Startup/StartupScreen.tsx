import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { EmptyState } from '../../component/EmptyState';
import { ProgressBar } from '../../component/ProgressBar';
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

/** A start that has not moved for this long may never finish, though it is left to try. */
const STALLED_MS = 10_000;

/** Shown until the pack is open. */
export function StartupScreen({ percent, failure, onRetry }: Props): ReactElement {
  const { t, language } = useStrings();
  const [stalledAt, setStalledAt] = useState<number | null>();
  useEffect(() => {
    const timer = setTimeout(() => setStalledAt(percent), STALLED_MS);
    return () => clearTimeout(timer);
  }, [percent]);
  const styles = useStyles();
  const status = percent === null ? t('startup.loading') : t('startup.downloading', { percent });
  return (
    <View role="main" style={styles.screen}>
      <Text
        lang={language}
        lawSize={34}
        tone="accent"
        level={1}
        style={[styles.name, language === 'zh' && styles.spaced]}
      >
        {t('appName')}
      </Text>
      {failure === null ? (
        <>
          <ProgressBar label={status} percent={percent} style={styles.progress} />
          <Text variant="small" tone="muted">
            {status}
          </Text>
          {stalledAt === percent && (
            <>
              <Text role="alert" variant="small">
                {t('startup.stalled')}
              </Text>
              <Button label={t('common.retry')} onPress={onRetry} />
            </>
          )}
        </>
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title={t('startup.failed')}
          advice={t('startup.failedAdvice')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        >
          <Text variant="caption" tone="muted" lang="en" selectable style={styles.centred}>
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
  name: { fontWeight: '700' },
  centred: { textAlign: 'center' },
  spaced: { letterSpacing: 6 },
  progress: { width: 200 },
}));
