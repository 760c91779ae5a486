import { addListener } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Services } from '../api';
import { onChangeInOtherTab, tellOtherTabs } from '../db/otherTabs';
import { documentIdOf } from '../law/ids';
import { REPEALED, type Utterance } from '../law/spoken';
import { readArticles } from '../library/articles';
import { selectDocumentsById } from '../library/librarySlice';
import { packSwapped } from '../pack/packSlice';
import { changePreferences } from '../settings/preferences';
import { interfaceLanguageOf } from '../settings/settings';
import type { AppDispatch, AppThunk, RootState } from '../store';
import { Narration } from './clips/narration';
import { selectListeningLanguage } from './commands';
import { openControls } from './device/controls';
import { openOutput } from './device/output';
import type { Bookmark, Controls, Output, Remote } from './device/types';
import { SpeechError, speakOnDevice } from './deviceVoice';
import { player, selectTrack } from './playerSlice';
import { indexAfter, rereadQueue } from './queue';
import { scriptOf } from './script';

/** What the sound depends on. When any of it changes, the sound stops, and starts again if wanted. */
function wishesOf(state: RootState) {
  const { turn, isPlaying, retries, queue } = state.player;
  const { speed } = state.settings;
  const language = selectListeningLanguage(state);
  return { turn, isPlaying, retries, speed, language, queue };
}

interface Script {
  utterances: Utterance[];
  /** The same in any language, until an update changes what is said of the article. */
  wording: string;
}

/** Makes the sound follow the store. It goes on when a voice ends, with no screen and no timer. */
class Engine {
  private readonly output: Output;
  private readonly controls: Controls;
  private readonly narration: Narration;
  private wishes?: ReturnType<typeof wishesOf>;
  private sounding = new AbortController();
  /** Where to take up the article after a pause, or a change of speed or language. */
  private place?: { turn: number; wording: string; utterance: Utterance; bookmark: Bookmark };
  private isInterrupted = false;

  constructor(
    private readonly dispatch: AppDispatch,
    private readonly getState: () => RootState,
    private readonly services: Services,
  ) {
    const pause = (): void => {
      this.isInterrupted = false;
      dispatch(player.paused());
    };
    const remote: Remote = {
      pause,
      play: () => dispatch(player.resumed()),
      next: () => dispatch(player.stepped(1)),
      previous: () => dispatch(player.stepped(-1)),
      close: () => dispatch(player.closed()),
      interrupt: () => {
        this.isInterrupted ||= getState().player.isPlaying;
        dispatch(player.paused());
      },
      carryOn: () => this.isInterrupted && remote.play(),
    };
    onChangeInOtherTab((changed) => changed === 'playing' && pause());
    this.output = openOutput(remote);
    this.controls = openControls(remote);
    this.narration = new Narration(services.host, this.output, {
      hasFailed: (name) => getState().player.failedClips.includes(name),
      onFailure: (name) => dispatch(player.clipFailed(name)),
    });
  }

  follow(): void {
    const [before, wishes] = [this.wishes, wishesOf(this.getState())];
    if (shallowEqual(before, wishes)) return;
    this.wishes = wishes;
    this.sounding.abort();
    const isOpen = wishes.queue.length > 0;
    if (wishes.isPlaying || !isOpen) this.isInterrupted = false;
    if (!isOpen) {
      this.output.close();
      return this.controls.hide();
    }

    this.showControls();
    if (wishes.queue !== before?.queue || wishes.retries !== before.retries)
      this.narration.forget();
    if (!wishes.isPlaying) {
      if (before?.isPlaying) this.savePosition();
      return this.output.rest();
    }
    if (!before?.isPlaying) tellOtherTabs('playing');
    if (!before?.isPlaying && this.isPastBedtime()) this.dispatch(player.sleepPassed());
    const { signal } = (this.sounding = new AbortController());
    this.readArticle(signal).catch((error: unknown) => {
      if (signal.aborted) return;
      this.dispatch(player.playbackFailed(error instanceof SpeechError ? error.problem : 'failed'));
    });
  }

  async takeUpNewPack(): Promise<void> {
    const { queue } = this.getState().player;
    if (!queue.length) return;
    const reread = await rereadQueue(this.services.pack, queue);
    if (this.getState().player.queue === queue) this.dispatch(player.requeued(reread));
  }

