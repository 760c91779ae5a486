import { useMemo } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { isSuccession } from '../../../store/links/links';
import { linksApi } from '../../../store/links/linksApi';
import { panelChosen, type RelatedView, type Visit } from '../../../store/reader/readerSlice';
import { useReader } from '../visit';

interface PanelActions {
  show: (panel: RelatedView | 'about') => void;
  close: () => void;
  /** Starts to read a list that is about to be shown. */
  prepare: (view: RelatedView) => Promise<void>;
}

export function usePanel(): PanelActions {
  const { key, keeper } = useReader();
  const dispatch = useAppDispatch();
  return useMemo(() => {
    const prepare: PanelActions['prepare'] = async ({ articleId, tab: group }) => {
      const { successions, linkPage } = linksApi.endpoints;
      if (group === 'notes') return;
      const once = { subscribe: false };
      if (isSuccession(group)) await dispatch(successions.initiate(articleId, once));
      else await dispatch(linkPage.initiate({ articleId, group, page: 0 }, once));
    };
    const choose = (panel: Visit['panel']): void => void dispatch(panelChosen({ key, panel }));
    return {
      prepare,
      close: () => choose(undefined),
      show(panel) {
        if (panel === 'about') return choose(panel);
        // The first rows take a few milliseconds to read, and an empty list as long again to draw.
        void prepare(panel).then(() => {
          // A panel beside the text makes it longer, which must not push its own article away.
          keeper.hold(panel.articleId);
          choose(panel);
        });
      },
    };
  }, [dispatch, keeper, key]);
}
