import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import type { TabParams } from '../routes';
import { TABS_DRAWN_AHEAD } from './TabScene';

/** Between two tabs, so that an input never waits for more than one. */
const PAUSE_MS = 100;

/** The tabs to draw before they are chosen. They come one by one, while no screen covers them. */
export function useDrawnAhead(): (keyof TabParams)[] {
  const [count, setCount] = useState(0);
  useFocusEffect(
    useCallback(() => {
      if (count === TABS_DRAWN_AHEAD.length) return;
      const timer = setTimeout(() => startTransition(() => setCount(count + 1)), PAUSE_MS);
      return () => clearTimeout(timer);
    }, [count]),
  );
  return TABS_DRAWN_AHEAD.slice(0, count);
}
