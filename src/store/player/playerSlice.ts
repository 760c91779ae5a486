import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../law/types';
import { endsChapter, indexAfter, type Repeat, type Track } from './queue';

/** Minutes, or the end of the chapter. */
export const SLEEPS = ['off', '15', '30', '60', 'chapter'] as const;
export type Sleep = (typeof SLEEPS)[number];

/** `online` is a voice of the device that needs a connection. */
export type VoiceKind = 'narration' | 'device' | 'online';

/** Why playback has paused by itself. */
export type PlayerProblem = `noVoice.${Language}` | 'speechFailed' | 'failed';

/** The paragraph or item that is being read. */
export interface Spoken {
  articleId: string;
  lang: Language;
  line: number;
  offset: number;
}

export interface Download {
  /** The chapter, Book or list. */
  id: string;
  percent: number;
  /** It has stopped short. */
  problem?: 'server' | 'storage';
}

export interface PlayerState {
  /** Empty while the player is closed. */
  queue: readonly Track[];
  index: number;
  /** Counts each time that an article is to begin, since it may be the same one again. */
  turn: number;
  isPlaying: boolean;
  spoken: Spoken | null;
  voice: VoiceKind | null;
  problem: PlayerProblem | null;
  repeat: Repeat;
  sleep: Sleep;
  sleepsAt: number | null;
  /** Counts each time that the user asks to see what is being read. */
  summons: number;
  /** The device reads these until the user tries again. */
  failedClips: string[];
  retries: number;
  download: Download | null;
}

const initialState: PlayerState = {
  queue: [],
  index: 0,
  turn: 0,
  isPlaying: false,
  spoken: null,
  voice: null,
  problem: null,
  repeat: 'off',
  sleep: 'off',
  sleepsAt: null,
  summons: 0,
  failedClips: [],
  retries: 0,
  download: null,
};

const AWAKE = { sleep: 'off', sleepsAt: null } as const;

function moveTo(state: PlayerState, index: number): void {
  const articleId = state.queue[index]?.id;
  if (articleId === undefined) return;
  state.index = index;
  state.turn += 1;
  state.spoken = { articleId, lang: 'zh', line: 0, offset: 0 };
}

function closed({ turn, summons, download }: PlayerState): PlayerState {
  return { ...initialState, turn, summons, download };
}

/** Every control only changes this state. `engine.ts` makes the sound follow it. */
export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    queued(state, { payload }: PayloadAction<{ queue: Track[]; index: number }>) {
      // Frozen, so that Immer does not walk it.
      const queue = Object.freeze(payload.queue);
      Object.assign(state, { queue, isPlaying: true, problem: null, failedClips: [] });
      state.summons += 1;
      moveTo(state, payload.index);
    },
    resumed(state) {
      state.isPlaying = state.queue.length > 0;
      state.problem = null;
    },
    paused(state) {
      state.isPlaying = false;
    },
    closed,
    /** After an update. An article that it has removed gives way to the next one that is left. */
    requeued(state, { payload: queue }: PayloadAction<Track[]>) {
      const indexes = new Map(queue.map(({ id }, index) => [id, index]));
      const ahead = state.queue.slice(state.index).map(({ id }) => indexes.get(id));
      const index = ahead.find((one) => one !== undefined);
      if (index === undefined) return closed(state);
      Object.assign(state, { queue: Object.freeze(queue), index });
      if (ahead[0] === undefined) moveTo(state, index);
    },
    stepped(state, { payload }: PayloadAction<1 | -1>) {
      moveTo(state, Math.max(0, state.index + payload));
    },
    /** `wasEmpty`: an update has removed it, so it must not be repeated. */
    articleEnded(state, { payload }: PayloadAction<{ wasEmpty: boolean }>) {
      const { queue, index, repeat, sleep } = state;
      const next = indexAfter(queue, index, payload.wasEmpty ? 'off' : repeat);
      const isBedtime = sleep === 'chapter' && (next <= index || endsChapter(queue, index));
      if (isBedtime || next === queue.length) Object.assign(state, AWAKE, { isPlaying: false });
      moveTo(state, Math.min(next, queue.length - 1));
    },
    lineBegan(state, { payload }: PayloadAction<Spoken>) {
      state.spoken = payload;
    },
    voiceBegan(state, { payload }: PayloadAction<VoiceKind>) {
      state.voice = payload;
    },
    playbackFailed(state, { payload }: PayloadAction<PlayerProblem>) {
      Object.assign(state, { problem: payload, isPlaying: false, voice: null });
    },
    repeatChosen(state, { payload }: PayloadAction<Repeat>) {
      state.repeat = payload;
    },
    sleepChosen(state, { payload: { sleep, now } }: PayloadAction<{ sleep: Sleep; now: number }>) {
      state.sleep = sleep;
      state.sleepsAt = Number(sleep) ? now + Number(sleep) * 60_000 : null;
    },
    sleepPassed(state) {
      Object.assign(state, AWAKE);
    },
    summoned(state) {
      state.summons += 1;
    },
    clipFailed(state, { payload }: PayloadAction<string>) {
      if (!state.failedClips.includes(payload)) state.failedClips.push(payload);
    },
    clipsRetried(state) {
      state.failedClips = [];
      state.retries += 1;
    },
    downloadMoved(state, { payload }: PayloadAction<Download | null>) {
      state.download = payload;
    },
  },
  selectors: {
    selectPlayer: (state) => state,
    selectTrack: (state) => state.queue[state.index],
    selectIsPlayerOpen: (state) => state.queue.length > 0,
    selectSpokenLine: ({ spoken }, articleId: string) =>
      spoken?.articleId === articleId ? spoken.line : undefined,
  },
});

export const player = playerSlice.actions;
export const { selectPlayer, selectTrack, selectIsPlayerOpen, selectSpokenLine } =
  playerSlice.selectors;