  private showControls(): void {
    const state = this.getState();
    const track = selectTrack(state);
    const source = track && selectDocumentsById(state).get(documentIdOf(track.id));
    if (!source) return;
    const language = interfaceLanguageOf(state.settings);
    const isEnglish = language === 'en';
    const album = (isEnglish && source.shortTitleEn) || source.shortTitle;
    const name = (isEnglish && track.labelEn) || track.numberLabel || album;
    const title = source.type === 'repealed' ? `${name} · ${REPEALED[language].article}` : name;
    this.controls.show({ title, album, isPlaying: state.player.isPlaying });
  }

  private savePosition(): void {
    const { spoken } = this.getState().player;
    if (!spoken) return;
    const { articleId, lang, offset } = spoken;
    void this.dispatch(changePreferences({ position: { articleId, lang, offset } }));
  }

  private isPastBedtime(): boolean {
    return Date.now() >= (this.getState().player.sleepsAt ?? Infinity);
  }

  private async readScript(id: string): Promise<Script> {
    const article = (await readArticles(this.services.pack, [id]))[id];
    if (!article) return { utterances: [], wording: '' };
    const state = this.getState();
    const documents = selectDocumentsById(state);
    const { type } = documents.get(documentIdOf(id)) ?? {};
    return {
      utterances: scriptOf(article, documents, selectListeningLanguage(state)),
      wording: JSON.stringify([type, article.notice, article.textZh, article.textEn]),
    };
  }

  /** The same utterance as before, or else the same paragraph in the new language. Changed law begins again. */
  private startOf({ utterances, wording }: Script, turn: number): number {
    if (this.place?.turn !== turn || this.place.wording !== wording) return 0;
    const { line, lang } = this.place.utterance;
    const same = utterances.findIndex((one) => one.line === line && one.lang === lang);
    return Math.max(0, same < 0 ? utterances.findIndex((one) => one.line >= line) : same);
  }

  private async readArticle(signal: AbortSignal): Promise<void> {
    const { queue, index, turn } = this.getState().player;
    const articleId = queue[index]?.id ?? '';
    const [script] = await Promise.all([this.readScript(articleId), this.output.wake()]);
    if (signal.aborted) return;
    this.narration.beginArticle(documentIdOf(articleId));

    const { utterances, wording } = script;
    const first = this.startOf(script, turn);
    for (const [at, utterance] of utterances.entries()) {
      if (signal.aborted) return;
      if (at < first) continue;
      const { place } = this;
      const isResumed = place?.turn === turn && shallowEqual(place.utterance, utterance);
      const bookmark = isResumed ? place.bookmark : { seconds: 0, breath: 0 };
      this.place = { turn, wording, utterance, bookmark };
      const { lang, line, start: offset } = utterance;
      this.dispatch(player.lineBegan({ articleId, lang, line, offset }));
      if (this.isPastBedtime()) {
        this.dispatch(player.sleepPassed());
        return void this.dispatch(player.paused());
      }

      const { speed } = this.getState().settings;
      const delivery = { speed, signal, bookmark };
      const wasNarrated = await this.narration.play(utterance, delivery, () => {
        this.dispatch(player.voiceBegan('narration'));
        if (at === first) this.savePosition();
        this.prepare(utterances[at + 1]).catch(() => undefined);
      });
      if (wasNarrated || signal.aborted) continue;
      await speakOnDevice(utterance, delivery, this.output, (kind) => {
        this.dispatch(player.voiceBegan(kind));
        if (at === first) this.savePosition();
      });
    }
    if (!signal.aborted) this.dispatch(player.articleEnded({ wasEmpty: !utterances.length }));
  }

  /** Fetches the next clip while this one plays. */
  private async prepare(next: Utterance | undefined): Promise<void> {
    const { queue, index, repeat } = this.getState().player;
    const following = queue[indexAfter(queue, index, repeat)];
    const utterance = next ?? (following && (await this.readScript(following.id)).utterances[0]);
    if (utterance) await this.narration.prefetch(utterance);
  }
}

const running = new WeakSet<Services>();

export function startEngine(): AppThunk<void> {
  return (dispatch, getState, services) => {
    if (running.has(services)) return;
    const engine = new Engine(dispatch, getState, services);
    running.add(services);
    dispatch(addListener({ predicate: () => true, effect: () => engine.follow() }));
    dispatch(
      addListener({
        actionCreator: packSwapped,
        effect: () =>
          engine.takeUpNewPack().catch(() => void dispatch(player.playbackFailed('failed'))),
      }),
    );
    engine.follow();
  };
}
