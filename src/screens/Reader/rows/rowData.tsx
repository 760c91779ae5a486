import { useMemo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../store/hooks';
import { linksApi } from '../../../store/links/linksApi';
import type { LinkCounts } from '../../../store/links/lists';
import { notesApi, type ListedRecord } from '../../../store/notes/notesApi';
import { useReader, useVisit } from '../visit';
import { indexOfRow, rowsOf } from './rows';

// The Reader asks once for what its rows show besides their text, and each row selects its part.

/** Rows this far from the top one have their records read. */
const NEAR_ROWS = 20;

const { articleRecords } = notesApi.endpoints;
const { linkCounts } = linksApi.endpoints;

/** Making a query's selector means serialising its argument, so a batch's is made once. */
const batchSelectors = new WeakMap<string[], ReturnType<typeof articleRecords.select>>();

export function useRecords(articleId: string, batch: string[]): ListedRecord[] {
  const select = batchSelectors.get(batch) ?? articleRecords.select(batch);
  batchSelectors.set(batch, select);
  return useAppSelector(
    (state) => select(state).data?.filter((record) => record.articleId === articleId) ?? [],
    shallowEqual,
  );
}

const NO_LINKS: LinkCounts = {};

/** Undefined until the document's counts have been read. */
export function useLinkCounts(articleId: string): LinkCounts | undefined {
  const { source } = useReader();
  const select = useMemo(() => linkCounts.select(source.id), [source.id]);
  return useAppSelector((state) => {
    const { data } = select(state);
    return data && (data[articleId] ?? NO_LINKS);
  });
}

function Batch({ ids }: { ids: string[] }): null {
  articleRecords.useQuerySubscription(ids);
  return null;
}

export function RowData(): ReactElement[] {
  const { source, text, opening } = useReader();
  linkCounts.useQuerySubscription(source.id);
  const batches = useVisit(({ topKey = opening.aim.rowKey }) => {
    const rows = rowsOf(text);
    const top = indexOfRow(rows, topKey);
    const near = rows.slice(Math.max(0, top - NEAR_ROWS), top + NEAR_ROWS);
    return [...new Set(near.flatMap((row) => (row.kind === 'article' ? [row.batch] : [])))];
  });
  return batches.map((ids) => <Batch key={ids[0]} ids={ids} />);
}
