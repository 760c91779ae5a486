import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS } from '../../daily/calendar';
import type { AppThunk } from '../../store';
import { offerFound, type Offer } from '../packSlice';
import { fetchManifest } from './fetchManifest';

const KEY = 'content-check';

interface LastCheck {
  at: number;
  offer: Offer | null;
}

const saveCheck = (offer: Offer | null): Promise<void> =>
  AsyncStorage.setItem(KEY, JSON.stringify({ at: Date.now(), offer } satisfies LastCheck));

export function rememberOffer({ version, size }: Offer): AppThunk {
  return async (dispatch) => {
    dispatch(offerFound({ version, size }));
    await saveCheck({ version, size }).catch(() => undefined);
  };
}

/** Asks the server what it has, unless that was done in the last day. It downloads no pack. */
export function checkDaily(): AppThunk {
  return async (dispatch, _, { host }) => {
    try {
      const stored = await AsyncStorage.getItem(KEY);
      const { at = 0, offer = null } = JSON.parse(stored ?? '{}') as Partial<LastCheck>;
      dispatch(offerFound(offer));
      // A clock that was once set far ahead must not stop the checks.
      if (Math.abs(Date.now() - at) < DAY_MS) return;
      // Noted first, so that a failed request counts, and none is made that could not be noted.
      await saveCheck(offer);
      await dispatch(rememberOffer(await fetchManifest(host.settings)));
    } catch {
      // Nobody asked, so nobody is told.
    }
  };
}
