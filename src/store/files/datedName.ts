import { dayOf, isoDate } from '../daily/calendar';

/** A name such as civil-code-backup-2027-01-05.json, by the user's own calendar. */
export function datedName(stem: string, extension: string): string {
  return `civil-code-${stem}-${isoDate(dayOf(Date.now()))}.${extension}`;
}
