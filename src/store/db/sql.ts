import type { BuildSettings } from '../buildSettings';
import type { PackStorage } from '../pack/storage';
import type { ClipStore } from '../player/clips/clipStore';

export type SqlValue = string | number | null;

/** Runs one statement, with `?` for each parameter, and returns its rows. */
export interface Sql {
  all<Row>(statement: string, params?: readonly SqlValue[]): Promise<Row[]>;
}

export interface Connection extends Sql {
  close(): void;
}

export interface Database extends Sql {
  /** Commits if `work` resolves, and rolls back if it throws. Transactions never overlap. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}

/** What a host provides: `host.ts` on phones, `host.web.ts` in a browser, `host.node.ts` in Node. */
export interface Host {
  settings: BuildSettings;
  packs: PackStorage;
  clips: ClipStore;
  /** Opens the user's own database, creating an empty one only where no file exists. */
  openUserData(): Promise<Database>;
}
