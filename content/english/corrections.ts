import { z } from 'zod';
import { publishedText, type Correction } from '../../src/store/law/corrections';
import { ContentError } from '../ContentError';
import { oneLine, readDataFile } from '../readDataFile';

const entry = z.strictObject({
  at: z.string().regex(/^[^{}\n]*\{[^{}\n]*\}[^{}\n]*$/, 'must have one pair of braces'),
  say: oneLine.regex(/^[^[\]{}]+$/, 'must have no brackets'),
  ownLine: z.literal(true).optional(),
  chinese: oneLine,
  why: z.strictObject({ zh: oneLine, en: oneLine }),
});
const correctionsFile = z.record(z.string().regex(/^[1-9]\d*$/), z.array(entry).min(1));

type Entry = z.infer<typeof entry>;
/** By article number. */
export type Corrections = z.infer<typeof correctionsFile>;

const FILE = 'english-corrections.yaml';
const WORD_CHARACTERS = /^[\p{L}\p{N}’'-]{2}$/u;

export function readCorrections(): Corrections {
  return readDataFile(FILE, correctionsFile);
}

export function correctionError(number: number | string, problem: string): ContentError {
  return new ContentError(`${FILE}, article ${number}: ${problem}`);
}

interface Texts {
  number: number;
  textZh: string;
  textEn: string;
}

/** Where an entry's braces fall in the published text. */
function locate({ number, textZh, textEn }: Texts, { at, chinese, ownLine }: Entry) {
  const fail = (problem: string): ContentError => correctionError(number, `"${at}" ${problem}`);
  const [before = '', published = '', after = ''] = at.split(/[{}]/);
  const fragment = before + published + after;
  const found = textEn.indexOf(fragment);
  if (found < 0) throw fail('is not in the translation');
  if (textEn.includes(fragment, found + 1)) throw fail('matches more than once');
  if (!textZh.includes(chinese)) throw fail(`quotes "${chinese}", which is not in the Chinese`);

  const start = found + before.length;
  const end = start + published.length;
  if ([start, end].some((edge) => WORD_CHARACTERS.test(textEn.slice(edge - 1, edge + 1)))) {
    throw fail('splits a word');
  }
  if (published ? published !== published.trim() || ownLine : !/\S$/.test(before)) {
    throw fail('must hold whole words, or insert straight after one');
  }
  return { start, end, published };
}

/** Sets an article's corrections into its English, in square brackets. */
export function applyCorrections(
  article: Texts,
  entries: Entry[],
): { textEn: string; corrections: Correction[] } {
  const located = entries
    .map((each) => ({ ...each, ...locate(article, each) }))
    .sort((a, b) => a.start - b.start);
  let textEn = '';
  let done = 0;
  const corrections = located.map(({ start, end, published, say, ownLine, chinese, why }) => {
    textEn += article.textEn.slice(done, start);
    if (!published) textEn += ownLine ? '\n' : ' ';
    const opening = textEn.length;
    textEn += `[${say}]`;
    done = end;
    return { start: opening, end: textEn.length, published, chinese, why };
  });
  textEn += article.textEn.slice(done);

  if (publishedText(textEn, corrections) !== article.textEn) {
    throw correctionError(article.number, 'removing them does not give back the published text');
  }
  return { textEn, corrections };
}
