import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputInstance } from 'react-native';
import { Icon } from '../../component/Icon';
import { IconButton } from '../../component/controls/IconButton';
import { enterField } from '../../component/controls/keyboard';
import { Column } from '../../component/Page';
import { TextField } from '../../component/controls/TextField';
import { useAppSelector } from '../../store/hooks';
import { selectFieldRequests } from '../../store/search/searchSlice';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE, TOUCH_TARGET } from '../../theme/metrics';

interface Props {
  /** The field is uncontrolled, so filling it means drawing it afresh. */
  filled: { text: string; generation: number };
  hasText: boolean;
  /** The screen asks for Enter, which only the field can hear. */
  needsFocus: boolean;
  onType: (text: string) => void;
  onSubmit: (text: string) => void;
  onClear: () => void;
}

export function SearchField({
  filled,
  hasText,
  needsFocus,
  onType,
  onSubmit,
  onClear,
}: Props): ReactElement {
  const { t } = useStrings();
  const field = useRef<TextInputInstance>(null);

  const fieldRequests = useAppSelector(selectFieldRequests);
  useEffect(() => {
    if (!fieldRequests) return;
    // A frame later, when the screen that covered this one has gone.
    const frame = requestAnimationFrame(() => field.current && enterField(field.current));
    return () => cancelAnimationFrame(frame);
  }, [fieldRequests]);
  useEffect(() => {
    if (needsFocus) field.current?.focus();
  }, [needsFocus, filled]);
  // A field that was drawn ahead of its tab could not take the focus then.
  const navigation = useNavigation();
  useEffect(() => {
    if (navigation.isFocused() || filled.text !== '') return;
    const stop = navigation.addListener('focus', () => {
      stop();
      field.current?.focus();
    });
    return stop;
  }, [filled, navigation]);

  return (
    <Column style={styles.form}>
      <View>
        <TextField
          key={filled.generation}
          ref={field}
          testID="search-input"
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          defaultValue={filled.text}
          onChangeText={onType}
          onSubmitEditing={({ nativeEvent }) => onSubmit(nativeEvent.text)}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={filled.text === ''}
          submitBehavior="submit"
          style={styles.field}
        />
        <View style={[styles.inset, styles.glass]}>
          <Icon name="search-outline" size={18} />
        </View>
        {hasText && (
          <View style={[styles.inset, styles.clear]}>
            <IconButton icon="close-circle" size={18} label={t('search.clear')} onPress={onClear} />
          </View>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
  field: { paddingLeft: 38, paddingRight: TOUCH_TARGET },
  inset: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  glass: { left: SPACE.md, pointerEvents: 'none' },
  clear: { right: 0 },
});
