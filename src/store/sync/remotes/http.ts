import { SyncError } from './remote';

/** Long enough for a megabyte on a poor line. */
const TIMEOUT_MS = 90_000;

export interface Reply {
  status: number;
  headers: Headers;
  text: string;
}

export interface Request {
  method: string;
  headers?: Record<string, string>;
  body?: string;
}

/** Sends one request with no cookie, and follows no redirect. Failing to get a reply throws. */
export type Send = (url: string, request: Request) => Promise<Reply>;

/** A sender that stops, in mid-request too, once `stop` is aborted. */
export function sender(stop?: AbortSignal): Send {
  return async (url, request) => {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, TIMEOUT_MS);
    stop?.addEventListener('abort', abort);
    if (stop?.aborted) abort();
    try {
      const options = {
        credentials: 'omit',
        redirect: 'manual',
        signal: controller.signal,
      } as const;
      const response = await fetch(url, { ...request, ...options });
      // Phones follow a redirect whatever is asked, without the Authorization header.
      const hasMoved = Boolean(response.url) && originOf(response.url) !== originOf(url);
      if (
        hasMoved ||
        response.type === 'opaqueredirect' ||
        Math.floor(response.status / 100) === 3
      ) {
        throw new SyncError('redirected');
      }
      return { status: response.status, headers: response.headers, text: await response.text() };
    } catch (error) {
      throw error instanceof SyncError ? error : new SyncError('unreachable', 0, true);
    } finally {
      clearTimeout(timer);
      stop?.removeEventListener('abort', abort);
    }
  };
}

function originOf(url: string): string | undefined {
  return /^\w+:\/\/[^/?#]*/.exec(url)?.[0].toLowerCase();
}

/** The wait that a reply asks for, given in seconds or as a date. */
export function retryAfterOf({ headers }: Reply): number {
  const asked = headers.get('retry-after') ?? '';
  return Math.max(
    0,
    (/^\d+$/.test(asked) ? Number(asked) * 1000 : Date.parse(asked) - Date.now()) || 0,
  );
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
