import { existsSync } from 'node:fs';
import path from 'node:path';
import { AutoTokenizer, env, StyleTextToSpeech2Model } from '@huggingface/transformers';
import { KokoroTTS } from 'kokoro-js';
import { phonemize } from 'phonemizer';
import { NARRATORS } from '../src/store/player/clips/names';
import type { Narrator } from './job';
import { mandarinSounds } from './mandarin';

/** The model cuts off whatever is longer. */
const MOST_TOKENS = 510;

async function load(model: string, threads: number): Promise<KokoroTTS> {
  env.cacheDir = path.join(__dirname, '../.cache/models');
  const options = { local_files_only: existsSync(model) };
  console.log(`Loading ${model}${options.local_files_only ? '' : ' (330 MB the first time)'}`);
  const [weights, tokenizer] = await Promise.all([
    StyleTextToSpeech2Model.from_pretrained(model, {
      ...options,
      dtype: 'fp32',
      session_options: { intraOpNumThreads: threads, interOpNumThreads: 1 },
    }),
    AutoTokenizer.from_pretrained(model, options),
  ]).catch((error: unknown) => {
    throw new Error(`The model ${model} could not be loaded: ${error}`);
  });
  return new KokoroTTS(weights as StyleTextToSpeech2Model, tokenizer);
}

const latin = async (word: string): Promise<string> => (await phonemize(word, 'en-us')).join(' ');

/** `model` is a name on huggingface.co, or a folder. It is loaded only if there is work for it. */
export function kokoro(model: string, threads: number): Narrator {
  let loading: Promise<KokoroTTS> | undefined;
  return {
    sampleRate: 24_000,
    // kokoro-js turns English into phonemes by itself, and no other language.
    script: async (lang, text) => (lang === 'zh' ? mandarinSounds(text, latin) : text),
    async speak(lang, script) {
      const tts = await (loading ??= load(model, threads));
      if (lang === 'en') return (await tts.generate(script, { voice: NARRATORS.en })).audio;
      const { input_ids: ids } = tts.tokenizer(script);
      if (ids.size > MOST_TOKENS) throw new Error(`Too long for the model: ${script}`);
      // Its types list only the English voices, though it ships the others too.
      return (await tts.generate_from_ids(ids, { voice: NARRATORS.zh as never })).audio;
    },
  };
}
