import Engine from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import type { Speech } from './types';

/** Android's rate is a multiple. iOS's is 0.5 at normal speed, and about three times that at 1. */
const rateOf = (speed: number): number =>
  Platform.OS === 'ios' ? (speed < 1 ? speed / 2 : 0.5 + (speed - 1) / 6) : speed;

const BUSY = { ms: 50, tries: 20 };

export const speech: Speech = {
  voices: async () =>
    // It rejects on an Android that has no speech engine.
    (await Engine.getAvailableVoices().catch(() => [])).map(
      ({ identifier, language, quality }) => ({
        id: identifier,
        language,
        // The library drops Android's flag, but Google's engine also says it in the name.
        isOffline: !/network/i.test(identifier),
        isPreferred: quality === 'Enhanced',
      }),
    ),

  isSpeaking: () => Engine.isSpeaking(),

  async speak({ text, voice, speed, signal, onStart, wait }) {
    // On Android, the library never starts what it is given while the last words are dying away.
    for (let tries = 0; tries < BUSY.tries && (await Engine.isSpeaking()); tries++) {
      await wait(BUSY.ms, signal);
    }
    if (signal.aborted) return;

    return new Promise((resolve, reject) => {
      let hasEnded = false;
      // An event may come before `speak` has returned its id.
      const ifOurs =
        (act: () => void) =>
        ({ id }: { id: string }): void =>
          void ourId.then((ours) => id === ours && act(), reject);
      const subscriptions = [
        Engine.onStart(ifOurs(onStart)),
        Engine.onError(ifOurs(() => reject(new Error('The speech engine failed.')))),
        Engine.onFinish(
          ifOurs(() => {
            hasEnded = true;
            resolve();
          }),
        ),
      ];
      signal.addEventListener('abort', () => {
        for (const subscription of subscriptions) subscription.remove();
        if (!hasEnded) Engine.stop().catch(() => undefined);
      });
      const ourId = Engine.speak(text, {
        voice: voice.id,
        language: voice.language,
        rate: rateOf(speed),
        // Any other values replace the audio session that holds the lock screen's controls.
        ducking: false,
        silentMode: 'obey',
      });
      ourId.catch(reject);
    });
  },
};
