import { useEffect } from 'react';
import { prepareRows } from '../screens/Reader/rows/rows';
import { useAppDispatch } from '../store/hooks';
import { keepCodeAtHand } from '../store/reader/prepareReading';
import { buildStyles, useColors } from '../theme/theme';

/** Long enough for the first screen to have drawn all that it shows. */
const AFTER_START_MS = 200;

/** Does, once the app has started, what would otherwise hold up the first use of each screen. */
export function useWarmUp(): void {
  const dispatch = useAppDispatch();
  const colors = useColors();
  useEffect(() => {
    const timer = setTimeout(() => {
      void dispatch(keepCodeAtHand()).then((text) => text && prepareRows(text));
      buildStyles(colors);
    }, AFTER_START_MS);
    return () => clearTimeout(timer);
  }, [colors, dispatch]);
}
