import * as v from 'valibot';
import { ENTRY_FORMAT } from '../../engine/entry';
import type { Held } from '../../engine/ledger';
import { parseJson } from '../http';
import type { Changes, Found, Pushed, Remote } from '../remote';
import { CloudKitError, FAILURE, type Call } from './cloudKit';

const zoneID = { zoneName: 'CivilCode' };
/** The limit of Web Services, for operations in a request and for records in a reply. */
const MOST_RECORDS = 200;

const field = v.optional(v.object({ value: v.unknown() }));
const STORED = v.object({
  recordName: v.string(),
  recordChangeTag: v.optional(v.string(), ''),
  deleted: v.optional(v.boolean()),
  fields: v.optional(v.object({ format: field, entry: field })),
});
const RECORDS = v.object({
  records: v.array(v.union([v.object({ ...FAILURE.entries, recordName: v.string() }), STORED])),
});
const PAGE = v.object({
  records: v.array(STORED),
  syncToken: v.string(),
  moreComing: v.optional(v.boolean()),
});

/** The first is what Apple's native API calls it; its reference for the web does not say. */
const STALE_TOKEN = ['CHANGE_TOKEN_EXPIRED', 'BAD_REQUEST'];

interface Cursor {
  syncToken?: string;
  /** The records that this release could not read. */
  unreadable: string[];
}

function foundIn({ recordName, recordChangeTag, fields }: v.InferOutput<typeof STORED>): Found {
  const data =
    fields?.format?.value === ENTRY_FORMAT ? parseJson(String(fields.entry?.value)) : undefined;
  return {
    data: v.is(v.object({ key: v.literal(recordName) }), data) ? data : undefined,
    storedAt: recordChangeTag,
  };
}

function operationFor({ entry, storedAt }: Held): object {
  return {
    // Never the force forms, which would skip the check of the change tag.
    operationType: storedAt ? 'update' : 'create',
    record: {
      recordName: entry.key,
      recordType: 'Entry',
      recordChangeTag: storedAt ?? undefined,
      fields: {
        format: { value: ENTRY_FORMAT },
        updatedAt: { value: entry.time, type: 'TIMESTAMP' },
        deleted: { value: Number(entry.record === null) },
        entry: { value: JSON.stringify(entry) },
      },
    },
  };
}

/** One record for each entry, in a zone of the user's private database. */
export class ICloudRemote implements Remote {
  readonly keepsHistory = false;
  readonly entriesPerPush = MOST_RECORDS;
  private cursor: Cursor = { unreadable: [] };

  constructor(private readonly call: Call) {}

  async account(): Promise<string> {
    const user = await this.call('users/current', null, v.object({ userRecordName: v.string() }));
    return `iCloud · ${user.userRecordName}`;
  }

  async *pull(saved: string | null): AsyncGenerator<Changes> {
    if (saved) this.cursor = JSON.parse(saved) as Cursor;
    let hasRestarted = false;
    for (let isDone = false; !isDone;) {
      const { syncToken } = this.cursor;
      const page = await this.inZone(
        'changes/zone',
        { zones: [{ zoneID, syncToken, resultsLimit: MOST_RECORDS }] },
        PAGE,
      ).catch(async (error: unknown) => {
        const code = error instanceof CloudKitError ? error.failure.serverErrorCode : '';
        if (
          hasRestarted ||
          !(code === 'ZONE_NOT_FOUND' || (syncToken && STALE_TOKEN.includes(code)))
        )
          throw error;
        return code;
      });
      if (typeof page === 'string') {
        // The zone is new or was emptied. That is noted before it is made, in case we are stopped.
        hasRestarted = true;
        yield { found: [], loss: { all: true }, cursor: () => this.moveTo({ unreadable: [] }) };
        const operations = [{ operationType: 'create', zone: { zoneID } }];
        if (page === 'ZONE_NOT_FOUND')
          await this.inZone('zones/modify', { operations }, v.object({}));
        continue;
      }
      isDone = !page.moreComing;
      // An idle device writes nothing: the old token still leads to all that comes later.
      if (page.records.length || !isDone || !syncToken) yield this.changesIn(page);
    }
  }

  async push(batch: Held[]): Promise<Pushed> {
    const operations = batch.map(operationFor);
    const { records } = await this.call(
      'records/modify',
      { zoneID, atomic: false, operations, desiredKeys: [] },
      RECORDS,
    );
    const results = new Map(records.map((record) => [record.recordName, record]));
    const pushed: Pushed = { sent: [], found: [], missing: [] };
    const conflicts: string[] = [];
    for (const held of batch) {
      const { key } = held.entry;
      const result = results.get(key);
      if (!result) continue;
      if (!('serverErrorCode' in result))
        pushed.sent.push({ ...held, storedAt: result.recordChangeTag });
      else if (['CONFLICT', 'EXISTS'].includes(result.serverErrorCode)) conflicts.push(key);
      else if (result.serverErrorCode === 'NOT_FOUND') pushed.missing.push(key);
      // Those that were stored come back with the next fetch, and leave the outbox then.
      else throw new CloudKitError(result);
    }
    if (conflicts.length) {
      const names = conflicts.map((recordName) => ({ recordName }));
      const current = await this.call('records/lookup', { zoneID, records: names }, RECORDS);
      for (const record of current.records) {
        if (!('serverErrorCode' in record)) pushed.found.push(foundIn(record));
      }
    }
    return pushed;
  }

  unreadable(): number {
    return this.cursor.unreadable.length;
  }

  private changesIn({ records, syncToken }: v.InferOutput<typeof PAGE>): Changes {
    const live = records.filter(({ deleted }) => !deleted);
    const found = live.map(foundIn);
    const names = records.map(({ recordName }) => recordName);
    return {
      found,
      // We remove no record, so one that has gone was removed from outside.
      loss: { keys: records.filter(({ deleted }) => deleted).map(({ recordName }) => recordName) },
      cursor: (unreadable) =>
        this.moveTo({
          syncToken,
          unreadable: [
            ...this.cursor.unreadable.filter((name) => !names.includes(name)),
            ...unreadable.flatMap((index) => live[index]?.recordName ?? []),
          ],
        }),
    };
  }

  private moveTo(cursor: Cursor): string {
    this.cursor = cursor;
    return JSON.stringify(cursor);
  }

  /** A call whose reply has one result for the zone, which may be a failure. */
  private async inZone<Result extends object>(
    operation: string,
    body: object,
    shape: v.GenericSchema<unknown, Result>,
  ): Promise<Result> {
    const {
      zones: [result],
    } = await this.call(operation, body, v.object({ zones: v.tuple([v.union([FAILURE, shape])]) }));
    if (v.is(FAILURE, result)) throw new CloudKitError(result);
    return result;
  }
}
