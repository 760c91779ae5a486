import type { ScrollViewInstance, ViewInstance } from 'react-native';
import type { ListHandle } from '../../../component/List';
import type { Place } from '../../../store/library/readingPosition';
import type { Aim } from '../../../store/reader/readerSlice';
import { indexOfRow, type Row } from '../rows/rows';
import { Landmarks, placeOf, type Box } from './aim';

/** The list measures rows over several frames, so an aim counts as met once it has held this long. */
const CALM_FRAMES = 6;
const MOST_FRAMES = 40;
const TOLERANCE = 1;
const REST_MS = 120;
const MOVE_MS = 40;

const nextFrame = (): Promise<unknown> => new Promise((resolve) => requestAnimationFrame(resolve));

interface Listeners {
  /** Another row is at the top of the page. */
  onRow: (rowKey: string) => void;
  /** The user is scrolling past this place. */
  onMove: (place: Place) => void;
  /** The user has come to this place. A change of size, language or width is no such movement. */
  onRest: (place: Place, hasScrolled: boolean) => void;
}

type Timer = ReturnType<typeof setTimeout> | undefined;

/** Knows which words are at the top of the page, and keeps them there when the layout changes. */
export class PlaceKeeper {
  readonly landmarks = new Landmarks();
  page: ViewInstance | null = null;
  aim: Aim | null = null;
  private list: ListHandle | null = null;
  private rows: Row[] = [];
  /** The run of `settle` that is moving the list, if any. Its scroll events are not the user's. */
  private settling: object | null = null;
  /** Another screen covers the page. */
  private isStopped = true;
  /** The user is scrolling, and the page has not come to rest. */
  private isInUsersHands = false;
  private width = 0;
  private topKey: string | undefined;
  /** A movement of the user's that has not been reported. */
  private moved: 'arrived' | 'scrolled' | null = null;
  private restTimer: Timer;
  private moveTimer: Timer;
  private readonly watchers = new Set<() => void>();

  constructor(private readonly listeners: Listeners) {}

  setList = (list: ListHandle | null): void => {
    this.list = list;
  };

  /** A document has been laid on the page, to be shown from this aim. */
  open(aim: Aim, page: ViewInstance | null): void {
    this.aim = aim;
    this.page = page;
    this.moved = null;
  }

  /** More rows have joined the list, or an update has replaced them. */
  setRows(rows: Row[]): void {
    const lost = indexOfRow(this.rows, this.aim?.rowKey);
    if (indexOfRow(rows, this.aim?.rowKey) < 0) {
      // An update has removed the row: its neighbour takes its place.
      const kept = [...this.rows.slice(lost), ...rows.slice(-1)];
      const next = kept.find(({ key }) => indexOfRow(rows, key) >= 0);
      if (next) this.aim = { rowKey: next.key, y: 0 };
      this.isInUsersHands = false;
    }
    this.rows = rows;
    if (!this.isInUsersHands) void this.settle();
  }

  /** The rows' sizes have changed. */
  reflow(): void {
    void this.settle();
  }

  /** Puts the place back on screen, and follows the user from there. */
  start(): void {
    this.isStopped = false;
    this.moved ??= 'arrived';
    if (!this.isInUsersHands) void this.settle();
  }

  /** Stops following, and reports a movement that had not yet come to rest. */
  stop(): void {
    this.settling = null;
    this.rest();
    this.isStopped = true;
    this.isInUsersHands = false;
  }

  /** Moves to a place that the user has asked for. `scrolled` puts it in the address as well. */
  goTo(aim: Aim, as: 'arrived' | 'scrolled' = 'arrived'): void {
    clearTimeout(this.restTimer);
    this.aim = aim;
    this.moved = as;
    void this.settle();
  }

  /** Keeps a row where it stands through the next reflow, if its top is on the page. */
  hold(rowKey: string): void {
    this.rest();
    const page = this.page?.getBoundingClientRect();
    const y = page && this.landmarks.rowTop({ rowKey, y: 0 }, page)?.actual;
    if (y !== undefined && y > 0) this.aim = { rowKey, y };
  }

