import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import type { LawDocument } from '../../../store/library/documents';
import { divisionPath, type DocumentText } from '../../../store/library/documentText';
import { changePreferences } from '../../../store/settings/preferences';
import type { Aim } from './aim';
import { placeParams, type ReaderParams } from '../../shared/routes';
import { PlaceKeeper } from './placeKeeper';
import { rowsOf } from '../rows/rows';
import { useReaderHeader } from '../bars/useReaderHeader';

export type ReaderNavigation = NativeStackNavigationProp<{ Reader: ReaderParams }, 'Reader'>;

/** Follows the place being read into the header, the saved position and the address. */
export function usePlace(source: LawDocument, text: DocumentText, aim: Aim): PlaceKeeper {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<ReaderNavigation>();
  const rows = rowsOf(text);
  const top = useRef(rows.find((row) => row.key === aim.rowKey));
  const divisionOf = (): string | null =>
    top.current?.kind === 'front' ? null : (top.current?.article.divisionId ?? null);
  const [divisionId, setDivisionId] = useState(divisionOf);

  const [keeper] = useState(
    () =>
      new PlaceKeeper(rows, aim, {
        onRow(row) {
          top.current = row;
          setDivisionId(divisionOf());
        },
        onRest(place, hasScrolled) {
          void dispatch(changePreferences({ position: place }));
          // So that reloading the page comes back here, and not to where it was opened.
          if (hasScrolled) navigation.setParams(placeParams(place));
        },
      }),
  );
  useEffect(() => keeper.stop, [keeper]);

  const path = useMemo(() => divisionPath(text, divisionId), [divisionId, text]);
  useReaderHeader(
    source,
    path,
    useCallback(() => top.current?.article.id ?? source.id, [source]),
  );
  return keeper;
}
