import { api, type Services } from '../api';
import { readSafekeeping, type Safekeeping } from '../db/user/persistence';
import type { Sql } from '../db/sql';

interface StorageUse {
  packBytes: number;
  /** Null if the user's database cannot be read. */
  userBytes: number | null;
  safekeeping: Safekeeping;
}

async function sizeOf(sql: Sql): Promise<number> {
  const [size] = await sql.all<{ bytes: number }>(
    'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
  );
  return size?.bytes ?? 0;
}

const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    storageUse: build.query<StorageUse, undefined>({
      query:
        () =>
        async ({ pack, userData }: Services): Promise<StorageUse> => ({
          packBytes: await sizeOf(pack),
          userBytes: await sizeOf(userData).catch(() => null),
          safekeeping: await readSafekeeping(),
        }),
      providesTags: ['Records'],
    }),
  }),
});

export const { useStorageUseQuery } = settingsApi;
