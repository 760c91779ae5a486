/** A transfer that delivers nothing for this long has been cut off without an error. */
const STALL_MS = 15_000;

export interface FileRequest {
  url: string;
  /** The most bytes that the whole file may have. */
  limit: number;
  /** The first and last byte wanted. A server may send the whole file all the same. */
  range?: [number, number];
  /** Lets a browser use its cache. Nothing is cached otherwise, so no validator is ever sent. */
  isCacheable?: boolean;
  signal?: AbortSignal;
  /** How far into the file the transfer has come. */
  onProgress?: (bytes: number) => void;
}

export interface Received {
  /** Where in the file `bytes` begin. */
  offset: number;
  bytes: Uint8Array<ArrayBuffer>;
}

/** `unreachable`: no answer, a cut, or an error status. `wrongSize`: not the file that was meant. */
export class TransferError extends Error {
  constructor(
    readonly problem: 'unreachable' | 'wrongSize',
    detail: string,
    readonly status?: number,
  ) {
    super(detail);
  }
}

export const outgrown = ({ url, limit }: FileRequest): TransferError =>
  new TransferError('wrongSize', `${url} is larger than ${limit} bytes`);

/** Checks an answer's status and range, and returns where in the file its body begins. */
export function offsetOf(request: FileRequest, status: number, contentRange: unknown): number {
  const failure = `${request.url}: HTTP ${status}`;
  if (status === 200) return 0;
  if (status === 416) throw new TransferError('wrongSize', failure, status);
  const [, first, total] = /^bytes (\d+)-\d+\/(\d+|\*)$/.exec(String(contentRange)) ?? [];
  if (status !== 206 || Number(first) !== request.range?.[0]) {
    throw new TransferError('unreachable', failure, status);
  }
  if (Number(total) > request.limit) throw outgrown(request);
  return Number(first);
}

export const asTransferError = (url: string, error: unknown): TransferError =>
  error instanceof TransferError ? error : new TransferError('unreachable', `${url}: ${error}`);

/** A signal that follows the request's, and aborts by itself unless `feed` is called in time. */
export function watchdog({ signal }: FileRequest): {
  signal: AbortSignal;
  feed: () => void;
  stop: () => void;
} {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = (): void => {
    clearTimeout(timer);
    signal?.removeEventListener('abort', stop);
    controller.abort();
  };
  const feed = (): void => {
    clearTimeout(timer);
    if (!controller.signal.aborted) timer = setTimeout(stop, STALL_MS);
  };
  signal?.addEventListener('abort', stop);
  if (signal?.aborted) stop();
  feed();
  return { signal: controller.signal, feed, stop };
}
