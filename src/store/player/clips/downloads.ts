import type { Services } from '../../api';
import { documentIdOf } from '../../law/ids';
import type { ReadingLanguage } from '../../law/types';
import { readArticles } from '../../library/articles';
import { readDocuments } from '../../library/documents';
import { TransferError } from '../../pack/server/protocol';
import type { AppThunk } from '../../store';
import { player, type Download } from '../playerSlice';
import { scriptOf } from '../script';
import { clipName, type ClipIndex } from './names';
import { fetchClip, fetchIndex, isAbsent } from './published';

/** Naming clips takes time, so a Book is gone through in steps between which a tap is answered. */
const ARTICLES_A_STEP = 40;
const AT_ONCE = 4;

export interface Stretch {
  articleIds: string[];
  language: ReadingLanguage;
}

export interface ClipOffer {
  /** Of all that is said in the stretch, how many clips are on this device, and how many nowhere. */
  stored: number;
  unpublished: number;
  /** What the server has and this device does not. */
  wanted: { name: string; size: number }[];
}

/** Rejects if there are clips still to fetch and the server cannot be asked about them. */
export async function readOffer(services: Services, stretch: Stretch): Promise<ClipOffer> {
  const { articleIds, language } = stretch;
  const documents = new Map((await readDocuments(services.pack)).map((one) => [one.id, one]));
  const held = new Set(await services.host.clips.list().catch(() => []));
  const indexes: Record<string, ClipIndex> = {};
  const seen = new Set<string>();
  const offer: ClipOffer = { stored: 0, unpublished: 0, wanted: [] };

  for (let at = 0; at < articleIds.length; at += ARTICLES_A_STEP) {
    const articles = await readArticles(services.pack, articleIds.slice(at, at + ARTICLES_A_STEP));
    for (const article of Object.values(articles)) {
      const documentId = documentIdOf(article.id);
      for (const name of scriptOf(article, documents, language).map(clipName)) {
        if (seen.has(name)) continue;
        seen.add(name);
        if (held.has(name)) offer.stored += 1;
        else {
          const index = (indexes[documentId] ??= await fetchIndex(services.host, documentId));
          const size = index[name]?.[0];
          if (size) offer.wanted.push({ name, size });
          else offer.unpublished += 1;
        }
      }
    }
  }
  return offer;
}

/** Keeps each clip as it arrives, so that another try fetches only the rest. */
export function download(id: string, stretch: Stretch, signal: AbortSignal): AppThunk {
  return async (dispatch, _, services) => {
    let percent = 0;
    let problem: Download['problem'];
    let isHopeless = false;
    const fail = (error: unknown): void => {
      const isServers = error instanceof TransferError;
      if (problem !== 'storage') problem = isServers ? 'server' : 'storage';
      // One missing or damaged clip is no reason to leave the others.
      isHopeless ||= !isServers || (error.problem === 'unreachable' && !isAbsent(error));
    };

    const { wanted = [] } = (await readOffer(services, stretch).catch(fail)) ?? {};
    const total = wanted.reduce((sum, { size }) => sum + size, 0);
    let received = 0;
    const fetchInTurn = async (): Promise<void> => {
      for (let clip; !isHopeless && !signal.aborted && (clip = wanted.shift());) {
        try {
          const bytes = await fetchClip(services.host, clip.name, clip.size, signal);
          if (!signal.aborted) await services.host.clips.write(clip.name, bytes);
        } catch (error) {
          // One that only found no room can still be streamed.
          if (error instanceof TransferError && !signal.aborted)
            dispatch(player.clipFailed(clip.name));
          fail(error);
        }
        received += clip.size;
        const reached = Math.floor((received / total) * 100);
        if (reached > percent && !signal.aborted) {
          dispatch(player.downloadMoved({ id, percent: (percent = reached) }));
        }
      }
    };
    await Promise.all(Array.from({ length: AT_ONCE }, fetchInTurn));
    if (!signal.aborted) dispatch(player.downloadMoved(problem ? { id, percent, problem } : null));
  };
}
