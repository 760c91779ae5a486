import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '../theme/metrics';
import { Button, type Action } from './controls/Button';
import { isSecondClick } from './controls/secondClick';
import { Panel } from './Panel';

interface Props {
  title: string;
  main: Action;
  other: Action;
  disabled?: boolean;
  onClose: () => void;
  /** What the user needs to know to choose. */
  children: ReactNode;
}

/** The panel may open under the pointer, in the middle of a double click. */
const guarded = ({ label, onPress }: Action): Action => ({
  label,
  onPress: () => isSecondClick() || onPress(),
});

/** A panel that explains, and then offers two ways on. */
export function ChoicePanel(props: Props): ReactElement {
  const { title, main, other, disabled, onClose, children } = props;
  return (
    <Panel title={title} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.body}>
        {children}
        <View style={styles.actions}>
          <Button filled disabled={disabled} {...guarded(main)} />
          <Button disabled={disabled} {...guarded(other)} />
        </View>
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingBottom: SPACE.md },
  actions: { gap: SPACE.xs, paddingTop: SPACE.md },
});
