// Each surah's timings and byte offsets: from a download, the cache or the server.
import {
  covers,
  surahIndexName,
  type AudioSet,
  type AyahAudio,
  type SurahIndex,
} from '@core/media';
import type { AyahRef } from '@core/reference';
import type { Files } from '@/device/files/Files';
import type { RequestMedia } from '@/library/requestMedia';
import { fetchBytes } from './fetchBytes';
import { Problem } from './problem';

const KEPT_IN_MEMORY = 8;

function parse(bytes: Uint8Array | null): SurahIndex | null {
  try {
    const index = JSON.parse(new TextDecoder().decode(bytes ?? undefined)) as SurahIndex;
    return Array.isArray(index.ayahs) ? index : null;
  } catch {
    return null;
  }
}

const findAyah = (index: SurahIndex | null, ref: AyahRef) =>
  index?.ayahs.find(({ ayah }) => ayah === ref.ayah);

export class SurahIndexes {
  private readonly recent = new Map<string, Promise<SurahIndex>>();

  constructor(
    private readonly downloads: Files,
    private readonly cache: Files,
    private readonly request: RequestMedia,
  ) {}

  /** Null when the set does not have the ayah. */
  async find(set: AudioSet, ref: AyahRef): Promise<{ index: SurahIndex; audio: AyahAudio } | null> {
    if (!covers(set, ref)) return null;
    const key = `${set.id}/${set.revision}/${ref.surah}`;
    let index = await this.keep(key, this.recent.get(key) ?? this.load(set, ref));
    // A stored index can date from before the set grew.
    if (!findAyah(index, ref)) index = await this.keep(key, this.fetch(set, ref.surah));
    const audio = findAyah(index, ref);
    return audio ? { index, audio } : null;
  }

  private keep(key: string, index: Promise<SurahIndex>): Promise<SurahIndex> {
    this.recent.delete(key);
    this.recent.set(key, index);
    index.catch(() => this.recent.delete(key));
    if (this.recent.size > KEPT_IN_MEMORY) this.recent.delete(this.recent.keys().next().value!);
    return index;
  }

  /** A stored index plays at once, and the cached one is renewed for next time. */
  private async load(set: AudioSet, ref: AyahRef): Promise<SurahIndex> {
    const name = surahIndexName(ref.surah);
    const stored = await Promise.all([
      this.cache.read(`indexes/${set.id}-${name}`).then(parse, () => null),
      this.downloads.read(`${set.id}/${name}`).then(parse, () => null),
    ]);
    const fresh = this.fetch(set, ref.surah);
    fresh.catch(() => {});
    return stored.find((index) => findAyah(index, ref)) ?? fresh;
  }

  private async fetch(set: AudioSet, surah: number): Promise<SurahIndex> {
    const name = surahIndexName(surah);
    const bytes = await fetchBytes(this.request, { url: `${set.baseUrl}/${name}` });
    const index = parse(bytes);
    // It comes compressed, with no length to check, so this is how a broken connection shows.
    if (!index) throw new Problem('offline');
    this.cache.write(`indexes/${set.id}-${name}`, bytes).catch(() => {});
    return index;
  }
}
