import { NUMERAL_CHARACTERS, parseNumeral } from '../../src/store/law/numerals';
import { ContentError } from '../ContentError';
import type { TocKind, TocNodeRow } from '../pack/types';

const ORDINAL = `([${NUMERAL_CHARACTERS}]+)`;

/** Outermost first. `letter` makes the ids, and `gap` stands between the ordinal and the name. */
const LEVELS: { kind: TocKind; letter: string; prefix: RegExp; gap: string }[] = [
  { kind: 'book', letter: 'b', prefix: new RegExp(`^第${ORDINAL}编`), gap: ' ' },
  { kind: 'part', letter: 'p', prefix: new RegExp(`^第${ORDINAL}分编`), gap: ' ' },
  { kind: 'chapter', letter: 'c', prefix: new RegExp(`^第${ORDINAL}章`), gap: ' ' },
  { kind: 'section', letter: 's', prefix: new RegExp(`^第${ORDINAL}节`), gap: ' ' },
  { kind: 'group', letter: 'g', prefix: new RegExp(`^${ORDINAL}、`), gap: '' },
  { kind: 'group', letter: 'g', prefix: new RegExp(`^（${ORDINAL}）`), gap: '' },
];

/** Headings without a number, which stand outermost, and the ids that they take. */
const UNNUMBERED = new Map([
  ['引言', 'introduction'],
  ['总则', 'general'],
  ['分则', 'specific'],
  ['附则', 'supplementary'],
]);

/** Many headings are plain text. What tells them from paragraphs and items is this punctuation. */
const SENTENCE_END = /[。；]|：[”）]?$/;

/** Builds a document's tree of divisions from its headings, taken in reading order. */
export class Outline {
  readonly nodes: TocNodeRow[] = [];
  private open: { id: string; depth: number }[] = [];
  private readonly lastOrdinals: number[] = [];

  constructor(private readonly documentId: string) {}

  /** Closes every division, so that the next heading stands outermost. */
  close(): void {
    this.open = [];
  }

  get innermostId(): string | undefined {
    return this.open.at(-1)?.id;
  }

  /** Opens a division if the line is a heading, and says whether it was. */
  accept(line: string): boolean {
    if (SENTENCE_END.test(line)) return false;
    const text = line.replace(/\s/g, '');
    const step = UNNUMBERED.get(text);
    if (step) {
      this.openDivision(0, step, 'group', text);
      return true;
    }

    for (const [depth, { kind, letter, prefix, gap }] of LEVELS.entries()) {
      const [marker, numeral] = prefix.exec(text) ?? [];
      if (!marker || !numeral) continue;
      const ordinal = parseNumeral(numeral);
      if (ordinal === null || (ordinal !== 1 && ordinal - 1 !== this.lastOrdinals[depth])) {
        throw new ContentError(`The heading ${text} is out of sequence`);
      }
      this.lastOrdinals[depth] = ordinal;
      this.openDivision(depth, letter + ordinal, kind, marker + gap + text.slice(marker.length));
      return true;
    }
    return false;
  }

  private openDivision(depth: number, step: string, kind: TocKind, labelZh: string): void {
    this.open = this.open.filter((division) => division.depth < depth);
    const parentId = this.innermostId;
    const id = parentId ? `${parentId}-${step}` : `${this.documentId}:${step}`;
    this.nodes.push({ id, parentId, kind, labelZh });
    this.open.push({ id, depth });
  }
}
