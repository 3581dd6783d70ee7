// Gets a recording to where the player can open it: a download first, then the cache or the network.
import { audioFileName, type AudioSet, type AudioSpan } from '@core/media';
import type { AyahRef } from '@core/reference';
import type { Files, OpenFile } from '@/device/files/Files';
import type { RequestMedia } from '@/library/requestMedia';
import { AudioCache } from './AudioCache';
import { fetchBytes } from './fetchBytes';
import { silentWav } from './silence';

export interface Audio extends OpenFile {
  /** The player reads it from the network, unchecked. */
  streamed?: boolean;
  /** Drops our copy, when the player cannot decode it. */
  discard?(): void;
}

export interface Storage {
  downloads: Files;
  cache: Files;
  request: RequestMedia;
  /** Makes an address that is relative to the server absolute. */
  resolveUrl(url: string): string;
}

function locate(set: AudioSet, ref: AyahRef) {
  const name = audioFileName(set.layout, ref);
  return { name, path: `${set.id}/${name}`, url: `${set.baseUrl}/${name}` };
}

export class Recordings {
  private readonly cache: AudioCache;

  constructor(private readonly storage: Storage) {
    this.cache = new AudioCache(storage.cache);
  }

  /** Storage that cannot be read holds nothing. */
  downloaded(set: AudioSet, ref: AyahRef): Promise<Audio | null> {
    return this.storage.downloads.open(locate(set, ref).path).catch(() => null);
  }

  stream(set: AudioSet, ref: AyahRef): Audio {
    return { url: this.storage.resolveUrl(locate(set, ref).url), streamed: true, release() {} };
  }

  /** A file that holds the span alone. With `mayStream`, sound need not wait for all of it. */
  async span(set: AudioSet, ref: AyahRef, span: AudioSpan, mayStream: boolean): Promise<Audio> {
    const { downloads, request } = this.storage;
    const { name, path, url } = locate(set, ref);
    const { startByte, endByte } = span;
    const cacheName = `${set.id}-${startByte}-${endByte}-${name}`;
    const bytes = endByte - startByte;

    if (set.layout === 'per-surah') {
      // The player cannot play part of a file, so the span's frames become a file of their own.
      const range = { startByte, endByte };
      return this.cached(cacheName, async () => {
        const local = await downloads.read(path, range).catch(() => null);
        return local ?? fetchBytes(request, { url, bytes, range });
      });
    }
    const downloaded = await this.downloaded(set, ref);
    if (downloaded) return downloaded;
    if (mayStream && !(await this.cache.has(cacheName))) return this.stream(set, ref);
    return this.cached(cacheName, () => fetchBytes(request, { url, bytes }));
  }

  silence(durationMs: number): Promise<Audio> {
    return this.cached(`silence-${durationMs}.wav`, async () => silentWav(durationMs));
  }

  private async cached(name: string, produce: () => Promise<Uint8Array>): Promise<Audio> {
    return {
      ...(await this.cache.open(name, produce)),
      discard: () => void this.cache.evict(name),
    };
  }
}
