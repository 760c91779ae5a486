import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {
  Platform,
  TextInput,
  useWindowDimensions,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { themedStyles, useColors } from '../../theme/theme';
import { TYPE } from '../../theme/type';

/** A controlled `value`, or `maxLength`, would interrupt pinyin while it is being composed. */
interface Props extends Omit<TextInputProps, 'value' | 'maxLength'> {
  label: string;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  ref,
  autoFocus,
  defaultValue,
  onChangeText,
  style,
  ...rest
}: Props): ReactElement {
  const input = useRef<TextInputInstance>(null);
  useImperativeHandle(ref, () => input.current as TextInputInstance, []);
  // With `autoFocus`, react-native-web puts the cursor back before a very quick first keystroke,
  // and 528 becomes 285. Phones need it: an effect can run before their view has a window.
  const isWeb = Platform.OS === 'web';
  const [takesFocus] = useState(autoFocus && isWeb);
  useEffect(() => {
    if (takesFocus) input.current?.focus();
  }, [takesFocus]);
  // A browser would put the caret before the text. This one value is applied once.
  const [caret] = useState(takesFocus && defaultValue ? { start: defaultValue.length } : undefined);

  const colors = useColors();
  const typed = useRef(defaultValue);
  // A phone writes the default into the field whenever it changes, which would break pinyin, and
  // again whenever the text's colour or size does. So it catches up at those moments only.
  const { fontScale } = useWindowDimensions();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- as above
  const shown = useMemo(() => typed.current, [colors, fontScale]);
  return (
    <TextInput
      ref={input}
      aria-label={label}
      autoFocus={autoFocus && !isWeb}
      defaultValue={shown}
      selection={caret}
      onChangeText={(text) => {
        typed.current = text;
        onChangeText?.(text);
      }}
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
