import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import type { Utterance } from '../../law/spoken';

/** Voices of Kokoro-82M v1.0. */
export const NARRATORS = { zh: 'zf_xiaoxiao', en: 'af_heart' } as const;

/** The folder of the content server that holds the narration. */
export const AUDIO_FOLDER = 'audio';

/** The clips that are published for one document, by name. */
export type ClipIndex = Record<string, PublishedClip>;
/** `recipe` is a hash of the sounds that it was made from, for the narration job alone. */
export type PublishedClip = [bytes: number, recipe: string];

export const shortHash = (text: string, length: number): string =>
  bytesToHex(sha256(strToU8(text))).slice(0, length);

/** Named for its words and its voice, so that a changed text can never find its old clip. */
export const clipName = ({ lang, text }: Pick<Utterance, 'lang' | 'text'>): string =>
  `${shortHash(`kokoro-1.0/${NARRATORS[lang]}\n${text}`, 24)}.m4a`;

export const indexName = (documentId: string): string => `${documentId}.json`;

/** About half an hour of speech. */
export const MOST_CLIP_BYTES = 10_000_000;
