import type { PlaceKeeper } from '../src/screens/Reader/place/placeKeeper';
import type { Row } from '../src/screens/Reader/rows/rows';

export const FRAME_MS = 16;
const [PAGE_TOP, PAGE_HEIGHT, HEADING, FOOTER, TITLE, ESTIMATE, AHEAD] = [
  90, 700, 50, 44, 80, 200, 250,
];

/**
 * A phone's list with rows of our own measuring. As on a phone, only the rows near the screen are
 * drawn, the others' heights are guessed, and a scroll takes effect and is reported a frame later.
 * Unlike the real list, it holds nothing in place by itself.
 */
export class MeasuredPage {
  look = { size: 18, width: 390, languages: ['zh'] };
  private offset = 0;
  private asked: number | null = null;
  private readonly heights = new Map<string, number>();
  private undraw: (() => void)[] = [];
  private range = { startBuffered: 0, endBuffered: 0 };

  constructor(
    private readonly keeper: PlaceKeeper,
    public rows: Row[],
  ) {
    keeper.setList({
      getState: () => ({ ...this.range, positionByKey: (key) => this.position(key) }),
      getNativeScrollRef: () => ({ scrollTo: ({ y }) => (this.asked = y) }),
      scrollToKey: async ({ key }) => (this.asked = this.position(key)),
    });
    setInterval(() => this.frame(), FRAME_MS);
  }

  readonly view = this.box(
    () => PAGE_TOP,
    () => PAGE_HEIGHT,
  );

  /** A finger moves the page. */
  drag(points: number): void {
    this.keeper.onUserScroll();
    this.asked = this.offset + points;
  }

  /** How far below the top of the page a row starts. */
  depth(key: string): number {
    return this.position(key) - this.offset;
  }

  /** The line at the top of the page, and how much of it has scrolled away. */
  topLine() {
    for (const row of this.rows.slice(this.range.startBuffered)) {
      for (const { lang, index, top, height } of this.linesOf(row)) {
        const gone = -(this.depth(row.key) + top) / height;
        if (gone < 1) return { id: row.key, lang, index, gone };
      }
    }
  }

  private box(top: () => number, height: () => number) {
    return {
      getBoundingClientRect: () => ({
        top: top(),
        height: height(),
        left: 0,
        width: this.look.width,
      }),
    };
  }

  private linesOf({ kind, article }: Row) {
    if (kind !== 'article') return [];
    const { size, width, languages } = this.look;
    let top = HEADING;
    return article.textZh.split('\n').flatMap((zh, index) =>
      languages.map((lang) => {
        const ems = lang === 'zh' ? zh.length : article.textEn.split('\n')[index].length / 2;
        const height = Math.ceil((ems * size) / width) * size * 1.8;
        top += height;
        return { lang, index, top: top - height, height };
      }),
    );
  }

  private position(key: string): number {
    const before = this.rows.slice(
      0,
      this.rows.findIndex((row) => row.key === key),
    );
    return before.reduce((sum, row) => sum + (this.heights.get(row.key) ?? ESTIMATE), 0);
  }

  private frame(): void {
    const hasMoved = this.asked !== null;
    this.offset = Math.max(0, this.asked ?? this.offset);
    this.asked = null;
    for (const undraw of this.undraw.splice(0)) undraw();

    const drawn: number[] = [];
    let top = 0;
    this.rows.forEach((row, index) => {
      const known = this.heights.get(row.key) ?? ESTIMATE;
      if (top + known > this.offset - AHEAD && top < this.offset + PAGE_HEIGHT + AHEAD) {
        drawn.push(index);
        this.draw(row);
      }
      top += this.heights.get(row.key) ?? ESTIMATE;
    });
    this.range = { startBuffered: drawn[0], endBuffered: drawn.at(-1) };
    if (hasMoved) this.keeper.onScroll();
  }

  private draw(row: Row): void {
    const lines = this.linesOf(row);
    const last = lines.at(-1);
    const height = last ? last.top + last.height + FOOTER : TITLE;
    if (height !== this.heights.get(row.key)) this.keeper.onRowResized();
    this.heights.set(row.key, height);
    for (const part of [{ top: 0, height, lang: undefined }, ...lines]) {
      const ref = this.keeper.landmarks.ref(row.key, part.lang && part);
      ref(
        this.box(
          () => PAGE_TOP + this.depth(row.key) + part.top,
          () => part.height,
        ),
      );
      this.undraw.push(() => ref(null));
    }
  }
}
