import { memo, type ReactElement } from 'react';
import { articleOf } from '../rows/rows';
import { useReader, useVisit } from '../visit';
import { AboutPanel } from './AboutPanel';
import { RelatedPanel } from './RelatedPanel';
import { usePanel } from './usePanel';

interface Props {
  placement: 'beside' | 'over';
  isActive: boolean;
}

export type PanelFrame = Props & { onClose: () => void };

export const OpenPanel = memo(function OpenPanel(props: Props): ReactElement {
  const { text } = useReader();
  const panel = useVisit((visit) => visit.panel);
  const frame = { ...props, onClose: usePanel().close };
  const related = panel === 'about' ? undefined : panel;
  const article = related && articleOf(text, related.articleId);
  // An update of the library can remove the article from under its panel.
  if (!article) return <AboutPanel {...frame} />;
  return <RelatedPanel article={article} tab={related.tab} {...frame} />;
});
