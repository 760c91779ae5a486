import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../theme/metrics';
import { themedStyles, useColors } from '../theme/theme';
import { TYPE } from '../theme/type';

/** A controlled `value`, or `maxLength`, would interrupt pinyin while it is being composed. */
interface Props extends Omit<TextInputProps, 'value' | 'maxLength'> {
  label: string;
  ref?: Ref<TextInputInstance>;
}

export function TextField({ label, defaultValue, style, ...rest }: Props): ReactElement {
  const colors = useColors();
  // On phones a changed default is written into the field, just as a controlled value is.
  const [firstValue] = useState(defaultValue);
  return (
    <TextInput
      aria-label={label}
      defaultValue={firstValue}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      autoComplete="off"
      // A browser's spell checker may send the text to a server.
      spellCheck={false}
      {...rest}
      style={[useStyles().field, style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    fontSize: TYPE.body.fontSize,
    color: colors.ink,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
}));
