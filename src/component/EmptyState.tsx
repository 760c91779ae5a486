import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../theme/i18n';
import { SPACE } from '../theme/metrics';
import { Button, type Action } from './controls/Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  advice: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ icon, title, advice, action, children }: Props): ReactElement {
  return (
    <View role="status" style={styles.state}>
      <Icon name={icon} size={32} />
      <Text variant="strong" style={styles.centred}>
        {title}
      </Text>
      <Text variant="small" tone="muted" style={[styles.centred, styles.advice]}>
        {advice}
      </Text>
      {action && <Button filled {...action} />}
      {children}
    </View>
  );
}

/** What a screen shows when a query of the pack fails. */
export function ReadFailure({ onRetry }: { onRetry: () => unknown }): ReactElement {
  const { t } = useStrings();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.readFailed')}
      advice={t('common.readFailedAdvice')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xxl,
  },
  centred: { textAlign: 'center', maxWidth: '100%' },
  advice: { width: '100%', maxWidth: 400, marginBottom: SPACE.sm },
});
