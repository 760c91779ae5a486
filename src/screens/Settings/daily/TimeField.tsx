import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../../component/controls/Button';
import { DARK } from '../../../theme/colors';
import { useColors } from '../../../theme/theme';

export interface Props {
  label: string;
  /** As `HH:mm`. */
  time: string;
  onChange: (time: string) => void;
}

/** The system's own picker: in place on iOS, and a dialog on Android. */
export function TimeField({ label, time, onChange }: Props): ReactElement {
  const colors = useColors();
  const picker = {
    mode: 'time',
    // In UTC, where no change of the clocks can skip the time.
    timeZoneName: 'UTC',
    value: new Date(`2021-01-01T${time}:00Z`),
    onValueChange: (_: unknown, picked: Date) => onChange(picked.toISOString().slice(11, 16)),
  } as const;
  return Platform.OS === 'android' ? (
    <Button
      testID="reminder-time"
      label={time}
      aria-label={`${label} ${time}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  ) : (
    <DateTimePicker
      {...picker}
      testID="reminder-time"
      accessibilityLabel={label}
      display="compact"
      accentColor={colors.accent}
      themeVariant={colors === DARK ? 'dark' : 'light'}
    />
  );
}
