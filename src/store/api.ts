import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Database, Host, Sql } from './db/sql';
import { storageProblemOf, type StorageProblem } from './db/user/userData';
import type { OpenPack } from './pack/storedPacks';
import type { SearchEngine } from './search/engine';
import type { AppThunk } from './store';

/** A content update replaces `openPack`, `pack` and `search`, so take them from here at each use. */
export interface Services {
  host: Host;
  /** Absent until the app is ready. */
  openPack?: OpenPack;
  pack: Sql;
  userData: Database;
  search: SearchEngine;
  /** See `whenReady`. */
  ready(): Promise<void>;
}

export interface QueryFailure {
  problem: StorageProblem;
  message: string;
}

interface Refreshable {
  initiate(args: unknown, options: object): AppThunk;
}

type Task = (services: Services) => Promise<unknown>;

const runTask: BaseQueryFn<Task, unknown, QueryFailure> = async (task, { extra }) => {
  try {
    return { data: (await task(extra as Services)) ?? null };
  } catch (error) {
    return { error: { problem: storageProblemOf(error), message: String(error) } };
  }
};

/** Each feature adds its endpoints, whose `query` returns a function of the databases. */
export const api = createApi({
  baseQuery: runTask,
  tagTypes: ['Records', 'Edited', 'RecentQueries', 'Drafts', 'Changes'],
  endpoints: () => ({}),
});

/** Runs every cached query again. Each keeps its old result on screen until it has the new one. */
export function refreshQueries(): AppThunk {
  return async (dispatch, getState) => {
    // A query that is still running would not be started again.
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    const endpoints = api.endpoints as Record<string, Refreshable>;
    const refreshing = Object.values(getState().api.queries).map((query) => {
      const endpoint = endpoints[query?.endpointName ?? ''];
      const again = { subscribe: false, forceRefetch: true };
      return endpoint && dispatch(endpoint.initiate(query?.originalArgs, again));
    });
    await Promise.all(refreshing);
  };
}

/** Why an endpoint that uses the user's database failed. */
export function problemOf(error: unknown): StorageProblem {
  return (error as Partial<QueryFailure>).problem ?? 'unavailable';
}
