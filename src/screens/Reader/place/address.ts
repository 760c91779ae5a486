import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { Place } from '../../../store/library/readingPosition';
import { placeParams, type ReaderParams } from '../../shared/routes';

interface Address {
  showPlace: (place: Place) => void;
  /** The Reader opens the article's document, if that is another one. */
  showHit: (articleId: string, isLast: boolean) => void;
  dropSearch: () => void;
}

/** The only writer of the Reader's address, which follows the reading so that a reload keeps it. */
export function useAddress(): Address {
  const navigation = useNavigation<NativeStackNavigationProp<{ Reader: ReaderParams }, 'Reader'>>();
  const { key } = useRoute();
  return useMemo(() => {
    const write = (next: (now: ReaderParams) => ReaderParams): void => {
      const route = navigation.getState().routes.find((each) => each.key === key);
      // A scroll can come to rest after its screen has been closed.
      if (route) navigation.replaceParams(next(route.params));
    };
    const searchOf = ({ q, type }: ReaderParams): object => (q ? { q, type } : {});
    return {
      showPlace: (place) => write((now) => ({ ...placeParams(place), ...searchOf(now) })),
      showHit: (id, isLast) =>
        write((now) => ({ id, ...searchOf(now), hit: isLast ? 'last' : undefined })),
      dropSearch: () => write((now) => ({ ...now, q: undefined, type: undefined, hit: undefined })),
    };
  }, [key, navigation]);
}
