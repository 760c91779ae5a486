// Apart from the screen, which each keystroke of a search draws twice.
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Segmented } from '../../component/controls/Segmented';
import { TextField } from '../../component/controls/TextField';
import { termsOf } from '../../store/notes/lists';
import type { RecordKind } from '../../store/notes/record';
import { useStrings } from '../../theme/i18n';

const KINDS = ['note', 'favourite'] as const;

interface KindProps {
  chosen: RecordKind;
  onChoose: (kind: RecordKind) => void;
}

export const KindChoice = memo(function KindChoice(props: KindProps): ReactElement {
  const { t } = useStrings();
  return (
    <Segmented
      label={t('notes.kinds')}
      values={KINDS}
      labelOf={(value) => t(`notes.${value}`)}
      style={styles.kinds}
      {...props}
    />
  );
});

export const FindField = memo(function FindField({
  onFind,
}: {
  onFind: (query: string) => void;
}): ReactElement {
  const { t } = useStrings();
  return (
    <TextField
      testID="notes-search"
      label={t('notes.search')}
      placeholder={t('notes.search')}
      inputMode="search"
      autoCapitalize="none"
      clearButtonMode="while-editing"
      onChangeText={(typed) => onFind(termsOf(typed).join(' '))}
    />
  );
});

const styles = StyleSheet.create({ kinds: { flex: 1, maxWidth: 360, marginRight: 'auto' } });
