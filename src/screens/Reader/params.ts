import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Language, Pinpoint } from '../../store/law/types';
import type { Place } from '../../store/library/readingPosition';
import type { ListedRecord } from '../../store/notes/notesApi';
import type { SearchFilter } from '../../store/search/types';

/** What the Reader opens at. All of it may come from a URL, so none of it is trusted to exist. */
export interface ReaderParams extends Pinpoint {
  /** An article, a division or a document. */
  id: string;
  /** A place in the article's text to resume at or, with `end`, a passage to mark. */
  lang?: Language;
  start?: number;
  end?: number;
  /** A search whose hits to highlight, and which of the article's hits to start on. */
  q?: string;
  type?: SearchFilter;
  hit?: 'last';
}

/** Params that drop everything but the place, for `setParams`, which merges. */
export function placeParams({ articleId, lang, offset }: Place): ReaderParams {
  return {
    id: articleId,
    lang: offset ? lang : undefined,
    start: offset || undefined,
    end: undefined,
    paragraph: undefined,
    item: undefined,
    q: undefined,
    type: undefined,
    hit: undefined,
  };
}

export function recordParams({ articleId, lang, whereabouts }: ListedRecord): ReaderParams {
  return whereabouts.span ? { id: articleId, lang, ...whereabouts.span } : { id: articleId };
}

/** Always pushes, so that Back returns to the text that was left. */
export function useOpenReader(): (params: ReaderParams) => void {
  const navigation = useNavigation();
  return useCallback(
    (params) => navigation.dispatch(StackActions.push('Reader', params)),
    [navigation],
  );
}
