/**
 * Stand-ins for react-native-audio-api and @mhpdev/react-native-speech, written from their source,
 * with its traps. Time is the audio clock alone, and passes only in `pass`.
 */
import { EventEmitter } from 'node:events';

const CLIP_SECONDS = 2;

export class FakeAudio {
  events = new EventEmitter();
  now = 0;
  isRunning = false;
  hasFocus = false;
  nodes = new Set<Record<string, never>>();
  clips = [];
  notification = null;
  buttons = new Set();

  voices = [
    { identifier: 'en-us-x-sfg-local', language: 'en-US', quality: 'Default' },
    { identifier: 'cmn-cn-x-ccc-network', language: 'zh-CN', quality: 'Enhanced' },
    { identifier: 'cmn-cn-x-ccc-local', language: 'zh-CN', quality: 'Default' },
  ];
  said = [];
  speaking = null;
  /** Android's engine stays busy for a moment after `stop`, and drops what it is given meanwhile. */
  busyUntil = 0;
  isDeaf = false;

  pass(seconds) {
    if (!this.isRunning) return;
    this.now += seconds;
    for (const node of [...this.nodes]) if (node.endsAt <= this.now) node.onEnded?.({});
  }

  finishSpeaking() {
    const id = this.speaking;
    this.speaking = null;
    this.events.emit('finish', { id });
  }

  private listen = (name, listener) => {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  };

  private node(onStart) {
    const node = {
      offset: { value: 1 },
      playbackRate: { value: 1 },
      connect: () => this.nodes.add(node),
      disconnect: () => this.nodes.delete(node),
      start(when, offset) {
        if (node.isStarted) throw new Error('Cannot call start more than once');
        node.isStarted = true;
        onStart(node, offset);
      },
      stop(when = 0) {
        if (!node.isStarted) throw new Error('Cannot call stop without calling start first');
        node.endsAt = when;
      },
    };
    return node;
  }

  audioApi() {
    const context = {
      resume: async () => void (this.isRunning = true),
      suspend: async () => void (this.isRunning = false),
      async decodeAudioData(input) {
        if (Buffer.from(input).toString('latin1', 4, 8) !== 'ftyp') throw new Error('Failed');
        return { duration: CLIP_SECONDS };
      },
      createConstantSource: () =>
        this.node(({ offset }) => {
          if (offset.value) throw new Error('A click would be heard.');
        }),
      createBufferSource: ({ pitchCorrection }) =>
        this.node((node, from) => {
          const speed = node.playbackRate.value;
          node.endsAt = this.now + (CLIP_SECONDS - from) / speed;
          this.clips.push({ from, speed, pitchCorrection });
        }),
    };
    Object.defineProperty(context, 'currentTime', { get: () => this.now });
    return {
      AudioContext: function () {
        return context;
      },
      AudioManager: {
        setAudioSessionOptions: () => undefined,
        setAudioSessionActivity: async () => undefined,
        observeAudioInterruptions: (isOn) => (this.hasFocus = isOn),
        addSystemEventListener: this.listen,
      },
      PlaybackNotificationManager: {
        addEventListener: this.listen,
        show: async (info) => void (this.notification = info),
        hide: async () => void (this.notification = null),
        enableControl: async (name) => void this.buttons.add(name),
      },
    };
  }

  speechEngine() {
    const isBusy = () => this.speaking !== null || this.now < this.busyUntil;
    return {
      getAvailableVoices: async () => this.voices,
      isSpeaking: async () => isBusy(),
      onStart: (listener) => this.listen('start', listener),
      onFinish: (listener) => this.listen('finish', listener),
      onError: (listener) => this.listen('failure', listener),
      stop: async () => {
        if (this.speaking) this.busyUntil = this.now + 0.1;
        this.speaking = null;
      },
      speak: async (text, options) => {
        if (text.length > 4000) throw new Error('Text exceeds the maximum input length');
        const id = `utterance-${this.said.length}`;
        if (isBusy() || this.isDeaf) return 'dropped';
        this.said.push({ text, ...options });
        this.speaking = id;
        queueMicrotask(() => this.events.emit('start', { id }));
        return id;
      },
    };
  }
}
