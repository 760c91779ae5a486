import * as v from 'valibot';
import { ENTRY_FORMAT } from '../../engine/entry';
import type { Held } from '../../engine/ledger';
import { parseJson, type Send } from '../http';
import type { Changes, Housekeeping, Pushed, Remote } from '../remote';
import { Folder, type WebDavLogin } from './folder';

/** When it was written, how many entries it holds, and by which device. */
const FILE_NAME = /^([\da-z]{9})-(\d+)-([\da-f]{16})\.json$/;
const FILE = v.object({ format: v.literal(ENTRY_FORMAT), entries: v.array(v.unknown()) });

/** A device merges its small files when it has this many: some servers list only 750. */
const MOST_SMALL_FILES = 16;
const SMALL_BYTES = 100_000;
/** Far above what a device writes. */
const LARGEST_BYTES = 20_000_000;

/** The files that have been read: each one's size, and how many things in it could not be. */
type Known = Record<string, [size: number, unreadable: number]>;

const partsOf = (name: string): { time: number; total: number; device?: string } => {
  const [, time = '0', total, device] = FILE_NAME.exec(name) ?? [];
  return { time: parseInt(time, 36), total: Number(total), device };
};

/**
 * Each push is a new file, which nobody changes and only its writer deletes. So no request needs
 * a condition, which servers may ignore. The database knows which file holds each entry.
 */
export class WebDavRemote implements Remote {
  readonly keepsHistory = true;
  readonly entriesPerPush = 1_000;
  private readonly folder: Folder;
  private known: Known = {};

  constructor(
    private readonly login: WebDavLogin,
    private readonly device: string,
    send: Send,
  ) {
    this.folder = new Folder(login, send);
  }

  async account(): Promise<string> {
    return `${this.login.user} · ${this.login.url}`;
  }

  /** Shows that the folder can be listed and written, before anything of the user's is sent. */
  async tryOut(): Promise<void> {
    const name = `test-${this.device}.json`;
    await this.folder.list();
    await this.folder.write(name, '{}');
    await this.folder.remove(name);
  }

  async *pull(cursor: string | null): AsyncGenerator<Changes> {
    const known = (this.known = JSON.parse(cursor ?? '{}') as Known);
    const listed = await this.folder.list();
    const gone = Object.keys(known).filter((name) => listed.get(name) !== known[name]?.[0]);
    const fresh = [...listed].filter(
      ([name, size]) => FILE_NAME.test(name) && known[name]?.[0] !== size,
    );
    // A file that has changed its size was cut, or was read while it was being written.
    const changed = gone.filter((name) => listed.has(name));
    if (changed.length) yield this.forget(changed);

    let isCurrent = true;
    for (const [name, size] of fresh.sort(([a], [b]) => (a < b ? -1 : 1))) {
      const text = size > LARGEST_BYTES ? '' : await this.folder.read(name);
      if (text === null) {
        isCurrent = false;
        continue;
      }
      const file = v.safeParse(FILE, parseJson(text));
      const entries = file.success ? file.output.entries : [undefined];
      // A reply that was cut has another size than the file, which is then read again.
      const sizeRead = file.success || size > LARGEST_BYTES ? size : byteLength(text);
      yield {
        found: entries.map((data) => ({ data, storedAt: name })),
        cursor: (unreadable) =>
          JSON.stringify(Object.assign(known, { [name]: [sizeRead, unreadable.length] })),
      };
    }
    // While a writer is moving entries, those of a missing file may be in one that we have not listed.
    const removed = gone.filter((name) => !listed.has(name));
    if (removed.length && isCurrent) yield this.forget(removed);
  }

  async push(batch: Held[]): Promise<Pushed> {
    const time = Math.max(
      Date.now(),
      ...Object.keys(this.known).map((name) => partsOf(name).time + 1),
    );
    const name = `${time.toString(36).padStart(9, '0')}-${batch.length}-${this.device}.json`;
    const body = JSON.stringify({ format: ENTRY_FORMAT, entries: batch.map(({ entry }) => entry) });
    await this.folder.write(name, body);
    this.known[name] = [byteLength(body), 0];
    const sent = batch.map((held) => ({ ...held, storedAt: name }));
    return { sent, found: [], missing: [], cursor: JSON.stringify(this.known) };
  }

  async tidy({ mustSweep, countAt, moveFrom }: Housekeeping): Promise<string | undefined> {
    const own = Object.keys(this.known).filter((name) => partsOf(name).device === this.device);
    let inUse = await countAt(own, mustSweep ? this.entriesPerPush : 1);
    const small = own.filter(
      (name) => inUse.get(name) && (this.known[name]?.[0] ?? 0) < SMALL_BYTES,
    );
    const moving = [
      ...(small.length >= MOST_SMALL_FILES ? small : []),
      // A file with an outdated entry may hold the words of a purged note.
      ...own.filter((name) => mustSweep && (inUse.get(name) ?? 0) < partsOf(name).total),
    ];
    if (moving.length) {
      await moveFrom(moving);
      inUse = await countAt(own, 1);
    }

    const unused = own.filter((name) => !inUse.get(name));
    for (const name of unused) await this.folder.remove(name);
    return unused.length ? this.forget(unused).cursor([]) : undefined;
  }

  unreadable(): number {
    return Object.values(this.known).reduce((sum, [, unreadable]) => sum + unreadable, 0);
  }

  private forget(names: string[]): Changes {
    for (const name of names) Reflect.deleteProperty(this.known, name);
    return { found: [], loss: { places: names }, cursor: () => JSON.stringify(this.known) };
  }
}

function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}
