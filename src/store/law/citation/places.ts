// Other jurisdictions have a Civil Code too, and only a word beside the name tells theirs from ours.

/** Finds the places abroad in a folded text. */
export interface Places {
  /** The place that qualifies the reference before a text, and how much of the text says so. */
  after(text: string): { place: string; length: number } | undefined;
  /** The place that qualifies the reference after a text, and where the words for it start. */
  before(text: string): { place: string; start: number } | undefined;
  isIn(name: string): boolean;
  isOne(name: string): boolean;
  endsWithOne(text: string): boolean;
}

const LEAD = '(?:中国|我国|(?:the|state|province|republic|kingdom|federal|of|china,?|chinese) )*';
const TAIL = '(?:地区|特别行政区|特区|联邦|共和国|州|省| sar| region| area)*';
/** As in [德]民法典. */
const INITIAL = '[德法日美英意韩俄瑞荷奥台港澳](?=[)\\]】〕])';
/** No more than this stands between a reference and its place. */
const NEAR = 80;

const bracketed = (place: string): string =>
  `[([【〔](?:\\d{4}年?,? ?)?(?<inner>${place})(?! translation|[文语]?译)[^()[\\]】〕]{0,30}(?:[)\\]】〕]|$)`;
// In running text a place is just a word, so it must end its clause, or open the query.
const following = (place: string): string =>
  `^(?:[ ,]*${bracketed(place)}|[ ,:/—-]*(?:in |under )?(?<bare>${place})` +
  '(?:法律?|版| law| version| \\d{4})?(?= ?(?:[,;.。、(]|$)))';
const leading = (place: string): string =>
  `(?:${bracketed(place)}|^(?:在|in )?(?<bare>${place}))[\\]】 ,:—-]*(?:the )?$`;

const placeOf = ({ groups }: RegExpExecArray): string => groups?.inner ?? groups?.bare ?? '';

export function placesNamed(names: string[]): Places {
  /** A pattern of all the names would be slow to compile, so it has only those in the text. */
  function find(text: string, around: (place: string) => string): RegExpExecArray | null {
    const any = names
      .filter((name) => text.includes(name))
      .sort((a, b) => b.length - a.length)
      .map((name) => name.replace(/\./g, '\\.'));
    if (any.length === 0 && !new RegExp(INITIAL).test(text)) return null;
    const named = `(?<![a-z]|people's )${LEAD}(?:${any.join('|') || '(?!)'})(?![a-z])\\.?${TAIL}`;
    return new RegExp(around(`(?:${named}|(?<![\\u3400-\\u9fff])${INITIAL})`)).exec(text);
  }
  return {
    after(text) {
      const match = find(text.slice(0, NEAR), following);
      return match ? { place: placeOf(match), length: match[0].length } : undefined;
    },
    before(text) {
      const match = find(text, leading);
      return match ? { place: placeOf(match), start: match.index } : undefined;
    },
    isIn: (name) => find(name, (place) => place) !== null,
    isOne: (name) => find(name, (place) => `^${place}$`) !== null,
    endsWithOne: (text) => find(text, (place) => `${place}的?$`) !== null,
  };
}
