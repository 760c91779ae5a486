import { concatBytes } from '@noble/hashes/utils.js';
import { DeviceEventEmitter } from 'react-native';
import { AudioContext, AudioManager, type AudioScheduledSourceNode } from 'react-native-audio-api';
import { oneAtATime } from '../../db/transactions';
import { fetchWhole } from '../../pack/server/fetchWhole';
import { MOST_CLIP_BYTES } from '../clips/names';
import { PATIENCE_MS, type Output, type Remote } from './types';

/** Sent by `MainApplication.kt`, since the library does not notice this on Android. */
const UNPLUGGED = 'audioBecomingNoisy';

/**
 * The library streams only through a React component, which needs a screen. So a clip, which is one
 * paragraph, is fetched whole and played from memory.
 */
export function openOutput(remote: Remote): Output {
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'spokenAudio' });
  AudioManager.addSystemEventListener('interruption', ({ type, shouldResume }) => {
    if (type === 'began') remote.interrupt();
    else if (shouldResume) remote.carryOn();
  });
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') remote.pause();
  });
  DeviceEventEmitter.addListener(UNPLUGGED, () => remote.pause());

  // While it runs, even in silence, iOS keeps the app alive and its clock can stand in for timers.
  const context = new AudioContext();
  let waking: Promise<void> | undefined;
  const inOrder = oneAtATime();

  /** Resolves when a source that has been started ends, or is stopped by the signal. */
  const endOf = (node: AudioScheduledSourceNode, signal: AbortSignal): Promise<void> =>
    new Promise((resolve) => {
      const finish = (): void => {
        signal.removeEventListener('abort', stop);
        node.onEnded = null;
        node.disconnect();
        resolve();
      };
      const stop = (): void => {
        node.stop();
        finish();
      };
      node.onEnded = finish;
      node.connect(context.destination);
      signal.addEventListener('abort', stop);
    });

  const wait: Output['wait'] = async (ms, signal) => {
    if (signal.aborted) return;
    const node = context.createConstantSource();
    node.offset.value = 0;
    const ended = endOf(node, signal);
    node.start();
    node.stop(context.currentTime + ms / 1000);
    return ended;
  };

  async function fetchInTime(url: string, signal: AbortSignal): Promise<Uint8Array> {
    const fetching = new AbortController();
    const giveUp = (): void => fetching.abort();
    signal.addEventListener('abort', giveUp);
    void wait(PATIENCE_MS, fetching.signal).then(giveUp);
    const wanted = { url, limit: MOST_CLIP_BYTES, signal: fetching.signal };
    return concatBytes(...(await fetchWhole(wanted).finally(giveUp)));
  }

  function rest(): void {
    waking = undefined;
    // iOS's lock screen shows a pause only once the sound has stopped.
    inOrder(() => context.suspend()).catch(() => undefined);
  }

  return {
    wait,
    rest,
    keepSession: () => undefined,
    wake: () =>
      (waking ??= inOrder(async () => {
        // On Android this also takes the audio focus.
        AudioManager.observeAudioInterruptions(true);
        await AudioManager.setAudioSessionActivity(true);
        await context.resume();
      })),
    close() {
      rest();
      inOrder(() => {
        AudioManager.observeAudioInterruptions(false);
        return AudioManager.setAudioSessionActivity(false);
      }).catch(() => undefined);
    },

    async playClip(source, { speed, signal, bookmark }, onStart) {
      const bytes = typeof source === 'string' ? await fetchInTime(source, signal) : source;
      const buffer = await context.decodeAudioData(bytes.slice().buffer);
      if (signal.aborted || bookmark.seconds >= buffer.duration) return;

      const node = context.createBufferSource({ pitchCorrection: speed !== 1 });
      node.buffer = buffer;
      node.playbackRate.value = speed;
      const began = context.currentTime;
      const mark = (): void => void (bookmark.seconds += (context.currentTime - began) * speed);
      signal.addEventListener('abort', mark);
      const ended = endOf(node, signal);
      node.start(0, bookmark.seconds);
      onStart();
      await ended;
      signal.removeEventListener('abort', mark);
    },
  };
}
