import type { Reply, Send } from '../../src/store/sync/remotes/http';

const MOST_RECORDS = 200;

interface StoredRecord {
  recordName: string;
  recordChangeTag?: string;
  fields?: Record<string, { value: unknown }>;
  deleted?: boolean;
}

interface Zone {
  /** A token from before the zone was made again is no good. */
  made: number;
  /** In the order of their last change, which is what a tag counts. */
  records: Map<string, StoredRecord>;
}

interface Body {
  zones: [{ syncToken?: string }];
  operations: { operationType: string; record: StoredRecord }[];
  records: StoredRecord[];
}

const json = (status: number, body: object): Reply => ({
  status,
  text: JSON.stringify(body),
  headers: new Headers(),
});
const failure = (status: number, serverErrorCode: string, more = {}): Reply =>
  json(status, { serverErrorCode, ...more });

/**
 * CloudKit Web Services as its reference describes them, for one private zone. It shows that the
 * client handles these replies, and not that Apple gives them.
 */
export class CloudKitStandIn {
  readonly zones = new Map<string, Zone>();
  /** The account that the sign-in page signs in to. Null is the "no account" state. */
  account: string | null = 'first';
  /** The address of this server, for the sign-in page. */
  url = '';
  pageSize = MOST_RECORDS;
  /** Seconds to give as `retryAfter`, while it throttles. */
  throttle = 0;
  /** A code to give inside a 200, for each record that is saved. */
  recordError: string | null = null;
  private readonly tokens = new Map<string, string>();
  private counter = 0;

  /** Has a plus, a slash and an equals sign, as Apple's do. */
  signIn(account = this.account): string | null {
    const token = `t+${++this.counter}/=`;
    return account && this.tokens.set(token, account) && token;
  }

  /** Removes a record from outside the app. */
  removeRecord(account: string, recordName: string): void {
    this.store(this.zones.get(account), { recordName, deleted: true });
  }

  send: Send = async (address, { body = '{}' }) => {
    const { pathname, searchParams } = new URL(address, 'http://stand-in');
    if (pathname === '/sign-in') {
      const text = `<script>opener.postMessage(${JSON.stringify({ ckSession: this.signIn() })}, '*')</script>`;
      return { status: 200, text, headers: new Headers({ 'content-type': 'text/html' }) };
    }
    if (!searchParams.get('ckAPIToken')) return failure(401, 'AUTHENTICATION_FAILED');
    if (this.throttle) return failure(429, 'THROTTLED', { retryAfter: this.throttle });

    const token = searchParams.get('ckWebAuthToken') ?? '';
    const account = this.tokens.get(token);
    this.tokens.delete(token);
    if (!account || !this.account)
      return failure(421, 'AUTHENTICATION_REQUIRED', { redirectURL: `${this.url}/sign-in` });
    const reply = this.operate(account, pathname.split('/private/')[1], JSON.parse(body) as Body);
    reply.headers.set('x-apple-cloudkit-web-auth-token', this.signIn(account) ?? '');
    return reply;
  };

  private operate(account: string, operation: string | undefined, body: Body): Reply {
    const zone = this.zones.get(account);
    if (operation === 'users/current') return json(200, { userRecordName: `_${account}` });
    if (operation === 'zones/modify') {
      this.zones.set(account, zone ?? { made: ++this.counter, records: new Map() });
      return json(200, { zones: [{ zoneID: {} }] });
    }
    if (operation === 'changes/zone')
      return json(200, { zones: [this.changes(zone, body.zones[0].syncToken)] });
    if (!zone) return failure(404, 'ZONE_NOT_FOUND');
    if ((body.operations ?? body.records).length > MOST_RECORDS) return failure(400, 'BAD_REQUEST');

    const live = (name: string): StoredRecord | undefined =>
      zone.records.get(name)?.deleted ? undefined : zone.records.get(name);
    if (operation === 'records/lookup') {
      return json(200, {
        records: body.records.map(
          ({ recordName }) => live(recordName) ?? { recordName, serverErrorCode: 'NOT_FOUND' },
        ),
      });
    }
    const records = body.operations.map(({ operationType, record }) => {
      const { recordName, recordChangeTag } = record;
      const stored = live(recordName);
      const stale =
        stored?.recordChangeTag !== recordChangeTag && (stored ? 'CONFLICT' : 'NOT_FOUND');
      const serverErrorCode =
        this.recordError ?? (operationType === 'create' ? stored && 'EXISTS' : stale);
      return serverErrorCode
        ? { recordName, serverErrorCode }
        : { recordName, recordChangeTag: this.store(zone, record) };
    });
    return json(200, { records });
  }

  private store(zone: Zone | undefined, record: StoredRecord): string {
    const recordChangeTag = String(++this.counter);
    zone?.records.delete(record.recordName);
    zone?.records.set(record.recordName, { ...record, recordChangeTag });
    return recordChangeTag;
  }

  private changes(zone: Zone | undefined, syncToken?: string): object {
    if (!zone) return { serverErrorCode: 'ZONE_NOT_FOUND' };
    const since = Number(syncToken ?? zone.made);
    if (since < zone.made) return { serverErrorCode: 'CHANGE_TOKEN_EXPIRED' };
    const later = [...zone.records.values()].filter(
      ({ recordChangeTag }) => Number(recordChangeTag) > since,
    );
    const records = later.slice(0, this.pageSize);
    return {
      records,
      syncToken: records.at(-1)?.recordChangeTag ?? String(since),
      moreComing: later.length > records.length,
    };
  }
}
