import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A value under its small label. */
export function Fact({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      {children}
    </View>
  );
}
