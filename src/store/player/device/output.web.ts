import { PATIENCE_MS, type Output, type Remote } from './types';

/** A browser shows its media controls only for an element that plays more than five seconds. */
function silence(): Blob {
  const [rate, length] = [8000, 80_000];
  const words = (...values: number[]): Uint32Array<ArrayBuffer> => new Uint32Array(values);
  // A WAV header for one channel of 8-bit samples, in which 128 is silence.
  const header = ['RIFF', words(36 + length), 'WAVEfmt ', words(16, 0x10001, rate, rate, 0x80001)];
  const samples = ['data', words(length), new Uint8Array(length).fill(128)];
  return new Blob([...header, ...samples], { type: 'audio/wav' });
}

export function openOutput(remote: Remote): Output {
  // One element for everything, since Safari lets only one that the user has started play on.
  const audio = new Audio();
  const silent = URL.createObjectURL(silence());
  let isWanted = false;
  // The browser itself pauses it for a call, for other audio, and when headphones are unplugged.
  audio.addEventListener(
    'pause',
    () => isWanted && audio.paused && !audio.ended && !audio.error && remote.interrupt(),
  );
  audio.addEventListener('play', () => !isWanted && !audio.paused && remote.play());

  const start = (url: string, speed: number): Promise<void> => {
    isWanted = true;
    Object.assign(audio, {
      src: url,
      loop: url === silent,
      defaultPlaybackRate: speed,
      playbackRate: speed,
    });
    return audio.play();
  };
  const rest = (): void => {
    isWanted = false;
    audio.pause();
  };

  return {
    wake: async () => undefined,
    rest,
    close() {
      rest();
      audio.removeAttribute('src');
      audio.load();
    },
    keepSession() {
      // Speech is heard without it.
      if (audio.src !== silent || audio.paused) start(silent, 1).catch(() => undefined);
    },

    playClip(source, { speed, signal, bookmark }, onStart) {
      const isStream = typeof source === 'string';
      const url = isStream
        ? source
        : URL.createObjectURL(new Blob([source], { type: 'audio/mp4' }));
      const listening = new AbortController();
      let timer: ReturnType<typeof setTimeout> | undefined;

      return new Promise((resolve, reject) => {
        const finish = (failure?: unknown): void => {
          if (listening.signal.aborted) return;
          listening.abort();
          clearTimeout(timer);
          bookmark.seconds = failure ? 0 : audio.currentTime;
          rest();
          if (!isStream) URL.revokeObjectURL(url);
          if (failure) reject(failure);
          else resolve();
        };
        const on = (target: EventTarget, type: string, listener: () => void): void =>
          target.addEventListener(type, listener, { signal: listening.signal });
        on(signal, 'abort', () => finish());
        on(audio, 'ended', () => finish());
        on(audio, 'error', () => finish(new Error(audio.error?.message)));
        on(audio, 'waiting', () => {
          clearTimeout(timer);
          if (isStream) timer = setTimeout(() => finish(new Error('Stalled.')), PATIENCE_MS);
        });
        on(audio, 'playing', () => clearTimeout(timer));
        start(url, speed).then(onStart, (error: Error) => {
          // The browser wants a tap first, which is no fault of the clip's.
          if (error.name === 'NotAllowedError') remote.pause();
          else if (error.name !== 'AbortError') finish(error);
        });
        if (bookmark.seconds) audio.currentTime = bookmark.seconds;
      });
    },

    wait: (ms, signal) =>
      new Promise((resolve) => {
        if (signal.aborted) return resolve();
        setTimeout(resolve, ms);
        signal.addEventListener('abort', () => resolve());
      }),
  };
}
