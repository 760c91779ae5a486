import { useCallback } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { fieldRequested } from '../../store/search/searchSlice';
import { useOpenTab } from './routes';

/** Goes to Search: with the cursor in its field, or with the results of a query. */
export function useOpenSearch(): (query?: string) => void {
  const openTab = useOpenTab();
  const dispatch = useAppDispatch();
  return useCallback(
    (q) => {
      openTab(q ? { screen: 'Search', params: { q } } : { screen: 'Search' });
      if (!q) dispatch(fieldRequested());
    },
    [dispatch, openTab],
  );
}
