import type { Services } from '../api';
import { IN_LIST } from '../db/json';
import { documentIdOf } from '../law/ids';
import { citedWords, quotation, referenceLine, type QuotedDocument } from '../law/quotation';
import { readArticles } from '../library/articles';
import { readFiltered } from './lists';
import { locateRecord, type UserRecord, type Whereabouts } from './record';

/** A note or favourite, ready to be written out. */
export interface DigestItem {
  record: UserRecord;
  reference: string;
  /** The law's words, and then their citation. */
  quoted: string;
  state: Whereabouts['state'];
}

/** The interface's words for what a digest says of itself. */
export interface DigestWords {
  title: string;
  states: Record<Exclude<Whereabouts['state'], 'found'>, string>;
}

/** Notes and favourites, all or with one tag, in the order of the law. Those of lost articles come last. */
export async function readDigest(
  { pack, userData }: Pick<Services, 'pack' | 'userData'>,
  documents: ReadonlyMap<string, QuotedDocument>,
  tag: string | null,
): Promise<DigestItem[]> {
  const records = [
    ...(await readFiltered(userData, { kind: 'favourite', tag })),
    ...(await readFiltered(userData, { kind: 'note', tag })),
  ];
  const ids = [...new Set(records.map(({ articleId }) => articleId))];
  const articles = await readArticles(pack, ids);
  const inOrder = await pack.all<{ id: string }>(
    `SELECT id FROM article WHERE id ${IN_LIST} ORDER BY position`,
    [JSON.stringify(ids)],
  );
  const ranks = new Map(inOrder.map(({ id }, rank) => [id, rank]));
  const rankOf = ({ articleId }: UserRecord): number => ranks.get(articleId) ?? ranks.size;

  return records
    .sort(
      (a, b) =>
        rankOf(a) - rankOf(b) || (a.start ?? -1) - (b.start ?? -1) || a.createdAt - b.createdAt,
    )
    .map((record) => {
      const [source, article] = [
        documents.get(documentIdOf(record.articleId)),
        articles[record.articleId],
      ];
      const { state, span } = locateRecord(record, article);
      // Quoted afresh where it can be, so that it says what a copy would say today.
      if (source && article && state === 'found') {
        const cited = [source, article, record.lang, span ?? undefined] as const;
        return { record, reference: referenceLine(...cited), quoted: quotation(...cited), state };
      }
      const { lang, quote, reference } = record;
      return { record, reference, quoted: citedWords(lang, quote, reference), state };
    });
}

const MARKUP = /[\\`*_[\]<>&#|~$=!]/g;
/** An indent, or what would make a line an item or a table's rule. */
const LINE_OPENING = /^(?=[^\S\r\n]|[-+:\d])([^\S\r\n]*)(?:([-+:])|(\d+)([.)]))?/gm;

/** Text that no Markdown reader takes for markup, with its indents kept and its lines joined by `joint`. */
function literal(text: string, joint: string): string {
  return text
    .replace(MARKUP, '\\$&')
    .replace(LINE_OPENING, (_, indent: string, bullet = '', digits = '', stop = '') => {
      const marker = `${bullet}${stop}`;
      return indent.replace(/[ \t]/g, '\u00A0') + digits + (marker && `\\${marker}`);
    })
    .replace(/\r\n?|\n/g, joint);
}

const paragraph = (text: string, prefix = ''): string => prefix + literal(text, `  \n${prefix}`);
const tagsOf = ({ tags }: UserRecord): string => tags.map((tag) => `#${tag}`).join(' ');

export function asMarkdown(items: DigestItem[], { title, states }: DigestWords): string {
  const sections = items.flatMap(({ record, reference, quoted, state }) => [
    `## ${literal(reference, ' ')}`,
    paragraph(quoted, '> '),
    state !== 'found' && `*${states[state]}*`,
    paragraph(record.body),
    paragraph(tagsOf(record)),
  ]);
  return `${[`# ${literal(title, ' ')}`, ...sections].filter(Boolean).join('\n\n')}\n`;
}

/** A numbered list in plain text, to paste into a brief. */
export function asList(items: DigestItem[], { states }: DigestWords): string {
  return items
    .map(({ record, quoted, state }, index) =>
      [`${index + 1}. ${quoted}`, state !== 'found' && `[${states[state]}]`, record.body]
        .filter(Boolean)
        .join('\n'),
    )
    .join('\n\n');
}
