// The files of one set that are on the device. It needs no server.
import { audioFileName, surahIndexName, type Coverage, type SurahIndex } from '@core/media';
import { ayahNumber } from '@core/reference';
import { SURAHS } from '@core/surahs';
import type { StoredFile } from '@/device/files/Files';
import { readSurahIndex } from '@/library/readSurahIndex';
import { joinRuns } from './coverage';
import type { DownloadDevices } from './job';
import type { AudioPack } from './pack';

export interface StoredSurah {
  /** Each MP3's size, by name. */
  audio: Map<string, number>;
  /** Absent when it is missing or cannot be read. */
  index?: StoredFile & Pick<SurahIndex, 'files'> & { md5: string; ayahs: number[] };
}

export const surahOf = (name: string) => Number(name.slice(0, 3));

export const isIndex = ({ name }: { name: string }) => name.endsWith('.json');

/** What a surah needs of Al-Fatihah to open with the basmala, in either layout. */
export const BASMALA_FILES = [
  surahIndexName(1),
  audioFileName('per-ayah', { surah: 1, ayah: 1 }),
  audioFileName('per-surah', { surah: 1, ayah: 1 }),
];

function summarize(surah: number, { audio, index }: StoredSurah) {
  const inOneFile = audio.has(audioFileName('per-surah', { surah, ayah: 1 }));
  const numbers = (index?.ayahs ?? [])
    .filter((ayah) => inOneFile || audio.has(audioFileName('per-ayah', { surah, ayah })))
    .map((ayah) => ayahNumber({ surah, ayah }));
  return {
    runs: joinRuns(numbers.map((number) => [number, number])),
    bytes: [...audio.values()].reduce((sum, size) => sum + size, index?.bytes ?? 0),
  };
}

export type StoredSet = Awaited<ReturnType<typeof readStoredSet>>;

export async function readStoredSet({ files, md5Of }: DownloadDevices, setId: string) {
  const surahs = new Map<number, StoredSurah>(
    SURAHS.map(({ number }) => [number, { audio: new Map() }]),
  );
  /** Holdings are asked for every second, so only the surahs that changed are summed again. */
  const summaries = new Map<number, ReturnType<typeof summarize>>();

  async function readIndex({ name, bytes }: StoredFile): Promise<StoredSurah['index']> {
    const content = await files.read(`${setId}/${name}`);
    const index = readSurahIndex(content);
    if (!content || !index) return undefined;
    const ayahs = index.ayahs.map(({ ayah }) => ayah);
    return { name, bytes, md5: await md5Of(content), ayahs, files: index.files };
  }

  async function add(file: StoredFile): Promise<void> {
    const surah = surahs.get(surahOf(file.name));
    if (surah && isIndex(file)) surah.index = await readIndex(file);
    else surah?.audio.set(file.name, file.bytes);
    summaries.delete(surahOf(file.name));
  }

  for (const file of await files.list(setId)) await add(file);

  return {
    add,
    surah: (surah: number) => surahs.get(surah)!,

    async remove(name: string): Promise<void> {
      await files.remove(`${setId}/${name}`);
      const surah = surahs.get(surahOf(name))!;
      if (isIndex({ name })) delete surah.index;
      else surah.audio.delete(name);
      summaries.delete(surahOf(name));
    },

    holdings(): Pick<AudioPack, 'coverage' | 'surahBytes'> {
      const runs: Coverage = [];
      const surahBytes: AudioPack['surahBytes'] = {};
      for (const [surah, files] of surahs) {
        const summary = summaries.get(surah) ?? summarize(surah, files);
        summaries.set(surah, summary);
        runs.push(...summary.runs);
        if (summary.bytes > 0) surahBytes[surah] = summary.bytes;
      }
      return { coverage: joinRuns(runs), surahBytes };
    },
  };
}
