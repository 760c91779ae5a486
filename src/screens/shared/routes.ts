import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Place } from '../../store/library/readingPosition';
import type { ListedRecord } from '../../store/notes/notesApi';

/** A screen's parameters, as `navigation/params.ts` declares them. None is trusted to exist. */
export type Params<Screen extends keyof ReactNavigation.ScreenParams> =
  ReactNavigation.ScreenParams[Screen];

export interface ScreenProps<Screen extends keyof ReactNavigation.ScreenParams> {
  route: { key: string; params?: Params<Screen> } & (undefined extends Params<Screen>
    ? unknown
    : { params: Params<Screen> });
}

export type ReaderParams = Params<'Reader'>;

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
