import { api, type Services } from '../api';
import { useArticleRecordsQuery, type ListedRecord } from '../notes/notesApi';
import { readChanges, type Changes } from './changes';

const { useChangesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    changes: build.query<Changes | null, undefined>({
      query:
        () =>
        ({ openPack }: Services) =>
          readChanges(openPack?.version ?? 0),
      providesTags: ['Changes'],
    }),
  }),
});

interface LastUpdate {
  /** Null if there has been none, and undefined while it is read. */
  changes: Changes | null | undefined;
  /** The user's records on text that it changed. Undefined until, or unless, they can be read. */
  records: ListedRecord[] | undefined;
}

export function useLastUpdate(): LastUpdate {
  const { data: changes, isError } = useChangesQuery(undefined);
  const { currentData } = useArticleRecordsQuery(changes?.articleIds ?? [], { skip: !changes });
  return { changes: isError ? null : changes, records: currentData };
}
