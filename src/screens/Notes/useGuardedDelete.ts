import { useCallback, useRef } from 'react';
import { useStrings } from '../../theme/i18n';
import { useRecordWrites } from '../shared/useRecordWrites';

const DOUBLE_PRESS_MS = 500;

/** Deletes a row. The second half of a double press lands on the next row, and deletes nothing. */
export function useGuardedDelete(): (id: string) => void {
  const { t } = useStrings();
  const { remove } = useRecordWrites();
  const lastAt = useRef(-Infinity);
  return useCallback(
    (id) => {
      if (performance.now() - lastAt.current < DOUBLE_PRESS_MS) return;
      lastAt.current = performance.now();
      remove(id, t('notes.deleted'));
    },
    [remove, t],
  );
}
