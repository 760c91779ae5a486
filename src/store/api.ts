import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Database, Sql } from './db/sql';
import { storageProblemOf, type StorageProblem } from './db/user/userData';
import type { SearchEngine } from './search/engine';

export interface Services {
  pack: Sql;
  userData: Database;
  search: SearchEngine;
}

export interface QueryFailure {
  problem: StorageProblem;
  message: string;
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
  tagTypes: ['Records', 'RecentQueries', 'Drafts'],
  endpoints: () => ({}),
});

/** Why an endpoint that uses the user's database failed. */
export function problemOf(error: unknown): StorageProblem {
  return (error as Partial<QueryFailure>).problem ?? 'unavailable';
}