  /** Calls the watcher whenever the page moves, and returns the way to stop. */
  watch(watcher: () => void): () => void {
    this.watchers.add(watcher);
    return () => void this.watchers.delete(watcher);
  }

  onUserScroll = (): void => {
    this.settling = null;
    this.isStopped = false;
    this.isInUsersHands = true;
  };

  /** Puts the place back before the paint. The list moves its rows in the microtask after this one. */
  onRowResized = (): void => {
    const isOurs = (): boolean => this.settling !== null || this.isStopped;
    if (isOurs()) queueMicrotask(() => queueMicrotask(() => isOurs() && this.align()));
  };

  onScroll = (): void => {
    this.watchers.forEach((watcher) => watcher());
    if (this.settling || this.isStopped) return;
    this.follow();
    this.moveTimer ??= setTimeout(() => {
      this.moveTimer = undefined;
      // After a long jump the rows were not yet drawn when the event came.
      this.follow();
      const place = this.moved === 'scrolled' && this.place();
      if (place) this.listeners.onMove(place);
    }, MOVE_MS);
    clearTimeout(this.restTimer);
    this.restTimer = setTimeout(() => {
      this.follow();
      this.isInUsersHands = false;
      if (!this.settling) this.rest();
    }, REST_MS);
  };

  /** The row's distance from where the aim wants it, or null if it is not drawn. */
  private miss(page: Box): { wanted: number; isMet: boolean } | null {
    const top = this.aim && this.landmarks.rowTop(this.aim, page);
    return top && { wanted: top.wanted, isMet: Math.abs(top.wanted - top.actual) <= TOLERANCE };
  }

  private follow(): void {
    const page = this.page?.getBoundingClientRect();
    if (!page || this.settling || this.isStopped) return;
    // The text has reflowed, and this scroll is the list's own correction.
    if (page.width !== this.width) return void this.settle();
    if (this.miss(page)?.isMet) return;
    this.moved = 'scrolled';
    this.aim = this.aimAtTop() ?? this.aim;
    this.announceRow();
  }

  private aimAtTop(): Aim | null {
    const page = this.page?.getBoundingClientRect();
    const range = this.list?.getState();
    if (!page || !range) return null;
    return this.landmarks.aimAtTop(
      this.rows.slice(range.startBuffered, range.endBuffered + 1),
      page,
    );
  }

  private announceRow(): void {
    const rowKey = this.aim?.rowKey;
    if (rowKey === undefined || rowKey === this.topKey) return;
    this.topKey = rowKey;
    this.listeners.onRow(rowKey);
  }

  private place(): Place | undefined {
    const row = this.rows[indexOfRow(this.rows, this.aim?.rowKey)];
    return row && placeOf(row, this.aim?.point);
  }

  private rest(): void {
    clearTimeout(this.restTimer);
    const { moved } = this;
    const place = this.place();
    this.moved = null;
    if (moved && place) this.listeners.onRest(place, moved === 'scrolled');
  }

  /** Scrolls to the aim, and says whether the page was there already. */
  private align(): boolean {
    const page = this.page?.getBoundingClientRect();
    if (!page || !this.aim || !this.list) return true;
    this.width = page.width;
    const miss = this.miss(page);
    if (miss?.isMet) return true;

    const key = this.aim.rowKey;
    const position = this.list.getState().positionByKey(key);
    if (miss && position !== undefined) {
      // The list's own commands wait for its rows to settle, which would show as a jump.
      const scroller = this.list.getNativeScrollRef() as ScrollViewInstance;
      scroller.scrollTo({ y: position - miss.wanted, animated: false });
    } else {
      void this.list.scrollToKey({ key, viewPosition: 0, animated: false });
    }
    return false;
  }

  private async settle(): Promise<void> {
    const run = (this.settling = {});
    this.isInUsersHands = false;
    for (let frame = 0, calm = 0; frame < MOST_FRAMES && calm < CALM_FRAMES; frame++) {
      calm = this.align() ? calm + 1 : 0;
      await nextFrame();
      if (this.settling !== run) return;
      if (frame > 0) this.announceRow();
    }
    this.settling = null;
    if (this.aim?.y === 'in-view') this.aim = this.aimAtTop() ?? this.aim;
    this.announceRow();
    this.rest();
  }
}
