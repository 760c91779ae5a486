import type { Database, Sql } from '../../db/sql';
import { absorb, type Arrival } from './absorb';
import { readDevice } from './device';
import { readEntry } from './entry';
import {
  countAt,
  eachUnsent,
  ENTRIES_AT_ONCE,
  markSent,
  resendFrom,
  resendLost,
  type Held,
} from './ledger';
import { SyncError, type Found, type Remote } from '../remotes/remote';

/** A conflict is merged and sent again, but a busy remote must not keep one cycle going. */
const MOST_PASSES = 4;
const CHARACTERS_PER_PUSH = 600_000;

/** Fetches, merges and sends, once. It may be stopped between any two steps, and run again. */
class Cycle {
  constructor(
    private readonly database: Database,
    private readonly remote: Remote,
    private readonly onChange: () => void,
  ) {}

  async run(): Promise<void> {
    const { database, remote } = this;
    const device = await readDevice(database);
    if ((await remote.account()) !== device.account) throw new SyncError('otherAccount');

    for await (const { found, loss, cursor } of remote.pull(device.cursor)) {
      await this.take(found, async (sql, unreadable) => {
        if (loss) await resendLost(sql, loss);
        await setCursor(sql, cursor(unreadable));
      });
    }
    await this.send();

    const cursor = await remote.tidy?.({
      mustSweep: Boolean(device.mustSweep),
      countAt: (places, most) => countAt(database, places, most),
      moveFrom: async (places) => {
        await database.transaction((sql) => resendFrom(sql, places));
        await this.send();
      },
    });
    if (cursor === undefined && !device.mustSweep) return;
    await database.transaction(async (sql) => {
      if (cursor !== undefined) await setCursor(sql, cursor);
      if (device.mustSweep) await sql.all('UPDATE device SET must_sweep = 0');
    });
  }

  /** Merges in short transactions. `finish` commits with the last, so a cursor is never ahead. */
  private async take(
    found: Found[],
    finish: (sql: Sql, unreadable: number[]) => Promise<void>,
  ): Promise<void> {
    const unreadable: number[] = [];
    for (let start = 0; start === 0 || start < found.length; start += ENTRIES_AT_ONCE) {
      const chunk = found.slice(start, start + ENTRIES_AT_ONCE);
      const arrivals = chunk.flatMap(({ data, storedAt }, index): Arrival[] => {
        const entry = readEntry(data);
        if (!entry) unreadable.push(start + index);
        return entry ? [{ entry, storedAt }] : [];
      });
      const absorbed = await this.database.transaction(async (sql) => {
        const effects = await absorb(sql, arrivals, this.remote.keepsHistory);
        if (start + ENTRIES_AT_ONCE >= found.length) await finish(sql, unreadable);
        return effects;
      });
      if (absorbed.some(({ effect }) => effect !== 'skipped' && effect !== 'buried'))
        this.onChange();
    }
  }

  private async send(): Promise<void> {
    for (let pass = 0, isSettled = false; pass < MOST_PASSES && !isSettled; pass++) {
      isSettled = true;
      for await (const batch of this.batches()) {
        const { sent, found, missing, cursor } = await this.remote.push(batch);
        await this.take(found, async (sql) => {
          await markSent(sql, sent);
          await resendLost(sql, { keys: missing });
          if (cursor !== undefined) await setCursor(sql, cursor);
        });
        if (missing.length || found.some(({ data }) => readEntry(data))) isSettled = false;
      }
    }
  }

  private async *batches(): AsyncGenerator<Held[]> {
    let batch: Held[] = [];
    let characters = 0;
    for await (const held of eachUnsent(this.database)) {
      const { body = '', quote = '' } = held.entry.record ?? {};
      characters += body.length + quote.length;
      if (batch.push(held) < this.remote.entriesPerPush && characters < CHARACTERS_PER_PUSH)
        continue;
      yield batch;
      [batch, characters] = [[], 0];
    }
    if (batch.length) yield batch;
  }
}

async function setCursor(sql: Sql, cursor: string): Promise<void> {
  await sql.all('UPDATE device SET cursor = ?', [cursor]);
}

/** `onChange` is called after each transaction that changed what the user sees. */
export function syncOnce(
  database: Database,
  remote: Remote,
  onChange: () => void = () => undefined,
): Promise<void> {
  return new Cycle(database, remote, onChange).run();
}
