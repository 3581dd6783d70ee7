// One audio set as it grows during an import.
import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { audioBaseUrl } from '@core/listedCatalog';
import {
  audioFileName,
  MANIFEST_NAME,
  MEDIA_FORMAT_VERSION,
  surahIndexName,
  type AudioSet,
  type Coverage,
  type Manifest,
  type MediaFile,
  type SurahIndex,
} from '@core/media';
import { nearestBitrate } from '@core/mp3/frameHeader';
import { ayahNumber } from '@core/reference';
import { SURAHS } from '@core/surahs';
import { unlessMissing, type HoldingsChange, type MediaStore } from '../MediaStore';

type SetFacts = Pick<AudioSet, 'id' | 'layout' | 'basmalaIncluded'>;

export const md5 = (content: Uint8Array | string) =>
  createHash('md5').update(content).digest('hex');

const describe = (name: string, content: string): MediaFile => ({
  name,
  bytes: Buffer.byteLength(content),
  md5: md5(content),
});

function coverageOf(ayahNumbers: number[]): Coverage {
  const runs: Coverage = [];
  for (const number of ayahNumbers) {
    const run = runs.at(-1);
    if (run?.[1] === number - 1) run[1] = number;
    else runs.push([number, number]);
  }
  return runs;
}

export class SetDraft {
  readonly indexes = new Map<number, SurahIndex>();
  private readonly files = new Map<string, MediaFile>();
  /** The last audio that listeners could get under each name, since removed or not. */
  private readonly everPublished = new Map<string, MediaFile>();
  /** Where each replacement waits for the next publication. */
  private readonly waiting = new Map<string, string>();
  private readonly added = new Set<string>();
  /** Includes whole files that an interrupted import never got to publish. */
  private onDisk = new Set<string>();

  private constructor(
    private readonly store: MediaStore,
    readonly facts: SetFacts,
  ) {}

  static async open(store: MediaStore, facts: SetFacts): Promise<SetDraft> {
    const draft = new SetDraft(store, facts);
    draft.onDisk = new Set(await unlessMissing(readdir(draft.path())));
    const manifest = await store.readJson<Manifest>(draft.path(MANIFEST_NAME));
    for (const file of manifest?.files ?? []) draft.files.set(file.name, file);
    const removed = await store.readRemoved(facts.id);
    for (const file of [...removed.files, ...draft.files.values()]) {
      draft.everPublished.set(file.name, file);
    }
    for (const { number } of SURAHS) {
      if (!draft.files.has(surahIndexName(number))) continue;
      const index = await store.readJson<SurahIndex>(draft.path(surahIndexName(number)));
      if (index) draft.indexes.set(number, index);
    }
    return draft;
  }

  private path = (name?: string) => this.store.audioPath(this.facts.id, name);

  has = (name: string) => this.onDisk.has(name);

  private isWhole = (name: string) => this.has(name) && this.files.has(name);

  /** The file that the set holds under this name, even if it was lost from the disk. */
  fileNamed = (name: string) => this.files.get(name);

  fileWith = (hash: string) =>
    [...this.files.values()].find(({ name, md5 }) => md5 === hash && this.has(name));

  isNew = (name: string) => this.added.has(name);

  read = (name: string) => readFile(this.waiting.get(name) ?? this.path(name));

  /**
   * Stores a file under a name. Apps cache a name for ever, so other audio than they may have seen
   * gets a new address, and takes the published file's place only along with its timings.
   */
  async keep(name: string, bytes: Uint8Array, hash = md5(bytes)): Promise<void> {
    if (this.files.get(name)?.md5 === hash && this.has(name)) return;
    const seen = this.everPublished.get(name);
    const replaced = seen && (seen.replaced || seen.md5 !== hash) ? true : undefined;
    if (seen && this.has(name)) this.waiting.set(name, await this.store.stage(bytes));
    else await this.store.write([[this.path(name), bytes]]);
    this.onDisk.add(name);
    this.added.add(name);
    this.files.set(name, { name, bytes: bytes.length, md5: hash, replaced });
  }

  /** Resolves to undefined, and publishes nothing, while the set is empty. */
  async publish(announce: (set: AudioSet) => HoldingsChange): Promise<AudioSet | undefined> {
    const { layout, id, basmalaIncluded } = this.facts;
    const written: [string, string][] = [];
    const files: MediaFile[] = [];
    const ayahNumbers: number[] = [];
    let [audioBytes, audioMs] = [0, 0];

    for (const { number: surah } of SURAHS) {
      const index = this.indexes.get(surah);
      const nameOf = ({ ayah }: { ayah: number }) => audioFileName(layout, { surah, ayah });
      const ayahs = index?.ayahs.filter((ayah) => this.isWhole(nameOf(ayah))) ?? [];
      if (ayahs.length === 0) continue;
      const audio = [...new Set(ayahs.map(nameOf))].map((name) => this.files.get(name)!);
      const json = JSON.stringify({ ...index, ayahs, files: audio });
      written.push([this.path(surahIndexName(surah)), json]);
      files.push(describe(surahIndexName(surah), json), ...audio);
      for (const { ayah, startMs, endMs, startByte, endByte } of ayahs) {
        ayahNumbers.push(ayahNumber({ surah, ayah }));
        audioBytes += endByte - startByte;
        audioMs += endMs - startMs;
      }
    }
    if (files.length === 0) return undefined;

    const revision = md5(JSON.stringify([basmalaIncluded, files])).slice(0, 12);
    const manifest: Manifest = { formatVersion: MEDIA_FORMAT_VERSION, revision, files };
    const set: AudioSet = {
      ...this.facts,
      baseUrl: audioBaseUrl(id),
      bitrateKbps: nearestBitrate((audioBytes * 8) / audioMs),
      totalBytes: files.reduce((total, { bytes }) => total + bytes, 0),
      coverage: coverageOf(ayahNumbers),
      revision,
    };
    written.push([this.path(MANIFEST_NAME), JSON.stringify(manifest)]);
    const staged = [...this.waiting].map(([name, aside]): [string, string] => [
      this.path(name),
      aside,
    ]);
    await this.store.publish(written, announce(set), staged);
    this.waiting.clear();
    for (const file of files) this.everPublished.set(file.name, file);
    return set;
  }
}
