import { isoDate, momentOn, type Day } from '../calendar';
import type { Card } from '../card';

export interface Reminder {
  /** Its date and time on the user's clock, so that it keeps its name in another time zone. */
  id: string;
  at: number;
  title: string;
  body: string;
  url: string;
}

export function reminderOf(day: Day, time: string, card: Card): Reminder {
  return {
    id: `${isoDate(day)}T${time}`,
    at: momentOn(day, time),
    title: [`${card.source} ${card.title}`.trim(), card.heading].filter(Boolean).join(' · '),
    body: [card.text, card.footnote].filter(Boolean).join('\n'),
    url: card.url,
  };
}
