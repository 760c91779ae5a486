import { api, type Services } from '../../api';
import { tellOtherTabs } from '../../db/otherTabs';
import type { AppThunk } from '../../store';
import { player } from '../playerSlice';
import type { ClipOffer, Stretch } from './downloads';

const clipsApi = api.enhanceEndpoints({ addTagTypes: ['Clips'] }).injectEndpoints({
  endpoints: (build) => ({
    clipOffer: build.query<ClipOffer, Stretch>({
      query: (stretch) => async (services: Services) =>
        Object.freeze(await (await import('./downloads')).readOffer(services, stretch)),
      providesTags: ['Clips'],
      keepUnusedDataFor: 0,
    }),
    clipStorage: build.query<number, undefined>({
      query:
        () =>
        ({ host }: Services) =>
          host.clips.totalSize(),
      providesTags: ['Clips'],
    }),
  }),
});

export const { useClipOfferQuery, useClipStorageQuery } = clipsApi;

export const recountClips = clipsApi.util.invalidateTags(['Clips']);

function clipsChanged(): AppThunk<void> {
  return (dispatch) => {
    dispatch(recountClips);
    tellOtherTabs('clips');
  };
}

let downloading: AbortController | undefined;

export function cancelDownload(): AppThunk<void> {
  return (dispatch) => {
    downloading?.abort();
    dispatch(player.downloadMoved(null));
  };
}

/** Downloads a chapter, Book or list, in place of any download that is running. */
export function startDownload(id: string, stretch: Stretch): AppThunk {
  return async (dispatch) => {
    downloading?.abort();
    const { signal } = (downloading = new AbortController());
    dispatch(player.downloadMoved({ id, percent: 0 }));
    await dispatch((await import('./downloads')).download(id, stretch, signal));
    dispatch(clipsChanged());
  };
}

export function deleteClips(): AppThunk {
  return async (dispatch, _, { host: { clips } }) => {
    dispatch(cancelDownload());
    await clips.remove(await clips.list()).finally(() => dispatch(clipsChanged()));
  };
}
