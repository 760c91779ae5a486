import { dayOf, isoDate } from '../calendar';
import type { Card, CardKind } from '../card';
import type { Reading } from '../readings';

/** All that a widget knows. `ios/Widgets/Snapshot.swift` reads the same shape. */
export interface Snapshot {
  /** By local date, as 2027-01-31. */
  days: Record<string, Record<CardKind, Card> | undefined>;
  /** For any other day. */
  invitation: Card;
}

export interface Wording {
  card(reading: Reading, kind: CardKind): Card;
  invitation: Card;
}

/** With no favourites, their widget shows the article of the day. */
export function makeSnapshot(daily: Reading[], favourites: Reading[], wording: Wording): Snapshot {
  const days = daily.map((reading, at) => {
    const card = wording.card(reading, 'daily');
    const favourite = favourites[at] ? wording.card(favourites[at], 'favourite') : card;
    return [isoDate(reading.day), { daily: card, favourite }] as const;
  });
  return { days: Object.fromEntries(days), invitation: wording.invitation };
}

export function cardAt({ days, invitation }: Snapshot, kind: CardKind, moment: number): Card {
  return days[isoDate(dayOf(moment))]?.[kind] ?? invitation;
}
