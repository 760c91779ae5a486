/** Narration for tests and benchmarks: every clip is the same two seconds of a tone, in real AAC. */
import fs from 'node:fs';
import path from 'node:path';
import { select } from '../narration/selection';
import { nodeHost } from '../src/store/db/host.node';
import { clipName, indexName } from '../src/store/player/clips/names';

export const TONE = fs.readFileSync('test/fixtures/tone.m4a');

/** Writes `audio/` in a folder for a range of the Code, and returns each clip with what it says. */
export async function publishTones(
  folder: string,
  range: string,
  packFile = 'dist/pack.sqlite',
): Promise<{ name: string; articleId: string; file: string }[]> {
  const audio = path.join(folder, 'audio');
  const pack = await nodeHost(packFile).openPack();
  const clips = (await select(pack, [`cc-2020:${range}`], ['zh'])).map((utterance) => {
    const name = clipName(utterance);
    return { name, articleId: utterance.articleId, file: path.join(audio, name) };
  });
  fs.mkdirSync(audio, { recursive: true });
  for (const { file } of clips) fs.writeFileSync(file, TONE);
  const index = Object.fromEntries(clips.map(({ name }) => [name, [TONE.length, '']]));
  fs.writeFileSync(path.join(audio, indexName('cc-2020')), JSON.stringify(index));
  return clips;
}
