// Each surah's timings and byte offsets. A download is timed by the index that came with it, and
// anything else by the index of the set's present revision.
import { surahIndexName, type AudioSet, type SurahIndex } from '@core/media';
import { logged } from '@/failures/log';
import { readSurahIndex } from '@/library/readSurahIndex';
import type { ClipDevices, Need } from './Clip';
import { fetchFor } from './fetchFor';
import type { FileCache } from './FileCache';

const KEPT_IN_MEMORY = 6;

export class SurahIndexes {
  private readonly recent = new Map<string, SurahIndex>();

  constructor(
    private readonly devices: ClipDevices,
    private readonly cache: FileCache,
  ) {}

  /** `fits` says whether an index goes with the audio at hand, which may be newer than our memory. */
  async downloaded(set: AudioSet, surah: number, fits: (index: SurahIndex) => boolean) {
    const path = `${set.id}/${surahIndexName(surah)}`;
    const known = this.recent.get(path);
    if (known && fits(known)) return this.remember(path, known);
    // Storage that cannot be read holds nothing.
    const index = readSurahIndex(await this.devices.downloads.read(path).catch(() => null));
    return index && fits(index) ? this.remember(path, index) : null;
  }

  /** Call when downloads have changed, as when a set has gained its word marks. */
  forget(): void {
    this.recent.clear();
  }

  async published(set: AudioSet, surah: number, need: Need): Promise<SurahIndex> {
    const name = `${set.id}-${set.revision}-${surahIndexName(surah)}`;
    const url = `${set.baseUrl}/${surahIndexName(surah)}`;
    const index =
      this.recent.get(name) ??
      readSurahIndex(await this.cache.read(name)) ??
      (await fetchFor(this.devices, need, { url }, async (bytes) => {
        const fetched = readSurahIndex(bytes);
        // With no room to keep it, it is fetched again next time.
        if (fetched) this.cache.write(name, bytes).catch(logged('caching a surah index'));
        return fetched;
      }));
    return this.remember(name, index);
  }

  private remember(key: string, index: SurahIndex): SurahIndex {
    this.recent.delete(key);
    this.recent.set(key, index);
    if (this.recent.size > KEPT_IN_MEMORY) this.recent.delete(this.recent.keys().next().value!);
    return index;
  }
}
