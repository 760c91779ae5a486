import { appliedAsItThenStood, decidedBefore, isTodaysEquivalent } from './caseFacts';
import type { Context, Reason } from './context';
import { namesOurEdition } from '../../../src/store/law/citation/edition';
import type { Document } from '../library';
import { lookUpName } from './names';
import type { Reference, Source } from '../../../src/store/law/citation/reference';

/** All that may part two references to one text: 民法典第五条规定：“……”第六条规定. */
const ONLY_A_QUOTATION = /^(?:的?规定|所称)?[：，]?“[^“”]*”[、，；。和及]?$/;
/** Another text may be named here, which 该法 would then mean. 法院 and 依法 name none. */
const MAY_NAME_A_TEXT = /《|(?<![依合违非无不方])法(?![院律人定庭])|解释|条例/;
/** A clause such as 第6.1条, which is no reference, and which 该条 would then mean. */
const NUMBERED_CLAUSE = /\d条/;

function isCalled(document: Document, word: string | undefined): boolean {
  if (word === undefined) return true;
  if (document.type === 'interpretation') return ['解释', '规定', '批复'].includes(word);
  return (
    document.title.endsWith(word) || (word === '法' && ['code', 'repealed'].includes(document.type))
  );
}

function isQuoted(line: string, index: number): boolean {
  return line.lastIndexOf('“', index) > line.lastIndexOf('”', index);
}

function resolveNamed(
  { name, edition }: Extract<Source, { type: 'named' }>,
  reference: Reference,
  { document, names, line }: Context,
): Document | Reason {
  const named = lookUpName(names, name);
  const cited = named?.document;
  if (!cited) return 'a text that the library does not hold';

  const ours = namesOurEdition(edition, cited) ?? namesOurEdition(named.edition, cited);
  if (ours !== undefined) return ours ? cited : 'another edition';
  // The Code has had one edition, as had most laws that it repealed: no other can be meant.
  if (cited.type === 'code' || (cited.type === 'repealed' && !cited.edition)) return cited;

  const isOlder =
    document.type === 'case' && !isTodaysEquivalent(line, reference)
      ? decidedBefore(document, cited) || appliedAsItThenStood(document, cited)
      : (document.publishedDate ?? '') < (cited.publishedDate ?? '');
  return isOlder ? 'another edition' : cited;
}

function articleNumbers({ members }: Reference): number[] {
  return members.flatMap(({ locator }) =>
    locator.type === 'article' && typeof locator.number === 'number' ? [locator.number] : [],
  );
}

/** The source of a reference that names none, where the line leaves no doubt of it. */
function resolveUnstated(reference: Reference, { line, earlier }: Context): Document | Reason {
  const last = earlier.at(-1);
  if (!last) return 'no text is named';
  if (ONLY_A_QUOTATION.test(line.slice(last.reference.end, reference.start))) return last.cited;

  // It repeats a number that the line has just cited in full, and calls it a provision.
  const repeats =
    line.startsWith('规定', reference.end) &&
    articleNumbers(reference).every((number) => articleNumbers(last.reference).includes(number));
  return repeats && articleNumbers(reference).length ? last.cited : 'no text is named';
}

function resolveAforesaid(
  word: string | undefined,
  reference: Reference,
  { line, earlier }: Context,
): Document | Reason {
  const last = earlier.at(-1);
  if (!last) return 'no text is named';
  if (typeof last.cited === 'string') return last.cited;
  const between = line.slice(last.reference.end, reference.start);
  const rival = word === undefined ? NUMBERED_CLAUSE : MAY_NAME_A_TEXT;
  return isCalled(last.cited, word) && !rival.test(between) ? last.cited : 'no text is named';
}

/** The document that a reference cites, or why there is none to link to. */
export function resolveSource(reference: Reference, context: Context): Document | Reason {
  const { source } = reference;
  const { document, line } = context;
  switch (source.type) {
    case 'named':
      return resolveNamed(source, reference, context);
    case 'own':
      return document.type === 'case' ||
        isQuoted(line, reference.start) ||
        !isCalled(document, source.word)
        ? 'the words of another text'
        : document;
    case 'aforesaid':
      return resolveAforesaid(source.word, reference, context);
    case 'unstated':
      return resolveUnstated(reference, context);
    case 'unknown':
      return 'a text that the library does not hold';
  }
}
