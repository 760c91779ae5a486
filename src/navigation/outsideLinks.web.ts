import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { onReminderPressed } from '../store/daily/reminder/presses';

/** A browser has its address bar. */
export const OUTSIDE_LINKS = { prefixes: [] };

/** Opens a reminder's article with no reload, which would end playback and empty the stack. */
export function useReminderLinks(): void {
  const linkTo = useLinkTo();
  useEffect(() => onReminderPressed((url) => linkTo(new URL(url).pathname)), [linkTo]);
}
