import { DOCUMENT_TYPES } from '../store/law/types';

// Anyone can type an address, so a value that makes no sense counts as absent.
type Check<Value> = (value: string) => Value | undefined;

const LONGEST_ID = 100;

const text: Check<string> = (value) => value || undefined;
const id: Check<string> = (value) => (value.length <= LONGEST_ID ? text(value) : undefined);
const whole: Check<number> = (value) => (/^\d{1,9}$/.test(value) ? Number(value) : undefined);
const wholes: Check<string> = (value) => (/^\d+(?:,\d+)*$/.test(value) ? value : undefined);
const oneOf =
  <Value extends string>(...values: readonly Value[]): Check<Value> =>
  (value) =>
    values.find((each) => each === value);

/** A place in an article's text or, with `end`, a passage. */
const PASSAGE = { lang: oneOf('zh', 'en'), start: whole, end: whole };

/** Every parameter that an address may carry. A screen that has an `id` cannot do without it. */
const PARAMS = {
  /** `show` is an article to unfold the tree to. */
  Library: { show: id },
  Search: { q: text },
  Reader: {
    /** An article, a division or a document. */
    id,
    ...PASSAGE,
    paragraph: whole,
    item: whole,
    /** Several paragraphs or items to mark, by their lines from 0. */
    lines: wholes,
    /** A search whose hits to highlight, and which of the article's hits to start on. */
    q: text,
    type: oneOf('all', ...DOCUMENT_TYPES),
    hit: oneOf('last'),
  },
  /** The record to edit and, for one that is not stored yet, the text that it is on. */
  NoteEditor: { id, article: id, ...PASSAGE },
};

type Checked<Checks> = {
  [Name in keyof Checks]?: Checks[Name] extends Check<infer Value> ? Value : never;
};

export type ParamsOf<Screen extends keyof typeof PARAMS> = Checked<(typeof PARAMS)[Screen]> &
  ((typeof PARAMS)[Screen] extends { id: unknown } ? { id: string } : unknown);

/** What a screen may be given of an address's parameters, or null if that leads nowhere. */
export function checkParams(screen: string, given: object = {}): object | null {
  const table: Record<string, Record<string, Check<unknown>> | undefined> = PARAMS;
  const checks = table[screen] ?? {};
  const checked = Object.entries(checks).flatMap(([name, check]) => {
    // A name that is repeated comes as a list.
    const [first] = [(given as Record<string, unknown>)[name]].flat();
    const value = typeof first === 'string' ? check(first) : undefined;
    return value === undefined ? [] : [[name, value] as const];
  });
  const params = Object.fromEntries(checked);
  return 'id' in checks && !('id' in params) ? null : params;
}
