import { useMemo } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { isSuccession } from '../../../store/links/links';
import { linksApi } from '../../../store/links/linksApi';
import { panelChosen, type RelatedView } from '../../../store/reader/readerSlice';
import { useReader } from '../visit';

interface PanelActions {
  show: (panel: RelatedView | 'about') => void;
  close: () => void;
  /** Starts to read a list that is about to be shown. */
  prepare: (view: RelatedView) => void;
}

export function usePanel(): PanelActions {
  const { key, keeper } = useReader();
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      show(panel) {
        // A panel beside the text makes it longer, which must not push its own article away.
        if (panel !== 'about') keeper.hold(panel.articleId);
        dispatch(panelChosen({ key, panel }));
      },
      close: () => dispatch(panelChosen({ key, panel: undefined })),
      prepare({ articleId, tab: group }) {
        if (group === 'notes') return;
        const { prefetch } = linksApi.util;
        if (isSuccession(group)) void dispatch(prefetch('successions', articleId));
        else void dispatch(prefetch('linkPage', { articleId, group, page: 0 }));
      },
    }),
    [dispatch, keeper, key],
  );
}
