// Finds an ayah's recording, and gets it to where the player can open it: from a download first,
// then from the cache or the network.
import {
  audioFileName,
  covers,
  mediaFileUrl,
  type AudioSet,
  type AudioSpan,
  type SurahIndex,
} from '@core/media';
import { excerptMp3 } from '@core/mp3/excerpt';
import type { AyahRef } from '@core/reference';
import { kindOf, Problem } from '../problem';
import type { Audio, ClipDevices, Need } from './Clip';
import { fetchFor } from './fetchFor';
import { FileCache } from './FileCache';
import { firstByteMs, type Recording } from './segments';
import { SurahIndexes } from './SurahIndexes';

type Times = Pick<AudioSpan, 'startMs' | 'endMs'>;

const PROBE_BYTES = 1024;

const pathOf = ({ set, file }: Recording) => `${set.id}/${file.name}`;

function recordingIn(set: AudioSet, index: SurahIndex, ref: AyahRef): Recording | null {
  const audio = index.ayahs.find(({ ayah }) => ayah === ref.ayah);
  if (!audio) return null;
  const name = audioFileName(set.layout, ref);
  const bytes = (set.layout === 'per-ayah' ? audio : index.ayahs[index.ayahs.length - 1]!).endByte;
  const file = index.files?.find((one) => one.name === name) ?? { name, bytes, md5: '' };
  return { set, index, audio, file, downloaded: false };
}

export class Recordings {
  private readonly indexes: SurahIndexes;
  private readonly cache: FileCache;
  /** Downloads that the player could not play. */
  private readonly unplayable = new Set<string>();

  constructor(private readonly devices: ClipDevices) {
    this.cache = new FileCache(devices.cache);
    this.indexes = new SurahIndexes(devices, this.cache);
  }

  /** Null when the set does not have the ayah. */
  async find(set: AudioSet, ref: AyahRef, need: Need): Promise<Recording | null> {
    const downloaded = await this.findDownloaded(set, ref);
    if (downloaded || !covers(set, ref)) return downloaded;
    return recordingIn(set, await this.indexes.published(set, ref.surah, need), ref);
  }

  downloadsChanged(): void {
    this.indexes.forget();
    this.unplayable.clear();
  }

  /** The recording's whole file, or null when it would have to be fetched first. */
  async whole(recording: Recording, need: Need): Promise<Audio | null> {
    const downloaded = await this.openDownload(recording);
    // Offline, a fetch fails at once where a stream would keep trying.
    if (downloaded || !need.mayStream || !this.devices.isOnline()) return downloaded;
    const { set, file, audio } = recording;
    if (need.checkFirst) {
      const endByte = Math.min(audio.endByte, audio.startByte + PROBE_BYTES);
      await this.fetch(recording, { startByte: audio.startByte, endByte }, need);
    }
    const url = this.devices.resolveUrl(mediaFileUrl(set.baseUrl, file));
    return { url, bytes: file.bytes, streamed: true, release() {} };
  }

  /** A file that holds the span alone, since the player cannot play part of one. */
  async span(recording: Recording, span: AudioSpan, need: Need): Promise<Audio> {
    const name = this.cacheName(recording, span);
    const fetched = () => this.cached(name, () => this.read(recording, span, need), recording);
    if (recording.set.layout === 'per-surah') {
      const cutFrom = { file: pathOf(recording), startByte: span.startByte, endByte: span.endByte };
      return { ...(await fetched()), cutFrom };
    }

    const whole = (mayStream: boolean) =>
      this.whole(recording, { ...need, mayStream: mayStream && need.mayStream && need.now });
    const ready =
      (!recording.downloaded && (await this.openCached(name))) || (await whole(!need.checkFirst));
    return (
      ready ||
      fetched().catch(async (error: unknown) => {
        const streamed = kindOf(error) === 'storage' && (await whole(true));
        return streamed || Promise.reject(error);
      })
    );
  }

