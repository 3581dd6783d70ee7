// Sets a manifest beside the files on the device.
//
// Playback times a stored MP3 by the index stored beside it. So an index is never stored beside
// audio that it was not made for, whatever moment the app is killed at: see `makeWay` and `waits`.
import type { Manifest, MediaFile } from '@core/media';
import { hasBasmalaHeader, SURAHS } from '@core/surahs';
import { addsBasmala, type AudioPack } from './pack';
import { BASMALA_FILES, isIndex, surahOf, type StoredSet, type StoredSurah } from './storedSet';

export const sumBytes = (files: MediaFile[]) => files.reduce((sum, { bytes }) => sum + bytes, 0);

/** The server has dropped some of the stored audio, which a newer index would no longer time. */
function outlivesServer({ audio, index }: StoredSurah, listed: MediaFile[]): boolean {
  const names = new Set(listed.map(({ name }) => name));
  const example = listed.find((file) => !isIndex(file));
  // Names of another length are in the other layout, and are replaced rather than dropped.
  const isDropped = (name: string) =>
    !names.has(name) && (!example || example.name.length === name.length);
  return index !== undefined && [...audio.keys()].some(isDropped);
}

/** The stored MP3s that are not the ones listed. An index from 0.1.0 names no hashes. */
function superseded({ audio, index }: StoredSurah, listed: MediaFile[]): string[] {
  const hashes = new Map(index?.files?.map(({ name, md5 }) => [name, md5]));
  const isSame = ({ name, bytes, md5, replaced }: MediaFile) =>
    audio.get(name) === bytes && (hashes.has(name) ? hashes.get(name) === md5 : !replaced);
  const same = new Set(listed.filter(isSame).map(({ name }) => name));
  return [...audio.keys()].filter((name) => !same.has(name));
}

export function takeInventory(pack: AudioPack, manifest: Manifest, stored: StoredSet) {
  const own = new Map(SURAHS.map(({ number }) => [number, [] as MediaFile[]]));
  for (const file of manifest.files) {
    // The index goes first, since no ayah plays offline without it.
    own.get(surahOf(file.name))?.[isIndex(file) ? 'unshift' : 'push'](file);
  }

  const oldAudio = new Map<number, Set<string>>();
  for (const [surah, listed] of own) {
    const here = stored.surah(surah);
    if (outlivesServer(here, listed)) {
      const audio = [...here.audio].map(([name, bytes]) => ({ name, bytes, md5: '' }));
      own.set(surah, [here.index!, ...audio]);
    } else {
      const names = superseded(here, listed);
      if (names.length > 0) oldAudio.set(surah, new Set(names));
    }
  }

  const basmala = addsBasmala(pack)
    ? own.get(1)!.filter(({ name }) => BASMALA_FILES.includes(name))
    : [];
  function needs(surah: number): MediaFile[] {
    const files = own.get(surah) ?? [];
    return files.length > 0 && hasBasmalaHeader(surah) ? [...basmala, ...files] : files;
  }
  const filesOf = (surahs: number[]) => [...new Set(surahs.flatMap(needs))];

  function isHeld(file: MediaFile): boolean {
    const surah = surahOf(file.name);
    const { audio, index } = stored.surah(surah);
    if (isIndex(file)) return index?.md5 === file.md5;
    return audio.has(file.name) && !oldAudio.get(surah)?.has(file.name);
  }

  /** The surah's index, if an earlier one is stored in its place. */
  function newerIndex(surah: number): MediaFile | undefined {
    const listed = own.get(surah)!.find(isIndex);
    return listed && stored.surah(surah).index && !isHeld(listed) ? listed : undefined;
  }

  /** An earlier index still plays. */
  const plays = (file: MediaFile) =>
    isIndex(file) ? stored.surah(surahOf(file.name)).index !== undefined : isHeld(file);

  return {
    missing: (surahs: number[]) => filesOf(surahs).filter((file) => !isHeld(file)),

    /** New timings for audio that is stored and has not changed. */
    renewedIndexes: () =>
      SURAHS.flatMap(({ number }) => (oldAudio.has(number) ? [] : (newerIndex(number) ?? []))),

    /** Those of `surahs` whose stored audio the server has replaced. */
    replaced: (surahs: number[]) =>
      surahs.filter((surah) => needs(surah).some(({ name }) => oldAudio.has(surahOf(name)))),

    /** An MP3 is not fetched while an earlier index that stays in place could time it. */
    waits(file: MediaFile): boolean {
      const surah = surahOf(file.name);
      return !isIndex(file) && !oldAudio.has(surah) && newerIndex(surah) !== undefined;
    },

    /** Call before fetching any file of the surah. Answers whether anything was removed. */
    async makeWay(surah: number): Promise<boolean> {
      const names = oldAudio.get(surah);
      if (!names) return false;
      // The audio goes first, since only its index tells which audio it is.
      for (const name of names) await stored.remove(name);
      const outdated = newerIndex(surah);
      if (outdated) await stored.remove(outdated.name);
      return oldAudio.delete(surah);
    },

    /** The figures of a pack that is to hold `wanted`. */
    report(wanted: number[]) {
      const all = filesOf(wanted);
      const done = all.filter(isHeld);
      return {
        ...stored.holdings(),
        bytesDone: sumBytes(done),
        bytesTotal: sumBytes(all),
        filesDone: done.filter((file) => !isIndex(file)).length,
        filesTotal: all.filter((file) => !isIndex(file)).length,
        surahsDone: [...own.keys()].filter(
          (surah) => needs(surah).length > 0 && needs(surah).every(plays),
        ),
      };
    },
  };
}
