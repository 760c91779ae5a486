import type { ViewInstance } from 'react-native';
import { correctionsIn, toPublished } from '../../../store/law/corrections';
import { documentIdOf } from '../../../store/law/ids';
import { textIn } from '../../../store/law/quotation';
import { splitLines } from '../../../store/law/structure';
import type { Language } from '../../../store/law/types';
import type { Article } from '../../../store/library/articles';
import type { Place } from '../../../store/library/readingPosition';
import type { Aim, LinePoint } from '../../../store/reader/readerSlice';
import type { Row } from '../rows/rows';

/** A point further down the page than this is not in view, and is brought up to `REVEALED_AT`. */
const IN_VIEW_WITHIN = 0.65;
const REVEALED_AT = 0.3;

export function pointAt(article: Article, lang: Language, offset: number): LinePoint | undefined {
  const lines = splitLines(textIn(lang, article));
  const index = lines.findIndex((line) => offset < line.end);
  const line = lines[index];
  return line && { lang, index, fraction: Math.max(0, offset - line.start) / line.text.length };
}

export function placeOf({ kind, key, article }: Row, point: LinePoint | undefined): Place {
  if (kind !== 'article') {
    return { articleId: kind === 'front' ? documentIdOf(article.id) : key, lang: 'zh', offset: 0 };
  }
  const line = point && splitLines(textIn(point.lang, article))[point.index];
  if (!point || !line) return { articleId: article.id, lang: 'zh', offset: 0 };
  const within = Math.min(Math.round(point.fraction * line.text.length), line.text.length - 1);
  const at = line.start + within;
  const { start } = toPublished({ start: at, end: at }, correctionsIn(point.lang, article));
  return { articleId: article.id, lang: point.lang, offset: start };
}

export interface Box {
  top: number;
  left: number;
  width: number;
  height: number;
}

/** The rows and lines that are drawn just now, for finding text on the screen and back. */
export class Landmarks {
  private readonly views = new Map<string, ViewInstance>();

  /** The ref for a row, or for one of its lines. */
  ref(rowKey: string, line?: Omit<LinePoint, 'fraction'>): (view: ViewInstance | null) => void {
    const key = keyOf(rowKey, line);
    let own: ViewInstance | null = null;
    return (view) => {
      // The list may draw a row anew before it drops the old one.
      if (view) this.views.set(key, view);
      else if (this.views.get(key) === own) this.views.delete(key);
      own = view;
    };
  }

  private box(rowKey: string, line?: Omit<LinePoint, 'fraction'>): Box | undefined {
    return this.views.get(keyOf(rowKey, line))?.getBoundingClientRect();
  }

  /** Where a point is in the window, and the middle of its column. */
  locate(rowKey: string, point: LinePoint): { y: number; centre: number } | undefined {
    // After a change of language, the same paragraph of the other text takes its place.
    const line =
      this.box(rowKey, point) ??
      this.box(rowKey, { ...point, lang: point.lang === 'zh' ? 'en' : 'zh' });
    return (
      line && { y: line.top + point.fraction * line.height, centre: line.left + line.width / 2 }
    );
  }

  /** Where the aim wants its row's top, and where it is, below the page's top. Null if not drawn. */
  rowTop({ rowKey, point, y }: Aim, page: Box): { wanted: number; actual: number } | null {
    const row = this.box(rowKey);
    if (!row) return null;
    const depth = ((point && this.locate(rowKey, point)?.y) ?? row.top) - row.top;
    const actual = row.top - page.top;
    if (y !== 'in-view') return { wanted: y - depth, actual };
    const fits = depth < page.height * IN_VIEW_WITHIN;
    return { wanted: fits ? 0 : page.height * REVEALED_AT - depth, actual };
  }

  /** What stands at the top of the page, among these rows. */
  aimAtTop(rows: Row[], page: Box): Aim | null {
    const endsBelowTop = (box: Box): boolean => box.top + box.height > page.top + 1;
    for (const row of rows) {
      const box = this.box(row.key);
      if (!box || !endsBelowTop(box)) continue;
      const rowAim = { rowKey: row.key, y: box.top - page.top };
      if (row.kind !== 'article') return rowAim;

      const lines = splitLines(row.article.textZh).flatMap((_, index) =>
        (['zh', 'en'] as const).flatMap((lang) => {
          const lineBox = this.box(row.key, { lang, index });
          return lineBox ? [{ lang, index, box: lineBox }] : [];
        }),
      );
      const line = lines.find(({ box: lineBox }) => endsBelowTop(lineBox));
      // Only the row's buttons are left on screen, so the reader is at the next one.
      if (!line) continue;
      if (line === lines[0] && line.box.top >= page.top) return rowAim;
      const fraction = Math.max(0, page.top - line.box.top) / line.box.height;
      const point = { lang: line.lang, index: line.index, fraction };
      return { rowKey: row.key, point, y: Math.max(0, line.box.top - page.top) };
    }
    return null;
  }
}

function keyOf(rowKey: string, line?: Omit<LinePoint, 'fraction'>): string {
  return line ? `${rowKey} ${line.lang} ${line.index}` : rowKey;
}