  /** Part of an ayah as a file of its own. The times are the recording's, as is `originMs`. */
  async excerpt(recording: Recording, { startMs, endMs }: Times, need: Need) {
    const { audio: span } = recording;
    const ayahName = this.cacheName(recording, span);
    const kept = await this.cache.read(ayahName);
    const ayah = kept ?? (await this.read(recording, span, need));
    if (!kept && !recording.downloaded) await this.cache.write(ayahName, ayah);
    const zeroMs = firstByteMs(recording, span);
    const cut = excerptMp3(ayah, startMs - zeroMs, endMs - zeroMs);
    if (!cut) throw new Problem('damaged');
    const name = `${startMs}-${endMs}-${ayahName}`;
    const audio = await this.cached(name, async () => cut.bytes, recording);
    return { audio, originMs: zeroMs + cut.originMs, lengthMs: cut.lengthMs };
  }

  /** Opens a file of our own making, and makes it first if it is not in the cache. */
  async cached(name: string, make: () => Promise<Uint8Array>, source?: Recording): Promise<Audio> {
    let audio = await this.openCached(name, source);
    if (!audio) {
      await this.cache.write(name, await make());
      audio = await this.openCached(name, source);
    }
    if (!audio) throw new Problem('storage');
    return audio;
  }

  private cacheName({ set, file }: Recording, { startByte, endByte }: AudioSpan): string {
    return `${set.id}-${file.md5 || set.revision}-${startByte}-${endByte}-${file.name}`;
  }

  private async read(recording: Recording, span: AudioSpan, need: Need): Promise<Uint8Array> {
    const { startByte, endByte } = span;
    const range = recording.set.layout === 'per-surah' ? { startByte, endByte } : undefined;
    const local =
      recording.downloaded &&
      (await this.devices.downloads.read(pathOf(recording), range).catch(() => null));
    return local || this.fetch(recording, range, need);
  }

  private fetch(
    { set, file }: Recording,
    range: { startByte: number; endByte: number } | undefined,
    need: Need,
  ): Promise<Uint8Array> {
    const request = { url: mediaFileUrl(set.baseUrl, file), bytes: file.bytes, range };
    return fetchFor(this.devices, need, request, async (bytes) =>
      range || !file.md5 || (await this.devices.md5Of(bytes)) === file.md5 ? bytes : null,
    );
  }

  private async openCached(name: string, source?: Recording): Promise<Audio | null> {
    const file = await this.cache.open(name);
    const discard = () => {
      if (source?.downloaded) this.unplayable.add(pathOf(source));
      void this.cache.evict(name);
    };
    return file && { ...file, discard };
  }

  private async openDownload(recording: Recording): Promise<Audio | null> {
    const path = pathOf(recording);
    const file = recording.downloaded ? await this.openPath(path) : null;
    return file && { ...file, discard: () => void this.unplayable.add(path) };
  }

  /** Storage that cannot be read holds nothing, and the network is used instead. */
  private async openPath(path: string) {
    return this.unplayable.has(path) ? null : this.devices.downloads.open(path).catch(() => null);
  }

  /** A download keeps its layout when the server's set has since been given the other. */
  private async findDownloaded(set: AudioSet, ref: AyahRef): Promise<Recording | null> {
    const layout = set.layout === 'per-ayah' ? 'per-surah' : 'per-ayah';
    return (await this.findStored(set, ref)) ?? this.findStored({ ...set, layout }, ref);
  }

  private async findStored(set: AudioSet, ref: AyahRef): Promise<Recording | null> {
    const stored = await this.openPath(`${set.id}/${audioFileName(set.layout, ref)}`);
    if (!stored) return null;
    stored.release();
    const fits = (index: SurahIndex) => recordingIn(set, index, ref)?.file.bytes === stored.bytes;
    const index = await this.indexes.downloaded(set, ref.surah, fits);
    return index && { ...recordingIn(set, index, ref)!, downloaded: true };
  }
}
