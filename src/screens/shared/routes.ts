import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { isSecondClick } from '../../component/controls/secondClick';
import { useAppDispatch } from '../../store/hooks';
import type { Place } from '../../store/library/readingPosition';
import type { ListedRecord } from '../../store/notes/notesApi';
import { prepareReading } from '../../store/reader/prepareReading';

/** A screen's parameters, as `navigation/params.ts` declares them. None is trusted to exist. */
export type Params<Screen extends keyof ReactNavigation.ScreenParams> =
  ReactNavigation.ScreenParams[Screen];

export interface ScreenProps<Screen extends keyof ReactNavigation.ScreenParams> {
  route: { key: string; params?: Params<Screen> } & (undefined extends Params<Screen>
    ? unknown
    : { params: Params<Screen> });
}

export type ReaderParams = Params<'Reader'>;

export function placeParams({ articleId: id, lang, offset }: Place): ReaderParams {
  return offset ? { id, lang, start: offset } : { id };
}

export function recordParams({ articleId, lang, whereabouts }: ListedRecord): ReaderParams {
  const span = whereabouts.corrected?.address ?? whereabouts.span;
  return span ? { id: articleId, lang, ...span } : { id: articleId };
}

type Push = <Screen extends keyof ReactNavigation.RootParamList>(
  screen: Screen,
  params: Params<Screen>,
) => void;

/** Opens a screen over this one, so that Back returns here. A double press opens one screen. */
export function usePush(): Push {
  const navigation = useNavigation();
  return useCallback(
    (screen, params) => {
      if (!navigation.isFocused() || isSecondClick()) return;
      navigation.dispatch(StackActions.push(screen, params));
    },
    [navigation],
  );
}

/** For a press that is about to open the Reader at an id. */
export function usePrepareReading(): (id: string) => void {
  const dispatch = useAppDispatch();
  return useCallback((id) => dispatch(prepareReading(id)), [dispatch]);
}

/** Long enough for a list to have come to rest, and shorter than it takes to choose from it. */
export const LIKELY_AFTER_MS = 200;

/** For a link that is likely to be followed, once it has stayed on screen a moment. */
export function useLikelyReading(id: string | undefined): void {
  const prepare = usePrepareReading();
  useEffect(() => {
    const timer = setTimeout(() => id && prepare(id), LIKELY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [id, prepare]);
}

export function useOpenReader(): (params: ReaderParams) => void {
  const push = usePush();
  const prepare = usePrepareReading();
  return useCallback(
    (params) => {
      prepare(params.id);
      push('Reader', params);
    },
    [prepare, push],
  );
}

/** Goes to a tab. From any other screen the tabs open over it, so that Back returns there. */
export function useOpenTab(): (tab: Params<'Tabs'>) => void {
  const navigation = useNavigation();
  const push = usePush();
  return useCallback(
    (tab) => {
      const stack = (navigation.getParent() ?? navigation).getState();
      if (stack?.routes.at(-1)?.name === 'Tabs') navigation.navigate('Tabs', tab);
      else push('Tabs', tab);
    },
    [navigation, push],
  );
}
