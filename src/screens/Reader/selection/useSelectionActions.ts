import { quotation } from '../../../store/law/quotation';
import type { Passage } from '../../../store/law/types';
import type { Article } from '../../../store/library/articles';
import type { LawDocument } from '../../../store/library/documents';
import type { DocumentText } from '../../../store/library/documentText';
import type { SelectionBarProps } from '../bars/bars';
import type { PlaceKeeper } from '../place/placeKeeper';
import { useSelection, type Selection } from './selection';
import type { ArticleActions } from '../useArticleActions';

interface Needs {
  source: LawDocument;
  text: DocumentText;
  keeper: PlaceKeeper;
  actions: ArticleActions;
  isFocused: boolean;
}

interface SelectionActions {
  bySentence: Selection['bySentence'];
  /** Null while nothing is selected. */
  bar: SelectionBarProps | null;
}

/** What can be done with the selected text. */
export function useSelectionActions({
  source,
  text,
  keeper,
  actions,
  isFocused,
}: Needs): SelectionActions {
  const located = (passages: Passage[]): (Passage & { article: Article })[] =>
    text.articles.flatMap((article) => {
      const passage = passages.find(({ articleId }) => articleId === article.id);
      return passage ? [{ ...passage, article }] : [];
    });
  const quote = (passages: Passage[]): string =>
    located(passages)
      .map((passage) => quotation(source, passage.article, passage.lang, passage))
      .join('\n\n');
  const { passages, bySentence, clear } = useSelection({
    isActive: isFocused,
    page: () => keeper.page,
    quote,
  });
  if (!passages.length) return { bySentence, bar: null };

  const thenClear = (act: () => void) => (): void => {
    act();
    clear();
  };
  // A record is on one article, whereas a copy may run through several.
  const [only] = passages.length === 1 ? located(passages) : [];
  const onOnly = (act: ArticleActions['addNote']): (() => void) | undefined =>
    only && thenClear(() => act(only.article, only.lang, { start: only.start, end: only.end }));
  return {
    bySentence,
    bar: {
      onCopy:
        source.type === 'knowledge' ? undefined : thenClear(() => actions.copy(quote(passages))),
      onFavourite: onOnly(actions.favourite),
      onNote: onOnly(actions.addNote),
      onCancel: clear,
    },
  };
}
