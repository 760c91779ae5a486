import type { Language } from '../store/law/types';

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

// Written out here because the first Intl.DateTimeFormat of a run takes tens of milliseconds.
function formatDay(language: Language, year: number, month: number, day: number): string {
  return language === 'zh' ? `${year}年${month}月${day}日` : `${day} ${MONTHS[month - 1]} ${year}`;
}

/** A calendar date such as 2021-01-01, which is the same day in every time zone. */
export function formatDate(language: Language, isoDate: string): string {
  const date = new Date(isoDate);
  return formatDay(language, date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

/** The day of a moment, where the user is. */
export function formatMoment(language: Language, milliseconds: number): string {
  const date = new Date(milliseconds);
  return formatDay(language, date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** A moment's time as `HH:mm`, where the user is. */
export function formatClock(milliseconds: number): string {
  return new Date(milliseconds).toTimeString().slice(0, 5);
}

/** A moment to the minute, where the user is. Today's has no date. */
export function formatTime(language: Language, milliseconds: number): string {
  const [day, time] = [formatMoment(language, milliseconds), formatClock(milliseconds)];
  return day === formatMoment(language, Date.now()) ? time : `${day} ${time}`;
}

/** A Chinese full stop brings its own space. */
export function joinSentences(...sentences: string[]): string {
  return sentences.join(' ').replaceAll('。 ', '。');
}

export function formatBytes(bytes: number): string {
  return bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} kB` : `${(bytes / 1e6).toFixed(1)} MB`;
}

export function formatCount(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}
