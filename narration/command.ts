import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { fromCaller, PACK_FILE, REPOSITORY_ROOT } from '../content/paths';
import { nodeHost } from '../src/store/db/host.node';
import { AUDIO_FOLDER } from '../src/store/player/clips/names';
import { narrate } from './job';
import { kokoro } from './kokoro';
import { select } from './selection';

const USAGE = `Usage: npm run narrate -- [range…] [options]
  range        all (the default), a document such as cc-2020, cc-2020:1062 or cc-2020:1040-1118
  --lang       zh or en; both by default
  --out        the content server's folder, in which audio/ is written; dist/web by default
  --model      a name on huggingface.co, or a folder that holds Kokoro-82M v1.0 as ONNX
  --threads    every core by default`;

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean' },
      lang: { type: 'string' },
      out: { type: 'string', default: path.join(REPOSITORY_ROOT, 'dist', 'web') },
      model: { type: 'string', default: 'onnx-community/Kokoro-82M-v1.0-ONNX' },
      threads: { type: 'string', default: String(availableParallelism()) },
    },
  });
  if (values.help) return console.log(USAGE);
  const languages = (['zh', 'en'] as const).filter((lang) => (values.lang ?? lang) === lang);
  if (!languages.length || !/^[1-9]\d*$/.test(values.threads)) throw new Error(USAGE);

  const pack = await nodeHost(PACK_FILE).openPack();
  const wanted = await select(pack, positionals.length ? positionals : ['all'], languages);
  const folder = path.join(fromCaller(values.out), AUDIO_FOLDER);
  const model = existsSync(fromCaller(values.model)) ? fromCaller(values.model) : values.model;

  const began = Date.now();
  const elapsed = (): number => (Date.now() - began) / 1000;
  let shown = 0;
  const narrator = kokoro(model, Number(values.threads));
  const { made, kept, seconds } = await narrate(wanted, folder, narrator, (progress) => {
    if (progress.made === shown) return;
    shown = progress.made;
    const done = progress.made + progress.kept;
    const minutes = Math.ceil(((wanted.length - done) * elapsed()) / shown / 60);
    console.log(
      `${done}/${wanted.length} ${progress.articleId}, at most about ${minutes} min left`,
    );
  });
  console.log(`Made ${made} clips and kept ${kept}, in ${folder}`);
  if (made) {
    const factor = (elapsed() / seconds).toFixed(2);
    console.log(`${Math.round(seconds)} s of speech, at a real-time factor of ${factor}`);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
