import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';

export type ListHandle = LegendListRef;

/** A long list that draws only the rows near the screen. */
export function List<Row>(props: LegendListProps<Row> & { ref?: Ref<ListHandle> }): ReactElement {
  return (
    <LegendList
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
