// Sets a manifest beside the files on the device.
import { audioFileName, surahIndexName, type Manifest, type MediaFile } from '@core/media';
import { hasBasmalaHeader, SURAHS } from '@core/surahs';
import type { StoredFile } from '@/device/files/Files';
import type { AudioPack, Progress } from './pack';

const isIndex = ({ name }: MediaFile) => name.endsWith('.json');

export const sumBytes = (files: MediaFile[]) => files.reduce((sum, { bytes }) => sum + bytes, 0);

export function takeInventory(pack: AudioPack, manifest: Manifest, stored: StoredFile[]) {
  const storedBytes = new Map(stored.map(({ name, bytes }) => [name, bytes]));
  // An index changes when its set grows, perhaps at the same size. An MP3 never does.
  const staleIndexes =
    pack.indexRevision === manifest.revision
      ? []
      : manifest.files.filter((file) => isIndex(file) && storedBytes.has(file.name));
  const held = new Set(manifest.files.filter(({ name, bytes }) => storedBytes.get(name) === bytes));
  for (const index of staleIndexes) held.delete(index);

  const bySurah = new Map(SURAHS.map(({ number }) => [number, [] as MediaFile[]]));
  for (const file of manifest.files) {
    // The index goes first, since no ayah plays offline without it.
    bySurah.get(Number(file.name.slice(0, 3)))?.[isIndex(file) ? 'unshift' : 'push'](file);
  }

  const { layout, basmalaIncluded } = pack.source;
  const basmalaNames = [surahIndexName(1), audioFileName(layout, { surah: 1, ayah: 1 })];
  if (pack.kind === 'reciter' && !basmalaIncluded) {
    const basmala = bySurah.get(1)!.filter(({ name }) => basmalaNames.includes(name));
    for (const [surah, files] of bySurah) {
      if (files.length > 0 && hasBasmalaHeader(surah)) files.unshift(...basmala);
    }
  }

  const filesOf = (surahs: number[]) => [...new Set(surahs.flatMap((n) => bySurah.get(n) ?? []))];

  return {
    staleIndexes,
    add: (file: MediaFile) => void held.add(file),
    missing: (surahs: number[]) => filesOf(surahs).filter((file) => !held.has(file)),

    /** The figures of a pack that is to hold `wanted`. */
    report(wanted: number[]): Progress & Pick<AudioPack, 'surahsDone'> {
      const all = filesOf(wanted);
      const done = all.filter((file) => held.has(file));
      return {
        bytesDone: sumBytes(done),
        bytesTotal: sumBytes(all),
        filesDone: done.filter((file) => !isIndex(file)).length,
        filesTotal: all.filter((file) => !isIndex(file)).length,
        surahsDone: [...bySurah]
          .filter(([, files]) => files.length > 0 && files.every((file) => held.has(file)))
          .map(([surah]) => surah),
      };
    },
  };
}
