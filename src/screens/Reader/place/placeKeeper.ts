import type { ViewInstance } from 'react-native';
import type { ListHandle } from '../../../component/List';
import { Landmarks, placeOf, type Aim } from './aim';
import type { Place } from '../../../store/library/readingPosition';
import type { Row } from '../rows/rows';

/** The list measures rows over several frames, so an aim counts as met once it has held this long. */
const CALM_FRAMES = 3;
const MOST_FRAMES = 40;
const TOLERANCE = 1;
const REST_MS = 250;

const nextFrame = (): Promise<unknown> => new Promise((resolve) => requestAnimationFrame(resolve));

interface Listeners {
  /** The row at the top of the page. */
  onRow: (row: Row) => void;
  /** The page has stopped at this place. */
  onRest: (place: Place, hasScrolled: boolean) => void;
}

/** Knows which words are at the top of the page, and keeps them there when the layout changes. */
export class PlaceKeeper {
  readonly landmarks = new Landmarks();
  list: ListHandle | null = null;
  page: ViewInstance | null = null;
  /** The run of `settle` that is moving the list, if any. Its scroll events are not the user's. */
  private settling: object | null = {};
  /** Another screen covers the page, or it has not been drawn yet. */
  private isStopped = true;
  private width = 0;
  private hasScrolled = false;
  private restTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly rows: Row[],
    private aim: Aim,
    private readonly listeners: Listeners,
  ) {}

  get rowIndex(): number {
    return this.rows.findIndex((row) => row.key === this.aim.rowKey);
  }

  goTo = (aim: Aim): void => {
    this.aim = aim;
    this.restore();
  };

  /** Puts the place back on screen, and follows the user from there. */
  start(): void {
    this.isStopped = false;
    this.restore();
  }

  onLayout = (): void => {
    const width = this.page?.getBoundingClientRect().width;
    if (width !== this.width) this.restore();
  };

  onUserScroll = (): void => {
    this.settling = null;
  };

  onScroll = (): void => {
    if (this.settling) return;
    this.follow();
    clearTimeout(this.restTimer);
    this.restTimer = setTimeout(() => {
      // After a long jump the rows were not yet drawn when the event came.
      if (!this.settling) this.follow();
      this.rest();
    }, REST_MS);
  };

  /** Stops moving the list, and reports a scroll that had not yet come to rest. */
  stop = (): void => {
    this.isStopped = true;
    this.settling = {};
    clearTimeout(this.restTimer);
    if (this.hasScrolled) this.rest(false);
  };

  private restore(): void {
    if (!this.isStopped) void this.settle();
  }

  private follow(): void {
    const page = this.page?.getBoundingClientRect();
    if (!page) return;
    // The text has reflowed, and this scroll is the list's own correction.
    if (page.width !== this.width) return this.restore();
    const top = this.landmarks.rowTop(this.aim, page);
    if (top && Math.abs(top.wanted - top.actual) <= TOLERANCE) return;
    this.hasScrolled = true;
    this.aimAtTop();
  }

  private aimAtTop(): void {
    const page = this.page?.getBoundingClientRect();
    const range = this.list?.getState();
    if (!page || !range) return;
    const drawn = this.rows.slice(range.startBuffered, range.endBuffered + 1);
    this.aim = this.landmarks.aimAtTop(drawn, page) ?? this.aim;
    this.announceRow();
  }

  private announceRow(): void {
    const row = this.rows[this.rowIndex];
    if (row) this.listeners.onRow(row);
  }

  private rest(hasScrolled = this.hasScrolled): void {
    this.hasScrolled = false;
    const row = this.rows[this.rowIndex];
    if (row) this.listeners.onRest(placeOf(row.article, this.aim.point), hasScrolled);
  }

  private async settle(): Promise<void> {
    const run = (this.settling = {});
    this.announceRow();
    for (let frame = 0, calm = 0; frame < MOST_FRAMES && calm < CALM_FRAMES; frame++) {
      const page = this.page?.getBoundingClientRect();
      if (!page || !this.list) return;
      this.width = page.width;

      const top = this.landmarks.rowTop(this.aim, page);
      if (top && Math.abs(top.wanted - top.actual) <= TOLERANCE) {
        calm++;
      } else {
        calm = 0;
        const viewOffset = top?.wanted ?? 0;
        await this.list.scrollToIndex({
          index: this.rowIndex,
          viewOffset,
          viewPosition: 0,
          animated: false,
        });
      }
      await nextFrame();
      if (this.settling !== run) return;
    }
    this.settling = null;
    if (this.aim.y === 'in-view') this.aimAtTop();
    this.rest();
  }
}
