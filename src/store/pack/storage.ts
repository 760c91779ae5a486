import type { Connection, Sql } from '../db/sql';

/** Where a host keeps packs and their downloads, by name. */
export interface PackStorage {
  list(): Promise<string[]>;
  /** 0 for a file that does not exist. */
  sizeOf(name: string): Promise<number>;
  append(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  sha256(name: string): Promise<string>;
  remove(name: string): Promise<void>;

  open(name: string): Promise<Connection>;
  /** Opens the pack that ships with the app, first keeping it as `name` if the host needs a copy. */
  openBundled(name: string, onProgress: (fraction: number) => void): Promise<Connection>;
  /** Decompresses a download and, once `check` has passed it, gives it `name` in one step. */
  unpack(
    download: string,
    name: string,
    check: (pack: Sql) => Promise<void>,
    signal: AbortSignal,
  ): Promise<void>;

  /** Runs `task` while no other does, in any tab. */
  exclusively<Result>(task: () => Promise<Result>, signal?: AbortSignal): Promise<Result>;
}
