import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAfterPaint } from '../../../component/afterPaint';
import { List, type ListHandle } from '../../../component/List';
import { useAppStore } from '../../../store/hooks';
import { panelScrolled, selectVisit } from '../../../store/reader/readerSlice';
import { PANEL_WIDTH } from '../../../theme/metrics';
import { useReader } from '../visit';

/** About the height of a row, and the room held for one that is still being read. */
export const PANEL_ROW_HEIGHT = 240;
const REST_MS = 100;
/** Rows are read and measured over several frames, and each may move the one to come back to. */
const RETURN_FRAMES = 20;

interface Props {
  total: number;
  renderRow: (index: number) => ReactElement | null;
}

/** A panel's list, of any length. It comes back where it was left, even if it was unmounted. */
export function PanelList({ total, renderRow }: Props): ReactElement {
  const { key } = useReader();
  const store = useAppStore();
  const { height } = useWindowDimensions();
  const list = useRef<ListHandle>(null);
  const indexes = useMemo(() => Array.from({ length: total }, (_, index) => index), [total]);
  const [left] = useState(() => selectVisit(store.getState(), key).panelPlace);

  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const remember = (): void => {
    const first = list.current?.anchorVisibleContent({ hold: false });
    if (first)
      store.dispatch(panelScrolled({ key, index: Number(first.key), offset: -first.offset }));
  };
  useEffect(() => () => clearTimeout(timer.current), []);

  const frame = useRef(0);
  useEffect(() => {
    if (!left) return;
    const hold = (frames: number): void => {
      const { index, offset: viewOffset } = left;
      void list.current?.scrollToIndex({ index, viewOffset, viewPosition: 0, animated: false });
      if (frames) frame.current = requestAnimationFrame(() => hold(frames - 1));
    };
    hold(RETURN_FRAMES);
    return () => cancelAnimationFrame(frame.current);
  }, [left]);

  return (
    <List
      ref={list}
      data={indexes}
      keyExtractor={String}
      renderItem={({ item }) => renderRow(item)}
      extraData={renderRow}
      estimatedItemSize={PANEL_ROW_HEIGHT}
      estimatedListSize={{ width: PANEL_WIDTH, height: height / 2 }}
      showImmediately
      drawDistance={useAfterPaint(true) ? undefined : 0}
      initialScrollIndex={left && { index: left.index, viewOffset: left.offset, viewPosition: 0 }}
      tabIndex={0}
      onUserScroll={() => cancelAnimationFrame(frame.current)}
      onScroll={() => {
        clearTimeout(timer.current);
        timer.current = setTimeout(remember, REST_MS);
      }}
    />
  );
}
