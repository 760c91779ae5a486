import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { writeAtomically } from '../content/writeAtomically';
import { breaths } from '../src/store/law/spoken';
import type { Language } from '../src/store/law/types';
import { clipName, indexName, shortHash, type ClipIndex } from '../src/store/player/clips/names';
import { writeClip } from './encode';
import type { Wanted } from './selection';

export interface Narrator {
  sampleRate: number;
  /** What the model is given for a piece of text. A clip is remade when this changes. */
  script(lang: Language, text: string): Promise<string>;
  speak(lang: Language, script: string): Promise<Float32Array>;
}

export interface Progress {
  articleId: string;
  made: number;
  kept: number;
  /** Of the speech that was made. */
  seconds: number;
}

const sizeOf = (file: string): number => statSync(file, { throwIfNoEntry: false })?.size ?? 0;

function readIndex(file: string): ClipIndex {
  try {
    return existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as ClipIndex) : {};
  } catch {
    throw new Error(`${file} is damaged. Restore it, or delete it to make its clips again.`);
  }
}

/**
 * Makes the clips that `folder` lacks. Each is listed as soon as it is whole, so a run that is
 * stopped loses one clip at most. Clips of older wordings stay, for devices that have older packs.
 */
export async function narrate(
  wanted: Wanted[],
  folder: string,
  narrator: Narrator,
  report: (progress: Progress) => void,
): Promise<Progress> {
  const progress = { articleId: '', made: 0, kept: 0, seconds: 0 };
  const indexes: Record<string, ClipIndex> = {};
  for (const utterance of wanted) {
    const { lang, documentId, articleId } = utterance;
    const indexFile = path.join(folder, indexName(documentId));
    const index = (indexes[documentId] ??= readIndex(indexFile));
    const name = clipName(utterance);
    const file = path.join(folder, name);
    const scripts = await Promise.all(breaths(utterance).map((one) => narrator.script(lang, one)));
    const recipe = shortHash(scripts.join('\n'), 6);

    const [bytes, madeFrom] = index[name] ?? [];
    if (madeFrom === recipe && bytes === sizeOf(file)) progress.kept += 1;
    else {
      const samples: Float32Array[] = [];
      for (const script of scripts) samples.push(await narrator.speak(lang, script));
      writeClip(file, samples, narrator.sampleRate);
      // Read again, so that runs side by side keep each other's clips.
      Object.assign(index, readIndex(indexFile), { [name]: [sizeOf(file), recipe] });
      writeAtomically(indexFile, (temporary) => writeFileSync(temporary, JSON.stringify(index)));
      progress.made += 1;
      progress.seconds +=
        samples.reduce((sum, { length }) => sum + length, 0) / narrator.sampleRate;
    }
    report({ ...progress, articleId });
  }
  return progress;
}
