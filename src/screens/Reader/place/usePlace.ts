import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { readerLeft, rowReached } from '../../../store/reader/readerSlice';
import { changePreferences, setAside } from '../../../store/settings/preferences';
import type { ReaderParams } from '../../shared/routes';
import { useAddress } from './address';
import { PlaceKeeper } from './placeKeeper';

/** Follows the place being read into the store, the saved position and the address. */
export function usePlace(key: string, opened: ReaderParams): PlaceKeeper {
  const dispatch = useAppDispatch();
  const address = useAddress();
  const [keeper] = useState(
    () =>
      new PlaceKeeper({
        onRow: (rowKey) => dispatch(rowReached({ key, rowKey })),
        // In case the app is closed before the page comes to rest.
        onMove: (position) => void setAside({ position }),
        onRest(position, hasScrolled) {
          void dispatch(changePreferences({ position }));
          if (hasScrolled) address.showPlace(position);
        },
      }),
  );

  const leave = useEffectEvent(() => {
    keeper.stop();
    if (keeper.aim) dispatch(readerLeft({ key, opened, aim: keeper.aim }));
  });
  useEffect(() => () => leave(), []);
  return keeper;
}
