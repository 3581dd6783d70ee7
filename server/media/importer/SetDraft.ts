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
import { ayahNumber } from '@core/reference';
import { SURAHS } from '@core/surahs';
import { OperatorError } from '../../OperatorError';
import { unlessMissing, type HoldingsChange, type MediaStore } from '../MediaStore';
import { nearestBitrate } from '../mp3/frameHeader';
import { readMp3, type Mp3 } from '../mp3/readMp3';

export type SetFacts = Pick<AudioSet, 'id' | 'layout' | 'basmalaIncluded'>;

const md5 = (content: Uint8Array | string) => createHash('md5').update(content).digest('hex');

const describe = (name: string, content: Uint8Array | string): MediaFile => ({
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
    for (const { number } of SURAHS) {
      if (!draft.files.has(surahIndexName(number))) continue;
      const index = await store.readJson<SurahIndex>(draft.path(surahIndexName(number)));
      if (index) draft.indexes.set(number, index);
    }
    return draft;
  }

  private path = (name?: string) => this.store.audioPath(this.facts.id, name);

  has = (name: string) => this.onDisk.has(name);

  isPublished = (name: string) => this.has(name) && this.files.has(name);

  readStored = async (name: string) => readMp3(await readFile(this.path(name)));

  /** Stores a new file. One that is held already must be the same, since apps cache it by name. */
  async keep(name: string, { bytes }: Mp3): Promise<void> {
    const file = describe(name, bytes);
    const held =
      this.files.get(name)?.md5 ?? (this.has(name) && md5(await readFile(this.path(name))));
    if (held && held !== file.md5) {
      throw new OperatorError(
        'it differs from the published file, which stays; use a new id for it',
      );
    }
    if (!this.has(name)) await this.store.write([[this.path(name), bytes]]);
    this.onDisk.add(name);
    this.files.set(name, file);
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
      const ayahs = index?.ayahs.filter((ayah) => this.isPublished(nameOf(ayah))) ?? [];
      if (ayahs.length === 0) continue;
      const json = JSON.stringify({ ...index, ayahs });
      written.push([this.path(surahIndexName(surah)), json]);
      files.push(describe(surahIndexName(surah), json));
      for (const name of new Set(ayahs.map(nameOf))) files.push(this.files.get(name)!);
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
    await this.store.publish(written, announce(set));
    return set;
  }
}
