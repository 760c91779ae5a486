import path from 'node:path';
import { z } from 'zod';
import { articleId, CODE_ID } from '../../../src/store/law/ids';
import { splitLines } from '../../../src/store/law/structure';
import type { Relation, Succession } from '../../../src/store/links/history';
import { ContentError } from '../../ContentError';
import { oneLine, readDataFile } from '../../readDataFile';
import type { Citation } from '../citations';
import type { Document, Library } from '../library';
import { changedWords } from './changedWords';
import { findProvision } from './provision';

export interface Successor {
  oldId: string;
  /** Null where the rule was dropped. */
  newId: string | null;
  relation: Relation;
  note?: { zh?: string; en?: string };
  changes?: Succession['changes'];
}

const CARRIED = ['same', 'changed', 'replaced'] as const;

const numbers = z.array(z.int().positive()).default([]);
const entry = z
  .strictObject({
    same: numbers,
    changed: numbers,
    replaced: numbers,
    dropped: z.literal(true).optional(),
    zh: oneLine.optional(),
    en: oneLine.optional(),
  })
  .refine(
    (read) => CARRIED.some((key) => read[key].length) !== Boolean(read.dropped),
    'Give its articles in the Code, or dropped alone',
  )
  .refine((read) => {
    const all = CARRIED.flatMap((key) => read[key]);
    return new Set(all).size === all.length;
  }, 'lists an article twice')
  .refine(
    ({ changed, replaced, zh, en }) =>
      (zh && en) || !(zh || en || changed.length || replaced.length),
    'Say what changed, in zh and in en',
  );

function readLaw(law: Document, library: Library, file: string): Successor[] {
  const entries = readDataFile(file, z.record(z.string(), entry));
  const missing = law.rows.find(({ number }) => number !== null && !entries[number]);
  if (missing) throw new ContentError(`${file}: article ${missing.number} is missing`);

  return Object.entries(entries).flatMap(
    ([number, { zh, en, dropped, ...carried }]): Successor[] => {
      const { id: oldId, textZh } = findProvision(library, `${law.id}:${number}`, file).article;
      const note = { zh, en };
      if (dropped) return [{ oldId, newId: null, relation: 'dropped', note }];
      // The note tells of the change, so it stands beside an unchanged rule only if there is no other.
      const hasChange = carried.changed.length + carried.replaced.length > 0;
      return CARRIED.flatMap((relation) =>
        carried[relation].map((successor) => {
          const { article } = findProvision(library, articleId(CODE_ID, successor), file);
          const changes = changedWords(textZh, article.textZh);
          const isNoted = relation !== 'same' || !hasChange;
          return { oldId, newId: article.id, relation, changes, note: isNoted ? note : undefined };
        }),
      );
    },
  );
}

/** What became of every article of the repealed laws. */
export function readSuccessors(library: Library, directory = 'successors'): Successor[] {
  return [...library.values()]
    .filter(({ type }) => type === 'repealed')
    .flatMap((law) => readLaw(law, library, path.join(directory, `${law.id}.yaml`)));
}

/**
 * A guiding case may set old articles beside today's, as two lists in one line. Each member of
 * either list must then be paired with a member of the other.
 */
export function checkAgainstCase(
  document: Document,
  citations: Citation[],
  successors: Successor[],
): void {
  const isPair = (old: Citation, today: Citation): boolean =>
    successors.some(({ oldId, newId }) => oldId === old.toId && newId === today.toId);

  for (const row of document.rows) {
    for (const { start, end } of splitLines(row.textZh)) {
      const inLine = citations.filter(
        (at) => at.articleId === row.id && at.start >= start && at.end <= end,
      );
      const olds = inLine.filter(({ cited }) => cited.type === 'repealed');
      const todays = inLine.filter(
        ({ cited, todaysEquivalent }) => cited.type === 'code' && todaysEquivalent,
      );
      if (!olds.length || !todays.length) continue;

      const unpaired =
        olds.find((old) => !todays.some((today) => isPair(old, today))) ??
        todays.find((today) => !olds.some((old) => isPair(old, today)));
      if (unpaired) {
        throw new ContentError(
          `content/successors: ${row.id} pairs ${unpaired.toId} otherwise: ${row.textZh.slice(start, end)}`,
        );
      }
    }
  }
}
