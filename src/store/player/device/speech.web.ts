import type { Speech } from './types';

/** A browser lists no voices until it has asked the system, and one with none never says so. */
const LISTING_MS = 1500;

async function listVoices(): Promise<SpeechSynthesisVoice[]> {
  if (!('speechSynthesis' in window)) return [];
  if (!speechSynthesis.getVoices().length) {
    await new Promise((resolve) => {
      speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
      setTimeout(resolve, LISTING_MS);
    });
  }
  return speechSynthesis.getVoices();
}

const idOf = ({ voiceURI, name }: SpeechSynthesisVoice): string => `${voiceURI} ${name}`;

export const speech: Speech = {
  voices: async () =>
    (await listVoices()).map((voice) => ({
      id: idOf(voice),
      language: voice.lang,
      isOffline: voice.localService,
      isPreferred: voice.default,
    })),

  isSpeaking: async () => speechSynthesis.speaking,

  speak: ({ text, voice, speed, signal, onStart }) =>
    new Promise((resolve, reject) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice = speechSynthesis.getVoices().find((one) => idOf(one) === voice.id) ?? null;
      utterance.lang = voice.language.replace(/_/g, '-');
      utterance.rate = speed;
      // It holds the utterance, whose events Chrome stops sending once it is collected.
      const cancel = (): void => {
        utterance.onend = utterance.onerror = null;
        speechSynthesis.cancel();
      };
      signal.addEventListener('abort', cancel);
      utterance.onstart = onStart;
      utterance.onerror = ({ error }) => reject(new Error(error));
      utterance.onend = () => {
        signal.removeEventListener('abort', cancel);
        resolve();
      };
      speechSynthesis.speak(utterance);
    }),
};
