import { splitLines } from '../../src/store/law/structure';
import type { Language, Passage, Span } from '../../src/store/law/types';
import { isTodaysEquivalent } from './resolve/caseFacts';
import type { Context, Reason } from './resolve/context';
import { findChineseReferences } from '../../src/store/law/citation/chinese';
import { findEnglishReferences } from '../../src/store/law/citation/english';
import type { Document, Library, Row } from './library';
import { namesIn, type Names } from './resolve/names';
import type { Reference } from '../../src/store/law/citation/reference';
import { resolveLocator, type Target } from './resolve/resolveLocator';
import { resolveSource } from './resolve/resolveSource';

export interface Citation extends Passage, Target {
  cited: Document;
  /** Where it closes a range: the articles strictly inside it, and the span of the whole range. */
  range?: Span & { ids: string[] };
  todaysEquivalent: boolean;
}

export interface Unlinked extends Passage {
  reason: Reason;
}

export interface Findings {
  citations: Citation[];
  unlinked: Unlinked[];
}

type Finding = Citation | Unlinked;

function articlesBetween(document: Document, first = Infinity, last = 0): string[] {
  return document.rows
    .filter(({ number }) => number !== null && number > first && number < last)
    .map(({ id }) => id);
}

function resolveMembers(
  reference: Reference,
  cited: Document,
  context: Context,
  place: (span: Span) => Passage,
): Finding[] {
  const todaysEquivalent = isTodaysEquivalent(context.line, reference);
  const findings: Finding[] = [];
  for (const member of reference.members) {
    const passage = place(member);
    const target = resolveLocator(member.locator, cited, context);
    if (typeof target === 'string') {
      findings.push({ ...passage, reason: target });
      continue;
    }
    const citation: Citation = { ...passage, ...target, cited, todaysEquivalent };
    const opening = findings.at(-1);
    if (member.closesRange && opening && 'toId' in opening) {
      const ids = articlesBetween(cited, opening.number, target.number);
      citation.range = { start: opening.start, end: passage.end, ids };
    }
    findings.push(citation);
  }
  return findings;
}

function readRow(document: Document, names: Names, row: Row, lang: Language): Finding[] {
  const text = (lang === 'zh' ? row.textZh : row.textEn) ?? '';
  return splitLines(text).flatMap(({ text: written, start: offset }) => {
    // A reference is read straight through the brackets of a correction.
    const brackets = lang === 'en' ? [...written.matchAll(/[[\]]/g)] : [];
    const line = brackets.length ? written.replace(/[[\]]/g, '') : written;
    const inText = (at: number): number =>
      offset + brackets.reduce((moved, { index }) => moved + Number(index <= moved), at);
    const context: Context = { document, row, names, line, earlier: [] };
    const place = ({ start, end }: Span): Passage => ({
      articleId: row.id,
      lang,
      start: inText(start),
      end: inText(end - 1) + 1,
    });
    const references =
      lang === 'zh' ? findChineseReferences(line, names) : findEnglishReferences(line);

    return references.flatMap((reference) => {
      const cited = resolveSource(reference, context);
      const findings =
        typeof cited === 'string'
          ? reference.members.map((member) => ({ ...place(member), reason: cited }))
          : resolveMembers(reference, cited, context, place);
      context.earlier.push({ reference, cited });
      return findings;
    });
  });
}

/** Finds and resolves every reference in a document, in both languages. */
export function readCitations(document: Document, library: Library): Findings {
  const names = namesIn(document, library);
  const findings = document.rows.flatMap((row) => [
    ...readRow(document, names, row, 'zh'),
    ...readRow(document, names, row, 'en'),
  ]);
  return {
    citations: findings.filter((finding) => 'toId' in finding),
    unlinked: findings.filter((finding) => 'reason' in finding),
  };
}
