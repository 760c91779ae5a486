import type { FileRequest } from './protocol';
import { request } from './request';

/** A file of the content server, in pieces. Throws a `TransferError`, which has any HTTP status. */
export async function fetchWhole(
  wanted: Omit<FileRequest, 'range'>,
): Promise<Uint8Array<ArrayBuffer>[]> {
  const pieces: Uint8Array<ArrayBuffer>[] = [];
  await request(wanted, ({ bytes }) => void pieces.push(bytes));
  return pieces;
}
