/** What the user writes on a record. A favourite has tags and no body. */
export interface Content {
  body: string;
  tags: string[];
}

export const LIMITS = { body: 10_000, tags: 20, tagLength: 30 } as const;

/** Counts as people do: 𠮷 is one character, though two UTF-16 units. */
export function countCharacters(text: string): number {
  return text.length - (text.match(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g)?.length ?? 0);
}

// A space separates tags before a hash and between Chinese words, but not in "force majeure".
const SEPARATOR = /[,，、;；\n]|\s+(?=[#＃])|(?<=[\u3400-\u9FFF])\s+(?=[\u3400-\u9FFF])/;
// A hash parts tags after Chinese, and anywhere in text that opens with one. It stays in "C#".
const HASH_AFTER_CHINESE = /(?<=[\u3400-\u9FFF])[#＃]/;
const HASH_BEFORE_WORD = /[#＃](?=\S)/;
const INVISIBLE = /[\u00AD\u200B\u2060\uFEFF]/g;

/** Tags that differ only in case are one, as they are in the index. The first spelling stands. */
export function uniteTags(...lists: string[][]): string[] {
  const united = new Map<string, string>();
  for (const tag of lists.flat()) {
    if (!united.has(tag.toLowerCase())) united.set(tag.toLowerCase(), tag);
  }
  return [...united.values()];
}

export function parseTags(typed: string): string[] {
  const tags = typed
    .replace(INVISIBLE, '')
    .split(SEPARATOR)
    .flatMap((part) => (/^\s*[#＃]/.test(part) ? part.split(HASH_BEFORE_WORD) : part))
    .flatMap((part) => part.split(HASH_AFTER_CHINESE))
    .map((tag) => tag.replace(/^[\s#＃]+/, '').trim());
  return uniteTags(tags.filter(Boolean));
}

export function formatTags(tags: string[]): string {
  return tags.join(', ');
}

export function bodyProblem(body: string): 'tooLong' | null {
  return countCharacters(body) > LIMITS.body ? 'tooLong' : null;
}

export function tagsProblem(tags: string[]): 'tooManyTags' | 'tagTooLong' | null {
  if (tags.length > LIMITS.tags) return 'tooManyTags';
  return tags.some((tag) => countCharacters(tag) > LIMITS.tagLength) ? 'tagTooLong' : null;
}

export function sameContent(a: Content, b: Content): boolean {
  return a.body === b.body && formatTags(a.tags) === formatTags(b.tags);
}

export function isBlank({ body, tags }: Content): boolean {
  return !body.trim() && !tags.length;
}

/** Whether `after` is `before` with one stretch taken out, as Backspace or Cut leaves it. */
export function isErasure(before: string, after: string): boolean {
  let kept = 0;
  while (kept < after.length && before[kept] === after[kept]) kept++;
  return after.length <= before.length && before.endsWith(after.slice(kept));
}
