import * as v from 'valibot';
import { parseJson, retryAfterOf, type Send } from '../http';
import { SyncError, type SyncProblem } from '../remote';

export interface CloudKitSettings {
  /** Apple's address, up to `/database`. */
  url: string;
  container: string;
  environment: string;
  apiToken: string;
}

/** The user's web token. Each reply replaces it, so the new one must be kept at once. */
export interface Session {
  token(): Promise<string | null>;
  keep(token: string | null): Promise<void>;
}

/** A failure, of a whole request or of one record or zone inside a 200. */
export const FAILURE = v.object({
  serverErrorCode: v.string(),
  retryAfter: v.optional(v.number()),
  redirectURL: v.optional(v.string()),
});
export type Failure = v.InferOutput<typeof FAILURE>;

const PROBLEMS: Record<string, SyncProblem | undefined> = {
  AUTHENTICATION_FAILED: 'signedOut',
  AUTHENTICATION_REQUIRED: 'signedOut',
  QUOTA_EXCEEDED: 'full',
  THROTTLED: 'throttled',
  TRY_AGAIN_LATER: 'throttled',
  INTERNAL_ERROR: 'unreachable',
};

export class CloudKitError extends SyncError {
  constructor(
    readonly failure: Failure,
    retryAfterMs = 0,
  ) {
    const wait = Math.max(retryAfterMs, (failure.retryAfter ?? 0) * 1000);
    super(PROBLEMS[failure.serverErrorCode] ?? 'rejected', wait);
  }
}

/** Makes one call on the user's private database, and checks the reply's shape. */
export type Call = <Reply>(
  operation: string,
  body: object | null,
  shape: v.GenericSchema<unknown, Reply>,
) => Promise<Reply>;

/** The transport: CloudKit Web Services. A token is for one use, so calls must not overlap. */
export function webServices(settings: CloudKitSettings, session: Session, send: Send): Call {
  const { url, container, environment, apiToken } = settings;
  return async (operation, body, shape) => {
    const token = await session.token();
    const query = `ckAPIToken=${encodeURIComponent(apiToken)}${token ? `&ckWebAuthToken=${encodeURIComponent(token)}` : ''}`;
    const reply = await send(
      `${url}/database/1/${container}/${environment}/private/${operation}?${query}`,
      // As plain text, a browser sends it without a preflight.
      body
        ? { method: 'POST', headers: { 'Content-Type': 'text/plain' }, body: JSON.stringify(body) }
        : { method: 'GET' },
    );
    const next = reply.headers.get('x-apple-cloudkit-web-auth-token');
    if (next) await session.keep(next);

    const json = parseJson(reply.text);
    if (v.is(FAILURE, json)) {
      if (token && json.serverErrorCode === 'AUTHENTICATION_REQUIRED') await session.keep(null);
      throw new CloudKitError(json, retryAfterOf(reply));
    }
    const parsed = v.safeParse(shape, json);
    if (reply.status === 200 && parsed.success) return parsed.output;
    throw new SyncError(
      [429, 503].includes(reply.status) ? 'throttled' : 'unreachable',
      retryAfterOf(reply),
    );
  };
}
