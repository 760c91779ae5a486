export const DAY_MS = 86_400_000;

/** A date on the calendar, as days since 1970-01-01. It has no time zone. */
export type Day = number;

/** The date of a moment, where the user is. */
export function dayOf(moment: number): Day {
  const local = new Date(moment);
  return Date.UTC(local.getFullYear(), local.getMonth(), local.getDate()) / DAY_MS;
}

export const isoDate = (day: Day): string => new Date(day * DAY_MS).toISOString().slice(0, 10);

/**
 * When the user's clock shows `HH:mm` on a day. A time that the clocks repeat is its first passing,
 * and one that they skip falls as far after the change as it lay inside it.
 */
export function momentOn(day: Day, time: string): number {
  return new Date(1970, 0, 1 + day, Number(time.slice(0, 2)), Number(time.slice(3))).getTime();
}
