const NOTE = /^（.*）$/m;
const ORDER = /(?:主席|国务院|民政部)令第[^号]+号/g;
const AMENDMENT = /(第.次)?(修正|修订)(?=[\s，；、）]|根据)/g;
const DATED = /(\d{4})年\d+月\d+日/g;

interface Stated {
  /** The order that first published it. */
  number?: string;
  /** The order that published this edition. */
  amendedBy?: string;
  edition?: string;
}

/** What the bracketed note under a title says of the text's number and edition. */
export function readAdoptionNote(opening: string): Stated {
  const note = NOTE.exec(opening)?.[0] ?? '';
  const amendments = [...note.matchAll(AMENDMENT)].map(({ 1: ordinal = '', 2: word, index }) => {
    const date = [...note.slice(0, index).matchAll(DATED)].at(-1);
    return { ordinal, word, year: date?.[1], start: date?.index ?? 0 };
  });
  const [first, last] = [amendments[0], amendments.at(-1)];
  const number = note.slice(0, first?.start).match(ORDER)?.[0];
  if (!last) return { number };

  // Lawyers cite an edition by its year, and count it only where that year had two.
  const isShared = amendments.at(-2)?.year === last.year;
  const edition = `${last.year}年${isShared ? last.ordinal : ''}${last.word}`;
  return { number, amendedBy: note.slice(last.start).match(ORDER)?.[0], edition };
}
