/** What the lock screen, headphones and the system can ask of the player. */
export interface Remote {
  play(): void;
  pause(): void;
  next(): void;
  previous(): void;
  close(): void;
  /** A call or other audio has begun. */
  interrupt(): void;
  /** It is over, and the system invites what it interrupted to go on. */
  carryOn(): void;
}

/** How far an utterance has come, in its clip and in the device's voice. */
export interface Bookmark {
  seconds: number;
  breath: number;
}

export interface Delivery {
  speed: number;
  /** Stops the sound at once, leaving `bookmark` where it stopped. */
  signal: AbortSignal;
  bookmark: Bookmark;
}

/** A clip's bytes, or its address. */
export type ClipSource = Uint8Array<ArrayBuffer> | string;

/** The longest silence that a listener should sit through for a clip. */
export const PATIENCE_MS = 3000;

export interface Output {
  /** Takes the device's audio. */
  wake(): Promise<void>;
  rest(): void;
  close(): void;
  /** Resolves at the end or on abort. Rejects if the clip is missing, damaged or too slow. */
  playClip(source: ClipSource, delivery: Delivery, onStart: () => void): Promise<void>;
  /** Keeps the lock screen's controls up while the device speaks. */
  keepSession(): void;
  /** Resolves after this long, or on abort. It runs with the screen locked. */
  wait(ms: number, signal: AbortSignal): Promise<void>;
}

export interface Controls {
  show(now: { title: string; album: string; isPlaying: boolean }): void;
  hide(): void;
}

export interface DeviceVoice {
  id: string;
  language: string;
  isOffline: boolean;
  /** The system's default, or one of its better voices. */
  isPreferred: boolean;
}

export interface SpeechRequest extends Pick<Output, 'wait'> {
  text: string;
  voice: DeviceVoice;
  speed: number;
  /** Stops it, if it has not ended. */
  signal: AbortSignal;
  onStart(): void;
}

export interface Speech {
  voices(): Promise<DeviceVoice[]>;
  /** Resolves when the engine reports the end, which it may never do. */
  speak(request: SpeechRequest): Promise<void>;
  isSpeaking(): Promise<boolean>;
}
