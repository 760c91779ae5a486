import { dayOf, isoDate } from '../calendar';

/** Of 75 bytes a line, with room for the space that continues it, at three bytes a character. */
const PIECE = /.{1,24}/g;

const escaped = (text: string): string => text.replace(/[\\;,]/g, '\\$&');
const compact = (iso: string): string => iso.replace(/[-:]|\.\d+/g, '');

function folded(line: string): string {
  const fits = new TextEncoder().encode(line).length <= 75;
  return fits ? line : (line.match(PIECE) ?? []).join('\r\n ');
}

/** A daily event in iCalendar. Its time has no zone, so it follows the user's clock. */
export function calendarFile(event: { title: string; time: string; url: string }): string {
  const now = new Date();
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Civil Code//Daily reminder//EN',
    'BEGIN:VEVENT',
    // Always the same, so that a calendar replaces the event of an earlier file.
    'UID:daily.org.civilcodereference.app',
    `SEQUENCE:${Math.floor(now.getTime() / 60_000)}`,
    `DTSTAMP:${compact(now.toISOString())}`,
    `DTSTART:${compact(`${isoDate(dayOf(now.getTime()))}T${event.time}:00`)}`,
    'DURATION:PT5M',
    'RRULE:FREQ=DAILY',
    'TRANSP:TRANSPARENT',
    `SUMMARY:${escaped(event.title)}`,
    // Some calendars do not show an event's URL.
    `DESCRIPTION:${escaped(event.url)}`,
    `URL:${event.url}`,
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${escaped(event.title)}`,
    'TRIGGER:PT0S',
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
  ]
    .map((line) => `${folded(line)}\r\n`)
    .join('');
}
