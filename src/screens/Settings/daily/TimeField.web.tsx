import { useState, type ReactElement } from 'react';
import { Text } from '../../../component/Text';
import { DARK } from '../../../theme/colors';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';
import type { Props } from './TimeField';

export function TimeField({ label, time, onChange }: Props): ReactElement {
  const colors = useColors();
  // The field's value is empty while a part of it is being retyped.
  const [isIncomplete, setIncomplete] = useState(false);
  return (
    <Text>
      <input
        type="time"
        required
        data-testid="reminder-time"
        aria-label={label}
        value={isIncomplete ? '' : time}
        onChange={({ target: { value } }) => {
          setIncomplete(!value);
          if (value) onChange(value);
        }}
        onBlur={() => setIncomplete(false)}
        style={{
          boxSizing: 'border-box',
          height: TOUCH_TARGET,
          paddingInline: SPACE.md,
          border: `1px solid ${colors.outline}`,
          borderRadius: RADIUS,
          background: colors.surface,
          color: colors.ink,
          colorScheme: colors === DARK ? 'dark' : 'light',
          font: 'inherit',
        }}
      />
    </Text>
  );
}
