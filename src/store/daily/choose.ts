import type { Day } from './calendar';

export interface Candidate {
  id: string;
  /** The first day on which it may be chosen. */
  since: Day;
}

/** FNV-1a with a last mixing step, so that neighbouring articles land far apart. */
function scatter(id: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < id.length; at++) hash = Math.imul(hash ^ id.charCodeAt(at), 0x01000193);
  return Math.imul(hash ^ (hash >>> 15), 0x85ebca6b) >>> 0;
}

/**
 * The articles of `count` days from `first`. Each day takes a candidate that has had no turn, or else
 * the one that has waited longest. So none repeats until all are used, and a newcomer changes no day
 * before its own first.
 */
export function chooseArticles(candidates: Candidate[], first: Day, count: number): string[] {
  const queue = candidates
    .map(({ id, since }) => ({ id, since, place: scatter(id) }))
    .sort((a, b) => a.since - b.since || a.place - b.place || (a.id < b.id ? -1 : 1));
  const [earliest] = queue;
  if (!earliest) return [];

  const turns: string[] = [];
  for (let day = earliest.since, fresh = 0, again = 0; day < first + count; day++) {
    const next = queue[fresh];
    const isDue = next !== undefined && next.since <= day;
    turns.push(isDue ? next.id : (turns[again] as string));
    if (isDue) fresh++;
    else again++;
  }
  return Array.from(
    { length: count },
    (_, at) => turns[first + at - earliest.since] ?? earliest.id,
  );
}
