import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Bracketed } from '../../../component/law/LawWords';
import { useAppStore } from '../../../store/hooks';
import { selectVisit } from '../../../store/reader/readerSlice';
import { useStrings } from '../../../theme/i18n';
import { useReader } from '../visit';

interface Props {
  words: string;
  onPress: () => void;
  /** Set where the app, and not the browser, does the selecting. */
  onLongPress?: () => void;
  children: ReactNode;
}

/** A correction in a line of the Reader, which explains itself when pressed. */
export function CorrectedWords({ words, onPress, onLongPress, children }: Props): ReactElement {
  const { t } = useStrings();
  const { key } = useReader();
  const store = useAppStore();
  // A browser's <button> could not run over lines, so this is a link that answers Enter itself.
  const keyboard = {
    tabIndex: 0,
    'aria-haspopup': 'dialog',
    onKeyDown(event: { key: string; preventDefault: () => void }): void {
      if (event.key !== 'Enter') return;
      event.preventDefault();
      onPress();
    },
  };
  // A drag that selects some of its words also ends in a click.
  const isDrag = (): boolean =>
    !onLongPress && Boolean(selectVisit(store.getState(), key).selected?.length);
  return (
    <Bracketed
      {...(keyboard as object)}
      role="link"
      aria-label={`${words} ${t('correction.title')}`}
      onPress={() => isDrag() || onPress()}
      onLongPress={onLongPress}
      style={styles.pressable}
    >
      {children}
    </Bracketed>
  );
}

const styles = StyleSheet.create({
  pressable: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
