import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language, Passage } from '../law/types';
import type { LinkGroup } from '../links/links';
import { packSwapped } from '../pack/packSlice';

/** A point part of the way through a line (a paragraph or item). It survives any reflow. */
export interface LinePoint {
  lang: Language;
  index: number;
  fraction: number;
}

/** A row's top, or a point in its text, and where on screen that should stand. */
export interface Aim {
  rowKey: string;
  point?: LinePoint;
  /** Distance below the top of the page. `in-view` also shows the row's top, if there is room. */
  y: number | 'in-view';
}

export type RelatedTab = LinkGroup | 'notes';

/** The first row that shows in a list, and how far below the list's top it starts. */
export interface ListPlace {
  index: number;
  offset: number;
}

export interface RelatedView {
  articleId: string;
  tab: RelatedTab;
}

/** One of an article's search hits. A negative index counts from its last. */
export interface HitCursor {
  articleId: string;
  index: number;
}

/** All that one Reader in the stack is showing, so that it can be unmounted and come back. */
export interface Visit {
  /** The row at the top of the page. */
  topKey?: string;
  /** Set when the screen is unmounted: the address that it was opened at, and its place. */
  left?: { opened: ReactNavigation.ScreenParams['Reader']; aim: Aim };
  panel?: RelatedView | 'about';
  panelPlace?: ListPlace;
  /** Absent until the first step, and null once the search is closed. */
  hit?: HitCursor | null;
  /** One passage for each article that the selection reaches into, in reading order. */
  selected?: Passage[];
}

interface ReaderState {
  /** By the key of the Reader's route. */
  visits: Record<string, Visit>;
}

type On<Payload = unknown> = PayloadAction<{ key: string } & Payload>;

const initialState: ReaderState = { visits: {} };
const NEW_VISIT: Visit = {};

const visitOf = (state: ReaderState, key: string): Visit => (state.visits[key] ??= {});

export const readerSlice = createSlice({
  name: 'reader',
  initialState,
  reducers: {
    rowReached(state, { payload }: On<{ rowKey: string }>) {
      visitOf(state, payload.key).topKey = payload.rowKey;
    },
    readerLeft(state, { payload: { key, ...left } }: On<Visit['left']>) {
      Object.assign(visitOf(state, key), { left, selected: undefined });
    },
    panelChosen(state, { payload: { key, panel } }: On<{ panel: Visit['panel'] }>) {
      Object.assign(visitOf(state, key), { panel, panelPlace: undefined });
    },
    panelScrolled(state, { payload: { key, ...place } }: On<ListPlace>) {
      visitOf(state, key).panelPlace = place;
    },
    hitReached(state, { payload }: On<{ hit: HitCursor | null }>) {
      visitOf(state, payload.key).hit = payload.hit;
    },
    textSelected(state, { payload: { key, passages } }: On<{ passages: Passage[] }>) {
      visitOf(state, key).selected = passages.length ? passages : undefined;
    },
    /** Forgets the Readers that are no longer among these routes. */
    stackChanged(state, { payload: keys }: PayloadAction<string[]>) {
      const kept = new Set(keys);
      for (const key of Object.keys(state.visits)) {
        if (!kept.has(key)) Reflect.deleteProperty(state.visits, key);
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(packSwapped, (state) => {
      // In the new text the same offsets may be other words, which Copy would then quote.
      for (const visit of Object.values(state.visits)) visit.selected = undefined;
    }),
  selectors: {
    selectVisit: (state, key: string) => state.visits[key] ?? NEW_VISIT,
  },
});

export const {
  rowReached,
  readerLeft,
  panelChosen,
  panelScrolled,
  hitReached,
  textSelected,
  stackChanged,
} = readerSlice.actions;
export const { selectVisit } = readerSlice.selectors;
