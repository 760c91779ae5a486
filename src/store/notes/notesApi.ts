import { api, type Services } from '../api';
import { tellOtherTabs } from '../db/otherTabs';
import { askToKeepStorage } from '../db/user/persistence';
import type { Sql } from '../db/sql';
import type { QuotedDocument } from '../law/quotation';
import { readArticles, type Article } from '../library/articles';
import { selectDocumentsById } from '../library/librarySlice';
import type { RootState } from '../store';
import type { AutosaveStart } from './autosave';
import { readDigest, type DigestItem } from './digest';
import { listDrafts, type Draft, type Edit } from './drafts';
import { readEditorStart, type EditorAddress } from './opening';
import { locateRecord, type RecordKind, type UserRecord, type Whereabouts } from './record';
import {
  listArticleRecords,
  listRecords,
  listTags,
  type RecordFilter,
  type TagCount,
} from './lists';
import { addFavourite, readStored, saveEdit, setDeleted, type StoredRecord } from './records';

const PAGE_SIZE = 40;

export type ListedRecord = UserRecord & {
  whereabouts: Whereabouts;
  notice: Article['notice'] | undefined;
};

async function locateAll(pack: Sql, records: UserRecord[]): Promise<ListedRecord[]> {
  if (!records.length) return [];
  const articles = await readArticles(
    pack,
    records.map((record) => record.articleId),
  );
  return records.map((record) => ({
    ...record,
    whereabouts: locateRecord(record, articles[record.articleId]),
    notice: articles[record.articleId]?.notice,
  }));
}

function write<Result>(work: (sql: Sql) => Promise<Result>) {
  return async ({ userData }: Services): Promise<Result> => {
    const result = await userData.transaction(work);
    askToKeepStorage();
    tellOtherTabs();
    return result;
  };
}

export const notesApi = api.injectEndpoints({
  endpoints: (build) => ({
    records: build.infiniteQuery<ListedRecord[], RecordFilter, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (last, _, offset) =>
          last.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
      },
      query:
        ({ queryArg, pageParam }) =>
        async ({ pack, userData }: Services) =>
          locateAll(
            pack,
            await listRecords(userData, queryArg, { limit: PAGE_SIZE, offset: pageParam }),
          ),
      providesTags: ['Records'],
    }),
    tags: build.query<TagCount[], { kind: RecordKind; query: string }>({
      query:
        ({ kind, query }) =>
        ({ userData }: Services) =>
          listTags(userData, kind, query),
      providesTags: ['Records'],
    }),
    articleRecords: build.query<ListedRecord[], string[]>({
      query:
        (articleIds) =>
        async ({ pack, userData }: Services) =>
          locateAll(pack, await listArticleRecords(userData, articleIds)),
      providesTags: ['Records'],
    }),
    editorStart: build.query<
      AutosaveStart | null,
      { address: EditorAddress; source: QuotedDocument | undefined }
    >({
      query:
        ({ address, source }) =>
        (services: Services) =>
          readEditorStart(services, address, source),
      // An editor must never start from a stale copy.
      keepUnusedDataFor: 0,
    }),
    record: build.query<StoredRecord | null, string>({
      query:
        (id) =>
        ({ userData }: Services) =>
          readStored(userData, id),
      providesTags: ['Records', 'Edited'],
      keepUnusedDataFor: 0,
    }),
    digest: build.query<DigestItem[], string | null>({
      queryFn: (tag, { getState }, _, run) => {
        const documents = selectDocumentsById(getState() as RootState);
        // Frozen at the top, so that Immer does not walk every item to freeze it.
        const read = async (services: Services): Promise<unknown> =>
          Object.freeze(await readDigest(services, documents, tag));
        return run(read) as Promise<{ data: DigestItem[] }>;
      },
      providesTags: ['Records'],
      keepUnusedDataFor: 0,
    }),
    drafts: build.query<Draft[], undefined>({
      query: () => listDrafts,
      providesTags: ['Drafts'],
    }),
    saveEdit: build.mutation<UserRecord, Edit>({
      query: ({ record, knownVersions }) => write((sql) => saveEdit(sql, record, knownVersions)),
      // The lists lie under the editor, and are read again when it closes.
      invalidatesTags: ['Edited'],
    }),
    addFavourite: build.mutation<null, UserRecord>({
      query: (favourite) => write((sql) => addFavourite(sql, favourite)),
      invalidatesTags: ['Records'],
    }),
    setDeleted: build.mutation<null, { id: string; deleted: boolean }>({
      query: ({ id, deleted }) => write((sql) => setDeleted(sql, id, deleted)),
      invalidatesTags: ['Records'],
    }),
  }),
});

export const {
  useRecordsInfiniteQuery,
  useTagsQuery,
  useArticleRecordsQuery,
  useEditorStartQuery,
  useRecordQuery,
  useDigestQuery,
  useDraftsQuery,
} = notesApi;
