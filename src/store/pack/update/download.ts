import type { Host } from '../../db/sql';
import type { PackFile } from '../manifest';
import { partName } from '../names';
import { MOST_BYTES_A_REQUEST, request } from '../server/request';
import { UpdateError, updateProblemOf } from './UpdateError';

/** Adds what is missing to the file's download, and verifies the whole. */
export async function download(
  { packs, settings }: Host,
  file: PackFile,
  signal: AbortSignal,
  onProgress: (bytes: number) => void,
): Promise<void> {
  const { size } = file;
  const url = settings.contentUrl + file.url;
  const name = partName(file);
  let held = await packs.sizeOf(name);
  onProgress(held);

  while (held < size) {
    const from = held;
    const end = Math.min(size, from + MOST_BYTES_A_REQUEST);
    const range: [number, number] | undefined = end - from < size ? [from, end - 1] : undefined;
    try {
      await request({ url, limit: size, range, signal, onProgress }, async ({ offset, bytes }) => {
        // A server that knows no ranges starts again from the top.
        const unseen = bytes.slice(held - offset);
        if (unseen.length) await packs.append(name, unseen);
        held += unseen.length;
      });
      if (held === from) throw new UpdateError('invalid');
    } catch (error) {
      // A line that is cut but still delivers is worth another request.
      if (signal.aborted || held === from || updateProblemOf(error) !== 'later') throw error;
    }
  }
  if ((await packs.sha256(name)) !== file.sha256) throw new UpdateError('invalid');
}
