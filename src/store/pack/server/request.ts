import axios from 'axios';
import {
  asTransferError,
  offsetOf,
  outgrown,
  watchdog,
  type FileRequest,
  type Received,
} from './protocol';

/** React Native hands over an answer only once it is whole, so a cut costs at most this much. */
export const MOST_BYTES_A_REQUEST = 524_288;

/**
 * Fetches a file from the content server, with no cookie. The file library's own downloads would
 * send iOS's cookies, and cannot be resumed on Android.
 */
export async function request(
  wanted: FileRequest,
  onReceived: (received: Received) => Promise<void> | void,
): Promise<void> {
  const { url, limit, range, onProgress } = wanted;
  const { signal, feed, stop } = watchdog(wanted);
  let hasOutgrown = false;
  const { status, headers, data } = await axios
    .get<ArrayBuffer>(url, {
      responseType: 'arraybuffer',
      headers: { 'Cache-Control': 'no-store', Range: range && `bytes=${range.join('-')}` },
      withCredentials: false,
      validateStatus: null,
      signal,
      onDownloadProgress({ loaded }) {
        feed();
        hasOutgrown = loaded > limit;
        if (hasOutgrown) stop();
        else if (!signal.aborted) onProgress?.(Math.min(limit, (range?.[0] ?? 0) + loaded));
      },
    })
    .catch((error: unknown) => {
      throw hasOutgrown ? outgrown(wanted) : asTransferError(url, error);
    })
    .finally(stop);

  const offset = offsetOf(wanted, status, headers['content-range']);
  if (offset + data.byteLength > limit) throw outgrown(wanted);
  await onReceived({ offset, bytes: new Uint8Array(data) });
}
