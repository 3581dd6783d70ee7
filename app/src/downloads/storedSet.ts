// The files of one set that are on the device. It needs no server.
import { audioFileName, surahIndexName, type Coverage, type SurahIndex } from '@core/media';
import { ayahNumber } from '@core/reference';
import { SURAHS } from '@core/surahs';
import type { StoredFile } from '@/device/files/Files';
import { joinRuns } from './coverage';
import { readSurahIndex } from './documents';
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

export type StoredSet = Awaited<ReturnType<typeof readStoredSet>>;

export async function readStoredSet({ files, md5Of }: DownloadDevices, setId: string) {
  const surahs = new Map<number, StoredSurah>(
    SURAHS.map(({ number }) => [number, { audio: new Map() }]),
  );

  async function add({ name, bytes }: StoredFile): Promise<void> {
    const surah = surahs.get(surahOf(name));
    if (!surah || !isIndex({ name })) return void surah?.audio.set(name, bytes);
    const content = await files.read(`${setId}/${name}`);
    const index = content && readSurahIndex(content);
    if (!content || !index) return;
    const ayahs = index.ayahs.map(({ ayah }) => ayah);
    surah.index = { name, bytes, md5: await md5Of(content), ayahs, files: index.files };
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
    },

    holdings(): Pick<AudioPack, 'coverage' | 'surahBytes'> {
      const runs: Coverage = [];
      const surahBytes: AudioPack['surahBytes'] = {};
      for (const [surah, { audio, index }] of surahs) {
        const bytes = [...audio.values()].reduce((sum, size) => sum + size, index?.bytes ?? 0);
        if (bytes > 0) surahBytes[surah] = bytes;
        const inOneFile = audio.has(audioFileName('per-surah', { surah, ayah: 1 }));
        for (const ayah of index?.ayahs ?? []) {
          const number = ayahNumber({ surah, ayah });
          if (inOneFile || audio.has(audioFileName('per-ayah', { surah, ayah })))
            runs.push([number, number]);
        }
      }
      return { coverage: joinRuns(runs), surahBytes };
    },
  };
}
