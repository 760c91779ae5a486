import { concatBytes } from '@noble/hashes/utils.js';
import {
  asTransferError,
  offsetOf,
  outgrown,
  watchdog,
  type FileRequest,
  type Received,
} from './protocol';

/** A browser hands over an answer as it comes, so one request serves for any file. */
export const MOST_BYTES_A_REQUEST = Infinity;

/** Each piece may cost the caller a write to storage. */
const PIECE_BYTES = 262_144;

/** Fetches a file from the content server, with no cookie. What came before a cut is handed over. */
export async function request(
  wanted: FileRequest,
  onReceived: (received: Received) => Promise<void> | void,
): Promise<void> {
  const { url, limit, range, isCacheable, onProgress } = wanted;
  const { signal, feed, stop } = watchdog(wanted);
  const unreachable = (error: unknown): never => {
    throw asTransferError(url, error);
  };
  try {
    const response = await fetch(url, {
      headers: range ? { Range: `bytes=${range.join('-')}` } : {},
      credentials: 'omit',
      cache: isCacheable ? 'default' : 'no-store',
      signal,
    }).catch(unreachable);
    let offset = offsetOf(wanted, response.status, response.headers.get('Content-Range'));
    let end = offset;
    const chunks: Uint8Array[] = [];
    const handOver = async (): Promise<void> => {
      if (chunks.length) await onReceived({ offset, bytes: concatBytes(...chunks.splice(0)) });
      offset = end;
    };

    const reader = response.body?.getReader();
    for (;;) {
      feed();
      const chunk = await reader?.read().catch(async (error: unknown) => {
        await handOver();
        return unreachable(error);
      });
      if (!chunk?.value) return await handOver();
      end += chunk.value.length;
      if (end > limit) throw outgrown(wanted);
      chunks.push(chunk.value);
      onProgress?.(end);
      if (end - offset >= PIECE_BYTES) await handOver();
    }
  } finally {
    stop();
  }
}
