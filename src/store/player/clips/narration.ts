import type { Host } from '../../db/sql';
import type { Utterance } from '../../law/spoken';
import type { ClipSource, Delivery, Output } from '../device/types';
import { clipName, type ClipIndex } from './names';
import { addressOf, fetchClip, fetchIndex } from './published';

/** How long the first words may wait to learn whether the server has narration. */
const INDEX_MS = 1500;

interface Failures {
  hasFailed(name: string): boolean;
  onFailure(name: string): void;
}

interface Listing {
  clips?: ClipIndex;
  asking?: Promise<unknown>;
  wasAwaited?: boolean;
}

/** Plays an utterance's clip, if there is one: downloaded, or else from the server. */
export class Narration {
  private listings: Record<string, Listing> = {};
  private listing: Listing = {};
  private fetched?: { name: string; bytes: ClipSource };
  /** After a failure the device reads to the end of the article, so that a bad line costs one gap. */
  private isStreaming = true;

  constructor(
    private readonly host: Host,
    private readonly output: Output,
    private readonly failures: Failures,
  ) {}

  /** Makes the next article ask the server again what it has. */
  forget(): void {
    this.listings = {};
  }

  beginArticle(documentId: string): void {
    this.isStreaming = true;
    const listing = (this.listing = this.listings[documentId] ??= {});
    if (listing.clips) return;
    listing.asking ??= fetchIndex(this.host, documentId).then(
      (clips) => (listing.clips = clips),
      () => (listing.asking = undefined),
    );
  }

  private readStored(name: string): Promise<ClipSource | undefined> {
    return this.host.clips.read(name).catch(() => undefined);
  }

  private sizeOnServer(name: string): number | undefined {
    const canStream = this.isStreaming && !this.failures.hasFailed(name);
    return canStream ? this.listing.clips?.[name]?.[0] : undefined;
  }

  private async fromServer(name: string, signal: AbortSignal): Promise<ClipSource | undefined> {
    const { listing } = this;
    if (!listing.clips && !listing.wasAwaited) {
      await Promise.race([listing.asking, this.output.wait(INDEX_MS, signal)]);
      listing.wasAwaited = !signal.aborted;
    }
    if (!this.sizeOnServer(name)) return undefined;
    return this.fetched?.name === name ? this.fetched.bytes : addressOf(this.host, name);
  }

  /** False if the device must speak it. */
  async play(utterance: Utterance, delivery: Delivery, onStart: () => void): Promise<boolean> {
    const name = clipName(utterance);
    const stored = await this.readStored(name);
    const source = stored ?? (await this.fromServer(name, delivery.signal));
    if (!source || delivery.signal.aborted) return false;
    try {
      await this.output.playClip(source, delivery, onStart);
      return true;
    } catch {
      if (delivery.signal.aborted) return false;
      this.isStreaming = false;
      this.fetched = undefined;
      this.failures.onFailure(name);
      if (stored) await this.host.clips.remove([name]).catch(() => undefined);
      return false;
    }
  }

  async prefetch(utterance: Utterance): Promise<void> {
    const name = clipName(utterance);
    const size = this.sizeOnServer(name);
    if (!size || this.fetched?.name === name || (await this.readStored(name))) return;
    this.fetched = { name, bytes: await fetchClip(this.host, name, size) };
  }
}
