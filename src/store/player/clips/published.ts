import { concatBytes } from '@noble/hashes/utils.js';
import { strFromU8 } from 'fflate';
import type { Host } from '../../db/sql';
import { fetchWhole } from '../../pack/server/fetchWhole';
import { TransferError } from '../../pack/server/protocol';
import { AUDIO_FOLDER, indexName, MOST_CLIP_BYTES, type ClipIndex } from './names';

const MOST_INDEX_BYTES = 5_000_000;
/** Object stores answer 403 for a file that they do not have. */
const ABSENT = [403, 404];

export const addressOf = ({ settings }: Host, name: string): string =>
  `${settings.contentUrl}/${AUDIO_FOLDER}/${name}`;

export const isAbsent = (error: unknown): boolean =>
  error instanceof TransferError && ABSENT.includes(error.status ?? 0);

const isClip = (clip: unknown): boolean =>
  Array.isArray(clip) && clip[0] > 0 && clip[0] <= MOST_CLIP_BYTES;

/** Empty on a server that has no narration. Rejects if the server cannot be asked. */
export async function fetchIndex(host: Host, documentId: string): Promise<ClipIndex> {
  try {
    const url = addressOf(host, indexName(documentId));
    const text = strFromU8(concatBytes(...(await fetchWhole({ url, limit: MOST_INDEX_BYTES }))));
    const listed = Object.entries(JSON.parse(text) as ClipIndex);
    return Object.fromEntries(listed.filter(([, clip]) => isClip(clip)));
  } catch (error) {
    // Some hosts answer every unknown address with the app's page, which is no JSON.
    if (isAbsent(error) || !(error instanceof TransferError)) return {};
    throw error;
  }
}

export async function fetchClip(
  host: Host,
  name: string,
  size: number,
  signal?: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const url = addressOf(host, name);
  const bytes = concatBytes(...(await fetchWhole({ url, limit: size, signal })));
  if (bytes.length !== size) throw new TransferError('wrongSize', `${url} is cut short`);
  return bytes;
}
