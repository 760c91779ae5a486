import { useAppSelector } from '../../store/hooks';
import { selectSync } from '../../store/sync/syncSlice';
import { formatCount, formatTime } from '../../theme/format';
import { useStrings } from '../../theme/i18n';

/** When the last sync was, and what is waiting, in one line. */
export function useSyncSummary(): string {
  const { t, language } = useStrings();
  const { lastSyncAt, waiting, isRunning } = useAppSelector(selectSync);
  const last = lastSyncAt
    ? t('sync.last', { time: formatTime(language, lastSyncAt) })
    : t(isRunning ? 'sync.running' : 'sync.never');
  return waiting ? `${last} · ${t('sync.waiting', { total: formatCount(waiting) })}` : last;
}
