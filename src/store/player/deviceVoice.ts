import { breaths, type Utterance } from '../law/spoken';
import type { Language } from '../law/types';
import { speech } from './device/speech';
import type { Delivery, DeviceVoice, Output } from './device/types';
import type { PlayerProblem, VoiceKind } from './playerSlice';

export class SpeechError extends Error {
  constructor(readonly problem: PlayerProblem) {
    super(problem);
  }
}

const TAGS = {
  // Hong Kong's and Macao's voices speak Cantonese.
  zh: { any: /^(zh|zho|cmn)\b(?!.*\b(HKG?|MO|yue)\b)/i, best: /\b(CN|CHN|Hans)\b/i },
  en: { any: /^eng?\b/i, best: /\b(USA?|GBR?)\b/i },
};
/** Apple's joke and robot voices come early in its lists. */
const NOVELTY = /speech\.synthesis\.voice|eloquence/i;

/** The best voice for a language: one that works offline, above all. Never another language's. */
function chooseVoice(voices: DeviceVoice[], lang: Language): DeviceVoice | undefined {
  const tagOf = ({ language }: DeviceVoice): string => language.replace(/_/g, '-');
  const merit = (voice: DeviceVoice): number =>
    [
      voice.isOffline,
      !NOVELTY.test(voice.id),
      TAGS[lang].best.test(tagOf(voice)),
      voice.isPreferred,
    ].reduce((sum, has) => sum * 2 + Number(has), 0);
  return voices
    .filter((voice) => TAGS[lang].any.test(tagOf(voice)))
    .sort((one, other) => merit(other) - merit(one))[0];
}

const MS_A_CHARACTER = { zh: 260, en: 70 };
const LOOK_AGAIN_MS = 1000;
/** An engine that still claims to be speaking after this many times the usual length is stuck. */
const STUCK_AFTER = 3;

/** Resolves when an engine that has not reported the end must be done all the same. */
async function overdue(usualMs: number, output: Output, signal: AbortSignal): Promise<void> {
  await output.wait(usualMs + LOOK_AGAIN_MS, signal);
  for (let waited = usualMs; waited < usualMs * STUCK_AFTER; waited += LOOK_AGAIN_MS) {
    if (signal.aborted || !(await speech.isSpeaking())) return;
    await output.wait(LOOK_AGAIN_MS, signal);
  }
}

/** Resolves at the end, or once `delivery` is aborted. */
export async function speakOnDevice(
  utterance: Utterance,
  { speed, signal, bookmark }: Delivery,
  output: Output,
  onVoice: (kind: VoiceKind) => void,
): Promise<void> {
  const { lang } = utterance;
  const voice = chooseVoice(await speech.voices(), lang);
  if (signal.aborted) return;
  if (!voice) throw new SpeechError(`noVoice.${lang}`);
  onVoice(voice.isOffline ? 'device' : 'online');
  output.keepSession();

  for (const text of breaths(utterance).slice(bookmark.breath)) {
    const breath = new AbortController();
    const stop = (): void => breath.abort();
    signal.addEventListener('abort', stop);
    let wasHeard = false;
    const heard = (): void => void (wasHeard = true);
    try {
      await Promise.race([
        speech
          .speak({ text, voice, speed, signal: breath.signal, onStart: heard, wait: output.wait })
          .then(heard),
        overdue((text.length * MS_A_CHARACTER[lang]) / speed, output, breath.signal),
      ]);
    } catch {
      wasHeard = false;
    }
    signal.removeEventListener('abort', stop);
    stop();
    if (signal.aborted) return;
    // To go on would skip these words without the listener knowing.
    if (!wasHeard) throw new SpeechError('speechFailed');
    bookmark.breath += 1;
  }
}
